from typing import Annotated

from fastapi import APIRouter, Query

from hayani.auth.dependencies import CurrentUser, SignedInUser
from hayani.auth.schemas import RevocationResponse
from hayani.core.database import DatabaseSession
from hayani.locations import service as location_service
from hayani.users import deletion, service
from hayani.users.models import User
from hayani.users.schemas import (
    AccountDeletionRequest,
    Coordinates,
    OnboardingRequest,
    ProfileRequest,
    UserResponse,
)

router = APIRouter(prefix="/users/me", tags=["user"])


@router.get("", response_model=UserResponse)
async def get_current_user(user: SignedInUser) -> User:
    return user


@router.post("/onboarding", response_model=UserResponse)
async def complete_onboarding(
    request: OnboardingRequest, user: SignedInUser, session: DatabaseSession
) -> User:
    service.complete_onboarding(session, user, request)
    return user


@router.patch("", response_model=UserResponse)
async def update_profile(
    request: ProfileRequest, user: CurrentUser, session: DatabaseSession
) -> User:
    await service.update_profile(session, user, request)
    return user


@router.put("/location", response_model=UserResponse)
async def save_location(location: Coordinates, user: CurrentUser, session: DatabaseSession) -> User:
    location_service.save_location(session, user, location)
    return user


@router.delete("/location", response_model=UserResponse)
async def delete_location(user: CurrentUser, session: DatabaseSession) -> User:
    await location_service.erase_location(session, user)
    return user


@router.delete("")
async def delete_account(
    request: Annotated[AccountDeletionRequest, Query()],
    user: SignedInUser,
    session: DatabaseSession,
) -> RevocationResponse:
    return await deletion.delete_account(session, user, delete_content=request.delete_content)
