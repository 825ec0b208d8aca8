"""Downloads another user's file of each purpose as each actor of access_matrix.toml."""

import pytest

from hayani.media.models import MediaPurpose
from tests.support.access_matrix import MATRIX, create_actors
from tests.support.media import encode_image, upload_file
from tests.support.users import build_auth_headers, create_admin


@pytest.mark.parametrize("purpose", MediaPurpose)
async def test_only_the_listed_actors_read_a_file(client, purpose):
    users = await create_actors() | {"owner": await create_admin(), "admin": await create_admin()}
    headers_by_actor = {name: build_auth_headers(user) for name, user in users.items()}
    content = b"%PDF-" if purpose == MediaPurpose.RESUME else encode_image()
    key = (await upload_file(client, users["owner"], content, purpose=purpose)).json()["key"]

    readers = {
        actor
        for actor, headers in (headers_by_actor | {"anonymous": {}}).items()
        if (await client.get(f"/media/{key}", headers=headers)).is_success
    }

    assert readers == set(MATRIX["media_readers"][purpose])
