"""Reads posts: the board's feeds, search and one post's detail."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Uuid, bindparam, exists, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle

from hayani.community import search
from hayani.community.access import AUTHOR_COLUMN, build_block_condition, build_visibility_condition
from hayani.community.models import Post, PostLike, PostStatus
from hayani.community.schemas import BoardFeed, BoardQuery, PostDetail
from hayani.core.clock import get_current_time
from hayani.core.errors import NotFoundError
from hayani.core.orm import build_membership_condition
from hayani.core.pagination import Page, fetch_page
from hayani.core.search import build_substring_condition, split_search_terms
from hayani.users.models import User

EXCERPT_LENGTH = 140
POPULAR_PERIOD = timedelta(days=14)
# The other feeds have few enough posts for a search to scan them all.
LARGE_FEEDS = {BoardFeed.LATEST, BoardFeed.OCCUPATION}


def build_readable_condition(viewer: User) -> ColumnElement[bool]:
    return build_visibility_condition(viewer) & ~build_block_condition(viewer.id, Post.author_id)


def select_posts(*extra_columns: Any) -> Select[Any]:
    """Select the PostSummary fields for the parameter viewer_id."""
    viewer_id = bindparam("viewer_id", type_=Uuid)
    summary: Bundle[Any] = Bundle(
        "post",
        Post.id,
        Post.category,
        Post.title,
        Post.status,
        Post.like_count,
        Post.comment_count,
        Post.created_at,
        AUTHOR_COLUMN,
        func.left(Post.body, EXCERPT_LENGTH).label("excerpt"),
        (Post.status != PostStatus.VISIBLE).label("hidden"),
        Post.author_id.is_not_distinct_from(viewer_id).label("is_own"),
        exists()
        .where(PostLike.post_id == Post.id, PostLike.user_id == viewer_id)
        .label("is_liked"),
        *extra_columns,
    )
    return select(summary).outerjoin_from(Post, User, User.id == Post.author_id)


SUMMARIES_STATEMENT = select_posts().where(build_membership_condition(Post.id, "post_ids"))
DETAIL_STATEMENT = select_posts(Post.body, Post.edited_at)


def build_feed_condition(feed: BoardFeed, viewer: User) -> ColumnElement[bool]:
    match feed:
        case BoardFeed.LATEST:
            return true()
        case BoardFeed.POPULAR:
            return Post.created_at > get_current_time() - POPULAR_PERIOD
        case BoardFeed.OCCUPATION:
            return Post.author_occupation == viewer.occupation
        case BoardFeed.MINE:
            return Post.author_id == viewer.id


async def list_post_ids(session: AsyncSession, query: BoardQuery, viewer: User) -> Page[UUID]:
    is_listed = build_readable_condition(viewer) & build_feed_condition(query.feed, viewer)
    if query.category:
        is_listed &= Post.category == query.category

    terms = split_search_terms(query.search)
    is_large_feed_search = terms and query.feed in LARGE_FEEDS
    if is_large_feed_search and not await search.are_matches_frequent(session, terms):
        columns = search.select_indexed_matches(is_listed, terms, query).c
        return await fetch_page(
            session, select(columns.id), query, sort_keys=[columns.created_at, columns.id]
        )

    sort_keys: list[Any] = [Post.created_at, Post.id]
    if query.feed == BoardFeed.POPULAR:
        sort_keys.insert(0, Post.like_count + Post.comment_count)
    statement = select(Post.id).where(is_listed, build_substring_condition(Post.search_text, terms))
    return await fetch_page(session, statement, query, sort_keys=sort_keys)


async def list_posts(session: AsyncSession, query: BoardQuery, viewer: User) -> Page[Any]:
    """Page the ids first, so that a sort of many candidates computes no author or excerpt."""
    page = await list_post_ids(session, query, viewer)
    parameters = {"viewer_id": viewer.id, "post_ids": page.items}
    posts = await session.scalars(SUMMARIES_STATEMENT, parameters)
    items = sorted(posts, key=lambda post: page.items.index(post.id))
    return Page(items=items, next_cursor=page.next_cursor)


async def get_post_detail(session: AsyncSession, post_id: UUID, viewer: User) -> PostDetail:
    statement = DETAIL_STATEMENT.where(Post.id == post_id, build_readable_condition(viewer))
    post = await session.scalar(statement, {"viewer_id": viewer.id})
    if post is None:
        raise NotFoundError(f"post_id={post_id} not found for the caller")
    return PostDetail.model_validate(post)
