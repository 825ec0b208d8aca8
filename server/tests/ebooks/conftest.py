import pytest

from tests.support.ebooks import UserClient
from tests.support.users import create_admin, create_user


@pytest.fixture
async def reader(client):
    return UserClient(client, await create_user())


@pytest.fixture
async def admin(client):
    return UserClient(client, await create_admin())
