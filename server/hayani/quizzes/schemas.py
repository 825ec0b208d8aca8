import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from hayani.core.pagination import PageQuery
from hayani.core.schemas import ApiModel, RequestModel
from hayani.core.search import SearchText
from hayani.quizzes.models import OPTIONS_PER_QUESTION, QUESTIONS_PER_QUIZ
from hayani.skills.topics import StudyTopic


def require_distinct_ids(ids: list[UUID]) -> list[UUID]:
    if len(set(ids)) < len(ids):
        raise PydanticCustomError("duplicate_id", "The ids must be distinct")
    return ids


OptionIndex = Annotated[int, Field(ge=0, le=OPTIONS_PER_QUESTION - 1)]
OptionText = Annotated[str, Field(min_length=1, max_length=120)]


class QuizAnswerRequest(RequestModel):
    question_id: UUID
    selected_index: OptionIndex


class AnswerResult(ApiModel):
    selected_index: int
    answer_index: int
    is_correct: bool
    explanation: str


class QuestionSummary(ApiModel):
    id: UUID
    text: str
    topic: StudyTopic


class LearnerQuestion(QuestionSummary):
    options: list[str]
    # None until the user has answered, so the key is never sent earlier.
    result: AnswerResult | None


class MissedQuestion(LearnerQuestion):
    date: datetime.date


class QuizAttempt(ApiModel):
    answers: list[int]
    score: int
    taken_at: datetime.datetime


class QuizResponse(ApiModel):
    id: UUID
    questions: list[LearnerQuestion]
    attempt: QuizAttempt | None


class QuizStreak(ApiModel):
    day_count: int
    # The dates with an attempt in the current week, Monday to Sunday.
    week_dates: list[datetime.date]


class DailyQuiz(ApiModel):
    date: datetime.date
    # None while the bank has fewer than five published questions.
    quiz: QuizResponse | None
    streak: QuizStreak
    missed_count: int


class QuestionRequest(RequestModel):
    text: str = Field(min_length=1, max_length=300)
    options: list[OptionText] = Field(
        min_length=OPTIONS_PER_QUESTION, max_length=OPTIONS_PER_QUESTION
    )
    answer_index: OptionIndex
    explanation: str = Field(min_length=1, max_length=600)
    topic: StudyTopic
    is_published: bool


class QuestionQuery(PageQuery):
    search: SearchText = ""
    topic: StudyTopic | None = None
    is_published: bool | None = None


class BankQuestion(QuestionSummary):
    options: list[str]
    answer_index: int
    explanation: str
    is_published: bool


class AdminQuestion(BankQuestion):
    # A question with an answer is frozen.
    answer_count: int
    last_quiz_date: datetime.date | None


class QuizScheduleRequest(RequestModel):
    question_ids: Annotated[
        list[UUID],
        Field(min_length=QUESTIONS_PER_QUIZ, max_length=QUESTIONS_PER_QUIZ),
        AfterValidator(require_distinct_ids),
    ]


class QuizScheduleDay(ApiModel):
    date: datetime.date
    # Empty if the questions will be drawn automatically.
    questions: list[QuestionSummary]
    is_locked: bool


class QuizSchedule(ApiModel):
    days: list[QuizScheduleDay]
    published_count: int
    unused_count: int
    # Scheduled future days plus the days that unused questions can fill.
    stock_day_count: int
