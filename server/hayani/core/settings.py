"""Deployment settings, read from the environment and from server/.env."""

from functools import cache
from pathlib import Path
from typing import Literal

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

SERVER_DIRECTORY = Path(__file__).resolve().parents[2]
CONTENT_DIRECTORY = SERVER_DIRECTORY / "content"

Language = Literal["ko", "en"]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(
        env_file=SERVER_DIRECTORY / ".env",
        env_ignore_empty=True,
        extra="ignore",
        hide_input_in_errors=True,
    )

    database_url: str
    database_pool_size: int = 16
    redis_url: str
    # Separates deployments that share a Redis server. Pub/sub ignores the database number.
    redis_key_prefix: str = "hayani"
    media_directory: Path
    public_url: str
    session_secret: SecretStr = Field(min_length=32)

    user_requests_per_minute: int = 1200
    address_requests_per_minute: int = 120

    # A sign-in provider is disabled while any of its credentials is unset.
    google_web_client_id: str | None = None
    google_jwks_url: str = "https://www.googleapis.com/oauth2/v3/certs"

    # Mail is disabled while smtp_host is unset.
    smtp_host: str | None = None
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_sender: str | None = None


@cache
def get_settings() -> Settings:
    return Settings()
