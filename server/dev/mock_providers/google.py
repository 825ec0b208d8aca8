import time
from typing import Annotated, Any

from fastapi import APIRouter, Body
from joserfc import jwt
from joserfc.jwk import RSAKey

from dev.mock_providers.credentials import GOOGLE_WEB_CLIENT_ID

router = APIRouter(prefix="/google")
signing_key = RSAKey.generate_key(2048, auto_kid=True)


def sign_id_token(subject: str, **claim_overrides: object) -> str:
    issued_at = int(time.time())
    claims = {
        "iss": "https://accounts.google.com",
        "aud": GOOGLE_WEB_CLIENT_ID,
        "sub": subject,
        "email": f"{subject}@example.com",
        "email_verified": True,
        "iat": issued_at,
        "exp": issued_at + 3600,
    }
    header = {"alg": "RS256", "kid": signing_key.kid}
    return jwt.encode(header, claims | claim_overrides, signing_key)


@router.get("/oauth2/v3/certs")
def get_key_set() -> dict[str, Any]:
    return {"keys": [signing_key.as_dict(private=False)]}


@router.post("/authorize")
def authorize_subject(subject: Annotated[str, Body(embed=True)]) -> dict[str, str]:
    """Replace the SDK's consent screen: return the credential for subject."""
    return {"idToken": sign_id_token(subject)}
