import asyncio

import pytest

from hayani.auth.models import Identity, PendingRevocation
from hayani.auth.providers import google
from hayani.auth.providers.registry import CREDENTIAL_VERIFIERS
from hayani.core.database import get_engine
from tests.support.database import fetch_rows
from tests.support.providers import (
    MOCK_PROVIDERS,
    get_error,
    get_user_id,
    is_session_active,
    link_provider,
    sign_in,
)
from tests.support.users import build_auth_headers, create_user


@pytest.fixture
async def user(client):
    """A user with Kakao and Google linked."""
    user = await create_user()
    for provider in ("kakao", "google"):
        await link_provider(client, user, provider)
    return user


async def unlink_provider(client, user, provider):
    return await client.delete(f"/users/me/identities/{provider}", headers=build_auth_headers(user))


@pytest.mark.parametrize("provider", MOCK_PROVIDERS)
async def test_linked_provider_opens_the_same_account(client, provider):
    user = await create_user()

    await link_provider(client, user, provider)

    assert get_user_id(await sign_in(client, provider)) == str(user.id)


async def test_provider_is_called_without_a_database_connection(client, monkeypatch):
    connection_counts = []

    async def verify_credential(credential):
        connection_counts.append(get_engine().pool.checkedout())
        return await google.verify_credential(credential)

    monkeypatch.setitem(CREDENTIAL_VERIFIERS, "google", verify_credential)

    await link_provider(client, await create_user(), "google")

    assert connection_counts == [0]


async def test_list_shows_only_the_callers_identities(client, user):
    await sign_in(client, "naver")

    response = await client.get("/users/me/identities", headers=build_auth_headers(user))

    assert [identity["provider"] for identity in response.json()] == ["kakao", "google"]


async def test_repeated_link_succeeds(client, user):
    assert (await link_provider(client, user, "kakao")).status_code == 204


async def test_identity_of_another_user_is_refused(client, user):
    response = await link_provider(client, await create_user(), "kakao")

    assert get_error(response) == (409, "identity_in_use")


async def test_second_subject_of_one_provider_is_refused(client, user):
    response = await link_provider(client, user, "kakao", "subject-2")

    assert get_error(response) == (409, "provider_already_linked")


async def test_link_keeps_the_existing_mail_address(client):
    await link_provider(client, await create_user(email="han@example.com"), "google")

    assert (await sign_in(client, "google")).json()["user"]["email"] == "han@example.com"


async def test_unlinked_provider_opens_a_new_account(client, user):
    await unlink_provider(client, user, "google")

    assert get_user_id(await sign_in(client, "google")) != str(user.id)


async def test_unlink_queues_a_revocation(client, user):
    await unlink_provider(client, user, "kakao")

    assert [each.provider for each in await fetch_rows(PendingRevocation)] == ["kakao"]


async def test_unlink_signs_out_only_other_devices_of_that_provider(client, user):
    kakao_session = await sign_in(client, "kakao")
    google_session = await sign_in(client, "google")

    await unlink_provider(client, user, "kakao")

    assert not await is_session_active(client, kakao_session)
    assert await is_session_active(client, google_session)
    assert (await client.get("/users/me", headers=build_auth_headers(user))).status_code == 200


async def test_concurrent_unlinks_keep_the_last_identity(client, user):
    responses = await asyncio.gather(
        unlink_provider(client, user, "kakao"), unlink_provider(client, user, "google")
    )

    assert set(map(get_error, responses)) == {(200, None), (409, "last_identity")}
    assert len(await fetch_rows(Identity)) == 1


async def test_provider_that_is_not_linked_is_not_found(client, user):
    assert (await unlink_provider(client, user, "apple")).status_code == 404
