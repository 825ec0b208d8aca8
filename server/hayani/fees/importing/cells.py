"""Converts cell text as people type it. A value with two possible meanings is refused."""

import re
import unicodedata
from datetime import date

from hayani.fees.importing.problems import CellValueError
from hayani.fees.importing.schemas import FeeProblemCode
from hayani.fees.models import FeeTier

TIER_LABELS = {
    FeeTier.CLINIC: {"clinic", "dentalclinic", "의원", "치과의원"},
    FeeTier.HOSPITAL: {"hospital", "dentalhospital", "병원", "치과병원"},
    FeeTier.GENERAL: {"general", "generalhospital", "종합", "종합병원"},
}

# CP949 stores the won sign as a backslash.
CURRENCY_PATTERN = re.compile(r"^(?:₩|\\|KRW) ?| ?(?:원|₩|KRW|WON)$")
AMOUNT_PATTERN = re.compile(r"(\d{1,12}|\d{1,3}(?:[, ']\d{3}){1,3})(?:\.00?)?", re.ASCII)
EXPONENT_PATTERN = re.compile(r"(\d)\.(\d+)E\+?(\d\d?)")
AMBIGUOUS_AMOUNT_PATTERN = re.compile(r"\d{1,3}\.\d{3}")

MIDNIGHT_PATTERN = re.compile(r"[ T](?:0?0:00(?::00)?|(?:오전 )12:00(?::00)?|12:00(?::00)? AM)$")
YEAR_FIRST_PATTERN = re.compile(r"(\d{4}) ?[-./년] ?(\d\d?) ?[-./월] ?(\d\d?) ?[.일]?")
COMPACT_DATE_PATTERN = re.compile(r"(\d{4})(\d\d)(\d\d)")
YEAR_LAST_PATTERN = re.compile(r"(\d\d?)[-./](\d\d?)[-./](\d{4})")
SHORT_YEAR_PATTERN = re.compile(r"\d\d?[-./]\d\d?[-./]\d\d?\.?")
MONTHS_PER_YEAR = 12


def normalize_symbols(text: str) -> str:
    """Upper-case text and convert full-width characters, which Korean keyboards can produce."""
    return unicodedata.normalize("NFKC", text).upper()


def normalize_label(text: str) -> str:
    """Reduce a header or tier label to its lower-case letters and digits."""
    return re.sub(r"[\W_]", "", normalize_symbols(text).lower())


def parse_name(text: str) -> str:
    # U+FFFD marks characters that an earlier conversion has already lost.
    if re.search(r"[\x00-\x1f\ufffd]", text):
        raise CellValueError(FeeProblemCode.INVALID_NAME)
    return text


def parse_tier(text: str) -> FeeTier:
    for tier, labels in TIER_LABELS.items():
        if normalize_label(text) in labels:
            return tier
    raise CellValueError(FeeProblemCode.INVALID_TIER)


def parse_amount(text: str) -> int:
    number = CURRENCY_PATTERN.sub("", normalize_symbols(text))
    # Excel's accounting format writes zero as a dash.
    if number == "-":
        return 0
    if match := AMOUNT_PATTERN.fullmatch(number):
        return int(re.sub(r"\D", "", match[1]))
    # A spreadsheet rounds 43950 to 4.40E+04, so this notation must spell out every digit.
    if (match := EXPONENT_PATTERN.fullmatch(number)) and len(match[2]) == int(match[3]):
        return int(match[1] + match[2])
    if AMBIGUOUS_AMOUNT_PATTERN.fullmatch(number):
        raise CellValueError(FeeProblemCode.AMBIGUOUS_AMOUNT)
    raise CellValueError(FeeProblemCode.INVALID_AMOUNT)


def split_date(text: str) -> tuple[int, ...]:
    """Return (year, month, day)."""
    if match := YEAR_FIRST_PATTERN.fullmatch(text) or COMPACT_DATE_PATTERN.fullmatch(text):
        return tuple(map(int, match.groups()))
    if match := YEAR_LAST_PATTERN.fullmatch(text):
        month, day = sorted([int(match[1]), int(match[2])])
        if month == day or day > MONTHS_PER_YEAR:
            return (int(match[3]), month, day)
        raise CellValueError(FeeProblemCode.AMBIGUOUS_DATE)
    if SHORT_YEAR_PATTERN.fullmatch(text):
        raise CellValueError(FeeProblemCode.AMBIGUOUS_DATE)
    raise CellValueError(FeeProblemCode.INVALID_DATE)


def parse_date(text: str) -> date:
    year, month, day = split_date(MIDNIGHT_PATTERN.sub("", normalize_symbols(text)))
    try:
        return date(year, month, day)
    except ValueError as error:
        raise CellValueError(FeeProblemCode.INVALID_DATE) from error
