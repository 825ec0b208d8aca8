"""The signed-in user's linked identities and devices."""

from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import and_

from hayani.auth import service, sessions
from hayani.auth.dependencies import CurrentClaims, CurrentUser
from hayani.auth.models import DeviceSession, Identity, Provider
from hayani.auth.providers.registry import CREDENTIAL_VERIFIERS
from hayani.auth.schemas import (
    LinkedIdentity,
    ProviderCredential,
    RevocationResponse,
    SignedInDevice,
)
from hayani.core.database import DatabaseSession

router = APIRouter(prefix="/users/me", tags=["account"])


@router.get("/identities", response_model=list[LinkedIdentity])
async def list_identities(user: CurrentUser, session: DatabaseSession) -> list[Identity]:
    return await service.list_identities(session, user.id)


# Linking can give the user a verified email address.
@router.put("/identities/{provider}", status_code=204, tags=["user"])
async def link_identity(
    provider: Provider, credential: ProviderCredential, user: CurrentUser, session: DatabaseSession
) -> None:
    # Returns the connection used for authentication to the pool while the provider is called.
    await session.commit()
    await service.link_identity(session, user, await CREDENTIAL_VERIFIERS[provider](credential))


@router.delete("/identities/{provider}")
async def unlink_identity(
    provider: Provider, _: CurrentUser, claims: CurrentClaims, session: DatabaseSession
) -> RevocationResponse:
    return await service.unlink_identity(session, claims, provider)


@router.get("/devices")
async def list_signed_in_devices(
    _: CurrentUser, claims: CurrentClaims, session: DatabaseSession
) -> list[SignedInDevice]:
    return await sessions.list_devices(session, claims)


@router.delete("/devices", status_code=204)
async def sign_out_other_devices(
    _: CurrentUser, claims: CurrentClaims, session: DatabaseSession
) -> None:
    await sessions.revoke_sessions(session, sessions.build_other_sessions_condition(claims))


@router.delete("/devices/{device_id}", status_code=204)
async def sign_out_device(device_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    await sessions.revoke_sessions(
        session, and_(DeviceSession.id == device_id, DeviceSession.user_id == user.id)
    )
