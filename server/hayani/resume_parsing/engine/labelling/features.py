"""Describes each token by its word, phrase, cell and row. Retrain the model after any change."""

from bisect import bisect_left
from collections import Counter, defaultdict
from collections.abc import Iterator
from itertools import groupby

from hayani.resume_parsing.engine.labelling.rules import label_phrase
from hayani.resume_parsing.engine.labelling.tokens import Phrase, Token, split_phrases
from hayani.resume_parsing.engine.layout.sections import Section
from hayani.resume_parsing.engine.text import has_hangul
from hayani.resume_parsing.engine.vocabulary.headings import SectionKind

LENGTH_BUCKETS = (1, 2, 3, 4, 6, 9, 14)
HEAD_CLASSES = ("role", "clinic", "company", "legal", "school", "major", "degree", "region")
MAX_HEADER_PHRASE_LENGTH = 6
# In rows, nearest first.
DATE_OFFSETS = (0, -1, 1, -2, 2, -3, 3)
# In points, above the smallest gap of the section.
WIDE_GAP_MARGIN = 4


class SectionContext:
    """Facts about a whole section that the features of its phrases refer to."""

    def __init__(self, section: Section, cells: list[list[Phrase]]) -> None:
        self.section = section
        is_specific = section.kind in (SectionKind.EXPERIENCE, SectionKind.EDUCATION)
        self.kind = section.kind.value if is_specific else "mixed"
        self.smallest_gap = min((row.gap_above for row in section.rows), default=0)
        self.date_rows = {
            phrase[0].row_index for cell in cells for phrase in cell if phrase[0].period
        }
        self.heads_by_row: dict[int, Counter[str]] = defaultdict(Counter)
        self.heads_by_position: dict[object, Counter[str]] = defaultdict(Counter)
        for cell in cells:
            for index, phrase in enumerate(cell):
                if head := find_head_class(phrase):
                    self.heads_by_row[phrase[0].row_index][head] += 1
                    self.heads_by_position[self.build_position_key(phrase, index)][head] += 1

    def measure_date_offset(self, row_index: int) -> int | None:
        """Return the signed row distance from the nearest date."""
        for offset in DATE_OFFSETS:
            if row_index - offset in self.date_rows:
                return offset
        return None

    def build_position_key(self, phrase: Phrase, phrase_index: int) -> object:
        """Return a key that the corresponding phrases of all entries share."""
        cell, row_index = phrase[0].cell, phrase[0].row_index
        cell_index = self.section.rows[row_index].cells.index(cell)
        return (
            cell.style,
            cell.is_bulleted,
            cell_index,
            phrase_index,
            self.measure_date_offset(row_index),
        )


def extract_features(tokens: list[Token], section: Section) -> Iterator[list[str]]:
    cells = [split_phrases(list(group)) for _, group in groupby(tokens, lambda token: token.cell)]
    context = SectionContext(section, cells)
    for phrases in cells:
        cell_tokens = [token for phrase in phrases for token in phrase]
        cell_features = describe_cell(cell_tokens, context)
        word_features = iter(describe_words(cell_tokens))
        for index, phrase in enumerate(phrases):
            shared_features = cell_features + describe_phrase(phrases, index, context)
            for position, label in enumerate(label_phrase(phrase, section)):
                edges = f"{position == 0:d}{position == len(phrase) - 1:d}"
                own_features = [
                    f"rule={label}",
                    f"edges={edges}",
                    f"edges,class={edges},{phrase[position].word_class}",
                ]
                yield shared_features + own_features + next(word_features)


def find_head_class(phrase: Phrase) -> str:
    """Return the class of the last telling noun of a phrase that is short enough to be a name."""
    heads = [token.word_class for token in phrase if token.word_class in HEAD_CLASSES]
    if not heads or len(phrase) > MAX_HEADER_PHRASE_LENGTH or describe_case(phrase) == "sentence":
        return ""
    return heads[-1]


def describe_shape(token: Token) -> str:
    text = token.text
    if token.period:
        return "range" if token.period.is_range else "date"
    if not text[0].isalnum():
        return text
    if not text.isascii() and has_hangul(text):
        return "hangul"
    if text[0].isdigit():
        return "number"
    if text.isupper():
        return f"upper{min(len(text), 5)}"
    return "title" if text[0].isupper() else "lower"


def describe_case(tokens: list[Token]) -> str:
    shapes = [
        describe_shape(token)
        for token in tokens
        if token.word_class not in ("function", "separator")
    ]
    if "hangul" in shapes:
        return "hangul"
    return "sentence" if shapes.count("lower") > 0.3 * len(shapes) else "title"


def describe_words(tokens: list[Token]) -> list[list[str]]:
    shapes = ["^", *map(describe_shape, tokens), "$"]
    classes = ["^", *(token.word_class for token in tokens), "$"]
    words = [
        "^",
        *(
            "0" if token.period or token.text[0].isdigit() else token.text.lower()
            for token in tokens
        ),
        "$",
    ]
    features = []
    for index, token in enumerate(tokens, 1):
        ending = "" if token.period else token.text.lower()
        suffix_lengths = (1, 2) if shapes[index] == "hangul" else (2, 3)
        features.append(
            [
                f"word={words[index]}",
                f"word-1={words[index - 1]}",
                f"word+1={words[index + 1]}",
                f"class={classes[index]}",
                f"classes-1={classes[index - 1]},{classes[index]}",
                f"classes+1={classes[index]},{classes[index + 1]}",
                f"shapes-1={shapes[index - 1]},{shapes[index]}",
                f"shapes+1={shapes[index]},{shapes[index + 1]}",
                *(f"suffix={ending[-length:]}" for length in suffix_lengths),
            ]
        )
    return features


def summarize_phrase(phrase: Phrase) -> str:
    return find_head_class(phrase) or phrase[-1].word_class or describe_shape(phrase[-1])


def summarize_neighbor(phrases: list[Phrase]) -> str:
    return next(
        (summarize_phrase(phrase) for phrase in phrases if phrase[0].word_class != "separator"),
        "none",
    )


def describe_phrase(phrases: list[Phrase], index: int, context: SectionContext) -> list[str]:
    phrase = phrases[index]
    row_index, summary, case = phrase[0].row_index, summarize_phrase(phrase), describe_case(phrase)
    before = summarize_neighbor(phrases[max(0, index - 3) : index][::-1])
    after = summarize_neighbor(phrases[index + 1 : index + 4])
    features = [
        f"phrase={summary},{context.kind}",
        f"phrase_case={case},{bisect_left(LENGTH_BUCKETS, len(phrase))}",
        f"phrase_first={phrase[0].word_class}",
        f"phrase_last={phrase[-1].word_class},{case}",
        f"phrase_ending={'' if phrase[0].period else phrase[-1].text[-2:].lower()}",
        f"phrase-1={before},{summary}",
        f"phrase+1={summary},{after}",
        f"before={before}",
        f"after={after}",
    ]
    if phrase[0].word_class == "separator":
        return [*features, f"joins={before},{phrase[0].text},{after}"]
    own_head = find_head_class(phrase)
    neighborhoods = {
        "peer": context.heads_by_position[context.build_position_key(phrase, index)],
        "row": context.heads_by_row[row_index],
    }
    for name, counts in neighborhoods.items():
        features += [
            f"{name}={head},{own_head}"
            for head, count in counts.items()
            if count > (head == own_head)
        ]
    for offset in (-2, -1, 1, 2):
        features += [
            f"row{offset:+}={head},{own_head}" for head in context.heads_by_row[row_index + offset]
        ]
    return features


def describe_cell(tokens: list[Token], context: SectionContext) -> list[str]:
    cell, row_index = tokens[0].cell, tokens[0].row_index
    rows = context.section.rows
    row = rows[row_index]
    case = describe_case(tokens)
    has_wide_gap = not row_index or row.gap_above > context.smallest_gap + WIDE_GAP_MARGIN
    follows_bullet = bool(row_index) and rows[row_index - 1].cells[-1].is_bulleted
    date_offset = context.measure_date_offset(row_index)
    return [
        f"section={context.kind},{case}",
        f"caption={cell.field_kind}",
        f"bullet={cell.is_bulleted:d}{follows_bullet:d}{date_offset == 0:d}",
        f"bold={cell.style.is_bold:d}",
        f"cell_length={bisect_left(LENGTH_BUCKETS, len(tokens))},{case}",
        f"cell_index={min(row.cells.index(cell), 3)}/{min(len(row.cells), 4)}",
        f"date_offset={date_offset},{has_wide_gap:d}",
    ]
