from tests.support.career import create_clinic, create_posting
from tests.support.users import build_auth_headers, create_recruiter


async def fetch_shared_posting(client, posting, recruiter):
    headers = build_auth_headers(recruiter)
    return (await client.get(f"/clinic/shared-postings/{posting.id}", headers=headers)).json()


async def test_recruiter_without_a_clinic_reads_another_clinics_posting(client):
    posting = await create_posting()

    shared_posting = await fetch_shared_posting(client, posting, await create_recruiter())

    assert (shared_posting["title"], shared_posting["isOwn"]) == (posting.title, False)


async def test_own_posting_is_marked(client):
    recruiter = await create_recruiter()
    posting = await create_posting(await create_clinic(recruiter))

    assert (await fetch_shared_posting(client, posting, recruiter))["isOwn"] is True
