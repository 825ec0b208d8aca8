from fastapi import APIRouter

from hayani.auth.dependencies import SignedInUser
from hayani.regions.schemas import Region
from hayani.regions.service import load_regions

router = APIRouter(tags=["regions"])


@router.get("/regions")
async def get_regions(_: SignedInUser) -> dict[str, Region]:
    """Return every province and district by code."""
    return load_regions()
