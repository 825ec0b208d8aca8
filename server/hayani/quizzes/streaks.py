from collections.abc import Set
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from hayani.quizzes.models import Quiz, QuizAnswer
from hayani.quizzes.schemas import QuizStreak


def count_streak_days(attempt_dates: Set[date], today: date) -> int:
    """Count consecutive attempt dates. A streak that ends yesterday stands until today ends."""
    last_date = today if today in attempt_dates else today - timedelta(days=1)
    day_count = 0
    while last_date - timedelta(days=day_count) in attempt_dates:
        day_count += 1
    return day_count


async def get_streak(session: AsyncSession, user_id: UUID, today: date) -> QuizStreak:
    statement = select(Quiz.date).join(QuizAnswer).where(QuizAnswer.user_id == user_id).distinct()
    attempt_dates = set(await session.scalars(statement))
    monday = today - timedelta(days=today.weekday())
    return QuizStreak(
        day_count=count_streak_days(attempt_dates, today),
        week_dates=sorted(each for each in attempt_dates if each >= monday),
    )
