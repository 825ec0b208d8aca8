from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, UploadFile
from fastapi.responses import FileResponse

from hayani.auth.dependencies import CurrentUser
from hayani.core.database import DatabaseSession
from hayani.core.errors import ForbiddenError, NotFoundError
from hayani.core.rate_limits import enforce_rate_limit
from hayani.media import service, storage
from hayani.media.models import MediaFile, MediaPurpose, MediaSize
from hayani.media.schemas import MediaResponse
from hayani.users.models import Role

UPLOADS_PER_HOUR = 600
# A key's content never changes. Personal files are cached per account by the app instead.
COVER_CACHE_CONTROL = "private, max-age=31536000, immutable"

router = APIRouter(prefix="/media", tags=["media"])


@router.post("", status_code=201, response_model=MediaResponse)
async def upload_media(
    file: UploadFile,
    purpose: Annotated[MediaPurpose, Form()],
    user: CurrentUser,
    session: DatabaseSession,
) -> MediaFile:
    if purpose == MediaPurpose.COVER and user.role != Role.ADMIN:
        raise ForbiddenError(f"role={user.role} cannot upload purpose={purpose}")
    # Returns the connection used for authentication to the pool while the file is processed.
    await session.commit()
    await enforce_rate_limit("uploads", user.id, limit=UPLOADS_PER_HOUR, window_seconds=3600)
    return await service.store_media(session, await file.read(), purpose=purpose, owner_id=user.id)


@router.get("/{key}", response_class=FileResponse)
async def download_media(
    key: UUID, user: CurrentUser, session: DatabaseSession, size: MediaSize = MediaSize.ORIGINAL
) -> FileResponse:
    media_file = await service.get_readable_media(session, key, user)
    path = storage.get_file_path(key, size)
    if not path.is_file():
        raise NotFoundError(f"key={key} has no file of size={size}")
    is_cover = media_file.purpose == MediaPurpose.COVER
    headers = {
        "Cache-Control": COVER_CACHE_CONTROL if is_cover else "no-store",
        "X-Content-Type-Options": "nosniff",
    }
    return FileResponse(path, media_type=media_file.content_type, headers=headers)
