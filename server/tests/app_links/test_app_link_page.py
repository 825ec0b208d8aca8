from uuid import uuid4

import pytest


@pytest.mark.parametrize("resource_name", ["postings", "ebooks", "posts"])
@pytest.mark.parametrize("language", ["ko", "en"])
async def test_page_links_to_the_app_for_any_id_without_sign_in(client, resource_name, language):
    path = f"{resource_name}/{uuid4()}"

    response = await client.get(f"/open/{path}", params={"language": language})

    assert f'href="hayani://{path}"' in response.text


@pytest.mark.parametrize(
    ("query", "expected_label"), [("", "앱에서 열기"), ("?language=en", "Open in the app")]
)
async def test_page_is_korean_unless_english_is_requested(client, query, expected_label):
    response = await client.get(f"/open/posts/{uuid4()}{query}")

    assert expected_label in response.text


@pytest.mark.parametrize("path", ["users/00000000-0000-4000-8000-000000000000", "posts/<script>"])
async def test_unknown_resource_or_malformed_id_is_refused(client, path):
    assert (await client.get(f"/open/{path}")).status_code == 422
