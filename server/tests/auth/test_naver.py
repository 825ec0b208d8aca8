import pytest
from httpx2 import Response

from hayani.auth.providers.naver import redeem_refresh_token
from tests.support.providers import (
    TIMEOUT_ERROR,
    assert_rejected,
    obtain_credential,
    post_credential,
    sign_in,
)

TOKEN_PATH = "/naver/oauth2.0/token"
PROFILE_PATH = "/naver/v1/nid/me"


@pytest.mark.parametrize("status_code", [200, 400, 401])
async def test_token_error_is_a_rejection_at_any_status(client, provider_transport, status_code):
    provider_transport.stubs[TOKEN_PATH] = Response(status_code, json={"error": "invalid_request"})

    await assert_rejected(await sign_in(client, "naver"))


async def test_access_token_is_rejected(client):
    credential = await obtain_credential(client, "naver")
    access_token = await redeem_refresh_token(credential["refreshToken"])

    await assert_rejected(await post_credential(client, "naver", {"refreshToken": access_token}))


@pytest.mark.parametrize(
    "stub",
    [
        Response(401, json={"resultcode": "024"}),
        Response(200, json={"resultcode": "00", "response": {}}),
        Response(200, json={"resultcode": "00", "response": {"id": ""}}),
    ],
)
async def test_profile_without_an_id_is_rejected(client, provider_transport, stub):
    provider_transport.stubs[PROFILE_PATH] = stub

    await assert_rejected(await sign_in(client, "naver"))


async def test_profile_email_does_not_receive_mail(client, provider_transport):
    body = {"resultcode": "00", "response": {"id": "subject-1", "email": "han@example.com"}}
    provider_transport.stubs[PROFILE_PATH] = Response(200, json=body)

    assert (await sign_in(client, "naver")).json()["user"]["email"] is None


@pytest.mark.parametrize("path", [TOKEN_PATH, PROFILE_PATH])
@pytest.mark.parametrize(
    "stub", [TIMEOUT_ERROR, Response(429, json={}), Response(502), Response(200, text="<html>")]
)
async def test_outage_is_not_a_rejection(client, provider_transport, path, stub):
    provider_transport.stubs[path] = stub

    await assert_rejected(await sign_in(client, "naver"), 503, "provider_unavailable")


async def test_server_error_with_status_200_is_an_outage(client, provider_transport):
    provider_transport.stubs[TOKEN_PATH] = Response(200, json={"error": "server_error"})

    await assert_rejected(await sign_in(client, "naver"), 503, "provider_unavailable")
