"""Runs two real API processes, each with a pool of two database connections."""

import asyncio
from contextlib import AsyncExitStack
from datetime import timedelta

import pytest
import time_machine
from websockets.exceptions import InvalidStatus

from dev.processes import run_api_process
from hayani.auth.access_tokens import ACCESS_TOKEN_LIFETIME
from hayani.auth.models import DeviceSession
from hayani.auth.sessions import revoke_sessions
from hayani.core.clock import get_current_time
from hayani.core.database import open_transaction
from hayani.realtime.router import MAX_CONNECTIONS_PER_USER
from tests.support.career import (
    create_application,
    create_clinic,
    create_posting,
    create_seeker_with_resume,
)
from tests.support.clients import (
    RESPONSE_TIMEOUT_SECONDS,
    create_process_client,
    open_socket,
    receive_event,
)
from tests.support.users import (
    build_access_token,
    build_auth_headers,
    create_recruiter,
    create_user,
    sign_in_client,
)

pytestmark = pytest.mark.usefixtures("database")


@pytest.fixture(scope="module")
async def socket_server(migrated_database):
    async with run_api_process(DATABASE_POOL_SIZE="2") as server:
        yield server


@pytest.fixture(scope="module")
async def other_process_client(migrated_database):
    async with (
        run_api_process(DATABASE_POOL_SIZE="2") as server,
        create_process_client(server) as api_client,
    ):
        yield api_client


async def wait_for_close_code(socket):
    await asyncio.wait_for(socket.wait_closed(), RESPONSE_TIMEOUT_SECONDS)
    return socket.close_code


async def invite_to_interview(api_client, seeker):
    recruiter = await create_recruiter()
    posting = await create_posting(await create_clinic(recruiter))
    application = await create_application(seeker, posting)
    await api_client.put(
        f"/applicants/{application.id}/status",
        json={"status": "interview"},
        headers=build_auth_headers(recruiter),
    )
    return application


async def test_seeker_receives_only_own_events_from_another_process(
    socket_server, other_process_client
):
    seeker = await create_seeker_with_resume()
    async with open_socket(socket_server, build_access_token(seeker)) as socket:
        await invite_to_interview(other_process_client, await create_seeker_with_resume())
        application = await invite_to_interview(other_process_client, seeker)

        first_event = await receive_event(socket)

    assert first_event == {
        "type": "application.status",
        "applicationId": str(application.id),
        "status": "interview",
    }


async def test_recruiter_receives_an_event_when_an_applicant_deletes_their_account(
    socket_server, other_process_client
):
    recruiter = await create_recruiter()
    seeker = await create_seeker_with_resume()
    posting = await create_posting(await create_clinic(recruiter))
    application = await create_application(seeker, posting)
    async with open_socket(socket_server, build_access_token(recruiter)) as socket:
        await other_process_client.delete("/users/me", headers=build_auth_headers(seeker))

        event = await receive_event(socket)

    assert event["applicationId"] == str(application.id)


async def test_invalid_token_closes_with_4401(socket_server):
    async with open_socket(socket_server, "invalid") as socket:
        assert await wait_for_close_code(socket) == 4401


async def test_token_expiry_closes_with_4401(socket_server):
    user = await create_user()
    with time_machine.travel(get_current_time() - ACCESS_TOKEN_LIFETIME + timedelta(seconds=2)):
        token = build_access_token(user)

    async with open_socket(socket_server, token) as socket:
        assert await wait_for_close_code(socket) == 4401


async def test_session_revocation_closes_with_4401(socket_server):
    user = await create_user()
    async with open_socket(socket_server, build_access_token(user)) as socket:
        async with open_transaction() as session:
            await revoke_sessions(session, DeviceSession.user_id == user.id)

        assert await wait_for_close_code(socket) == 4401


@pytest.fixture
async def user_at_socket_limit(socket_server):
    user = await create_user()
    async with AsyncExitStack() as stack:
        for _ in range(MAX_CONNECTIONS_PER_USER):
            await stack.enter_async_context(open_socket(socket_server, build_access_token(user)))
        yield user


async def test_socket_beyond_the_limit_is_refused(socket_server, user_at_socket_limit):
    with pytest.raises(InvalidStatus, match="403"):
        await open_socket(socket_server, build_access_token(user_at_socket_limit))


async def test_open_sockets_hold_no_database_connection(socket_server, user_at_socket_limit):
    async with create_process_client(socket_server) as api_client:
        sign_in_client(api_client, user_at_socket_limit)
        responses = await asyncio.gather(*(api_client.get("/postings") for _ in range(200)))

    assert {response.status_code for response in responses} == {200}
