"""Reduces a clause to the noun phrases that name tasks."""

import re

from hayani.resume_parsing.engine.notes.mentions import MASK
from hayani.resume_parsing.engine.text import has_hangul, join_alternatives
from hayani.resume_parsing.engine.vocabulary.terms import TASK

VERB_TAIL = r"[가-힣]*(?: (?:거|건|것|일)[도을은]?(?![가-힣])| 줄 ?[알압아][가-힣]*)?"
SPOKEN_VERBS = {
    rf"(?:본|인상)[을도]? ?[뜨떠떴뜰](?!기){VERB_TAIL}": "인상채득,",
    rf"[을를도]? ?(?:만[들드]|깎){VERB_TAIL}": " 제작,",
    rf"[을를도]? ?찍{VERB_TAIL}": " 촬영,",
    rf"(?<=전화)[를도]? ?받{VERB_TAIL}": " 응대,",
    rf"(?<=예약)[을도]? ?[잡받]{VERB_TAIL}": " 관리,",
    rf"[을를도]? ?가르[치쳤쳐]{VERB_TAIL}": " 교육,",
}
ITEM_SEPARATOR = re.compile(
    rf"[{MASK},:;·+|()\[\]\n]|\.(?!\w)|(?<![A-Z])/|/(?![A-Z])|(?<!CAD)/|\s-\s|이?랑"
    r"|[가-힣]*(?:는|근무|재직) ?중|(?:하고|하구)(?! ?있)"
    r"|(?<=[가-힣]{2})(?<!교정|보철|보존|치주|강외|아치)[와과](?=\s)|\s(?:및|그리고|and|&)\s"
    r"|이?나(?=\s)"
)
PREDICATE = re.compile(
    r"(?:(?<![가-힣])(?:[다좀잘등쪽]|전부|모두|많이|주로|같은 ?[거것]|정도|제일|혼자서?|조금"
    r"|둘 ?다|직접|기본$|중)[은는도을]?(?![가-힣])"
    r"|했|하[고구는다였며면]|해[요봤봄왔서본]|합니|함$|할 ?[줄수]|담당|전담|맡|봤|봐|봅니"
    r"|[보쓰][고구](?!서)|가능|능숙|숙련|자신|익숙"
    r"|다[루룹뤄룸룰]|씁니|써[요봤봄]|썼|쓸 ?[줄수]|사용|위주|잘[해하합함]|경험|입니|이에요"
    r"|예요|이었|였|이고|있|일[했하해함]"
    r"|근무|재직|다[녔니닙녀]|배[웠우]|들어[가갔]|섰|특기|강점|메인|등등|등을).*"
)
TRAILING_PARTICLE = re.compile(
    r"(?<=\w\w)(?:까지|부터|에서|으?로|[을를은는만]|(?<!엔|지)도|(?<!레)이"
    r"|(?<!평)가|이?요)$"
)
LEADING_FILLER = re.compile(
    "^(?:{}(?:\\s+|$))+".format(
        join_alternatives(
            r"""\S*(?:에서는?|에선|부터는?|까지는?) 에 으?로 [은는이가을를도] 주로 거기서?는?
            거기선 저는 제가 지금은? 현재는? 그리고 또 특히 그냥 기본적인 간단한
            (?:담당|주요|가능한?|주)?\s?업무[는은]? 담당은? 하는\s?일은? 한\s?일은?
            특기는? 스킬은? 기술은? 보유 프로그램은 차트는 장비는 사용
            잘\s?하는\s?[건거것]은? 할\s?(?:줄\s?아는|수\s?있는)\s?[건거것][은는]?
            자신\s?있는\s?[건거] 요즘은? 근무 재직\s?중? 입사 퇴사 있으면서 일하면서 동안
            계속 쭉 때 아 참 (?:파트|풀타임|정규직|신입)으?로"""
        )
    )
    + "|^(?:에서|으로|까지|부터)"
)
ENGLISH_FILLER = re.compile(
    "^(?:{0}(?:\\s+|$))+|(?:\\s+{0})+$".format(
        join_alternatives(
            """i i'm im am also can do did doing mostly mainly handled? handling responsible
            for in charge of good great at with skills? skilled proficient familiar
            comfortable experienced? know how to use using used my duties were are
            included? including where there as an? the and from since too well really
            pretty very lots? some etc worked working now currently"""
        )
    ),
    re.IGNORECASE,
)
NOT_A_TASK = re.compile(
    r"출근|야간|주말|[평요]일|오[전후]|연락|전화$|문자|통화|면접|협의|바로|즉시|언제|이름|번호"
    r"|메일|면허|자격|졸업|경력|신입$|연봉|파트|[요다서데게면]$"
)
LIST_MARKER = re.compile(
    r"담당|맡|업무 ?[:는]|특기|스킬|능숙|다[루룹뤄룰]|[할쓸] ?줄|[a-z] ?(?:사용|가능|써|씁)"
    r"|skill|good (?:at|with)|proficient|familiar|duties"
    r"|responsible|handl|doing|\b(?:did|know|use)\b",
    re.IGNORECASE,
)
DEPARTMENT = re.compile(
    r"(?:진료부|(?:진료|수술|상담)실|\w+팀|(?:교정|보철|보존|치주|\w*외)과)에?|.* 경력"
)
CAREER_PLAN = re.compile("(?:복[귀직]|이직|취업|국시|시험|결혼) ?준비|경력[을만]? ?정리")
MAX_TASK_WORD_COUNT = 6
# Nouns that complete the task before them, as in 파노라마 촬영.
HEAD_NOUN = (
    "스캔|촬영|제작|채득|도포|교육|상담|청구|응대|소독|수술|진료|치료|교체|디자인|세팅|발주"
    "|작성|준비"
    "|안내|스캐너"
)
COMPOUND_NOUN = re.compile("교정(?:와이어|장치|브라켓)|임플란트보철")
DEPENDENT_NOUN = re.compile("어시|보조|협조|관리$|업무|프로그램")


def extract_tasks(clause: str, *, is_list: bool) -> list[str]:
    """Return the tasks in clause. is_list means that a heading announces them."""
    for pattern, noun in SPOKEN_VERBS.items():
        clause = re.sub(pattern, noun, clause)
    tasks = []
    for segment in re.split(f"{MASK}+", clause):
        items = [item for part in ITEM_SEPARATOR.split(segment) if (item := tidy_item(part))]
        has_known_task = any(TASK.search(item) for item in items)
        accepts_unknown = is_list or has_known_task or LIST_MARKER.search(segment)
        tasks += [
            item
            for item in items
            if len(item.split()) <= MAX_TASK_WORD_COUNT
            and not (DEPARTMENT.fullmatch(item) or CAREER_PLAN.search(item))
            and (TASK.search(item) or (accepts_unknown and not NOT_A_TASK.search(item)))
        ]
    return tasks


def tidy_item(text: str) -> str:
    text = re.sub(r"^\W+|\W+$", "", text)
    if not has_hangul(text):
        text = ENGLISH_FILLER.sub("", text)
    else:
        text = PREDICATE.sub("", LEADING_FILLER.sub("", text)).strip()
        text = remove_particle(text)
    return text if len(text) > 1 and not text.isdigit() else ""


def remove_particle(text: str) -> str:
    """Remove the particle after the last task, and any comment that follows a topic particle."""
    task_end = max((match.end() for match in TASK.finditer(text)), default=0)
    if task_end and re.match("$|[은는] ", text[task_end:]):
        return text[:task_end]
    return TRAILING_PARTICLE.sub("", text)


def split_adjacent_skills(text: str) -> list[str]:
    """Split a list with only spaces between its items, such as 스케일링 파노라마 촬영 덴트웹."""
    if not has_hangul(text):
        return [text]
    skills: list[str] = []
    previous = ""
    for word in text.split():
        is_complete = bool(TASK.search(previous)) or previous.isascii()
        is_head = re.fullmatch(HEAD_NOUN, word) and not re.search(
            f".(?:{HEAD_NOUN})$|링$", previous
        )
        is_dependent = DEPENDENT_NOUN.match(word) or COMPOUND_NOUN.match(previous + word)
        if skills and (not is_complete or is_head or is_dependent):
            skills[-1] += f" {word}"
        else:
            skills.append(word)
        previous = word
    return skills
