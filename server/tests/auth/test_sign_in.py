"""Behaviour that all four providers share."""

import asyncio
import logging

import pytest
import time_machine

from hayani.auth.models import Identity
from hayani.auth.token_encryption import decrypt_token
from hayani.core.clock import get_current_time
from hayani.users.models import User
from tests.support.database import fetch_rows
from tests.support.providers import (
    MOCK_PROVIDERS,
    assert_rejected,
    get_error,
    get_user_id,
    is_session_active,
    obtain_credential,
    post_credential,
    sign_in,
)

REQUIRED_FIELDS = [
    ("kakao", "idToken"),
    ("kakao", "nonce"),
    ("naver", "refreshToken"),
    ("google", "idToken"),
    ("apple", "idToken"),
    ("apple", "nonce"),
    ("apple", "authorizationCode"),
]

for_each_provider = pytest.mark.parametrize("provider", MOCK_PROVIDERS)


@for_each_provider
async def test_first_sign_in_starts_a_session_before_onboarding(client, provider):
    response = await sign_in(client, provider)

    assert response.json()["user"]["isOnboarded"] is False
    assert await is_session_active(client, response)


@for_each_provider
async def test_concurrent_first_sign_ins_create_one_user(client, provider):
    responses = await asyncio.gather(*(sign_in(client, provider) for _ in range(3)))

    [user] = await fetch_rows(User)
    assert {get_user_id(response) for response in responses} == {str(user.id)}


async def test_same_subject_and_email_at_another_provider_is_another_user(client):
    google_user = (await sign_in(client, "google")).json()["user"]
    apple_user = (await sign_in(client, "apple")).json()["user"]

    assert google_user["email"] == apple_user["email"] == "subject-1@example.com"
    assert google_user["id"] != apple_user["id"]


async def test_subject_is_case_sensitive(client):
    await sign_in(client, "naver", "subject")
    await sign_in(client, "naver", "SUBJECT")

    assert len(await fetch_rows(User)) == 2


@for_each_provider
async def test_credential_of_another_app_is_rejected(client, provider):
    await assert_rejected(await sign_in(client, provider, app_name="other"))


async def test_unknown_provider_is_rejected(client):
    response = await post_credential(client, "github", await obtain_credential(client, "google"))

    await assert_rejected(response, 422, "validation_failed")


@pytest.mark.parametrize(("provider", "field_name"), REQUIRED_FIELDS)
@pytest.mark.parametrize("value", [None, "", "x" * 8193], ids=["missing", "empty", "oversized"])
async def test_invalid_field_is_named(client, provider, field_name, value):
    credential = await obtain_credential(client, provider)

    response = await post_credential(client, provider, credential | {field_name: value})

    await assert_rejected(response, 422, "validation_failed")
    assert list(response.json()["fields"]) == [field_name]


async def test_token_with_a_lone_surrogate_is_rejected(client):
    response = await client.post(
        "/auth/google",
        content=rb'{"idToken": "a.\ud800.c"}',
        headers={"Content-Type": "application/json"},
    )

    await assert_rejected(response, 422, "validation_failed")


@for_each_provider
async def test_unconfigured_provider_is_disabled(client, override_settings, provider):
    override_settings(**{provider: None})

    await assert_rejected(await sign_in(client, provider), 503, "provider_unavailable")


@pytest.mark.parametrize("provider", ["naver", "apple"])
async def test_provider_is_disabled_without_a_token_secret(client, override_settings, provider):
    override_settings(provider_token_secret=None)

    await assert_rejected(await sign_in(client, provider), 503, "provider_unavailable")


@pytest.mark.parametrize("provider", ["naver", "apple"])
async def test_refresh_token_is_stored_encrypted(client, provider):
    await sign_in(client, provider)

    [identity] = await fetch_rows(Identity)
    refresh_token = decrypt_token(identity.encrypted_refresh_token)
    assert refresh_token in MOCK_PROVIDERS[provider].authorizations_by_refresh_token
    assert refresh_token not in identity.encrypted_refresh_token


@pytest.mark.parametrize(
    ("provider", "expected_paths"),
    [
        ("kakao", []),
        ("google", []),
        ("apple", ["/apple/auth/token"]),
        ("naver", ["/naver/oauth2.0/token", "/naver/v1/nid/me"]),
    ],
)
async def test_cached_keys_leave_only_the_protocol_calls(
    client, provider_transport, provider, expected_paths
):
    await sign_in(client, provider)
    provider_transport.requested_paths.clear()

    assert (await sign_in(client, provider)).status_code == 200
    assert provider_transport.requested_paths == expected_paths


@for_each_provider
async def test_no_token_is_logged(client, caplog, provider):
    caplog.set_level(logging.DEBUG)
    credential = await obtain_credential(client, provider)

    body = (await post_credential(client, provider, credential)).json()

    tokens = [*credential.values(), body["token"], body["refreshToken"]]
    assert f"/auth/{provider}" in caplog.text
    assert [token for token in tokens if token in caplog.text] == []


async def test_sign_in_is_rate_limited(client, override_settings):
    credential = await obtain_credential(client, "google", nonce="unused")
    override_settings(address_requests_per_minute=1)

    with time_machine.travel(get_current_time(), tick=False):
        await post_credential(client, "google", credential)
        response = await post_credential(client, "google", credential)

    assert get_error(response) == (429, "rate_limited")
