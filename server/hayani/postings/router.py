"""Posting routes for seekers."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from hayani.auth.dependencies import CurrentSeeker
from hayani.core.database import DatabaseSession
from hayani.core.pagination import Page, PageQuery
from hayani.locations.service import record_location_use
from hayani.postings import bookmarks, hidden_clinics, nearby, ranking, service
from hayani.postings.schemas import (
    HiddenClinicResponse,
    NearbyPostings,
    NearbyQuery,
    PostingDetail,
    PostingQuery,
    SavedPostingIds,
    ScoredPosting,
)

# The app refetches a query after any mutation that shares one of its tags.
SCORE_TAGS = ("postings", "resume", "user", "hiddenClinics")

router = APIRouter()


@router.get("/postings", tags=[*SCORE_TAGS])
async def list_postings(
    query: Annotated[PostingQuery, Query()], seeker: CurrentSeeker, session: DatabaseSession
) -> Page[ScoredPosting]:
    """List open postings by descending score, then newest first."""
    await record_location_use(session, seeker)
    return await ranking.rank_postings(session, seeker, query)


@router.get("/postings/nearby", tags=[*SCORE_TAGS])
async def find_nearby_postings(
    query: Annotated[NearbyQuery, Query()], seeker: CurrentSeeker, session: DatabaseSession
) -> NearbyPostings:
    await record_location_use(session, seeker, map_centre=query)
    return await nearby.find_nearby_postings(session, seeker, query)


@router.get("/postings/{posting_id}", tags=[*SCORE_TAGS, "applications"])
async def get_posting(
    posting_id: UUID, seeker: CurrentSeeker, session: DatabaseSession
) -> PostingDetail:
    await record_location_use(session, seeker)
    return await service.get_posting_detail(session, posting_id, seeker)


@router.get("/saved-postings", tags=[*SCORE_TAGS, "savedPostings"])
async def list_saved_postings(
    query: Annotated[PageQuery, Query()], seeker: CurrentSeeker, session: DatabaseSession
) -> Page[ScoredPosting]:
    await record_location_use(session, seeker)
    return await bookmarks.list_saved_postings(session, seeker, query)


@router.get("/saved-postings/ids", tags=["savedPostings"])
async def get_saved_posting_ids(seeker: CurrentSeeker, session: DatabaseSession) -> SavedPostingIds:
    return SavedPostingIds(posting_ids=await bookmarks.list_saved_posting_ids(session, seeker.id))


@router.put("/saved-postings/{posting_id}", status_code=204, tags=["savedPostings"])
async def save_posting(posting_id: UUID, seeker: CurrentSeeker, session: DatabaseSession) -> None:
    await bookmarks.save_posting(session, posting_id, seeker_id=seeker.id)


@router.delete("/saved-postings/{posting_id}", status_code=204, tags=["savedPostings"])
async def unsave_posting(posting_id: UUID, seeker: CurrentSeeker, session: DatabaseSession) -> None:
    await bookmarks.unsave_posting(session, posting_id, seeker_id=seeker.id)


@router.get("/hidden-clinics", tags=["hiddenClinics"])
async def list_hidden_clinics(
    query: Annotated[PageQuery, Query()], seeker: CurrentSeeker, session: DatabaseSession
) -> Page[HiddenClinicResponse]:
    return await hidden_clinics.list_hidden_clinics(session, query, seeker_id=seeker.id)


@router.put("/hidden-clinics/{clinic_id}", status_code=204, tags=["hiddenClinics"])
async def hide_clinic(clinic_id: UUID, seeker: CurrentSeeker, session: DatabaseSession) -> None:
    await hidden_clinics.hide_clinic(session, clinic_id, seeker_id=seeker.id)


@router.delete("/hidden-clinics/{clinic_id}", status_code=204, tags=["hiddenClinics"])
async def unhide_clinic(clinic_id: UUID, seeker: CurrentSeeker, session: DatabaseSession) -> None:
    await hidden_clinics.unhide_clinic(session, clinic_id, seeker_id=seeker.id)
