"""Picks books for one reader. Each pick comes from a rule that also states its reason."""

from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from hayani.core.orm import build_membership_condition
from hayani.ebooks.curation import load_ebooks_by_id
from hayani.ebooks.models import IS_PUBLISHED, EbookLevel, EbookPick, ReadingListEntry
from hayani.ebooks.schemas import (
    CareerStageReason,
    EbookReason,
    EbookRecommendation,
    MissedTopicReason,
    SkillGapReason,
)
from hayani.postings import scoring
from hayani.postings.models import IS_OPEN, Posting
from hayani.postings.nearby import MAX_NEARBY_POSTINGS, list_nearest_posting_ids
from hayani.quizzes.missed_topics import count_missed_topics
from hayani.resumes.experience import count_experience_months
from hayani.resumes.models import Resume
from hayani.skills.service import load_tag_bits
from hayani.skills.topics import StudyTopic
from hayani.users.models import Occupation, Role, User
from hayani.users.service import get_origin

MAX_PICKS_PER_REASON_KIND = 2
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

SAVED_EBOOK_IDS = select(ReadingListEntry.ebook_id).filter_by(user_id=bindparam("user_id"))
IS_AVAILABLE = IS_PUBLISHED & EbookPick.id.not_in(SAVED_EBOOK_IDS)

NEARBY_TAGS = (
    select(func.unnest(Posting.tags).label("skill_id"))
    .where(IS_OPEN, scoring.IS_NOT_HIDDEN)
    .where(or_(scoring.IS_IN_SEEKER_REGION, build_membership_condition(Posting.id, "nearest_ids")))
    .subquery()
)
TAUGHT_SKILL_IDS = select(func.unnest(EbookPick.skills)).where(IS_AVAILABLE)
SKILL_DEMAND_STATEMENT = (
    select(NEARBY_TAGS.c.skill_id, func.count())
    .group_by(NEARBY_TAGS.c.skill_id)
    .having(NEARBY_TAGS.c.skill_id.in_(TAUGHT_SKILL_IDS))
    .order_by(func.count().desc(), NEARBY_TAGS.c.skill_id)
)

BEST_MATCH_STATEMENT = (
    select(EbookPick.id)
    .where(
        IS_AVAILABLE,
        build_membership_condition(EbookPick.topic, "topics"),
        build_membership_condition(EbookPick.level, "levels"),
        EbookPick.skills.contains(bindparam("skill_ids")),
        ~build_membership_condition(EbookPick.id, "excluded_ids"),
    )
    # False sorts first, so books in the reader's language and at their level lead.
    .order_by(EbookPick.language != bindparam("reader_language"))
    .order_by(EbookPick.level != bindparam("reader_level"))
    .order_by(EbookPick.published_at.desc(), EbookPick.id)
    .limit(1)
)


class PickRule(NamedTuple):
    """reason holds for every book that has one of topics, one of levels and all of skill_ids."""

    reason: EbookReason
    topics: Sequence[StudyTopic] = tuple(StudyTopic)
    levels: Sequence[EbookLevel] = tuple(EbookLevel)
    skill_ids: Sequence[str] = ()


def get_level(experience_years: int) -> EbookLevel:
    if experience_years >= ADVANCED_FROM_YEARS:
        return EbookLevel.ADVANCED
    if experience_years >= INTERMEDIATE_FROM_YEARS:
        return EbookLevel.INTERMEDIATE
    return EbookLevel.BEGINNER


async def count_experience_years(session: AsyncSession, user_id: UUID) -> int:
    experiences = await session.scalar(select(Resume.experiences).filter_by(user_id=user_id))
    return count_experience_months(experiences or []) // 12


async def list_missed_topic_rules(session: AsyncSession, user_id: UUID) -> list[PickRule]:
    """Return a rule per topic that user_id missed in the quiz, most missed first."""
    counts_by_topic = await count_missed_topics(session, user_id)
    return [
        PickRule(MissedTopicReason(topic=topic, question_count=count), topics=[topic])
        for topic, count in sorted(counts_by_topic.items(), key=lambda item: (-item[1], item[0]))
    ]


async def list_skill_gap_rules(session: AsyncSession, user: User) -> list[PickRule]:
    """Return a rule per tag of nearby postings that the résumé lacks, most frequent first."""
    if user.role == Role.RECRUITER:
        return []
    lat, lng = get_origin(user)
    nearest_ids = await list_nearest_posting_ids(
        session, lat=lat, lng=lng, radius_km=scoring.MAX_SCORED_DISTANCE_KM, seeker_id=user.id
    )
    parameters = scoring.build_seeker_parameters(user)
    parameters.update(user_id=user.id, nearest_ids=nearest_ids[:MAX_NEARBY_POSTINGS])
    rows = await session.execute(SKILL_DEMAND_STATEMENT, parameters)
    return [
        PickRule(
            SkillGapReason(skill_id=skill_id, posting_count=posting_count), skill_ids=[skill_id]
        )
        for skill_id, posting_count in rows
        if not load_tag_bits()[skill_id] & user.skill_mask
    ]


def list_career_stage_rules(occupation: Occupation | None, experience_years: int) -> list[PickRule]:
    if occupation is None:
        return []
    reason = CareerStageReason(occupation=occupation, experience_years=experience_years)
    levels = [get_level(experience_years)]
    return [PickRule(reason, topics=TOPICS_BY_OCCUPATION[occupation], levels=levels)]


async def recommend_ebooks(
    session: AsyncSession, user: User, *, excluded_ids: list[UUID]
) -> list[EbookRecommendation]:
    """Return distinct books that are neither in excluded_ids nor on the user's reading list."""
    experience_years = await count_experience_years(session, user.id)
    reader_parameters = {
        "user_id": user.id,
        "reader_language": user.language,
        "reader_level": get_level(experience_years),
    }

    reasons_by_id: dict[UUID, EbookReason] = {}
    for rules in (
        await list_missed_topic_rules(session, user.id),
        await list_skill_gap_rules(session, user),
        list_career_stage_rules(user.occupation, experience_years),
    ):
        target_count = len(reasons_by_id) + MAX_PICKS_PER_REASON_KIND
        for rule in rules:
            parameters = reader_parameters | {
                "topics": rule.topics,
                "levels": rule.levels,
                "skill_ids": rule.skill_ids,
                "excluded_ids": [*excluded_ids, *reasons_by_id],
            }
            if ebook_id := await session.scalar(BEST_MATCH_STATEMENT, parameters):
                reasons_by_id[ebook_id] = rule.reason
            if len(reasons_by_id) == target_count:
                break

    ebooks_by_id = await load_ebooks_by_id(session, reasons_by_id)
    return [
        EbookRecommendation(ebook=ebooks_by_id[ebook_id], reason=reason)
        for ebook_id, reason in reasons_by_id.items()
    ]
