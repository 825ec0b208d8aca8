"""Probes, logs and input limits of a real API process."""

import json
import sys

import pytest

from dev.processes import run_api_process
from tests.support.clients import create_process_client
from tests.support.media import encode_image
from tests.support.users import build_auth_headers, create_admin

MAX_MEMORY_MB = 300
MEGABYTE = 1024 * 1024
FEE_TABLE = b"code,name,tier,amount_krw,effective_from\n" + b"".join(
    b"U%05d,Scaling,clinic,1000,2027-01-01\n" % index for index in range(50_001)
)
MUTATION = {"mutationId": "a", "recordId": "a", "base": None, "content": None}


def build_upload(content, **fields):
    return {"files": {"file": ("upload.csv", content)}, "data": fields}


OVERSIZED_REQUESTS = {
    "json": lambda: ("/posts", {"json": {"body": "x" * 2 * MEGABYTE}}),
    "pdf": lambda: ("/media", build_upload(bytes(10 * MEGABYTE + 1), purpose="resume")),
    "photo-bytes": lambda: ("/media", build_upload(bytes(9 * MEGABYTE), purpose="photo")),
    "photo-pixels": lambda: (
        "/media",
        build_upload(encode_image((7000, 7000), "PNG"), purpose="photo"),
    ),
    "notes": lambda: ("/parse-jobs", {"json": {"text": "x" * 10_001}}),
    "sync": lambda: (
        "/journal/sync",
        {"json": {"sinceRevision": 0, "mutations": [MUTATION] * 201}},
    ),
    "fee-rows": lambda: ("/admin/fee-imports", build_upload(FEE_TABLE)),
}


@pytest.fixture(scope="module")
async def api(migrated_database):
    async with run_api_process() as api_process:
        yield api_process


@pytest.fixture
async def admin_client(api, database):
    async with create_process_client(api) as api_client:
        api_client.headers.update(build_auth_headers(await create_admin()))
        yield api_client


@pytest.mark.parametrize("path", ["/health/live", "/health/ready"])
async def test_probe_reports_ok(admin_client, path):
    assert (await admin_client.get(path)).json() == {"status": "ok"}


async def test_log_line_carries_the_request_id(api, admin_client):
    response = await admin_client.get("/postings")
    # A request is logged before the next one on its connection is served.
    await admin_client.get("/health/live")

    entries = map(json.loads, api.log_path.read_text().splitlines()[2:])
    [entry] = (
        each for each in entries if each.get("request_id") == response.headers["X-Request-ID"]
    )
    assert (entry["operation"], entry["status"]) == ("list_postings", 200)


async def test_log_omits_search_text(api, admin_client):
    await admin_client.get("/postings?search=confidential")
    await admin_client.get("/health/live")

    assert "confidential" not in api.log_path.read_text()


@pytest.mark.skipif(sys.platform != "linux", reason="Peak memory is read from /proc")
@pytest.mark.parametrize("name", OVERSIZED_REQUESTS)
async def test_oversized_input_is_refused_within_the_memory_cap(api, admin_client, name):
    path, request_options = OVERSIZED_REQUESTS[name]()

    response = await admin_client.post(path, **request_options)

    assert response.status_code in (413, 422)
    assert api.read_peak_memory_mb() < MAX_MEMORY_MB
