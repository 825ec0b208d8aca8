"""Derives the test logins' inbox items from the seeded applications and comments."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.accounts import SeededAccounts
from hayani.applications.models import Application
from hayani.applications.statuses import ApplicationStatus
from hayani.applications.transitions import select_applications
from hayani.community.models import Comment, Post
from hayani.notifications.models import Notification, NotificationKind
from hayani.postings.models import Posting


def build_status_item(application: Application) -> Notification:
    posting, status = application.posting, application.status
    return Notification(
        user_id=application.user_id,
        kind=NotificationKind.APPLICATION_STATUS,
        target_id=application.id,
        parameters={
            "clinicName": posting.clinic_name,
            "postingTitle": posting.title,
            "status": status,
        },
        created_at=application.updated_at,
        read_at=None if status == ApplicationStatus.INTERVIEW else application.updated_at,
    )


def build_applicant_item(application: Application) -> Notification:
    is_unopened = application.status == ApplicationStatus.SUBMITTED
    return Notification(
        user_id=application.posting.recruiter_id,
        kind=NotificationKind.NEW_APPLICANT,
        target_id=application.id,
        parameters={"postingTitle": application.posting.title},
        created_at=application.created_at,
        read_at=None if is_unopened else application.updated_at,
    )


def build_comment_item(post: Post, comment: Comment) -> Notification:
    return Notification(
        user_id=post.author_id,
        kind=NotificationKind.NEW_COMMENT,
        target_id=post.id,
        parameters={"postTitle": post.title},
        created_at=comment.created_at,
    )


async def seed_inboxes(session: AsyncSession, accounts: SeededAccounts) -> None:
    answered_applications = select_applications(Application.user_id == accounts.seeker.id).where(
        Application.status != ApplicationStatus.SUBMITTED
    )
    session.add_all(map(build_status_item, await session.scalars(answered_applications)))

    received_applications = select_applications(Posting.recruiter_id == accounts.recruiter.id)
    session.add_all(map(build_applicant_item, await session.scalars(received_applications)))

    comments = (
        select(Post, Comment).join_from(Post, Comment).where(Post.author_id == accounts.seeker.id)
    )
    session.add_all(build_comment_item(*row) for row in await session.execute(comments))
