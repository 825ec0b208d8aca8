"""Moderation routes."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from hayani.auth.dependencies import CurrentAdmin
from hayani.community import moderation, moderation_lists
from hayani.community.moderation_schemas import (
    ContentDecisionRequest,
    ModeratedUser,
    ModerationRecordResponse,
    ReportedContent,
)
from hayani.core.database import DatabaseSession
from hayani.core.pagination import Page, PageQuery

router = APIRouter(prefix="/admin", tags=["admin", "moderation"])


@router.get("/reports")
async def list_reported_content(
    query: Annotated[PageQuery, Query()], _: CurrentAdmin, session: DatabaseSession
) -> Page[ReportedContent]:
    return await moderation_lists.list_reported_content(session, query)


@router.post("/reports/decisions", status_code=204, tags=["posts", "comments"])
async def decide_content_reports(
    request: ContentDecisionRequest, admin: CurrentAdmin, session: DatabaseSession
) -> None:
    """Uphold or dismiss all open reports of one post or comment."""
    await moderation.decide_reports(session, request, admin)


@router.post("/comments/{comment_id}/hide", status_code=204, tags=["comments"])
async def hide_comment(comment_id: UUID, admin: CurrentAdmin, session: DatabaseSession) -> None:
    await moderation.hide_comment(session, comment_id, admin)


@router.get("/suspensions")
async def list_suspended_users(
    query: Annotated[PageQuery, Query()], _: CurrentAdmin, session: DatabaseSession
) -> Page[ModeratedUser]:
    return await moderation_lists.list_suspended_users(session, query)


@router.put("/suspensions/{user_id}", status_code=204)
async def suspend_user(user_id: UUID, admin: CurrentAdmin, session: DatabaseSession) -> None:
    await moderation.set_suspension(session, user_id, admin, is_suspended=True)


@router.delete("/suspensions/{user_id}", status_code=204)
async def lift_suspension(user_id: UUID, admin: CurrentAdmin, session: DatabaseSession) -> None:
    await moderation.set_suspension(session, user_id, admin, is_suspended=False)


@router.get("/moderation-records")
async def list_moderation_records(
    query: Annotated[PageQuery, Query()], _: CurrentAdmin, session: DatabaseSession
) -> Page[ModerationRecordResponse]:
    return await moderation_lists.list_records(session, query)
