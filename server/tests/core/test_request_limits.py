from datetime import timedelta

import pytest
import time_machine

from dev.processes import run_api_process
from hayani.core.body_limit import MAX_JSON_BYTES
from hayani.core.clock import get_current_time
from tests.support.clients import create_process_client
from tests.support.clock import advance_clock
from tests.support.users import build_auth_headers, create_user


async def test_oversized_json_body_returns_413(client):
    response = await client.post("/auth/refresh", json={"refreshToken": "x" * MAX_JSON_BYTES})

    assert response.status_code == 413
    assert str(MAX_JSON_BYTES) in response.json()["message"]


async def test_request_over_rate_limit_returns_429_with_retry_after(client, override_settings):
    override_settings(user_requests_per_minute=2)
    headers = build_auth_headers(await create_user())

    with time_machine.travel(get_current_time().replace(second=15), tick=False):
        responses = [await client.get("/users/me", headers=headers) for _ in range(3)]

    assert [response.status_code for response in responses] == [200, 200, 429]
    assert responses[-1].headers["Retry-After"] == "45"


async def test_rate_limit_is_shared_by_api_processes(client):
    headers = build_auth_headers(await create_user())

    async with (
        run_api_process(USER_REQUESTS_PER_MINUTE="1") as api,
        create_process_client(api) as other_process_client,
    ):
        # Both windows are used up, because the minute can change before the last request.
        for minutes in (0, 1):
            with advance_clock(timedelta(minutes=minutes)):
                await client.get("/users/me", headers=headers)
        response = await other_process_client.get("/users/me", headers=headers)

    assert response.status_code == 429


@pytest.mark.parametrize("path", ["/postings", "/applications"])
@pytest.mark.parametrize("cursor", ["!", "한글", "W10=", "WzFlOTk5LCAxLCAyXQ=="])
async def test_malformed_cursor_returns_field_error(client, path, cursor):
    headers = build_auth_headers(await create_user())

    response = await client.get(path, params={"cursor": cursor}, headers=headers)

    assert response.json()["fields"] == {"cursor": {"code": "invalid_cursor"}}


@pytest.mark.parametrize("escaped_text", [r"a\u0000b", r"a\ud800b"])
async def test_unstorable_text_returns_field_error(client, escaped_text):
    headers = build_auth_headers(await create_user()) | {"Content-Type": "application/json"}

    response = await client.patch(
        "/users/me", content=f'{{"nickname": "{escaped_text}"}}', headers=headers
    )

    assert response.status_code == 422
    assert list(response.json()["fields"]) == ["nickname"]
