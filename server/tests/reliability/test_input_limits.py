"""Sends a real API process input beyond each limit of docs/architecture.md."""

import sys
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from dev.sample_requests.values import ABSENT_ID
from tests.support.journal import build_mutation
from tests.support.media import encode_image

MAX_MEMORY_MB = 300
# CPU time, unlike elapsed time, does not depend on what else the machine runs.
MAX_CPU_SECONDS = 5
MEGABYTE = 1024 * 1024
FEE_HEADER = b"code,name,tier,amount_krw,effective_from\n"
FEE_ROW = b"U2233,Scaling,clinic,1000,2027-01-01\n"
POST_BODY = {"clientId": "draft", "category": "lounge", "title": "Title"}

pytestmark = pytest.mark.skipif(sys.platform != "linux", reason="Usage is read from /proc")


def build_json_request(path, **body):
    return {"method": "POST", "url": path, "json": body}


def build_upload_request(path, content, **fields):
    return {"method": "POST", "url": path, "files": {"file": ("upload", content)}, "data": fields}


def build_photo_request(content):
    return build_upload_request("/media", content, purpose="photo")


def build_import_request(content):
    return build_upload_request("/admin/fee-imports", content)


def build_compressed_workbook(uncompressed_bytes):
    with ZipFile(file := BytesIO(), "w", ZIP_DEFLATED) as archive:
        archive.writestr("xl/sharedStrings.xml", bytes(uncompressed_bytes))
    return file.getvalue()


OVERSIZED_REQUESTS = {
    "json": lambda: build_json_request("/posts", **POST_BODY, body="x", padding="x" * MEGABYTE),
    "pdf": lambda: build_upload_request("/media", bytes(10 * MEGABYTE + 1), purpose="resume"),
    "photo bytes": lambda: build_photo_request(bytes(9 * MEGABYTE)),
    "photo pixels": lambda: build_photo_request(encode_image((7000, 7000), "PNG")),
    "fee table bytes": lambda: build_import_request(bytes(10 * MEGABYTE + 1)),
    "fee table rows": lambda: build_import_request(FEE_HEADER + FEE_ROW * 50_001),
    "fee table empty rows": lambda: build_import_request(b"\n" * 9 * MEGABYTE),
    "fee workbook": lambda: build_import_request(build_compressed_workbook(100 * MEGABYTE)),
}
# Each value is the name of the field that exceeds its limit, and the request.
OVERSIZED_FIELDS = {
    "notes": ("text", build_json_request("/parse-jobs", text="x" * 10_001)),
    "post": ("body", build_json_request("/posts", **POST_BODY, body="x" * 5001)),
    "comment": (
        "body",
        build_json_request(f"/posts/{ABSENT_ID}/comments", clientId="draft", body="x" * 1001),
    ),
    "page": ("limit", {"method": "GET", "url": "/posts?limit=101"}),
    "sync batch": (
        "mutations",
        build_json_request(
            "/journal/sync", sinceRevision=0, mutations=[build_mutation(None, None)] * 201
        ),
    ),
}


@pytest.fixture
def send_within_caps(api, admin_client):
    async def send_request(request):
        initial_cpu_seconds = api.read_cpu_seconds()
        response = await admin_client.request(**request)
        assert api.read_cpu_seconds() - initial_cpu_seconds < MAX_CPU_SECONDS
        assert api.read_peak_memory_mb() < MAX_MEMORY_MB
        return response

    return send_request


async def test_jpeg_at_the_pixel_limit_is_accepted(send_within_caps):
    response = await send_within_caps(build_photo_request(encode_image((5000, 5000))))

    assert response.status_code == 201


@pytest.mark.parametrize("name", OVERSIZED_REQUESTS)
async def test_oversized_body_is_refused(send_within_caps, name):
    response = await send_within_caps(OVERSIZED_REQUESTS[name]())

    assert response.status_code == 413


@pytest.mark.parametrize("name", OVERSIZED_FIELDS)
async def test_oversized_field_is_refused(send_within_caps, name):
    field_name, request = OVERSIZED_FIELDS[name]

    response = await send_within_caps(request)

    assert list(response.json()["fields"]) == [field_name]
