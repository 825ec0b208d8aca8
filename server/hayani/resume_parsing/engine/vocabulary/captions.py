"""Form labels and column headers, and the field that each one names."""

import re
from enum import StrEnum, auto

from hayani.resume_parsing.engine.caching import cache_per_parse
from hayani.resume_parsing.engine.text import build_key, join_alternatives

MAX_CAPTION_LENGTH = 32


class FieldKind(StrEnum):
    NAME = auto()
    CONTACT = auto()
    OTHER_PERSON = auto()
    PERIOD = auto()
    START = auto()
    END = auto()
    EMPLOYER = auto()
    ROLE = auto()
    DUTIES = auto()
    SCHOOL = auto()
    MAJOR = auto()
    SKILLS = auto()
    CERTIFICATE = auto()
    # A caption, such as 내용, under which any field can appear.
    MIXED = auto()
    UNUSED = auto()


DATE_SUFFIX = "(?:일자?|[년연]월일?|[년연]도|시기)?"
CAPTIONS = {
    FieldKind.NAME: (
        "(?:한글|국문|지원자)?(?:성명|이름|성함)(?:한글)? 지원자명? 작성자 (?:full)?name"
    ),
    FieldKind.CONTACT: """(?:본인)?연락처 (?:휴대|자택|집|일반|유선)?전화(?:번호)?
        (?:휴대|핸드)폰(?:번호)? 이?메일(?:주소)? 전자(?:우편|메일) 모바일
        (?:tele|cell|mobile)?phone(?:number)? mobile cell tel hp email(?:address)?""",
    FieldKind.OTHER_PERSON: """(?:비상|긴급|보호자)시?(?:연락[처망]?|전화) 보호자(?:성명)?
        호주(?:성명)? 세대주 (?:가족|호주와의|호적|본인과의)?관계 추천인 emergency(?:contact)?
        supervisor relationship""",
    FieldKind.PERIOD: """(?:근무|재직|재학|수학|활동|교육|실습|경력|일한|다닌)?기간
        (?:근무|재직)?[년연]월일? [년월일]
        [년연]도 일자 날짜 시기 period dates?(?:employed|attended)? years? duration when""",
    FieldKind.START: f"(?:입사|입학|임용|시작|근무시작){DATE_SUFFIX} 부터 from start(?:date)?",
    FieldKind.END: (
        f"(?:퇴사|퇴직|졸업|종료|근무종료){DATE_SUFFIX} 까지 to end(?:date)? graduationdate"
    ),
    FieldKind.EMPLOYER: """(?:근무|재직|의료)?(?:회사|직장|기관|업체|기업|사업[장체])(?:명|이름)?
        근무[처지]명? 상호명? 소속(?:조직|기관)? (?:병원|치과|병의원)(?:명|이름) 근무(?:병원|치과)
        (?:company|employer|organi[sz]ation)(?:name)? workplace""",
    FieldKind.ROLE: (
        "(?:최종)?직[위급책함명] 직종 (?:맡은|담당)?역할 포지션 position(?:held)? (?:job)?title "
        "role designation"
    ),
    FieldKind.DUTIES: """(?:담당|주요|핵심|수행|세부|상세|주)*업무(?:내용|내역|요약)?
        담당(?:진료|분야) (?:담당|주요)?직무내용 주요직무 (?:근무|활동|경력)내용
        (?:주요|업무)?성과 (?:주로)?(?:맡은|한|했던|하는)(?:일|업무)
        (?:key|main)?(?:duties|responsibilities|achievements) mainactivities""",
    FieldKind.SCHOOL: """(?:출신|최종)?학교(?:명|이름)? 출신교 수여기관 school(?:name)?
        institution university college""",
    FieldKind.MAJOR: "주?전공(?:명|학과|분야|계열)? 학과명? major field(?:ofstudy)? subject",
    FieldKind.SKILLS: """(?:보유|핵심|주요|전문)?(?:기술|스킬|역량|능력)명?
        가능(?:업무|진료|술식) 특기 (?:업무|직무)상?강점
        (?:사용|활용)(?:가능)?(?:프로그램|장비|툴)
        (?:컴퓨터|oa|pc)(?:활용)?능력 skills?""",
    FieldKind.CERTIFICATE: """(?:면허|자격)증?(?:번호|명|종류|종목)? (?:등록|발급)?번호 종류 명칭
        licen[cs]e(?:no|number)""",
    FieldKind.MIXED: (
        "(?:세부|상세|주요)?내용 (?:담당)?직무 담당 항목 설명 description details degree "
        "qualification"
    ),
    FieldKind.UNUSED: f"""현?주소 거주지 생년월일 생일 나이 연령 성별 주민(?:등록)?번호 사진 국적
        신장 체중 혈액형 (?:영문|한자|한문)(?:성명|이름|명)? 취미 종교
        [가-힣]{{2,4}}(?:여부|유무|구분|성적|사유) 보훈(?:대상|사항)? 장애(?:등급|사항)? 군별 계급
        시력 동거(?:여부)? 직업 (?:희망|최종)?(?:연봉|급여) (?:퇴사|퇴직|이직|그만둔)(?:이유|동기)
        소재지 (?:근무)?지역 위치 학점 평점 성적 비고 구분 상태 학위 주야간? 업종 규모 졸업상태
        (?:근무|소속)?부서명? (?:고용|근무)형태 근속(?:기간|연수) 근무(?:연수|개월|시간)
        (?:발행|발급|발령|시행)(?:처|기관|청) (?:취득|발급){DATE_SUFFIX} (?:활용|급여)?수준 숙련도
        활용정?도 (?:입사|출근|근무)가능(?:일자?|시[기점])
        (?:입사|최종)?(?:지원|작성|수정|편집|접수|제출)(?:일[자시]?|날짜)
        (?:병원|회사|치과|기관|기업|근무처)(?:소개|규모|정보|개요|특징) (?:배운|느낀)점
        (?:직원|사원|체어)수 진료과목 직무관련주요내용 매출액? 접수번호 등급 점수
        (?:지원|희망|응시)(?:분야|부문|직무|직종|병원|기관|근무지|지역) 부전공 address location
        gpa grade salary reasonforleaving dateofbirth dob nationality level proficiency department
        minor (?:relevant)?coursework honou?rs thesis advisor technologies techstack
        environment""",
}
CAPTION_PATTERN = re.compile(
    "|".join(f"(?P<{kind}>{join_alternatives(words)})" for kind, words in CAPTIONS.items())
)
CAPTION_SEPARATOR = re.compile(r"[/·,(&|]|및|(?<=[가-힣]) (?=[A-Za-z])")


@cache_per_parse
def classify_caption(text: str) -> FieldKind | None:
    """Return the field that text names, if all of it is a caption such as 직위 or 부서/직위."""
    if len(text) > MAX_CAPTION_LENGTH:
        return None
    if match := CAPTION_PATTERN.fullmatch(build_key(text)):
        return FieldKind(str(match.lastgroup))
    parts = CAPTION_SEPARATOR.split(text.strip(" |"))
    if len(parts) == 1:
        return None
    matches = [CAPTION_PATTERN.fullmatch(build_key(part)) for part in parts]
    if not all(matches):
        return None
    kinds = {FieldKind(str(match.lastgroup)) for match in matches if match} - {FieldKind.UNUSED}
    if len(kinds) > 1:
        return FieldKind.MIXED
    return kinds.pop() if kinds else FieldKind.UNUSED
