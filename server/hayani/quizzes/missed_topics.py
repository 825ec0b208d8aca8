from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from hayani.core.clock import get_kst_date
from hayani.quizzes.models import Question, Quiz, QuizAnswer
from hayani.skills.topics import StudyTopic

RECENT_DAY_COUNT = 7

MISSED_TOPICS_STATEMENT = (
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


async def count_missed_topics(session: AsyncSession, user_id: UUID) -> dict[StudyTopic, int]:
    """Count the user's incorrect answers by topic in the last 7 KST days, including today."""
    first_date = get_kst_date() - timedelta(days=RECENT_DAY_COUNT - 1)
    parameters = {"user_id": user_id, "first_date": first_date}
    result = await session.execute(MISSED_TOPICS_STATEMENT, parameters)
    return dict(result.all())
