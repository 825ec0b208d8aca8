from fastapi import APIRouter

from hayani.auth.dependencies import SignedInUser
from hayani.skills.schemas import Skill
from hayani.skills.service import load_skills

router = APIRouter(tags=["skills"])


@router.get("/skills")
async def get_skills(_: SignedInUser) -> dict[str, Skill]:
    """Return every skill and benefit by id."""
    return load_skills()
