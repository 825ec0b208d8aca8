"""The jobs and courses of study of a note, each anchored at the mention of its organization."""

import re
from collections.abc import Callable
from itertools import pairwise

from hayani.resume_parsing.engine.duplicates import merge_repeated_entries
from hayani.resume_parsing.engine.findings import OMISSION, Entry
from hayani.resume_parsing.engine.notes.mentions import Boundary, Mention, MentionKind, Note
from hayani.resume_parsing.engine.vocabulary.terms import PRACTICUM

INTENTION = re.compile(
    r"지원(?:[하해합했할드중]|\s?예정|\s*$)|면접|싶|희망|찾[고아습]|원[해합]|되려"
    r"|준비 ?중|(?<![청연기])구[하해합함]"
    r"|\bapply|\binterview|looking for|want to|would like|hoping",
    re.IGNORECASE,
)
# A wish, such as 희망연봉 or 이직 희망, that does not concern the employer named beside it.
UNRELATED_INTENTION = re.compile(
    r"희망 ?(?:연봉|급여|지역|근무)|(?:복귀|취업|파트|타임|[일직]) ?(?:희망|준비)|재직|퇴사"
)
NOT_OWN_JOB = re.compile(
    r"견학|치료 ?받|환자로|(?:엄마|아빠|어머니|아버지|언니|동생|남편|친구)[가는이도]"
)
ONGOING = re.compile(
    r"지금|현재|現|아직|재직(?!했|하다)|재학|[니하]는 ?중|(?:근무|알바) ?중|고 ?있(?!었)"
    r"|다니는|다녀요|다닙니다|일해요|일합니다"
    r"|\b(?:current(?:ly)?|now|since|still|present|I work|working)\b",
    re.IGNORECASE,
)
WORK_VERB = re.compile(
    r"일[했하함해한합]|근무|재직|다[녔니닙녀]|있었|\bwork(?:ed|ing)\b", re.IGNORECASE
)
NEW_TOPIC = re.compile(r"실습[은:]|지금은|현재는")
CONJUNCTION = re.compile(r" ?(?:이?랑|하고|[와과,/·]|and) ?")
PARTICLE = re.compile("부터|까지|에서|으?로")
# Added to the separation from an entry that already has the value in question.
FILLED_PENALTY = 10


class EntryList:
    def __init__(self, note: Note) -> None:
        self.note = note
        self.entries: dict[Mention, Entry] = {}
        self._source_spans: dict[Entry, set[tuple[int, int]]] = {}
        for mention in note.list_mentions(MentionKind.EMPLOYER, MentionKind.SCHOOL):
            if mention.value or WORK_VERB.search(note.get_text_after(mention)):
                self.add_entry(
                    mention, Entry(mention.kind == MentionKind.SCHOOL, mention.value or None)
                )

    def add_entry(self, anchor: Mention, entry: Entry) -> None:
        self.entries[anchor] = entry
        self.quote_mention(entry, anchor)

    def quote_mention(self, entry: Entry, mention: Mention) -> None:
        """Add mention and the particle attached to it to the source text of entry."""
        particle = PARTICLE.match(self.note.text, mention.end)
        spans = self._source_spans.setdefault(entry, set())
        spans.add((mention.start, particle.end() if particle else mention.end))
        entry.source = quote_spans(self.note.text, sorted(spans))

    def find_owner(
        self, mention: Mention, is_education: bool | None, is_filled: Callable[[Entry], object]
    ) -> tuple[Entry | None, int]:
        """Return the neighbouring entry that is least separated from mention, and the separation.

        is_education=None accepts both kinds of entry. A tie goes to the earlier entry.
        """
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
            between = min(anchor.end, mention.end), max(anchor.start, mention.start)
            penalty = FILLED_PENALTY if is_filled(entry) else 0
            options.append((entry, self.note.measure_separation(*between) + penalty))
        return min(options, key=lambda option: option[1], default=(None, FILLED_PENALTY))

    def list_own_entries(self) -> list[Entry]:
        """Return the entries without practicums, places applied to and other people's jobs."""
        own_entries = []
        for anchor, context in self._build_contexts().items():
            entry = self.entries[anchor]
            entry.is_current = entry.is_current or bool(ONGOING.search(context))
            has_content = entry.organization or entry.title or entry.start or entry.duties
            if has_content and (entry.is_education or is_employment(context)):
                own_entries.append(entry)
        return merge_repeated_entries(own_entries)

    def _build_contexts(self) -> dict[Mention, str]:
        """Return the words about each anchor. Anchors in a list, as in A랑 B에서, share theirs."""
        anchors = sorted(self.entries, key=lambda anchor: anchor.start)
        spans = {anchor: list(self.note.find_unit(anchor.start)) for anchor in anchors}
        for first, second in pairwise(anchors):
            is_listed = CONJUNCTION.fullmatch(self.note.text, first.end, second.start)
            if second.start < spans[first][1] and not is_listed:
                spans[first][1] = spans[second][0] = self._find_division(first, second)
        return {
            anchor: self.note.unclaimed_text[start:end] for anchor, (start, end) in spans.items()
        }

    def _find_division(self, first: Mention, second: Mention) -> int:
        if topic := NEW_TOPIC.search(self.note.text, first.end, second.start):
            return topic.start()
        phrase_start, _ = self.note.find_unit(second.start, Boundary.PHRASE)
        return phrase_start if phrase_start >= first.end else second.start


def quote_spans(text: str, spans: list[tuple[int, int]]) -> str:
    """Quote the ordered spans of text, with an ellipsis wherever words between them are omitted."""
    quotation, position = "", spans[0][0]
    for start, end in spans:
        if re.search(r"\w", text[position:start]):
            quotation, position = quotation + OMISSION, start
        quotation += text[position:end]
        position = max(position, end)
    return quotation


def is_employment(context: str) -> bool:
    is_intended = INTENTION.search(context) and not UNRELATED_INTENTION.search(context)
    is_practicum = PRACTICUM.search(context) and not re.search("(?:취업|입사)[해했]", context)
    return not (is_intended or is_practicum or NOT_OWN_JOB.search(context))
