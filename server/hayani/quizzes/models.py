import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from hayani.core.orm import Base, CreatedAt, OwnerId, UuidPrimaryKey
from hayani.core.search import Searchable
from hayani.skills.topics import StudyTopic

QUESTIONS_PER_QUIZ = 5
OPTIONS_PER_QUESTION = 4


class Question(Searchable, Base):
    __tablename__ = "questions"

    id: Mapped[UuidPrimaryKey]
    text: Mapped[str]
    options: Mapped[list[str]]
    answer_index: Mapped[int]
    explanation: Mapped[str]
    topic: Mapped[StudyTopic]
    is_published: Mapped[bool]
    # Identifies a starter question, so that a repeated import skips it.
    starter_key: Mapped[str | None] = mapped_column(unique=True)
    created_at: Mapped[CreatedAt]


class Quiz(Base):
    __tablename__ = "quizzes"

    id: Mapped[UuidPrimaryKey]
    date: Mapped[datetime.date] = mapped_column(unique=True)


class QuizQuestion(Base):
    __tablename__ = "quiz_questions"
    __table_args__ = (UniqueConstraint("quiz_id", "position"),)

    quiz_id: Mapped[UUID] = mapped_column(
        ForeignKey("quizzes.id", ondelete="CASCADE"), primary_key=True
    )
    question_id: Mapped[UUID] = mapped_column(
        ForeignKey("questions.id"), primary_key=True, index=True
    )
    position: Mapped[int]


class QuizAnswer(Base):
    """An attempt is one user's answers to one quiz.

    Correctness is derived on read, so correcting Question.answer_index rescores every attempt.
    """

    __tablename__ = "quiz_answers"

    user_id: Mapped[OwnerId] = mapped_column(primary_key=True)
    quiz_id: Mapped[UUID] = mapped_column(ForeignKey("quizzes.id"), primary_key=True, index=True)
    question_id: Mapped[UUID] = mapped_column(
        ForeignKey("questions.id"), primary_key=True, index=True
    )
    selected_index: Mapped[int]
    answered_at: Mapped[CreatedAt]
