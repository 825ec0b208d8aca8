from datetime import timedelta
from uuid import UUID

import pytest

from hayani.core.clock import get_current_time
from hayani.ebooks.models import BrokenLinkReport, EbookPick
from hayani.ebooks.tasks import delete_unused_covers
from hayani.media.models import MediaFile
from tests.support.database import fetch_rows, insert_row
from tests.support.ebooks import build_ebook_body, create_ebook, create_entry
from tests.support.media import encode_image, upload_file
from tests.support.users import create_admin


async def create_pick(admin, **overrides):
    return await admin.send_request("POST", "/admin/ebooks", build_ebook_body(**overrides))


async def update_pick(admin, ebook, **overrides):
    body = build_ebook_body(**overrides)
    return await admin.send_request("PUT", f"/admin/ebooks/{ebook.id}", body)


async def upload_image(client, user, purpose="cover"):
    return (await upload_file(client, user, encode_image(), purpose=purpose)).json()["key"]


async def test_a_reader_can_download_the_cover_of_a_new_pick(client, admin, reader):
    await create_pick(admin, coverKey=await upload_image(client, admin.user))

    [ebook] = (await reader.get_json("/ebooks"))["items"]
    response = await reader.send_request("GET", f"/media/{ebook['coverKey']}?size=thumbnail")

    assert "immutable" in response.headers["cache-control"]


async def test_a_journal_photo_cannot_be_a_cover(client, admin):
    response = await create_pick(admin, coverKey=await upload_image(client, admin.user, "photo"))

    assert response.json()["fields"] == {"coverKey": {"code": "unknown_media"}}


async def test_an_edit_keeps_a_cover_that_another_admin_uploaded(client, admin):
    cover_key = await upload_image(client, await create_admin())
    ebook = await create_ebook(coverKey=cover_key)

    await update_pick(admin, ebook, title="Renamed", coverKey=cover_key)

    [saved_ebook] = await fetch_rows(EbookPick)
    assert (saved_ebook.title, saved_ebook.cover_key) == ("Renamed", UUID(cover_key))


@pytest.mark.parametrize(
    "url",
    [
        "javascript:alert(1)",
        "ftp://books.example/a",
        "books.example",
        "https://",
        "https://[",
        "https://trusted.example@other.example/",
    ],
)
async def test_a_link_that_is_no_plain_http_url_is_refused(admin, url):
    response = await create_pick(admin, url=url)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["url"])


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"recommender": "Lee Sumin"}, "recommendation"),
        ({"recommendation": "Practical."}, "recommender"),
        ({"learningPoints": ["x" * 121]}, "learningPoints"),
    ],
)
async def test_a_refusal_names_the_form_field(admin, overrides, expected_field):
    response = await create_pick(admin, **overrides)

    assert list(response.json()["fields"]) == [expected_field]


@pytest.mark.parametrize(
    ("was_published", "expected_status"), [(False, "draft"), (True, "unpublished")]
)
async def test_status_of_a_hidden_pick_depends_on_its_history(
    admin, was_published, expected_status
):
    ebook = await create_ebook(isPublished=was_published)

    response = await update_pick(admin, ebook, isPublished=False)

    assert response.json()["ebook"]["status"] == expected_status


@pytest.mark.parametrize(("is_published", "expected_status_code"), [(False, 204), (True, 409)])
async def test_only_a_draft_can_be_deleted(admin, is_published, expected_status_code):
    ebook = await create_ebook(isPublished=is_published)

    response = await admin.send_request("DELETE", f"/admin/ebooks/{ebook.id}")

    assert response.status_code == expected_status_code


async def test_a_reported_pick_lists_opens_saves_and_distinct_reporters(admin, reader):
    await create_ebook(title="Unreported")
    ebook = await create_ebook()
    await create_entry(reader.user, ebook)
    for _ in range(2):
        await reader.send_request("POST", f"/ebooks/{ebook.id}/opens")
        await reader.send_request("PUT", f"/ebooks/{ebook.id}/link-report")

    [pick] = (await admin.get_json("/admin/ebooks?isReported=true"))["items"]

    assert (pick["openCount"], pick["saveCount"], pick["reportCount"]) == (2, 1, 1)


async def test_statistics_total_the_library(admin, reader):
    await create_ebook(isPublished=False)
    ebook = await create_ebook()
    await create_entry(reader.user, ebook)
    await reader.send_request("POST", f"/ebooks/{ebook.id}/opens")

    statistics = await admin.get_json("/admin/ebook-statistics")

    assert statistics == {"publishedCount": 1, "openCount": 1, "saveCount": 1}


@pytest.mark.parametrize(
    ("changes", "expected_report_count"),
    [({"title": "Renamed"}, 1), ({"url": "https://books.example/new"}, 0)],
)
async def test_only_a_new_link_resolves_reports(admin, reader, changes, expected_report_count):
    ebook = await create_ebook()
    await reader.send_request("PUT", f"/ebooks/{ebook.id}/link-report")

    response = await update_pick(admin, ebook, **changes)

    assert response.json()["reportCount"] == expected_report_count


async def test_an_admin_can_dismiss_reports(admin, reader):
    ebook = await create_ebook()
    await reader.send_request("PUT", f"/ebooks/{ebook.id}/link-report")

    await admin.send_request("DELETE", f"/admin/ebooks/{ebook.id}/link-reports")

    assert await fetch_rows(BrokenLinkReport) == []


async def test_cleanup_deletes_only_old_unused_covers(database):
    old_time = get_current_time() - timedelta(days=2)
    used_cover = await insert_row(MediaFile(purpose="cover", created_at=old_time))
    recent_cover = await insert_row(MediaFile(purpose="cover"))
    photo = await insert_row(MediaFile(purpose="photo", created_at=old_time))
    await insert_row(MediaFile(purpose="cover", created_at=old_time))
    await create_ebook(coverKey=used_cover.key)

    await delete_unused_covers()

    remaining_keys = {media_file.key for media_file in await fetch_rows(MediaFile)}
    assert remaining_keys == {used_cover.key, recent_cover.key, photo.key}
