import pytest

from hayani.resumes.models import Resume
from hayani.skills.service import build_tag_mask, load_tag_bits
from tests.support.career import create_clinic, create_posting
from tests.support.database import insert_row, update_row
from tests.support.ebooks import create_ebook, create_entry
from tests.support.quizzes import INCORRECT_INDEX, create_attempt, create_questions

BUSAN_POSITION = {"region": "26110", "lat": 35.1, "lng": 129.03}


async def get_reasons_by_title(reader):
    picks = (await reader.get_json("/ebook-library"))["recommendations"]
    return {pick["ebook"]["title"]: pick["reason"] for pick in picks}


@pytest.mark.parametrize(
    ("end", "expected_level", "expected_years"),
    [("2015-11", "beginner", 0), ("2015-12", "intermediate", 1), ("2019-12", "advanced", 5)],
)
async def test_experience_selects_the_level(reader, end, expected_level, expected_years):
    for level in ("beginner", "intermediate", "advanced"):
        await create_ebook(title=level, level=level)
    experience = {"start": "2015-01", "end": end, "isCurrent": False}
    await insert_row(Resume(user_id=reader.user.id, experiences=[experience]))

    assert await get_reasons_by_title(reader) == {
        expected_level: {
            "kind": "career_stage",
            "occupation": "hygienist",
            "experienceYears": expected_years,
        }
    }


async def test_occupation_selects_the_topic(reader):
    await create_ebook(title="Claims", topic="claims")
    await create_ebook(title="Periodontics")
    await update_row(reader.user, occupation="coordinator")

    assert list(await get_reasons_by_title(reader)) == ["Claims"]


async def test_skill_gap_counts_only_open_nearby_postings(reader):
    await create_ebook(title="Claims", topic="claims", skills=["insurance_claims"])
    await create_posting(tags=["insurance_claims"])
    await create_posting(tags=["insurance_claims", "scaling"])
    await create_posting(tags=["insurance_claims"], status="closed")
    await create_posting(await create_clinic(**BUSAN_POSITION), tags=["insurance_claims"])

    assert await get_reasons_by_title(reader) == {
        "Claims": {"kind": "skill_gap", "skillId": "insurance_claims", "postingCount": 2}
    }


async def test_skill_gap_counts_a_nearby_posting_of_another_district(reader):
    await create_ebook(title="Claims", topic="claims", skills=["insurance_claims"])
    await create_posting(region="11410", tags=["insurance_claims"])

    assert (await get_reasons_by_title(reader))["Claims"]["postingCount"] == 1


async def test_a_book_that_teaches_five_missing_skills_leaves_room_for_a_second_pick(reader):
    *common_skills, rare_skill = list(load_tag_bits())[:6]
    await create_ebook(title="Common", topic="claims", skills=common_skills)
    await create_ebook(title="Rare", topic="claims", skills=[rare_skill])
    await create_posting(tags=common_skills)
    await create_posting(tags=[*common_skills, rare_skill])

    assert list(await get_reasons_by_title(reader)) == ["Common", "Rare"]


async def test_a_skill_on_the_resume_is_no_gap(reader):
    await create_ebook(topic="claims", skills=["insurance_claims"])
    await create_posting(tags=["insurance_claims"])
    await update_row(reader.user, skill_mask=build_tag_mask(["insurance_claims"]))

    assert await get_reasons_by_title(reader) == {}


async def test_most_missed_topics_that_have_a_book_come_first(reader):
    for days_ago, topic in enumerate(["claims", *["anatomy"] * 2, *["surgery"] * 3]):
        await create_attempt(
            reader.user, await create_questions(topic=topic), days_ago, INCORRECT_INDEX
        )
    for topic in ("periodontics", "claims", "anatomy"):
        await create_ebook(title=topic, topic=topic)

    reasons_by_title = await get_reasons_by_title(reader)

    assert list(reasons_by_title) == ["anatomy", "claims", "periodontics"]
    assert reasons_by_title["anatomy"] == {
        "kind": "missed_topic",
        "topic": "anatomy",
        "questionCount": 2,
    }


async def test_a_book_that_matches_two_rules_is_picked_once(reader):
    await create_ebook(skills=["scaling"])
    await create_posting(tags=["scaling"])

    library = await reader.get_json("/ebook-library")

    assert [pick["reason"]["kind"] for pick in library["recommendations"]] == ["skill_gap"]


async def test_a_book_in_the_readers_language_is_preferred(reader):
    await create_ebook(title="Korean", language="ko")
    await create_ebook(title="English")
    await update_row(reader.user, language="ko")

    assert list(await get_reasons_by_title(reader)) == ["Korean"]


async def test_saved_books_and_drafts_are_not_picked(reader):
    await create_entry(reader.user, await create_ebook())
    await create_ebook(isPublished=False)

    assert await get_reasons_by_title(reader) == {}
