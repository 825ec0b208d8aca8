"""The two query plans of a post search.

A scan from the newest post fills a page quickly if matches are frequent, and the bigram index is
quick if they are rare. PostgreSQL overestimates the matches of a rare word and would scan the whole
table for it, so a sample of the newest posts selects the plan.
"""

from datetime import timedelta

from sqlalchemy import CTE, ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from hayani.community.models import Post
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


def select_indexed_matches(terms: list[str], condition: ColumnElement[bool]) -> CTE:
    index_keys = [key for term in terms for key in extract_bigrams(term) or [term]]
    matches = select(Post.id, Post.created_at).where(
        condition,
        Post.search_bigrams.contains(index_keys),
        build_substring_condition(Post.search_text, terms),
    )
    return matches.cte().prefix_with("MATERIALIZED")
