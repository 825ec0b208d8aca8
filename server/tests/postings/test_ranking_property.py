"""Compares every page of the tiered ranking with a plain scorer over all postings."""

from random import Random

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from benchmarks.reference_scorer import calculate_score
from dev.seed import posting_builders
from hayani.regions.service import load_regions
from hayani.skills.service import build_tag_mask, load_skills
from hayani.users.service import get_origin
from tests.support.career import create_clinic
from tests.support.database import insert_rows
from tests.support.users import build_auth_headers, create_user

# Three adjacent districts of Seoul, one across the city, and one in Busan.
POSTING_DISTRICTS = ["11440", "11410", "11170", "11740", "26350"]
EMPTY_DISTRICT = "50110"
TEMPLATES = posting_builders.CONTENT["postings"]
TAG_IDS = sorted({tag for template in TEMPLATES for tag in template["tags"]})

FILTER_STRATEGIES = {
    "region": st.sampled_from(["11", "26", *POSTING_DISTRICTS]),
    "jobType": st.sampled_from(["fulltime", "parttime", "temp"]),
    "payType": st.sampled_from(["monthly", "hourly", "annual"]),
    "occupation": st.sampled_from(["hygienist", "coordinator"]),
    "benefits": st.lists(st.sampled_from(posting_builders.BENEFIT_IDS), min_size=1, max_size=2),
    "search": st.sampled_from(["교정", "팀", "스켈링", "SCALING", "온유 치과위생사", "%"]),
}
filter_sets = st.sets(st.sampled_from(list(FILTER_STRATEGIES)), max_size=3).flatmap(
    lambda names: st.fixed_dictionaries({name: FILTER_STRATEGIES[name] for name in sorted(names)})
)
positions = st.just({}) | st.fixed_dictionaries(
    {"lat": st.floats(37.45, 37.65), "lng": st.floats(126.8, 127.2)}
)


@pytest.fixture
async def postings(database):
    random = Random(7)
    rows = []
    for district in (load_regions()[code] for code in POSTING_DISTRICTS * 4):
        # Postings of one clinic share coordinates, which produces tied scores.
        clinic = await create_clinic(
            name=random.choice(["온유치과", "봄결교정치과"]),
            region=district.code,
            lat=district.lat + random.uniform(-0.06, 0.06),
            lng=district.lng + random.uniform(-0.06, 0.06),
        )
        for template in random.choices(TEMPLATES, k=8):
            posting = posting_builders.build_posting(random, "ko", clinic=clinic, template=template)
            posting.status = random.choice(["open", "open", "open", "closed"])
            rows.append(posting)
    return await insert_rows(rows)


def matches_term(posting, term):
    texts = [posting.clinic_name, posting.title]
    for tag in map(load_skills().get, posting.tags):
        texts += [tag.name_ko, tag.name_en, tag.short_name_ko, tag.short_name_en, *tag.aliases]
    return any(term.lower() in text.lower().replace(" ", "") for text in texts)


def matches_filters(posting, filters):
    return (
        posting.status == "open"
        and posting.region.startswith(filters.get("region", ""))
        and filters.get("jobType") in (None, posting.job_type)
        and filters.get("payType") in (None, posting.pay_type)
        and filters.get("occupation") in (None, posting.occupation)
        and set(filters.get("benefits", [])) <= set(posting.benefits)
        and all(matches_term(posting, term) for term in filters.get("search", "").split())
    )


async def fetch_all_pages(client, seeker, params):
    items, cursor = [], ""
    while cursor is not None:
        response = await client.get(
            "/postings", params=params | {"cursor": cursor}, headers=build_auth_headers(seeker)
        )
        items += response.json()["items"]
        cursor = response.json()["nextCursor"]
    return items


@settings(max_examples=60, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(
    region=st.sampled_from([*POSTING_DISTRICTS, EMPTY_DISTRICT]),
    position=positions,
    skills=st.sets(st.sampled_from(TAG_IDS)),
    filters=filter_sets,
    limit=st.integers(5, 40),
)
async def test_pages_match_the_reference_ranking(
    client, postings, region, position, skills, filters, limit
):
    seeker = await create_user(region=region, skill_mask=build_tag_mask(skills), **position)
    origin = get_origin(seeker)
    expected_ranking = sorted(
        (
            (
                calculate_score(each, region=region, origin=origin, skills=skills),
                each.posted_at,
                each.id,
            )
            for each in postings
            if matches_filters(each, filters)
        ),
        reverse=True,
    )

    items = await fetch_all_pages(client, seeker, filters | {"limit": limit})

    assert [(item["id"], item["score"]) for item in items] == [
        (str(posting_id), pytest.approx(score)) for score, _, posting_id in expected_ranking
    ]
