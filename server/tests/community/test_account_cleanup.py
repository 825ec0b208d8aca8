import pytest
from sqlalchemy import delete

from hayani.community.account_cleanup import remove_user_activity
from hayani.core.database import open_transaction
from hayani.users.models import User
from tests.support.community import (
    create_comment,
    create_post,
    fetch_items,
    list_titles,
    reload_post,
    report_as_new_users,
)
from tests.support.users import build_auth_headers, create_admin, create_user


async def delete_user(user, *, delete_content=False):
    async with open_transaction() as session:
        await remove_user_activity(session, user.id, delete_content=delete_content)
        await session.execute(delete(User).where(User.id == user.id))


async def test_kept_content_has_no_author(client):
    author, viewer = await create_user(), await create_user()
    post = await create_post(author)
    await create_comment(client, author, post)

    await delete_user(author)

    [summary] = await fetch_items(client, viewer, "/posts")
    [comment] = await fetch_items(client, viewer, f"/posts/{post.id}/comments")
    assert (summary["author"], comment["author"]) == (None, None)


async def test_kept_post_does_not_store_the_authors_occupation(database):
    author = await create_user()
    post = await create_post(author)

    await delete_user(author)

    assert (await reload_post(post)).author_occupation is None


async def test_delete_content_removes_the_users_posts(client):
    author = await create_user()
    post = await create_post(author)
    await create_comment(client, author, post)

    await delete_user(author, delete_content=True)

    assert await list_titles(client, await create_user()) == []


@pytest.mark.parametrize(("delete_content", "expected_comment_count"), [(False, 1), (True, 0)])
async def test_counts_of_other_posts_stay_exact(client, delete_content, expected_comment_count):
    user, post = await create_user(), await create_post()
    await client.put(f"/posts/{post.id}/like", headers=build_auth_headers(user))
    await create_comment(client, user, post)
    hidden_id = await create_comment(client, user, post)
    admin_headers = build_auth_headers(await create_admin())
    await client.post(f"/admin/comments/{hidden_id}/hide", headers=admin_headers)

    await delete_user(user, delete_content=delete_content)

    post = await reload_post(post)
    assert (post.like_count, post.comment_count) == (0, expected_comment_count)


async def test_hidden_post_stays_in_the_queue_after_its_reporters_leave(client):
    post = await create_post()
    for reporter in await report_as_new_users(client, post.id):
        await delete_user(reporter)

    groups = await fetch_items(client, await create_admin(), "/admin/reports")

    assert [group["id"] for group in groups] == [str(post.id)]
