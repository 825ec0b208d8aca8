"""Routes with which a member reports content and blocks authors."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from hayani.auth.dependencies import CurrentUser
from hayani.community import blocks, reports
from hayani.community.dependencies import SubmittingUser
from hayani.community.schemas import BlockedUser, ContentReference, ContentReportRequest
from hayani.core.database import DatabaseSession
from hayani.core.pagination import Page, PageQuery

router = APIRouter()


@router.post("/reports", status_code=204, tags=["moderation"])
async def report_content(
    request: ContentReportRequest, user: SubmittingUser, session: DatabaseSession
) -> None:
    await reports.create_report(session, request, user)


@router.get("/blocks", tags=["blocks"])
async def list_blocked_users(
    query: Annotated[PageQuery, Query()], user: CurrentUser, session: DatabaseSession
) -> Page[BlockedUser]:
    return await blocks.list_blocked_users(session, query, user)


@router.post("/blocks", status_code=204, tags=["blocks"])
async def block_author(
    request: ContentReference, user: CurrentUser, session: DatabaseSession
) -> None:
    """Block the author of a post or comment."""
    await blocks.block_author(session, request, user)


@router.delete("/blocks/{block_id}", status_code=204, tags=["blocks"])
async def unblock_user(block_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    await blocks.delete_block(session, block_id, user)
