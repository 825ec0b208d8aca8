"""Deployment settings, read from the environment and from server/.env."""

from functools import cache
from pathlib import Path
from typing import Literal

from cryptography.hazmat.primitives.serialization import load_pem_private_key
from pydantic import BaseModel, Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

SERVER_DIRECTORY = Path(__file__).resolve().parents[2]
CONTENT_DIRECTORY = SERVER_DIRECTORY / "content"

Language = Literal["ko", "en"]


class KakaoSettings(BaseModel):
    app_id: str
    native_app_key: str
    admin_key: SecretStr
    jwks_url: str = "https://kauth.kakao.com/.well-known/jwks.json"
    api_url: str = "https://kapi.kakao.com"


class NaverSettings(BaseModel):
    client_id: str
    client_secret: SecretStr
    auth_url: str = "https://nid.naver.com"
    api_url: str = "https://openapi.naver.com"


class GoogleSettings(BaseModel):
    web_client_id: str
    jwks_url: str = "https://www.googleapis.com/oauth2/v3/certs"


class AppleSettings(BaseModel):
    bundle_id: str
    # services_id and redirect_uri identify the Android app.
    services_id: str
    redirect_uri: str
    team_id: str
    key_id: str
    private_key: SecretStr
    auth_url: str = "https://appleid.apple.com"

    @field_validator("private_key")
    @classmethod
    def validate_private_key(cls, private_key: SecretStr) -> SecretStr:
        load_pem_private_key(private_key.get_secret_value().encode(), password=None)
        return private_key


class OperatorSettings(BaseModel):
    """The business that the public legal pages name."""

    name: str
    address: str
    phone: str
    email: str
    privacy_officer: str
    business_number: str
    job_board_report_number: str


class Settings(BaseSettings):
    model_config = SettingsConfigDict(
        env_file=SERVER_DIRECTORY / ".env",
        env_ignore_empty=True,
        env_nested_delimiter="__",
        extra="ignore",
        hide_input_in_errors=True,
    )

    database_url: str
    database_pool_size: int = 16
    redis_url: str
    # Separates deployments that share a Redis server. Pub/sub ignores the database number.
    redis_key_prefix: str = "hayani"
    media_directory: Path
    session_secret: SecretStr = Field(min_length=32)

    user_requests_per_minute: int = 1200
    address_requests_per_minute: int = 120

    # A group is set with names such as KAKAO__APP_ID. An unset group disables its feature, and an
    # incomplete one fails the start-up.
    kakao: KakaoSettings | None = None
    naver: NaverSettings | None = None
    google: GoogleSettings | None = None
    apple: AppleSettings | None = None
    operator: OperatorSettings | None = None
    # Encrypts the refresh tokens of Naver and Apple, which are disabled while it is unset.
    provider_token_secret: SecretStr | None = Field(default=None, min_length=32)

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
