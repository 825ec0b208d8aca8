"""Creates the quiz of a date."""

from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hayani.quizzes.models import QUESTIONS_PER_QUIZ, Question, Quiz, QuizQuestion

# The latest date, past or scheduled, of a quiz that contains the enclosing query's question.
LAST_QUIZ_DATE = (
    select(func.max(Quiz.date))
    .join(QuizQuestion)
    .where(QuizQuestion.question_id == Question.id)
    .correlate(Question)
    .scalar_subquery()
)


async def draw_question_ids(session: AsyncSession) -> list[UUID]:
    """Return published questions, least recently used first. Ties prefer different topics."""
    rank_in_topic = func.row_number().over(
        partition_by=[LAST_QUIZ_DATE, Question.topic], order_by=Question.id
    )
    statement = (
        select(Question.id)
        .where(Question.is_published)
        .order_by(LAST_QUIZ_DATE.nulls_first(), rank_in_topic, Question.id)
        .limit(QUESTIONS_PER_QUIZ)
    )
    return list(await session.scalars(statement))


async def insert_quiz(session: AsyncSession, quiz_date: date) -> UUID | None:
    """Return the id of a new quiz without questions, or None if quiz_date already has a quiz."""
    statement = insert(Quiz).values(date=quiz_date).on_conflict_do_nothing().returning(Quiz.id)
    return (await session.execute(statement)).scalar_one_or_none()


async def set_quiz_questions(
    session: AsyncSession, quiz_id: UUID, question_ids: Sequence[UUID]
) -> None:
    await session.execute(delete(QuizQuestion).filter_by(quiz_id=quiz_id))
    session.add_all(
        QuizQuestion(quiz_id=quiz_id, question_id=question_id, position=position)
        for position, question_id in enumerate(question_ids)
    )


async def publish_quiz(session: AsyncSession, quiz_date: date) -> Quiz | None:
    """Return the quiz of quiz_date, drawing it if absent, or None if the bank is too small."""
    statement = select(Quiz).filter_by(date=quiz_date)
    if quiz := await session.scalar(statement):
        return quiz
    question_ids = await draw_question_ids(session)
    if len(question_ids) < QUESTIONS_PER_QUIZ:
        return None
    if quiz_id := await insert_quiz(session, quiz_date):
        await set_quiz_questions(session, quiz_id, question_ids)
    return (await session.scalars(statement)).one()
