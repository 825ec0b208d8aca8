"""Hayani's registration at the mock identity providers."""

GOOGLE_WEB_CLIENT_ID = "hayani-development.apps.googleusercontent.com"


def build_provider_settings(base_url: str) -> dict[str, str]:
    """Return environment variables that point the production verifiers at base_url."""
    return {
        "GOOGLE_WEB_CLIENT_ID": GOOGLE_WEB_CLIENT_ID,
        "GOOGLE_JWKS_URL": f"{base_url}/google/oauth2/v3/certs",
    }
