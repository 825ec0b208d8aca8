from hayani.journal.commands import advance_revisions
from hayani.journal.models import JournalRecord
from tests.support.database import insert_row
from tests.support.users import build_auth_headers, create_user


async def test_device_ahead_of_a_restored_database_receives_its_records(client):
    user = await create_user()
    await insert_row(JournalRecord(user_id=user.id, id="restored", revision=3, content=None))

    await advance_revisions()

    response = await client.post(
        "/journal/sync",
        json={"sinceRevision": 500, "mutations": []},
        headers=build_auth_headers(user),
    )
    assert [record["id"] for record in response.json()["records"]] == ["restored"]
