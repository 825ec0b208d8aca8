"""Policy note routes for admins, which include drafts."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from hayani.auth.dependencies import CurrentAdmin
from hayani.core.database import DatabaseSession
from hayani.core.pagination import Page, PageQuery
from hayani.policies import service
from hayani.policies.models import PolicyNote
from hayani.policies.schemas import PolicyNoteDetail, PolicyNoteRequest, PolicyNoteSummary

router = APIRouter(prefix="/admin/policy-notes", tags=["admin", "policies"])


@router.get("")
async def list_admin_policy_notes(
    query: Annotated[PageQuery, Query()], _: CurrentAdmin, session: DatabaseSession
) -> Page[PolicyNoteSummary]:
    return await service.list_notes(session, query, include_drafts=True)


@router.post("", status_code=201, response_model=PolicyNoteDetail)
async def create_policy_note(
    request: PolicyNoteRequest, _: CurrentAdmin, session: DatabaseSession
) -> PolicyNote:
    return await service.save_note(session, PolicyNote(), request)


@router.get("/{note_id}", response_model=PolicyNoteDetail)
async def get_admin_policy_note(
    note_id: UUID, _: CurrentAdmin, session: DatabaseSession
) -> PolicyNote:
    return await service.get_note(session, note_id, include_drafts=True)


@router.put("/{note_id}", response_model=PolicyNoteDetail)
async def update_policy_note(
    note_id: UUID, request: PolicyNoteRequest, _: CurrentAdmin, session: DatabaseSession
) -> PolicyNote:
    note = await service.get_note(session, note_id, include_drafts=True)
    return await service.save_note(session, note, request)


@router.delete("/{note_id}", status_code=204)
async def delete_policy_note(note_id: UUID, _: CurrentAdmin, session: DatabaseSession) -> None:
    await session.delete(await service.get_note(session, note_id, include_drafts=True))
