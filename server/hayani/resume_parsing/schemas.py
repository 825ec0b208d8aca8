from typing import Self
from uuid import UUID

from pydantic import Field, model_validator
from pydantic_core import PydanticCustomError

from hayani.core.schemas import ApiModel, RequestModel
from hayani.resume_parsing.engine.results import ParsedResume
from hayani.resume_parsing.models import ParseFailure, ParseJobStatus, ParseSource


class ParseJobRequest(RequestModel):
    file_key: UUID | None = None
    text: str | None = Field(default=None, min_length=1, max_length=10_000)

    @model_validator(mode="after")
    def validate_single_input(self) -> Self:
        if (self.file_key is None) == (self.text is None):
            raise PydanticCustomError("single_input", "Exactly one of fileKey and text is required")
        return self


class ParseJobResponse(ApiModel):
    id: UUID
    user_id: UUID
    source: ParseSource
    file_key: UUID | None
    status: ParseJobStatus
    result: ParsedResume | None
    error: ParseFailure | None
