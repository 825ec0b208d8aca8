from datetime import timedelta

import pytest
import time_machine

from hayani.auth.models import DeviceSession, SignInNonce
from hayani.auth.tasks import delete_expired_credentials
from hayani.core.clock import get_current_time
from tests.support.database import fetch_rows, insert_row
from tests.support.users import build_auth_headers, create_user


@pytest.fixture
async def user(database):
    return await create_user()


async def create_device(user, device_name, *, idle_days=0):
    device = DeviceSession(
        user_id=user.id,
        provider=user.provider,
        device_name=device_name,
        refreshed_at=get_current_time() - timedelta(days=idle_days),
    )
    return await insert_row(device)


async def list_device_names(client, user):
    response = await client.get("/users/me/devices", headers=build_auth_headers(user))
    return [device["deviceName"] for device in response.json()]


async def test_list_starts_with_the_current_device_then_the_most_recent(client, user):
    await create_device(user, "Tablet", idle_days=3)
    await create_device(user, "Phone")

    assert await list_device_names(client, user) == ["Test", "Phone", "Tablet"]


async def test_list_omits_an_expired_session(client, user):
    await create_device(user, "Tablet", idle_days=61)

    assert await list_device_names(client, user) == ["Test"]


async def test_remote_sign_out_ends_the_session(client, user):
    device = await create_device(user, "Tablet")

    await client.delete(f"/users/me/devices/{device.id}", headers=build_auth_headers(user))

    assert await list_device_names(client, user) == ["Test"]


async def test_remote_sign_out_publishes_a_revocation(client, user, published_messages):
    device = await create_device(user, "Tablet")

    await client.delete(f"/users/me/devices/{device.id}", headers=build_auth_headers(user))

    assert [message.device_session_ids for message in published_messages] == [[device.id]]


async def test_another_user_cannot_sign_out_a_device(client, user):
    device = await create_device(user, "Tablet")
    other_headers = build_auth_headers(await create_user())

    await client.delete(f"/users/me/devices/{device.id}", headers=other_headers)

    assert await list_device_names(client, user) == ["Test", "Tablet"]


async def test_signing_out_other_devices_keeps_this_one_and_other_users(client, user):
    await create_device(user, "Tablet")
    other_user = await create_user()

    await client.delete("/users/me/devices", headers=build_auth_headers(user))

    assert {device.id for device in await fetch_rows(DeviceSession)} == {user.id, other_user.id}


async def test_cleanup_deletes_only_idle_sessions(user):
    await create_device(user, "Tablet", idle_days=61)

    await delete_expired_credentials()

    assert [device.id for device in await fetch_rows(DeviceSession)] == [user.id]


async def test_cleanup_deletes_only_expired_nonces(client):
    with time_machine.travel(get_current_time() - timedelta(minutes=11)):
        await client.post("/auth/nonce")
    valid_nonce = (await client.post("/auth/nonce")).json()["nonce"]

    await delete_expired_credentials()

    assert [nonce.value for nonce in await fetch_rows(SignInNonce)] == [valid_nonce]
