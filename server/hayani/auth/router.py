from fastapi import APIRouter, Depends

from hayani.auth import service, sessions
from hayani.auth.dependencies import CurrentClaims
from hayani.auth.models import DeviceSession
from hayani.auth.providers import google
from hayani.auth.schemas import GoogleSignInRequest, RefreshRequest, SessionResponse
from hayani.core.database import DatabaseSession, open_transaction
from hayani.core.errors import UnauthenticatedError
from hayani.core.rate_limits import enforce_address_rate_limit

router = APIRouter(
    prefix="/auth", tags=["auth"], dependencies=[Depends(enforce_address_rate_limit)]
)


@router.post("/refresh")
async def refresh_session(request: RefreshRequest) -> SessionResponse:
    # The transaction ends before the error is raised, so that a revocation is committed.
    async with open_transaction() as session:
        tokens = await sessions.rotate_refresh_token(session, request.refresh_token)
    if tokens is None:
        raise UnauthenticatedError("refreshToken is unknown, expired or retired")
    return tokens


@router.post("/sign-out", status_code=204)
async def sign_out(claims: CurrentClaims, session: DatabaseSession) -> None:
    await sessions.revoke_sessions(session, DeviceSession.id == claims.device_session_id)


@router.post("/google")
async def sign_in_with_google(
    request: GoogleSignInRequest, session: DatabaseSession
) -> SessionResponse:
    verified = await google.verify_credential(request)
    return await service.sign_in(session, verified, device_name=request.device_name)
