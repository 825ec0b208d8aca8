"""Picks books for one reader. Each pick comes from a rule that also states its reason."""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from hayani.ebooks import pick_statements
from hayani.ebooks.models import EbookLevel
from hayani.ebooks.schemas import (
    CareerStageReason,
    EbookReason,
    MissedTopicReason,
    SkillGapReason,
)
from hayani.postings import scoring
from hayani.quizzes.missed_topics import build_missed_topic_parameters
from hayani.resumes.experience import count_experience_months
from hayani.resumes.models import Resume
from hayani.skills.service import filter_tags_by_mask, load_tag_bits
from hayani.skills.topics import StudyTopic
from hayani.users.models import Occupation, Role, User
from hayani.users.service import get_origin

MAX_PICKS_PER_REASON_KIND = 2
NEARBY_RADIUS_KM = 3
INTERMEDIATE_FROM_YEARS = 1
ADVANCED_FROM_YEARS = 5

TOPICS_BY_OCCUPATION = {
    Occupation.HYGIENIST: [
        StudyTopic.PERIODONTICS,
        StudyTopic.PREVENTION,
        StudyTopic.INFECTION_CONTROL,
        StudyTopic.RADIOLOGY,
        StudyTopic.PAEDIATRICS,
        StudyTopic.MEDICINE,
    ],
    Occupation.ASSISTANT: [StudyTopic.INFECTION_CONTROL, StudyTopic.MATERIALS, StudyTopic.SURGERY],
    Occupation.COORDINATOR: [StudyTopic.CLAIMS, StudyTopic.PREVENTION],
    Occupation.TECHNICIAN: [
        StudyTopic.MATERIALS,
        StudyTopic.RESTORATIVE,
        StudyTopic.ORTHODONTICS,
        StudyTopic.ANATOMY,
    ],
    Occupation.STUDENT: [StudyTopic.ANATOMY, StudyTopic.PREVENTION, StudyTopic.PUBLIC_HEALTH],
}

EXPERIENCES_STATEMENT = select(Resume.experiences).filter_by(user_id=bindparam("user_id"))

ReasonsByEbookId = dict[UUID, EbookReason]


def get_level(experience_years: int) -> EbookLevel:
    if experience_years >= ADVANCED_FROM_YEARS:
        return EbookLevel.ADVANCED
    if experience_years >= INTERMEDIATE_FROM_YEARS:
        return EbookLevel.INTERMEDIATE
    return EbookLevel.BEGINNER


def build_reader_parameters(user: User, experience_years: int) -> dict[str, Any]:
    return {
        "reader_language": user.language,
        "reader_level": get_level(experience_years),
        "reader_skill_ids": filter_tags_by_mask(load_tag_bits(), user.skill_mask),
        **build_missed_topic_parameters(user.id),
        **scoring.build_seeker_parameters(user),
        **scoring.build_area_parameters(*get_origin(user), NEARBY_RADIUS_KM),
    }


def take_distinct_picks(picks: Iterable[tuple[UUID, EbookReason]]) -> ReasonsByEbookId:
    """Return the first MAX_PICKS_PER_REASON_KIND books, each with its first reason."""
    reasons_by_id: ReasonsByEbookId = {}
    for ebook_id, reason in picks:
        if len(reasons_by_id) < MAX_PICKS_PER_REASON_KIND:
            reasons_by_id.setdefault(ebook_id, reason)
    return reasons_by_id


async def pick_ebooks(
    session: AsyncSession, user: User, *, excluded_ids: list[UUID]
) -> ReasonsByEbookId:
    """Return distinct books that are neither in excluded_ids nor on the user's reading list."""
    experiences = await session.scalar(EXPERIENCES_STATEMENT, {"user_id": user.id})
    experience_years = count_experience_months(experiences or []) // 12
    parameters = build_reader_parameters(user, experience_years)

    parameters.update(excluded_ids=excluded_ids)
    rows = await session.execute(pick_statements.MISSED_TOPIC_PICKS, parameters)
    reasons_by_id = take_distinct_picks(
        (ebook_id, MissedTopicReason(topic=topic, question_count=count))
        for ebook_id, topic, count in rows
    )

    if user.role != Role.RECRUITER:
        parameters.update(excluded_ids=[*excluded_ids, *reasons_by_id])
        rows = await session.execute(pick_statements.SKILL_GAP_PICKS, parameters)
        reasons_by_id |= take_distinct_picks(
            (ebook_id, SkillGapReason(skill_id=skill_id, posting_count=count))
            for ebook_id, skill_id, count in rows
        )

    if user.occupation:
        topics = TOPICS_BY_OCCUPATION[user.occupation]
        parameters.update(excluded_ids=[*excluded_ids, *reasons_by_id], topics=topics)
        if ebook_id := await session.scalar(pick_statements.CAREER_STAGE_PICK, parameters):
            reasons_by_id[ebook_id] = CareerStageReason(
                occupation=user.occupation, experience_years=experience_years
            )
    return reasons_by_id
