"""Question bank and quiz schedule routes for admins."""

from datetime import date
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from hayani.auth.dependencies import CurrentAdmin
from hayani.core.database import DatabaseSession
from hayani.core.pagination import Page
from hayani.quizzes import question_bank, scheduling
from hayani.quizzes.schemas import (
    AdminQuestion,
    QuestionQuery,
    QuestionRequest,
    QuizSchedule,
    QuizScheduleRequest,
)

router = APIRouter(prefix="/admin", tags=["admin", "quizzes"])


@router.get("/questions")
async def list_questions(
    query: Annotated[QuestionQuery, Query()], _: CurrentAdmin, session: DatabaseSession
) -> Page[AdminQuestion]:
    return await question_bank.list_questions(session, query)


@router.post("/questions", status_code=201)
async def create_question(
    request: QuestionRequest, _: CurrentAdmin, session: DatabaseSession
) -> AdminQuestion:
    return await question_bank.create_question(session, request)


@router.get("/questions/{question_id}")
async def get_question(
    question_id: UUID, _: CurrentAdmin, session: DatabaseSession
) -> AdminQuestion:
    return await question_bank.get_question(session, question_id)


@router.put("/questions/{question_id}")
async def update_question(
    question_id: UUID, request: QuestionRequest, _: CurrentAdmin, session: DatabaseSession
) -> AdminQuestion:
    """Update a question. A changed answerIndex rescores every attempt that contains it."""
    return await question_bank.update_question(session, question_id, request)


@router.delete("/questions/{question_id}", status_code=204)
async def delete_question(question_id: UUID, _: CurrentAdmin, session: DatabaseSession) -> None:
    await question_bank.delete_question(session, question_id)


@router.get("/quiz-schedule")
async def get_quiz_schedule(_: CurrentAdmin, session: DatabaseSession) -> QuizSchedule:
    return await scheduling.get_schedule(session)


@router.put("/quiz-schedule/{quiz_date}", status_code=204)
async def schedule_quiz(
    quiz_date: date, request: QuizScheduleRequest, _: CurrentAdmin, session: DatabaseSession
) -> None:
    await scheduling.schedule_quiz(session, quiz_date, request.question_ids)


@router.delete("/quiz-schedule/{quiz_date}", status_code=204)
async def unschedule_quiz(quiz_date: date, _: CurrentAdmin, session: DatabaseSession) -> None:
    """Return the date to the automatic draw."""
    await scheduling.unschedule_quiz(session, quiz_date)
