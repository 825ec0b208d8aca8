"""Keeps a clinic from publishing again what an admin removed."""

from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from hayani.core.search import compact_text
from hayani.postings.errors import SameAsRemovedPostingError
from hayani.postings.management_schemas import PostingRequest, get_editable_values
from hayani.postings.models import Posting
from hayani.postings.report_models import PostingReport, PostingReportStatus


def normalize_content(source: Posting | PostingRequest) -> dict[str, Any]:
    """Return the editable values without the deadline, spacing, letter case and list order."""
    return get_editable_values(source) | {
        "title": compact_text(source.title),
        "description": compact_text(source.description),
        "tags": set(source.tags),
        "benefits": set(source.benefits),
        "closes_on": None,
    }


async def refuse_removed_content(
    session: AsyncSession, request: PostingRequest, *, clinic_id: UUID
) -> None:
    removed_postings = await session.scalars(
        select(Posting)
        .join(PostingReport)
        .where(Posting.clinic_id == clinic_id, PostingReport.status == PostingReportStatus.UPHELD)
    )
    for posting in removed_postings:
        if normalize_content(posting) == normalize_content(request):
            raise SameAsRemovedPostingError(
                f"The content equals that of posting_id={posting.id}, which an admin removed"
            )
