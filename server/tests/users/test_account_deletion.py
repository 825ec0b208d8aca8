import asyncio
from uuid import UUID, uuid4

import pytest
from sqlalchemy import text

from dev.seed.accounts import build_user
from dev.seed.runner import seed_database_once
from hayani.applications.models import Application
from hayani.community.models import Post
from hayani.core.database import open_transaction
from hayani.core.orm import Base
from hayani.core.settings import get_settings
from hayani.media.models import MediaFile
from hayani.media.storage import get_file_path
from hayani.notifications.models import OutgoingMail
from hayani.postings.models import Posting
from hayani.users.deletion_commands import delete_account_by_id
from hayani.users.models import Role, User
from hayani.users.tasks import delete_abandoned_accounts
from tests.support.career import (
    create_application,
    create_clinic,
    create_posting,
    create_seeker_with_resume,
)
from tests.support.database import fetch_rows, insert_row
from tests.support.media import encode_image, upload_file
from tests.support.users import build_auth_headers, create_admin, create_recruiter, create_user

# Rows that deliberately outlive their user. A table is added here only if its rows hold no
# personal data, or if deletion erases that data separately.
ANONYMISED_COLUMNS = {
    "clinics.recruiter_id",
    "comments.author_id",
    "content_reports.reporter_id",
    "media_files.owner_id",
    "moderation_records.admin_id",
    "moderation_records.author_id",
    "posting_reports.reporter_id",
    "postings.recruiter_id",
    "posts.author_id",
}
USER_COLUMN_SUFFIXES = ("user_id", "owner_id", "author_id", "reporter_id", "recruiter_id")


async def delete_account(client, user, **parameters):
    return await client.delete("/users/me", params=parameters, headers=build_auth_headers(user))


async def find_tables_containing(value):
    """Return the names of the tables that have value anywhere in a row, JSON included."""
    async with open_transaction() as session:
        return [
            name
            for name in Base.metadata.tables
            if await session.scalar(
                text(f"SELECT count(*) FROM {name} AS t WHERE strpos(t::text, :value) > 0"),
                {"value": str(value)},
            )
        ]


def list_columns():
    return [column for table in Base.metadata.tables.values() for column in table.columns]


def test_every_user_reference_cascades_or_is_deliberately_anonymised():
    delete_rules = {
        str(column): foreign_key.ondelete
        for column in list_columns()
        for foreign_key in column.foreign_keys
        if foreign_key.references(User.__table__) and foreign_key.ondelete != "CASCADE"
    }

    assert delete_rules == dict.fromkeys(ANONYMISED_COLUMNS, "SET NULL")


def test_every_user_column_has_a_foreign_key():
    user_columns = [each for each in list_columns() if each.name.endswith(USER_COLUMN_SUFFIXES)]

    assert [str(column) for column in user_columns if not column.foreign_keys] == []


async def test_no_table_mentions_a_deleted_test_login(database):
    await seed_database_once("en")

    for role in Role:
        [user] = await fetch_rows(User, email=f"{role}@example.com")
        assert "identities" in await find_tables_containing(user.id)

        await delete_account_by_id(user.id, delete_content=False)

        assert await find_tables_containing(user.id) == []
        assert await find_tables_containing(user.email) == [OutgoingMail.__tablename__]


async def test_resume_and_its_snapshots_are_erased(client):
    seeker = await create_seeker_with_resume(phone="010-0987-6543")
    await create_application(seeker)

    await delete_account(client, seeker)

    assert await find_tables_containing("010-0987-6543") == []


@pytest.mark.parametrize(
    ("role", "purpose"), [(Role.SEEKER, "photo"), (Role.RECRUITER, "certificate")]
)
async def test_uploads_are_removed_from_disk(client, role, purpose):
    user = await create_user(role=role)
    (await upload_file(client, user, encode_image(), purpose=purpose)).raise_for_status()

    await delete_account(client, user)

    assert await fetch_rows(MediaFile) == []
    assert list(get_settings().media_directory.glob("*/*")) == []


async def test_cover_outlives_its_uploader(client):
    admin = await create_admin()
    upload = await upload_file(client, admin, encode_image(), purpose="cover")

    (await delete_account(client, admin)).raise_for_status()

    assert get_file_path(UUID(upload.json()["key"])).exists()


async def test_upload_of_another_user_remains(client):
    upload = await upload_file(client, await create_user(), encode_image(), purpose="photo")

    (await delete_account(client, await create_user())).raise_for_status()

    assert get_file_path(UUID(upload.json()["key"])).exists()


@pytest.mark.parametrize(("delete_content", "expected_author_ids"), [(False, [None]), (True, [])])
async def test_posts_stay_anonymous_unless_deleted(client, delete_content, expected_author_ids):
    user = await create_user()
    post = {
        "clientId": str(user.id),
        "category": "lounge",
        "title": "First day",
        "body": "It went well.",
    }
    (await client.post("/posts", json=post, headers=build_auth_headers(user))).raise_for_status()

    await delete_account(client, user, deleteContent=delete_content)

    assert [post.author_id for post in await fetch_rows(Post)] == expected_author_ids


async def test_recruiters_postings_close_and_keep_their_applications(client):
    recruiter = await create_recruiter()
    await create_application(posting=await create_posting(await create_clinic(recruiter)))

    await delete_account(client, recruiter)

    assert [posting.status for posting in await fetch_rows(Posting)] == ["closed"]
    assert len(await fetch_rows(Application)) == 1


async def test_abandoned_sign_up_leaves_no_email_address(client):
    user = await create_user(onboarded_at=None, email="han@example.com")

    await delete_account(client, user)

    assert await find_tables_containing("han@example.com") == []


async def test_cleanup_deletes_only_unfinished_accounts_without_a_session(database):
    await insert_row(build_user("en", onboarded_at=None))
    kept_users = [await insert_row(build_user("en")), await create_user(onboarded_at=None)]

    await delete_abandoned_accounts()

    assert {user.id for user in await fetch_rows(User)} == {user.id for user in kept_users}


async def test_concurrent_deletions_queue_one_receipt(client):
    user = await create_user(email="han@example.com")

    await asyncio.gather(delete_account(client, user), delete_account(client, user))

    assert [mail.address for mail in await fetch_rows(OutgoingMail)] == ["han@example.com"]


async def test_deleted_account_is_reported_without_a_session(client):
    user = await create_user()

    await delete_account(client, user)

    assert (await client.get(f"/users/{user.id}/deletion")).json() == {"isDeleted": True}


async def test_unknown_account_is_not_reported_as_deleted(client):
    assert (await client.get(f"/users/{uuid4()}/deletion")).json() == {"isDeleted": False}
