from datetime import timedelta

import pytest
import time_machine
from httpx2 import Response

from dev.mock_providers import kakao
from hayani.auth.models import PendingRevocation
from hayani.auth.tasks import revoke_due_grants
from hayani.auth.token_encryption import decrypt_token
from hayani.core.clock import get_current_time
from tests.support.clock import advance_clock
from tests.support.database import fetch_rows
from tests.support.providers import (
    MOCK_PROVIDERS,
    TIMEOUT_ERROR,
    link_provider,
    sign_in,
)
from tests.support.users import build_auth_headers, create_user

KAKAO_UNLINK_PATH = "/kakao/v1/user/unlink"


async def delete_linked_account(client, provider):
    user = await create_user()
    await link_provider(client, user, provider)
    return (await client.delete("/users/me", headers=build_auth_headers(user))).raise_for_status()


@pytest.mark.parametrize("provider", MOCK_PROVIDERS)
async def test_sign_in_after_deletion_creates_a_new_user(client, provider):
    await delete_linked_account(client, provider)

    assert (await sign_in(client, provider)).json()["user"]["isOnboarded"] is False


async def test_kakao_subject_is_unlinked(client):
    await delete_linked_account(client, "kakao")

    await revoke_due_grants()

    assert "subject-1" not in kakao.linked_subjects


async def test_kakao_subject_that_is_already_unlinked_needs_no_retry(client):
    await delete_linked_account(client, "kakao")
    kakao.linked_subjects.clear()

    await revoke_due_grants()

    assert await fetch_rows(PendingRevocation) == []


@pytest.mark.parametrize("provider", ["naver", "apple"])
async def test_refresh_token_is_revoked_at_the_provider(client, provider):
    await delete_linked_account(client, provider)
    [revocation] = await fetch_rows(PendingRevocation)

    await revoke_due_grants()

    refresh_token = decrypt_token(revocation.encrypted_refresh_token)
    assert refresh_token not in MOCK_PROVIDERS[provider].authorizations_by_refresh_token


@pytest.mark.parametrize("provider", ["naver", "apple"])
async def test_revoked_refresh_token_is_erased(client, provider):
    await delete_linked_account(client, provider)

    await revoke_due_grants()

    assert await fetch_rows(PendingRevocation) == []


async def test_google_is_left_to_the_app(client):
    response = await delete_linked_account(client, "google")

    assert response.json() == {"needsManualAppleRevocation": False}
    assert await fetch_rows(PendingRevocation) == []


async def test_apple_without_a_stored_token_needs_manual_revocation(client, provider_transport):
    provider_transport.stubs["/apple/auth/token"] = TIMEOUT_ERROR

    response = await delete_linked_account(client, "apple")

    assert response.json() == {"needsManualAppleRevocation": True}


@pytest.mark.parametrize("stub", [TIMEOUT_ERROR, Response(400, json={"code": -1})])
async def test_failed_revocation_is_retried(client, provider_transport, stub):
    provider_transport.stubs[KAKAO_UNLINK_PATH] = stub
    await delete_linked_account(client, "kakao")
    await revoke_due_grants()
    provider_transport.stubs.clear()

    with advance_clock(timedelta(minutes=3)):
        await revoke_due_grants()

    assert provider_transport.requested_paths.count(KAKAO_UNLINK_PATH) == 2
    assert "subject-1" not in kakao.linked_subjects


async def test_retries_end_within_the_7_days_of_the_privacy_policy(client, provider_transport):
    provider_transport.stubs[KAKAO_UNLINK_PATH] = TIMEOUT_ERROR
    await delete_linked_account(client, "kakao")
    deadline = get_current_time() + timedelta(days=7)

    while revocations := await fetch_rows(PendingRevocation):
        assert revocations[0].next_attempt_at < deadline
        with time_machine.travel(revocations[0].next_attempt_at.timestamp() + 1):
            await revoke_due_grants()

    assert provider_transport.requested_paths.count(KAKAO_UNLINK_PATH) == 13


async def test_new_sign_in_cancels_the_revocation(client):
    await delete_linked_account(client, "kakao")

    await sign_in(client, "kakao")
    await revoke_due_grants()

    assert "subject-1" in kakao.linked_subjects
