"""Factories for clinics, postings, résumés and applications."""

from random import Random

from dev.seed import application_builders, posting_builders
from dev.seed.accounts import MAPO_DISTRICT_CODE
from hayani.applications.statuses import ApplicationStatus
from hayani.regions.service import load_regions
from hayani.resumes.models import Resume
from tests.support.database import fetch_rows, insert_row
from tests.support.users import build_auth_headers, create_recruiter, create_user

MAPO = load_regions()[MAPO_DISTRICT_CODE]


def assign_fields(row, fields):
    for name, value in fields.items():
        setattr(row, name, value)
    return row


async def create_clinic(recruiter=None, **overrides):
    """Create an approved clinic at the centre of Mapo-gu."""
    recruiter = recruiter or await create_recruiter()
    clinic = posting_builders.build_clinic(
        Random(recruiter.id.int), "en", name="Onyu Dental", district=MAPO, recruiter_id=recruiter.id
    )
    return await insert_row(assign_fields(clinic, {"lat": MAPO.lat, "lng": MAPO.lng} | overrides))


def build_posting(clinic, **overrides):
    """Build an open, full-time hygienist posting without tags or benefits."""
    template = posting_builders.CONTENT["postings"][0]
    posting = posting_builders.build_posting(Random(0), "en", clinic=clinic, template=template)
    assign_fields(posting, {"title": "Hygienist", "tags": [], "benefits": []} | overrides)
    posting.update_derived_columns()
    return posting


async def create_posting(clinic=None, **overrides):
    return await insert_row(build_posting(clinic or await create_clinic(), **overrides))


async def create_seeker_with_resume(**resume_overrides):
    seeker = await create_user()
    fields = {"name": "Han Seoyun", "phone": "010-0123-4567", "new_graduate": True}
    await insert_row(Resume(user_id=seeker.id, **(fields | resume_overrides)))
    return seeker


async def create_application(seeker=None, posting=None, **overrides):
    seeker = seeker or await create_seeker_with_resume()
    [resume] = await fetch_rows(Resume, user_id=seeker.id)
    application = application_builders.build_application(
        "en",
        resume=resume,
        posting=posting or await create_posting(),
        status=ApplicationStatus.SUBMITTED,
    )
    return await insert_row(assign_fields(application, overrides))


async def submit_application(client, seeker, posting):
    return await client.post(
        "/applications", json={"postingId": str(posting.id)}, headers=build_auth_headers(seeker)
    )
