import pytest

from tests.support.users import create_user


@pytest.fixture
async def seeker(database):
    return await create_user()
