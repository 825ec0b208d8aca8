from typing import Literal

from pydantic import Field

from hayani.core.schemas import ApiModel


class Skill(ApiModel):
    id: str
    kind: Literal["clinical", "desk", "software", "certificate", "benefit"]
    name_ko: str
    name_en: str
    # Labels for badges.
    short_name_ko: str
    short_name_en: str
    aliases: list[str]
    # Index in stored tag masks, so it never changes. Benefits are not tags and have none.
    bit_index: int | None = Field(default=None, exclude=True)
