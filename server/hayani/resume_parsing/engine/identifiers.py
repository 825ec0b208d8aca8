"""Closed formats: phone numbers, email addresses and professional licence numbers."""

import re

from email_validator import EmailNotValidError, validate_email

SEPARATOR = r"[-–. )]{0,3}"
KOREAN_PHONE = (
    rf"(?:\(?\+? ?82{SEPARATOR}(?:\(0\) ?|0)?|0)(?P<prefix>1[016-9]|2|[3-6][1-5]|70){SEPARATOR}"
    rf"(?P<exchange>\d{{3,4}}){SEPARATOR}(?P<line>\d{{4}})"
)
FOREIGN_PHONE = (
    r"\+\d{1,3}[-. ()]{0,2}\d(?:(?:[-. ]|\) ?)?\d){3}(?:[-. ]?\d){3,8}"
    r"|(?:1[-. ])?\(?\d{3}[-–. )]{1,3}\d{3}[-–. ]{1,3}\d{4}"
    r"|0\d{2,4} \d{3,4} ?\d{3,4}|[2-9]\d{9}"
)
PHONE = re.compile(rf"(?<!\d)(?:{KOREAN_PHONE}|{FOREIGN_PHONE})(?!\d)", re.ASCII)
EMAIL = re.compile(
    r"[A-Za-z0-9](?:[\w.+-]|(?<=_) ){0,63} ?@ ?(?:[A-Za-z0-9-]+\.)+[A-Za-z]{2,}", re.ASCII
)
RESIDENT_NUMBER = re.compile(
    r"(?<!\d)\d\d[01]\d[0-3]\d(?: ?[-–] ?[\d*xX●][\d*xX●]{0,6}|[1-8][\d*]{6})"
)
LICENSED_OCCUPATION = re.compile(
    r"위생사|조무사|기공사|치위생\s?면허|hygien|\bRDH\b|nurs(?:ing|e) (?:assistant|aide)"
    r"|dental technician",
    re.IGNORECASE,
)
LICENCE_WORD = re.compile(r"면허|자격\s?증?\s?번호|licen[cs]e", re.IGNORECASE)
OTHER_CERTIFICATE = re.compile(
    r"운전|청구사|코디네이터\s?자격|병원\s?코디|보호사|관리사|복지사|교육사|컴퓨터|컴활|심폐"
    r"|\d\s?[급종]|BLS|CPR|driv",
    re.IGNORECASE,
)
LICENCE_NUMBER = re.compile(
    r"(?<![\d,-])(?<!\d\.)(?:제\s?(?P<marked>\d{4,7})|(?!(?:19|20)\d\d(?!\d))(?P<bare>\d{4,7}))"
    r"(?![\d@]|[-.,]\d|\s?(?:년|만|원|점|시간)(?![가-힣]{2}))"
)


def format_phone(match: re.Match[str]) -> str:
    """Return a Korean number in national form, and any other number as written."""
    if match["prefix"]:
        return f"0{match['prefix']}-{match['exchange']}-{match['line']}"
    return re.sub(r"([-. ])[-. ]+", r"\1", match[0].replace("–", "-"))


def find_email(text: str) -> str | None:
    for match in EMAIL.finditer(text):
        try:
            return validate_email(match[0].replace(" ", ""), check_deliverability=False).normalized
        except EmailNotValidError:
            continue
    return None


def find_licence_number(text: str) -> re.Match[str] | None:
    """Return the number whose nearest preceding credential is a professional licence."""
    if not LICENCE_NUMBER.search(text):
        return None
    for pattern in (PHONE, EMAIL, RESIDENT_NUMBER):
        text = pattern.sub(lambda match: "#" * len(match[0]), text)
    context_start = 0
    for match in LICENCE_NUMBER.finditer(text):
        context = text[max(context_start, match.start() - 90) : match.start()]
        context_start = match.end()
        *other_certificates, context = OTHER_CERTIFICATE.split(context)
        if re.search(r"(?:연봉|월급|급여|생년월일|생일|우편번호|\b[A-Z]{2})[은는\s:]*$", context):
            continue
        has_occupation = LICENSED_OCCUPATION.search(context)
        if has_occupation or (LICENCE_WORD.search(context) and not other_certificates):
            return match
    return None


def get_licence_digits(match: re.Match[str]) -> str:
    return match["marked"] or match["bare"]
