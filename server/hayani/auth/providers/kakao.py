import hmac

from hayani.auth.models import Provider, ProviderGrant
from hayani.auth.providers.configuration import require_setting
from hayani.auth.providers.http_client import build_status_error, parse_json_object, send_request
from hayani.auth.providers.id_tokens import TokenVerifier, require_nonce_claim
from hayani.auth.providers.results import EventKind, ProviderEvent, VerifiedIdentity
from hayani.auth.schemas import ProviderCredential
from hayani.core.errors import UnauthenticatedError
from hayani.core.settings import KakaoSettings, get_settings

ISSUERS = ["https://kauth.kakao.com"]
NOT_LINKED_ERROR_CODE = -101
EVENT_KINDS = {
    "ACCOUNT_DELETE": EventKind.ACCOUNT_DELETED,
    "FORCED_ACCOUNT_DELETE": EventKind.ACCOUNT_DELETED,
    "UNLINK_FROM_APPS": EventKind.CONSENT_REVOKED,
    "UNLINK_FROM_ADMIN": EventKind.CONSENT_REVOKED,
    "INCOMPLETE_SIGN_UP": EventKind.CONSENT_REVOKED,
}


def get_kakao_settings() -> KakaoSettings:
    return require_setting(get_settings().kakao, "KAKAO__NATIVE_APP_KEY")


def build_admin_authorization() -> str:
    return f"KakaoAK {get_kakao_settings().admin_key.get_secret_value()}"


async def verify_credential(credential: ProviderCredential) -> VerifiedIdentity:
    settings = get_kakao_settings()
    nonce = credential.require_field("nonce")
    # A native SDK's token is issued to the native app key, not to the REST API key.
    verifier = TokenVerifier(settings.jwks_url, ISSUERS, [settings.native_app_key])
    claims = await verifier.verify_id_token(credential.require_field("id_token"))
    require_nonce_claim(claims, nonce)
    return VerifiedIdentity(
        provider=Provider.KAKAO,
        subject=claims["sub"],
        display_name=claims.get("nickname"),
        email=claims.get("email"),
        # Kakao includes the claim only for a verified address.
        is_email_verified="email" in claims,
        nonce=nonce,
    )


async def revoke_grant(grant: ProviderGrant) -> None:
    response = await send_request(
        "POST",
        f"{get_kakao_settings().api_url}/v1/user/unlink",
        headers={"Authorization": build_admin_authorization()},
        data={"target_id_type": "user_id", "target_id": grant.subject},
    )
    if not response.is_success and parse_json_object(response).get("code") != NOT_LINKED_ERROR_CODE:
        raise build_status_error(response)


def verify_event(parameters: dict[str, str], authorization: str) -> ProviderEvent:
    is_authorized = hmac.compare_digest(
        authorization.encode(), build_admin_authorization().encode()
    )
    if not is_authorized or parameters.get("app_id") != get_kakao_settings().app_id:
        raise UnauthenticatedError("Authorization or app_id does not match this app")
    kind = EVENT_KINDS.get(parameters.get("referrer_type", ""))
    return ProviderEvent(Provider.KAKAO, parameters.get("user_id", ""), kind)
