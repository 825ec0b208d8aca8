"""Published policy notes."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from hayani.auth.dependencies import CurrentUser
from hayani.core.database import DatabaseSession
from hayani.core.pagination import Page, PageQuery
from hayani.policies import service
from hayani.policies.models import PolicyNote
from hayani.policies.schemas import PolicyNoteDetail, PolicyNoteSummary

router = APIRouter(prefix="/policy-notes", tags=["policies"])


@router.get("")
async def list_policy_notes(
    query: Annotated[PageQuery, Query()], _: CurrentUser, session: DatabaseSession
) -> Page[PolicyNoteSummary]:
    """List notes by effective date, latest first."""
    return await service.list_notes(session, query, include_drafts=False)


@router.get("/{note_id}", response_model=PolicyNoteDetail)
async def get_policy_note(note_id: UUID, _: CurrentUser, session: DatabaseSession) -> PolicyNote:
    return await service.get_note(session, note_id, include_drafts=False)
