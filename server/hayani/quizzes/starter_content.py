from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from hayani.core.content import read_content_rows, split_list_field
from hayani.core.settings import Language
from hayani.quizzes.models import Question
from hayani.quizzes.question_bank import apply_question_request
from hayani.quizzes.schemas import QuestionRequest


async def import_content(session: AsyncSession, *, locale: Language, publish: bool) -> int:
    stored_keys = set(await session.scalars(select(Question.starter_key)))
    rows = read_content_rows(f"questions.{locale}.csv")
    new_rows = [row for row in rows if row["key"] not in stored_keys]
    for row in new_rows:
        request = QuestionRequest.model_validate(
            {**row, "options": split_list_field(row["options"]), "is_published": publish}
        )
        session.add(apply_question_request(Question(starter_key=row["key"]), request))
    return len(new_rows)
