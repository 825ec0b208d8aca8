"""Open postings within a radius, for the map."""

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from hayani.postings import scoring
from hayani.postings.models import IS_OPEN, Posting
from hayani.postings.schemas import NearbyPostings, NearbyQuery
from hayani.postings.summaries import load_scored_postings
from hayani.users.models import User

MAX_NEARBY_POSTINGS = 200

NEAREST_IDS_STATEMENT = (
    select(Posting.id)
    .where(IS_OPEN, scoring.IS_NOT_HIDDEN, scoring.IS_IN_BOUNDING_BOX)
    .where(bindparam("radius_km") >= scoring.DISTANCE_KM)
    .order_by(scoring.DISTANCE_KM, Posting.id)
    .limit(MAX_NEARBY_POSTINGS + 1)
)


async def find_nearby_postings(
    session: AsyncSession, seeker: User, query: NearbyQuery
) -> NearbyPostings:
    parameters = scoring.build_area_parameters(query.lat, query.lng, query.radius_km)
    parameters.update(seeker_id=seeker.id, radius_km=query.radius_km)
    posting_ids = (await session.scalars(NEAREST_IDS_STATEMENT, parameters)).all()
    return NearbyPostings(
        items=await load_scored_postings(session, posting_ids[:MAX_NEARBY_POSTINGS], seeker),
        is_truncated=len(posting_ids) > MAX_NEARBY_POSTINGS,
    )
