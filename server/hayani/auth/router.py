from fastapi import APIRouter, Depends

from hayani.auth import service, sessions
from hayani.auth.dependencies import CurrentClaims
from hayani.auth.models import DeviceSession, Provider
from hayani.auth.nonces import issue_nonce
from hayani.auth.providers.registry import CREDENTIAL_VERIFIERS
from hayani.auth.schemas import NonceResponse, RefreshRequest, SessionResponse, SignInRequest
from hayani.core.database import DatabaseSession, open_transaction
from hayani.core.errors import UnauthenticatedError
from hayani.core.rate_limits import enforce_address_rate_limit

router = APIRouter(
    prefix="/auth", tags=["auth"], dependencies=[Depends(enforce_address_rate_limit)]
)


@router.post("/nonce")
async def create_nonce(session: DatabaseSession) -> NonceResponse:
    return NonceResponse(nonce=issue_nonce(session))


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


# Declared last, because its path also matches the routes above.
@router.post("/{provider}")
async def sign_in(
    provider: Provider, request: SignInRequest, session: DatabaseSession
) -> SessionResponse:
    verified = await CREDENTIAL_VERIFIERS[provider](request)
    return await service.sign_in(session, verified, device_name=request.device_name)
