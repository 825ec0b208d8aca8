import pytest

from hayani.ebooks.search_terms import TERMS_BY_TOPIC
from hayani.skills.topics import StudyTopic
from tests.support.ebooks import create_collection, create_ebook, create_entry, list_titles
from tests.support.users import create_user


async def test_pages_list_each_published_book_once_newest_first(reader):
    for title in "ABC":
        await create_ebook(title=title)
    await create_ebook(title="Draft", isPublished=False)

    first_page = await reader.get_json("/ebooks?limit=2")
    second_page = await reader.get_json(f"/ebooks?limit=2&cursor={first_page['nextCursor']}")

    assert list_titles(first_page["items"] + second_page["items"]) == ["C", "B", "A"]


@pytest.mark.parametrize(
    "search", ["HAND hygiene", "pittet", "감염", "infection", "손위생", "실란트"]
)
async def test_search_matches_title_author_topic_keyword_and_skill(reader, search):
    await create_ebook()
    await create_ebook(
        title="Hand Hygiene",
        author="Pittet",
        topic="infection_control",
        keywords="손 위생",
        skills=["sealant"],
    )

    page = await reader.get_json(f"/ebooks?search={search}")

    assert list_titles(page["items"]) == ["Hand Hygiene"]


def test_every_topic_has_search_terms():
    assert set(TERMS_BY_TOPIC) == set(StudyTopic)


@pytest.mark.parametrize(
    ("name", "value"),
    [("topic", "claims"), ("level", "advanced"), ("language", "ko"), ("isFree", False)],
)
async def test_filter_keeps_only_matching_books(reader, name, value):
    await create_ebook()
    await create_ebook(title="Match", **{name: value})

    page = await reader.get_json(f"/ebooks?{name}={value}")

    assert list_titles(page["items"]) == ["Match"]


async def test_detail_names_the_host_of_the_link(reader):
    ebook = await create_ebook(url="https://www.books.example/a?b=c")

    detail = await reader.get_json(f"/ebooks/{ebook.id}")

    assert detail["ebook"]["linkHost"] == "books.example"


async def test_related_books_share_the_topic_or_else_a_skill(reader):
    ebook = await create_ebook(skills=["scaling"])
    await create_ebook(title="Same topic")
    await create_ebook(title="Same skill", topic="prevention", skills=["scaling"])
    await create_ebook(title="Unrelated", topic="claims")
    await create_ebook(title="Draft", isPublished=False)

    detail = await reader.get_json(f"/ebooks/{ebook.id}")

    assert list_titles(detail["relatedEbooks"]) == ["Same topic", "Same skill"]


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/ebooks/{}"),
        ("POST", "/ebooks/{}/opens"),
        ("PUT", "/ebooks/{}/link-report"),
        ("PUT", "/reading-list/{}/status"),
    ],
)
async def test_a_draft_is_not_found_for_a_reader(reader, method, path):
    draft = await create_ebook(isPublished=False)

    response = await reader.send_request(method, path.format(draft.id), {"status": "reading"})

    assert response.status_code == 404


@pytest.mark.parametrize(("ratings", "expected_average"), [([5, 4, None], None), ([5, 4, 4], 4.3)])
async def test_average_rating_needs_three_ratings(reader, ratings, expected_average):
    ebook = await create_ebook()
    for rating in ratings:
        await create_entry(await create_user(), ebook, rating=rating)

    [item] = (await reader.get_json("/ebooks"))["items"]

    assert item["averageRating"] == expected_average


async def test_collection_lists_its_published_books_in_order(reader):
    first, second = await create_ebook(title="First"), await create_ebook(title="Second")
    collection = await create_collection(
        "Basics", [second, await create_ebook(isPublished=False), first]
    )

    response = await reader.get_json(f"/ebook-collections/{collection.id}")

    assert list_titles(response["ebooks"]) == ["Second", "First"]


async def test_library_omits_a_collection_without_published_books(reader):
    await create_collection("Drafts", [await create_ebook(isPublished=False)])
    await create_collection("Basics", [await create_ebook()])

    library = await reader.get_json("/ebook-library")

    assert list_titles(library["collections"]) == ["Basics"]
