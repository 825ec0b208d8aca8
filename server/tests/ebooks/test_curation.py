from uuid import uuid4

from hayani.ebooks import curation
from tests.support.ebooks import create_collection, create_ebook, list_titles


async def feature_ebook(admin, ebook):
    await admin.send_request("PUT", "/admin/ebook-curation/featured", {"ebookId": str(ebook.id)})


async def post_collection(admin, title, ebook_id):
    body = {"title": title, "ebookIds": [str(ebook_id)]}
    return await admin.send_request("POST", "/admin/ebook-collections", body)


async def put_order(admin, collections):
    body = {"collectionIds": [str(collection.id) for collection in collections]}
    return await admin.send_request("PUT", "/admin/ebook-curation/order", body)


async def test_a_featured_pick_replaces_the_previous_one(admin, reader):
    await feature_ebook(admin, await create_ebook(title="First"))

    await feature_ebook(admin, await create_ebook(title="Second"))

    assert (await reader.get_json("/ebook-library"))["featuredEbook"]["title"] == "Second"


async def test_a_featured_draft_is_hidden_from_readers(admin, reader):
    await feature_ebook(admin, await create_ebook(isPublished=False))

    assert (await reader.get_json("/ebook-library"))["featuredEbook"] is None


async def test_a_new_collection_comes_last(admin, reader):
    ebook = await create_ebook()
    await create_collection("Old", [ebook], sort_index=4)

    await post_collection(admin, "New", ebook.id)

    assert list_titles((await reader.get_json("/ebook-library"))["collections"]) == ["Old", "New"]


async def test_readers_see_collections_in_the_saved_order(admin, reader):
    ebooks = [await create_ebook()]
    first, second = await create_collection("A", ebooks, 0), await create_collection("B", ebooks, 1)

    await put_order(admin, [second, first])

    assert list_titles((await reader.get_json("/ebook-library"))["collections"]) == ["B", "A"]


async def test_an_order_that_omits_a_collection_is_refused(admin):
    await create_collection("A", [])

    response = await put_order(admin, [await create_collection("B", [])])

    assert response.json()["code"] == "ebook_collections_changed"


async def test_a_collection_with_an_unknown_book_is_refused(admin):
    response = await post_collection(admin, "New", uuid4())

    assert response.json()["code"] == "ebook_deleted"


async def test_a_collection_past_the_limit_is_refused(admin, monkeypatch):
    monkeypatch.setattr(curation, "MAX_COLLECTION_COUNT", 1)
    await create_collection("Old", [])

    response = await post_collection(admin, "New", (await create_ebook()).id)

    assert response.json()["code"] == "ebook_collection_limit"


async def test_a_deleted_draft_leaves_the_curation(admin):
    draft = await create_ebook(isPublished=False)
    await create_collection("Basics", [draft])
    await feature_ebook(admin, draft)

    await admin.send_request("DELETE", f"/admin/ebooks/{draft.id}")

    response = await admin.get_json("/admin/ebook-curation")
    assert (response["featuredEbook"], response["collections"][0]["ebooks"]) == (None, [])
