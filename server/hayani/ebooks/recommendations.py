"""Picks books for one reader. Each pick comes from a rule that also states its reason."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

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
from hayani.quizzes.missed_topics import count_missed_topics
from hayani.resumes.experience import count_experience_months
from hayani.resumes.models import Resume
from hayani.skills.service import load_tag_bits
from hayani.skills.topics import StudyTopic
from hayani.users.models import Occupation, Role, User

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


class PickRule(NamedTuple):
    """reason holds for every book that matches condition."""

    condition: ColumnElement[bool]
    reason: EbookReason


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
        PickRule(EbookPick.topic == topic, MissedTopicReason(topic=topic, question_count=count))
        for topic, count in sorted(counts_by_topic.items(), key=lambda item: (-item[1], item[0]))
    ]


async def list_skill_gap_rules(session: AsyncSession, user: User) -> list[PickRule]:
    """Return a rule per tag of nearby postings that the résumé lacks, most frequent first."""
    if user.role == Role.RECRUITER:
        return []
    is_within_radius = and_(
        scoring.IS_IN_BOUNDING_BOX, scoring.DISTANCE_KM <= scoring.MAX_SCORED_DISTANCE_KM
    )
    tags = (
        select(func.unnest(Posting.tags).label("skill_id"))
        .where(IS_OPEN, scoring.IS_NOT_HIDDEN, or_(scoring.IS_IN_SEEKER_REGION, is_within_radius))
        .subquery()
    )
    taught_skill_ids = select(func.unnest(EbookPick.skills)).where(IS_PUBLISHED)
    rows = await session.execute(
        select(tags.c.skill_id, func.count())
        .group_by(tags.c.skill_id)
        .having(tags.c.skill_id.in_(taught_skill_ids))
        .order_by(func.count().desc(), tags.c.skill_id),
        scoring.build_seeker_parameters(user),
    )
    return [
        PickRule(
            EbookPick.skills.contains([skill_id]),
            SkillGapReason(skill_id=skill_id, posting_count=posting_count),
        )
        for skill_id, posting_count in rows
        if not load_tag_bits()[skill_id] & user.skill_mask
    ]


def list_career_stage_rules(occupation: Occupation | None, experience_years: int) -> list[PickRule]:
    if occupation is None:
        return []
    condition = and_(
        EbookPick.topic.in_(TOPICS_BY_OCCUPATION[occupation]),
        EbookPick.level == get_level(experience_years),
    )
    reason = CareerStageReason(occupation=occupation, experience_years=experience_years)
    return [PickRule(condition, reason)]


async def recommend_ebooks(
    session: AsyncSession, user: User, *, excluded_ids: list[UUID]
) -> list[EbookRecommendation]:
    """Return distinct books that are neither in excluded_ids nor on the user's reading list."""
    experience_years = await count_experience_years(session, user.id)
    saved_ids = select(ReadingListEntry.ebook_id).filter_by(user_id=user.id)
    best_match = (
        select(EbookPick.id)
        .where(IS_PUBLISHED, EbookPick.id.not_in(saved_ids))
        # False sorts first, so books in the reader's language and at their level lead.
        .order_by(EbookPick.language != user.language)
        .order_by(EbookPick.level != get_level(experience_years))
        .order_by(EbookPick.published_at.desc(), EbookPick.id)
        .limit(1)
    )

    reasons_by_id: dict[UUID, EbookReason] = {}
    for rules in (
        await list_missed_topic_rules(session, user.id),
        await list_skill_gap_rules(session, user),
        list_career_stage_rules(user.occupation, experience_years),
    ):
        target_count = len(reasons_by_id) + MAX_PICKS_PER_REASON_KIND
        for condition, reason in rules:
            is_unused = EbookPick.id.not_in([*excluded_ids, *reasons_by_id])
            if ebook_id := await session.scalar(best_match.where(condition, is_unused)):
                reasons_by_id[ebook_id] = reason
            if len(reasons_by_id) == target_count:
                break

    ebooks = await session.scalars(select(EbookPick).where(EbookPick.id.in_(reasons_by_id)))
    ebooks_by_id = {ebook.id: ebook for ebook in ebooks}
    return [
        EbookRecommendation(ebook=ebooks_by_id[ebook_id], reason=reason)
        for ebook_id, reason in reasons_by_id.items()
    ]
