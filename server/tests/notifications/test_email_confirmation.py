import re

import pytest
import time_machine

from dev.mail_sink import get_message_text
from hayani.core.clock import get_current_time
from hayani.notifications.email_confirmation import MAX_ATTEMPT_COUNT, MAX_CODES_PER_HOUR
from hayani.notifications.models import EmailConfirmation
from tests.support.database import fetch_rows, update_row
from tests.support.notifications import deliver_queued_mail
from tests.support.users import build_auth_headers, create_user

ADDRESS = "chaewon@example.com"


async def request_code(client, user, address=ADDRESS):
    headers = build_auth_headers(user)
    return await client.post("/users/me/email/code", json={"address": address}, headers=headers)


async def submit_code(client, user, code):
    headers = build_auth_headers(user)
    return await client.post("/users/me/email/confirmation", json={"code": code}, headers=headers)


async def get_email(client, user):
    return (await client.get("/users/me", headers=build_auth_headers(user))).json()["email"]


@pytest.fixture
async def user(database):
    return await create_user()


@pytest.fixture
async def mailed_code(client, user, received_mail):
    await request_code(client, user)
    await deliver_queued_mail()
    return re.search(r"\d{6}", get_message_text(received_mail[0])).group()


@pytest.fixture
def incorrect_code(mailed_code):
    return f"{(int(mailed_code) + 1) % 1_000_000:06d}"


async def test_mailed_code_verifies_the_address(client, user, mailed_code):
    await submit_code(client, user, mailed_code)

    assert await get_email(client, user) == ADDRESS


async def test_incorrect_code_leaves_the_address_unverified(client, user, incorrect_code):
    response = await submit_code(client, user, incorrect_code)

    assert response.json()["fields"] == {"code": {"code": "code_incorrect"}}
    assert await get_email(client, user) is None


async def test_code_expires_at_the_attempt_limit(client, user, mailed_code, incorrect_code):
    for _ in range(MAX_ATTEMPT_COUNT):
        await submit_code(client, user, incorrect_code)

    response = await submit_code(client, user, mailed_code)

    assert response.json()["fields"] == {"code": {"code": "code_expired"}}


async def test_code_past_its_lifetime_is_refused(client, user, mailed_code):
    [confirmation] = await fetch_rows(EmailConfirmation)
    await update_row(confirmation, expires_at=get_current_time())

    response = await submit_code(client, user, mailed_code)

    assert response.json()["fields"] == {"code": {"code": "code_expired"}}


async def test_code_is_refused_for_another_user(client, mailed_code):
    response = await submit_code(client, await create_user(), mailed_code)

    assert response.status_code == 422


@pytest.mark.parametrize(
    "address", ["chaewon", "채원@example.com", "a@example.com\r\nBcc: b@example.com"]
)
async def test_invalid_address_names_its_field(client, user, address):
    response = await request_code(client, user, address)

    assert response.json()["fields"] == {"address": {"code": "invalid_email"}}


async def test_codes_to_one_address_are_rate_limited_across_users(client):
    with time_machine.travel(get_current_time(), tick=False):
        for _ in range(MAX_CODES_PER_HOUR):
            await request_code(client, await create_user())

        response = await request_code(client, await create_user())

    assert response.status_code == 429


async def test_code_request_fails_without_an_smtp_host(client, user, override_settings):
    override_settings(smtp_host=None)

    response = await request_code(client, user)

    assert (response.status_code, response.json()["code"]) == (503, "mail_unavailable")
