import pytest

from hayani.core.clock import get_current_time
from tests.support.community import (
    create_comment,
    create_post,
    fetch_items,
    list_titles,
    reload_post,
    report_as_new_users,
    submit_comment,
    submit_report,
)
from tests.support.users import build_auth_headers, create_admin, create_user


@pytest.fixture
async def admin(database):
    return await create_admin(nickname="moderator")


async def submit_decision(client, admin, target_id, action, target_type="post"):
    body = {"targetType": target_type, "targetId": str(target_id), "action": action}
    return await client.post(
        "/admin/reports/decisions", json=body, headers=build_auth_headers(admin)
    )


async def send_suspension(client, admin, user, method="PUT"):
    path = f"/admin/suspensions/{user.id}"
    return await client.request(method, path, headers=build_auth_headers(admin))


async def test_queue_groups_reports_by_target(client, admin):
    post = await create_post(body="Buy followers")
    await report_as_new_users(client, post.id, 2, reason="spam")
    await report_as_new_users(client, post.id, 1, reason="other", note="Posted twice")

    [group] = await fetch_items(client, admin, "/admin/reports")

    assert (group["body"], group["hidden"], group["notes"]) == (
        "Buy followers",
        True,
        ["Posted twice"],
    )
    assert group["reasons"] == [{"reason": "spam", "count": 2}, {"reason": "other", "count": 1}]


async def test_queue_shows_a_reported_comment_with_its_own_author(client, admin):
    commenter = await create_user()
    comment_id = await create_comment(client, commenter, await create_post(), body="Rude")
    await report_as_new_users(client, comment_id, 1, targetType="comment")

    [group] = await fetch_items(client, admin, "/admin/reports")

    assert (group["body"], group["author"]["id"]) == ("Rude", str(commenter.id))


@pytest.mark.parametrize(
    ("action", "expected_status"), [("uphold", "removed"), ("dismiss", "visible")]
)
async def test_decision_sets_the_status(client, admin, action, expected_status):
    post = await create_post()
    await report_as_new_users(client, post.id)

    await submit_decision(client, admin, post.id, action)

    assert (await reload_post(post)).status == expected_status


@pytest.mark.parametrize(
    ("action", "expected_kind"), [("uphold", "post_removed"), ("dismiss", "post_restored")]
)
async def test_decision_notifies_the_author(client, admin, action, expected_kind):
    author = await create_user()
    post = await create_post(author)
    await report_as_new_users(client, post.id)

    await submit_decision(client, admin, post.id, action)

    [notification] = await fetch_items(client, author, "/notifications")
    assert notification["kind"] == expected_kind


async def test_dismissed_reporters_cannot_hide_the_post_again(client, admin):
    post = await create_post()
    reporters = await report_as_new_users(client, post.id)
    await submit_decision(client, admin, post.id, "dismiss")

    for reporter in [*reporters, await create_user()]:
        await submit_report(client, reporter, post.id)

    assert (await reload_post(post)).status == "visible"


async def test_three_new_reporters_hide_a_restored_post(client, admin):
    post = await create_post()
    await report_as_new_users(client, post.id)
    await submit_decision(client, admin, post.id, "dismiss")

    await report_as_new_users(client, post.id)

    assert (await reload_post(post)).status == "under_review"


async def test_second_decision_is_refused(client, admin):
    post = await create_post()
    await report_as_new_users(client, post.id)
    await submit_decision(client, admin, post.id, "uphold")

    response = await submit_decision(client, admin, post.id, "dismiss")

    assert (response.status_code, response.json()["code"]) == (409, "no_open_reports")


async def test_record_names_the_admin_the_action_and_the_content(client, admin):
    post = await create_post(await create_user(nickname="spammer"), title="Advert")
    await report_as_new_users(client, post.id, 1)
    await submit_decision(client, admin, post.id, "uphold")

    [record] = await fetch_items(client, admin, "/admin/moderation-records")

    names = ["adminNickname", "action", "authorNickname", "excerpt"]
    assert [record[name] for name in names] == ["moderator", "uphold", "spammer", "Advert"]


async def test_upheld_comment_leaves_the_thread_and_its_count(client, admin):
    post = await create_post()
    comment_id = await create_comment(client, await create_user(), post)
    await report_as_new_users(client, comment_id, 1, targetType="comment")

    await submit_decision(client, admin, comment_id, "uphold", "comment")

    assert await fetch_items(client, admin, f"/posts/{post.id}/comments") == []
    assert (await reload_post(post)).comment_count == 0


async def test_hiding_an_unreported_comment_notifies_its_author(client, admin):
    commenter = await create_user()
    comment_id = await create_comment(client, commenter, await create_post())

    await client.post(f"/admin/comments/{comment_id}/hide", headers=build_auth_headers(admin))

    [notification] = await fetch_items(client, commenter, "/notifications")
    assert notification["kind"] == "comment_removed"


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("POST", "/posts"),
        ("PUT", "/posts/{}"),
        ("POST", "/posts/{}/comments"),
        ("PUT", "/posts/{}/like"),
        ("POST", "/reports"),
    ],
)
async def test_suspension_blocks_community_writes(client, admin, method, path):
    user = await create_user()
    post = await create_post(user)
    await send_suspension(client, admin, user)

    response = await client.request(method, path.format(post.id), headers=build_auth_headers(user))

    assert (response.status_code, response.json()["code"]) == (403, "account_suspended")


async def test_suspended_user_can_delete_their_own_post(client):
    user = await create_user(suspended_at=get_current_time())
    post = await create_post(user)

    await client.delete(f"/posts/{post.id}", headers=build_auth_headers(user))

    assert await list_titles(client, user) == []


async def test_lifted_suspension_allows_writes(client, admin):
    user = await create_user(suspended_at=get_current_time())

    await send_suspension(client, admin, user, "DELETE")

    assert (await submit_comment(client, user, await create_post())).status_code == 201


async def test_suspended_users_are_listed(client, admin):
    await send_suspension(client, admin, await create_user(nickname="spammer"))

    users = await fetch_items(client, admin, "/admin/suspensions")

    assert [user["nickname"] for user in users] == ["spammer"]


async def test_admin_cannot_be_suspended(client, admin):
    response = await send_suspension(client, admin, await create_admin())

    assert response.status_code == 403
