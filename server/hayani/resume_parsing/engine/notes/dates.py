"""Finds absolute and relative dates in a note. A duration alone gives no date."""

import re
from collections.abc import Callable
from datetime import date
from itertools import islice

from hayani.resume_parsing.engine.dates import (
    MONTH_NAME,
    Period,
    expand_year,
    find_periods,
    format_date,
    get_month_number,
)
from hayani.resume_parsing.engine.notes.mentions import Boundary, Mention, MentionKind, Note
from hayani.resume_parsing.engine.text import build_key

YEAR_OFFSETS = {
    "재작년": -2, "제작년": -2, "작년": -1, "지난해": -1, "올해": 0, "올": 0, "금년": 0, "이번": 0,
    "이번년도": 0, "내년": 1, "내후년": 2, "lastyear": -1, "thisyear": 0, "nextyear": 1, "this": 0,
}  # fmt: skip
MONTH_OFFSETS = {
    "지지난달": -2, "저저번달": -2, "지난달": -1, "저번달": -1, "이번달": 0, "이달": 0, "다음달": 1,
    "담달": 1, "lastmonth": -1, "thismonth": 0, "nextmonth": 1,
}  # fmt: skip
NUMBER_WORDS = {
    "한": 1, "일": 1, "두": 2, "세": 3, "석": 3, "삼": 3, "네": 4, "넉": 4, "다섯": 5, "여섯": 6,
    "a": 1, "one": 1, "two": 2, "three": 3, "four": 4, "five": 5, "six": 6,
}  # fmt: skip
COUNT = rf"(?P<count>(?<!\d)\d\d?|(?<![가-힣a-z])(?:{'|'.join(NUMBER_WORDS)}))"
MONTH = r"(?<!\d)(?P<month>1[0-2]|0?[1-9]) ?월달?(?: ?\d\d?일)?"
DURATION = re.compile(
    rf"{COUNT}(?:\.5)? ?(?:년|개월|달|주|학년)(?: ?반)?(?:차|째|쨰|간| ?동안| ?정도| ?넘게"
    r"| ?가까이)?|반년|주 ?\d[일회]"
    r"|(?:for )?(?:about |over |almost )?\b\w+\+? (?:years?|yrs?|months?)\b"
)


def read_month(match: re.Match[str]) -> int | None:
    month = match["month"]
    if not month:
        return None
    return int(month) if month.isdigit() else get_month_number(month)


def add_months(reference_date: date, month_count: int) -> str:
    year, month_index = divmod(
        reference_date.year * 12 + reference_date.month - 1 + month_count, 12
    )
    return format_date(year, month_index + 1)


def resolve_named_year(match: re.Match[str], reference_date: date) -> str:
    return format_date(
        reference_date.year + YEAR_OFFSETS[build_key(match["year"])], read_month(match)
    )


def resolve_named_month(match: re.Match[str], reference_date: date) -> str:
    return add_months(reference_date, MONTH_OFFSETS[build_key(match[0])])


def resolve_nearest_month(match: re.Match[str], reference_date: date) -> str:
    month = read_month(match) or 0
    if match["past"]:
        return format_date(reference_date.year - (month >= reference_date.month), month)
    return format_date(reference_date.year + (month < reference_date.month), month)


def resolve_time_ago(match: re.Match[str], reference_date: date) -> str:
    count = NUMBER_WORDS.get(match["count"].lower()) or int(match["count"])
    if not match["years"]:
        return add_months(reference_date, -count)
    if match["half"] or match["months"]:
        return add_months(reference_date, -12 * count - int(match["months"] or 6))
    return format_date(reference_date.year - count, read_month(match))


def resolve_short_year(match: re.Match[str], reference_date: date) -> str:
    return str(expand_year(int(match["year"]), reference_date))


RELATIVE_FORMATS: dict[str, Callable[[re.Match[str], date], str]] = {
    (
        r"(?:지?지난|저?저번|이번|(?<!그)(?<!그 )(?<!바로 )다음) ?달|(?<![가-힣])[이담]달"
        r"|\b(?:last|this|next) month"
    ): resolve_named_month,
    (
        r"(?P<year>[재제]?작년|지난 ?해|올 ?해|금년|내후?년|이번 ?년도"
        rf"|(?:올|이번)(?= ?\d\d? ?월))도?(?: ?{MONTH})?"
    ): resolve_named_year,
    rf"(?:(?P<month>{MONTH_NAME}) (?:of )?)?(?P<year>(?:last|this|next) year)": resolve_named_year,
    rf"(?P<year>this) (?P<month>{MONTH_NAME})": resolve_named_year,
    rf"(?:(?P<past>지난|저번)|오는) ?{MONTH}": resolve_nearest_month,
    rf"(?:(?P<past>last)|next) (?P<month>{MONTH_NAME})": resolve_nearest_month,
    (
        rf"{COUNT} ?(?:(?P<years>년|years?)(?: ?(?P<half>반)| ?(?P<months>\d\d?) ?개월)?|개월|달"
        rf"|months?)(?:쯤| 정도)? ?(?:전(?![문담공])|ago)(?: ?{MONTH})?"
    ): resolve_time_ago,
    r"반 ?년 ?전": lambda _, reference_date: add_months(reference_date, -6),
}
# "19년" is a year, and not a duration, only next to a particle or an event that takes a date.
SHORT_YEAR = re.compile(
    r"(?<!\d)(?P<year>\d\d)(?:년도|학번|(?=[~-]\d\d년)"
    r"|년(?= ?(?:부터|까지|에|[초말봄~-]|여름|가을|겨울|입[사학]|졸|퇴사))"
    r"|(?<=[~-]\d\d)년)"
)
# Each month without a year searches all earlier dates, so their number is bounded.
MAX_BARE_MONTH_COUNT = 100
FOLLOWING_MONTH = re.compile("(?:그|바로) ?다음 ?달")
BARE_MONTH = (
    re.compile(MONTH),
    re.compile(
        rf"\b(?:since|in|until|till|to|from) (?P<month>{MONTH_NAME})", re.IGNORECASE | re.ASCII
    ),
)


def claim_dates(note: Note, reference_date: date) -> dict[Mention, Period]:
    periods: dict[Mention, Period] = {}

    def claim_period(period: Period) -> None:
        periods[note.claim_span(MentionKind.DATE, period.start_index, period.end_index)] = period

    for pattern, resolve_date in RELATIVE_FORMATS.items():
        for match in re.finditer(pattern, note.unclaimed_text, re.IGNORECASE | re.ASCII):
            claim_period(Period(*match.span(), resolve_date(match, reference_date)))
    for period in find_periods(note.unclaimed_text, reference_date):
        claim_period(period)
    for match in SHORT_YEAR.finditer(note.unclaimed_text):
        claim_period(Period(*match.span(), resolve_short_year(match, reference_date)))
    for match in islice(FOLLOWING_MONTH.finditer(note.unclaimed_text), MAX_BARE_MONTH_COUNT):
        year, month = find_previous_date(list(periods.values()), 0, match.start())
        if month:
            claim_period(Period(*match.span(), add_months(date(year, month, 1), 1)))
    for month_pattern in BARE_MONTH:
        for match in islice(month_pattern.finditer(note.unclaimed_text), MAX_BARE_MONTH_COUNT):
            value = resolve_bare_month(match, note, list(periods.values()), reference_date)
            claim_period(Period(match.start("month"), match.end(), value))
    note.claim_matches(MentionKind.IGNORED, re.compile(f"({DURATION.pattern})"))
    return dict(sorted(periods.items(), key=lambda item: item[0].start))


def find_previous_date(periods: list[Period], start: int, end: int) -> tuple[int, int]:
    """Return the year and month of the last date in text[start:end], with 0 for a missing part."""
    earlier = [period for period in periods if start <= period.start_index < end]
    if not earlier:
        return 0, 0
    previous = max(earlier, key=lambda period: period.start_index)
    year, _, month = (previous.end or previous.start).partition("-")
    return int(year), int(month or 0)


def resolve_bare_month(
    match: re.Match[str], note: Note, periods: list[Period], reference_date: date
) -> str:
    """Take the year from the previous date of the sentence, or else from reference_date."""
    month = read_month(match) or 0
    sentence_start, sentence_end = note.find_unit(match.start(), Boundary.SENTENCE)
    if re.search(r"(?:같은|그) ?해 ?$", note.text[: match.start()][-8:]):
        sentence_start = 0
    year, previous_month = find_previous_date(periods, sentence_start, match.start())
    if year:
        return format_date(year + (month < previous_month), month)
    if re.search(
        "예정|졸업(?:[해합]|이에|입니)|graduating|will", note.text[match.end() : sentence_end]
    ):
        return format_date(reference_date.year + (month < reference_date.month), month)
    return format_date(reference_date.year - (month > reference_date.month), month)
