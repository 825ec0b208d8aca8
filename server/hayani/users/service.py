from sqlalchemy.ext.asyncio import AsyncSession

from hayani.community.posts import copy_author_occupation
from hayani.core.clock import get_current_time
from hayani.locations.service import save_location
from hayani.regions.service import load_regions
from hayani.users.models import Role, User
from hayani.users.nicknames import generate_nickname
from hayani.users.schemas import OnboardingRequest, ProfileRequest

TERMS_VERSION = "2027-01"


def complete_onboarding(session: AsyncSession, user: User, request: OnboardingRequest) -> None:
    """Store the answers once. A retry after a lost response changes nothing."""
    if user.is_onboarded:
        return
    if user.role != Role.ADMIN:
        user.role = request.role
    user.occupation = request.occupation
    user.region = request.region
    user.language = request.language
    user.nickname = generate_nickname(request.language)
    user.terms_version = TERMS_VERSION
    user.onboarded_at = get_current_time()
    if request.location:
        save_location(session, user, request.location)


async def update_profile(session: AsyncSession, user: User, request: ProfileRequest) -> None:
    user.nickname = request.nickname or user.nickname
    user.occupation = request.occupation or user.occupation
    user.region = request.region or user.region
    user.language = request.language or user.language
    if request.occupation:
        await copy_author_occupation(session, user)


def get_origin(user: User) -> tuple[float, float]:
    """Return the (lat, lng) of the saved location, or else of the centre of user.region."""
    if user.lat is not None and user.lng is not None:
        return user.lat, user.lng
    region = load_regions()[user.region]
    return region.lat, region.lng
