"""Labels the cells that the model left out like the cells that are set in the same way."""

from collections import defaultdict
from collections.abc import Hashable
from itertools import groupby

from hayani.resume_parsing.engine.labelling.tokens import Label, Token
from hayani.resume_parsing.engine.vocabulary.captions import FieldKind
from hayani.resume_parsing.engine.vocabulary.terms import REMARK_WORD_CLASSES


def label_by_peers(labels_by_token: dict[Token, Label], remarks: set[Token]) -> dict[Token, Label]:
    """Return a label for each unlabelled cell whose labelled peers all have the same one."""
    date_rows = {token.row_index for token in labels_by_token if token.period}
    labels_by_key: dict[Hashable, set[Label]] = defaultdict(set)
    unlabelled_cells = []
    for cell, group in groupby(labels_by_token, lambda token: token.cell):
        tokens = list(group)
        row_index = tokens[0].row_index
        column = (cell.style, cell.marker, round(cell.left))
        position = (column, min((row_index - row for row in date_rows), key=abs, default=None))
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


def is_remark(tokens: list[Token]) -> bool:
    return (
        tokens[0].cell.field_kind not in (None, FieldKind.MIXED)
        or not any(token.text.isalpha() for token in tokens)
        or any(
            token.word_class in (*REMARK_WORD_CLASSES, "status") or token.text == ":"
            for token in tokens
        )
    )
