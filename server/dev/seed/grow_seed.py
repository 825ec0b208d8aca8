"""Seeds the seeker's quiz streak, missed questions and favorite fees, and one scheduled quiz."""

from datetime import date, datetime, time, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.accounts import SeededAccounts
from hayani.core.clock import KST, get_kst_date
from hayani.core.settings import Language
from hayani.fees.service import add_favorite
from hayani.quizzes.models import OPTIONS_PER_QUESTION, QUESTIONS_PER_QUIZ, Question, QuizAnswer
from hayani.quizzes.publishing import insert_quiz, set_quiz_questions
from hayani.skills.topics import StudyTopic

STREAK_DAY_COUNT = 12
MISSED_TOPICS = {StudyTopic.PERIODONTICS}
MISSED_KEYS = {"radiology-05", "materials-04", "claims-03"}
TODAY_KEYS = ["prevention-01", "radiology-01", "periodontics-01", "claims-01", "anatomy-01"]
TOMORROW_KEYS = ["materials-01", "surgery-01", "medicine-01", "paediatrics-01", "restorative-01"]
# One question of each topic in turn, so that no past quiz repeats a topic.
PAST_KEYS = [f"{topic}-{number:02}" for number in range(2, 7) for topic in StudyTopic]
FAVORITE_CODES = ["U2233", "G9701"]


async def create_quiz(session: AsyncSession, quiz_date: date, questions: list[Question]) -> UUID:
    quiz_id = await insert_quiz(session, quiz_date)
    await set_quiz_questions(session, quiz_id, [question.id for question in questions])
    return quiz_id


def choose_option_index(question: Question) -> int:
    is_missed = question.topic in MISSED_TOPICS or question.starter_key in MISSED_KEYS
    incorrect_index = (question.answer_index + 1) % OPTIONS_PER_QUESTION
    return incorrect_index if is_missed else question.answer_index


async def seed_area(session: AsyncSession, accounts: SeededAccounts, locale: Language) -> None:
    today = get_kst_date()
    bank = {question.starter_key: question for question in await session.scalars(select(Question))}
    await create_quiz(session, today, [bank[key] for key in TODAY_KEYS])
    await create_quiz(session, today + timedelta(days=1), [bank[key] for key in TOMORROW_KEYS])

    past_keys = iter(PAST_KEYS)
    for days_ago in range(STREAK_DAY_COUNT, 0, -1):
        quiz_date = today - timedelta(days=days_ago)
        questions = [bank[next(past_keys)] for _ in range(QUESTIONS_PER_QUIZ)]
        quiz_id = await create_quiz(session, quiz_date, questions)
        session.add_all(
            QuizAnswer(
                user_id=accounts.seeker.id,
                quiz_id=quiz_id,
                question_id=question.id,
                selected_index=choose_option_index(question),
                answered_at=datetime.combine(quiz_date, time(8, minute), KST),
            )
            for minute, question in enumerate(questions)
        )
    for code in FAVORITE_CODES:
        await add_favorite(session, code, user_id=accounts.seeker.id)
