from hayani.notifications.models import Notification
from tests.support.community import create_comment, create_post, fetch_items, list_titles
from tests.support.database import fetch_rows
from tests.support.users import build_auth_headers, create_user


async def block_author(client, user, post):
    body = {"targetType": "post", "targetId": str(post.id)}
    return await client.post("/blocks", json=body, headers=build_auth_headers(user))


async def create_block(client):
    """Return (user, blocked_user). blocked_user has one post."""
    user, blocked_user = await create_user(), await create_user()
    await block_author(client, user, await create_post(blocked_user))
    return user, blocked_user


async def test_block_hides_posts_only_from_the_blocking_user(client):
    user, _ = await create_block(client)

    assert await list_titles(client, user) == []
    assert await list_titles(client, await create_user()) == ["Title"]


async def test_block_hides_comments(client):
    user, blocked_user = await create_block(client)
    post = await create_post()

    await create_comment(client, blocked_user, post)

    assert await fetch_items(client, user, f"/posts/{post.id}/comments") == []


async def test_comment_of_a_blocked_user_sends_no_notification(client):
    user, blocked_user = await create_block(client)

    await create_comment(client, blocked_user, await create_post(user))

    assert await fetch_rows(Notification) == []


async def test_unblock_shows_the_posts_again(client):
    user, _ = await create_block(client)
    [block] = await fetch_items(client, user, "/blocks")

    await client.delete(f"/blocks/{block['id']}", headers=build_auth_headers(user))

    assert await list_titles(client, user) == ["Title"]


async def test_blocked_user_cannot_delete_the_block(client):
    user, blocked_user = await create_block(client)
    [block] = await fetch_items(client, user, "/blocks")

    await client.delete(f"/blocks/{block['id']}", headers=build_auth_headers(blocked_user))

    assert await fetch_items(client, user, "/blocks") == [block]


async def test_blocking_oneself_is_refused(client):
    user = await create_user()

    response = await block_author(client, user, await create_post(user))

    assert response.status_code == 403
