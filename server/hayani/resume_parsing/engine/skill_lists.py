"""Splits a written list of skills into items without proficiency levels."""

import re

from hayani.resume_parsing.engine.dates import has_date
from hayani.resume_parsing.engine.identifiers import EMAIL, PHONE
from hayani.resume_parsing.engine.text import join_alternatives, trim_value
from hayani.resume_parsing.engine.vocabulary.terms import KOREAN_TASK, SENTENCE_ENDING

MAX_SKILL_WORD_COUNT = 6
MIN_KNOWN_TASK_RATIO = 0.4
LEVEL_WORD = join_alternatives(
    r"""최?상 중상? 중?하 [상중초고]급 능숙함? 숙련 우수 보통 기초 능통 (?:사용\s|활용\s)?가능
    숙달 경험\s?(?:있음|다수|보유|많음)
    expert advanced intermediate beginner basic proficient fluent native familiar
    \d{1,3}\s?% \d(?:\.\d)?\s?/\s?\d+ \d+\+?\s?(?:년|years?|yrs?)
    [★☆●○■□◆◇▰▱⬤◯][★☆●○■□◆◇▰▱⬤◯\s]*"""
)
LEVEL = re.compile(rf"{LEVEL_WORD}(?!\w)", re.IGNORECASE)
TRAILING_LEVEL = re.compile(
    rf"\s*\(\s*{LEVEL_WORD}\s*\)$|(?:^|[\s:-]+){LEVEL_WORD}$|[★☆●○■□\s]+$",
    re.IGNORECASE,
)
INTRODUCTION = re.compile(
    r"^(?:and|(?:proficient|proficiency|skilled|experienced?|familiar|fluent"
    r"|(?:working )?knowledge) (?:in|with|of))\s",
    re.IGNORECASE,
)
ITEM_SEPARATOR = re.compile(r"(?:[,;|•▪✓✔☑♦◦]|\s[·/]\s|\s{2}|(?:^|\s)#|\n)(?![^()]*\))")
GRADE_OR_LINK = re.compile(r"\d\s?[급종]|\d{4,}\s?호|\d{5}|\b0\d$|https?:|www\.|\.com\b")


def split_skill_list(text: str) -> list[str]:
    text = re.sub(r"\s(?:등|etc)\.?$", "", text)
    items = ITEM_SEPARATOR.split(text)
    if len(items) == 1 and len(re.findall("[·/]", text)) > 1:
        # A slash separates items unless it joins acronyms, as in CAD/CAM.
        items = re.split(r"·|(?<![A-Z])/|/(?![A-Z])", text)
    items = [INTRODUCTION.sub("", trim_value(item)).removesuffix(".") for item in items]
    return [skill for item in items if (skill := trim_value(TRAILING_LEVEL.sub("", item)))]


def is_skill_list(texts: list[str]) -> bool:
    """Recognise undated phrases of which many name a known task or tool."""
    if any(has_date(text) or SENTENCE_ENDING.search(text) for text in texts):
        return False
    items = [item for text in texts for item in split_skill_list(text)]
    task_count = sum(bool(re.search(KOREAN_TASK, item)) and is_skill(item) for item in items)
    return task_count >= max(2, MIN_KNOWN_TASK_RATIO * len(items))


def is_skill(text: str) -> bool:
    return (
        bool(re.search("[A-Za-z]|[가-힣]{2}", text))
        and len(text.split()) <= MAX_SKILL_WORD_COUNT
        and not any(pattern.search(text) for pattern in (GRADE_OR_LINK, EMAIL, PHONE))
    )
