"""Development defaults for the server's settings. The environment and .env override them."""

import os
import secrets

from dotenv import load_dotenv

from dev.mock_providers.credentials import build_provider_settings
from hayani.core.settings import SERVER_DIRECTORY

ENV_FILE_PATH = SERVER_DIRECTORY / ".env"
DATA_DIRECTORY = SERVER_DIRECTORY / ".data"

load_dotenv(ENV_FILE_PATH)

# Loopback by default, because anyone who reaches the mock providers can use the test logins.
LISTEN_HOST = os.environ.get("LISTEN_HOST") or "127.0.0.1"
API_PORT = int(os.environ.get("BASE_PORT", "8000"))
MOCK_PROVIDERS_PORT = API_PORT + 1
MAIL_SINK_PORT = API_PORT + 2

LOCAL_SERVICE_SETTINGS = {
    "DATABASE_URL": "postgresql:///hayani",
    "REDIS_URL": "redis://127.0.0.1:6379/0",
    "MEDIA_DIRECTORY": str(DATA_DIRECTORY / "media"),
}
MAIL_SINK_SETTINGS = {
    "SMTP_HOST": "127.0.0.1",
    "SMTP_PORT": str(MAIL_SINK_PORT),
    "SMTP_SECURITY": "none",
    "MAIL_SENDER": "Hayani <hayani@example.com>",
}
ENCRYPTION_SETTINGS = {"PROVIDER_TOKEN_SECRET": "provider-token-secret-for-development-only"}
MOCK_SETTING_GROUPS = {
    **build_provider_settings(f"http://127.0.0.1:{MOCK_PROVIDERS_PORT}"),
    "OPERATOR": {
        "NAME": "Example Operator",
        "ADDRESS": "1 Example-ro, Mapo-gu, Seoul",
        "PHONE": "02-0000-0000",
        "EMAIL": "support@example.com",
        "PRIVACY_OFFICER": "Hong Gildong",
        "BUSINESS_NUMBER": "000-00-00000",
        "JOB_BOARD_REPORT_NUMBER": "J0000000000000",
    },
}


def create_env_file_if_absent() -> None:
    """Write the required settings, so that alembic and hayani.cli run without further setup."""
    if ENV_FILE_PATH.exists():
        return
    settings = LOCAL_SERVICE_SETTINGS | {"SESSION_SECRET": secrets.token_urlsafe(32)}
    ENV_FILE_PATH.write_text("".join(f"{name}={value}\n" for name, value in settings.items()))


def apply_setting_group(group_name: str) -> None:
    for name, value in MOCK_SETTING_GROUPS[group_name].items():
        os.environ[f"{group_name}__{name}"] = value


def apply_development_defaults() -> None:
    defaults = LOCAL_SERVICE_SETTINGS | MAIL_SINK_SETTINGS | ENCRYPTION_SETTINGS
    for name, value in defaults.items():
        os.environ[name] = os.environ.get(name) or value

    # A group is replaced as a whole, so that real keys are never combined with a mock's address.
    configured_groups = {name.split("__")[0] for name, value in os.environ.items() if value}
    for group_name in MOCK_SETTING_GROUPS.keys() - configured_groups:
        apply_setting_group(group_name)
