from typing import Annotated, Literal

from fastapi import APIRouter, Form, Header
from fastapi.responses import JSONResponse

from dev.mock_providers.authorization import Authorization
from dev.mock_providers.credentials import APPS, KAKAO_ADMIN_KEY
from dev.mock_providers.token_issuer import TokenIssuer

issuer = TokenIssuer("https://kauth.kakao.com")
router = APIRouter(prefix="/kakao")
router.add_api_route("/.well-known/jwks.json", issuer.get_key_set)
linked_subjects: set[str] = set()


@router.post("/authorize")
def authorize_subject(authorization: Authorization) -> dict[str, str]:
    """The token has no email, which Kakao gives to business apps only."""
    linked_subjects.add(authorization.subject)
    id_token = issuer.sign_token(
        aud=APPS[authorization.app_name].kakao_native_app_key,
        sub=authorization.subject,
        nonce=authorization.nonce,
    )
    return {"idToken": id_token}


@router.post("/v1/user/unlink")
def unlink_subject(
    authorization: Annotated[str, Header()],
    target_id_type: Annotated[Literal["user_id"], Form()],
    target_id: Annotated[str, Form()],
) -> JSONResponse:
    if authorization != f"KakaoAK {KAKAO_ADMIN_KEY}":
        return JSONResponse({"msg": "Invalid admin key", "code": -401}, 401)
    if target_id not in linked_subjects:
        return JSONResponse({"msg": "The user is not linked", "code": -101}, 400)
    linked_subjects.remove(target_id)
    return JSONResponse({"id": target_id})
