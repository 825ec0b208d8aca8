"""SQL expressions for the recommendation score, with the seeker's values as bind parameters.

score = 0.5 × region match + 0.3 × tag overlap + 0.2 × max(0, 1 − distance / 10 km)
"""

import math
from typing import Any

from sqlalchemy import BigInteger, ColumnElement, Double, and_, bindparam, case, cast, func, select
from sqlalchemy.dialects.postgresql import BIT

from hayani.postings.models import HiddenClinic, Posting
from hayani.users.models import User
from hayani.users.service import get_origin

REGION_WEIGHT = 0.5
TAG_WEIGHT = 0.3
DISTANCE_WEIGHT = 0.2
MAX_SCORED_DISTANCE_KM = 10.0
EARTH_RADIUS_KM = 6371.0


def build_distance_expression() -> ColumnElement[float]:
    """Return the haversine distance in km from the parameters origin_lat and origin_lng."""
    origin_lat = bindparam("origin_lat", type_=Double)
    origin_lng = bindparam("origin_lng", type_=Double)
    lat_term = func.power(func.sin(func.radians(Posting.lat - origin_lat) * 0.5), 2.0)
    lng_term = func.power(func.sin(func.radians(Posting.lng - origin_lng) * 0.5), 2.0)
    lng_scale = func.cos(func.radians(origin_lat)) * func.cos(func.radians(Posting.lat))
    central_angle = func.asin(func.sqrt(lat_term + lng_scale * lng_term), type_=Double)
    return central_angle * (2 * EARTH_RADIUS_KM)


def count_bits(mask: Any) -> ColumnElement[float]:
    return cast(func.bit_count(cast(mask, BIT(64))), Double)


def build_score_expression() -> ColumnElement[float]:
    matched_mask = Posting.tag_mask.bitwise_and(bindparam("skill_mask", type_=BigInteger))
    tag_overlap = count_bits(matched_mask) / count_bits(Posting.tag_mask)
    proximity = func.greatest(0.0, 1.0 - DISTANCE_KM / MAX_SCORED_DISTANCE_KM, type_=Double)
    # Each CASE skips the arithmetic for rows on which its term is zero.
    return (
        case((IS_IN_SEEKER_REGION, REGION_WEIGHT), else_=0.0)
        + case((matched_mask != 0, tag_overlap * TAG_WEIGHT), else_=0.0)
        + case((IS_IN_BOUNDING_BOX, proximity * DISTANCE_WEIGHT), else_=0.0)
    )


IS_IN_SEEKER_REGION = Posting.region == bindparam("seeker_region")
IS_IN_BOUNDING_BOX = and_(
    Posting.lat.between(bindparam("min_lat"), bindparam("max_lat")),
    Posting.lng.between(bindparam("min_lng"), bindparam("max_lng")),
)
IS_NOT_HIDDEN = Posting.clinic_id.not_in(
    select(HiddenClinic.clinic_id).where(HiddenClinic.user_id == bindparam("seeker_id"))
)
DISTANCE_KM = build_distance_expression()
IS_WITHIN_RADIUS = and_(IS_IN_BOUNDING_BOX, bindparam("radius_km") >= DISTANCE_KM)
SCORE = build_score_expression()


def build_area_parameters(lat: float, lng: float, radius_km: float) -> dict[str, Any]:
    """Return the parameters of DISTANCE_KM, IS_IN_BOUNDING_BOX and IS_WITHIN_RADIUS."""
    lat_delta = math.degrees(radius_km / EARTH_RADIUS_KM)
    # Degrees of longitude are shortest at the edge that is nearer to the pole.
    lng_delta = lat_delta / math.cos(math.radians(min(abs(lat) + lat_delta, 90)))
    return {
        "origin_lat": lat,
        "origin_lng": lng,
        "radius_km": radius_km,
        "min_lat": lat - lat_delta,
        "max_lat": lat + lat_delta,
        "min_lng": lng - lng_delta,
        "max_lng": lng + lng_delta,
    }


def build_seeker_parameters(seeker: User) -> dict[str, Any]:
    """Return the parameters of SCORE and IS_NOT_HIDDEN."""
    return {
        "seeker_id": seeker.id,
        "seeker_region": seeker.region,
        "skill_mask": seeker.skill_mask,
        **build_area_parameters(*get_origin(seeker), MAX_SCORED_DISTANCE_KM),
    }
