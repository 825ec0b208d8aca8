import asyncio

from hayani.community.models import Comment
from hayani.notifications.models import Notification
from tests.support.community import (
    create_comment,
    create_post,
    fetch_items,
    reload_post,
    submit_comment,
)
from tests.support.database import fetch_rows
from tests.support.users import build_auth_headers, create_user


async def delete_comment(client, user, comment_id):
    return await client.delete(f"/comments/{comment_id}", headers=build_auth_headers(user))


async def test_comments_are_listed_oldest_first(client):
    user, post = await create_user(), await create_post()
    await create_comment(client, user, post, body="Older")
    await create_comment(client, user, post, body="Newer")

    comments = await fetch_items(client, user, f"/posts/{post.id}/comments")

    assert [comment["body"] for comment in comments] == ["Older", "Newer"]


async def test_only_comments_of_the_post_author_are_marked(client):
    author = await create_user()
    post = await create_post(author)
    await create_comment(client, await create_user(), post, body="Answer")
    await create_comment(client, author, post, body="Thanks")

    comments = await fetch_items(client, author, f"/posts/{post.id}/comments")

    assert [comment["body"] for comment in comments if comment["isByPostAuthor"]] == ["Thanks"]


async def test_comment_count_is_exact_after_fifty_parallel_requests(client):
    user, post = await create_user(), await create_post()

    await asyncio.gather(*(submit_comment(client, user, post) for _ in range(50)))

    assert (await reload_post(post)).comment_count == 50


async def test_parallel_retries_have_the_effect_of_one_comment(client):
    user, post = await create_user(), await create_post()

    await asyncio.gather(*(create_comment(client, user, post, clientId="key") for _ in range(10)))

    assert len(await fetch_rows(Comment)) == 1
    assert len(await fetch_rows(Notification)) == 1
    assert (await reload_post(post)).comment_count == 1


async def test_one_client_id_creates_a_comment_on_each_of_two_posts(client):
    user, posts = await create_user(), [await create_post(), await create_post()]

    await asyncio.gather(*(create_comment(client, user, post, clientId="key") for post in posts))

    assert len(await fetch_rows(Comment)) == 2


async def test_comment_above_the_length_limit_is_refused(client):
    response = await submit_comment(
        client, await create_user(), await create_post(), body="가" * 1001
    )

    assert response.json()["fields"]["body"]["context"] == {"max_length": 1000}


async def test_comment_event_carries_only_ids_to_everyone(client, published_messages):
    post = await create_post()

    comment_id = await create_comment(client, await create_user(), post)

    assert published_messages[0].model_dump(mode="json") == {
        "event": {"type": "comment.new", "postId": str(post.id), "commentId": comment_id},
        "userIds": None,
    }


async def test_comment_notifies_the_post_author(client):
    author = await create_user()
    post = await create_post(author)

    await create_comment(client, await create_user(), post)

    [item] = await fetch_items(client, author, "/notifications")
    assert (item["kind"], item["targetId"]) == ("new_comment", str(post.id))


async def test_own_comment_notifies_nobody(client):
    author = await create_user()

    await create_comment(client, author, await create_post(author))

    assert await fetch_rows(Notification) == []


async def test_parallel_deletes_decrement_the_count_once(client):
    user, post = await create_user(), await create_post()
    comment_id = await create_comment(client, user, post)

    await asyncio.gather(*(delete_comment(client, user, comment_id) for _ in range(10)))

    assert (await reload_post(post)).comment_count == 0


async def test_only_its_author_deletes_a_comment(client):
    post_author = await create_user()
    comment_id = await create_comment(client, await create_user(), await create_post(post_author))

    response = await delete_comment(client, post_author, comment_id)

    assert response.status_code == 403
