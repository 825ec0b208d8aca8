from datetime import timedelta

from hayani.core.clock import get_current_time, get_kst_date
from hayani.core.database import open_transaction
from hayani.quizzes.models import Question, Quiz, QuizAnswer
from hayani.quizzes.publishing import set_quiz_questions
from hayani.quizzes.question_bank import apply_question_request
from hayani.quizzes.schemas import QuestionRequest
from tests.support.database import insert_row, insert_rows

CORRECT_INDEX = 3
INCORRECT_INDEX = 2
QUESTION_BODY = {
    "text": "Which curette fits distal surfaces?",
    "options": ["1/2", "7/8", "11/12", "13/14"],
    "answerIndex": CORRECT_INDEX,
    "explanation": "11/12 is for mesial surfaces.",
    "topic": "periodontics",
    "isPublished": True,
}


async def create_questions(count=5, **overrides):
    request = QuestionRequest(**QUESTION_BODY | overrides)
    return await insert_rows([apply_question_request(Question(), request) for _ in range(count)])


async def create_quiz(questions, days_ago=0):
    quiz = await insert_row(Quiz(date=get_kst_date() - timedelta(days=days_ago)))
    async with open_transaction() as session:
        await set_quiz_questions(session, quiz.id, [question.id for question in questions])
    return quiz


async def create_attempt(user, questions, days_ago=0, selected_index=CORRECT_INDEX):
    """Create a quiz of questions and the user's answer to its first question."""
    quiz = await create_quiz(questions, days_ago)
    answer = QuizAnswer(
        user_id=user.id,
        quiz_id=quiz.id,
        question_id=questions[0].id,
        selected_index=selected_index,
        answered_at=get_current_time() - timedelta(days=days_ago),
    )
    await insert_row(answer)
    return quiz
