"""Removes resident registration numbers, birth dates, body and family details from text."""

import re

from hayani.resume_parsing.engine.identifiers import RESIDENT_NUMBER

NUMERIC_DATE = r"\d{2,8}(?:\s?[-./년]\s?\d{1,2}(?!\d)(?:\s?[-./월]\s?\d{1,2}(?!\d))?)?\s?[년월일.]?"
REST_OF_CLAUSE = r"[^,.|\n]*"
BIRTH_DATE_PATTERNS = (
    rf"(?:생년월일|생년|생일|출생|주민(?:등록)?번호)[은는이\s:]*{NUMERIC_DATE}",
    rf"{NUMERIC_DATE}(?:생|\s?출생|\s생(?![가-힣]))",
    r"\b(?:born|date of birth|birth ?date|dob)\b.{0,20}?\d{4}(?:[-./]\d\d?){0,2}",
)
BODY_PATTERNS = (
    r"(?:만\s?)?(?<![\d.])\d\d(?:세|살)(?![브종기])|\b\d\d years old|\bage:? \d\d",
    r"(?:키|신장|몸무게|체중|시력)[은는이가\s:]*\d[\d.]{0,5}\s?(?:cm|kg)?|\d[\d.]{0,5}\s?(?:cm|kg)",
    r"혈액형[은\s:]*[ABO]*형?|기혼|미혼|임신\s?중?",
)
FAMILY_PATTERNS = (
    r"(?:엄마|아빠|어머니|아버지|부모님|모친|부친|남편|배우자|자녀|언니|오빠|동생"
    rf"|보호자\s?(?:성명|연락처)|호주\s?성명){REST_OF_CLAUSE}",
    r"(?<![가-힣])(?:애|아이|아기|아들|딸)[가이을를]?\s?(?:[둘셋]|하나|\d\s?명|키우|낳)\S*",
    r"\b(?:married|my (?:mother|mom|father|dad|husband|wife|son|daughter|kids"
    rf"|children))\b{REST_OF_CLAUSE}",
)
BIRTH_DATE = re.compile("|".join(BIRTH_DATE_PATTERNS), re.IGNORECASE)
BIRTH_OR_BODY_DETAIL = re.compile("|".join(BIRTH_DATE_PATTERNS + BODY_PATTERNS), re.IGNORECASE)
PRIVATE_DETAIL = re.compile(
    "|".join(BIRTH_DATE_PATTERNS + BODY_PATTERNS + FAMILY_PATTERNS), re.IGNORECASE
)


def remove_resident_numbers(text: str) -> str:
    return RESIDENT_NUMBER.sub("…", text)


def remove_identity_numbers(text: str) -> str:
    """Remove what no field may hold. A duty can mention an age or a parent of a patient."""
    return BIRTH_DATE.sub("…", remove_resident_numbers(text))


def remove_private_details(text: str) -> str:
    return PRIVATE_DETAIL.sub("…", remove_identity_numbers(text))
