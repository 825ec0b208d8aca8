"""A recruiter's actions on the applications to their clinic's postings."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from hayani.applications import transitions
from hayani.applications.applicant_schemas import (
    Applicant,
    ApplicantDetail,
    ApplicantQuery,
    StatusRequest,
)
from hayani.applications.errors import InvalidTransitionError
from hayani.applications.models import Application
from hayani.applications.notices import notify_seeker
from hayani.applications.schemas import ApplicationProgress
from hayani.applications.statuses import RECRUITER_TRANSITIONS, ApplicationStatus, SeekerReply
from hayani.core.clock import get_current_time
from hayani.core.errors import InvalidFieldError
from hayani.core.pagination import Page, fetch_page
from hayani.notifications.models import NotificationKind
from hayani.postings.models import Posting
from hayani.resumes.experience import count_experience_months
from hayani.skills.service import build_tag_mask, filter_tags_by_mask
from hayani.users.models import Occupation, User

MAX_INTERVIEW_LEAD_DAYS = 365


def build_access_condition(clinic_id: UUID, posting_id: UUID | None = None) -> ColumnElement[bool]:
    is_own_posting = Posting.clinic_id == clinic_id
    return and_(is_own_posting, Posting.id == posting_id) if posting_id else is_own_posting


def build_applicant(application: Application, occupation: Occupation | None) -> Applicant:
    resume = application.resume_snapshot or {}
    skills = resume.get("skills", [])
    return Applicant(
        **dict(ApplicationProgress.model_validate(application)),
        posting_title=application.posting.title,
        name=resume.get("name"),
        occupation=occupation if resume else None,
        is_new_graduate=resume.get("newGraduate", False),
        experience_months=count_experience_months(resume.get("experiences", [])),
        skills=skills,
        matched_tags=filter_tags_by_mask(application.posting.tags, build_tag_mask(skills)),
        allowed_statuses=RECRUITER_TRANSITIONS[application.status],
    )


async def load_applicants(
    session: AsyncSession, applications: list[Application]
) -> list[Applicant]:
    user_ids = [application.user_id for application in applications]
    rows = await session.execute(select(User.id, User.occupation).where(User.id.in_(user_ids)))
    occupations = {row.id: row.occupation for row in rows}
    return [build_applicant(each, occupations.get(each.user_id)) for each in applications]


async def list_applicants(
    session: AsyncSession, query: ApplicantQuery, *, clinic_id: UUID
) -> Page[Applicant]:
    """Page the ids first, so that the sort reads no résumé snapshot."""
    access_condition = build_access_condition(clinic_id, query.posting_id)
    statement = select(Application.id).join(Application.posting).where(access_condition)
    if query.status:
        statement = statement.where(Application.status == query.status)
    sort_keys = [Application.created_at, Application.id]
    page = await fetch_page(session, statement, query, sort_keys=sort_keys)
    rows = await session.scalars(transitions.select_applications(Application.id.in_(page.items)))
    applications = sorted(rows, key=lambda application: page.items.index(application.id))
    return Page(items=await load_applicants(session, applications), next_cursor=page.next_cursor)


async def advance_application(
    session: AsyncSession, application: Application, status: ApplicationStatus
) -> None:
    transitions.set_status(session, application, status)
    await notify_seeker(session, application, NotificationKind.APPLICATION_STATUS, status=status)


async def open_applicant(
    session: AsyncSession, application_id: UUID, *, clinic_id: UUID
) -> ApplicantDetail:
    access_condition = build_access_condition(clinic_id)
    application = await transitions.lock_application(session, application_id, access_condition)
    if application.status == ApplicationStatus.SUBMITTED and application.resume_snapshot:
        await advance_application(session, application, ApplicationStatus.VIEWED)
    [applicant] = await load_applicants(session, [application])
    return ApplicantDetail(**dict(applicant), resume_snapshot=application.resume_snapshot)


def validate_interview_time(interview_at: datetime) -> None:
    if interview_at < get_current_time():
        raise InvalidFieldError("interviewAt", "time_in_past")
    if interview_at > get_current_time() + timedelta(days=MAX_INTERVIEW_LEAD_DAYS):
        raise InvalidFieldError("interviewAt", "time_too_distant", days=MAX_INTERVIEW_LEAD_DAYS)


async def invite_to_interview(
    session: AsyncSession, application: Application, request: StatusRequest
) -> None:
    """Send or reschedule the invitation. A retry of the standing invitation changes nothing."""
    is_retry = (
        application.status == ApplicationStatus.INTERVIEW
        and application.reply != SeekerReply.DECLINED
        and application.interview_at == request.interview_at
        and application.interview_note == request.interview_note
    )
    if is_retry:
        return
    if request.interview_at:
        validate_interview_time(request.interview_at)
    application.interview_at = request.interview_at
    application.interview_note = request.interview_note
    await advance_application(session, application, ApplicationStatus.INTERVIEW)


async def change_status(
    session: AsyncSession, application_id: UUID, request: StatusRequest, *, clinic_id: UUID
) -> Applicant:
    access_condition = build_access_condition(clinic_id)
    application = await transitions.lock_application(session, application_id, access_condition)
    if request.status not in RECRUITER_TRANSITIONS[application.status]:
        raise InvalidTransitionError(f"status={application.status} cannot become {request.status}")
    if request.status == ApplicationStatus.INTERVIEW:
        await invite_to_interview(session, application, request)
    else:
        await advance_application(session, application, request.status)
    [applicant] = await load_applicants(session, [application])
    return applicant
