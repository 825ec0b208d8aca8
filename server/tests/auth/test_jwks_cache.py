import asyncio
from datetime import timedelta

import pytest
from httpx2 import Response
from joserfc.jwk import RSAKey

from dev.mock_providers.google import issuer
from tests.support.providers import TIMEOUT_ERROR, assert_rejected, get_error, sign_in

JWKS_PATH = "/google/oauth2/v3/certs"
ROTATED_KEY = RSAKey.generate_key(2048, auto_kid=True)


async def test_concurrent_sign_ins_share_one_fetch(client, provider_transport):
    await asyncio.gather(*(sign_in(client, "google") for _ in range(5)))

    assert provider_transport.requested_paths == [JWKS_PATH]


@pytest.mark.parametrize(
    ("cache_control", "elapsed_minutes", "expected_fetch_count"),
    [("", 59, 1), ("", 61, 2), ("public, max-age=7200", 119, 1), ("max-age=300", 6, 2)],
)
async def test_keys_are_cached_for_max_age(
    client, provider_transport, clock, cache_control, elapsed_minutes, expected_fetch_count
):
    provider_transport.stubs[JWKS_PATH] = Response(
        200, json=issuer.get_key_set(), headers={"Cache-Control": cache_control}
    )
    await sign_in(client, "google")
    clock.shift(timedelta(minutes=elapsed_minutes))

    await sign_in(client, "google")

    assert provider_transport.requested_paths == [JWKS_PATH] * expected_fetch_count


async def test_rotated_key_is_found_by_one_refetch(client, provider_transport, clock, monkeypatch):
    await sign_in(client, "google")
    clock.shift(timedelta(seconds=60))
    monkeypatch.setattr(issuer, "signing_key", ROTATED_KEY)

    assert (await sign_in(client, "google")).status_code == 200
    assert provider_transport.requested_paths == [JWKS_PATH] * 2


async def test_unknown_key_refetches_once_a_minute(client, provider_transport, clock, monkeypatch):
    provider_transport.stubs[JWKS_PATH] = Response(200, json=issuer.get_key_set())
    monkeypatch.setattr(issuer, "signing_key", ROTATED_KEY)

    for _ in range(4):
        await assert_rejected(await sign_in(client, "google"))
        clock.shift(timedelta(seconds=25))

    assert provider_transport.requested_paths == [JWKS_PATH] * 2


@pytest.mark.parametrize(
    ("elapsed_hours", "expected_result"), [(23, (200, None)), (25, (503, "provider_unavailable"))]
)
async def test_cached_keys_cover_an_outage_for_24_hours(
    client, provider_transport, clock, elapsed_hours, expected_result
):
    await sign_in(client, "google")
    provider_transport.stubs[JWKS_PATH] = TIMEOUT_ERROR
    clock.shift(timedelta(hours=elapsed_hours))

    assert get_error(await sign_in(client, "google")) == expected_result


@pytest.mark.parametrize(
    "stub",
    [
        TIMEOUT_ERROR,
        Response(500),
        Response(403, json={"msg": "blocked"}),
        Response(200, text="<html>"),
        Response(200, json={"keys": []}),
    ],
)
async def test_outage_with_an_empty_cache_is_reported(client, provider_transport, stub):
    provider_transport.stubs[JWKS_PATH] = stub

    await assert_rejected(await sign_in(client, "google"), 503, "provider_unavailable")


async def test_empty_cache_recovers_5_seconds_after_an_outage(client, provider_transport, clock):
    provider_transport.stubs[JWKS_PATH] = TIMEOUT_ERROR
    await sign_in(client, "google")
    provider_transport.stubs.clear()
    clock.shift(timedelta(seconds=5))

    assert (await sign_in(client, "google")).status_code == 200
