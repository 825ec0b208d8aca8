"""An admin's changes to questions."""

from datetime import date
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from hayani.core.clock import get_kst_date
from hayani.core.errors import InvalidFieldError, NotFoundError
from hayani.core.pagination import Page, fetch_page
from hayani.quizzes.errors import QuestionFrozenError, QuestionInUseError, QuestionScheduledError
from hayani.quizzes.models import Question, QuizAnswer
from hayani.quizzes.publishing import LAST_QUIZ_DATE
from hayani.quizzes.schemas import AdminQuestion, BankQuestion, QuestionQuery, QuestionRequest

ANSWER_COUNT = select(func.count()).where(QuizAnswer.question_id == Question.id).scalar_subquery()
QUESTIONS_WITH_USAGE = select(Question, ANSWER_COUNT, LAST_QUIZ_DATE)


def build_admin_question(
    question: Question, answer_count: int, last_quiz_date: date | None
) -> AdminQuestion:
    return AdminQuestion(
        **dict(BankQuestion.model_validate(question)),
        answer_count=answer_count,
        last_quiz_date=last_quiz_date,
    )


def apply_question_request(question: Question, request: QuestionRequest) -> Question:
    for index, option in enumerate(request.options):
        if option in request.options[:index]:
            raise InvalidFieldError(f"options.{index}", "duplicate_option")
    for name, value in request:
        setattr(question, name, value)
    question.set_search_text(request.text, *request.options)
    return question


async def list_questions(session: AsyncSession, query: QuestionQuery) -> Page[AdminQuestion]:
    statement = QUESTIONS_WITH_USAGE.where(Question.build_search_condition(query.search))
    if query.topic is not None:
        statement = statement.where(Question.topic == query.topic)
    if query.is_published is not None:
        statement = statement.where(Question.is_published == query.is_published)
    page = await fetch_page(session, statement, query, sort_keys=[Question.created_at, Question.id])
    items = [build_admin_question(*row) for row in page.items]
    return Page(items=items, next_cursor=page.next_cursor)


async def get_question(session: AsyncSession, question_id: UUID) -> AdminQuestion:
    row = (await session.execute(QUESTIONS_WITH_USAGE.where(Question.id == question_id))).first()
    if row is None:
        raise NotFoundError(f"question_id={question_id} not found")
    return build_admin_question(*row)


async def lock_question(session: AsyncSession, question_id: UUID) -> AdminQuestion:
    """Return the question under a row lock, which blocks a concurrent answer or scheduling."""
    await session.execute(select(Question.id).filter_by(id=question_id).with_for_update())
    return await get_question(session, question_id)


async def create_question(session: AsyncSession, request: QuestionRequest) -> AdminQuestion:
    question = apply_question_request(Question(), request)
    session.add(question)
    await session.flush()
    return build_admin_question(question, answer_count=0, last_quiz_date=None)


async def update_question(
    session: AsyncSession, question_id: UUID, request: QuestionRequest
) -> AdminQuestion:
    """Update a question. After its first answer, its text and options cannot change."""
    stored = await lock_question(session, question_id)
    if stored.answer_count and (request.text, request.options) != (stored.text, stored.options):
        raise QuestionFrozenError(f"answer_count={stored.answer_count}; text and options are final")
    is_scheduled = stored.last_quiz_date is not None and stored.last_quiz_date > get_kst_date()
    if is_scheduled and not request.is_published:
        raise QuestionScheduledError(f"The question is scheduled for date={stored.last_quiz_date}")
    apply_question_request(await session.get_one(Question, question_id), request)
    return await get_question(session, question_id)


async def delete_question(session: AsyncSession, question_id: UUID) -> None:
    stored = await lock_question(session, question_id)
    if stored.last_quiz_date is not None:
        raise QuestionInUseError(f"The question is in the quiz of date={stored.last_quiz_date}")
    await session.delete(await session.get_one(Question, question_id))
