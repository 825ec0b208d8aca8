from datetime import timedelta
from uuid import uuid4

import pytest

from hayani.media.models import MediaFile, MediaSize
from hayani.media.storage import get_file_path, write_files
from hayani.media.tasks import delete_orphaned_files
from tests.support.clock import advance_clock
from tests.support.database import insert_row

pytestmark = pytest.mark.usefixtures("database")


def write_file(key):
    write_files(key, {MediaSize.ORIGINAL: b"content"})
    return get_file_path(key)


async def write_file_with_row():
    return write_file((await insert_row(MediaFile(purpose="photo"))).key)


async def run_task_after(**duration):
    with advance_clock(timedelta(**duration)):
        await delete_orphaned_files()


async def test_only_the_file_without_a_row_is_deleted():
    paths = [await write_file_with_row(), write_file(uuid4())]

    await run_task_after(days=2)

    assert [path.exists() for path in paths] == [True, False]


async def test_file_of_an_upload_in_progress_is_kept():
    await write_file_with_row()
    path = write_file(uuid4())

    await run_task_after(hours=1)

    assert path.exists()


async def test_files_are_kept_if_the_database_lacks_most_of_them():
    paths = [await write_file_with_row(), write_file(uuid4()), write_file(uuid4())]

    await run_task_after(days=2)

    assert all(path.exists() for path in paths)
