import pytest

from hayani.core.database import open_transaction
from hayani.policies.models import PolicyNote
from hayani.policies.starter_content import import_content
from tests.support.database import fetch_rows
from tests.support.users import create_admin, sign_in_client

NOTE_BODY = {
    "title": "종별가산율 개편",
    "body": "<b>15%p</b> 낮아졌어요.",
    "effectiveFrom": "2024-01-01",
    "sourceName": "보건복지부",
    "isPublished": True,
}


@pytest.fixture(autouse=True)
async def admin(client):
    return sign_in_client(client, await create_admin())


async def post_note(client, **overrides):
    return (await client.post("/admin/policy-notes", json=NOTE_BODY | overrides)).json()


async def test_list_has_published_notes_by_descending_effective_date(client):
    await post_note(client, title="Older")
    await post_note(client, title="Draft", isPublished=False)
    await post_note(client, title="Newer", effectiveFrom="2030-01-01")

    response = await client.get("/policy-notes")

    assert [note["title"] for note in response.json()["items"]] == ["Newer", "Older"]


async def test_body_is_returned_as_written(client):
    note = await post_note(client)

    assert (await client.get(f"/policy-notes/{note['id']}")).json()["body"] == NOTE_BODY["body"]


async def test_unpublished_note_is_not_readable(client):
    note = await post_note(client)

    await client.put(f"/admin/policy-notes/{note['id']}", json=NOTE_BODY | {"isPublished": False})

    assert (await client.get(f"/policy-notes/{note['id']}")).status_code == 404


async def test_edit_keeps_the_publication_time(client):
    note = await post_note(client)

    response = await client.put(
        f"/admin/policy-notes/{note['id']}", json=NOTE_BODY | {"title": "Edited"}
    )

    assert response.json() == note | {"title": "Edited"}


async def test_deleted_note_leaves_the_admin_list(client):
    note = await post_note(client)

    await client.delete(f"/admin/policy-notes/{note['id']}")

    assert (await client.get("/admin/policy-notes")).json()["items"] == []


@pytest.mark.parametrize("url", ["javascript:alert(1)", "www.example.com", "https://"])
async def test_source_link_must_be_a_web_address(client, url):
    assert list((await post_note(client, sourceUrl=url))["fields"]) == ["sourceUrl"]


@pytest.mark.parametrize("locale", ["en", "ko"])
async def test_starter_notes_load_as_drafts(locale):
    async with open_transaction() as session:
        await import_content(session, locale=locale, publish=False)

    assert len(await fetch_rows(PolicyNote, published_at=None)) == 15


async def test_repeated_starter_import_adds_nothing():
    async with open_transaction() as session:
        counts = [await import_content(session, locale="ko", publish=False) for _ in range(2)]

    assert counts == [15, 0]


@pytest.mark.parametrize("locale", ["en", "ko"])
async def test_starter_implant_extension_is_marked_as_announced_only(locale):
    async with open_transaction() as session:
        await import_content(session, locale=locale, publish=True)

    notes = await fetch_rows(PolicyNote, is_announced_only=True)
    assert [note.starter_key for note in notes] == ["edentulous-implants-2027"]
