from enum import StrEnum, auto

from sqlalchemy.orm import Mapped, mapped_column

from hayani.core.orm import Base, CreatedAt, OptionalUserId, UuidPrimaryKey


class MediaPurpose(StrEnum):
    RESUME = auto()
    PHOTO = auto()
    COVER = auto()
    CERTIFICATE = auto()


class MediaSize(StrEnum):
    ORIGINAL = auto()
    THUMBNAIL = auto()


class MediaFile(Base):
    __tablename__ = "media_files"

    key: Mapped[UuidPrimaryKey]
    # A cover outlives the admin who uploaded it.
    owner_id: Mapped[OptionalUserId] = mapped_column(index=True)
    purpose: Mapped[MediaPurpose]
    created_at: Mapped[CreatedAt]

    @property
    def content_type(self) -> str:
        return "application/pdf" if self.purpose == MediaPurpose.RESUME else "image/jpeg"
