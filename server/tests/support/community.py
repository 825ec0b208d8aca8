from uuid import uuid4

from hayani.community.models import Post
from tests.support.database import fetch_rows, insert_row
from tests.support.users import build_auth_headers, create_user


def build_post(author, *, category="lounge", title="Title", body="Body", **overrides):
    values = {"id": uuid4(), "client_id": uuid4().hex} | overrides
    post = Post(author_id=author.id, author_occupation=author.occupation, **values)
    post.set_content(category=category, title=title, body=body)
    return post


async def create_post(author=None, **overrides):
    return await insert_row(build_post(author or await create_user(), **overrides))


async def reload_post(post):
    [stored_post] = await fetch_rows(Post, id=post.id)
    return stored_post


async def fetch_items(client, user, path, **params):
    response = await client.get(path, params=params, headers=build_auth_headers(user))
    return response.json()["items"]


async def list_titles(client, user, **params):
    return [post["title"] for post in await fetch_items(client, user, "/posts", **params)]


async def submit_comment(client, user, post, **overrides):
    body = {"clientId": uuid4().hex, "body": "Comment"} | overrides
    return await client.post(
        f"/posts/{post.id}/comments", json=body, headers=build_auth_headers(user)
    )


async def create_comment(client, user, post, **overrides):
    """Return the id of the new comment."""
    return (await submit_comment(client, user, post, **overrides)).json()["id"]


async def submit_report(client, user, target_id, **overrides):
    body = {"targetType": "post", "targetId": str(target_id), "reason": "spam"} | overrides
    return await client.post("/reports", json=body, headers=build_auth_headers(user))


async def report_as_new_users(client, target_id, user_count=3, **overrides):
    """Return the reporters."""
    reporters = [await create_user() for _ in range(user_count)]
    for reporter in reporters:
        await submit_report(client, reporter, target_id, **overrides)
    return reporters
