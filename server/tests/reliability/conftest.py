import pytest

from dev.processes import run_api_process
from tests.support.clients import create_process_client
from tests.support.users import create_admin, sign_in_client


@pytest.fixture(scope="module")
async def api(migrated_database):
    async with run_api_process() as api_process:
        yield api_process


@pytest.fixture
async def admin_client(api, database):
    async with create_process_client(api) as api_client:
        sign_in_client(api_client, await create_admin())
        yield api_client
