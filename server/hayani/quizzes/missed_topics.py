"""A user's incorrect answers by topic in the last 7 KST days, including today."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, func, select

from hayani.core.clock import get_kst_date
from hayani.quizzes.models import Question, Quiz, QuizAnswer

RECENT_DAY_COUNT = 7

MISSED_TOPIC_COUNTS = (
    select(Question.topic, func.count())
    .select_from(QuizAnswer)
    .join(Question)
    .join(Quiz)
    .where(
        QuizAnswer.user_id == bindparam("user_id"),
        QuizAnswer.selected_index != Question.answer_index,
        Quiz.date >= bindparam("first_date"),
    )
    .group_by(Question.topic)
)


def build_missed_topic_parameters(user_id: UUID) -> dict[str, Any]:
    first_date = get_kst_date() - timedelta(days=RECENT_DAY_COUNT - 1)
    return {"user_id": user_id, "first_date": first_date}
