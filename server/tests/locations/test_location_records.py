import asyncio
from datetime import timedelta

import pytest

from hayani.locations.commands import print_location_records
from hayani.locations.models import LocationRecord
from hayani.locations.tasks import delete_expired_location_records
from tests.support.career import MAPO, create_posting
from tests.support.database import fetch_rows
from tests.support.statements import count_statements
from tests.support.users import create_user, sign_in_client

POSITION = {"lat": 37.557, "lng": 126.923}


def build_map_path(lat, lng):
    return f"/postings/nearby?lat={lat}&lng={lng}&radiusKm=3"


for_each_location_route = pytest.mark.parametrize(
    "path",
    [
        "/postings",
        "/postings/{posting_id}",
        "/saved-postings",
        "/ebook-library",
        build_map_path(MAPO.lat, MAPO.lng),
    ],
)


@pytest.fixture
async def located_user(client, clock):
    return sign_in_client(client, await create_user(**POSITION))


@pytest.fixture
async def user_without_location(client, clock):
    return sign_in_client(client, await create_user())


async def list_actions():
    return [record.action for record in await fetch_rows(LocationRecord)]


async def test_saving_a_location_is_recorded(client, user_without_location):
    await client.put("/users/me/location", json=POSITION)

    assert await list_actions() == ["saved"]


@for_each_location_route
async def test_use_of_a_saved_location_is_recorded(client, located_user, path):
    await client.get(path.format(posting_id=(await create_posting()).id))

    assert await list_actions() == ["used"]


@for_each_location_route
async def test_use_of_the_region_centre_is_not_recorded(client, user_without_location, path):
    (await client.get(path.format(posting_id=(await create_posting()).id))).raise_for_status()

    assert await list_actions() == []


async def test_map_at_the_device_position_is_recorded(client, user_without_location):
    await client.get(build_map_path(**POSITION))

    assert await list_actions() == ["used"]


async def test_concurrent_uses_create_one_record(client, located_user):
    await asyncio.gather(*(client.get("/postings") for _ in range(8)))

    assert await list_actions() == ["used"]


async def test_later_use_on_the_same_date_adds_no_statement(client, located_user):
    await client.get("/postings")

    expected_count = await count_statements(client, await create_user(), "/postings")
    assert await count_statements(client, located_user, "/postings") == expected_count


async def test_next_kst_date_gets_its_own_record(client, located_user, clock):
    await client.get("/postings")
    clock.shift(1)

    await client.get("/postings")

    assert await list_actions() == ["used", "used"]


async def test_withdrawal_erases_the_location(client, located_user):
    user = (await client.delete("/users/me/location")).json()

    assert (user["lat"], user["lng"]) == (None, None)


async def test_withdrawal_erases_only_the_callers_records(client, located_user):
    await client.get("/postings")
    sign_in_client(client, await create_user(**POSITION))
    await client.get("/postings")

    await client.delete("/users/me/location")

    assert [record.user_id for record in await fetch_rows(LocationRecord)] == [located_user.id]


async def test_use_after_renewed_consent_is_recorded_again(client, located_user):
    await client.get("/postings")
    await client.delete("/users/me/location")
    await client.put("/users/me/location", json=POSITION)

    await client.get("/postings")

    assert sorted(await list_actions()) == ["saved", "used"]


@pytest.mark.parametrize(("day_count", "expected_actions"), [(185, ["used"]), (186, [])])
async def test_record_is_kept_for_six_months(
    client, located_user, clock, day_count, expected_actions
):
    await client.get("/postings")
    clock.shift(timedelta(days=day_count))

    await delete_expired_location_records()

    assert await list_actions() == expected_actions


async def test_command_prints_the_users_records_in_kst(client, located_user, capsys):
    await client.get("/postings")

    await print_location_records(str(located_user.id))

    assert capsys.readouterr().out == "2027-01-09 23:59:59 KST used\n"
