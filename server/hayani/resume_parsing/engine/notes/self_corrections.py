"""Follows a writer who corrects a value, as in "3월, 아니 4월" or "실장 말고 팀장"."""

import re
from itertools import pairwise

from hayani.resume_parsing.engine.dates import Period
from hayani.resume_parsing.engine.notes.mentions import Mention, MentionKind, Note

CORRECTION = re.compile(
    r"(?P<predicate>[가-힣 ]{0,10}?)\W*(?:[아앗어]\W+)?"
    r"(?:아니[다고라구요네]*|말고|정정|(?:(?:no|sorry|oops|wait|actually|I mean)\W+)+)\W*",
    re.IGNORECASE,
)


def find_corrections(note: Note, kind: MentionKind) -> list[tuple[Mention, Mention, bool]]:
    """Return each retracted mention, its replacement and whether a predicate follows the first."""
    corrections = []
    for first, second in pairwise(note.list_mentions(kind)):
        match = CORRECTION.fullmatch(note.unclaimed_text, first.end, second.start)
        if match:
            note.claim_span(MentionKind.IGNORED, match.end("predicate"), match.end())
            corrections.append((first, second, len(match["predicate"].strip()) > 1))
    return corrections


def correct_names(note: Note) -> None:
    for kind in (MentionKind.EMPLOYER, MentionKind.SCHOOL, MentionKind.MAJOR, MentionKind.ROLE):
        for retracted, replacement, _ in find_corrections(note, kind):
            retracted.kind, replacement.start = MentionKind.IGNORED, retracted.start


def correct_dates(note: Note, periods: dict[Mention, Period]) -> None:
    """Keep the corrected date at the mention whose particle or verb tells what it means."""
    for retracted, replacement, has_predicate in find_corrections(note, MentionKind.DATE):
        old_period, period = periods.get(retracted), periods[replacement]
        if old_period and re.fullmatch(r"\d+ ?월달?|[A-Za-z]+", replacement.value):
            period.start = old_period.start[:4] + period.start[4:]
        periods[retracted] = period
        removed = replacement if has_predicate else retracted
        removed.kind = MentionKind.IGNORED
        del periods[removed]
