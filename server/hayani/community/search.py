"""The two query plans of a post search.

A scan from the newest post fills a page quickly if matches are frequent, and the bigram index is
quick if they are rare. PostgreSQL overestimates the matches of a rare word and would scan the whole
table for it, so a sample of the newest posts selects the plan.
"""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import CTE, Select, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from hayani.community.models import Post
from hayani.community.schemas import BoardFeed, BoardQuery
from hayani.core.clock import get_current_time
from hayani.core.pagination import decode_cursor
from hayani.core.search import build_substring_condition, extract_bigrams

SAMPLE_SIZE = 1000
MIN_FREQUENT_MATCH_COUNT = 10
# It must cover the popular feed's period, because that feed is not sorted by time.
RECENT_PERIOD = timedelta(days=90)


async def are_matches_frequent(session: AsyncSession, terms: list[str]) -> bool:
    sample = select(Post.search_text).order_by(Post.created_at.desc()).limit(SAMPLE_SIZE).subquery()
    result = await session.execute(
        select(func.count()).where(build_substring_condition(sample.c.search_text, terms))
    )
    return result.scalar_one() >= MIN_FREQUENT_MATCH_COUNT


def get_page_start_time(query: BoardQuery) -> datetime:
    """Return the time from which a page that is sorted by time continues backwards."""
    if query.cursor and query.feed != BoardFeed.POPULAR:
        created_at: datetime = decode_cursor(query.cursor, (datetime, UUID))[0]
        return created_at
    return get_current_time()


def select_indexed_matches(post_ids: Select[UUID], terms: list[str], query: BoardQuery) -> CTE:
    """Select the id and created_at of the matches among post_ids that the page can hold."""
    index_keys = [key for term in terms for key in extract_bigrams(term) or [term]]
    start_time = literal(get_page_start_time(query), Post.created_at.type)
    matches = post_ids.add_columns(Post.created_at).where(
        Post.search_bigrams.contains(index_keys),
        build_substring_condition(Post.search_text, terms),
    )

    # Reading the matching rows is the main cost, so older ones are read only to fill the page.
    is_recent = Post.created_at > start_time - RECENT_PERIOD
    recent_matches = matches.where(is_recent).cte()
    # Rows from start_time on can belong to previous pages.
    recent_count = select(func.count()).where(recent_matches.c.created_at < start_time)
    older_matches = matches.where(~is_recent, recent_count.scalar_subquery() <= query.limit)
    return select(recent_matches).union_all(older_matches).cte().prefix_with("MATERIALIZED")
