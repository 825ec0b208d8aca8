"""A learner's daily quiz, answers and missed questions."""

from uuid import UUID

from sqlalchemy import Select, and_, exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from hayani.core.clock import get_kst_date
from hayani.core.pagination import Page, PageQuery, fetch_page
from hayani.quizzes.errors import AlreadyAnsweredError, QuizExpiredError
from hayani.quizzes.models import Question, Quiz, QuizAnswer, QuizQuestion
from hayani.quizzes.publishing import publish_quiz
from hayani.quizzes.schemas import (
    AnswerResult,
    DailyQuiz,
    LearnerQuestion,
    MissedQuestion,
    QuizAnswerRequest,
    QuizAttempt,
    QuizResponse,
)
from hayani.quizzes.streaks import get_streak


def build_answer_result(question: Question, answer: QuizAnswer) -> AnswerResult:
    return AnswerResult(
        selected_index=answer.selected_index,
        answer_index=question.answer_index,
        is_correct=answer.selected_index == question.answer_index,
        explanation=question.explanation,
    )


def build_learner_question(question: Question, answer: QuizAnswer | None) -> LearnerQuestion:
    return LearnerQuestion(
        id=question.id,
        text=question.text,
        topic=question.topic,
        options=question.options,
        result=build_answer_result(question, answer) if answer else None,
    )


async def load_quiz(session: AsyncSession, quiz_id: UUID, user_id: UUID) -> QuizResponse:
    is_own_answer = and_(
        QuizAnswer.user_id == user_id,
        QuizAnswer.quiz_id == quiz_id,
        QuizAnswer.question_id == Question.id,
    )
    result = await session.execute(
        select(Question, QuizAnswer)
        .join_from(Question, QuizQuestion)
        .outerjoin(QuizAnswer, is_own_answer)
        .where(QuizQuestion.quiz_id == quiz_id)
        .order_by(QuizQuestion.position)
    )
    rows = result.all()
    questions = [build_learner_question(question, answer) for question, answer in rows]
    answers = [answer for _, answer in rows if answer]
    attempt = None
    if answers:
        attempt = QuizAttempt(
            answers=[answer.selected_index for answer in answers],
            score=sum(question.result.is_correct for question in questions if question.result),
            taken_at=min(answer.answered_at for answer in answers),
        )
    return QuizResponse(id=quiz_id, questions=questions, attempt=attempt)


def select_missed_questions(user_id: UUID) -> Select[Question, QuizAnswer]:
    """Select each question whose latest answer by user_id is incorrect."""
    later_answer = aliased(QuizAnswer)
    has_later_answer = exists().where(
        later_answer.user_id == user_id,
        later_answer.question_id == QuizAnswer.question_id,
        later_answer.answered_at > QuizAnswer.answered_at,
    )
    return (
        select(Question, QuizAnswer)
        .join_from(Question, QuizAnswer)
        .where(
            QuizAnswer.user_id == user_id,
            QuizAnswer.selected_index != Question.answer_index,
            ~has_later_answer,
        )
    )


async def get_daily_quiz(session: AsyncSession, user_id: UUID) -> DailyQuiz:
    today = get_kst_date()
    quiz = await publish_quiz(session, today)
    count_statement = select_missed_questions(user_id).with_only_columns(func.count())
    return DailyQuiz(
        date=today,
        quiz=await load_quiz(session, quiz.id, user_id) if quiz else None,
        streak=await get_streak(session, user_id, today),
        missed_count=(await session.scalars(count_statement)).one(),
    )


async def submit_answer(
    session: AsyncSession, quiz_id: UUID, request: QuizAnswerRequest, *, user_id: UUID
) -> None:
    """Store the first answer to a question of today's quiz. An identical retry succeeds."""
    # The shared row lock serializes this answer with an admin's replacement of the questions.
    quiz = await session.get(Quiz, quiz_id, with_for_update={"read": True})
    question_key = {"quiz_id": quiz_id, "question_id": request.question_id}
    is_today = quiz is not None and quiz.date == get_kst_date()
    if not is_today or not await session.get(QuizQuestion, question_key):
        raise QuizExpiredError(
            f"question_id={request.question_id} of quiz_id={quiz_id} is not in today's quiz"
        )

    answer_key = question_key | {"user_id": user_id}
    statement = insert(QuizAnswer).values(**answer_key, selected_index=request.selected_index)
    await session.execute(statement.on_conflict_do_nothing())
    answer = await session.get_one(QuizAnswer, answer_key)
    if answer.selected_index != request.selected_index:
        raise AlreadyAnsweredError(
            f"question_id={request.question_id} has selected_index={answer.selected_index}"
        )


async def list_missed_questions(
    session: AsyncSession, query: PageQuery, *, user_id: UUID
) -> Page[MissedQuestion]:
    sort_keys = [QuizAnswer.answered_at, Question.id]
    page = await fetch_page(session, select_missed_questions(user_id), query, sort_keys=sort_keys)
    items = [
        MissedQuestion(
            **dict(build_learner_question(question, answer)), date=get_kst_date(answer.answered_at)
        )
        for question, answer in page.items
    ]
    return Page(items=items, next_cursor=page.next_cursor)
