"""Reads Hayani's own export literally, so that no heuristic alters what its author typed.

In that layout colour tells the parts apart: only what the author typed has the text colour.
"""

import re
from collections.abc import Iterator
from itertools import groupby

from reportlab.lib.colors import Color

from hayani.resume_parsing.engine.findings import Entry, Finding, Findings
from hayani.resume_parsing.engine.geometry import Document, Fragment, group_lines
from hayani.resume_parsing.engine.identifiers import find_email
from hayani.resumes import pdf_typography as typography
from hayani.resumes.pdf_labels import LABELS

KEYS_BY_LABEL = {label: key for labels in LABELS.values() for key, label in labels.items()}
DATE = re.compile(r"\d{4}(?:\.\d\d)?")

# The text of one entry, or of the profile, by the key of its caption in LABELS.
Record = dict[str, str]


def read_own_export(document: Document) -> Findings:
    profile, *entries = read_records(document)
    values = {key: Finding(text, text) for key, text in profile.items() if text}
    return Findings(
        name=values.get("title"),
        phone=values.get("phone"),
        email=values["email"] if find_email(profile.get("email", "")) else None,
        licence_no=values.get("licence"),
        new_graduate_source=profile.get("status"),
        entries=[build_entry(record) for record in entries],
        skills=[Finding(skill, skill) for skill in profile.get("skills", "").splitlines()],
    )


def read_records(document: Document) -> list[Record]:
    """Return the profile, in which the name follows the title, and then each entry."""
    records: list[Record] = [{}]
    record, key = records[0], ""
    for words, starts_line in iterate_color_runs(document):
        text = " ".join(word.text for word in words)
        if has_color(words[0], typography.TEXT_COLOR):
            record[key] = f"{record.get(key, '')} {text}"
        elif text in (typography.BULLET_MARK, typography.SKILL_SEPARATOR):
            record[key] = f"{record.get(key, '')}\n"
        elif not starts_line:
            record["dates"] = text
        else:
            key = KEYS_BY_LABEL.get(text, "")
            if key in ("employer", "school"):
                records.append({})
            record = records[0] if key == "skills" else records[-1]
    return [
        {key: text.replace("\n ", "\n").strip() for key, text in record.items()}
        for record in records
    ]


def iterate_color_runs(document: Document) -> Iterator[tuple[list[Fragment], bool]]:
    """Yield each run of words of one colour, and whether it starts its line."""
    for line in group_lines([word for page in document.pages for word in page.words]):
        for index, (_, words) in enumerate(groupby(line, lambda word: word.style.color)):
            yield list(words), index == 0


def has_color(word: Fragment, color: Color) -> bool:
    return word.style.color == tuple(round(255 * channel) for channel in color.rgb())


def build_entry(record: Record) -> Entry:
    written_dates = record.get("dates", "")
    dates = [date.replace(".", "-") for date in DATE.findall(written_dates)]
    date_key = KEYS_BY_LABEL.get(DATE.sub("{}", written_dates).removeprefix("{} – "))
    has_only_end = date_key in ("job_end", "study_end")
    organization = record.get("employer") or record.get("school")
    title = record.get("role") or record.get("major")
    return Entry(
        is_education="school" in record,
        organization=organization,
        title=title,
        start=dates[0] if dates and not has_only_end else None,
        end=dates[-1] if has_only_end or len(dates) > 1 else None,
        is_current=date_key == "current",
        duties=record.get("duties"),
        source=" ".join(filter(None, (organization, written_dates, title))),
    )
