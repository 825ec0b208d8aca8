"""Corrects the label of a cell from its peers: the cells that are set alike in other entries."""

from collections import Counter, defaultdict
from collections.abc import Hashable, Iterable
from itertools import groupby
from statistics import median_high

from hayani.resume_parsing.engine.geometry import Fragment
from hayani.resume_parsing.engine.labelling.rules import LABELS_BY_WORD_CLASS
from hayani.resume_parsing.engine.labelling.tokens import Label, Phrase, Token, split_phrases
from hayani.resume_parsing.engine.vocabulary.captions import FieldKind
from hayani.resume_parsing.engine.vocabulary.terms import REMARK_WORD_CLASSES

MAX_HEADER_WORD_COUNT = 4
# In rows.
MAX_HEADER_DATE_DISTANCE = 2


def label_by_peers(labels_by_token: dict[Token, Label], remarks: set[Token]) -> dict[Token, Label]:
    """Return a label for each unlabelled cell whose labelled peers all have the same one."""
    date_rows = {token.row_index for token in labels_by_token if token.period}
    labels_by_key: dict[Hashable, set[Label]] = defaultdict(set)
    unlabelled_cells = []
    for cell, tokens in group_by_cell(labels_by_token).items():
        column = (cell.style, cell.marker, round(cell.left))
        position = (column, measure_date_offset(tokens[0].row_index, date_rows))
        labels = {labels_by_token[token] for token in tokens} - {Label.OTHER}
        labels_by_key[column] |= labels
        labels_by_key[position] |= labels
        if not (labels or tokens[0] in remarks or is_remark(tokens)):
            unlabelled_cells.append((tokens, column, position))

    new_labels: dict[Token, Label] = {}
    for tokens, column, position in unlabelled_cells:
        # An entry has any number of duties, so their distance from the date varies.
        labels = labels_by_key[column if labels_by_key[column] == {Label.DUTY} else position]
        if len(labels) == 1:
            new_labels |= dict.fromkeys(tokens, next(iter(labels)))
    return new_labels


def group_by_cell(tokens: Iterable[Token]) -> dict[Fragment, list[Token]]:
    return {cell: list(group) for cell, group in groupby(tokens, lambda token: token.cell)}


def find_badges(labels_by_token: dict[Token, Label]) -> set[Fragment]:
    """Return the cells of template text, such as 경력 인증, in which no word has a class.

    Template text shows two of three signs: it recurs, it is small print, and it is taken for an
    employer although it accompanies each named clinic.
    """
    tokens_by_cell = group_by_cell(labels_by_token)
    text_counts = Counter(cell.text for cell in tokens_by_cell)
    body_size = median_high([cell.style.size for cell in tokens_by_cell] or [0])
    clinic_count = len({token.cell for token in labels_by_token if token.word_class == "clinic"})
    badges = set()
    for cell, tokens in tokens_by_cell.items():
        labels = {labels_by_token[token] for token in tokens}
        if cell.field_kind or Label.ROLE in labels or any(token.word_class for token in tokens):
            continue
        signs = (
            text_counts[cell.text] > 1,
            cell.style.size < body_size,
            Label.EMPLOYER in labels and 0 < clinic_count <= text_counts[cell.text],
        )
        if sum(signs) >= 2:
            badges.add(cell)
    return badges


def complete_headers(
    labels_by_token: dict[Token, Label], remarks: set[Token]
) -> dict[Token, Label]:
    """Label each phrase that stands where the other entries have a name or a title."""
    new_labels: dict[Token, Label] = {}
    for phrases in group_by_position(list(labels_by_token)):
        if (label := find_confirmed_label(phrases, labels_by_token)) is None:
            continue
        for phrase in phrases:
            if phrase[0] in remarks or all(labels_by_token[token] == label for token in phrase):
                continue
            if can_take_label(phrase, label) and not is_settled(phrase, label, labels_by_token):
                new_labels |= dict.fromkeys(phrase, label)
    return new_labels


def group_by_position(tokens: list[Token]) -> list[list[Phrase]]:
    """Group the phrases that have the same format, index in their row and distance to a date."""
    date_rows = {token.row_index for token in tokens if token.period}
    groups = defaultdict(list)
    for row_index, row_tokens in groupby(tokens, lambda token: token.row_index):
        date_offset = measure_date_offset(row_index, date_rows)
        if date_offset is None or abs(date_offset) > MAX_HEADER_DATE_DISTANCE:
            continue
        phrases = [
            phrase
            for phrase in split_phrases(list(row_tokens))
            if phrase[0].word_class != "separator"
        ]
        for index, phrase in enumerate(phrases):
            cell = phrase[0].cell
            sibling_count = sum(other[0].cell is cell for other in phrases)
            groups[cell.style, cell.marker, date_offset, index, sibling_count].append(phrase)
    return list(groups.values())


def find_confirmed_label(
    phrases: list[Phrase], labels_by_token: dict[Token, Label]
) -> Label | None:
    """Return the only label that a whole phrase has and that a last word's suffix confirms."""
    suffix_labels = {LABELS_BY_WORD_CLASS.get(phrase[-1].word_class) for phrase in phrases}
    label_sets = [{labels_by_token[token] for token in phrase} for phrase in phrases]
    labels = [label for label in suffix_labels if label and {label} in label_sets]
    return labels[0] if len(labels) == 1 else None


def is_settled(phrase: Phrase, label: Label, labels_by_token: dict[Token, Label]) -> bool:
    """Return whether phrase holds two header fields, or another phrase of its row has label."""
    header_labels = {labels_by_token[token] for token in phrase} - {Label.DUTY, Label.OTHER}
    return len(header_labels) > 1 or any(
        token.row_index == phrase[0].row_index and token_label == label and token not in phrase
        for token, token_label in labels_by_token.items()
    )


def can_take_label(phrase: Phrase, label: Label) -> bool:
    """Accept a short phrase that has no word of another field and does not end like a duty."""
    ends_like_duty = phrase[-1].word_class == "task" and not phrase[0].cell.style.is_bold
    return (
        len(phrase) <= MAX_HEADER_WORD_COUNT
        and not ends_like_duty
        and not phrase[-1].text[-1].isdigit()
        and all(
            token.word_class in ("", "task", "modifier")
            or LABELS_BY_WORD_CLASS.get(token.word_class) == label
            for token in phrase
        )
    )


def measure_date_offset(row_index: int, date_rows: set[int]) -> int | None:
    return min((row_index - date_row for date_row in date_rows), key=abs, default=None)


def is_remark(tokens: list[Token]) -> bool:
    return (
        tokens[0].cell.field_kind not in (None, FieldKind.MIXED)
        or not any(token.text.isalpha() for token in tokens)
        or any(
            token.word_class in (*REMARK_WORD_CLASSES, "status") or token.text == ":"
            for token in tokens
        )
    )
