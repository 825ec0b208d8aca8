"""Attaches the dates, titles and majors of a note to its employers and schools."""

import re
from collections.abc import Callable
from functools import partial

from hayani.resume_parsing.engine.dates import Period
from hayani.resume_parsing.engine.duplicates import merge_repeated_entries
from hayani.resume_parsing.engine.findings import Entry
from hayani.resume_parsing.engine.notes.mentions import Boundary, Mention, MentionKind, Note
from hayani.resume_parsing.engine.vocabulary.terms import KOREAN_OCCUPATION, PRACTICUM

EVENT = re.compile(
    r"(?P<school_start>입학|편입|학번|enrolled|entered)"
    r"|(?P<school_end>졸업|졸(?![가-힣])|졸예|수료|중퇴|graduat|\bgrad\b|class of)"
    r"|(?P<start>입사|들어[가갔간와왔감]|시작|이직|옮[겨겼김긴]|취[업직]|출근|복[귀직]|started"
    r"|joined|moved)"
    r"|(?P<end>퇴사|퇴직|그만|관[뒀두둠]|나[왔오와옴]|폐업|끝[났나]|만료|left|quit|resigned"
    r"|finished)"
    r"|(?P<other>면허|취득|합격|국시|[땄따](?:어|고|습)|결혼|출산|이사[했를 와왔]|휴직|승진"
    r"|쉬[고었는다]|licen[cs]ed|promoted)",
    re.IGNORECASE,
)
NOT_EMPLOYMENT = re.compile(
    r"지원(?!실|팀|사업| ?업무)|면접|싶|희망|구하|구해|구합|찾고|찾아요|원해|원합|견학"
    r"|치료 ?받|환자로"
    r"|(?:엄마|아빠|어머니|아버지|언니|동생|남편|친구)[가는이도]|\bapply|\binterview"
    r"|looking for|want to|would like",
    re.IGNORECASE,
)
ONGOING = re.compile(
    r"지금|현재|재직(?!했|하다)|재학|[니하]는 ?중|(?:근무|알바) ?중|고 ?있(?!었)|다니는|다녀요"
    r"|다닙니다|일해요|일합니다|[년월]째"
    r"|\b(?:current(?:ly)?|now|since|still|present|I work|working)\b",
    re.IGNORECASE,
)
OCCUPATION = re.compile(
    rf"{KOREAN_OCCUPATION}|(?:registered )?(?:dental )?(?:hygienist|assistant|technician)|rdh",
    re.IGNORECASE,
)
PART_TIME = re.compile("알바|아르바이트|파트타임|직원")
WORK_VERB = re.compile(
    r"일[했하함해한합]|근무|재직|다[녔니닙녀]|있었|\bwork(?:ed|ing)\b", re.IGNORECASE
)
# Added to the separation of an entry that already has the value.
FILLED_PENALTY = 10


class EntryList:
    """The entries of a note, keyed by the mention of their employer or school."""

    def __init__(self, note: Note) -> None:
        self.note = note
        self.entries: dict[Mention, Entry] = {}
        self._source_spans: dict[Entry, set[tuple[int, int]]] = {}
        for mention in note.list_mentions(MentionKind.EMPLOYER, MentionKind.SCHOOL):
            if mention.value or WORK_VERB.search(note.get_text_after(mention)):
                self.add_entry(
                    mention, Entry(mention.kind == MentionKind.SCHOOL, mention.value or None)
                )

    def add_entry(self, mention: Mention, entry: Entry) -> None:
        self.entries[mention] = entry
        self.quote_mention(entry, mention)

    def quote_mention(self, entry: Entry, mention: Mention) -> None:
        """Add mention and the particle attached to it to the source text of entry."""
        particle = re.compile(r"부터|까지|에서|으?로|").match(self.note.text, mention.end)
        spans = self._source_spans.setdefault(entry, set())
        spans.add((mention.start, particle.end() if particle else mention.end))
        entry.source = " ".join(self.note.text[start:end] for start, end in sorted(spans))

    def find_owner(
        self, mention: Mention, is_education: bool | None, is_filled: Callable[[Entry], object]
    ) -> tuple[Entry | None, int]:
        """Return the neighbouring entry that is least separated from mention, and how much."""
        anchors = [
            anchor
            for anchor, entry in self.entries.items()
            if is_education in (None, entry.is_education)
        ]
        previous = [anchor for anchor in anchors if anchor.start <= mention.start][-1:]
        following = [anchor for anchor in anchors if anchor.start > mention.start][:1]
        options: list[tuple[Entry | None, int]] = []
        for anchor in previous + following:
            entry = self.entries[anchor]
            separation = self.note.measure_separation(
                min(anchor.end, mention.end), max(anchor.start, mention.start)
            )
            options.append((entry, separation + FILLED_PENALTY * bool(is_filled(entry))))
        return min(options, key=lambda option: option[1], default=(None, FILLED_PENALTY))

    def get_own_context(self, anchor: Mention) -> str:
        """Return the unclaimed words of anchor's clause, up to the neighbouring entries."""
        start, end = self.note.find_unit(anchor.start)
        for other in self.entries:
            between = self.note.text[min(anchor.end, other.end) : max(anchor.start, other.start)]
            if (
                other is anchor
                or not start <= other.start < end
                or (len(between.strip()) < 3 and "실습" not in between)
            ):
                continue
            if other.start < anchor.start:
                phrase_start = self.note.find_unit(anchor.start, Boundary.PHRASE)[0]
                topic = re.search(r"실습[은:]|지금|현재[는 ]", between)
                start = (
                    other.end + topic.start()
                    if topic
                    else phrase_start
                    if phrase_start >= other.end
                    else anchor.start
                )
            else:
                topic = re.search(r"실습[은:]|지금은|현재는", between)
                phrase_start = self.note.find_unit(other.start, Boundary.PHRASE)[0]
                end = (
                    anchor.end + topic.start()
                    if topic
                    else phrase_start
                    if phrase_start >= anchor.end
                    else other.start
                )
        return self.note.unclaimed_text[start:end]

    def is_excluded(self, anchor: Mention) -> bool:
        """Recognise a practicum, a place that the writer applies to, and someone else's job."""
        context = self.get_own_context(anchor)
        return not self.entries[anchor].is_education and bool(
            PRACTICUM.search(context)
            or (NOT_EMPLOYMENT.search(context) and not is_wish_elsewhere(context))
        )


def is_wish_elsewhere(context: str) -> bool:
    """Recognise a wish, such as 희망연봉 or 이직 희망, that does not concern the named employer."""
    return bool(
        re.search(
            r"희망 ?(?:연봉|급여|지역|근무)|(?:이직|파트|타임|근무|[일직]) ?희망|재직|퇴사", context
        )
    )


def attach_dates(entry_list: EntryList, periods: dict[Mention, Period]) -> None:
    previous: tuple[Mention, Entry] | None = None
    for mention, period in periods.items():
        event = find_event(entry_list.note, mention)
        side = "start" if period.is_range else find_side(entry_list.note, mention)
        if (
            event == "other"
            and not period.is_range
            and (not side or "쉬" in entry_list.note.get_text_after(mention)[:8])
        ):
            continue
        side = side or event.removeprefix("school_")
        is_education = True if event.startswith("school") and not period.is_range else None
        entry, separation = entry_list.find_owner(
            mention, is_education, partial(has_date_on_side, side=side)
        )
        if (
            previous
            and side == "end"
            and mention.start - previous[0].end < 6
            and not previous[1].end
        ):
            entry, separation = previous[1], 0
        if (
            entry is None
            or separation >= FILLED_PENALTY
            or is_not_a_work_date(entry_list.note, mention, separation)
        ):
            continue
        if period.is_range:
            entry.start, entry.end, entry.is_current = period.start, period.end, period.is_current
        elif side == "end" or (not side and (entry.is_education or entry.start)):
            entry.end = period.start
        else:
            entry.start = period.start
        entry_list.quote_mention(entry, mention)
        previous = (mention, entry)


def has_date_on_side(entry: Entry, side: str) -> bool:
    return bool(entry.start if side == "start" else entry.end or (not side and entry.is_current))


def is_not_a_work_date(note: Note, mention: Mention, separation: int) -> bool:
    """Recognise the date of a career break or of the writer's availability."""
    following = note.get_text_after(mention, Boundary.PHRASE)
    is_availability = re.match(
        r"\S* ?(?:바로 ?)?(?:(?:출근|근무|입사|일) ?)?(?:가능|할 ?수)", following
    )
    return bool(
        is_availability
        or (separation and re.search("육아|휴직|공백|쉬[고었는]|쉼|워홀|여행", following))
    )


def find_side(note: Note, mention: Mention) -> str:
    """Return "start" or "end" if a particle or a preposition marks the date as one."""
    before, after = note.text[: mention.start][-12:], note.text[mention.end :][:10]
    if re.match(r" ?(?:[초말봄]|중순|여름|가을|겨울)?쯤? ?(?:부터|~)", after) or re.search(
        r"(?i)(?:since|from) $", before
    ):
        return "start"
    if re.match(r" ?(?:[초말봄]|중순|여름|가을|겨울)?쯤? ?까지", after) or re.search(
        r"(?i)(?:\b(?:to|until|till|through) |~ ?)$", before
    ):
        return "end"
    return ""


def find_event(note: Note, mention: Mention) -> str:
    """Return the EVENT group that describes the date, or an empty string."""
    start, end = note.find_unit(mention.start)
    dates = note.list_mentions(MentionKind.DATE)
    previous_end = max((other.end for other in dates if other.end <= mention.start), default=0)
    end = min([end, *(other.start for other in dates if other.start >= mention.end)])
    if note.text[mention.start : mention.end].endswith("학번"):
        return "school_start"
    following = EVENT.search(note.unclaimed_text, mention.end, end)
    preceding = [*EVENT.finditer(note.unclaimed_text, max(start, previous_end), mention.start)][-1:]
    if (
        following
        and following.lastgroup == "other"
        and (
            note.measure_separation(mention.end, following.start())
            or re.match(r"면허 ?(?:번호|[:제\d])", note.text[following.start() :])
        )
    ):
        following = None
    is_verb_first = preceding and (
        preceding[0][0].isascii()
        or (
            EVENT.search(
                note.unclaimed_text,
                start,
                min(other.start for other in dates if other.start >= start),
            )
            and mention.start - preceding[0].end() < 4
            and not (
                following and following.start() - mention.end > 2 and following.lastgroup == "start"
            )
        )
    )
    match = preceding[0] if is_verb_first and preceding[0][0] != "면허" else following
    return str(match.lastgroup) if match else ""


def attach_majors(entry_list: EntryList) -> None:
    for mention in entry_list.note.list_mentions(MentionKind.MAJOR):
        entry, separation = entry_list.find_owner(mention, True, lambda entry: entry.title)
        if entry is None and re.search(
            "졸|나[왔오]|학년|재학|전공", entry_list.note.get_text_after(mention)
        ):
            entry_list.add_entry(mention, Entry(is_education=True, title=mention.value))
        elif entry and separation < FILLED_PENALTY:
            entry.title = mention.value
            entry_list.quote_mention(entry, mention)


def attach_roles(entry_list: EntryList) -> None:
    """Give each job the title stated for it, or else the occupation that the writer states."""
    note = entry_list.note
    occupations = []
    for mention in note.list_mentions(MentionKind.ROLE):
        after = note.get_text_after(mention)
        is_occupation = bool(OCCUPATION.fullmatch(mention.value))
        is_credential = re.match(r" ?(?:면허|자격|국시|국가|시험|학원|licen)", after)
        entry, separation = entry_list.find_owner(mention, False, has_specific_title)
        is_remote = separation >= Boundary.CLAUSE
        if is_remote and NOT_EMPLOYMENT.search(after[:12] + note.get_text_before(mention)[-20:]):
            continue
        if is_occupation and not re.match(" ?(?:자격|학원)", after):
            occupations.append(mention)
        describes_job = re.match("으?로|이?[였었]", after) or re.search(
            r"\b(?:as|was) (?:an? |the )?$", note.get_text_before(mention)
        )
        if is_credential or (is_occupation and is_remote and not describes_job):
            continue
        if (
            entry is None
            and describes_job
            and WORK_VERB.search(after + note.get_text_before(mention))
        ):
            entry_list.add_entry(mention, Entry(title=mention.value))
        elif entry and separation < FILLED_PENALTY:
            if not (entry.title and PART_TIME.fullmatch(mention.value)):
                entry.title = mention.value
            entry_list.quote_mention(entry, mention)
    for anchor, entry in entry_list.entries.items():
        if occupations and not entry.is_education and not entry.title:
            earlier = [mention for mention in occupations if mention.start < anchor.start]
            occupation = earlier[-1] if earlier else occupations[0]
            entry.title = occupation.value
            entry_list.quote_mention(entry, occupation)


def has_specific_title(entry: Entry) -> bool:
    """An occupation yields to a rank, and 알바 to an occupation, when the note states both."""
    return bool(
        entry.title
        and not OCCUPATION.fullmatch(entry.title)
        and not PART_TIME.fullmatch(entry.title)
    )


def list_entries(entry_list: EntryList) -> list[Entry]:
    entries = []
    for anchor, entry in entry_list.entries.items():
        entry.is_current = entry.is_current or bool(
            ONGOING.search(entry_list.get_own_context(anchor))
        )
        has_content = entry.organization or entry.title or entry.start or entry.duties
        if has_content and not entry_list.is_excluded(anchor):
            entries.append(entry)
    return merge_repeated_entries(entries)
