from hayani.auth.errors import ProviderUnavailableError
from hayani.auth.models import Provider
from hayani.auth.providers.id_tokens import verify_id_token
from hayani.auth.providers.identity import VerifiedIdentity
from hayani.auth.schemas import GoogleSignInRequest
from hayani.core.settings import get_settings

ISSUERS = ["https://accounts.google.com", "accounts.google.com"]


async def verify_credential(request: GoogleSignInRequest) -> VerifiedIdentity:
    settings = get_settings()
    if not settings.google_web_client_id:
        raise ProviderUnavailableError("GOOGLE_WEB_CLIENT_ID is not set")
    claims = await verify_id_token(
        request.id_token,
        jwks_url=settings.google_jwks_url,
        issuers=ISSUERS,
        audiences=[settings.google_web_client_id],
    )
    verified_email = claims.get("email") if claims.get("email_verified") is True else None
    return VerifiedIdentity(Provider.GOOGLE, claims["sub"], verified_email)
