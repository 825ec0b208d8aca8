"""Library routes for every signed-in user."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from hayani.auth.dependencies import CurrentUser
from hayani.core.database import DatabaseSession
from hayani.core.pagination import Page
from hayani.ebooks import curation, library, service
from hayani.ebooks.schemas import (
    Ebook,
    EbookCollectionResponse,
    EbookDetail,
    EbookLibrary,
    EbookQuery,
)
from hayani.locations.service import record_location_use
from hayani.users.models import Role

router = APIRouter()


@router.get("/ebook-library", tags=["ebooks", "readingList", "resume", "user"])
async def get_ebook_library(user: CurrentUser, session: DatabaseSession) -> EbookLibrary:
    """Return the featured pick, the caller's recommendations and the start of each collection."""
    # Skill gaps come from nearby postings, and a recruiter gets none.
    if user.role != Role.RECRUITER:
        await record_location_use(session, user)
    return await library.get_library(session, user)


@router.get("/ebook-collections/{collection_id}", tags=["ebooks"])
async def get_ebook_collection(
    collection_id: UUID, _: CurrentUser, session: DatabaseSession
) -> EbookCollectionResponse:
    return await curation.get_published_collection(session, collection_id)


@router.get("/ebooks", tags=["ebooks"])
async def list_ebooks(
    query: Annotated[EbookQuery, Query()], _: CurrentUser, session: DatabaseSession
) -> Page[Ebook]:
    """List published books, newest first."""
    return await service.list_ebooks(session, query)


@router.get("/ebooks/{ebook_id}", tags=["ebooks"])
async def get_ebook(ebook_id: UUID, user: CurrentUser, session: DatabaseSession) -> EbookDetail:
    return await service.get_ebook_detail(session, ebook_id, user_id=user.id)


@router.post("/ebooks/{ebook_id}/opens", status_code=204)
async def record_ebook_open(ebook_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    await service.record_open(session, ebook_id, user_id=user.id)


@router.put("/ebooks/{ebook_id}/link-report", status_code=204)
async def report_broken_link(ebook_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    await service.report_broken_link(session, ebook_id, user_id=user.id)
