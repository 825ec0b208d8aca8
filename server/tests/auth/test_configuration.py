"""Keeps test logins out of production, and real providers out of development and tests."""

import os
import re

import pytest
from dotenv import dotenv_values
from pydantic import ValidationError

from dev.environment import apply_development_defaults
from dev.isolation import isolate_environment
from hayani.core.settings import SERVER_DIRECTORY, Settings

PROVIDER_NAMES = ("kakao", "naver", "google", "apple")
REQUIRED_SETTINGS = {
    "DATABASE_URL": "postgresql:///unused",
    "REDIS_URL": "redis://127.0.0.1",
    "MEDIA_DIRECTORY": "media",
    "SESSION_SECRET": "s" * 32,
}


@pytest.fixture
def environment(monkeypatch):
    monkeypatch.setattr(os, "environ", dict(REQUIRED_SETTINGS))
    return os.environ


def test_production_package_imports_no_development_code():
    import_pattern = re.compile(r"^\s*(from|import) (dev|tests)\b", re.MULTILINE)
    paths = list((SERVER_DIRECTORY / "hayani").rglob("*.py"))

    assert paths
    assert [path for path in paths if import_pattern.search(path.read_text("utf-8"))] == []


def test_example_settings_enable_no_provider(environment):
    settings = Settings(_env_file=SERVER_DIRECTORY / ".env.example")

    assert [getattr(settings, name) for name in PROVIDER_NAMES] == [None] * 4


def test_example_settings_list_every_required_provider_setting(monkeypatch):
    example_names = dotenv_values(SERVER_DIRECTORY / ".env.example")
    values = {name: value for name, value in os.environ.items() if name in example_names}
    monkeypatch.setattr(os, "environ", values)

    settings = Settings(_env_file=None)

    assert all(getattr(settings, name) for name in PROVIDER_NAMES)


def test_incomplete_provider_fails_with_the_missing_name(environment):
    environment["NAVER__CLIENT_ID"] = "team-client-id"

    with pytest.raises(ValidationError, match=r"naver\.client_secret"):
        Settings(_env_file=None)


def test_malformed_apple_key_fails_the_start_up(monkeypatch):
    monkeypatch.setenv("APPLE__PRIVATE_KEY", "AuthKey.p8")

    with pytest.raises(ValidationError, match=r"apple\.private_key"):
        Settings(_env_file=None)


def test_development_mocks_only_providers_without_keys(environment):
    environment["GOOGLE__WEB_CLIENT_ID"] = "team-client-id"

    apply_development_defaults()

    assert "GOOGLE__JWKS_URL" not in environment
    assert environment["KAKAO__JWKS_URL"].startswith("http://127.0.0.1:")


def test_isolated_environment_has_only_loopback_provider_urls(environment):
    environment["GOOGLE__WEB_CLIENT_ID"] = "team-client-id"

    isolate_environment("example")

    groups = Settings(_env_file=None).model_dump(include=set(PROVIDER_NAMES)).values()
    urls = [value for group in groups for name, value in group.items() if name.endswith("_url")]
    assert {url.rsplit(":", 1)[0] for url in urls} == {"http://127.0.0.1"}
