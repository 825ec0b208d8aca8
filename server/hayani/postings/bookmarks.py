"""A seeker's saved postings."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hayani.core.pagination import Page, PageQuery, fetch_page
from hayani.postings.errors import SavedPostingLimitError
from hayani.postings.models import SavedPosting
from hayani.postings.schemas import ScoredPosting
from hayani.postings.service import get_posting
from hayani.postings.summaries import load_scored_postings
from hayani.users.models import User

# Bounds the id list that the app loads to draw its bookmark icons.
MAX_SAVED_POSTINGS = 500


async def list_saved_posting_ids(session: AsyncSession, seeker_id: UUID) -> list[UUID]:
    return list(await session.scalars(select(SavedPosting.posting_id).filter_by(user_id=seeker_id)))


async def list_saved_postings(
    session: AsyncSession, seeker: User, query: PageQuery
) -> Page[ScoredPosting]:
    statement = select(SavedPosting.posting_id).filter_by(user_id=seeker.id)
    sort_keys = [SavedPosting.created_at, SavedPosting.posting_id]
    page = await fetch_page(session, statement, query, sort_keys=sort_keys)
    items = await load_scored_postings(session, page.items, seeker)
    return Page(items=items, next_cursor=page.next_cursor)


async def save_posting(session: AsyncSession, posting_id: UUID, *, seeker_id: UUID) -> None:
    await get_posting(session, posting_id)
    saved_ids = await list_saved_posting_ids(session, seeker_id)
    if posting_id not in saved_ids and len(saved_ids) >= MAX_SAVED_POSTINGS:
        raise SavedPostingLimitError(f"A seeker can save at most {MAX_SAVED_POSTINGS} postings")
    statement = insert(SavedPosting).values(user_id=seeker_id, posting_id=posting_id)
    await session.execute(statement.on_conflict_do_nothing())


async def unsave_posting(session: AsyncSession, posting_id: UUID, *, seeker_id: UUID) -> None:
    await session.execute(delete(SavedPosting).filter_by(user_id=seeker_id, posting_id=posting_id))
