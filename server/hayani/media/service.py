import asyncio
import logging
from collections.abc import Collection
from datetime import timedelta
from uuid import UUID, uuid4

from anyio import CapacityLimiter, to_process
from sqlalchemy import ColumnElement, delete, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from hayani.core.body_limit import MAX_UPLOAD_BYTES
from hayani.core.clock import get_current_time
from hayani.core.database import run_after_commit
from hayani.core.errors import InvalidFieldError, NotFoundError, ServiceUnavailableError
from hayani.media import storage
from hayani.media.errors import NotPdfError, PdfTooLargeError
from hayani.media.images import render_image_sizes
from hayani.media.models import MediaFile, MediaPurpose, MediaSize
from hayani.users.models import Role, User

# PDF readers accept a header anywhere in the first 1,024 bytes.
PDF_HEADER_SEARCH_BYTES = 1024
# A file is uploaded before the form that refers to it is saved.
UNREFERENCED_MEDIA_RETENTION = timedelta(days=1)

logger = logging.getLogger(__name__)
# A 2 MB file can take 400 MB to decode, so images are decoded one at a time in a child process.
image_limiter = CapacityLimiter(1)


def validate_pdf(content: bytes) -> None:
    if len(content) > MAX_UPLOAD_BYTES:
        raise PdfTooLargeError(f"file has {len(content)} bytes; the limit is {MAX_UPLOAD_BYTES}")
    if b"%PDF-" not in content[:PDF_HEADER_SEARCH_BYTES]:
        raise NotPdfError("file has no %PDF- header")


async def store_media(
    session: AsyncSession, content: bytes, *, purpose: MediaPurpose, owner_id: UUID
) -> MediaFile:
    if purpose == MediaPurpose.RESUME:
        validate_pdf(content)
        contents_by_size = {MediaSize.ORIGINAL: content}
    else:
        contents_by_size = await to_process.run_sync(
            render_image_sizes, content, limiter=image_limiter
        )

    media_file = MediaFile(key=uuid4(), owner_id=owner_id, purpose=purpose)
    try:
        await asyncio.to_thread(storage.write_files, media_file.key, contents_by_size)
    except OSError as error:
        logger.exception("Cannot write media key=%s", media_file.key)
        raise ServiceUnavailableError("MEDIA_DIRECTORY is not writable") from error
    session.add(media_file)
    await session.flush()
    return media_file


def can_read_media(user: User, media_file: MediaFile) -> bool:
    return (
        media_file.owner_id == user.id
        or media_file.purpose == MediaPurpose.COVER
        or (media_file.purpose == MediaPurpose.CERTIFICATE and user.role == Role.ADMIN)
    )


async def get_readable_media(session: AsyncSession, key: UUID, user: User) -> MediaFile:
    media_file = await session.get(MediaFile, key)
    if media_file is None or not can_read_media(user, media_file):
        raise NotFoundError(f"key={key} not found for user_id={user.id}")
    return media_file


async def require_owned_media(
    session: AsyncSession,
    keys: Collection[UUID],
    *,
    owner_id: UUID,
    purpose: MediaPurpose,
    field_path: str,
) -> None:
    """Refuse the request field at field_path unless owner_id uploaded every key for purpose."""
    owned_count = await session.scalar(
        select(func.count()).where(
            MediaFile.key.in_(keys), MediaFile.owner_id == owner_id, MediaFile.purpose == purpose
        )
    )
    if owned_count != len(set(keys)):
        raise InvalidFieldError(field_path, "unknown_media")


async def delete_media(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    """Delete the media rows that match condition, and their files once session commits."""
    keys = list(await session.scalars(delete(MediaFile).where(condition).returning(MediaFile.key)))
    run_after_commit(session, lambda: asyncio.to_thread(storage.delete_files, keys))


async def delete_unreferenced_media(
    session: AsyncSession, purpose: MediaPurpose, key_column: InstrumentedAttribute[UUID | None]
) -> None:
    """Delete the old media of purpose whose key is in no row of key_column."""
    await delete_media(
        session,
        (MediaFile.purpose == purpose)
        & (MediaFile.created_at < get_current_time() - UNREFERENCED_MEDIA_RETENTION)
        & ~exists().where(key_column == MediaFile.key),
    )
