from datetime import timedelta

import pytest

from hayani.auth.sessions import start_session
from hayani.core.database import open_transaction
from tests.support.clock import advance_clock
from tests.support.users import create_user


@pytest.fixture
async def tokens(database):
    user = await create_user()
    async with open_transaction() as session:
        response = await start_session(session, user, provider=user.provider, device_name="Test")
    return response.model_dump()


async def refresh_tokens(client, tokens):
    return await client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})


async def fetch_user(client, tokens):
    return await client.get("/users/me", headers={"Authorization": f"Bearer {tokens['token']}"})


async def test_refresh_returns_a_usable_access_token(client, tokens):
    rotated_tokens = (await refresh_tokens(client, tokens)).json()

    assert (await fetch_user(client, rotated_tokens)).status_code == 200


async def test_refresh_survives_a_lost_response(client, tokens):
    await refresh_tokens(client, tokens)

    assert (await refresh_tokens(client, tokens)).status_code == 200


async def test_retired_refresh_token_revokes_the_session(client, tokens):
    second_tokens = (await refresh_tokens(client, tokens)).json()
    third_tokens = (await refresh_tokens(client, second_tokens)).json()

    await refresh_tokens(client, tokens)

    assert (await fetch_user(client, third_tokens)).status_code == 401


async def test_access_token_expires_after_15_minutes(client, tokens):
    with advance_clock(timedelta(minutes=16)):
        assert (await fetch_user(client, tokens)).status_code == 401


async def test_session_expires_after_60_idle_days(client, tokens):
    with advance_clock(timedelta(days=61)):
        assert (await refresh_tokens(client, tokens)).status_code == 401


async def test_sign_out_revokes_the_access_token_immediately(client, tokens):
    await client.post("/auth/sign-out", headers={"Authorization": f"Bearer {tokens['token']}"})

    assert (await fetch_user(client, tokens)).status_code == 401
