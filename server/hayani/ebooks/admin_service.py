"""Edits picks and reports how readers use them."""

from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from hayani.core.clock import get_current_time
from hayani.core.database import get_existing_row
from hayani.core.errors import InvalidFieldError, NotFoundError
from hayani.core.pagination import Page, fetch_page
from hayani.ebooks.admin_schemas import AdminEbook, AdminEbookQuery, EbookRequest, EbookStatistics
from hayani.ebooks.errors import EbookNotDraftError
from hayani.ebooks.models import (
    IS_PUBLISHED,
    BrokenLinkReport,
    EbookPick,
    EbookStatus,
    ReadingListEntry,
)
from hayani.media.models import MediaPurpose
from hayani.media.service import require_owned_media

IS_REPORTED = EbookPick.id.in_(select(BrokenLinkReport.ebook_id))
EBOOKS_WITH_COUNTS = select(
    EbookPick,
    select(func.count()).where(ReadingListEntry.ebook_id == EbookPick.id).scalar_subquery(),
    select(func.count()).where(BrokenLinkReport.ebook_id == EbookPick.id).scalar_subquery(),
)


def build_admin_ebook(ebook: EbookPick, save_count: int, report_count: int) -> AdminEbook:
    return AdminEbook(
        ebook=ebook, open_count=ebook.open_count, save_count=save_count, report_count=report_count
    )


async def list_ebooks(session: AsyncSession, query: AdminEbookQuery) -> Page[AdminEbook]:
    statement = EBOOKS_WITH_COUNTS.where(EbookPick.build_search_condition(query.search))
    if query.status:
        statement = statement.where(EbookPick.status == query.status)
    if query.is_reported:
        statement = statement.where(IS_REPORTED)
    sort_keys = [EbookPick.created_at, EbookPick.id]
    page = await fetch_page(session, statement, query, sort_keys=sort_keys)
    return Page(items=[build_admin_ebook(*row) for row in page.items], next_cursor=page.next_cursor)


async def get_admin_ebook(session: AsyncSession, ebook_id: UUID) -> AdminEbook:
    row = (await session.execute(EBOOKS_WITH_COUNTS.where(EbookPick.id == ebook_id))).first()
    if row is None:
        raise NotFoundError(f"ebook_id={ebook_id} not found")
    return build_admin_ebook(*row)


async def get_statistics(session: AsyncSession) -> EbookStatistics:
    result = await session.execute(
        select(
            func.count().filter(IS_PUBLISHED).label("published_count"),
            func.coalesce(func.sum(EbookPick.open_count), 0).label("open_count"),
            select(func.count()).select_from(ReadingListEntry).label("save_count"),
        )
    )
    return EbookStatistics.model_validate(result.one())


def apply_request(ebook: EbookPick, request: EbookRequest) -> None:
    if bool(request.recommender) != bool(request.recommendation):
        empty_field = "recommendation" if request.recommender else "recommender"
        raise InvalidFieldError(empty_field, "incomplete_recommendation")
    for name, value in request.model_dump(exclude={"is_published"}, by_alias=False).items():
        setattr(ebook, name, value)
    if request.is_published:
        ebook.status = EbookStatus.PUBLISHED
        ebook.published_at = ebook.published_at or get_current_time()
    else:
        ebook.status = EbookStatus.UNPUBLISHED if ebook.published_at else EbookStatus.DRAFT
    ebook.update_search_text()


async def save_ebook(
    session: AsyncSession, ebook: EbookPick, request: EbookRequest, *, admin_id: UUID
) -> AdminEbook:
    if request.cover_key and request.cover_key != ebook.cover_key:
        await require_owned_media(
            session,
            [request.cover_key],
            owner_id=admin_id,
            purpose=MediaPurpose.COVER,
            field_path="coverKey",
        )
    apply_request(ebook, request)
    session.add(ebook)
    await session.flush()
    return await get_admin_ebook(session, ebook.id)


async def lock_ebook(session: AsyncSession, ebook_id: UUID) -> EbookPick:
    return await get_existing_row(session, EbookPick, ebook_id, with_for_update={"of": EbookPick})


async def resolve_link_reports(session: AsyncSession, ebook_id: UUID) -> None:
    await session.execute(delete(BrokenLinkReport).filter_by(ebook_id=ebook_id))


async def update_ebook(
    session: AsyncSession, ebook_id: UUID, request: EbookRequest, *, admin_id: UUID
) -> AdminEbook:
    ebook = await lock_ebook(session, ebook_id)
    if request.url != ebook.url:
        await resolve_link_reports(session, ebook_id)
    return await save_ebook(session, ebook, request, admin_id=admin_id)


async def delete_draft(session: AsyncSession, ebook_id: UUID) -> None:
    """Delete a book that was never published, which therefore has no reader's notes."""
    ebook = await lock_ebook(session, ebook_id)
    if ebook.status != EbookStatus.DRAFT:
        raise EbookNotDraftError(f"status={ebook.status}; expected draft")
    await session.delete(ebook)
