"""The apps that are registered at the mock identity providers."""

import hashlib
from dataclasses import dataclass

from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat


@dataclass(frozen=True)
class RegisteredApp:
    kakao_native_app_key: str
    naver_client_id: str
    naver_client_secret: str
    google_web_client_id: str
    apple_bundle_id: str
    apple_services_id: str


def register_app(name: str) -> RegisteredApp:
    return RegisteredApp(
        kakao_native_app_key=f"{name}-native-app-key",
        naver_client_id=f"{name}-client-id",
        naver_client_secret=f"{name}-client-secret",
        google_web_client_id=f"{name}-web-client-id",
        apple_bundle_id=f"com.{name}.app",
        apple_services_id=f"com.{name}.app.android",
    )


# The second app obtains valid tokens that Hayani must refuse.
APPS = {name: register_app(name) for name in ("hayani", "other")}
HAYANI_APP = APPS["hayani"]

KAKAO_APP_ID = "1000001"
KAKAO_ADMIN_KEY = "hayani-admin-key"
APPLE_TEAM_ID = "MOCKTEAM01"
APPLE_KEY_ID = "MOCKKEY001"
APPLE_REDIRECT_URI = "https://example.com/apple/callback"
# Derived from a fixed seed, so that the API and mock provider processes agree on the key.
APPLE_PRIVATE_KEY = ec.derive_private_key(
    int.from_bytes(hashlib.sha224(APPLE_KEY_ID.encode()).digest()), ec.SECP256R1()
)


def build_provider_settings(base_url: str) -> dict[str, dict[str, str]]:
    """Return the setting groups that point the production verifiers at base_url."""
    private_key = APPLE_PRIVATE_KEY.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    return {
        "KAKAO": {
            "APP_ID": KAKAO_APP_ID,
            "NATIVE_APP_KEY": HAYANI_APP.kakao_native_app_key,
            "ADMIN_KEY": KAKAO_ADMIN_KEY,
            "JWKS_URL": f"{base_url}/kakao/.well-known/jwks.json",
            "API_URL": f"{base_url}/kakao",
        },
        "NAVER": {
            "CLIENT_ID": HAYANI_APP.naver_client_id,
            "CLIENT_SECRET": HAYANI_APP.naver_client_secret,
            "AUTH_URL": f"{base_url}/naver",
            "API_URL": f"{base_url}/naver",
        },
        "GOOGLE": {
            "WEB_CLIENT_ID": HAYANI_APP.google_web_client_id,
            "JWKS_URL": f"{base_url}/google/oauth2/v3/certs",
        },
        "APPLE": {
            "BUNDLE_ID": HAYANI_APP.apple_bundle_id,
            "SERVICES_ID": HAYANI_APP.apple_services_id,
            "REDIRECT_URI": APPLE_REDIRECT_URI,
            "TEAM_ID": APPLE_TEAM_ID,
            "KEY_ID": APPLE_KEY_ID,
            "PRIVATE_KEY": private_key.decode(),
            "AUTH_URL": f"{base_url}/apple",
        },
    }
