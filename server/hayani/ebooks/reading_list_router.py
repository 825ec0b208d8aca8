"""Routes of the caller's reading list. Each PUT adds the book to the list if it is absent."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from hayani.auth.dependencies import CurrentUser
from hayani.core.database import DatabaseSession
from hayani.core.schemas import ClientId
from hayani.ebooks import reading_list
from hayani.ebooks.models import ReadingListEntry, ReadingNote
from hayani.ebooks.schemas import (
    EbookRatingRequest,
    ReadingList,
    ReadingNoteList,
    ReadingNoteRequest,
    ReadingNoteResponse,
    ReadingProgressRequest,
    ReadingStatusRequest,
)

router = APIRouter(prefix="/reading-list", tags=["readingList"])


async def provide_entry(
    ebook_id: UUID, user: CurrentUser, session: DatabaseSession
) -> ReadingListEntry:
    return await reading_list.lock_or_create_entry(session, ebook_id, user_id=user.id)


LockedEntry = Annotated[ReadingListEntry, Depends(provide_entry)]


@router.get("", tags=["ebooks"])
async def get_reading_list(user: CurrentUser, session: DatabaseSession) -> ReadingList:
    """Return the whole list, most recently changed first."""
    return ReadingList(items=await reading_list.list_entries(session, user.id))


@router.put("/{ebook_id}/status", status_code=204)
async def set_reading_status(request: ReadingStatusRequest, entry: LockedEntry) -> None:
    reading_list.set_status(entry, request.status)


@router.put("/{ebook_id}/progress", status_code=204)
async def set_reading_progress(request: ReadingProgressRequest, entry: LockedEntry) -> None:
    """Set status to finished at 100 percent, and to reading below that."""
    reading_list.set_progress(entry, request.progress_percent)


@router.put("/{ebook_id}/rating", status_code=204, tags=["ebooks"])
async def rate_ebook(request: EbookRatingRequest, entry: LockedEntry) -> None:
    reading_list.set_rating(entry, request.rating)


@router.delete("/{ebook_id}", status_code=204, tags=["ebooks"])
async def remove_from_reading_list(
    ebook_id: UUID, user: CurrentUser, session: DatabaseSession
) -> None:
    """Delete the entry with its progress, rating and notes."""
    await reading_list.remove_entry(session, ebook_id, user_id=user.id)


@router.get("/{ebook_id}/notes")
async def list_reading_notes(
    ebook_id: UUID, user: CurrentUser, session: DatabaseSession
) -> ReadingNoteList:
    return ReadingNoteList(items=await reading_list.list_notes(session, ebook_id, user_id=user.id))


@router.put("/{ebook_id}/notes/{note_id}", response_model=ReadingNoteResponse)
async def save_reading_note(
    note_id: ClientId, request: ReadingNoteRequest, entry: LockedEntry, session: DatabaseSession
) -> ReadingNote:
    return await reading_list.save_note(session, entry, note_id, request)


@router.delete("/{ebook_id}/notes/{note_id}", status_code=204)
async def delete_reading_note(
    ebook_id: UUID, note_id: ClientId, user: CurrentUser, session: DatabaseSession
) -> None:
    await reading_list.delete_note(session, ebook_id, note_id, user_id=user.id)
