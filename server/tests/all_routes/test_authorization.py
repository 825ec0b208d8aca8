"""Calls every operation of the OpenAPI file as each actor of access_matrix.toml."""

import tomllib
from pathlib import Path

import pytest

from dev.sample_requests.operations import OPERATIONS

MATRIX = tomllib.loads(Path(__file__).with_name("access_matrix.toml").read_text())
ACTORS = MATRIX["public"]["allowed_actors"]
LEVELS_BY_OPERATION = {name: level for level in MATRIX for name in MATRIX[level]["operations"]}
OWNER_OPERATIONS = [each for each in OPERATIONS if LEVELS_BY_OPERATION.get(str(each)) == "owner"]
IDEMPOTENT_OPERATIONS = [
    each for each in OPERATIONS if LEVELS_BY_OPERATION.get(str(each), "").endswith("own_rows")
]


async def is_allowed(client, seeded_data, operation, actor):
    parts = operation.build_parts(seeded_data.samples)
    response = await operation.send_request(client, parts, seeded_data.headers_by_actor[actor])
    # Another user's row is reported as absent.
    refusal_statuses = (401, 403, 404) if operation in OWNER_OPERATIONS else (401, 403)
    return response.status_code not in refusal_statuses


def test_matrix_lists_every_operation():
    assert set(LEVELS_BY_OPERATION) == set(map(str, OPERATIONS))


@pytest.mark.parametrize("operation", OPERATIONS, ids=str)
async def test_only_the_listed_actors_are_allowed(client, seeded_data, operation):
    allowed_actors = {
        actor for actor in ACTORS if await is_allowed(client, seeded_data, operation, actor)
    }

    assert allowed_actors == set(MATRIX[LEVELS_BY_OPERATION[str(operation)]]["allowed_actors"])


@pytest.mark.parametrize("operation", OWNER_OPERATIONS, ids=str)
async def test_the_owner_is_allowed(client, seeded_data, operation):
    assert await is_allowed(client, seeded_data, operation, operation.owner_login)


@pytest.mark.parametrize("operation", IDEMPOTENT_OPERATIONS, ids=str)
@pytest.mark.parametrize(("actor", "expected_write_count"), [("seeker", 1), ("other_seeker", 0)])
async def test_only_the_owner_changes_the_row(
    client, seeded_data, write_transaction_ids, operation, actor, expected_write_count
):
    await is_allowed(client, seeded_data, operation, actor)

    assert len(write_transaction_ids) == expected_write_count
