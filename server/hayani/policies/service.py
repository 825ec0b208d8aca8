from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from hayani.core.clock import get_current_time
from hayani.core.errors import NotFoundError
from hayani.core.pagination import Page, PageQuery, fetch_page
from hayani.policies.models import PolicyNote
from hayani.policies.schemas import PolicyNoteRequest, PolicyNoteSummary


def select_notes(*, include_drafts: bool) -> Select[PolicyNote]:
    statement = select(PolicyNote)
    return statement if include_drafts else statement.where(PolicyNote.published_at.is_not(None))


async def list_notes(
    session: AsyncSession, query: PageQuery, *, include_drafts: bool
) -> Page[PolicyNoteSummary]:
    statement = select_notes(include_drafts=include_drafts)
    sort_keys = [PolicyNote.effective_from, PolicyNote.id]
    return await fetch_page(session, statement, query, sort_keys=sort_keys)


async def get_note(session: AsyncSession, note_id: UUID, *, include_drafts: bool) -> PolicyNote:
    note = await session.scalar(select_notes(include_drafts=include_drafts).filter_by(id=note_id))
    if note is None:
        raise NotFoundError(f"note_id={note_id} not found")
    return note


async def save_note(
    session: AsyncSession, note: PolicyNote, request: PolicyNoteRequest
) -> PolicyNote:
    """Apply request to a new or stored note. Editing a published note keeps published_at."""
    for name, value in request.model_dump(by_alias=False, exclude={"is_published"}).items():
        setattr(note, name, value)
    note.published_at = (note.published_at or get_current_time()) if request.is_published else None
    session.add(note)
    await session.flush()
    return note
