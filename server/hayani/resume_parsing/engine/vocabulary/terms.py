"""Common nouns and suffixes that mark a kind of value. No proper name of an employer or school."""

import re

from hayani.resume_parsing.engine.caching import cache_per_parse
from hayani.resume_parsing.engine.text import join_alternatives

CLINIC_SUFFIX = join_alternatives(
    "치과 의원 병원 의료원 진료소 보건소 보건지소 기공소 클리닉 약국 요양원 덴탈랩?"
)
COMPANY_SUFFIX = join_alternatives(
    """센터 재단 법인 공단 공사 협회 회사 마트 백화점 카페 커피 호텔 은행 어린이집 유치원
    복지관 연구소 산업 상사 물산 전자 제약 메디칼 메디컬 코리아 테크 그룹 편의점 식당
    베이커리 컴퍼니 시스템즈? 사무소 여행사 항공 생명 화재 랩"""
)
LEGAL_FORM = r"(?:\([주의재사유]\)|주식회사|유한회사|(?:의료|재단|사단|학교|사회복지)법인)"
KOREAN_OCCUPATION = join_alternatives(
    r"""치과\s?위생사 치위생사 위생사 간호\s?조무사 조무사 치과\s?기공사 치기공사 기공사
    간호사 코디네이터 코디 치과의사"""
)
KOREAN_RANK = join_alternatives(
    """실장 팀장 과장 부장 차장 대리 주임 계장 사원 직원 팀원 스탭 스텝 스태프 매니저 인턴
    알바 아르바이트 파트장 파트타임 파트타이머 점장 원장 이사 대표 강사 교사 조교 연구원
    판매원 상담원 상담사 사무원 안내원 바리스타 캐셔 기사 주무관 비서 경리 디자이너 개발자
    엔지니어 마케터 리셉셔니스트 치프 헤드 리더 크루 소장 치료사 복지사 보호사
    근로자"""
)
# Suffixes that turn any field of work into a job title, as in 검진 요원 or 감염관리 전담자.
KOREAN_AGENT_SUFFIX = join_alternatives(
    """요원 보조원 (?:담당|전담|관리|책임)자 관리사 트레이너 어시스턴트 컨설턴트 플래너 총무
    (?:보건|사무|행정|기술|영업|연구|생산|서비스)직"""
)
# A kind of contract that serves as the title of a job that has no other.
CONTRACT_RANK = join_alternatives("기간제 (?:무기)?계약직 공무직 프리랜서")
KOREAN_ROLE_MODIFIER = join_alternatives(
    "수석 선임 책임 총괄 [주시]니어 주임 상담 진료실? 데스크 교정 수술 예방 보험 경영 교육 "
    "영업 부 헤드"
)
KOREAN_SCHOOL_SUFFIX = join_alternatives(
    "대학교 대학원 대학 고등학교 중학교 간호학원 여고 여상 여대 보건대 과학대 전문대"
)
KOREAN_REGION = join_alternatives(
    "서울 부산 대구 인천 광주 대전 울산 세종 경기 강원 [충전경][북남] 제주"
)
COMPOUND_SURNAME = join_alternatives("남궁 황보 제갈 선우 독고 사공 서문")
KOREAN_SURNAME = (
    f"(?:{COMPOUND_SURNAME}"
    "|[계김이박최정강조윤장임한오서신권황안송류유전홍고문양손배백허남심노하곽성차주"
    "우구민진나지엄채원천방공현함변염여추도소석선설마길연위표명기반라왕금옥육인맹제모탁국어은편용예경봉사부복태목형피두감"
    "음빈동온호범좌팽승간상갈단견당화창옹순빙종풍림])"
)
# Stems of the tasks and tools of a dental clinic or a service job.
KOREAN_TASK = join_alternatives(
    """스케일링 스켈링 치석 임플 교정 보철 보존 치주 소아 외과 근관 신경치료 엔도 발치 미백
    불소 실란트 인상 임시치아 템포 크라운 틀니 덴처 레진 인레이 라미네이트 지르코니아
    포세린 와이어 브라켓 파노라마 엑스레이 방사선 스캐너 스캔 캐드 석션 어시 보조 협조
    소독 멸균 진료 수술 상담 청구 접수 수납 예약 응대 관리 교육 촬영 제작 채득 도포 발주
    재고 리콜 데스크 차트 차팅 검진 예방 안내 정리 준비 판매 계산 진열 서빙 제조 운영 기획
    작성 디자인 마케팅 영업 통역 수리 세팅 셋팅 본딩 작업 사업 처치 치료 조정 교체 세척
    엑셀 파워포인트 포토샵 덴트웹 두번에 하나로 원클릭 아이프로 앤드윈 아이테로 트리오스
    세렉 인비절라인 에어플로우 해피콜 세팔로 밀링 빌드업 큐렛 치근 구강 치면"""
)
ENGLISH_TASK = join_alternatives(
    r"""tbi c?b?ct srp pmtc gbt emr cad x-?rays? excel scaling cleanings? impressions? whitening
    sealants? fluoride radiograph\w+ sterili[sz]\w+ assist(?:ing|ed) implants? perio\w* claims
    design charting scheduling billing crowns? patients? itero trios cerec exocad 3shape
    ms\s?office microsoft tm[jd] edi crm ppt endo ortho dentweb
    powerpoint photoshop adobe sql python java salesforce management analysis communication"""
)
# Stems that name a skill in a list, but are too ambiguous to give a word the class "task".
KOREAN_SKILL = join_alternatives(
    """영어 중국어 일본어 외국인 페리오 잇몸 플래닝 바니[시쉬] 씰란트 홈메우기 칫솔 잇솔 체어사이드
    브릿지 임프 템프 본뜨기 알지네이트 메디트 덴쳐 의치 사랑니 결찰 인비잘라인 얼라이너 블리칭
    화이트닝 심미 턱관절 파노 구내 진정 웃음가스 세데이션 오토클레이브 리셉션 프런트 어포인트
    오피스 앤드컴 덴웹 장애인 임상\\s?사진"""
)
TASK = re.compile(rf"{KOREAN_TASK}|{KOREAN_SKILL}|(?<![a-z]){ENGLISH_TASK}(?![a-z])", re.IGNORECASE)
ENGLISH_ROLE = join_alternatives(
    """accountant administrator advis[eo]r advocate agent aide ambassador analyst apprentice
    architect artist assistant associate attendant attorney auditor baker banker barista bartender
    bookkeeper buyer caregiver carpenter cashier ceo cfo chef chemist clerk coach concierge
    consultant controller coo cook coordinator copywriter counsel counsell?or cto dentist designer
    developer dietitian director dispatcher driver economist editor educator electrician engineer
    estimator executive fellow foreman (?:co-?)?founder generalist guard handler head host hostess
    hygienist illustrator inspector installer instructor intern journalist lead leader lecturer
    librarian machinist manager marketer mechanic member merchandiser nurse officer operator owner
    paralegal paramedic partner pharmacist photographer physician planner plumber practitioner
    president principal producer professor programmer rdh receptionist recruiter rep reporter
    representative researcher rn scientist secretary server specialist strategist stylist
    superintendent supervisor surveyor teacher technician technologist teller tester
    (?:physio)?therapist trainee trainer translator tutor underwriter vp waiter waitress welder
    worker writer"""
)
ENGLISH_ROLE_MODIFIER = join_alternatives(
    "senior sr junior jr staff chief vice registered certified licensed general regional ii iii"
)
ENGLISH_EMPLOYER_SUFFIX = join_alternatives(
    """inc llc llp ltd limited plc gmbh pty co corp corporation company group holdings partners
    associates labs? technologies systems solutions services industries enterprises ventures
    capital bank insurance consulting agency studios? media logistics foods motors airlines
    hospital clinic cent(?:er|re) health healthcare dental dentistry orthodontics periodontics
    smiles? practice pharmacy foundation council district hotels? restaurant cafe market stores?"""
)
ENGLISH_SCHOOL = join_alternatives("university college institute school academy polytechnic univ")
ENGLISH_DEGREE = join_alternatives(
    r"""bachelor(?:'?s)? master(?:'?s)? associate'?s doctor(?:ate)? diploma degree certificate
    [bm]\.?(?:sc?|a|eng|ed|fa|f\.a|ba|b\.a|tech|com|sn|s\.n|sw|ph|e|s\.e) a\.?a\.?s a\.[as]
    ph\.?d j\.?d ll\.?[bm] hons ged"""
)
OTHER_PERSON = re.compile(
    r"비상|긴급|보호자|엄마|아빠|어머니|아버지|부모|모친|부친|남편|아내|배우자|언니|오빠|동생"
    r"|추천인|원장님|실장님|교수"
    r"|팩스|대표\s?(?:번호|전화)|(?:병원|치과|직장|회사)\s?(?:번호|전화)|문의|고객\s?센터"
    r"|\([부모]\)"
    r"|\b(?:emergency|mother|mom|father|dad|husband|wife|sister|references?|referee|fax|dr)\b",
    re.IGNORECASE,
)
PRACTICUM = re.compile(
    r"실습(?!생?\s?(?:지도|교육|관리|조교))|봉사(?!단체)|practicum|externship|clinical rotation"
    r"|\bvolunteer\b(?! coord)",
    re.IGNORECASE,
)
START_EVENT = re.compile(r"입\s?사|입\s?학|편입|\b(?:since|started|joined)\b", re.IGNORECASE)
END_EVENT = re.compile(
    r"퇴\s?사|퇴\s?직|사직|졸\s?업|수료|중퇴|\b(?:graduat|expected|until)", re.IGNORECASE
)
# Instructions and closing declarations of a printed form.
FORM_TEXT = re.compile(
    r"십시오|[주하]세요|바랍니다|기재(?!료)|사실과|사실임|이하 ?여백|귀하|\((?:인|서명)\)"
    r"|틀림 ?없|(?:지원|응시원|이력)서$"
)
# The declaration, signature or greeting that closes a document.
CLOSING_TEXT = re.compile(
    r"사실과|사실임|틀림 ?없|허위(?:[로일]| ?사실| ?기재)|귀하$|\((?:인|서명[^)]*)\)$"
    "|[드올]림$|감사합니다|(?i:thank you)|upon request"
)
SENTENCE_ENDING = re.compile(r"(?:니다|[어아해에예]요|[했였었한된이]다)(?:[.!\s]|$)")

# The first pattern that matches a whole word gives its class.
WORD_CLASSES = {
    "status": """졸업(?:예정)? 졸 예정 입학 편입학? 재학중? 휴학중? 중퇴 수료 입사 퇴사 퇴직
        재직중? 근무중? 이직 취득 승진 현재 graduated expected graduation present current""",
    "contract": """정규직 계약직 기간제 프리랜서 (?:full|part)-?time contract remote hybrid on-?site
        freelance permanent temporary seasonal""",
    "degree": (
        rf"\w*[학석박]사 \d년제 전공심화\w* 학위 주간 야간 [인이]문계열? [문이]과 {ENGLISH_DEGREE}"
    ),
    "metric": r"""\d+(?:년|개월|년차|만원|주|세) 연봉 월급 시급 학점 평점 총 [퇴이][사직]사유
        gpa honou?rs cum laude minor dean's coursework yrs? mos? years? months?""",
    "legal": LEGAL_FORM,
    "department": """진료[실부팀과] 데스크 상담실 수술[실방] 기공실 원무[과팀]
        (?:치과)?(?:교정|보철|보존|치주)과 구강[가-힣]*[내외]과
        [가-힣]+(?:팀|본부|사업부|지원부|파트)""",
    "clinic": rf""".*{CLINIC_SUFFIX} \w+치과\w+과
        \w+(?:내과|외과|피부과|안과|소아과|이비인후과|산부인과)""",
    "school": rf".*{KOREAN_SCHOOL_SUFFIX} .*캠퍼스 {ENGLISH_SCHOOL}",
    "role": rf"\w*(?:{KOREAN_OCCUPATION}|{KOREAN_RANK}|{KOREAN_AGENT_SUFFIX}) {ENGLISH_ROLE}",
    "modifier": f"수습 수석 선임 책임 총괄 [주시]니어 {ENGLISH_ROLE_MODIFIER}",
    "company": rf".*{COMPANY_SUFFIX} \w+학원 {ENGLISH_EMPLOYER_SUFFIX}",
    "major": r"\w+(?:학과|학부|전공) 치위생\w* 치기공\w*",
    "branch": r"\w+(?:(?<![장단강])점|분원|지부|지사) 본원 본사",
    "region": f"""{KOREAN_REGION}(?:특별시|광역시|시|도)?
        대한민국 usa? uk korea canada australia india germany ireland singapore states kingdom""",
    "task": rf"\w*{KOREAN_TASK}\w*",
    "function": "of and at in for the to with on by an? from 및 등",
}
WORD_CLASS_PATTERN = re.compile(
    "|".join(f"(?P<{name}>{join_alternatives(words)})" for name, words in WORD_CLASSES.items()),
    re.IGNORECASE,
)
# The classes of the word that ends the name of an organization or a job title.
NAME_WORD_CLASSES = ("clinic", "company", "school", "role", "branch")
REMARK_WORD_CLASSES = frozenset({"contract", "degree", "metric", "department", "region"})
MAX_WORD_LENGTH = 30


@cache_per_parse
def classify_word(word: str) -> str:
    """Return the key of WORD_CLASSES that word belongs to, or an empty string."""
    match = WORD_CLASS_PATTERN.fullmatch(word.rstrip(".")[-MAX_WORD_LENGTH:])
    return str(match.lastgroup) if match else ""
