import pytest
from httpx2 import Response

from hayani.auth.models import Identity
from tests.support.database import fetch_rows
from tests.support.providers import (
    TIMEOUT_ERROR,
    assert_rejected,
    obtain_credential,
    post_credential,
    sign_in,
)

TOKEN_PATH = "/apple/auth/token"


@pytest.mark.parametrize(
    ("platform", "expected_client_id"),
    [("ios", "com.hayani.app"), ("android", "com.hayani.app.android")],
)
async def test_code_is_exchanged_as_the_platforms_client(client, platform, expected_client_id):
    await sign_in(client, "apple", platform=platform)

    [identity] = await fetch_rows(Identity)
    assert identity.client_id == expected_client_id


async def test_invalid_code_is_rejected(client):
    credential = await obtain_credential(client, "apple") | {"authorizationCode": "unknown"}

    await assert_rejected(await post_credential(client, "apple", credential))


async def test_code_of_another_subject_is_rejected(client):
    credential = await obtain_credential(client, "apple")
    other_credential = await obtain_credential(client, "apple", "subject-2")
    credential["authorizationCode"] = other_credential["authorizationCode"]

    await assert_rejected(await post_credential(client, "apple", credential))


@pytest.mark.parametrize(
    "stub", [TIMEOUT_ERROR, Response(503), Response(400, json={"error": "invalid_client"})]
)
async def test_exchange_outage_does_not_prevent_sign_in(client, provider_transport, stub):
    provider_transport.stubs[TOKEN_PATH] = stub

    assert (await sign_in(client, "apple")).status_code == 200


async def test_exchange_outage_is_logged(client, provider_transport, caplog):
    provider_transport.stubs[TOKEN_PATH] = TIMEOUT_ERROR

    await sign_in(client, "apple")

    assert "Apple code exchange failed" in caplog.text


async def test_exchange_outage_keeps_the_stored_token(client, provider_transport):
    await sign_in(client, "apple")
    [original_identity] = await fetch_rows(Identity)
    provider_transport.stubs[TOKEN_PATH] = TIMEOUT_ERROR

    (await sign_in(client, "apple", platform="android")).raise_for_status()

    [identity] = await fetch_rows(Identity)
    assert identity.encrypted_refresh_token == original_identity.encrypted_refresh_token
    assert identity.client_id == original_identity.client_id


async def test_later_sign_in_without_a_name_keeps_the_first_one(client):
    for full_name in ("한서윤", None):
        credential = await obtain_credential(client, "apple") | {"fullName": full_name}
        (await post_credential(client, "apple", credential)).raise_for_status()

    [identity] = await fetch_rows(Identity)
    assert identity.display_name == "한서윤"
