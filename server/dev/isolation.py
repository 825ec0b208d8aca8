"""Gives a test run or benchmark its own database, Redis keys and media directory."""

import os

from dev.databases import add_database_suffix
from dev.environment import (
    DATA_DIRECTORY,
    MAIL_SINK_SETTINGS,
    MOCK_SETTING_GROUPS,
    apply_development_defaults,
    apply_setting_group,
)

UNREACHABLE_RATE_LIMIT = "10000000"


def isolate_environment(name: str) -> None:
    """Rewrite os.environ for this process and its children. Call it before get_settings."""
    apply_development_defaults()
    # A test never reaches a real provider or mail server, whatever .env contains.
    for group_name in MOCK_SETTING_GROUPS:
        apply_setting_group(group_name)
    os.environ.update(
        MAIL_SINK_SETTINGS,
        DATABASE_URL=add_database_suffix(os.environ["DATABASE_URL"], name),
        REDIS_KEY_PREFIX=f"{os.environ.get('REDIS_KEY_PREFIX', 'hayani')}_{name}",
        MEDIA_DIRECTORY=str(DATA_DIRECTORY / f"media_{name}"),
        SESSION_SECRET=f"session-secret-of-the-isolated-environment-{name}",
        USER_REQUESTS_PER_MINUTE=UNREACHABLE_RATE_LIMIT,
        ADDRESS_REQUESTS_PER_MINUTE=UNREACHABLE_RATE_LIMIT,
    )
