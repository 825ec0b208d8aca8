"""Quiz routes for learners."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from hayani.auth.dependencies import CurrentUser
from hayani.core.database import DatabaseSession
from hayani.core.pagination import Page, PageQuery
from hayani.quizzes import service
from hayani.quizzes.schemas import DailyQuiz, MissedQuestion, QuizAnswerRequest

router = APIRouter(prefix="/quizzes", tags=["quizzes"])


@router.get("/today")
async def get_daily_quiz(user: CurrentUser, session: DatabaseSession) -> DailyQuiz:
    return await service.get_daily_quiz(session, user.id)


@router.post("/{quiz_id}/answers")
async def submit_quiz_answer(
    quiz_id: UUID, request: QuizAnswerRequest, user: CurrentUser, session: DatabaseSession
) -> DailyQuiz:
    """Lock one answer. The response includes that question's key and explanation."""
    await service.submit_answer(session, quiz_id, request, user_id=user.id)
    return await service.get_daily_quiz(session, user.id)


@router.get("/missed-questions")
async def list_missed_questions(
    query: Annotated[PageQuery, Query()], user: CurrentUser, session: DatabaseSession
) -> Page[MissedQuestion]:
    return await service.list_missed_questions(session, query, user_id=user.id)
