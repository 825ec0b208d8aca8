from fastapi import APIRouter

from dev.mock_providers.authorization import Authorization
from dev.mock_providers.credentials import APPS
from dev.mock_providers.token_issuer import TokenIssuer

issuer = TokenIssuer("https://accounts.google.com")
router = APIRouter(prefix="/google")
router.add_api_route("/oauth2/v3/certs", issuer.get_key_set)


@router.post("/authorize")
def authorize_subject(authorization: Authorization) -> dict[str, str]:
    id_token = issuer.sign_token(
        aud=APPS[authorization.app_name].google_web_client_id,
        azp=f"{authorization.app_name}-{authorization.platform}-client-id",
        sub=authorization.subject,
        email=authorization.email,
        email_verified=True,
    )
    return {"idToken": id_token}
