"""The nearest open postings within a radius."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from hayani.postings import scoring
from hayani.postings.models import IS_OPEN, Posting
from hayani.postings.schemas import NearbyPostings, NearbyQuery
from hayani.postings.summaries import load_scored_postings
from hayani.users.models import User

MAX_NEARBY_POSTINGS = 200
# In a city, an inner circle holds enough postings, so most distances are never computed.
RADIUS_FRACTIONS = (0.25, 0.5, 1)

NEAREST_IDS_STATEMENT = (
    select(Posting.id)
    .where(IS_OPEN, scoring.IS_NOT_HIDDEN, scoring.IS_IN_BOUNDING_BOX)
    .where(bindparam("radius_km") >= scoring.DISTANCE_KM)
    .order_by(scoring.DISTANCE_KM, Posting.id)
    .limit(MAX_NEARBY_POSTINGS + 1)
)


async def list_nearest_posting_ids(
    session: AsyncSession, *, lat: float, lng: float, radius_km: float, seeker_id: UUID
) -> Sequence[UUID]:
    """Return up to MAX_NEARBY_POSTINGS + 1 ids within radius_km, nearest first."""
    for fraction in RADIUS_FRACTIONS:
        parameters = scoring.build_area_parameters(lat, lng, radius_km * fraction)
        parameters.update(seeker_id=seeker_id, radius_km=radius_km * fraction)
        posting_ids = (await session.scalars(NEAREST_IDS_STATEMENT, parameters)).all()
        if len(posting_ids) > MAX_NEARBY_POSTINGS:
            break
    return posting_ids


async def find_nearby_postings(
    session: AsyncSession, seeker: User, query: NearbyQuery
) -> NearbyPostings:
    posting_ids = await list_nearest_posting_ids(
        session, lat=query.lat, lng=query.lng, radius_km=query.radius_km, seeker_id=seeker.id
    )
    return NearbyPostings(
        items=await load_scored_postings(session, posting_ids[:MAX_NEARBY_POSTINGS], seeker),
        is_truncated=len(posting_ids) > MAX_NEARBY_POSTINGS,
    )
