from dev.seed.accounts import build_user
from hayani.auth.access_tokens import encode_access_token
from hayani.auth.models import DeviceSession
from hayani.users.models import Role
from tests.support.database import insert_row


async def create_user(**overrides):
    """Create an onboarded seeker in Mapo-gu with one device session, whose id equals the user's."""
    user = await insert_row(build_user("en", **overrides))
    await insert_row(
        DeviceSession(id=user.id, user_id=user.id, provider=user.provider, device_name="Test")
    )
    return user


async def create_recruiter(**overrides):
    return await create_user(role=Role.RECRUITER, **overrides)


async def create_admin(**overrides):
    return await create_user(role=Role.ADMIN, **overrides)


def build_access_token(user):
    return encode_access_token(user_id=user.id, device_session_id=user.id)


def build_auth_headers(user):
    return {"Authorization": f"Bearer {build_access_token(user)}"}


def sign_in_client(client, user):
    """Send every later request of client as user, and return user."""
    client.headers.update(build_auth_headers(user))
    return user
