"""Connects the production verifiers to the mock providers in this process."""

import httpx2

from dev.mock_providers import apple, google, kakao, naver
from dev.mock_providers.authorization import Authorization
from dev.mock_providers.main import app as mock_providers_app
from hayani.auth.models import DeviceSession
from hayani.users.models import User
from tests.support.database import fetch_rows
from tests.support.users import build_auth_headers

MOCK_PROVIDERS = {"kakao": kakao, "naver": naver, "google": google, "apple": apple}
TIMEOUT_ERROR = httpx2.ReadTimeout("Stubbed timeout")


class ProviderTransport(httpx2.ASGITransport):
    """Records each request's path, and answers with stubs[path] (a response or error) if set."""

    def __init__(self):
        super().__init__(mock_providers_app)
        self.requested_paths = []
        self.stubs = {}

    async def handle_async_request(self, request):
        self.requested_paths.append(request.url.path)
        stub = self.stubs.get(request.url.path)
        if isinstance(stub, Exception):
            raise stub
        return stub or await super().handle_async_request(request)


async def obtain_credential(client, provider, subject="subject-1", *, nonce=None, **options):
    """Return the body that the app sends after the provider's SDK has authorized subject."""
    nonce = nonce or (await client.post("/auth/nonce")).json()["nonce"]
    authorization = Authorization(subject=subject, nonce=nonce, **options)
    return MOCK_PROVIDERS[provider].authorize_subject(authorization) | {"nonce": nonce}


async def post_credential(client, provider, credential):
    return await client.post(f"/auth/{provider}", json=credential)


async def sign_in(client, provider, subject="subject-1", **options):
    credential = await obtain_credential(client, provider, subject, **options)
    return await post_credential(client, provider, credential)


async def link_provider(client, user, provider, subject="subject-1"):
    return await client.put(
        f"/users/me/identities/{provider}",
        json=await obtain_credential(client, provider, subject),
        headers=build_auth_headers(user),
    )


def get_user_id(sign_in_response):
    return sign_in_response.json()["user"]["id"]


async def is_session_active(client, sign_in_response):
    headers = {"Authorization": f"Bearer {sign_in_response.json()['token']}"}
    return (await client.get("/users/me", headers=headers)).is_success


def get_error(response):
    return response.status_code, response.json().get("code")


async def assert_rejected(response, status_code=401, code="invalid_provider_token"):
    assert get_error(response) == (status_code, code), response.text
    assert await fetch_rows(User) == []
    assert await fetch_rows(DeviceSession) == []
