from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hayani.core.orm import JsonObject
from hayani.resumes.models import Resume
from hayani.resumes.schemas import ResumeContent, ResumeRequest
from hayani.resumes.validation import validate_resume
from hayani.skills.service import build_tag_mask
from hayani.users.models import User


async def get_or_create_resume(session: AsyncSession, user_id: UUID) -> Resume:
    statement = select(Resume).where(Resume.user_id == user_id)
    if resume := await session.scalar(statement):
        return resume
    await session.execute(insert(Resume).values(user_id=user_id).on_conflict_do_nothing())
    return (await session.scalars(statement)).one()


async def save_resume(session: AsyncSession, user: User, request: ResumeRequest) -> Resume:
    validate_resume(request)
    resume = await get_or_create_resume(session, user.id)
    resume.name = request.name
    resume.phone = request.phone
    resume.email = request.email
    resume.licence_no = request.licence_no
    resume.new_graduate = request.new_graduate
    resume.experiences = [row.model_dump() for row in request.experiences]
    resume.education = [row.model_dump() for row in request.education]
    resume.skills = list(dict.fromkeys(request.skills))
    resume.auto_filled = request.auto_filled
    user.skill_mask = build_tag_mask(request.skills)
    await session.flush()
    return resume


def build_resume_snapshot(resume: Resume) -> JsonObject:
    return ResumeContent.model_validate(resume).model_dump(mode="json")
