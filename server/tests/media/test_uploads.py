import os
from io import BytesIO
from pathlib import Path

import pytest
from PIL import ExifTags, Image

from hayani.core.body_limit import MAX_UPLOAD_BYTES
from hayani.core.settings import get_settings
from hayani.media import router
from hayani.media.images import MAX_IMAGE_BYTES
from hayani.media.models import MediaFile
from tests.support.database import fetch_rows
from tests.support.media import encode_image, upload_file
from tests.support.users import build_auth_headers, create_user


async def upload_and_download_image(client, content, size="original"):
    user = await create_user()
    key = (await upload_file(client, user, content, purpose="photo")).json()["key"]
    response = await client.get(f"/media/{key}?size={size}", headers=build_auth_headers(user))
    return Image.open(BytesIO(response.content))


@pytest.mark.parametrize(
    ("byte_count", "expected_status"), [(MAX_UPLOAD_BYTES, 201), (MAX_UPLOAD_BYTES + 1, 413)]
)
async def test_pdf_size_limit_is_exact(client, byte_count, expected_status):
    content = b"%PDF-".ljust(byte_count, b"0")

    response = await upload_file(client, await create_user(), content, purpose="resume")

    assert response.status_code == expected_status


async def test_oversized_chunked_body_returns_413_and_leaves_no_file(client):
    async def stream_body():
        yield b'--b\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n%PDF-'
        for _ in range(12):
            yield bytes(1024 * 1024)

    headers = build_auth_headers(await create_user())
    headers["Content-Type"] = "multipart/form-data; boundary=b"

    response = await client.post("/media", content=stream_body(), headers=headers)

    assert response.status_code == 413
    assert not get_settings().media_directory.exists()


@pytest.mark.parametrize(
    ("content", "purpose", "expected_code"),
    [
        pytest.param(b"HWP Document File", "resume", "not_pdf", id="hwp"),
        pytest.param(b"\0\0\0\x18ftypheic" + bytes(64), "photo", "unreadable_image", id="heic"),
        pytest.param(encode_image()[:300], "photo", "unreadable_image", id="truncated"),
        pytest.param(bytes(MAX_IMAGE_BYTES + 1), "photo", "image_too_large", id="bytes"),
        pytest.param(encode_image((5001, 5000), "PNG"), "photo", "image_too_large", id="pixels"),
        pytest.param(encode_image(), "cover", "forbidden", id="cover-from-seeker"),
    ],
)
async def test_invalid_upload_names_the_cause(client, content, purpose, expected_code):
    response = await upload_file(client, await create_user(), content, purpose=purpose)

    assert response.json()["code"] == expected_code


@pytest.mark.parametrize("orientation", range(1, 9))
async def test_exif_orientation_is_applied(client, orientation):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation

    image = await upload_and_download_image(client, encode_image((40, 20), exif=exif))

    assert image.size == ((40, 20) if orientation <= 4 else (20, 40))


async def test_gps_position_is_removed(client):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (37.0, 33.0, 0.0)}

    image = await upload_and_download_image(client, encode_image(exif=exif))

    assert dict(image.getexif()) == {}


async def test_thumbnail_is_downscaled(client):
    image = await upload_and_download_image(client, encode_image((1200, 1600)), size="thumbnail")

    assert image.size == (360, 480)


async def test_failed_write_stores_no_row(client, override_settings):
    override_settings(media_directory=Path(os.devnull))

    response = await upload_file(client, await create_user(), encode_image(), purpose="photo")

    assert (response.status_code, await fetch_rows(MediaFile)) == (503, [])


async def test_uploads_are_rate_limited(client, monkeypatch):
    monkeypatch.setattr(router, "UPLOADS_PER_HOUR", 0)

    response = await upload_file(client, await create_user(), encode_image(), purpose="photo")

    assert response.status_code == 429
