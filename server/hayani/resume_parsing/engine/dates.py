"""Written dates and date ranges. A date is YYYY-MM, or YYYY if no month is stated."""

import re
from dataclasses import dataclass
from datetime import date

import regex

from hayani.resume_parsing.engine.caching import cache_per_parse

MONTH_NAMES = ("jan", "feb", "mar", "apr", "may", "jun", "jul", "aug", "sep", "oct", "nov", "dec")
MONTH_NAME = (
    r"(?<![a-z])(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?"
    r"|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)(?![a-z])"
)
YEAR = r"(?P<year>(?:19[5-9]|20[0-4])\d)"
SHORT_YEAR = r"'?(?P<year>\d\d)"
MONTH = r"(?P<month>1[0-2]|0?[1-9])(?!\d)"
DAY = r"(?:3[01]|[12]\d|0?[1-9])(?!\d)"
DATE_FORMATS = (
    rf"(?:{YEAR}|{SHORT_YEAR}) *년도? *{MONTH} *월(?: *{DAY} *일)?",
    rf"{YEAR} ?(?P<mark>[./-]) ?{MONTH}(?! ?년| ?개월)"
    rf"(?: ?(?P=mark) ?{DAY}(?![./]\d|년|개))?[.월]?",
    rf"{YEAR}(?P<month>0[1-9]|1[0-2])(?:[0-3]\d)?(?P<ambiguous>)",
    rf"(?:{DAY} )?(?P<name>{MONTH_NAME})[.,]? *(?:{DAY}(?:st|nd|rd|th)?, *|of |[-/])?{YEAR}",
    rf"(?P<name>{MONTH_NAME})\.? ?'(?P<year>\d\d)",
    rf"(?:{MONTH}/{DAY}/|{DAY}[./]{MONTH}[./]|{MONTH}(?: ?/ ?|[.-])){YEAR}",
    rf"(?:(?:spring|summer|fall|autumn|winter) )?{YEAR}(?: ?년도?)?",
    rf"{SHORT_YEAR}(?P<mark>\. ?|/){MONTH}(?:(?P=mark){DAY})?(?!\.\d)[.월]?(?P<short>)",
)
# The lookahead rejects most positions before any format is tried.
DATE_PATTERN = regex.compile(
    rf"(?=[\d'a-z])(?<![\d$#A-Za-z]|제 ?)(?:{'|'.join(DATE_FORMATS)})"
    r"(?![\d%+@A-Za-z]| ?(?:호|명|건|만|시간|년?생|개월)(?![가-힣]{2}))",
    regex.IGNORECASE,
)
RANGE_MARK = r"(?:[-–—~→>]+|to|until|through|till|부터|에서)"
RANGE_SEPARATOR = re.compile(rf"\s*(?:\(?입[사학]\)?)?\s*{RANGE_MARK}\s*", re.IGNORECASE)
CURRENT = (
    r"(?:현재\s?재직\s?중?|현\s?재|재\s?[직학]\s?중?|근무\s?중|진행\s?중|지금|present"
    r"|current(?:ly)?|now|ongoing|today|date|ing)"
)
OPEN_END = re.compile(
    rf"\s*(?:{RANGE_MARK}\s*\(?(?P<current>{CURRENT})(?![a-z])(?:까지)?|~|[-–—]\s*$)", re.IGNORECASE
)
# The end of a range that omits its year (2021.03~08) or its century (2019-21).
ABBREVIATED_END = re.compile(r"\s*[-–~]\s*(\d\d?)(?:월|(?![\d.년개가-힣]))")
LEADING_MONTH = re.compile(rf"({MONTH_NAME})\.?\s*{RANGE_MARK}\s*$", re.IGNORECASE)
# Digit groups of phone, licence and registration numbers can look like dates.
LONG_NUMBER = re.compile(
    r"(?<![\d.])(?:0\d{1,2}|\(?\d{3}\)?|\+\d\d[-. ]\d\d)[-. )]+\d{3,4}[-. ]+\d{4}|\d{6}-[\d*]{7}"
)
TWO_DIGITS = re.compile(r"\d\d")
MAX_YEARS_AHEAD = 6


@dataclass(slots=True)
class Period:
    """A date or date range at text[start_index:end_index]. A single date is held in start."""

    start_index: int
    end_index: int
    start: str
    end: str | None = None
    is_range: bool = False
    is_current: bool = False


def format_date(year: int, month: int | None) -> str:
    return f"{year}-{month:02}" if month else str(year)


def expand_year(year: int, reference_date: date) -> int:
    """Add the century to a two-digit year."""
    if year >= 100:
        return year
    return 2000 + year if 2000 + year <= reference_date.year + MAX_YEARS_AHEAD else 1900 + year


def get_month_number(month_name: str) -> int:
    return MONTH_NAMES.index(month_name[:3].casefold()) + 1


def read_date(match: regex.Match, reference_date: date) -> str:
    month = get_month_number(match["name"]) if match["name"] else int(match["month"] or 0)
    return format_date(expand_year(int(match["year"]), reference_date), month)


def find_periods(text: str, reference_date: date) -> list[Period]:
    if not TWO_DIGITS.search(text):
        return []
    text = LONG_NUMBER.sub(lambda match: "#" * len(match[0]), text)
    periods = []
    position = 0
    while match := DATE_PATTERN.search(text, position):
        period = Period(match.start(), match.end(), read_date(match, reference_date))
        extend_to_range(period, text, reference_date)
        position = period.end_index
        is_implausible = match["short"] is not None and period.start < "1985"
        if not is_implausible and (period.is_range or match["ambiguous"] is None):
            periods.append(period)
    return periods


def extend_to_range(period: Period, text: str, reference_date: date) -> None:
    """Extend a single date over the rest of its range, if text continues it."""
    year = int(period.start[:4])
    separator = RANGE_SEPARATOR.match(text, period.end_index)
    if separator and (end := DATE_PATTERN.match(text, separator.end())):
        period.end, period.end_index = read_date(end, reference_date), end.end()
    elif end := ABBREVIATED_END.match(text, period.end_index):
        number = int(end[1])
        is_month = "-" in period.start and number <= 12
        period.end = (
            format_date(year, number) if is_month else str(expand_year(number, reference_date))
        )
        period.end_index = end.end()
    elif start := LEADING_MONTH.search(text, max(0, period.start_index - 20), period.start_index):
        period.start, period.end = format_date(year, get_month_number(start[1])), period.start
        period.start_index = start.start()
    elif end := OPEN_END.match(text, period.end_index):
        period.is_current, period.end_index = True, end.end()
    else:
        return
    period.is_range = True


# Layout only asks whether a date is present, which does not depend on the day of the parse.
LAYOUT_REFERENCE_DATE = date(2040, 1, 1)


@cache_per_parse
def find_layout_periods(text: str) -> tuple[Period, ...]:
    return tuple(find_periods(text, LAYOUT_REFERENCE_DATE))


def has_date(text: str) -> bool:
    return bool(find_layout_periods(text))


def has_date_range(text: str) -> bool:
    return any(period.is_range for period in find_layout_periods(text))


def completes_period(first_part: str, second_part: str) -> bool:
    """Return whether one date or range runs from first_part into second_part."""
    periods = find_layout_periods(f"{first_part} {second_part}")
    is_joined = (
        len(periods) == 1 and periods[0].start_index < len(first_part) < periods[0].end_index
    )
    return is_joined and not has_date_range(second_part)
