from functools import partial

import pytest

from tests.support.journal import send_mutations
from tests.support.users import create_user


@pytest.fixture
async def user(database):
    return await create_user()


@pytest.fixture
def sync_journal(client, user):
    return partial(send_mutations, client, user)
