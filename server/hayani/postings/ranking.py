"""Ranks open postings by score without scoring all of them.

The score is applied to widening candidate sets (tiers). A page is final once its lowest score is
strictly above the highest score that a posting outside the tier can have.
"""

import math
from datetime import datetime
from functools import lru_cache
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, Double, Select, bindparam, or_, select, true, tuple_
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
    Tier(or_(scoring.IS_IN_SEEKER_REGION, scoring.IS_IN_BOUNDING_BOX), scoring.TAG_WEIGHT),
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


async def rank_postings(
    session: AsyncSession, seeker: User, query: PostingQuery
) -> Page[ScoredPosting]:
    signature, parameters = parse_filters(query)
    parameters |= scoring.build_seeker_parameters(seeker) | {"row_limit": query.limit + 1}
    cursor_score = math.inf
    if query.cursor:
        cursor_score, posted_at, posting_id = decode_cursor(query.cursor, (float, datetime, UUID))
        parameters.update(
            cursor_score=cursor_score, cursor_posted_at=posted_at, cursor_id=posting_id
        )

    for tier_index, tier in enumerate(TIERS):
        if cursor_score <= tier.max_excluded_score:
            continue
        statement = build_ranking_statement(tier_index, signature, bool(query.cursor))
        rows = (await session.execute(statement, parameters)).all()
        page_rows = rows[: query.limit]
        has_next_page = len(rows) > query.limit
        if has_next_page and page_rows[-1].score > tier.max_excluded_score:
            break

    items = [build_scored_posting(row, seeker.skill_mask) for row in page_rows]
    next_cursor = None
    if has_next_page:
        next_cursor = encode_cursor([items[-1].score, items[-1].posted_at, items[-1].id])
    return Page[ScoredPosting](items=items, next_cursor=next_cursor)
