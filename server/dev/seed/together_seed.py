"""Seeds model-written threads, open reports, a suspension and the test logins' inboxes."""

import json
from datetime import timedelta
from pathlib import Path
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.accounts import SeededAccounts, build_user
from dev.seed.inbox_builders import seed_inboxes
from hayani.community.models import Comment, Post, PostLike, PostStatus
from hayani.community.moderation import set_suspension
from hayani.community.moderation_models import ContentReport
from hayani.community.reports import REPORTS_TO_HIDE
from hayani.core.clock import get_current_time
from hayani.core.orm import JsonObject
from hayani.core.settings import Language
from hayani.users.models import Occupation, User

# An author is an index into the members, "seeker", or null for a deleted account.
THREADS = json.loads((Path(__file__).parent / "together_content.json").read_text(encoding="utf-8"))
MEMBER_COUNT = 25
OCCUPATIONS_BY_MEMBER_INDEX = {
    4: Occupation.ASSISTANT,
    7: Occupation.STUDENT,
    8: Occupation.COORDINATOR,
    9: Occupation.TECHNICIAN,
}


class ThreadBuilder:
    def __init__(self, members: list[User], seeker: User, locale: Language) -> None:
        self.members = members
        self.locale = locale
        self.author_ids = {None: None, "seeker": seeker.id}
        self.author_ids.update(enumerate(member.id for member in members))
        self.occupations_by_id = {user.id: user.occupation for user in (seeker, *members)}

    def build_post(self, thread: JsonObject) -> Post:
        is_hidden = len(thread.get("reports", [])) >= REPORTS_TO_HIDE
        author_id = self.author_ids[thread["author"]]
        post = Post(
            id=uuid4(),
            author_id=author_id,
            author_occupation=self.occupations_by_id[author_id] if author_id else None,
            client_id=uuid4().hex,
            status=PostStatus.UNDER_REVIEW if is_hidden else PostStatus.VISIBLE,
            like_count=thread["likeCount"],
            comment_count=len(thread["comments"]),
            created_at=get_current_time() - timedelta(minutes=thread["ageMinutes"]),
        )
        post.set_content(
            category=thread["category"],
            title=thread["title"][self.locale],
            body=thread["body"][self.locale],
        )
        return post

    def build_comments(self, post: Post, entries: list[JsonObject]) -> list[Comment]:
        interval = (get_current_time() - post.created_at) / (len(entries) + 1)
        return [
            Comment(
                id=uuid4(),
                post_id=post.id,
                author_id=self.author_ids[entry["author"]],
                client_id=uuid4().hex,
                body=entry[self.locale],
                created_at=post.created_at + interval * position,
            )
            for position, entry in enumerate(entries, start=1)
        ]

    def build_reports(
        self, entry: JsonObject, post: Post, comment: Comment | None = None
    ) -> list[ContentReport]:
        target = comment or post
        return [
            ContentReport(
                target_id=target.id,
                post_id=post.id,
                comment_id=comment.id if comment else None,
                reporter_id=reporter.id,
                reason=reason,
                created_at=target.created_at + timedelta(minutes=10),
            )
            for reporter, reason in zip(self.members, entry.get("reports", []), strict=False)
        ]

    async def insert_thread(self, session: AsyncSession, thread: JsonObject) -> None:
        post = self.build_post(thread)
        comments = self.build_comments(post, thread["comments"])
        likes = [
            PostLike(post_id=post.id, user_id=each.id) for each in self.members[: post.like_count]
        ]
        reports = self.build_reports(thread, post)
        for entry, comment in zip(thread["comments"], comments, strict=True):
            reports += self.build_reports(entry, post, comment)
        for rows in ([post], comments, likes, reports):
            session.add_all(rows)
            await session.flush()


async def seed_area(session: AsyncSession, accounts: SeededAccounts, locale: Language) -> None:
    members = [
        build_user(locale, occupation=OCCUPATIONS_BY_MEMBER_INDEX.get(index, Occupation.HYGIENIST))
        for index in range(MEMBER_COUNT)
    ]
    session.add_all(members)
    await session.flush()
    builder = ThreadBuilder(members, accounts.seeker, locale)
    for thread in THREADS:
        await builder.insert_thread(session, thread)
    await set_suspension(session, members[-1].id, accounts.admin, is_suspended=True)
    await seed_inboxes(session, accounts)
