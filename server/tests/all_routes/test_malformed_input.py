"""Replaces the fields of a valid request with extreme values. The API must never answer 5xx."""

import copy
import json
import math
from random import Random

import pytest

from hayani.core.pagination import encode_cursor
from tests.support.access_matrix import HTTP_OPERATIONS

UUID_TEXT = "00000000-0000-0000-0000-000000000000"
EXTREME_STRINGS = ["", "\x00", "a\ud800", "%_\\'\r\n", "가" * 3000]
EXTREME_NUMBERS = [-1, 0, 2**31, 10**30, 1e308, math.nan]
EXTREME_DATES = ["0001-01-01", "9999-12-31"]
EXTREME_TIMES = ["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", "23:59:59+09:00"]
EXTREME_CURSORS = [
    encode_cursor([*prefix, time_text, UUID_TEXT])
    for prefix in ([], [1], [2**63], [1e308])
    for time_text in EXTREME_TIMES[:2] + EXTREME_DATES
]
WRONG_TYPES = [None, {"\x00": [math.nan]}]
RANDOM_REQUEST_COUNT = 5
MALFORMED_JSON_VALUES = {
    "truncated": b'"text',
    "invalid UTF-8": b'"\xff"',
    "long integer": b"9" * 5000,
    "deep nesting": b"[" * 500 + b"]" * 500,
    "nesting beyond the recursion limit": b"[" * 100_000 + b"]" * 100_000,
}


def list_field_paths(value, path=()):
    if isinstance(value, dict | list):
        for key in value if isinstance(value, dict) else range(len(value)):
            yield from list_field_paths(value[key], (*path, key))
    if len(path) > 1:
        yield path, value


def list_extreme_values(path, value):
    if path[-1] == "cursor":
        return EXTREME_STRINGS + EXTREME_CURSORS
    if isinstance(value, str) and value[:1].isdigit() and len(value) != len(UUID_TEXT):
        return EXTREME_STRINGS + EXTREME_DATES + EXTREME_TIMES + WRONG_TYPES
    if isinstance(value, str):
        return EXTREME_STRINGS + WRONG_TYPES
    if isinstance(value, list):
        return [[], value * 2, *WRONG_TYPES]
    return EXTREME_NUMBERS + (EXTREME_STRINGS if value is None else WRONG_TYPES)


def replace_fields(parts, replacements):
    parts = copy.deepcopy(parts)
    # Children are replaced before their parents, which may stop being containers.
    for path, value in sorted(replacements, key=lambda each: -len(each[0])):
        container = parts
        for key in path[:-1]:
            container = container[key]
        container[path[-1]] = value
    return parts


def list_replacement_sets(operation, parts):
    """Return each single replacement, and a few seeded combinations of three."""
    replacements = [
        (path, extreme_value)
        for path, value in list_field_paths(parts)
        for extreme_value in list_extreme_values(path, value)
    ]
    random = Random(str(operation))
    combination_count = RANDOM_REQUEST_COUNT if replacements else 0
    combinations = [random.choices(replacements, k=3) for _ in range(combination_count)]
    return [[], *([each] for each in replacements), *combinations]


@pytest.mark.parametrize("operation", HTTP_OPERATIONS, ids=str)
async def test_no_input_causes_a_server_error(client, seeded_data, operation):
    parts = operation.build_parts(seeded_data.samples)
    headers = seeded_data.headers_by_actor[operation.owner_login]

    failures = []
    for replacements in list_replacement_sets(operation, parts):
        description = json.dumps(replacements)[:200]
        try:
            response = await operation.send_request(
                client, replace_fields(parts, replacements), headers
            )
            if response.is_server_error:
                failures.append(f"{description}: {response.text}")
        except Exception as error:
            failures.append(f"{description}: {error!a:.200}")

    assert not failures, "\n".join(failures)


@pytest.mark.parametrize("name", MALFORMED_JSON_VALUES)
async def test_malformed_json_is_a_client_error(client, seeded_data, name):
    response = await client.patch(
        "/users/me",
        content=b'{"nickname": %b}' % MALFORMED_JSON_VALUES[name],
        headers=seeded_data.headers_by_actor["seeker"] | {"Content-Type": "application/json"},
    )

    assert response.is_client_error


# confirm_email answers 422 unless a code was sent first.
@pytest.mark.parametrize(
    "operation", [each for each in HTTP_OPERATIONS if str(each) != "confirm_email"], ids=str
)
async def test_unchanged_sample_passes_validation(client, seeded_data, operation):
    """Otherwise the requests that derive from the sample would never reach the handler."""
    headers = seeded_data.headers_by_actor[operation.owner_login]

    response = await operation.send_request(
        client, operation.build_parts(seeded_data.samples), headers
    )

    assert response.status_code != 422, response.text
