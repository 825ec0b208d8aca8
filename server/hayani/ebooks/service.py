"""Finds the books that a reader may see, and records opens and broken links."""

from uuid import UUID

from sqlalchemy import exists, or_, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hayani.core.errors import NotFoundError
from hayani.core.pagination import Page, fetch_page
from hayani.ebooks.models import IS_PUBLISHED, BrokenLinkReport, EbookPick, ReadingListEntry
from hayani.ebooks.schemas import Ebook, EbookDetail, EbookQuery

RELATED_EBOOK_COUNT = 6


async def list_ebooks(session: AsyncSession, query: EbookQuery) -> Page[Ebook]:
    filters = query.model_dump(
        include={"topic", "level", "language", "is_free"}, exclude_none=True, by_alias=False
    )
    statement = (
        select(EbookPick)
        .filter_by(**filters)
        .where(IS_PUBLISHED, EbookPick.build_search_condition(query.search))
    )
    sort_keys = [EbookPick.published_at, EbookPick.id]
    return await fetch_page(session, statement, query, sort_keys=sort_keys)


async def get_visible_ebook(session: AsyncSession, ebook_id: UUID, *, user_id: UUID) -> EbookPick:
    """Return the book if it is published or on the reading list of user_id."""
    is_saved = exists().where(
        ReadingListEntry.user_id == user_id, ReadingListEntry.ebook_id == ebook_id
    )
    ebook = await session.scalar(
        select(EbookPick).where(EbookPick.id == ebook_id, or_(IS_PUBLISHED, is_saved))
    )
    if ebook is None:
        raise NotFoundError(f"ebook_id={ebook_id} not found for user_id={user_id}")
    return ebook


async def get_ebook_detail(session: AsyncSession, ebook_id: UUID, *, user_id: UUID) -> EbookDetail:
    ebook = await get_visible_ebook(session, ebook_id, user_id=user_id)
    has_same_topic = EbookPick.topic == ebook.topic
    related_ebooks = await session.scalars(
        select(EbookPick)
        .where(IS_PUBLISHED, EbookPick.id != ebook.id)
        .where(or_(has_same_topic, EbookPick.skills.overlap(ebook.skills)))
        .order_by(has_same_topic.desc(), EbookPick.level != ebook.level)
        .order_by(EbookPick.published_at.desc(), EbookPick.id)
        .limit(RELATED_EBOOK_COUNT)
    )
    return EbookDetail(ebook=ebook, related_ebooks=related_ebooks.all())


async def record_open(session: AsyncSession, ebook_id: UUID, *, user_id: UUID) -> None:
    await get_visible_ebook(session, ebook_id, user_id=user_id)
    await session.execute(
        update(EbookPick).filter_by(id=ebook_id).values(open_count=EbookPick.open_count + 1)
    )


async def report_broken_link(session: AsyncSession, ebook_id: UUID, *, user_id: UUID) -> None:
    await get_visible_ebook(session, ebook_id, user_id=user_id)
    await session.execute(
        insert(BrokenLinkReport).values(ebook_id=ebook_id, user_id=user_id).on_conflict_do_nothing()
    )
