from fastapi import APIRouter

from hayani.auth.dependencies import CurrentUser
from hayani.character import service
from hayani.character.schemas import CharacterResponse
from hayani.core.database import DatabaseSession

router = APIRouter(prefix="/character", tags=["character"])


@router.get("")
async def get_character(user: CurrentUser, session: DatabaseSession) -> CharacterResponse:
    return await service.get_character(session, user.id)


@router.post("/feed")
async def feed_character(user: CurrentUser, session: DatabaseSession) -> CharacterResponse:
    return await service.feed_character(session, user.id)


@router.post("/pet")
async def pet_character(user: CurrentUser, session: DatabaseSession) -> CharacterResponse:
    return await service.pet_character(session, user.id)
