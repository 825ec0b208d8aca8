"""The nearest open postings within a radius."""

from sqlalchemy import select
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
    .where(IS_OPEN, scoring.IS_NOT_HIDDEN, scoring.IS_WITHIN_RADIUS)
    .order_by(scoring.DISTANCE_KM, Posting.id)
    .limit(MAX_NEARBY_POSTINGS + 1)
)


async def find_nearby_postings(
    session: AsyncSession, seeker: User, query: NearbyQuery
) -> NearbyPostings:
    for fraction in RADIUS_FRACTIONS:
        parameters = scoring.build_area_parameters(query.lat, query.lng, query.radius_km * fraction)
        parameters.update(seeker_id=seeker.id)
        posting_ids = (await session.scalars(NEAREST_IDS_STATEMENT, parameters)).all()
        if len(posting_ids) > MAX_NEARBY_POSTINGS:
            break
    return NearbyPostings(
        items=await load_scored_postings(session, posting_ids[:MAX_NEARBY_POSTINGS], seeker),
        is_truncated=len(posting_ids) > MAX_NEARBY_POSTINGS,
    )
