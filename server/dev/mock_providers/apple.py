import hashlib
import secrets
from typing import Annotated, Literal

import jwt
from fastapi import APIRouter, Form, Response
from fastapi.responses import JSONResponse
from pydantic import BaseModel

from dev.mock_providers import credentials
from dev.mock_providers.authorization import Authorization
from dev.mock_providers.token_issuer import TOKEN_LIFETIME_SECONDS, TokenIssuer

issuer = TokenIssuer("https://appleid.apple.com")
router = APIRouter(prefix="/apple")
router.add_api_route("/auth/keys", issuer.get_key_set)
authorizations_by_code: dict[str, Authorization] = {}
authorizations_by_refresh_token: dict[str, Authorization] = {}


class SignedClientForm(BaseModel):
    client_id: str
    client_secret: str

    def has_valid_secret(self) -> bool:
        try:
            token = jwt.decode_complete(
                self.client_secret,
                credentials.APPLE_PRIVATE_KEY.public_key(),
                algorithms=["ES256"],
                audience=issuer.issuer_url,
                issuer=credentials.APPLE_TEAM_ID,
                subject=self.client_id,
                options={"require": ["iat", "exp", "sub"]},
            )
        except jwt.InvalidTokenError:
            return False
        return token["header"].get("kid") == credentials.APPLE_KEY_ID


class CodeExchangeForm(SignedClientForm):
    grant_type: Literal["authorization_code"]
    code: str
    redirect_uri: str | None = None


class RevocationForm(SignedClientForm):
    token: str


def get_client(authorization: Authorization) -> tuple[str, str | None]:
    """Return the client_id and redirect_uri of authorization.platform."""
    app = credentials.APPS[authorization.app_name]
    if authorization.platform == "android":
        return app.apple_services_id, credentials.APPLE_REDIRECT_URI
    return app.apple_bundle_id, None


def sign_id_token(authorization: Authorization) -> str:
    client_id, _ = get_client(authorization)
    return issuer.sign_token(
        aud=client_id,
        sub=authorization.subject,
        nonce=hashlib.sha256(authorization.nonce.encode()).hexdigest(),
        email=authorization.email,
        email_verified="true",
    )


@router.post("/authorize")
def authorize_subject(authorization: Authorization) -> dict[str, str]:
    code = secrets.token_hex()
    authorizations_by_code[code] = authorization
    return {"idToken": sign_id_token(authorization), "authorizationCode": code}


@router.post("/auth/token")
def exchange_code(form: Annotated[CodeExchangeForm, Form()]) -> JSONResponse:
    if not form.has_valid_secret():
        return JSONResponse({"error": "invalid_client"}, 400)
    authorization = authorizations_by_code.pop(form.code, None)
    if authorization is None or get_client(authorization) != (form.client_id, form.redirect_uri):
        return JSONResponse({"error": "invalid_grant"}, 400)
    refresh_token = secrets.token_hex()
    authorizations_by_refresh_token[refresh_token] = authorization
    return JSONResponse(
        {
            "access_token": secrets.token_hex(),
            "token_type": "Bearer",
            "expires_in": TOKEN_LIFETIME_SECONDS,
            "refresh_token": refresh_token,
            "id_token": sign_id_token(authorization),
        }
    )


@router.post("/auth/revoke")
def revoke_token(form: Annotated[RevocationForm, Form()]) -> Response:
    if not form.has_valid_secret():
        return JSONResponse({"error": "invalid_client"}, 400)
    authorizations_by_refresh_token.pop(form.token, None)
    return Response()
