"""Calls every HTTP route that the API serves as each actor of access_matrix.toml."""

import pytest

from tests.support.access_matrix import (
    HTTP_OPERATIONS,
    LEVELS_BY_ROUTE_NAME,
    MATRIX,
    SERVED_ROUTES,
    get_allowed_actors,
)

ACTORS = MATRIX["routes"]["public"]["allowed_actors"]
SERVED_ROUTE_NAMES = sorted(route.name for route in SERVED_ROUTES)


def list_operations(*levels):
    return [each for each in HTTP_OPERATIONS if LEVELS_BY_ROUTE_NAME.get(str(each)) in levels]


OWNER_OPERATIONS = list_operations("owner")


async def is_allowed(client, seeded_data, operation, actor):
    parts = operation.build_parts(seeded_data.samples)
    response = await operation.send_request(client, parts, seeded_data.headers_by_actor[actor])
    # Another user's row is reported as absent.
    refusal_statuses = (401, 403, 404) if operation in OWNER_OPERATIONS else (401, 403)
    return response.status_code not in refusal_statuses


def test_matrix_lists_every_served_route():
    assert sorted(LEVELS_BY_ROUTE_NAME) == SERVED_ROUTE_NAMES


def test_every_route_except_the_websocket_has_a_sample_request():
    assert set(SERVED_ROUTE_NAMES) - set(map(str, HTTP_OPERATIONS)) == {"stream_events"}


@pytest.mark.parametrize("operation", HTTP_OPERATIONS, ids=str)
async def test_only_the_listed_actors_are_allowed(client, seeded_data, operation):
    allowed_actors = {
        actor for actor in ACTORS if await is_allowed(client, seeded_data, operation, actor)
    }

    assert allowed_actors == get_allowed_actors(str(operation))


@pytest.mark.parametrize("operation", list_operations("owner", "admin"), ids=str)
async def test_the_intended_caller_is_allowed(client, seeded_data, operation):
    assert await is_allowed(client, seeded_data, operation, operation.owner_login)


@pytest.mark.parametrize("operation", list_operations("user_own_rows", "seeker_own_rows"), ids=str)
@pytest.mark.parametrize(("actor", "expected_write_count"), [("seeker", 1), ("other_seeker", 0)])
async def test_only_the_owner_changes_the_row(
    client, seeded_data, write_transaction_ids, operation, actor, expected_write_count
):
    await is_allowed(client, seeded_data, operation, actor)

    assert len(write_transaction_ids) == expected_write_count
