"""An admin's choice of questions by date."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from hayani.core.clock import get_kst_date
from hayani.core.errors import InvalidFieldError
from hayani.quizzes.errors import QuestionUnavailableError, QuizLockedError
from hayani.quizzes.models import QUESTIONS_PER_QUIZ, Question, Quiz, QuizAnswer, QuizQuestion
from hayani.quizzes.publishing import LAST_QUIZ_DATE, insert_quiz, set_quiz_questions
from hayani.quizzes.schemas import QuestionSummary, QuizSchedule, QuizScheduleDay

SCHEDULE_DAY_COUNT = 60
HAS_ANSWERS = exists().where(QuizAnswer.quiz_id == Quiz.id)


async def list_schedule_days(session: AsyncSession) -> list[QuizScheduleDay]:
    """Return SCHEDULE_DAY_COUNT consecutive days, starting today."""
    today = get_kst_date()
    rows = await session.execute(
        select(Quiz.date, Question)
        .join_from(Quiz, QuizQuestion)
        .join(Question)
        .where(Quiz.date >= today)
        .order_by(QuizQuestion.position)
    )
    questions_by_date = defaultdict(list)
    for quiz_date, question in rows:
        questions_by_date[quiz_date].append(QuestionSummary.model_validate(question))
    locked_dates = set(
        await session.scalars(select(Quiz.date).where(Quiz.date >= today, HAS_ANSWERS))
    )
    return [
        QuizScheduleDay(date=day, questions=questions_by_date[day], is_locked=day in locked_dates)
        for day in (today + timedelta(days=offset) for offset in range(SCHEDULE_DAY_COUNT))
    ]


async def get_schedule(session: AsyncSession) -> QuizSchedule:
    days = await list_schedule_days(session)
    counts = await session.execute(
        select(func.count(), func.count().filter(LAST_QUIZ_DATE.is_(None)))
        .select_from(Question)
        .where(Question.is_published)
    )
    published_count, unused_count = counts.one()
    scheduled_day_count = sum(bool(day.questions) for day in days[1:])
    return QuizSchedule(
        days=days,
        published_count=published_count,
        unused_count=unused_count,
        stock_day_count=scheduled_day_count + unused_count // QUESTIONS_PER_QUIZ,
    )


async def lock_editable_quiz(session: AsyncSession, quiz_date: date) -> Quiz:
    """Lock the quiz of quiz_date, inserting it if absent. It must not be past or answered."""
    today = get_kst_date()
    last_date = today + timedelta(days=SCHEDULE_DAY_COUNT - 1)
    if quiz_date > last_date:
        raise InvalidFieldError("quizDate", "less_than_equal", le=last_date.isoformat())
    if quiz_date < today:
        raise QuizLockedError(f"date={quiz_date} is before today={today}")
    await insert_quiz(session, quiz_date)
    statement = select(Quiz).filter_by(date=quiz_date)
    quiz = (await session.scalars(statement.with_for_update())).one()
    if await session.scalar(statement.where(HAS_ANSWERS)):
        raise QuizLockedError(f"The quiz of date={quiz_date} has answers")
    return quiz


async def schedule_quiz(
    session: AsyncSession, quiz_date: date, question_ids: Sequence[UUID]
) -> None:
    quiz = await lock_editable_quiz(session, quiz_date)
    published_ids = await session.scalars(
        select(Question.id)
        .where(Question.id.in_(question_ids), Question.is_published)
        .with_for_update(read=True)
    )
    if unavailable_ids := set(question_ids) - set(published_ids):
        raise QuestionUnavailableError(f"question_id={min(unavailable_ids)} is not published")
    await set_quiz_questions(session, quiz.id, question_ids)


async def unschedule_quiz(session: AsyncSession, quiz_date: date) -> None:
    await session.delete(await lock_editable_quiz(session, quiz_date))
