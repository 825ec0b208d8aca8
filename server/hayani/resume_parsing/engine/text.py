"""String helpers that every stage shares."""

import re
import unicodedata

import regex

from hayani.resume_parsing.engine.caching import cache_per_parse

INVISIBLE_CHARACTER = regex.compile(r"(?![\n\t])[\p{Cc}\p{Cf}\p{Cs}\ufe0f\ufffe\uffff]")
BULLET_CHARACTER = regex.compile(r"[\p{Co}①-⑳]")
PUNCTUATION_VARIANTS = str.maketrans("∼〜ㆍ・･∙‧⋅−‐‑‒―│┃ㅣ’‘〈〉「」", "~~······----—|||''<>[]")
HANGUL = re.compile("[가-힣]")
NORMALIZED_TEXT = re.compile("[ -~가-힣]*")
NON_ALPHANUMERIC = re.compile(r"[\W_]")
EDGE_PUNCTUATION = " \t\n,;:|/·•-–—~"
BRACKET_PAIRS = (("(", ")"), ("[", "]"))


def normalize_characters(text: str) -> str:
    """Return NFKC text without control characters. Icons and circled numbers become bullets."""
    if NORMALIZED_TEXT.fullmatch(text):
        return text
    text = INVISIBLE_CHARACTER.sub("", text).translate(PUNCTUATION_VARIANTS)
    return unicodedata.normalize("NFKC", BULLET_CHARACTER.sub("•", text))


@cache_per_parse
def build_key(text: str) -> str:
    """Return the lower-case letters and digits of text, for comparisons that ignore spacing."""
    return NON_ALPHANUMERIC.sub("", text).lower()


def collapse_spaces(text: str) -> str:
    return " ".join(text.split())


def has_hangul(text: str) -> bool:
    return HANGUL.search(text) is not None


def trim_value(text: str) -> str:
    """Remove separators and unbalanced or enclosing brackets from the ends of text."""
    text = collapse_spaces(text).strip(EDGE_PUNCTUATION)
    for opening, closing in BRACKET_PAIRS:
        text = text.removesuffix(opening).removeprefix(closing)
        if text.startswith(opening) and closing not in text[:-1]:
            text = text[1:]
        if text.count(closing) > text.count(opening):
            text = text.removesuffix(closing)
        elif text.count(opening) > text.count(closing):
            text += closing
    return text.strip(EDGE_PUNCTUATION)


def join_alternatives(words: str) -> str:
    """Turn whitespace-separated patterns into one group that tries the longest first."""
    return f"(?:{'|'.join(sorted(words.split(), key=len, reverse=True))})"
