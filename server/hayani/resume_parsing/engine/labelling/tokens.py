"""Splits the cells of a section into the tokens that receive labels."""

import re
from dataclasses import dataclass
from datetime import date
from enum import StrEnum, auto

from hayani.resume_parsing.engine.dates import Period, find_periods
from hayani.resume_parsing.engine.geometry import Fragment, Row
from hayani.resume_parsing.engine.vocabulary.terms import classify_word

TOKEN = re.compile(r"\([주의재사유]\)|\w(?:[\w.'&+#%@-]*[\w.+#%])?|\s{2}|\S")
SEPARATORS = frozenset([*"|/·•,;:()[]<>-–—@", "  "])


class Label(StrEnum):
    EMPLOYER = auto()
    ROLE = auto()
    DUTY = auto()
    SCHOOL = auto()
    MAJOR = auto()
    DATE = auto()
    OTHER = auto()


@dataclass(slots=True, eq=False)
class Token:
    cell: Fragment
    row_index: int
    start_index: int
    text: str
    word_class: str
    period: Period | None = None

    @property
    def end_index(self) -> int:
        return self.start_index + len(self.text)


Phrase = list[Token]


def tokenize_rows(rows: list[Row], reference_date: date) -> list[Token]:
    """Return words, punctuation marks and soft breaks. A date range is a single token."""
    tokens = []
    for row_index, row in enumerate(rows):
        for cell in row.cells:
            position = 0
            for period in find_periods(cell.text, reference_date):
                tokens += tokenize_words(cell, row_index, position, period.start_index)
                text = cell.text[period.start_index : period.end_index]
                tokens.append(Token(cell, row_index, period.start_index, text, "date", period))
                position = period.end_index
            tokens += tokenize_words(cell, row_index, position, len(cell.text))
    return tokens


def tokenize_words(cell: Fragment, row_index: int, start_index: int, end_index: int) -> list[Token]:
    return [
        Token(
            cell,
            row_index,
            match.start(),
            match[0],
            "separator" if match[0] in SEPARATORS else classify_word(match[0]),
        )
        for match in TOKEN.finditer(cell.text, start_index, end_index)
    ]


def list_word_classes(text: str) -> set[str]:
    return set(map(classify_word, TOKEN.findall(text)))


def split_phrases(tokens: list[Token]) -> list[Phrase]:
    """Group tokens into runs of words. A separator, a date or "at" is a phrase of its own."""
    phrases: list[Phrase] = []
    is_open = False
    for token in tokens:
        is_word = token.word_class not in ("separator", "date") and token.text != "at"
        if is_word and is_open and phrases[-1][-1].cell is token.cell:
            phrases[-1].append(token)
        else:
            phrases.append([token])
        is_open = is_word
    return phrases
