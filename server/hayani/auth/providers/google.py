from hayani.auth.models import Provider
from hayani.auth.providers.configuration import require_setting
from hayani.auth.providers.id_tokens import TokenVerifier
from hayani.auth.providers.results import VerifiedIdentity
from hayani.auth.schemas import ProviderCredential
from hayani.core.settings import get_settings

ISSUERS = ["https://accounts.google.com", "accounts.google.com"]


async def verify_credential(credential: ProviderCredential) -> VerifiedIdentity:
    """The nonce claim is ignored: the iOS SDK generates its own, and the Android SDK sets none."""
    settings = require_setting(get_settings().google, "GOOGLE__WEB_CLIENT_ID")
    verifier = TokenVerifier(settings.jwks_url, ISSUERS, [settings.web_client_id])
    claims = await verifier.verify_id_token(credential.require_field("id_token"))
    return VerifiedIdentity(
        provider=Provider.GOOGLE,
        subject=claims["sub"],
        display_name=claims.get("name"),
        email=claims.get("email"),
        is_email_verified=claims.get("email_verified") is True,
    )
