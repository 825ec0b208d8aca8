from datetime import timedelta

import pytest

from hayani.core.clock import get_kst_date
from hayani.postings.report_models import PostingReport
from tests.support.database import insert_row, update_row
from tests.support.recruiting import POSTING_BODY, authenticate_as_clinic, publish_posting

TAGS = ["scaling", "sealant"]


@pytest.fixture(autouse=True)
async def report(client):
    """An upheld report about a posting of the clinic that sends every request of client."""
    await authenticate_as_clinic(client)
    posting_id = (await publish_posting(client, tags=TAGS)).json()["id"]
    return await insert_row(
        PostingReport(posting_id=posting_id, reason="false_terms", details="", status="upheld")
    )


async def publish_copy(client, **changes):
    return await publish_posting(client, **{"idempotencyKey": "copy", "tags": TAGS} | changes)


@pytest.mark.parametrize(
    "changes",
    [
        {},
        {"closesOn": str(get_kst_date() + timedelta(days=60))},
        {"title": POSTING_BODY["title"].upper().replace(" ", "  ")},
        {"tags": TAGS[::-1]},
    ],
    ids=["identical", "deadline", "case and spacing", "tag order"],
)
async def test_unchanged_copy_is_refused(client, changes):
    response = await publish_copy(client, **changes)

    assert (response.status_code, response.json()["code"]) == (409, "same_as_removed_posting")


@pytest.mark.parametrize("changes", [{"payMin": 3_000_000}, {"description": "Corrected text"}])
async def test_corrected_copy_is_published(client, changes):
    assert (await publish_copy(client, **changes)).status_code == 201


async def test_edit_cannot_restore_the_removed_content(client):
    copy = (await publish_copy(client, description="Corrected text")).json()

    response = await client.put(
        f"/clinic/postings/{copy['id']}", json=POSTING_BODY | {"tags": TAGS}
    )

    assert response.json()["code"] == "same_as_removed_posting"


async def test_dismissed_report_does_not_block_a_copy(client, report):
    await update_row(report, status="dismissed")

    assert (await publish_copy(client)).status_code == 201


async def test_another_clinic_can_publish_the_same_content(client):
    await authenticate_as_clinic(client)

    assert (await publish_copy(client)).status_code == 201
