import pytest

from hayani.postings import bookmarks
from hayani.postings.nearby import MAX_NEARBY_POSTINGS
from tests.support.career import MAPO, build_posting, create_clinic, create_posting
from tests.support.database import insert_rows
from tests.support.users import build_auth_headers, create_user

NEARBY_PATH = f"/postings/nearby?lat={MAPO.lat}&lng={MAPO.lng}&radiusKm=3"
LAT_DEGREES_PER_KM = 1 / 111.195


@pytest.fixture
async def headers(database):
    return build_auth_headers(await create_user())


async def fetch_item_ids(client, path, headers):
    return [item["id"] for item in (await client.get(path, headers=headers)).json()["items"]]


async def test_nearby_lists_open_postings_within_the_radius_by_distance(client, headers):
    far_posting = await create_posting(lat=MAPO.lat + 2.99 * LAT_DEGREES_PER_KM)
    near_posting = await create_posting()
    await create_posting(lat=MAPO.lat + 3.01 * LAT_DEGREES_PER_KM)
    await create_posting(status="closed")

    posting_ids = await fetch_item_ids(client, NEARBY_PATH, headers)

    assert posting_ids == [str(near_posting.id), str(far_posting.id)]


async def test_nearby_response_is_bounded(client, headers):
    clinic = await create_clinic()
    await insert_rows([build_posting(clinic) for _ in range(MAX_NEARBY_POSTINGS + 1)])

    body = (await client.get(NEARBY_PATH, headers=headers)).json()

    assert (len(body["items"]), body["isTruncated"]) == (MAX_NEARBY_POSTINGS, True)


async def test_nearby_is_truncated_by_a_posting_outside_a_full_inner_circle(client, headers):
    clinic = await create_clinic()
    await insert_rows([build_posting(clinic) for _ in range(MAX_NEARBY_POSTINGS)])
    await create_posting(lat=MAPO.lat + 2.99 * LAT_DEGREES_PER_KM)

    body = (await client.get(NEARBY_PATH, headers=headers)).json()

    assert body["isTruncated"] is True


@pytest.mark.parametrize("path", ["/postings", NEARBY_PATH])
async def test_hidden_clinic_is_excluded(client, headers, path):
    posting = await create_posting()

    await client.put(f"/hidden-clinics/{posting.clinic_id}", headers=headers)

    assert await fetch_item_ids(client, path, headers) == []


async def test_hidden_clinic_stays_visible_to_other_seekers(client, headers):
    posting = await create_posting()
    other_headers = build_auth_headers(await create_user())

    await client.put(f"/hidden-clinics/{posting.clinic_id}", headers=other_headers)

    assert await fetch_item_ids(client, "/postings", headers) == [str(posting.id)]


async def test_unhidden_clinic_leaves_the_hidden_list(client, headers):
    clinics = [await create_clinic(), await create_clinic()]
    for clinic in clinics:
        await client.put(f"/hidden-clinics/{clinic.id}", headers=headers)

    await client.delete(f"/hidden-clinics/{clinics[0].id}", headers=headers)

    assert await fetch_item_ids(client, "/hidden-clinics", headers) == [str(clinics[1].id)]


async def test_saving_twice_stores_one_bookmark(client, headers):
    posting = await create_posting()

    for _ in range(2):
        await client.put(f"/saved-postings/{posting.id}", headers=headers)

    assert await fetch_item_ids(client, "/saved-postings", headers) == [str(posting.id)]


async def test_unsaving_removes_the_bookmark(client, headers):
    posting = await create_posting()
    await client.put(f"/saved-postings/{posting.id}", headers=headers)

    await client.delete(f"/saved-postings/{posting.id}", headers=headers)

    assert (await client.get("/saved-postings/ids", headers=headers)).json() == {"postingIds": []}


async def test_bookmark_beyond_the_limit_is_refused(client, headers, monkeypatch):
    monkeypatch.setattr(bookmarks, "MAX_SAVED_POSTINGS", 1)
    await client.put(f"/saved-postings/{(await create_posting()).id}", headers=headers)

    response = await client.put(f"/saved-postings/{(await create_posting()).id}", headers=headers)

    assert response.json()["code"] == "saved_posting_limit"
