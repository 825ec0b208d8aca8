from uuid import UUID

from hayani.core.schemas import ApiModel


class MediaResponse(ApiModel):
    key: UUID
