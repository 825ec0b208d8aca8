"""Substring search over a column of normalised text."""

import unicodedata
from typing import Annotated, Any

from pydantic import Field
from sqlalchemy import ColumnElement, and_, func, true
from sqlalchemy.orm import Mapped, mapped_column

SearchText = Annotated[str, Field(max_length=100)]


def split_search_terms(text: str) -> list[str]:
    """Return the distinct lower-case words of text."""
    return list(dict.fromkeys(unicodedata.normalize("NFC", text).lower().split()))


def extract_bigrams(text: str) -> list[str]:
    """Return the keys of an index that finds two-syllable Korean words, which pg_trgm cannot."""
    return sorted({text[index : index + 2] for index in range(len(text) - 1)})


def compact_text(text: str) -> str:
    """Lower-case text and remove its whitespace, because Korean word spacing varies by writer."""
    return "".join(unicodedata.normalize("NFC", text).lower().split())


def build_substring_condition(search_text: Any, terms: list[Any]) -> ColumnElement[bool]:
    """Match the rows whose search_text column contains every term, a string or bind parameter."""
    return and_(true(), *(func.strpos(search_text, term) > 0 for term in terms))


class Searchable:
    """Model mixin."""

    search_text: Mapped[str] = mapped_column(deferred=True)

    def set_search_text(self, *texts: str) -> None:
        self.search_text = " ".join(map(compact_text, texts))

    @classmethod
    def build_search_condition(cls, text: str) -> ColumnElement[bool]:
        """Match rows that contain every word of text, by a scan that suits small tables."""
        return build_substring_condition(cls.search_text, split_search_terms(text))
