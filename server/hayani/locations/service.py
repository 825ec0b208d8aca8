"""A user's saved location, and the records of its collection and use."""

from sqlalchemy import delete, update
from sqlalchemy.ext.asyncio import AsyncSession

from hayani.core.clock import get_current_time, get_kst_date
from hayani.locations.models import LocationAction, LocationRecord
from hayani.regions.service import load_regions
from hayani.users.models import User
from hayani.users.schemas import Coordinates

# Three decimals are about 100 m, which is enough for ranking.
LOCATION_DECIMALS = 3


def save_location(session: AsyncSession, user: User, location: Coordinates) -> None:
    user.lat = round(location.lat, LOCATION_DECIMALS)
    user.lng = round(location.lng, LOCATION_DECIMALS)
    user.location_saved_at = get_current_time()
    session.add(LocationRecord(user_id=user.id, action=LocationAction.SAVED))


async def erase_location(session: AsyncSession, user: User) -> None:
    """Erase the location and its records, as a withdrawal of consent requires."""
    user.lat = user.lng = user.location_saved_at = user.location_used_on = None
    await session.execute(delete(LocationRecord).filter_by(user_id=user.id))


def is_region_centre(position: Coordinates, user: User) -> bool:
    region = load_regions()[user.region]
    return (position.lat, position.lng) == (region.lat, region.lng)


async def record_location_use(
    session: AsyncSession, user: User, *, map_centre: Coordinates | None = None
) -> None:
    """Record the day's first use of the user's location. Later calls run no statement.

    A map_centre other than the centre of the user's region is the device's position.
    """
    has_device_position = map_centre is not None and not is_region_centre(map_centre, user)
    today = get_kst_date()
    if (user.lat is None and not has_device_position) or user.location_used_on == today:
        return
    # Of concurrent requests, only one updates the row.
    updated_id = await session.scalar(
        update(User)
        .where(User.id == user.id, User.location_used_on.is_distinct_from(today))
        .values(location_used_on=today)
        .returning(User.id)
    )
    if updated_id:
        session.add(LocationRecord(user_id=user.id, action=LocationAction.USED))
