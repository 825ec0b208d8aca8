from hayani.ebooks.models import BrokenLinkReport
from hayani.postings.report_models import PostingReport, PostingReportReason
from tests.support.career import create_clinic, create_posting
from tests.support.database import insert_row
from tests.support.ebooks import create_ebook
from tests.support.users import build_auth_headers, create_admin, create_user


async def get_queue_sizes(client, user):
    return await client.get("/admin/review-queues", headers=build_auth_headers(user))


async def test_sizes_count_only_items_that_await_a_decision(client):
    await create_clinic(status="pending")
    posting, ebook = await create_posting(), await create_ebook()
    for status in ("open", "open", "upheld"):
        await insert_row(
            PostingReport(
                posting_id=posting.id, reason=PostingReportReason.OTHER, details="", status=status
            )
        )
    for reporter in (await create_user(), await create_user()):
        await insert_row(BrokenLinkReport(ebook_id=ebook.id, user_id=reporter.id))

    response = await get_queue_sizes(client, await create_admin())

    assert response.json() == {
        "clinics": 1,
        "postingReports": 2,
        "communityReports": 0,
        "brokenLinks": 1,
    }


async def test_a_seeker_is_refused(client):
    response = await get_queue_sizes(client, await create_user())

    assert response.status_code == 403
