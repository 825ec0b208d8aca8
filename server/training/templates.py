"""Draws the arrangement that all entries of one generated section share."""

from dataclasses import dataclass
from random import Random

from hayani.resume_parsing.engine.geometry import SOFT_BREAK, Style

BODY_STYLE = Style(10)
GREY = (120, 120, 120)
# The probability that an entry has each part, as (Korean, English).
JOB_PARTS = {
    "employer": (1, 1),
    "department": (0.25, 0.03),
    "role": (0.9, 1),
    "contract": (0.15, 0.08),
    "location": (0.12, 0.6),
    "job_status": (0.15, 0),
}
SCHOOL_PARTS = {
    "school": (1, 1),
    "major": (0.95, 1),
    "degree": (0.35, 0.15),
    "school_status": (0.65, 0.1),
    "location": (0.15, 0.5),
    "grade": (0.2, 0.25),
}
KOREAN_SEPARATORS = (" ", " ", " ", SOFT_BREAK, " | ", " / ", " · ", ", ", " - ", "/", " — ", " : ")
ENGLISH_SEPARATORS = (
    ", ",
    ", ",
    " | ",
    " | ",
    " – ",
    " — ",
    " - ",
    " · ",
    SOFT_BREAK,
    " / ",
    " • ",
)


@dataclass
class Part:
    key: str
    style: Style
    # "row" or "cell" if the part starts one; otherwise the text that joins it to the previous part.
    separator: str


@dataclass
class Template:
    parts: list[Part]
    has_captions: bool
    has_bulleted_header: bool
    has_bulleted_body: bool
    # True if the duties stand in a column beside the header rows.
    has_duty_column: bool
    entry_gap: float


def draw_template(random: Random, *, is_korean: bool, is_education: bool) -> Template:
    keys = draw_part_order(random, is_korean, is_education)
    is_table = random.random() < (0.3 if is_korean else 0.05)
    if not is_education and random.random() < (0.7 if is_table else 0.15 * is_korean):
        keys.append("duties")
        if is_table and is_korean and random.random() < 0.3:
            keys.append("reason")
    usual_separator = random.choice(KOREAN_SEPARATORS if is_korean else ENGLISH_SEPARATORS)
    row_weight = random.choice((0, 1, 2, 4))
    is_plain = random.random() < 0.25
    parts: list[Part] = []
    for key in keys:
        separator = random.choices(("row", "cell", usual_separator, " ("), (row_weight, 1, 3, 0.4))[
            0
        ]
        if not parts:
            separator = "row"
        elif is_table:
            separator = random.choices(("cell", "row", " " if is_korean else ", "), (12, 1, 1))[0]
        elif separator not in ("row", "cell"):
            separator = adapt_separator(random, separator, (parts[-1].key, key), is_korean)
        keeps_style = separator not in ("row", "cell", SOFT_BREAK) and random.random() < 0.7
        style = parts[-1].style if keeps_style else draw_style(random, key)
        parts.append(Part(key, BODY_STYLE if is_plain or is_table else style, separator))
    return Template(
        parts,
        has_captions=random.random() < (0.7 if is_table else 0.05),
        has_bulleted_header=not is_table and random.random() < (0.2 if is_korean else 0.08),
        has_bulleted_body=random.random() < 0.6,
        has_duty_column=not (is_table or is_education) and random.random() < 0.1,
        entry_gap=random.choice((3, 10, 14, 20)),
    )


def draw_part_order(random: Random, is_korean: bool, is_education: bool) -> list[str]:
    probabilities = SCHOOL_PARTS if is_education else JOB_PARTS
    keys = [key for key, pair in probabilities.items() if random.random() < pair[not is_korean]]
    title_key = "major" if is_education else "role"
    if "location" in keys and random.random() < 0.6:
        keys.remove("location")
        keys.insert(1, "location")
    if title_key in keys and random.random() < (0.15 if is_korean else 0.55):
        keys.remove(title_key)
        keys.insert(0, title_key)
    if is_korean and random.random() < 0.25:
        keys.insert(random.randint(0, len(keys) - 1), keys.pop())
    date_index = random.choice(
        (0, len(keys), random.randint(1, len(keys)), random.randint(1, len(keys)))
    )
    has_duration = not is_education and random.random() < (0.3 if is_korean else 0.06)
    keys[date_index:date_index] = ["date", "duration"] if has_duration else ["date"]
    return keys


def adapt_separator(random: Random, separator: str, keys: tuple[str, str], is_korean: bool) -> str:
    """Apply the conventions for particular neighbours, such as "role at employer"."""
    if keys == ("role", "employer") and random.random() < 0.25:
        return " @ " if is_korean else random.choice((" at ", " at ", " @ "))
    if is_korean and keys[1] in ("major", "school_status", "job_status", "degree"):
        return random.choice((" ", separator))
    if random.random() < 0.25:
        return random.choice(KOREAN_SEPARATORS if is_korean else ENGLISH_SEPARATORS)
    return separator


def draw_style(random: Random, key: str) -> Style:
    if key in ("employer", "school", "role", "major"):
        return random.choice(
            (Style(10, True), Style(11.5, True), Style(11), BODY_STYLE, Style(10, False, GREY))
        )
    return random.choice(
        (BODY_STYLE, BODY_STYLE, Style(9, False, GREY), Style(10, False, GREY), Style(10, True))
    )
