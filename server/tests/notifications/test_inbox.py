import pytest

from hayani.core.clock import get_current_time
from hayani.notifications.models import Notification
from hayani.notifications.retention_tasks import INBOX_RETENTION, delete_expired_notification_data
from tests.support.community import fetch_items
from tests.support.database import fetch_rows, update_row
from tests.support.notifications import send_notification, update_toggles
from tests.support.users import build_auth_headers, create_user


async def get_unread_count(client, user):
    response = await client.get("/notifications/unread-count", headers=build_auth_headers(user))
    return response.json()["unreadCount"]


async def list_kinds(client, user):
    return [item["kind"] for item in await fetch_items(client, user, "/notifications")]


async def create_user_with_two_items():
    user = await create_user()
    await send_notification(user, "terms_changed")
    await send_notification(user, "posting_closed")
    return user


async def test_inbox_lists_the_callers_items_newest_first(client):
    user = await create_user_with_two_items()
    await send_notification(await create_user())

    assert await list_kinds(client, user) == ["posting_closed", "terms_changed"]


async def test_reading_one_item_leaves_the_other_unread(client):
    user = await create_user_with_two_items()
    item, _ = await fetch_items(client, user, "/notifications")

    await client.post(f"/notifications/{item['id']}/read", headers=build_auth_headers(user))

    assert await get_unread_count(client, user) == 1


async def test_reading_a_target_leaves_items_about_other_targets_unread(client):
    user = await create_user_with_two_items()
    item, _ = await fetch_items(client, user, "/notifications")

    await client.post(
        f"/notifications/targets/{item['targetId']}/read", headers=build_auth_headers(user)
    )

    assert await get_unread_count(client, user) == 1


async def test_another_user_cannot_mark_an_item_read(client):
    user, other_user = await create_user_with_two_items(), await create_user()
    item, _ = await fetch_items(client, user, "/notifications")

    await client.post(f"/notifications/{item['id']}/read", headers=build_auth_headers(other_user))

    assert await get_unread_count(client, user) == 2


async def test_mark_all_read_affects_only_the_caller(client):
    users = [await create_user_with_two_items(), await create_user_with_two_items()]

    await client.post("/notifications/read", headers=build_auth_headers(users[0]))

    assert [await get_unread_count(client, user) for user in users] == [0, 2]


async def test_toggle_update_keeps_the_other_toggles(client):
    user = await create_user()
    await update_toggles(client, user, push=False)

    response = await update_toggles(client, user, comments=False)

    assert response.json() == {
        "push": False,
        "applicationUpdates": True,
        "comments": False,
        "email": True,
    }


@pytest.mark.parametrize(
    ("toggle", "expected_kinds"),
    [
        ("applicationUpdates", ["post_removed", "new_comment"]),
        ("comments", ["post_removed", "application_status"]),
    ],
)
async def test_topic_toggle_silences_only_its_kinds(client, toggle, expected_kinds):
    user = await create_user()
    await update_toggles(client, user, **{toggle: False})

    for kind in ["application_status", "new_comment", "post_removed"]:
        await send_notification(user, kind)

    assert await list_kinds(client, user) == expected_kinds


async def test_item_past_the_retention_period_is_deleted(client):
    user = await create_user_with_two_items()
    [old_item] = await fetch_rows(Notification, kind="terms_changed")
    await update_row(old_item, created_at=get_current_time() - INBOX_RETENTION)

    await delete_expired_notification_data()

    assert await list_kinds(client, user) == ["posting_closed"]
