from datetime import timedelta

import pytest

from hayani.core.clock import get_current_time
from hayani.journal.tasks import delete_unused_photos
from hayani.media.models import MediaFile
from tests.support.clock import advance_clock
from tests.support.database import fetch_rows, update_row
from tests.support.journal import (
    build_entry,
    build_mutation,
    build_project,
    list_contents,
    send_mutations,
)
from tests.support.media import encode_image, upload_file
from tests.support.users import create_user


@pytest.fixture
async def entry(client, user, sync_journal):
    """A stored entry with one photo that was uploaded a year ago."""
    key = (await upload_file(client, user, encode_image(), purpose="photo")).json()["key"]
    [media_file] = await fetch_rows(MediaFile)
    await update_row(media_file, created_at=get_current_time() - timedelta(days=365))
    content = build_entry(photoKeys=[key])
    await sync_journal(build_mutation(None, content))
    return content


async def purge_photos_after(day_count):
    with advance_clock(timedelta(days=day_count)):
        await delete_unused_photos()


async def test_photo_of_another_user_is_refused(client, entry):
    response = await send_mutations(client, await create_user(), build_mutation(None, entry))

    assert response["results"][0]["error"]["code"] == "unknown_photo"


async def test_referenced_photo_is_not_purged(sync_journal, entry):
    await sync_journal(build_mutation(None, build_project(), recordId="project"))

    await purge_photos_after(31)

    assert len(await fetch_rows(MediaFile)) == 1


@pytest.mark.parametrize(("day_count", "expected_count"), [(29, 1), (31, 0)])
async def test_removed_photo_is_kept_for_30_days(sync_journal, entry, day_count, expected_count):
    await sync_journal(build_mutation(entry, None))

    await purge_photos_after(day_count)

    assert len(await fetch_rows(MediaFile)) == expected_count


async def test_edit_of_a_deleted_entry_restores_its_photo(sync_journal, entry):
    edit = entry | {"text": "edited"}

    response = await sync_journal(build_mutation(entry, None), build_mutation(entry, edit))

    assert list_contents(response) == [edit]


async def test_edit_keeps_its_text_after_its_photo_was_purged(sync_journal, entry):
    await sync_journal(build_mutation(entry, None))
    await purge_photos_after(31)

    response = await sync_journal(build_mutation(entry, entry | {"text": "edited"}))

    assert list_contents(response) == [build_entry(text="edited")]
