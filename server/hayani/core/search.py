"""Substring search that uses an index for two-syllable Korean words, which pg_trgm cannot."""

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
    return sorted({text[index : index + 2] for index in range(len(text) - 1)})


def compact_text(text: str) -> str:
    """Lower-case text and remove its whitespace, because Korean word spacing varies by writer."""
    return "".join(unicodedata.normalize("NFC", text).lower().split())


def build_substring_condition(search_text: Any, terms: list[str]) -> ColumnElement[bool]:
    """Match the rows whose search_text column contains every term, without using an index."""
    return and_(true(), *(func.strpos(search_text, term) > 0 for term in terms))


class Searchable:
    """Model mixin. A large table also declares a GIN index on search_bigrams."""

    search_text: Mapped[str] = mapped_column(deferred=True)
    search_bigrams: Mapped[list[str]] = mapped_column(deferred=True)

    def set_search_text(self, *texts: str) -> None:
        self.search_text = " ".join(map(compact_text, texts))
        self.search_bigrams = extract_bigrams(self.search_text)

    @classmethod
    def build_term_condition(cls, term: Any, bigrams: Any) -> ColumnElement[bool]:
        """Match rows that contain term. Both arguments are values or bind parameters."""
        return and_(cls.search_bigrams.contains(bigrams), func.strpos(cls.search_text, term) > 0)

    @classmethod
    def build_search_condition(cls, text: str) -> ColumnElement[bool]:
        """Match rows that contain every word of text, by a scan that suits small tables."""
        return build_substring_condition(cls.search_text, split_search_terms(text))
