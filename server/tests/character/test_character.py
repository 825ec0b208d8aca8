import asyncio
from datetime import timedelta

import pytest

from hayani.character.models import Character
from tests.support.database import insert_row
from tests.support.users import build_auth_headers, create_user


@pytest.fixture
async def user(database, clock):
    return await create_user()


@pytest.fixture
def fetch_character(client, user):
    async def send_request():
        return (await client.get("/character", headers=build_auth_headers(user))).json()

    return send_request


@pytest.fixture
def post_action(client, user):
    async def send_request(action):
        return (await client.post(f"/character/{action}", headers=build_auth_headers(user))).json()

    return send_request


async def test_both_meters_start_at_50(fetch_character):
    character = await fetch_character()

    assert (character["hunger"], character["affection"]) == (50, 50)


async def test_hourly_reads_lose_5_hunger_per_3_hours(fetch_character, clock):
    values = []
    for _ in range(7):
        values.append((await fetch_character())["hunger"])
        clock.shift(timedelta(hours=1))

    assert values == [50, 50, 50, 45, 45, 45, 40]


async def test_feed_adds_20_to_a_floor_of_0(fetch_character, post_action, clock):
    await fetch_character()
    clock.shift(timedelta(days=5))

    assert (await post_action("feed"))["hunger"] == 20


async def test_feed_does_not_postpone_decay(fetch_character, post_action, clock):
    await fetch_character()
    clock.shift(timedelta(hours=2))
    await post_action("feed")
    clock.shift(timedelta(hours=1))

    assert (await fetch_character())["hunger"] == 65


@pytest.mark.parametrize(("seconds", "expected_code"), [(3599, "feed_cooldown"), (3600, None)])
async def test_feed_cooldown_lasts_one_hour(post_action, clock, seconds, expected_code):
    await post_action("feed")
    clock.shift(seconds)

    assert (await post_action("feed")).get("code") == expected_code


@pytest.mark.parametrize(("action", "meter"), [("feed", "hunger"), ("pet", "affection")])
async def test_meter_is_capped_at_100(post_action, user, action, meter):
    await insert_row(Character(user_id=user.id, hunger=98, affection=98))

    assert (await post_action(action))[meter] == 100


async def test_pet_adds_5_affection(post_action):
    character = await post_action("pet")

    assert (character["affection"], character["remainingPetCount"]) == (55, 9)


async def test_concurrent_pets_stop_at_the_daily_limit(post_action):
    responses = await asyncio.gather(*(post_action("pet") for _ in range(12)))

    assert [response.get("code") for response in responses].count("pet_limit_reached") == 2


async def test_pet_count_resets_at_midnight_kst(fetch_character, post_action, clock):
    await post_action("pet")
    clock.shift(1)

    assert (await fetch_character())["remainingPetCount"] == 10
