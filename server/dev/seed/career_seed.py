"""Seeds clinics, postings, résumés and applications."""

from random import Random

from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.accounts import MAPO_DISTRICT_CODE, SeededAccounts, build_user
from dev.seed.application_builders import build_application, build_resume_request
from dev.seed.posting_builders import CONTENT, build_clinic, build_posting
from hayani.applications.statuses import ApplicationStatus
from hayani.core.settings import Language
from hayani.postings.models import Posting, SavedPosting
from hayani.regions.schemas import Region
from hayani.regions.service import load_regions
from hayani.resumes.service import save_resume
from hayani.users.models import Role, User

RANDOM_SEED = 1
SEOUL_CODE = "11"
GYEONGGI_CODE = "41"
CLINIC_COUNTS_BY_REGION = {MAPO_DISTRICT_CODE: 30, SEOUL_CODE: 20, GYEONGGI_CODE: 5}
DEFAULT_CLINIC_COUNT = 2
SEEKER_STATUSES = ["interview", "viewed", "rejected"]
APPLICANT_STATUSES = ["submitted", "viewed", "interview", "viewed", "offered", "rejected"]


def get_clinic_count(district: Region) -> int:
    province_count = CLINIC_COUNTS_BY_REGION.get(district.province_code, DEFAULT_CLINIC_COUNT)
    return CLINIC_COUNTS_BY_REGION.get(district.code, province_count)


async def seed_nationwide_postings(
    session: AsyncSession, random: Random, locale: Language
) -> list[Posting]:
    recruiters, clinics, postings = [], [], []
    for district in (each for each in load_regions().values() if each.level == "district"):
        for stem in random.sample(CONTENT["clinicStems"][locale], get_clinic_count(district)):
            template = random.choice(CONTENT["postings"])
            name = stem + CONTENT["clinicSuffixes"][locale][random.choice(template["clinicKinds"])]
            recruiter = build_user(locale, role=Role.RECRUITER, region=district.code)
            clinic = build_clinic(
                random, locale, name=name, district=district, recruiter_id=recruiter.id
            )
            recruiters.append(recruiter)
            clinics.append(clinic)
            postings.append(build_posting(random, locale, clinic=clinic, template=template))
    for rows in (recruiters, clinics, postings):
        session.add_all(rows)
        await session.flush()
    return postings


async def seed_recruiter_postings(
    session: AsyncSession, random: Random, locale: Language, recruiter: User
) -> list[Posting]:
    clinic = build_clinic(
        random,
        locale,
        name=CONTENT["recruiterClinicName"][locale],
        district=load_regions()[MAPO_DISTRICT_CODE],
        recruiter_id=recruiter.id,
    )
    session.add(clinic)
    await session.flush()
    postings = [
        build_posting(random, locale, clinic=clinic, template=CONTENT["postings"][index])
        for index in (0, 2, 4)
    ]
    session.add_all(postings)
    return postings


async def seed_applicants(session: AsyncSession, locale: Language, posting: Posting) -> None:
    for index, status in enumerate(map(ApplicationStatus, APPLICANT_STATUSES), start=1):
        applicant = build_user(locale)
        session.add(applicant)
        resume = await save_resume(session, applicant, build_resume_request(locale, index))
        session.add(build_application(locale, resume=resume, posting=posting, status=status))


async def seed_area(session: AsyncSession, accounts: SeededAccounts, locale: Language) -> None:
    random = Random(RANDOM_SEED)
    postings = await seed_nationwide_postings(session, random, locale)
    recruiter_postings = await seed_recruiter_postings(session, random, locale, accounts.recruiter)
    await seed_applicants(session, locale, recruiter_postings[0])

    resume = await save_resume(session, accounts.seeker, build_resume_request(locale, 0))
    local_postings = [posting for posting in postings if posting.region == MAPO_DISTRICT_CODE]
    applied = [
        (recruiter_postings[0], "submitted"),
        *zip(local_postings, SEEKER_STATUSES, strict=False),
    ]
    session.add_all(
        build_application(locale, resume=resume, posting=posting, status=ApplicationStatus(status))
        for posting, status in applied
    )
    session.add_all(
        SavedPosting(user_id=accounts.seeker.id, posting_id=posting.id)
        for posting in local_postings[-4:]
    )
