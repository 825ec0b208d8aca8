from datetime import timedelta
from uuid import UUID

import pytest

from hayani.community import search
from hayani.core.clock import get_current_time
from hayani.core.database import open_transaction
from tests.support.community import create_post, list_titles
from tests.support.users import build_auth_headers, create_user


@pytest.fixture(params=["scan", "index"])
def each_search_plan(request, monkeypatch):
    threshold = 0 if request.param == "scan" else search.SAMPLE_SIZE + 1
    monkeypatch.setattr(search, "MIN_FREQUENT_MATCH_COUNT", threshold)


@pytest.mark.usefixtures("each_search_plan")
@pytest.mark.parametrize(
    ("text", "expected_titles"),
    [
        ("연봉", ["5년차 연봉 협상"]),
        ("연봉협상", ["5년차 연봉 협상"]),
        ("턱", ["턱관절 질문"]),
        ("tmj 질문", ["턱관절 질문"]),
        ("연봉 질문", []),
        ("%", []),
    ],
)
async def test_search_matches_every_word_as_a_substring(client, text, expected_titles):
    await create_post(title="5년차 연봉 협상")
    await create_post(title="턱관절 질문", body="TMJ 촬영")

    assert await list_titles(client, await create_user(), search=text) == expected_titles


@pytest.mark.usefixtures("each_search_plan")
async def test_search_continues_past_the_recent_period(client):
    await create_post(title="Old scaling", created_at=get_current_time() - 2 * search.RECENT_PERIOD)
    await create_post(title="New scaling")

    titles = await list_titles(client, await create_user(), search="scaling")

    assert titles == ["New scaling", "Old scaling"]


async def test_search_cursor_keeps_posts_with_the_same_creation_time(client):
    viewer = await create_user()
    created_at = get_current_time()
    for index in range(3):
        await create_post(viewer, title=f"Scaling {index}", created_at=created_at)
    params = {"search": "scaling", "limit": 2}

    first_page = await client.get("/posts", params=params, headers=build_auth_headers(viewer))

    cursor = first_page.json()["nextCursor"]
    assert len(await list_titles(client, viewer, cursor=cursor, **params)) == 1


async def test_full_page_of_recent_matches_has_a_cursor_to_older_ones(client):
    await create_post(title="Old scaling", created_at=get_current_time() - 2 * search.RECENT_PERIOD)
    await create_post(title="New scaling")
    headers = build_auth_headers(await create_user())

    response = await client.get("/posts?search=scaling&limit=1", headers=headers)

    assert response.json()["nextCursor"] is not None


@pytest.mark.usefixtures("each_search_plan")
@pytest.mark.parametrize("feed", ["latest", "popular"])
async def test_cursor_continues_a_search(client, feed):
    viewer = await create_user()
    for index in range(3):
        await create_post(viewer, title=f"Scaling {index}")
    params = {"search": "scaling", "feed": feed, "limit": 2}

    first_page = await client.get("/posts", params=params, headers=build_auth_headers(viewer))

    cursor = first_page.json()["nextCursor"]
    assert await list_titles(client, viewer, cursor=cursor, **params) == ["Scaling 0"]


@pytest.mark.usefixtures("each_search_plan")
@pytest.mark.parametrize("limit", [1, 2, 3, 4])
async def test_pages_across_the_recent_period_list_each_match_once(client, limit):
    viewer = await create_user()
    expected_titles = [f"Scaling {index}" for index in range(7)]
    for index, title in enumerate(expected_titles):
        created_at = get_current_time() - index * 0.3 * search.RECENT_PERIOD
        await create_post(viewer, title=title, created_at=created_at)

    titles, params = [], {"search": "scaling", "limit": limit}
    while True:
        page = (
            await client.get("/posts", params=params, headers=build_auth_headers(viewer))
        ).json()
        titles += [post["title"] for post in page["items"]]
        if page["nextCursor"] is None:
            break
        params["cursor"] = page["nextCursor"]

    assert titles == expected_titles


@pytest.mark.usefixtures("each_search_plan")
@pytest.mark.parametrize("age", [timedelta(0), 2 * search.RECENT_PERIOD])
async def test_search_keeps_the_conditions_of_the_feed(client, age):
    viewer, student = await create_user(), await create_user(occupation="student")
    values = {"body": "Scaling", "created_at": get_current_time() - age}
    await create_post(title="Listed", **values)
    await create_post(title="Hidden", status="under_review", **values)
    await create_post(title="Other category", category="claims", **values)
    await create_post(student, title="Other occupation", **values)

    titles = await list_titles(
        client, viewer, search="scaling", category="lounge", feed="occupation"
    )

    assert titles == ["Listed"]


@pytest.mark.parametrize(
    ("term", "is_frequent"), [("scaling", True), ("new", False), ("old", False)]
)
async def test_frequent_term_matches_both_samples(database, monkeypatch, term, is_frequent):
    monkeypatch.setattr(search, "SAMPLE_SIZE", 1)
    monkeypatch.setattr(search, "MIN_FREQUENT_MATCH_COUNT", 1)
    # The random sample takes the highest ids.
    await create_post(id=UUID(int=2), title="Old scaling")
    await create_post(id=UUID(int=1), title="New scaling")

    async with open_transaction() as session:
        assert await search.are_matches_frequent(session, [term]) is is_frequent
