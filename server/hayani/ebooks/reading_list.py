"""A reader's saved books, with their progress, rating and private notes."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hayani.core.clock import get_current_time
from hayani.ebooks.errors import EbookNotFinishedError, ReadingListFullError, ReadingNoteLimitError
from hayani.ebooks.models import EbookPick, ReadingListEntry, ReadingNote, ReadingStatus
from hayani.ebooks.schemas import ReadingListItem, ReadingNoteRequest
from hayani.ebooks.service import get_visible_ebook

# The app caches the list, and each book's notes, as single responses.
MAX_ENTRY_COUNT = 200
MAX_NOTES_PER_EBOOK = 300


async def list_entries(session: AsyncSession, user_id: UUID) -> list[ReadingListItem]:
    note_count = (
        select(func.count())
        .where(ReadingNote.user_id == user_id, ReadingNote.ebook_id == EbookPick.id)
        .scalar_subquery()
    )
    rows = await session.execute(
        select(ReadingListEntry, EbookPick, note_count)
        .join_from(ReadingListEntry, EbookPick)
        .where(ReadingListEntry.user_id == user_id)
        .order_by(ReadingListEntry.updated_at.desc())
    )
    return [
        ReadingListItem(
            ebook=ebook,
            status=entry.status,
            progress_percent=entry.progress_percent,
            rating=entry.rating,
            note_count=count,
            finished_at=entry.finished_at,
            updated_at=entry.updated_at,
        )
        for entry, ebook, count in rows
    ]


async def lock_or_create_entry(
    session: AsyncSession, ebook_id: UUID, *, user_id: UUID
) -> ReadingListEntry:
    """Return the entry with a row lock and a new updated_at. A new entry has status=reading."""
    await get_visible_ebook(session, ebook_id, user_id=user_id)
    count_statement = select(func.count()).where(ReadingListEntry.user_id == user_id)
    is_new = await session.get(ReadingListEntry, (user_id, ebook_id)) is None
    if is_new and (await session.scalars(count_statement)).one() >= MAX_ENTRY_COUNT:
        raise ReadingListFullError(f"user_id={user_id} has the limit of {MAX_ENTRY_COUNT} books")
    entries = await session.scalars(
        insert(ReadingListEntry)
        .values(user_id=user_id, ebook_id=ebook_id, status=ReadingStatus.READING)
        .on_conflict_do_update(
            index_elements=["user_id", "ebook_id"], set_={"updated_at": get_current_time()}
        )
        .returning(ReadingListEntry)
        .execution_options(populate_existing=True)
    )
    return entries.one()


def set_status(entry: ReadingListEntry, status: ReadingStatus) -> None:
    if status != entry.status:
        entry.status = status
        entry.finished_at = get_current_time() if status == ReadingStatus.FINISHED else None


def set_progress(entry: ReadingListEntry, progress_percent: int) -> None:
    if progress_percent == 100:
        set_status(entry, ReadingStatus.FINISHED)
    else:
        set_status(entry, ReadingStatus.READING)
        entry.partial_progress_percent = progress_percent


def set_rating(entry: ReadingListEntry, rating: int) -> None:
    if entry.status != ReadingStatus.FINISHED:
        raise EbookNotFinishedError(f"status={entry.status}; expected finished")
    entry.rating = rating


async def remove_entry(session: AsyncSession, ebook_id: UUID, *, user_id: UUID) -> None:
    await session.execute(delete(ReadingListEntry).filter_by(user_id=user_id, ebook_id=ebook_id))


async def list_notes(
    session: AsyncSession, ebook_id: UUID, *, user_id: UUID
) -> Sequence[ReadingNote]:
    statement = select(ReadingNote).filter_by(user_id=user_id, ebook_id=ebook_id)
    return (await session.scalars(statement.order_by(ReadingNote.created_at.desc()))).all()


async def save_note(
    session: AsyncSession, entry: ReadingListEntry, note_id: str, request: ReadingNoteRequest
) -> ReadingNote:
    notes = await list_notes(session, entry.ebook_id, user_id=entry.user_id)
    note = next((each for each in notes if each.id == note_id), None)
    if note is None:
        if len(notes) >= MAX_NOTES_PER_EBOOK:
            raise ReadingNoteLimitError(f"The limit is {MAX_NOTES_PER_EBOOK} notes per book")
        note = ReadingNote(user_id=entry.user_id, ebook_id=entry.ebook_id, id=note_id)
        session.add(note)
    note.text = request.text
    note.page = request.page
    await session.flush()
    return note


async def delete_note(
    session: AsyncSession, ebook_id: UUID, note_id: str, *, user_id: UUID
) -> None:
    if entry := await session.get(ReadingListEntry, (user_id, ebook_id), with_for_update=True):
        entry.updated_at = get_current_time()
    await session.execute(
        delete(ReadingNote).filter_by(user_id=user_id, ebook_id=ebook_id, id=note_id)
    )
