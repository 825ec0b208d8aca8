"""Media files under MEDIA_DIRECTORY. These functions block, so callers run them in a thread."""

import os
from collections.abc import Iterable
from contextlib import suppress
from datetime import datetime
from pathlib import Path
from uuid import UUID

from hayani.core.settings import get_settings
from hayani.media.models import MediaSize

FILE_GLOB = f"??/{'[0-9a-f]' * 32}.*"


def get_file_path(key: UUID, size: MediaSize = MediaSize.ORIGINAL) -> Path:
    return get_settings().media_directory / key.hex[:2] / f"{key.hex}.{size}"


def write_files(key: UUID, contents_by_size: dict[MediaSize, bytes]) -> None:
    for size, content in contents_by_size.items():
        path = get_file_path(key, size)
        path.parent.mkdir(parents=True, exist_ok=True)
        with path.open("wb") as file:
            file.write(content)
            # The device discards its copy once the upload is acknowledged.
            file.flush()
            os.fsync(file.fileno())


def list_keys(modified_before: datetime) -> set[UUID]:
    keys = set()
    for path in get_settings().media_directory.glob(FILE_GLOB):
        # Another process can delete the file after it is listed.
        with suppress(FileNotFoundError):
            if path.stat().st_mtime < modified_before.timestamp():
                keys.add(UUID(path.stem))
    return keys


def delete_files(keys: Iterable[UUID]) -> None:
    for key in keys:
        for size in MediaSize:
            get_file_path(key, size).unlink(missing_ok=True)
