"""The two query plans of a post search.

A scan from the newest post fills a page quickly if matches are frequent, and the bigram index is
quick if they are rare. PostgreSQL overestimates the matches of a rare word and would scan the whole
table for it, so samples of the posts select the plan.
"""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import CTE, ColumnElement, ScalarSelect, func, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from hayani.community.models import Post
from hayani.core.clock import get_current_time
from hayani.core.pagination import PageQuery, decode_cursor
from hayani.core.search import build_substring_condition, extract_bigrams

SAMPLE_SIZE = 500
MIN_FREQUENT_MATCH_COUNT = 4
RECENT_PERIOD = timedelta(days=90)


def select_sample_match_count(
    sort_key: InstrumentedAttribute[Any], terms: list[str]
) -> ScalarSelect[int]:
    sample = select(Post.search_text).order_by(sort_key.desc()).limit(SAMPLE_SIZE).subquery()
    is_match = build_substring_condition(sample.c.search_text, terms)
    return select(func.count()).where(is_match).scalar_subquery()


async def are_matches_frequent(session: AsyncSession, terms: list[str]) -> bool:
    """Require frequent matches in two samples, because a trending word is absent from old posts."""
    newest_count = select_sample_match_count(Post.created_at, terms)
    # Ids are random UUIDs.
    random_count = select_sample_match_count(Post.id, terms)
    result = await session.execute(select(newest_count, random_count))
    return all(count >= MIN_FREQUENT_MATCH_COUNT for count in result.one())


def get_page_start_time(query: PageQuery) -> datetime:
    """Return the time from which the page continues backwards."""
    if not query.cursor:
        return get_current_time()
    created_at: datetime = decode_cursor(query.cursor, (datetime, UUID))[0]
    return created_at


def select_indexed_matches(
    is_listed: ColumnElement[bool], terms: list[str], query: PageQuery
) -> CTE:
    """Select the id and created_at of enough listed matches for a page that is sorted by time."""
    index_keys = [key for term in terms for key in extract_bigrams(term) or [term]]
    matches = select(Post.id, Post.created_at).where(
        Post.search_bigrams.contains(index_keys),
        build_substring_condition(Post.search_text, terms),
    )

    # Reading the matching rows is the main cost, so older ones are read only to fill the page.
    is_recent = Post.created_at > get_current_time() - RECENT_PERIOD
    recent_matches = matches.where(is_listed, is_recent).cte()
    is_after_cursor = recent_matches.c.created_at < get_page_start_time(query)
    is_page_full = select(func.count()).where(is_after_cursor).scalar_subquery() > query.limit
    # IS TRUE stops PostgreSQL from reading most of a feed's index to filter a few matches.
    all_matches = matches.where(is_listed.is_(True))
    return (
        union_all(select(recent_matches).where(is_page_full), all_matches.where(~is_page_full))
        .cte()
        .prefix_with("MATERIALIZED")
    )
