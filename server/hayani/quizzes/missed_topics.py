from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from hayani.core.clock import get_kst_date
from hayani.quizzes.models import Question, Quiz, QuizAnswer
from hayani.skills.topics import StudyTopic

RECENT_DAY_COUNT = 7


async def count_missed_topics(session: AsyncSession, user_id: UUID) -> dict[StudyTopic, int]:
    """Count the user's incorrect answers by topic in the last 7 KST days, including today."""
    result = await session.execute(
        select(Question.topic, func.count())
        .select_from(QuizAnswer)
        .join(Question)
        .join(Quiz)
        .where(
            QuizAnswer.user_id == user_id,
            QuizAnswer.selected_index != Question.answer_index,
            Quiz.date > get_kst_date() - timedelta(days=RECENT_DAY_COUNT),
        )
        .group_by(Question.topic)
    )
    return dict(result.all())
