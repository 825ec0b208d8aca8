"""The content of each kind of journal record."""

from datetime import date
from enum import StrEnum, auto
from typing import Annotated, Literal, Self
from uuid import UUID

import regex
from pydantic import (
    AwareDatetime,
    Field,
    StringConstraints,
    TypeAdapter,
    field_validator,
    model_validator,
)

from hayani.core.orm import JsonObject
from hayani.core.schemas import ClientId, RequestModel

MAX_ENTRY_GRAPHEMES = 200
# Bounds the stored size, because one grapheme can have any number of code points.
MAX_ENTRY_CODE_POINTS = 4000
MAX_CHECKPOINT_COUNT = 50
MAX_TOUCH_COUNT = 3660

GoalTitle = Annotated[str, Field(min_length=1, max_length=200)]


class StickerPlacement(RequestModel):
    id: ClientId
    # The number of code points of the entry's text that precede the sticker.
    offset: int = Field(ge=0)


class EntryContent(RequestModel):
    kind: Literal["entry"]
    date: date
    # Trimming would shift the sticker offsets.
    text: Annotated[
        str, StringConstraints(strip_whitespace=False, max_length=MAX_ENTRY_CODE_POINTS)
    ]
    mood: str = Field(min_length=1, max_length=16)
    photo_keys: list[UUID] = Field(max_length=4)
    stickers: list[StickerPlacement] = Field(max_length=20)
    created_at: AwareDatetime
    updated_at: AwareDatetime

    @field_validator("text")
    @classmethod
    def validate_text_length(cls, text: str) -> str:
        if not text.strip() or len(regex.findall(r"\X", text)) > MAX_ENTRY_GRAPHEMES:
            raise ValueError(f"text must have 1 to {MAX_ENTRY_GRAPHEMES} graphemes")
        return text

    @model_validator(mode="after")
    def validate_sticker_offsets(self) -> Self:
        if any(sticker.offset > len(self.text) for sticker in self.stickers):
            raise ValueError(f"A sticker offset exceeds the text length of {len(self.text)}")
        return self


class GoalStatus(StrEnum):
    OPEN = auto()
    DONE = auto()


class GoalContent(RequestModel):
    title: GoalTitle
    status: GoalStatus
    created_at: AwareDatetime


class DailyGoalContent(GoalContent):
    kind: Literal["daily"]
    date: date


class ProjectCheckpoint(RequestModel):
    id: ClientId
    title: GoalTitle
    done: bool


class ProjectContent(GoalContent):
    kind: Literal["project"]
    deadline: date
    checkpoints: list[ProjectCheckpoint] = Field(max_length=MAX_CHECKPOINT_COUNT)
    touches: list[date] = Field(max_length=MAX_TOUCH_COUNT)

    @model_validator(mode="after")
    def validate_checkpoint_ids(self) -> Self:
        if len({checkpoint.id for checkpoint in self.checkpoints}) < len(self.checkpoints):
            raise ValueError("checkpoints must have unique ids")
        return self


RecordContent = EntryContent | DailyGoalContent | ProjectContent

CONTENT_ADAPTER: TypeAdapter[RecordContent] = TypeAdapter(RecordContent)


def parse_content(value: JsonObject | None) -> RecordContent | None:
    return None if value is None else CONTENT_ADAPTER.validate_python(value)


def get_photo_keys(content: RecordContent | None) -> set[UUID]:
    return set(content.photo_keys) if isinstance(content, EntryContent) else set()
