import json
import time

import pytest

from dev.mock_providers import apple
from dev.mock_providers.credentials import HAYANI_APP, KAKAO_ADMIN_KEY, KAKAO_APP_ID
from hayani.auth.models import DeviceSession, Identity, PendingRevocation
from hayani.core.settings import NaverSettings, get_settings
from hayani.users.models import User
from tests.support.database import fetch_rows
from tests.support.providers import is_session_active, link_provider, sign_in
from tests.support.users import create_user

# Computed independently from Naver's description, for the subject naver-user-0001.
NAVER_PARAMETERS = {
    "clientId": "test-client-id",
    "encryptUniqueId": "AAECAwQFBgcICQoLDA0OD2IJ0XXfBuJ2WE2H-Hjaiww",
    "timestamp": "1800000000",
    "signature": "hRPDfIssfQcjDpHYCh_GByyys8-yIr_30bs-xX067bY",
}


async def send_kakao_event(
    client, event_type, *, admin_key=KAKAO_ADMIN_KEY, method="POST", **overrides
):
    parameters = {"app_id": KAKAO_APP_ID, "user_id": "subject-1", "referrer_type": event_type}
    return await client.request(
        method,
        "/webhooks/kakao",
        headers={"Authorization": f"KakaoAK {admin_key}"},
        **{"data" if method == "POST" else "params": parameters | overrides},
    )


async def send_apple_event(client, event_type, *, encode_event=json.dumps, **claim_overrides):
    event = encode_event({"type": event_type, "sub": "subject-1", "event_time": int(time.time())})
    claims = {"aud": HAYANI_APP.apple_bundle_id, "jti": event_type, "exp": None, "events": event}
    payload = apple.issuer.sign_token(**(claims | claim_overrides))
    return await client.post("/webhooks/apple", json={"payload": payload})


EVENT_SENDERS = {"kakao": send_kakao_event, "apple": send_apple_event}

for_each_deletion_event = pytest.mark.parametrize(
    ("provider", "event_type"),
    [
        ("kakao", "ACCOUNT_DELETE"),
        ("kakao", "FORCED_ACCOUNT_DELETE"),
        ("apple", "account-delete"),
        ("apple", "account-deleted"),
    ],
)


@pytest.fixture
async def naver_session(client, override_settings, time_machine):
    """A session of the subject of NAVER_PARAMETERS, at their time and with their client."""
    time_machine.move_to(int(NAVER_PARAMETERS["timestamp"]))
    response = await sign_in(client, "naver", "naver-user-0001")
    test_client = {"client_id": "test-client-id", "client_secret": "test-client-secret"}
    override_settings(naver=NaverSettings(**(get_settings().naver.model_dump() | test_client)))
    return response


@pytest.mark.parametrize(
    ("provider", "event_type", "options"),
    [
        ("kakao", "UNLINK_FROM_APPS", {}),
        ("kakao", "UNLINK_FROM_APPS", {"method": "GET"}),
        ("kakao", "UNLINK_FROM_ADMIN", {}),
        ("kakao", "INCOMPLETE_SIGN_UP", {}),
        ("apple", "consent-revoked", {}),
        ("apple", "consent-revoked", {"encode_event": dict}),
    ],
)
async def test_unlink_ends_sessions_and_keeps_the_account(client, provider, event_type, options):
    session = await sign_in(client, provider)

    await EVENT_SENDERS[provider](client, event_type, **options)

    assert not await is_session_active(client, session)
    assert len(await fetch_rows(Identity)) == 1


@for_each_deletion_event
async def test_deletion_of_the_last_identity_deletes_the_user(client, provider, event_type):
    await sign_in(client, provider)

    await EVENT_SENDERS[provider](client, event_type)

    assert await fetch_rows(User) == []
    assert await fetch_rows(PendingRevocation) == []


@for_each_deletion_event
async def test_deletion_of_one_identity_keeps_the_others(client, provider, event_type):
    user = await create_user(provider="google")
    await link_provider(client, user, "google")
    await link_provider(client, user, provider)
    await sign_in(client, provider)

    await EVENT_SENDERS[provider](client, event_type)

    assert [identity.provider for identity in await fetch_rows(Identity)] == ["google"]
    assert [device.provider for device in await fetch_rows(DeviceSession)] == ["google"]


@for_each_deletion_event
async def test_event_for_an_unknown_subject_is_acknowledged(client, provider, event_type):
    session = await sign_in(client, provider, "subject-2")

    assert (await EVENT_SENDERS[provider](client, event_type)).status_code == 200
    assert await is_session_active(client, session)


@pytest.mark.parametrize("provider", EVENT_SENDERS)
async def test_unknown_event_type_is_acknowledged(client, provider):
    session = await sign_in(client, provider)

    assert (await EVENT_SENDERS[provider](client, "new-type")).status_code == 200
    assert await is_session_active(client, session)


@pytest.mark.parametrize(
    ("provider", "event_type", "options"),
    [
        ("kakao", "ACCOUNT_DELETE", {"admin_key": "other-admin-key"}),
        ("kakao", "ACCOUNT_DELETE", {"app_id": "2000002"}),
        ("apple", "account-deleted", {"aud": "com.other.app"}),
        ("apple", "account-deleted", {"iss": "https://example.com"}),
        ("apple", "account-deleted", {"exp": 1}),
        ("apple", "account-deleted", {"jti": None}),
        ("apple", "account-deleted", {"events": None}),
    ],
)
async def test_unauthenticated_event_changes_nothing(client, provider, event_type, options):
    session = await sign_in(client, provider)

    assert (await EVENT_SENDERS[provider](client, event_type, **options)).status_code == 401
    assert await is_session_active(client, session)


async def test_subject_with_nul_is_refused(client):
    response = await send_kakao_event(client, "ACCOUNT_DELETE", user_id="a\x00")

    assert response.status_code == 422


async def test_apple_event_with_another_tokens_signature_is_refused(client):
    valid_request = (await send_apple_event(client, "account-deleted")).request
    signed_content, _ = json.loads(valid_request.content)["payload"].rsplit(".", 1)
    _, other_signature = apple.issuer.sign_token().rsplit(".", 1)

    body = {"payload": f"{signed_content}.{other_signature}"}

    assert (await client.post("/webhooks/apple", json=body)).status_code == 401


async def test_repeated_apple_event_keeps_a_newer_session(client):
    await sign_in(client, "apple")
    await send_apple_event(client, "consent-revoked")
    newer_session = await sign_in(client, "apple")

    assert (await send_apple_event(client, "consent-revoked")).status_code == 200
    assert await is_session_active(client, newer_session)


@pytest.mark.parametrize(
    ("event_types", "expected_email"),
    [(["email-disabled"], None), (["email-disabled", "email-enabled"], "subject-1@example.com")],
)
async def test_apple_relay_events_stop_and_resume_mail(client, event_types, expected_email):
    await sign_in(client, "apple")

    for event_type in event_types:
        await send_apple_event(client, event_type)

    assert [user.email for user in await fetch_rows(User)] == [expected_email]


@pytest.mark.parametrize("location", ["data", "params"])
async def test_naver_callback_ends_sessions_and_keeps_the_account(client, naver_session, location):
    response = await client.post("/webhooks/naver", **{location: NAVER_PARAMETERS})

    assert response.status_code == 204
    assert not await is_session_active(client, naver_session)
    assert len(await fetch_rows(Identity)) == 1


@pytest.mark.parametrize("parameter_name", NAVER_PARAMETERS)
async def test_altered_naver_callback_changes_nothing(client, naver_session, parameter_name):
    response = await client.post("/webhooks/naver", data=NAVER_PARAMETERS | {parameter_name: "1"})

    assert response.status_code == 403
    assert await is_session_active(client, naver_session)


async def test_stale_naver_callback_changes_nothing(client, naver_session, time_machine):
    time_machine.shift(301)

    assert (await client.post("/webhooks/naver", data=NAVER_PARAMETERS)).status_code == 403
    assert await is_session_active(client, naver_session)


async def test_repeated_naver_callback_is_acknowledged(client, naver_session):
    await client.post("/webhooks/naver", data=NAVER_PARAMETERS)

    assert (await client.post("/webhooks/naver", data=NAVER_PARAMETERS)).status_code == 204
