import asyncio
import json
from pathlib import Path

import pytest

from tests.support.journal import build_entry, build_mutation, list_texts, send_mutations
from tests.support.users import build_auth_headers, create_user

TEXT_CASES = json.loads(Path(__file__).with_name("entry_text_cases.json").read_bytes())


def build_creations(record_count):
    return [
        build_mutation(None, build_entry(text=f"entry {index}"), recordId=f"record-{index}")
        for index in range(record_count)
    ]


async def test_entry_is_stored_unchanged_under_its_client_id(sync_journal):
    entry = build_entry(text="Good day ", stickers=[{"id": "heart", "offset": 9}])
    await sync_journal(build_mutation(None, entry, recordId="client-id"))

    assert (await sync_journal())["records"] == [{"id": "client-id", "content": entry}]


async def test_only_changes_after_since_revision_are_returned(sync_journal):
    first, second = build_creations(2)
    revision = (await sync_journal(first))["revision"]

    assert list_texts(await sync_journal(second, since_revision=revision)) == ["entry 1"]


async def test_changes_are_paginated(sync_journal):
    *batch, last = build_creations(201)
    await sync_journal(*batch)

    first_page = await sync_journal(last)
    second_page = await sync_journal(since_revision=first_page["revision"])

    assert (len(first_page["records"]), first_page["hasMore"]) == (200, True)
    assert (list_texts(second_page), second_page["hasMore"]) == (["entry 200"], False)


async def test_deletion_is_returned_as_a_tombstone(sync_journal):
    revision = (await sync_journal(build_mutation(None, build_entry())))["revision"]

    response = await sync_journal(build_mutation(build_entry(), None), since_revision=revision)

    assert response["records"] == [{"id": "record", "content": None}]


async def test_retried_creation_does_not_restore_a_deleted_entry(sync_journal):
    creation = build_mutation(None, build_entry())
    await sync_journal(creation, build_mutation(build_entry(), None))

    assert list_texts(await sync_journal(creation)) == []


async def test_concurrent_requests_store_each_record_once(sync_journal):
    await asyncio.gather(*map(sync_journal, build_creations(6) * 2))

    response = await sync_journal()

    assert (len(response["records"]), response["revision"]) == (6, 6)


async def test_users_with_the_same_ids_do_not_share_records(client, sync_journal):
    mutation = build_mutation(None, build_entry(text="mine"))
    await sync_journal(mutation)

    other_mutation = mutation | {"content": build_entry(text="theirs")}
    other_response = await send_mutations(client, await create_user(), other_mutation)

    assert list_texts(other_response) == ["theirs"]
    assert list_texts(await sync_journal()) == ["mine"]


@pytest.mark.parametrize(
    "overrides",
    [
        {"kind": "unknown"},
        {"text": "a\x00"},
        {"date": "2027-02-30"},
        {"text": "a", "stickers": [{"id": "heart", "offset": 2}]},
        {"stickers": [{"id": "heart", "offset": 0}] * 21},
    ],
)
async def test_invalid_mutation_does_not_block_the_next(sync_journal, overrides):
    invalid_mutation = build_mutation(None, build_entry(**overrides))

    response = await sync_journal(invalid_mutation, *build_creations(1))

    assert response["results"][0]["error"]["code"] == "validation_failed"
    assert list_texts(response) == ["entry 0"]


@pytest.mark.parametrize("case", TEXT_CASES, ids=lambda case: case["name"])
async def test_text_length_counts_graphemes(sync_journal, case):
    entry = build_entry(text=case["unit"] * case["repeatCount"])

    response = await sync_journal(build_mutation(None, entry))

    assert (response["results"][0]["error"] is None) == case["isValid"]


async def test_batch_of_201_mutations_is_refused(client, user):
    response = await client.post(
        "/journal/sync",
        json={"sinceRevision": 0, "mutations": build_creations(201)},
        headers=build_auth_headers(user),
    )

    assert response.json()["fields"]["mutations"]["context"]["max_length"] == 200
