import asyncio

import pytest
from sqlalchemy import delete

from hayani.core.database import open_transaction
from hayani.ebooks import reading_list
from hayani.ebooks.models import ReadingListEntry, ReadingNote
from hayani.users.models import User
from tests.support.database import fetch_rows
from tests.support.ebooks import build_ebook_body, create_ebook, create_entry
from tests.support.users import create_user


@pytest.fixture
async def ebook(database):
    return await create_ebook()


async def put_entry(reader, ebook, subpath, **body):
    return await reader.send_request("PUT", f"/reading-list/{ebook.id}/{subpath}", body)


async def get_only_entry(reader):
    [entry] = (await reader.get_json("/reading-list"))["items"]
    return entry


async def list_notes(reader, ebook):
    notes = (await reader.get_json(f"/reading-list/{ebook.id}/notes"))["items"]
    return [(note["text"], note["page"]) for note in notes]


async def test_parallel_saves_create_one_entry(reader, ebook):
    responses = await asyncio.gather(
        *(put_entry(reader, ebook, "status", status="want_to_read") for _ in range(8))
    )

    assert {response.status_code for response in responses} == {204}
    assert (await get_only_entry(reader))["status"] == "want_to_read"


@pytest.mark.parametrize(("percent", "expected_status"), [(40, "reading"), (100, "finished")])
async def test_progress_sets_the_status(reader, ebook, percent, expected_status):
    await put_entry(reader, ebook, "progress", progressPercent=percent)

    entry = await get_only_entry(reader)
    assert (entry["status"], entry["progressPercent"]) == (expected_status, percent)


async def test_refused_progress_does_not_save_the_book(reader, ebook):
    response = await put_entry(reader, ebook, "progress", progressPercent=101)

    assert response.status_code == 422
    assert await fetch_rows(ReadingListEntry) == []


async def test_undoing_finished_restores_the_progress(reader, ebook):
    await put_entry(reader, ebook, "progress", progressPercent=40)
    await put_entry(reader, ebook, "status", status="finished")

    await put_entry(reader, ebook, "status", status="reading")

    entry = await get_only_entry(reader)
    assert (entry["progressPercent"], entry["finishedAt"]) == (40, None)


async def test_finishing_twice_keeps_the_first_time(reader, ebook):
    await put_entry(reader, ebook, "status", status="finished")
    finished_at = (await get_only_entry(reader))["finishedAt"]

    await put_entry(reader, ebook, "status", status="finished")

    assert (await get_only_entry(reader))["finishedAt"] == finished_at


async def test_rating_an_unfinished_book_is_refused(reader, ebook):
    await create_entry(reader.user, ebook)

    response = await put_entry(reader, ebook, "rating", rating=5)

    assert (response.status_code, response.json()["code"]) == (409, "ebook_not_finished")


async def test_a_rating_joins_the_average_of_all_readers(reader, ebook):
    for _ in range(2):
        await create_entry(await create_user(), ebook, rating=5)
    await put_entry(reader, ebook, "status", status="finished")

    await put_entry(reader, ebook, "rating", rating=2)

    entry = await get_only_entry(reader)
    assert (entry["rating"], entry["ebook"]["averageRating"]) == (2, 4)


async def test_a_full_list_refuses_only_new_books(reader, ebook, monkeypatch):
    monkeypatch.setattr(reading_list, "MAX_ENTRY_COUNT", 1)
    await create_entry(reader.user, ebook)

    addition = await put_entry(reader, await create_ebook(), "status", status="reading")
    update = await put_entry(reader, ebook, "status", status="finished")

    assert (addition.json()["code"], update.status_code) == ("reading_list_full", 204)


async def test_saving_a_note_id_again_replaces_the_note(reader, ebook):
    await put_entry(reader, ebook, "notes/a", text="First")

    await put_entry(reader, ebook, "notes/a", text="<b>치주낭</b> 4 mm", page=12)

    assert await list_notes(reader, ebook) == [("<b>치주낭</b> 4 mm", 12)]


async def test_a_note_past_the_limit_is_refused(reader, ebook, monkeypatch):
    monkeypatch.setattr(reading_list, "MAX_NOTES_PER_EBOOK", 1)
    await put_entry(reader, ebook, "notes/a", text="First")

    response = await put_entry(reader, ebook, "notes/b", text="Second")

    assert response.json()["code"] == "reading_note_limit"


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
async def test_changing_a_note_changes_the_entrys_updated_at(reader, ebook, method):
    await put_entry(reader, ebook, "notes/a", text="First")
    updated_at = (await get_only_entry(reader))["updatedAt"]

    await reader.send_request(method, f"/reading-list/{ebook.id}/notes/a", {"text": "Second"})

    assert (await get_only_entry(reader))["updatedAt"] > updated_at


async def test_another_user_cannot_read_a_note(reader, admin, ebook):
    await put_entry(reader, ebook, "notes/a", text="Private")

    assert await list_notes(admin, ebook) == []


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
async def test_another_user_cannot_change_a_note(reader, admin, ebook, method):
    await put_entry(reader, ebook, "notes/a", text="Private")

    await admin.send_request(method, f"/reading-list/{ebook.id}/notes/a", {"text": "Changed"})

    assert await list_notes(reader, ebook) == [("Private", None)]


async def test_unpublishing_keeps_a_saved_book_and_its_notes(reader, admin, ebook):
    await put_entry(reader, ebook, "notes/a", text="Keep this")

    await admin.send_request(
        "PUT", f"/admin/ebooks/{ebook.id}", build_ebook_body(isPublished=False)
    )

    assert (await reader.get_json(f"/ebooks/{ebook.id}"))["ebook"]["isPublished"] is False
    assert (await get_only_entry(reader))["noteCount"] == 1
    assert await list_notes(reader, ebook) == [("Keep this", None)]


async def test_removing_a_book_deletes_its_notes(reader, ebook):
    await put_entry(reader, ebook, "notes/a", text="First")

    await reader.send_request("DELETE", f"/reading-list/{ebook.id}")

    assert await fetch_rows(ReadingNote) == []


async def test_deleting_the_user_deletes_entries_and_notes(reader, ebook):
    await put_entry(reader, ebook, "notes/a", text="First")

    async with open_transaction() as session:
        await session.execute(delete(User).filter_by(id=reader.user.id))

    assert (await fetch_rows(ReadingListEntry), await fetch_rows(ReadingNote)) == ([], [])
