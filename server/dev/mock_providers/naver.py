import base64
import secrets
from typing import Annotated, Literal

from fastapi import APIRouter, Form, Header, Response
from fastapi.responses import JSONResponse
from pydantic import BaseModel

from dev.mock_providers.authorization import Authorization
from dev.mock_providers.credentials import APPS

router = APIRouter(prefix="/naver")
authorizations_by_refresh_token: dict[str, Authorization] = {}
authorizations_by_access_token: dict[str, Authorization] = {}


class ClientForm(BaseModel):
    client_id: str
    client_secret: str

    def find_app_name(self) -> str | None:
        credentials = (self.client_id, self.client_secret)
        for name, app in APPS.items():
            if (app.naver_client_id, app.naver_client_secret) == credentials:
                return name
        return None


class RefreshForm(ClientForm):
    grant_type: Literal["refresh_token"]
    refresh_token: str


class RevocationForm(ClientForm):
    token: str


@router.post("/authorize")
def authorize_subject(authorization: Authorization) -> dict[str, str]:
    refresh_token = secrets.token_hex()
    authorizations_by_refresh_token[refresh_token] = authorization
    return {"refreshToken": refresh_token}


@router.post("/oauth2.0/token")
def redeem_refresh_token(form: Annotated[RefreshForm, Form()]) -> dict[str, str]:
    """Errors have status 200, as at Naver."""
    authorization = authorizations_by_refresh_token.get(form.refresh_token)
    if authorization is None or authorization.app_name != form.find_app_name():
        return {"error": "invalid_request", "error_description": "invalid refresh_token"}
    access_token = base64.b64encode(secrets.token_bytes()).decode()
    authorizations_by_access_token[access_token] = authorization
    return {"access_token": access_token, "token_type": "bearer", "expires_in": "3600"}


@router.get("/v1/nid/me")
def get_profile(header: Annotated[str, Header(alias="Authorization")]) -> JSONResponse:
    authorization = authorizations_by_access_token.get(header.removeprefix("Bearer "))
    if authorization is None:
        return JSONResponse({"resultcode": "024", "message": "Authentication failed"}, 401)
    profile = {"id": authorization.subject}
    return JSONResponse({"resultcode": "00", "message": "success", "response": profile})


@router.post("/oauth2.0/revoke")
def revoke_token(form: Annotated[RevocationForm, Form()]) -> Response:
    if form.find_app_name() is None:
        return JSONResponse({"error": "unauthorized_client"}, 401)
    authorizations_by_refresh_token.pop(form.token, None)
    return Response()
