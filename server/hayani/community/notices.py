"""Inbox notifications about a post or a comment."""

from sqlalchemy.ext.asyncio import AsyncSession

from hayani.community.access import Target
from hayani.notifications.models import NotificationKind
from hayani.notifications.service import notify_user


async def notify_author(session: AsyncSession, target: Target, kind: NotificationKind) -> None:
    if author_id := target.content.author_id:
        parameters = {"postTitle": target.post.title}
        await notify_user(session, author_id, kind, target_id=target.post.id, parameters=parameters)
