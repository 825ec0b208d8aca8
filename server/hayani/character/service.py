from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hayani.character.errors import FeedCooldownError, PetLimitError
from hayani.character.models import Character
from hayani.character.schemas import CharacterResponse
from hayani.core.clock import get_current_time, get_kst_date

MAX_METER_VALUE = 100
HUNGER_DECAY_INTERVAL = timedelta(hours=3)
HUNGER_DECAY_AMOUNT = 5
FEED_AMOUNT = 20
FEED_COOLDOWN = timedelta(hours=1)
PET_AMOUNT = 5
DAILY_PET_LIMIT = 10


def apply_hunger_decay(character: Character) -> None:
    """Apply the elapsed whole intervals. The remainder counts toward the next interval."""
    elapsed_time = get_current_time() - character.hunger_updated_at
    interval_count = max(0, elapsed_time // HUNGER_DECAY_INTERVAL)
    character.hunger = max(0, character.hunger - interval_count * HUNGER_DECAY_AMOUNT)
    character.hunger_updated_at += interval_count * HUNGER_DECAY_INTERVAL


async def lock_character(session: AsyncSession, user_id: UUID) -> Character:
    """Return the up-to-date character of user_id under a row lock, creating it on first use."""
    await session.execute(insert(Character).values(user_id=user_id).on_conflict_do_nothing())
    character = await session.get_one(Character, user_id, with_for_update=True)
    apply_hunger_decay(character)
    return character


def get_next_feed_time(character: Character) -> datetime | None:
    if character.last_fed_at is None:
        return None
    next_feed_time = character.last_fed_at + FEED_COOLDOWN
    return next_feed_time if next_feed_time > get_current_time() else None


def count_pets_today(character: Character) -> int:
    if character.last_pet_at is None or get_kst_date(character.last_pet_at) != get_kst_date():
        return 0
    return character.pet_count


def build_character_response(character: Character) -> CharacterResponse:
    return CharacterResponse(
        hunger=character.hunger,
        affection=character.affection,
        last_fed_at=character.last_fed_at,
        last_pet_at=character.last_pet_at,
        next_feed_at=get_next_feed_time(character),
        remaining_pet_count=DAILY_PET_LIMIT - count_pets_today(character),
    )


async def get_character(session: AsyncSession, user_id: UUID) -> CharacterResponse:
    return build_character_response(await lock_character(session, user_id))


async def feed_character(session: AsyncSession, user_id: UUID) -> CharacterResponse:
    character = await lock_character(session, user_id)
    if next_feed_time := get_next_feed_time(character):
        raise FeedCooldownError(f"The cooldown lasts until next_feed_at={next_feed_time}")
    character.hunger = min(MAX_METER_VALUE, character.hunger + FEED_AMOUNT)
    character.last_fed_at = get_current_time()
    return build_character_response(character)


async def pet_character(session: AsyncSession, user_id: UUID) -> CharacterResponse:
    character = await lock_character(session, user_id)
    pet_count = count_pets_today(character)
    if pet_count >= DAILY_PET_LIMIT:
        raise PetLimitError(f"pet_count={pet_count}; the daily limit is {DAILY_PET_LIMIT}")
    character.affection = min(MAX_METER_VALUE, character.affection + PET_AMOUNT)
    character.pet_count = pet_count + 1
    character.last_pet_at = get_current_time()
    return build_character_response(character)
