"""Section headings. A heading consists only of topic words and modifiers."""

import re
from enum import StrEnum, auto

import regex

from hayani.resume_parsing.engine.caching import cache_per_parse
from hayani.resume_parsing.engine.text import build_key, join_alternatives

MAX_HEADING_LENGTH = 48


class SectionKind(StrEnum):
    # In order of precedence for a heading with several topics, such as 실습 경력.
    OTHER_PEOPLE = auto()
    ACTIVITIES = auto()
    EXPERIENCE = auto()
    EDUCATION = auto()
    SKILLS = auto()
    CERTIFICATES = auto()
    EXTRAS = auto()
    PROFILE = auto()
    ESSAY = auto()
    # Education and employment in one list.
    HISTORY = auto()
    UNKNOWN = auto()


TOPICS = {
    SectionKind.OTHER_PEOPLE: """가족 추천인 추천자 평판(?:조회)? 레퍼런스 참고인 보증인
        (?:비상|긴급)연락[처망] references? referees? emergency""",
    SectionKind.ACTIVITIES: """실습 자원봉사 봉사 동아리 프로젝트 병역 희망 volunteer(?:ing)?
        voluntary projects? practicums? rotations? externships? placements extracurriculars?
        leadership community 근무조건""",
    SectionKind.EXPERIENCE: """경력(?:기술서)? 커리어
        (?:근무|재직|업무|직장|임상|실무|직무|일)(?:이력|경험|내역|기록) 재직사항
        일한곳 일해온곳 근무한곳
        experiences? employment careers? work(?!shop)(?:history)? positions
        professional(?:background|history) internships appointments""",
    SectionKind.EDUCATION: (
        "학력 학업 학적 출신학교 학교교육 수학이력 배운곳 공부한곳 education(?:al)? academics? "
        "schooling studies"
    ),
    SectionKind.SKILLS: """기술 스킬 역량 능력 술기 스택
        (?:가능한?|할수있는|할줄아는|자신있는)(?:업무|진료|술식|일|것) 잘하는[일것]
        (?:전문|주력)분야 프로그램 장비 툴
        도구 특기 skills? skillset competenc(?:ies|e|es|y) expertise technologies tools
        proficiencies stack software strengths? abilit(?:y|ies) speciali?t(?:y|ies)""",
    SectionKind.CERTIFICATES: """자격증? 면허증? licen[cs]es? licensure certifications?
        certificates? credentials registrations?""",
    SectionKind.EXTRAS: """활동 교육 연수 훈련 세미나 수상 (?:어학|외국어|언어)(?:능력)? 취미
        관심사 논문 포트폴리오 우대 activit(?:y|ies) awards? honou?rs languages?(?:skills)?
        interests hobbies publications trainings? courses coursework affiliations memberships
        development achievements accomplishments involvement presentations seminars? talks
        patents workshops conferences 학회 학술 portfolio""",
    SectionKind.PROFILE: """인적 신상 기본 개인 프로필 연락처 링크 profile contacts? personal
        links ^info(?:rmation)?$""",
    SectionKind.ESSAY: """자기소개서? 소개글? 지원동기 성장과정 성격의?장단점 (?:입사후)?포부
        하고싶은말 요약 summary about (?:career)?objective careersummary intro(?:duction)?
        introduce declaration coverletter statement""",
    SectionKind.HISTORY: (
        "이력(?!서) 약력 연혁 걸어온길 발자취 타임라인 경험 timeline history journey background"
    ),
    SectionKind.UNKNOWN: "기타 추가 additional others? miscellaneous qualifications",
}
MODIFIERS = """사항 정보 내역 내용 현황 관계 상세 세부 주요 핵심 보유 전문 업무 직무 실무 임상
    현장 병원 치과 진료 및 과 와 혹은 또는 service 나만?의 내 직업 campus 간단 간략 한줄 최종
    사용 활용 가능 컴퓨터 전산 대외 대내외 교내외? 학내외? 사회 해외 이수 수료 취득 보수 취업
    근무 조건 관련 지원자 학생 인턴 아르바이트 알바 oa it and professional relevant related
    technical tech core key clinical selected my me of areas? information info details
    computer top hard soft industry teaching research recent previous earlier continuing
    직장 highlights digital executive nursing"""
HEADING_PATTERN = regex.compile(
    "(?:{}|{})+".format(
        "|".join(f"(?P<{kind}>{join_alternatives(words)})" for kind, words in TOPICS.items()),
        join_alternatives(MODIFIERS),
    )
)
# Verb stems of conversational headings, such as 이런 곳에서 일했어요.
CONVERSATIONAL_TOPICS = {
    SectionKind.EXPERIENCE: "일[했한해터] 근무 재직 직장 몸담 치과$ 병원$ roles",
    SectionKind.EDUCATION: "공부 배[웠운움] 학[교창위] 출신 전공 school studied degree",
    SectionKind.SKILLS: """잘[해하] 자신 할수있 다[루룰뤄] 강점 goodat icando whatido toolbox
        toolkit 무기 숙련 특장점 capabilit knowhow ibring""",
}
TOPIC_PATTERNS = {
    kind: re.compile(join_alternatives(f"{words} {CONVERSATIONAL_TOPICS.get(kind, '')}"))
    for kind, words in TOPICS.items()
}
NUMBERING = re.compile(
    r"^\W*(?i:part |step |chapter |section )?"
    r"(?:\d{1,2}|[IVX]{1,4}(?=[. ])|[가나다라마바사](?=[.)]))[.)]?\s*"
)
ANNOTATION = re.compile(r"(?<=\S)\s*(?:\(.*\)|총\s*\d.*|\d+\s*(?:년|개월|건|개).{0,6}|\s\d\d?)$")
TOPIC_PHRASE = re.compile(
    "[가-힣 ]{1,12}(?:(?:경력|학력|역량|능력|스킬|강점)(?: ?사항)?"
    "|(?:[께일무]한|던|[쳐해] ?온|다닌|나온) (?:곳|치과|병원|학교))"
)
# Headings whose kind differs from that of their highest-precedence topic.
EXCEPTIONS = (
    (re.compile("수상경력|활동경력|continuingeducation"), SectionKind.EXTRAS),
    (
        re.compile("학력.*경력|경력.*학력|education.*experience|experience.*education"),
        SectionKind.HISTORY,
    ),
    (
        re.compile("^(?:work|professional)(?:and)?leadership|^경력.*프로젝트"),
        SectionKind.EXPERIENCE,
    ),
    (re.compile("career(?:summary|objective|profile|highlights)"), SectionKind.ESSAY),
)


@cache_per_parse
def classify_heading(text: str) -> SectionKind | None:
    key = build_key(ANNOTATION.sub("", NUMBERING.sub("", text)))
    match = HEADING_PATTERN.fullmatch(key) if len(key) <= MAX_HEADING_LENGTH else None
    if not match:
        return None
    for pattern, kind in EXCEPTIONS:
        if pattern.search(key):
            return kind
    return next((kind for kind in SectionKind if match.group(kind.value)), None)


def ends_with_topic(text: str) -> bool:
    """Recognise a Korean phrase whose head noun names a section, such as 입사 전 경력."""
    return bool(TOPIC_PHRASE.fullmatch(text.strip("[]<>: ")))


@cache_per_parse
def guess_section_kind(text: str) -> SectionKind:
    """Classify text that its style marks as a heading by any topic word that it contains."""
    key = build_key(text)
    return next(
        (kind for kind, pattern in TOPIC_PATTERNS.items() if pattern.search(key)),
        SectionKind.UNKNOWN,
    )
