from datetime import datetime

from hayani.core.schemas import ApiModel


class CharacterResponse(ApiModel):
    hunger: int
    affection: int
    last_fed_at: datetime | None
    last_pet_at: datetime | None
    # None if the character can be fed now.
    next_feed_at: datetime | None
    remaining_pet_count: int
