import os

import pytest
from pydantic import ValidationError

from hayani.core.settings import Settings


def test_error_names_each_missing_setting(monkeypatch):
    monkeypatch.setattr(os, "environ", {})

    with pytest.raises(ValidationError) as error:
        Settings(_env_file=None)

    missing_names = {detail["loc"][0] for detail in error.value.errors()}
    assert missing_names >= {"database_url", "redis_url", "media_directory", "session_secret"}


def test_short_session_secret_is_refused():
    with pytest.raises(ValidationError, match="session_secret"):
        Settings(session_secret="x" * 31)
