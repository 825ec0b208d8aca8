"""The two query plans of a post search.

A scan from the newest post fills a page quickly if matches are frequent, and the bigram index is
quick if they are rare. PostgreSQL overestimates the matches of a rare word and would scan the whole
table for it, so a sample of the newest posts selects the plan.
"""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import CTE, Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from hayani.community.models import Post
from hayani.core.clock import get_current_time
from hayani.core.pagination import PageQuery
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


def select_indexed_matches(post_ids: Select[UUID], terms: list[str], query: PageQuery) -> CTE:
    """Select the id and created_at of the matches among post_ids that the page can hold."""
    index_keys = [key for term in terms for key in extract_bigrams(term) or [term]]
    matches = post_ids.add_columns(Post.created_at).where(
        Post.search_bigrams.contains(index_keys), build_substring_condition(Post.search_text, terms)
    )
    if query.cursor:
        return matches.cte().prefix_with("MATERIALIZED")

    # Reading the matching rows is the main cost, so older ones are read only to fill the page.
    is_recent = Post.created_at > get_current_time() - RECENT_PERIOD
    recent_matches = matches.where(is_recent).cte()
    recent_count = select(func.count()).select_from(recent_matches).scalar_subquery()
    older_matches = matches.where(~is_recent, recent_count <= query.limit)
    return select(recent_matches).union_all(older_matches).cte().prefix_with("MATERIALIZED")
