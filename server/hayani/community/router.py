"""Routes of posts, likes and comments."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from hayani.auth.dependencies import CurrentUser
from hayani.community import board, comments, posts
from hayani.community.dependencies import SubmittingUser, UnsuspendedUser
from hayani.community.schemas import (
    BoardQuery,
    CommentRequest,
    CommentResponse,
    LikeState,
    NewPostRequest,
    PostContent,
    PostDetail,
    PostSummary,
)
from hayani.core.database import DatabaseSession
from hayani.core.pagination import Page, PageQuery

router = APIRouter()


@router.get("/posts", tags=["posts", "blocks", "user"])
async def list_posts(
    query: Annotated[BoardQuery, Query()], user: CurrentUser, session: DatabaseSession
) -> Page[PostSummary]:
    return await board.list_posts(session, query, user)


@router.post("/posts", status_code=201, tags=["posts"])
async def create_post(
    request: NewPostRequest, user: SubmittingUser, session: DatabaseSession
) -> PostDetail:
    post_id = await posts.create_post(session, request, user)
    return await board.get_post_detail(session, post_id, user)


@router.get("/posts/{post_id}", tags=["posts", "comments", "blocks"])
async def get_post(post_id: UUID, user: CurrentUser, session: DatabaseSession) -> PostDetail:
    return await board.get_post_detail(session, post_id, user)


@router.put("/posts/{post_id}", tags=["posts"])
async def update_post(
    post_id: UUID, request: PostContent, user: UnsuspendedUser, session: DatabaseSession
) -> PostDetail:
    await posts.update_post(session, post_id, request, user)
    return await board.get_post_detail(session, post_id, user)


@router.delete("/posts/{post_id}", status_code=204, tags=["posts"])
async def delete_post(post_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    await posts.delete_post(session, post_id, user)


# The like routes have no tag: the app writes their result into its cache instead of refetching.
@router.put("/posts/{post_id}/like")
async def like_post(post_id: UUID, user: UnsuspendedUser, session: DatabaseSession) -> LikeState:
    return await posts.set_like(session, post_id, user, is_liked=True)


@router.delete("/posts/{post_id}/like")
async def unlike_post(post_id: UUID, user: UnsuspendedUser, session: DatabaseSession) -> LikeState:
    return await posts.set_like(session, post_id, user, is_liked=False)


@router.get("/posts/{post_id}/comments", tags=["comments", "blocks"])
async def list_comments(
    post_id: UUID, query: Annotated[PageQuery, Query()], user: CurrentUser, session: DatabaseSession
) -> Page[CommentResponse]:
    """List comments, oldest first."""
    return await comments.list_comments(session, post_id, query, user)


@router.post("/posts/{post_id}/comments", status_code=201, tags=["comments"])
async def create_comment(
    post_id: UUID, request: CommentRequest, user: SubmittingUser, session: DatabaseSession
) -> CommentResponse:
    return await comments.create_comment(session, post_id, request, user)


@router.delete("/comments/{comment_id}", status_code=204, tags=["comments"])
async def delete_comment(comment_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    await comments.delete_comment(session, comment_id, user)
