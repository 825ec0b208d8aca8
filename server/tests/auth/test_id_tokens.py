import hashlib
import json
import time
from datetime import timedelta

import jwt
import pytest
import time_machine
from jwt.utils import base64url_encode

from dev.mock_providers.token_issuer import TokenIssuer
from hayani.auth.models import Identity
from tests.support.clock import advance_clock
from tests.support.database import fetch_rows
from tests.support.providers import (
    MOCK_PROVIDERS,
    assert_rejected,
    get_error,
    obtain_credential,
    post_credential,
    sign_in,
)

UNTRUSTED_KEY = TokenIssuer("https://example.com").signing_key.private_key

for_each_provider = pytest.mark.parametrize("provider", ["kakao", "google", "apple"])
for_each_nonce_provider = pytest.mark.parametrize("provider", ["kakao", "apple"])


def read_claims(credential):
    return jwt.decode(credential["idToken"], options={"verify_signature": False})


def encode_segment(value):
    return base64url_encode(json.dumps(value).encode()).decode()


async def fetch_audience(client, provider):
    return read_claims(await obtain_credential(client, provider))["aud"]


async def sign_in_with_claims(client, provider, **claim_overrides):
    """Sign in with a correctly signed token. An override of None removes the claim."""
    credential = await obtain_credential(client, provider)
    claims = read_claims(credential) | claim_overrides
    id_token = MOCK_PROVIDERS[provider].issuer.sign_token(**claims)
    return await post_credential(client, provider, credential | {"idToken": id_token})


async def sign_in_with_time_offset(client, provider, claim_name, offset_seconds):
    now = int(time.time())
    with time_machine.travel(now, tick=False):
        return await sign_in_with_claims(client, provider, **{claim_name: now + offset_seconds})


@for_each_provider
async def test_email_is_optional(client, provider):
    response = await sign_in_with_claims(client, provider, email=None, email_verified=None)

    assert response.json()["user"]["email"] is None


@pytest.mark.parametrize(
    ("provider", "email_verified", "expected_email"),
    [
        ("kakao", None, "han@example.com"),
        ("google", True, "han@example.com"),
        ("google", False, None),
        ("apple", True, "han@example.com"),
        ("apple", "true", "han@example.com"),
        ("apple", "false", None),
    ],
)
async def test_only_a_verified_email_receives_mail(
    client, provider, email_verified, expected_email
):
    response = await sign_in_with_claims(
        client, provider, email="han@example.com", email_verified=email_verified
    )

    [identity] = await fetch_rows(Identity)
    assert response.json()["user"]["email"] == expected_email
    assert identity.is_email_verified is bool(expected_email)


@for_each_provider
@pytest.mark.parametrize(("claim_name", "offset_seconds"), [("iat", 59), ("exp", -59)])
async def test_time_within_the_leeway_is_accepted(client, provider, claim_name, offset_seconds):
    response = await sign_in_with_time_offset(client, provider, claim_name, offset_seconds)

    assert response.status_code == 200


@for_each_provider
@pytest.mark.parametrize(("claim_name", "offset_seconds"), [("iat", 120), ("exp", -61)])
async def test_time_beyond_the_leeway_is_rejected(client, provider, claim_name, offset_seconds):
    await assert_rejected(
        await sign_in_with_time_offset(client, provider, claim_name, offset_seconds)
    )


@for_each_provider
@pytest.mark.parametrize(
    "claims",
    [
        {"exp": None},
        {"sub": None},
        {"sub": ""},
        {"aud": None},
        {"aud": []},
        {"aud": "hayani-rest-api-key"},
        {"iss": "https://example.com"},
    ],
    ids=str,
)
async def test_invalid_claim_is_rejected(client, provider, claims):
    await assert_rejected(await sign_in_with_claims(client, provider, **claims))


@for_each_provider
async def test_audience_can_be_a_one_element_list(client, provider):
    audiences = [await fetch_audience(client, provider)]

    assert (await sign_in_with_claims(client, provider, aud=audiences)).status_code == 200


@for_each_provider
async def test_audience_list_with_another_app_is_rejected(client, provider):
    audiences = [await fetch_audience(client, provider), "other-app"]

    await assert_rejected(await sign_in_with_claims(client, provider, aud=audiences))


@pytest.mark.parametrize(
    ("provider", "claims"),
    [
        ("google", {"iss": "accounts.google.com"}),
        ("google", {"azp": "android-client-id"}),
        ("google", {"nonce": "generated-by-the-ios-sdk"}),
        ("apple", {"iss": "https://account.apple.com"}),
    ],
    ids=str,
)
async def test_provider_specific_claim_is_accepted(client, provider, claims):
    assert (await sign_in_with_claims(client, provider, **claims)).status_code == 200


async def test_google_token_can_be_repeated_until_it_expires(client):
    credential = await obtain_credential(client, "google")
    await post_credential(client, "google", credential)

    assert (await post_credential(client, "google", credential)).status_code == 200


@pytest.mark.parametrize("provider", ["kakao", "google"])
async def test_token_of_another_provider_is_rejected(client, provider):
    apple_credential = await obtain_credential(client, "apple")

    await assert_rejected(await post_credential(client, provider, apple_credential))


@for_each_provider
@pytest.mark.parametrize(
    ("algorithm", "key"), [("none", None), ("HS256", "k" * 32), ("RS256", UNTRUSTED_KEY)]
)
async def test_token_without_the_providers_signature_is_rejected(client, provider, algorithm, key):
    credential = await obtain_credential(client, provider)
    headers = {"kid": MOCK_PROVIDERS[provider].issuer.signing_key.kid}
    id_token = jwt.encode(read_claims(credential), key, algorithm, headers)

    await assert_rejected(
        await post_credential(client, provider, credential | {"idToken": id_token})
    )


@for_each_provider
async def test_altered_payload_is_rejected(client, provider):
    credential = await obtain_credential(client, provider)
    header, _, signature = credential["idToken"].split(".")
    payload = encode_segment(read_claims(credential) | {"sub": "subject-2"})
    credential["idToken"] = f"{header}.{payload}.{signature}"

    await assert_rejected(await post_credential(client, provider, credential))


@pytest.mark.parametrize(
    "id_token",
    [
        "opaque-access-token",
        "a.b.c",
        f"{encode_segment(['RS256'])}.e30.AAAA",
        f"{encode_segment({'alg': 'RS256'})}.e30.AAAA",
        f"{encode_segment({'alg': 'RS256', 'kid': ['1']})}.e30.AAAA",
    ],
    ids=["access token", "invalid base64", "array header", "no kid", "array kid"],
)
async def test_malformed_token_is_rejected_without_a_fetch(client, provider_transport, id_token):
    response = await post_credential(client, "kakao", {"idToken": id_token, "nonce": "unused"})

    await assert_rejected(response)
    assert provider_transport.requested_paths == []


@for_each_nonce_provider
async def test_unknown_nonce_is_rejected(client, provider):
    await assert_rejected(await sign_in(client, provider, nonce="not-issued"), code="invalid_nonce")


@for_each_nonce_provider
async def test_nonce_expires_after_10_minutes(client, provider):
    credential = await obtain_credential(client, provider)

    with advance_clock(timedelta(minutes=10, seconds=1)):
        response = await post_credential(client, provider, credential)

    await assert_rejected(response, code="invalid_nonce")


@for_each_nonce_provider
async def test_nonce_is_single_use(client, provider):
    credential = await obtain_credential(client, provider)
    await post_credential(client, provider, credential)

    response = await sign_in(client, provider, nonce=credential["nonce"])

    assert get_error(response) == (401, "invalid_nonce")


@for_each_nonce_provider
@pytest.mark.parametrize("nonce_claim", ["another-nonce", None])
async def test_nonce_claim_must_match(client, provider, nonce_claim):
    response = await sign_in_with_claims(client, provider, nonce=nonce_claim)

    await assert_rejected(response, code="invalid_nonce")


async def test_apple_claim_must_not_be_the_raw_nonce(client):
    credential = await obtain_credential(client, "apple")
    claims = read_claims(credential) | {"nonce": credential["nonce"]}
    credential["idToken"] = MOCK_PROVIDERS["apple"].issuer.sign_token(**claims)

    await assert_rejected(await post_credential(client, "apple", credential), code="invalid_nonce")


async def test_apple_body_must_not_hold_the_hashed_nonce(client):
    credential = await obtain_credential(client, "apple")
    credential["nonce"] = hashlib.sha256(credential["nonce"].encode()).hexdigest()

    await assert_rejected(await post_credential(client, "apple", credential), code="invalid_nonce")
