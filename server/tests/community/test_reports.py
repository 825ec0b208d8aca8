import asyncio

import pytest

from tests.support.community import (
    create_comment,
    create_post,
    reload_post,
    report_as_new_users,
    submit_report,
)
from tests.support.users import create_user


@pytest.mark.parametrize(("user_count", "expected_status"), [(2, "visible"), (3, "under_review")])
async def test_third_reporter_hides_the_post(client, user_count, expected_status):
    post = await create_post()

    await report_as_new_users(client, post.id, user_count)

    assert (await reload_post(post)).status == expected_status


async def test_repeated_reports_of_one_user_count_once(client):
    reporter, post = await create_user(), await create_post()

    responses = [await submit_report(client, reporter, post.id) for _ in range(3)]

    assert [response.status_code for response in responses] == [204] * 3
    assert (await reload_post(post)).status == "visible"


async def test_author_cannot_report_their_own_post(client):
    author = await create_user()

    response = await submit_report(client, author, (await create_post(author)).id)

    assert response.status_code == 403


async def test_reports_of_a_comment_do_not_hide_its_post(client):
    post = await create_post()
    comment_id = await create_comment(client, await create_user(), post)

    await report_as_new_users(client, comment_id, targetType="comment")
    await report_as_new_users(client, post.id, 1)

    assert (await reload_post(post)).status == "visible"


async def test_parallel_reports_broadcast_post_hidden_once(client, published_messages):
    post = await create_post()
    reporters = [await create_user() for _ in range(6)]

    await asyncio.gather(*(submit_report(client, reporter, post.id) for reporter in reporters))

    assert [message.model_dump(mode="json") for message in published_messages] == [
        {"event": {"type": "post.hidden", "postId": str(post.id)}, "userIds": None}
    ]
