import pytest

from hayani.core.settings import get_settings


@pytest.mark.parametrize(
    ("page_name", "language", "expected_heading"),
    [
        ("terms", "en", "Terms of service"),
        ("terms", "ko", "이용약관"),
        ("privacy", "en", "Privacy policy"),
        ("privacy", "ko", "개인정보 처리방침"),
        ("account-deletion", "en", "Delete your account"),
        ("account-deletion", "ko", "계정 삭제 요청"),
    ],
)
async def test_page_has_its_heading_in_each_language(client, page_name, language, expected_heading):
    response = await client.get(f"/legal/{page_name}", params={"language": language})

    assert f"<h1>{expected_heading}</h1>" in response.text


@pytest.mark.parametrize("page_name", ["terms", "privacy", "account-deletion"])
@pytest.mark.parametrize("language", ["en", "ko"])
async def test_page_names_the_operator(client, page_name, language):
    response = await client.get(f"/legal/{page_name}", params={"language": language})

    assert all(value in response.text for value in get_settings().operator.model_dump().values())


async def test_operator_details_are_escaped(client, override_settings):
    override_settings(operator=get_settings().operator.model_copy(update={"name": "<b>A&B</b>"}))

    response = await client.get("/legal/terms")

    assert "&lt;b&gt;A&amp;B&lt;/b&gt;" in response.text


@pytest.mark.parametrize("path", ["/legal/layout", "/legal/terms?language=fr"])
async def test_unknown_page_or_language_is_refused(client, path):
    assert (await client.get(path)).status_code == 422


async def test_page_is_unavailable_without_an_operator(client, override_settings):
    override_settings(operator=None)

    assert (await client.get("/legal/privacy")).status_code == 503
