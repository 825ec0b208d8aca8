"""A note, its clause boundaries, and the mentions that scanners have claimed in it."""

import re
from bisect import bisect_left, bisect_right, insort
from dataclasses import dataclass
from enum import Enum, IntEnum, auto

import regex

# Replaces claimed characters, so that later scanners skip them and indexes stay valid.
MASK = "\x00"


class MentionKind(Enum):
    IDENTIFIER = auto()
    NAME = auto()
    DATE = auto()
    EMPLOYER = auto()
    SCHOOL = auto()
    MAJOR = auto()
    ROLE = auto()
    IGNORED = auto()


class Boundary(IntEnum):
    """How strongly a break in the text separates what stands on either side."""

    NONE = 0
    PHRASE = 1
    CLAUSE = 2
    SENTENCE = 3
    LINE = 4
    PARAGRAPH = 5


PAST_STEM = "[했었았였왔갔녔뒀봤겼땄됐썼쳤웠]"
VERB_NOUN = (
    "졸업|입학|편입|입사|퇴사|이직|근무|재직|가능|능숙|담당|실습|취득|취업|시작|알바|일|잘 ?|못 ?"
)
BOUNDARY_PATTERNS = {
    Boundary.PARAGRAPH: r"\n\s*\n",
    Boundary.LINE: r"\n",
    Boundary.SENTENCE: (
        r"(?<!\b(?:[Nn]o|St|Dr|Inc|Co|[A-Z]))\.(?=\s|[가-힣])(?<!\d\.(?= ?[\d~-]))|[!?;]|[ᄀ-ᇿ]+"
        r"|니다|니당|(?:[어아해에예구고네데돼려워뤄봐써중이죠든])[요여용욤]"
        rf"|(?:{PAST_STEM}|있|없)[음다]|(?<=[가-힣 ])(?<!성|포)함(?![가-힣])"
    ),
    Boundary.CLAUSE: (
        rf"(?:{PAST_STEM}|있|없|(?:{VERB_NOUN})하|그만두|관두|다니|나오|마치|다루"
        r"|[쉬따알쓰맡보]|(?<=[가-힣\d])이)"
        r"(?:고|구(?![강내치요여]))(?! ?[있싶]|등학교|[요여운른])|는데|인데|지만|다가|면서"
        r"|으며|이며|하며"
        r"|(?:해|가|와|겨)서(?=\s)|[한둔] ?(?:뒤|후|다음)에?|(?<=졸업|퇴사) ?후에?|그리고"
        r"|(?:하|있|니)다(?=\s)"
        r"|\b(?:then|but|before that|after that|and (?=I\b|now|have|graduat|work|start|can\b|am\b))"
    ),
    Boundary.PHRASE: r"[,/|→](?![^()\n]*\))|졸업|퇴사|재직 ?중|\band\b",
}
BOUNDARY_PATTERN = regex.compile(
    "|".join(f"(?P<{kind.name}>{pattern})" for kind, pattern in BOUNDARY_PATTERNS.items())
)


@dataclass(slots=True, eq=False)
class Mention:
    kind: MentionKind
    start: int
    end: int
    value: str


class Note:
    def __init__(self, text: str) -> None:
        self.text = text
        self.unclaimed_text = text
        self.mentions: list[Mention] = []
        matches = list(BOUNDARY_PATTERN.finditer(text))
        self._boundary_indexes = [match.end() for match in matches]
        self._boundaries = [Boundary[match.lastgroup] for match in matches]

    def claim_span(
        self, kind: MentionKind, start: int, end: int, value: str | None = None
    ) -> Mention:
        mention = Mention(kind, start, end, self.text[start:end] if value is None else value)
        insort(self.mentions, mention, key=lambda mention: mention.start)
        unclaimed = self.unclaimed_text
        self.unclaimed_text = unclaimed[:start] + MASK * (end - start) + unclaimed[end:]
        inner = slice(
            bisect_right(self._boundary_indexes, start), bisect_left(self._boundary_indexes, end)
        )
        del self._boundary_indexes[inner], self._boundaries[inner]
        return mention

    def claim_matches(self, kind: MentionKind, pattern: re.Pattern[str]) -> list[Mention]:
        """Claim each match of pattern, or only its first group if it has one."""
        return [
            self.claim_span(kind, *match.span(min(pattern.groups, 1)))
            for match in pattern.finditer(self.unclaimed_text)
        ]

    def list_mentions(self, *kinds: MentionKind) -> list[Mention]:
        return [mention for mention in self.mentions if mention.kind in kinds]

    def measure_separation(self, start: int, end: int) -> Boundary:
        """Return the strongest boundary in text[start:end]."""
        first, last = (bisect_right(self._boundary_indexes, index) for index in (start, end))
        return max(self._boundaries[first:last], default=Boundary.NONE)

    def find_unit(self, index: int, boundary: Boundary = Boundary.CLAUSE) -> tuple[int, int]:
        """Return the span around index that no boundary of at least the given strength divides."""
        first = last = bisect_right(self._boundary_indexes, index)
        while first and self._boundaries[first - 1] < boundary:
            first -= 1
        while last < len(self._boundaries) and self._boundaries[last] < boundary:
            last += 1
        start = self._boundary_indexes[first - 1] if first else 0
        return start, self._boundary_indexes[last] if last < len(self._boundaries) else len(
            self.text
        )

    def get_text_before(self, mention: Mention, boundary: Boundary = Boundary.CLAUSE) -> str:
        return self.text[self.find_unit(mention.start, boundary)[0] : mention.start]

    def get_text_after(self, mention: Mention, boundary: Boundary = Boundary.CLAUSE) -> str:
        return self.text[mention.end : self.find_unit(mention.end - 1, boundary)[1]]
