"""Finds employers, schools, majors and job titles in a note by suffix and context."""

import re

from hayani.resume_parsing.engine.notes.mentions import MASK, MentionKind, Note
from hayani.resume_parsing.engine.text import join_alternatives
from hayani.resume_parsing.engine.vocabulary import terms
from hayani.resume_parsing.engine.vocabulary.names import is_typical_korean_name

# Text without spaces puts the end of the previous phrase in front of a name.
PREVIOUS_PHRASE = re.compile(
    r".*(?:니다|[어해에예구고]요|[했었았왔녔]고|(?:졸업|퇴사|근무|일)하고|(?<=..)이고(?!운)"
    r"|그만두고|는데|인데|다가|에서"
    r"|부터는?|까지는?|지금은|현재는?|저는|전에는|전엔|다음에|그담에|있는|직장은|실습은|학교는"
    r"|(?:졸업|퇴사)후|(?:입사|취업|이직|근무)한|다니[는던]|들어간|이랑|그리고)"
    r"|지금|첫직장|경력|학력"
)
PARTICLE_AFTER_MENTION = re.compile(r"에|엔|[은는랑](?=..+치과)(?!행|평)|이고|으?로(?=..+치과)")
CLINIC = re.compile(
    rf"(?:{terms.LEGAL_FORM} ?(?:\w+재단 )?)?(?P<word>[\w&]{{0,30}}?){terms.CLINIC_SUFFIX}"
    r"(?!위생|기공[사과학]|(?<!\w\w치과) (?:위생|기공)"
    r"| ?(?:의사|보험|건강보험|코디네이터 ?자격|경력|쪽|업계))"
    rf"(?:(?:교정|보철|보존|치주)과|{terms.CLINIC_SUFFIX}|대학| 치과(?:병원)?(?! ?[위기]))*"
    rf"(?: ?[가-힣]{{1,5}}(?<![장단])점(?!심))?"
)
GENERIC_PREFIX = re.compile(
    join_alternatives(
        """동네 개인 일반 대형 소형 작은 큰 다른 여러 같은 지금 현재 이전 예전 전 첫 그 저희
        대학 종합 교정 소아 어린이 로컬 네트워크 전문 교정전문 임플란트 요양 치과 지방
        근처 집앞"""
    )
)
GENERIC_WORD = re.compile(
    f"{GENERIC_PREFIX.pattern}|"
    + join_alternatives(
        """계속 바로 거기 여기 그곳 군데 학교 회사 직장 현장 임상 해외 그냥 주말 평일 야간
        토요일 파트 잠깐 경력 신입 학력 첫직장 두번째 세번째 그담 다음 이후 처음 최근 원래
        아직 동안 우리"""
    )
)
PREVIOUS_WORD = re.compile(rf"(?<![\w{MASK}])([가-힣A-Za-z0-9]{{2,}}) $")
PREVIOUS_CITY = re.compile(r"(?<!\w)[가-힣]{2,3}[시군] $")
MAX_SEPARATE_WORD_COUNT = 2
INFLECTED_WORD = re.compile(r".*(?:[는을를에엔고요다서로랑만도데던]|부터|까지|[금곳장습력]은|곳이)")
COMPANY = re.compile(rf"{terms.LEGAL_FORM} ?\w+?(?=에서|[에을를]\s|\W|$)|(?<!\w)\w+\(주\)")
WORKPLACE = re.compile(
    r"(?<!\w)(\w{2,20}?(?: \w+점)?)(?:이?라는 ?(?:회사|곳))?(?:에서(?=[^.\n]{0,40}?"
    rf"(?:일[했하함해]|근무|{terms.KOREAN_RANK}))|에? (?=입사|다[니녔닙녀]|재직|근무)"
    rf"| (?=[{MASK} ]*\w*{terms.KOREAN_RANK}(?!님)))"
)
SCHOOL = re.compile(
    rf"(?P<word>[가-힣]{{0,30}}?){terms.KOREAN_SCHOOL_SUFFIX}(?:학교|학)?"
    rf"(?: ?[가-힣]{{0,8}}(?:대학원|캠퍼스))?"
)
MAJOR = r"(?:치위생|치기공|치과기공|보건행정|구강보건(?=학)|간호(?=학|과))(?:학과|학부|학|과)?"
SHORT_SCHOOL = re.compile(
    rf"(?P<word>[가-힣]{{2,30}}?)(?:(?<!응)대|(?<![하했이았었였왔리니두오있없라려다])고)"
    rf"(?=(?:를|을|에서|에)?[\s{MASK}(/,]*(?:{MAJOR}|[가-힣]{{2,8}}학?과(?<!치과)(?![가-힣])"
    r"|졸|나[왔오와옴온]|입학|재학|출신|편입|중퇴|전공심화))"
)
CAPTIONED_SCHOOL = re.compile(
    r"(?:학교|학력|대학)[는은:] ?([가-힣]{2,8}?[대고])(?=요|예요|입니|\W|$)"
)
KNOWN_MAJOR = re.compile(
    rf"{MAJOR}(?! ?(?:사|면허|국시))"
    r"|(?i:dental (?:hygiene|(?:lab(?:oratory)? )?technology|assisting)(?! licen))"
)
MAJOR_AFTER_SCHOOL = re.compile(
    r"(?:에서)?[ (,/]*([가-힣]{2,12}?(?:학과|학부|과(?![가-힣]{2})|(?= ?전공(?!심화)| [석박학]사)))"
)
KOREAN_ROLE = re.compile(
    rf"(?:{terms.KOREAN_ROLE_MODIFIER}(?:(?<!부) )?)?(?:{terms.KOREAN_OCCUPATION}"
    rf"|{terms.KOREAN_RANK})"
    r"(?<!이사)(?!님|들| ?번호|(?<=직원|스탭|스텝) ?(?:교육|관리))|데스크(?=로)"
)

ENGLISH_STOP_WORD = join_alternatives(
    """i i'm i've im a an the at in on for with from to as and of my is was am been now then since
    until currently previously worked work working joined left graduated graduating grad
    attended studied finished went hi hey hello this name also before after
    local small private rdh"""
)
NAME_WORD = (
    rf"(?!(?i:{ENGLISH_STOP_WORD}|{terms.ENGLISH_ROLE})(?![\w']))(?:St\.|[A-Z0-9][A-Za-z0-9'&-]*|&)"
)
PROPER_NAME = rf"(?<![\w']){NAME_WORD}(?: {NAME_WORD}){{0,5}}"
LOWER_NAME = rf"(?:(?!{ENGLISH_STOP_WORD}\b)[a-z']+ ){{1,3}}"
NOT_A_TITLE = rf"\b(?! (?i:hygiene|technology|{terms.ENGLISH_ROLE})\b)"
ENGLISH_SCHOOLS = (
    re.compile(rf"(?:{PROPER_NAME} )?(?:University|College|Institute) of {PROPER_NAME}"),
    re.compile(rf"{PROPER_NAME} (?i:(?:high )?{terms.ENGLISH_SCHOOL})\b"),
    re.compile(rf"(?<![\w']){LOWER_NAME}(?:university|college|univ)\b"),
)
ENGLISH_EMPLOYERS = (
    re.compile(
        rf"{PROPER_NAME} (?=[A-Z]|dental|clinic)"
        rf"(?i:{terms.ENGLISH_EMPLOYER_SUFFIX}){NOT_A_TITLE}"
        rf"(?: (?:{NAME_WORD}|clinic)){{0,2}}{NOT_A_TITLE}"
    ),
    re.compile(
        r"(?:(?<!good )(?<!great )\b[Aa]t|@|[Jj]oined|[Ww]ork(?:ed|ing)? for|moved to) "
        rf"({PROPER_NAME})"
    ),
    re.compile(
        r"(?:\bat|@|joined|left|for|to|with) "
        rf"({LOWER_NAME}(?:{terms.ENGLISH_EMPLOYER_SUFFIX}|ortho)){NOT_A_TITLE}"
    ),
)
ENGLISH_MAJOR = re.compile(
    rf"(?:\b(?:{terms.ENGLISH_DEGREE}\.?|major(?:ed|ing)?) in|studied|studying|major:) "
    rf"((?!{ENGLISH_STOP_WORD}\b)[a-z]+(?: (?!{ENGLISH_STOP_WORD}\b)[a-z]+){{0,2}})",
    re.IGNORECASE,
)
ENGLISH_ROLE = re.compile(
    rf"\b(?:(?:{terms.ENGLISH_ROLE_MODIFIER}|dental|lead|head|office|front desk|treatment"
    r"|clinical|clinic|team"
    r"|nursing|lab|orthodontic|surgical|practice|patient|sales|store"
    rf"|assistant) )*{terms.ENGLISH_ROLE}\b",
    re.IGNORECASE | re.ASCII,
)


def claim_organizations(note: Note) -> None:
    claim_korean_names(note, MentionKind.EMPLOYER, CLINIC)
    note.claim_matches(MentionKind.EMPLOYER, COMPANY)
    note.claim_matches(MentionKind.SCHOOL, CAPTIONED_SCHOOL)
    for pattern in (SCHOOL, SHORT_SCHOOL):
        claim_korean_names(note, MentionKind.SCHOOL, pattern)
    note.claim_matches(MentionKind.MAJOR, KNOWN_MAJOR)
    for pattern in ENGLISH_SCHOOLS:
        note.claim_matches(MentionKind.SCHOOL, pattern)
    note.claim_matches(MentionKind.MAJOR, ENGLISH_MAJOR)
    for school in note.list_mentions(MentionKind.SCHOOL):
        if match := MAJOR_AFTER_SCHOOL.match(note.unclaimed_text, school.end):
            note.claim_span(MentionKind.MAJOR, *match.span(1))
    for pattern in ENGLISH_EMPLOYERS:
        note.claim_matches(MentionKind.EMPLOYER, pattern)
    claim_other_workplaces(note)
    for pattern in (KOREAN_ROLE, ENGLISH_ROLE):
        note.claim_matches(MentionKind.ROLE, pattern)


def claim_korean_names(note: Note, kind: MentionKind, pattern: re.Pattern[str]) -> None:
    """Claim each name that ends in a suffix. A generic one, such as 동네 치과, gets no value."""
    for match in pattern.finditer(note.unclaimed_text):
        text, stem_end = note.unclaimed_text, match.end("word")
        start = find_name_start(text, match)
        is_generic = start >= stem_end or bool(GENERIC_PREFIX.fullmatch(text, start, stem_end))
        extended_start = include_previous_words(text, start) if is_generic else start
        is_named = not is_generic or extended_start < start
        if match[0].endswith("보건소") and (
            city := PREVIOUS_CITY.search(text, max(0, start - 8), start)
        ):
            extended_start = min(extended_start, city.start())
        note.claim_span(kind, extended_start, match.end(), None if is_named else "")


def find_name_start(text: str, match: re.Match[str]) -> int:
    start, stem_end = match.span("word")
    prefix = PREVIOUS_PHRASE.match(text, start, stem_end)
    if not prefix and text.endswith(MASK, 0, start):
        prefix = PARTICLE_AFTER_MENTION.match(text, start)
    return prefix.end() if prefix else match.start()


def include_previous_words(text: str, start: int) -> int:
    """Return the start of a name that is written with spaces, such as 연세 푸른솔 치과."""
    for _ in range(MAX_SEPARATE_WORD_COUNT):
        word = PREVIOUS_WORD.search(text, max(0, start - 20), start)
        if not word or not can_be_proper_name(word[1]):
            break
        start = word.start()
    return start


def can_be_proper_name(word: str) -> bool:
    return terms.classify_word(word) in ("", "company", "school", "branch", "task") and not (
        re.match(terms.KOREAN_TASK, word)
        or GENERIC_WORD.fullmatch(word)
        or INFLECTED_WORD.fullmatch(word)
        or is_typical_korean_name(word)
    )


def claim_other_workplaces(note: Note) -> None:
    """Claim a name with no telling suffix where the note says that the writer worked there."""
    for match in WORKPLACE.finditer(note.unclaimed_text):
        follows_mention = note.unclaimed_text[: match.start()].endswith(MASK)
        start, end = note.find_unit(match.start())
        neighbors = [mention.kind for mention in note.mentions if start <= mention.start < end]
        has_evidence = match[0].endswith("에서") or MentionKind.DATE in neighbors
        is_only_workplace = MentionKind.EMPLOYER not in neighbors
        if (
            has_evidence
            and is_only_workplace
            and not follows_mention
            and can_be_proper_name(match[1].split()[0])
        ):
            note.claim_span(MentionKind.EMPLOYER, *match.span(1))
