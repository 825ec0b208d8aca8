"""One statement per kind of pick. Their bind parameters describe the reader."""

from collections.abc import Callable
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Text, bindparam, func, select, true
from sqlalchemy.dialects.postgresql import array

from hayani.core.orm import build_membership_condition
from hayani.ebooks.models import IS_PUBLISHED, MAX_SKILLS_PER_EBOOK, EbookPick, ReadingListEntry
from hayani.postings import scoring
from hayani.postings.models import IS_OPEN, Posting
from hayani.quizzes.missed_topics import MISSED_TOPIC_COUNTS

HAS_READER_LEVEL = EbookPick.level == bindparam("reader_level")


def select_best_ebook_id(condition: ColumnElement[bool]) -> Select[UUID]:
    """Select one published book that matches condition and is neither saved nor excluded."""
    saved_ids = select(ReadingListEntry.ebook_id).filter_by(user_id=bindparam("user_id"))
    return (
        select(EbookPick.id)
        .where(IS_PUBLISHED, condition, EbookPick.id.not_in(saved_ids))
        .where(~build_membership_condition(EbookPick.id, "excluded_ids"))
        .order_by((EbookPick.language == bindparam("reader_language")).desc())
        .order_by(HAS_READER_LEVEL.desc(), EbookPick.published_at.desc(), EbookPick.id)
        .limit(1)
    )


def select_picks_by_count(
    counts: Select[Any, int], build_condition: Callable[[Any], ColumnElement[bool]]
) -> Select[UUID, Any, int]:
    """Select (best book id, subject, count) for the largest (subject, count) rows with a book."""
    subject, count = counts.selected_columns
    # Sorting the subquery too lets PostgreSQL stop searching for books at the limit.
    sorted_counts = counts.order_by(count.desc(), subject).subquery()
    subject, count = sorted_counts.c
    best_ebook = select_best_ebook_id(build_condition(subject)).lateral()
    return (
        select(best_ebook.c.id, subject, count)
        .join_from(sorted_counts, best_ebook, true())
        .order_by(count.desc(), subject)
        # One book can be the best for each of its skills, so this many rows hold a second book.
        .limit(MAX_SKILLS_PER_EBOOK + 1)
    )


NEARBY_TAGS = (
    select(func.unnest(Posting.tags, type_=Text).label("skill_id"))
    .where(IS_OPEN, scoring.IS_NOT_HIDDEN, scoring.IS_IN_SEEKER_REGION | scoring.IS_WITHIN_RADIUS)
    .subquery()
)
MISSING_SKILL_COUNTS = (
    select(NEARBY_TAGS.c.skill_id, func.count())
    .group_by(NEARBY_TAGS.c.skill_id)
    .having(~build_membership_condition(NEARBY_TAGS.c.skill_id, "reader_skill_ids"))
)

MISSED_TOPIC_PICKS = select_picks_by_count(
    MISSED_TOPIC_COUNTS, lambda topic: EbookPick.topic == topic
)
SKILL_GAP_PICKS = select_picks_by_count(
    MISSING_SKILL_COUNTS, lambda skill_id: EbookPick.skills.contains(array([skill_id]))
)
CAREER_STAGE_PICK = select_best_ebook_id(
    HAS_READER_LEVEL & build_membership_condition(EbookPick.topic, "topics")
)
