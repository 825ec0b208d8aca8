"""Decides which entry each date of a note belongs to, and whether it starts or ends it."""

import re
from functools import partial
from typing import Literal

from hayani.resume_parsing.engine.dates import Period
from hayani.resume_parsing.engine.findings import Entry
from hayani.resume_parsing.engine.notes.entries import FILLED_PENALTY, EntryList
from hayani.resume_parsing.engine.notes.mentions import Boundary, Mention, MentionKind, Note

Side = Literal["start", "end"] | None

EVENT = re.compile(
    r"(?P<enrolment>입학|편입|enrolled|entered)"
    r"|(?P<graduation>졸업|졸(?![가-힣])|졸예|수료|중퇴|graduat\w+|\bgrad\b|class of)"
    r"|(?P<arrival>입사|들어[가갔간와왔감]|시작|이직|옮[겨겼김긴]|취[업직]|출근|복[귀직]"
    r"|started|joined|moved)"
    r"|(?P<departure>퇴사|퇴직|그만|관[뒀두둠]|나[왔오와옴]|폐업|끝[났나]|만료|left|quit"
    r"|resigned|finished)"
    r"|(?P<credential>면허(?! ?(?:번호|[:\x00]))|취득|합격|국시|licensed)"
    r"|(?P<other>결혼|출산|육아|이사[했를 와왔]|휴직|공백|승진|진급"
    r"|달[았고]|쉬[고었는다]|쉼|워홀|promoted)",
    re.IGNORECASE,
)
SIDES_BY_EVENT: dict[str, Side] = {
    "enrolment": "start",
    "graduation": "end",
    "arrival": "start",
    "departure": "end",
}
QUALIFIER = r" ?(?:[초말봄]|중순|여름|가을|겨울|[상하]반기)?쯤? ?"
# The text before and after a date that marks each side.
SIDE_MARKERS: dict[Side, tuple[str, str]] = {
    "start": (r"(?i)\b(?:since|from|between) $", rf"{QUALIFIER}(?:부터|~)"),
    "end": (r"(?i)(?:\b(?:to|until|till|through) |~ ?)$", rf"{QUALIFIER}까지"),
}
AVAILABILITY = re.compile(r"[\w~]* ?(?:바로 ?)?(?:(?:출근|근무|입사|일) ?)?(?:가능|할 ?수)")
# In characters, between a date and a word or date that belongs directly to it.
MAX_ADJACENT_DISTANCE = 5


def attach_dates(entry_list: EntryList, periods: dict[Mention, Period]) -> None:
    note = entry_list.note
    previous_end, previous_entry = 0, None
    for mention, period in periods.items():
        event = "" if period.is_range else find_event(note, mention)
        side = "start" if period.is_range else find_marked_side(note, mention)
        if AVAILABILITY.match(note.get_text_after(mention)) or (
            event in ("credential", "other") and not side
        ):
            continue
        side = side or SIDES_BY_EVENT.get(event)
        is_education = event in ("enrolment", "graduation") or None
        entry, separation = entry_list.find_owner(
            mention, is_education, partial(has_date_on_side, side=side)
        )
        if (
            previous_entry
            and side == "end"
            and mention.start - previous_end <= MAX_ADJACENT_DISTANCE
            and not previous_entry.end
        ):
            entry, separation = previous_entry, Boundary.NONE
        if entry is None or separation >= FILLED_PENALTY or (event == "other" and separation):
            continue
        set_dates(entry, period, side)
        entry_list.quote_mention(entry, mention)
        previous_end, previous_entry = mention.end, entry


def set_dates(entry: Entry, period: Period, side: Side) -> None:
    if period.is_range:
        entry.start, entry.end, entry.is_current = period.start, period.end, period.is_current
    elif side == "end" or (not side and (entry.is_education or entry.start)):
        entry.end = period.start
    else:
        entry.start = period.start


def has_date_on_side(entry: Entry, side: Side) -> bool:
    return bool(entry.start if side == "start" else entry.end or (not side and entry.is_current))


def find_marked_side(note: Note, mention: Mention) -> Side:
    before, after = note.text[: mention.start][-12:], note.text[mention.end : mention.end + 12]
    for side, (preposition, particle) in SIDE_MARKERS.items():
        if re.search(preposition, before) or re.match(particle, after):
            return side
    return None


def find_event(note: Note, mention: Mention) -> str:
    """Return the name of the EVENT group that describes the date, or an empty string."""
    if mention.value.endswith("학번"):
        return "enrolment"
    start, end = note.find_unit(mention.start)
    dates = [other for other in note.list_mentions(MentionKind.DATE) if start <= other.start < end]
    previous_end = max((other.end for other in dates if other.end <= mention.start), default=start)
    next_start = min((other.start for other in dates if other.start >= mention.end), default=end)
    is_parenthesized = note.text.startswith(")", mention.end)
    event = None if is_parenthesized else EVENT.search(note.unclaimed_text, mention.end, next_start)
    if earlier_events := list(EVENT.finditer(note.unclaimed_text, previous_end, mention.start)):
        # English puts the verb first. Korean does so only in memo style, as in "입사 2020.3".
        is_memo_style = (
            mention.start - earlier_events[-1].end() <= MAX_ADJACENT_DISTANCE
            and EVENT.search(note.unclaimed_text, start, dates[0].start)
            and not (event and event.lastgroup == "arrival")
            and not note.text.startswith("부터", mention.end)
        )
        if earlier_events[-1][0].isascii() or is_memo_style:
            event = earlier_events[-1]
    return str(event.lastgroup) if event else ""
