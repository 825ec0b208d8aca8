"""Ranks open postings by score without scoring all of them.

The best rows of successive candidate sets (tiers) are merged. A page is final once its lowest score
is strictly above the highest score that a posting outside the tiers read so far can have.
"""

import math
from datetime import datetime
from functools import lru_cache
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, Double, Row, Select, bindparam, select, true, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from hayani.core.pagination import Page, decode_cursor, encode_cursor
from hayani.postings import scoring
from hayani.postings.filters import FilterSignature, build_filter_conditions, parse_filters
from hayani.postings.models import IS_OPEN, Posting
from hayani.postings.schemas import PostingQuery, ScoredPosting
from hayani.postings.summaries import SUMMARY_COLUMNS, build_scored_posting
from hayani.users.models import User


class Tier(NamedTuple):
    condition: ColumnElement[bool]
    max_excluded_score: float


TIERS = (
    Tier(scoring.IS_IN_SEEKER_REGION, scoring.TAG_WEIGHT + scoring.DISTANCE_WEIGHT),
    Tier(scoring.IS_IN_BOUNDING_BOX, scoring.TAG_WEIGHT),
    Tier(true(), -math.inf),
)

IS_AFTER_CURSOR = tuple_(scoring.SCORE, Posting.posted_at, Posting.id) < tuple_(
    bindparam("cursor_score", type_=Double),
    bindparam("cursor_posted_at", type_=Posting.posted_at.type),
    bindparam("cursor_id", type_=Posting.id.type),
)


@lru_cache(maxsize=512)
def build_ranking_statement(
    tier_index: int, signature: FilterSignature, has_cursor: bool
) -> Select[*tuple[Any, ...]]:
    """Rank ids from a covering index, then join only the page's rows."""
    score = scoring.SCORE.label("score")
    ranked = (
        select(Posting.id, score)
        .where(IS_OPEN, scoring.IS_NOT_HIDDEN, TIERS[tier_index].condition)
        .where(*build_filter_conditions(signature), IS_AFTER_CURSOR if has_cursor else true())
        .order_by(score.desc(), Posting.posted_at.desc(), Posting.id.desc())
        .limit(bindparam("row_limit"))
        .subquery()
    )
    return (
        select(*SUMMARY_COLUMNS, ranked.c.score)
        .join(ranked, ranked.c.id == Posting.id)
        .order_by(ranked.c.score.desc(), Posting.posted_at.desc(), Posting.id.desc())
    )


def get_sort_key(row: Row[*tuple[Any, ...]]) -> tuple[float, datetime, UUID]:
    return row.score, row.posted_at, row.id


async def rank_postings(
    session: AsyncSession, seeker: User, query: PostingQuery
) -> Page[ScoredPosting]:
    signature, parameters = parse_filters(query)
    parameters |= scoring.build_seeker_parameters(seeker) | {"row_limit": query.limit + 1}
    if query.cursor:
        score, posted_at, posting_id = decode_cursor(query.cursor, (float, datetime, UUID))
        parameters.update(cursor_score=score, cursor_posted_at=posted_at, cursor_id=posting_id)

    # Tiers overlap, so a posting can be read more than once.
    rows_by_id = {}
    for tier_index, tier in enumerate(TIERS):
        statement = build_ranking_statement(tier_index, signature, bool(query.cursor))
        for row in await session.execute(statement, parameters):
            rows_by_id[row.id] = row
        page_rows = sorted(rows_by_id.values(), key=get_sort_key, reverse=True)[: query.limit]
        has_next_page = len(rows_by_id) > query.limit
        if has_next_page and page_rows[-1].score > tier.max_excluded_score:
            break

    return Page[ScoredPosting](
        items=[build_scored_posting(row, seeker.skill_mask) for row in page_rows],
        next_cursor=encode_cursor(get_sort_key(page_rows[-1])) if has_next_page else None,
    )
