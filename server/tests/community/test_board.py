from datetime import timedelta
from uuid import uuid4

import pytest

from hayani.core.clock import get_current_time
from tests.support.community import build_post, create_post, fetch_items, list_titles
from tests.support.database import insert_rows
from tests.support.statements import count_statements
from tests.support.users import build_auth_headers, create_admin, create_user


async def test_latest_feed_lists_the_newest_post_first(client):
    await create_post(title="Older")
    await create_post(title="Newer")

    assert await list_titles(client, await create_user()) == ["Newer", "Older"]


async def test_category_limits_the_feed(client):
    await create_post(title="Claims", category="claims")
    await create_post(title="Lounge", category="lounge")

    assert await list_titles(client, await create_user(), category="claims") == ["Claims"]


async def test_popular_feed_ranks_recent_posts_by_likes_plus_comments(client):
    await create_post(title="Discussed", like_count=1, comment_count=5)
    await create_post(title="Liked", like_count=4)
    await create_post(
        title="Old", like_count=99, created_at=get_current_time() - timedelta(days=15)
    )

    assert await list_titles(client, await create_user(), feed="popular") == ["Discussed", "Liked"]


async def test_occupation_feed_lists_authors_of_the_viewers_occupation(client):
    await create_post(await create_user(occupation="student"), title="By a student")
    await create_post(title="By a hygienist")
    viewer = await create_user(occupation="student")

    assert await list_titles(client, viewer, feed="occupation") == ["By a student"]


async def test_new_post_is_in_the_feed_of_its_authors_occupation(client):
    author = await create_user(occupation="student")
    body = {"clientId": uuid4().hex, "category": "lounge", "title": "New", "body": "Body"}

    await client.post("/posts", json=body, headers=build_auth_headers(author))

    assert await list_titles(client, author, feed="occupation") == ["New"]


async def test_posts_follow_a_change_of_their_authors_occupation(client):
    author, student = await create_user(), await create_user(occupation="student")
    await create_post(author, title="Moved")
    await create_post(title="By another hygienist")

    await client.patch(
        "/users/me", json={"occupation": "student"}, headers=build_auth_headers(author)
    )

    assert await list_titles(client, student, feed="occupation") == ["Moved"]


async def test_mine_feed_lists_only_the_viewers_posts(client):
    viewer = await create_user()
    await create_post(viewer, title="Own")
    await create_post(title="Other")

    assert await list_titles(client, viewer, feed="mine") == ["Own"]


async def test_author_is_only_a_nickname_and_an_occupation(client):
    author = await create_user(nickname="mintfloss")
    await create_post(author)

    [post] = await fetch_items(client, await create_user(), "/posts")

    assert post["author"] == {"nickname": "mintfloss", "occupation": "hygienist"}
    assert str(author.id) not in str(post)


@pytest.mark.parametrize("path", ["/posts", "/posts?search=title"])
async def test_statement_count_is_independent_of_the_row_count(client, path):
    viewer = await create_user()
    await create_post()
    single_row_count = await count_statements(client, viewer, path)

    await insert_rows([build_post(await create_user()) for _ in range(15)])

    assert await count_statements(client, viewer, path) == single_row_count


@pytest.mark.parametrize("status", ["under_review", "removed"])
@pytest.mark.parametrize("params", [{}, {"search": "title"}, {"feed": "popular"}])
async def test_hidden_post_is_listed_only_for_its_author_and_admins(client, status, params):
    author = await create_user()
    await create_post(author, status=status)
    viewers = [author, await create_admin(), await create_user()]

    titles = [await list_titles(client, viewer, **params) for viewer in viewers]

    assert titles == [["Title"], ["Title"], []]


@pytest.mark.parametrize("suffix", ["", "/comments"])
async def test_hidden_post_opens_only_for_its_author_and_admins(client, suffix):
    author = await create_user()
    post = await create_post(author, status="under_review")

    responses = [
        await client.get(f"/posts/{post.id}{suffix}", headers=build_auth_headers(viewer))
        for viewer in [author, await create_admin(), await create_user()]
    ]

    assert [response.status_code for response in responses] == [200, 200, 404]
