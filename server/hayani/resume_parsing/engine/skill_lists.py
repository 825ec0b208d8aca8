"""Splits a written list of skills into items without proficiency levels."""

import re

from hayani.resume_parsing.engine.dates import has_date
from hayani.resume_parsing.engine.identifiers import EMAIL, PHONE
from hayani.resume_parsing.engine.text import join_alternatives, trim_value
from hayani.resume_parsing.engine.vocabulary.terms import SENTENCE_ENDING, TASK

MAX_SKILL_WORD_COUNT = 6
MIN_KNOWN_TASK_RATIO = 0.3
LEVEL_WORD = join_alternatives(
    r"""최?상 중상? 중?하 [상중초고]급 능숙함? 숙련 우수 보통 기초 능통 (?:사용\s|활용\s)?가능
    숙달 경험\s?(?:있음|다수|보유|많음)
    expert advanced intermediate beginner basic proficient fluent native familiar
    \d{1,3}\s?% \d(?:\.\d)?\s?/\s?\d+ \d+\+?\s?(?:년|years?|yrs?)
    [★☆●○■□◆◇▰▱⬤◯][★☆●○■□◆◇▰▱⬤◯\s]*"""
)
LEVEL = re.compile(rf"{LEVEL_WORD}(?!\w)", re.IGNORECASE)
TRAILING_LEVEL = re.compile(
    rf"\s*\((?:[^(),]* )?{LEVEL_WORD}(?:[ ,][^()]*)?\)$|(?:^|[\s:-]+){LEVEL_WORD}$|[★☆●○■□\s]+$",
    re.IGNORECASE,
)
INTRODUCTION = re.compile(
    r"^(?:and|(?:proficient|proficiency|skilled|experienced?|familiar|fluent"
    r"|(?:working )?knowledge) (?:in|with|of))\s",
    re.IGNORECASE,
)
CATEGORY_PREFIX = re.compile(r"([^:,]{1,32}?)\s*(?::|\s[-–—]\s|\])\s*(.+)")
MASTERY = re.compile(
    r"[^,]*(?:[가-힣]하게|실무|단독|독립적|혼자|수준|매일|후배|평균|\d ?[건명회])[^,]*"
)
ITEM_SEPARATOR = re.compile(r"(?:[,;|•▪✓✔☑♦◦]|\s[·/]\s|\s{2}|(?:^|\s)#|\n)(?![^()]*\))")
NUMBER_OR_LINK = re.compile(r"\d{4,}\s?호|\d{5}|\b0\d$|https?:|www\.|\.com\b")
# An object particle or a connective verb ending.
CLAUSE = re.compile(r"[가-힣]{2}[을를] |[했있]고$|[하으]며$")
STREET = re.compile(r"[시군구읍면] \w+[로길] ?\d")


def split_skill_list(text: str) -> list[str]:
    text = re.sub(r"\s(?:등|etc)\.?$", "", text)
    items = ITEM_SEPARATOR.split(text)
    if len(items) == 1 and len(re.findall("[·/]", text)) > 1:
        # A slash separates items unless it joins acronyms, as in CAD/CAM.
        items = re.split(r"·|(?<![A-Z])/|/(?![A-Z])", text)
    items = [INTRODUCTION.sub("", trim_value(item)).removesuffix(".") for item in items]
    return [skill for item in items if (skill := trim_value(TRAILING_LEVEL.sub("", item)))]


def read_skills(text: str) -> list[str]:
    """Read "category: a, b", "skill: level or description" or a plain list."""
    if prefix := CATEGORY_PREFIX.fullmatch(text):
        title, rest = prefix.groups()
        is_level = LEVEL.match(rest) and not INTRODUCTION.match(rest)
        text = title if is_level or is_description(rest) else rest
    if SENTENCE_ENDING.search(text):
        return []
    return [skill for skill in split_skill_list(text) if is_skill(skill)]


def is_description(text: str) -> bool:
    """Recognise text that says how well a skill is mastered and names no skill itself."""
    return bool(SENTENCE_ENDING.search(text) or MASTERY.fullmatch(text))


def is_skill_list(texts: list[str]) -> bool:
    """Recognise undated phrases of which many name a known task or tool."""
    skill_count = sum(len(read_skills(text)) for text in texts)
    is_prose = any(SENTENCE_ENDING.search(text) and not read_skills(text) for text in texts)
    return (
        count_known_skills(texts) >= max(2, MIN_KNOWN_TASK_RATIO * skill_count)
        and not is_prose
        and not any(map(has_date, texts))
    )


def count_known_skills(texts: list[str]) -> int:
    return sum(bool(TASK.search(skill)) for text in texts for skill in read_skills(text))


def is_skill(text: str) -> bool:
    return (
        bool(re.search("[A-Za-z]|[가-힣]{2}", text))
        and len(text.split()) <= MAX_SKILL_WORD_COUNT
        and not any(
            pattern.search(text) for pattern in (NUMBER_OR_LINK, STREET, CLAUSE, EMAIL, PHONE)
        )
    )
