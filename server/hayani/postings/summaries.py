"""Builds the list item that every seeker-facing posting list returns."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, select
from sqlalchemy.ext.asyncio import AsyncSession

from hayani.core.orm import build_membership_condition
from hayani.postings.models import Posting
from hayani.postings.schemas import PostingSummary, ScoredPosting
from hayani.postings.scoring import SCORE, build_seeker_parameters
from hayani.skills.service import filter_tags_by_mask
from hayani.users.models import User

SUMMARY_COLUMNS = [Posting.__table__.c[name] for name in PostingSummary.model_fields]
SCORED_COLUMN_NAMES = [*PostingSummary.model_fields, "score"]

SCORED_POSTINGS_STATEMENT = select(*SUMMARY_COLUMNS, SCORE.label("score")).where(
    build_membership_condition(Posting.id, "posting_ids")
)


def build_scored_posting(row: Row[*tuple[Any, ...]], skill_mask: int) -> ScoredPosting:
    values = dict(zip(SCORED_COLUMN_NAMES, row, strict=True))
    return ScoredPosting(**values, matched_tags=filter_tags_by_mask(values["tags"], skill_mask))


async def load_scored_postings(
    session: AsyncSession, posting_ids: Sequence[UUID], seeker: User
) -> list[ScoredPosting]:
    """Return the postings in the order of posting_ids, scored for seeker."""
    parameters = build_seeker_parameters(seeker) | {"posting_ids": list(posting_ids)}
    rows = await session.execute(SCORED_POSTINGS_STATEMENT, parameters)
    postings_by_id = {row.id: build_scored_posting(row, seeker.skill_mask) for row in rows}
    return [postings_by_id[posting_id] for posting_id in posting_ids]
