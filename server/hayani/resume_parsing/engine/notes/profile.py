"""Finds the writer's name, contact details, licence number and new-graduate statement."""

import re

from hayani.resume_parsing.engine import identifiers
from hayani.resume_parsing.engine.findings import Finding
from hayani.resume_parsing.engine.notes.mentions import MASK, Mention, MentionKind, Note
from hayani.resume_parsing.engine.notes.organizations import ENGLISH_STOP_WORD
from hayani.resume_parsing.engine.vocabulary.names import (
    is_english_name,
    is_korean_name,
    is_typical_korean_name,
)
from hayani.resume_parsing.engine.vocabulary.terms import KOREAN_SURNAME, OTHER_PERSON

CONTEXT_LENGTH = 24
CAPTION = re.compile(
    r"(?:이름|성명|연락처?|(?:전화|면허 ?|자격 ?)?번호|(?:휴대|핸드)?폰|이?메일|면허|name"
    r"|phone|email|licen[cs]e)"
    r"[^\d,\n]{0,10}$",
    re.IGNORECASE,
)
OUTDATED = re.compile(r"예전|옛날|이전 ?번호|\bold\b")
RETRACTED = re.compile(r"\s?[은는이가]?\s?(?:아니|말고|아님)")
COPULA = (
    r"입니[다당]|이?라고|이에요|이예요|[예에]요|이?[고구][요여]|이고|이구|이며|인데|이?요|임(?!\w)"
)
CAPTIONED_NAME = re.compile(
    rf"(?:이름|성명|성함)(?:[은이](?=\s|...))?[\s:=-]*([가-힣]{{2,5}}?)(?:{COPULA}|고|(?![가-힣]))"
)
INTRODUCED_NAME = re.compile(
    rf"(?:(?<![가-힣])|저는|세요|[니는인]|전)({KOREAN_SURNAME}[가-힣]{{1,3}}?) ?"
    rf"(?:{COPULA}|고(?=\s))"
)
STANDALONE_NAME = re.compile(
    r"(?:(?<![가-힣])|(?<=[요다]))([가-힣]{2,4})"
    r"(?! ?(?!연락|전화|번호|폰|면허|신입|경력|[여남]\b|올해|현재|지금|이?메일|드림"
    r"|올림|국시)[가-힣])"
)
OPENING_NAME = re.compile(r"(?:^\W*|저는? )([가-힣]{3,4}) ")
ENGLISH_WORD = rf"(?!(?i:{ENGLISH_STOP_WORD}|here|phone|email)(?![\w'-]))[A-Za-z][A-Za-z'-]+"
ENGLISH_NAME = rf"({ENGLISH_WORD}(?: {ENGLISH_WORD}){{0,2}})"
CAPTIONED_ENGLISH_NAME = re.compile(rf"\b(?i:name)(?: is|'s| ?[:-]) ?{ENGLISH_NAME}")
INTRODUCED_ENGLISH_NAME = re.compile(
    r"(?:\b(?i:I'?m|I am|this is) |^\W*"
    r"|[.!,\n-] ?"
    rf"(?={ENGLISH_WORD} {ENGLISH_WORD}(?: here|[,.\s]*(?:{MASK}|$)))){ENGLISH_NAME}"
)
NEW_GRADUATE = re.compile(
    r"(?:신입|신규(?= ?(?:치|위생|입니|예요|에요|고|$)))"
    r"(?! ?(?:직원|사원|들|스[탭텝]|교육|때|시절|[을은이]? ?아[니닙님]|가르|트레이닝"
    r"|으로 ?(?:들어|입사|시작)))"
    r"|졸업 ?(?:예정|반|[을]? ?앞)|졸예|예비 ?치|갓 ?졸업|사회 ?초년"
    r"|첫 ?(?:직장|취업)[을를]? ?(?:구|찾|준비)"
    r"|(?:경력|경험)[은이는도:]? ?(?:아직 ?|따로 ?)?(?:없|[xX무](?!\w))|무경력"
    r"|\b(?:new|recent|fresh)(?:ly)? grad\w*|no (?:work )?experience|just graduated|graduating"
    r"|entry.level",
    re.IGNORECASE,
)


def build_finding(note: Note, mention: Mention) -> Finding:
    """Quote the value with the caption before it, if it has one."""
    caption = CAPTION.search(note.text, max(0, mention.start - CONTEXT_LENGTH), mention.start)
    return Finding(
        mention.value, note.text[caption.start() if caption else mention.start : mention.end]
    )


def claim_email(note: Note) -> Finding | None:
    for mention in note.claim_matches(MentionKind.IDENTIFIER, identifiers.EMAIL):
        if email := identifiers.find_email(mention.value):
            mention.value = email
            return build_finding(note, mention)
    return None


def claim_phone(note: Note) -> Finding | None:
    """Claim every phone number, and return the writer's own, preferring a mobile number."""
    own_numbers = []
    previous_end = 0
    for match in identifiers.PHONE.finditer(note.unclaimed_text):
        mention = note.claim_span(
            MentionKind.IDENTIFIER, *match.span(), identifiers.format_phone(match)
        )
        context_start = max(
            previous_end, match.start() - CONTEXT_LENGTH, note.find_unit(match.start())[0]
        )
        context = re.split(
            r"제 ?(?:번호|폰|꺼|건)|본인|\bmine\b", note.text[context_start : match.start()]
        )[-1]
        remark = re.match(r" ?\([^)]*\)|[은는] [^\d,.]{1,8}(?:번호|꺼)", note.text[match.end() :])
        previous_end = match.end() + (remark.end() if remark else 0)
        context += remark[0] if remark else ""
        if not (
            OTHER_PERSON.search(context)
            or OUTDATED.search(context)
            or RETRACTED.match(note.text, match.end())
        ):
            own_numbers.append(build_finding(note, mention))
    return min(own_numbers, key=lambda phone: not phone.value.startswith("01"), default=None)


def claim_licence(note: Note) -> Finding | None:
    match = identifiers.find_licence_number(note.unclaimed_text)
    if not match:
        return None
    digits = identifiers.get_licence_digits(match)
    is_announced = re.search(
        r"면허|자격|번호|(?i:licen|\bno\b)|#", note.text[: match.start()][-CONTEXT_LENGTH:]
    )
    if not (is_announced or match["marked"] or len(digits) == 5):
        return None
    return build_finding(note, note.claim_span(MentionKind.IDENTIFIER, *match.span(), digits))


def claim_name(note: Note) -> Finding | None:
    """Claim the name with the strongest evidence: a caption, an introduction, then shape alone."""
    text = note.unclaimed_text
    introduced, standalone, opening = (
        list(pattern.finditer(text)) for pattern in (INTRODUCED_NAME, STANDALONE_NAME, OPENING_NAME)
    )
    candidates = [
        *CAPTIONED_NAME.finditer(text),
        *CAPTIONED_ENGLISH_NAME.finditer(text),
        *(match for match in introduced + standalone + opening if is_typical_korean_name(match[1])),
        *(
            match
            for match in introduced
            if is_korean_name(match[1]) and re.search("입니|라고|[에예]요", match[0])
        ),
        *(
            match
            for match in standalone
            if is_korean_name(match[1]) and is_header_word(note, match)
        ),
        *(
            match
            for match in INTRODUCED_ENGLISH_NAME.finditer(text)
            if is_typed_english_name(match[1])
        ),
    ]
    if not candidates:
        return None
    return build_finding(note, note.claim_span(MentionKind.NAME, *candidates[0].span(1)))


def is_header_word(note: Note, match: re.Match[str]) -> bool:
    """Recognise a word right before the phone number, or one that opens a list of fields."""
    following = note.text[match.end() :].lstrip(" ,/|\n")
    opens_fields = match.start() == 0 and re.match(
        rf" ?[/|,\n{MASK}]", note.unclaimed_text[match.end() :]
    )
    return bool(identifiers.PHONE.match(following) or (opens_fields and len(match[1]) == 3))


def is_typed_english_name(text: str) -> bool:
    """Accept a capitalised name, or a lower-case one with a common romanised Korean surname."""
    has_surname = re.search(
        r"\b(?:kim|lee|park|choi|jung|jeong|kang|cho|yoon|jang|lim|han|oh|seo|shin|kwon|song)\b",
        text,
    )
    return is_english_name(text.title() if has_surname else text)


def find_new_graduate_statement(note: Note) -> str | None:
    match = NEW_GRADUATE.search(note.text)
    return match[0] if match else None
