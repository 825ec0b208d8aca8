"""Fee routes for learners."""

from fastapi import APIRouter

from hayani.auth.dependencies import CurrentUser
from hayani.core.database import DatabaseSession
from hayani.fees import service
from hayani.fees.schemas import FavoriteFeeCodes, FeeCode, FeeTable

router = APIRouter()


@router.get("/fees", tags=["fees"])
async def get_fee_table(_: CurrentUser, session: DatabaseSession) -> FeeTable:
    """Return the whole table, which the app caches and searches on the device."""
    return await service.get_fee_table(session)


@router.get("/favorite-fees", tags=["favoriteFees"])
async def get_favorite_fees(user: CurrentUser, session: DatabaseSession) -> FavoriteFeeCodes:
    return FavoriteFeeCodes(procedure_codes=await service.list_favorite_codes(session, user.id))


@router.put("/favorite-fees/{procedure_code}", status_code=204, tags=["favoriteFees"])
async def add_favorite_fee(
    procedure_code: FeeCode, user: CurrentUser, session: DatabaseSession
) -> None:
    await service.add_favorite(session, procedure_code, user_id=user.id)


@router.delete("/favorite-fees/{procedure_code}", status_code=204, tags=["favoriteFees"])
async def remove_favorite_fee(
    procedure_code: FeeCode, user: CurrentUser, session: DatabaseSession
) -> None:
    await service.remove_favorite(session, procedure_code, user_id=user.id)
