"""Memoisation for the text classifiers, which several stages call with the same text."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from functools import lru_cache
from typing import TypeVar

Result = TypeVar("Result")

MAX_CACHE_SIZE = 2048
_cache_clearers: list[Callable[[], None]] = []


def cache_per_parse(function: Callable[[str], Result]) -> Callable[[str], Result]:
    cached_function = lru_cache(maxsize=MAX_CACHE_SIZE)(function)
    _cache_clearers.append(cached_function.cache_clear)
    return cached_function


@contextmanager
def clear_caches_on_exit() -> Iterator[None]:
    """Clear every cache_per_parse cache, so that the worker retains no text of a résumé."""
    try:
        yield
    finally:
        for clear_cache in _cache_clearers:
            clear_cache()
