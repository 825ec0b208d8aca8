import asyncio

import pytest

from hayani.community import dependencies
from hayani.community.models import Comment, Post, PostLike
from tests.support.community import create_comment, create_post, list_titles, reload_post
from tests.support.database import fetch_rows
from tests.support.users import build_auth_headers, create_user

CONTENT = {"category": "career", "title": "Fifth year", "body": "What did you ask for?"}


async def submit_post(client, user, **overrides):
    body = CONTENT | {"clientId": "draft-1"} | overrides
    return await client.post("/posts", json=body, headers=build_auth_headers(user))


async def send_like(client, user, post, method="PUT"):
    return await client.request(method, f"/posts/{post.id}/like", headers=build_auth_headers(user))


async def test_markup_is_stored_as_text(client):
    markup = "<script>alert(1)</script> **bold** &amp;"

    response = await submit_post(client, await create_user(), body=markup)

    assert (response.status_code, response.json()["body"]) == (201, markup)


async def test_parallel_retries_create_one_post(client):
    author = await create_user()

    responses = await asyncio.gather(*(submit_post(client, author) for _ in range(10)))

    [post] = await fetch_rows(Post)
    assert {response.json()["id"] for response in responses} == {str(post.id)}


async def test_two_authors_can_use_the_same_client_id(client):
    await submit_post(client, await create_user())
    await submit_post(client, await create_user())

    assert len(await fetch_rows(Post)) == 2


@pytest.mark.parametrize(
    ("field", "value"),
    [("title", "  "), ("title", "가" * 101), ("body", "가" * 5001), ("category", "gossip")],
    ids=["blank title", "long title", "long body", "unknown category"],
)
async def test_invalid_post_names_its_field(client, field, value):
    response = await submit_post(client, await create_user(), **{field: value})

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])


@pytest.mark.parametrize("path", ["/posts", "/posts/{}/comments", "/reports"])
async def test_posts_comments_and_reports_share_a_rate_limit(client, clock, monkeypatch, path):
    monkeypatch.setattr(dependencies, "SUBMISSIONS_PER_HOUR", 1)
    author = await create_user()
    post_id = (await submit_post(client, author)).json()["id"]

    response = await client.post(path.format(post_id), headers=build_auth_headers(author))

    assert response.status_code == 429


async def test_edit_updates_the_search_index(client):
    author = await create_user()
    post = await create_post(author, title="Original")

    await client.put(f"/posts/{post.id}", json=CONTENT, headers=build_auth_headers(author))

    assert await list_titles(client, author, search="fifth") == ["Fifth year"]
    assert await list_titles(client, author, search="original") == []


async def test_hidden_post_cannot_be_edited(client):
    author = await create_user()
    post = await create_post(author, status="under_review")

    response = await client.put(
        f"/posts/{post.id}", json=CONTENT, headers=build_auth_headers(author)
    )

    assert (response.status_code, response.json()["code"]) == (409, "post_hidden")


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
async def test_only_the_author_changes_a_post(client, method):
    post = await create_post()
    headers = build_auth_headers(await create_user())

    response = await client.request(method, f"/posts/{post.id}", json=CONTENT, headers=headers)

    assert response.status_code == 403


async def test_deleting_a_post_deletes_its_comments(client):
    author = await create_user()
    post = await create_post(author)
    await create_comment(client, await create_user(), post)

    await client.delete(f"/posts/{post.id}", headers=build_auth_headers(author))

    assert (await fetch_rows(Post), await fetch_rows(Comment)) == ([], [])


@pytest.mark.parametrize(
    ("methods", "expected_state"),
    [
        (["PUT", "PUT"], {"isLiked": True, "likeCount": 1}),
        (["PUT", "DELETE", "DELETE"], {"isLiked": False, "likeCount": 0}),
    ],
)
async def test_repeated_like_request_changes_nothing(client, methods, expected_state):
    user, post = await create_user(), await create_post()

    responses = [await send_like(client, user, post, method) for method in methods]

    assert responses[-1].json() == expected_state


async def test_like_count_is_exact_after_fifty_parallel_requests(client):
    post = await create_post()
    users = [await create_user() for _ in range(25)]

    await asyncio.gather(*(send_like(client, user, post) for user in users * 2))

    assert (await reload_post(post)).like_count == 25


async def test_like_count_equals_the_rows_after_parallel_likes_and_unlikes(client):
    post = await create_post()
    users = [await create_user() for _ in range(5)]
    requests = [(user, method) for user in users for method in ["PUT", "DELETE"] * 5]

    await asyncio.gather(*(send_like(client, user, post, method) for user, method in requests))

    assert (await reload_post(post)).like_count == len(await fetch_rows(PostLike))
