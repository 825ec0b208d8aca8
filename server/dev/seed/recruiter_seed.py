"""Seeds the admin's verification and report queues, and a closed posting of the test recruiter."""

from datetime import timedelta
from io import BytesIO
from pathlib import Path
from random import Random

from PIL import Image, ImageDraw, ImageFont
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.accounts import MAPO_DISTRICT_CODE, SeededAccounts, build_user
from dev.seed.application_builders import build_application, build_resume_request
from dev.seed.posting_builders import CONTENT, build_clinic, build_posting
from hayani.applications.statuses import ApplicationStatus
from hayani.clinics.models import Clinic, ClinicStatus
from hayani.core.clock import get_current_time, get_kst_date
from hayani.core.settings import Language
from hayani.media.models import MediaPurpose
from hayani.media.service import store_media
from hayani.postings.models import Posting, PostingStatus
from hayani.postings.report_models import PostingReport, PostingReportReason
from hayani.regions.service import load_regions
from hayani.resumes.service import save_resume
from hayani.users.models import Role, User

RANDOM_SEED = 2
GANGNAM_DISTRICT_CODE = "11680"
FONT_PATH = Path(__file__).parents[3] / "src/assets/fonts/Pretendard-Medium.otf"

# Each item is (names by locale, district code, synthetic business number).
PENDING_CLINICS = [
    ({"en": "Saebom Dental", "ko": "새봄치과의원"}, MAPO_DISTRICT_CODE, "123-45-67891"),
    ({"en": "Dodam Orthodontics", "ko": "도담교정치과"}, GANGNAM_DISTRICT_CODE, "111-11-11119"),
]
CERTIFICATE_TEXTS = {
    "en": ("Business Registration", "Sample for development"),
    "ko": ("사업자등록증", "개발용 견본"),
}
REPORT_DETAILS = {
    PostingReportReason.FALSE_TERMS: {
        "en": "At the interview they said the first six months pay 80% of the posted amount.",
        "ko": "면접에 갔더니 처음 6개월은 공고에 적힌 급여의 80%만 준다고 했어요.",
    },
    PostingReportReason.ALREADY_FILLED: {
        "en": "I called, and the desk said they hired someone last week.",
        "ko": "전화해 보니 지난주에 이미 채용이 끝났다고 해요.",
    },
}


def draw_certificate(locale: Language, clinic: Clinic, business_number: str) -> bytes:
    title, notice = CERTIFICATE_TEXTS[locale]
    image = Image.new("RGB", (840, 1120), "ivory")
    canvas = ImageDraw.Draw(image)
    canvas.rectangle((36, 36, 804, 1084), outline="darkslategray", width=4)
    lines = [
        (title, 200, 60),
        (business_number, 310, 40),
        (clinic.name, 540, 48),
        (clinic.address, 620, 26),
        (notice, 950, 32),
    ]
    for text, top, font_size in lines:
        font = ImageFont.truetype(FONT_PATH, font_size)
        canvas.text((image.width / 2, top), text, fill="darkslategray", font=font, anchor="mm")
    output = BytesIO()
    image.save(output, "JPEG")
    return output.getvalue()


async def seed_pending_clinics(session: AsyncSession, random: Random, locale: Language) -> None:
    for names, district_code, business_number in PENDING_CLINICS:
        recruiter = build_user(locale, role=Role.RECRUITER, region=district_code)
        session.add(recruiter)
        await session.flush()
        district = load_regions()[district_code]
        clinic = build_clinic(
            random, locale, name=names[locale], district=district, recruiter_id=recruiter.id
        )
        certificate = await store_media(
            session,
            draw_certificate(locale, clinic, business_number),
            purpose=MediaPurpose.CERTIFICATE,
            owner_id=recruiter.id,
        )
        clinic.business_number = business_number.replace("-", "")
        clinic.certificate_key = certificate.key
        clinic.status = ClinicStatus.PENDING
        clinic.submitted_at = get_current_time() - timedelta(hours=random.randint(1, 20))
        session.add(clinic)


async def seed_reports(session: AsyncSession, random: Random, locale: Language) -> None:
    reporter = build_user(locale)
    session.add(reporter)
    postings = await session.scalars(
        select(Posting).filter_by(region=GANGNAM_DISTRICT_CODE).order_by(Posting.posted_at)
    )
    session.add_all(
        PostingReport(
            posting_id=posting.id,
            reporter_id=reporter.id,
            reason=reason,
            details=details[locale],
            created_at=get_current_time() - timedelta(hours=random.randint(1, 20)),
        )
        for posting, (reason, details) in zip(postings, REPORT_DETAILS.items(), strict=False)
    )


async def seed_closed_posting(
    session: AsyncSession, random: Random, locale: Language, recruiter: User
) -> None:
    """Add an expired posting with one applicant who has no result yet."""
    clinics = await session.scalars(select(Clinic).filter_by(recruiter_id=recruiter.id))
    posting = build_posting(random, locale, clinic=clinics.one(), template=CONTENT["postings"][1])
    closed_at = get_current_time() - timedelta(days=4)
    posting.status = PostingStatus.CLOSED
    posting.posted_at = closed_at - timedelta(days=30)
    posting.closes_on = get_kst_date(closed_at)
    posting.closed_at = closed_at
    applicant = build_user(locale)
    session.add_all([posting, applicant])
    last_applicant_index = len(CONTENT["applicantNames"][locale]) - 1
    resume_request = build_resume_request(locale, last_applicant_index)
    resume = await save_resume(session, applicant, resume_request)
    session.add(
        build_application(locale, resume=resume, posting=posting, status=ApplicationStatus.VIEWED)
    )


async def seed_area(session: AsyncSession, accounts: SeededAccounts, locale: Language) -> None:
    random = Random(RANDOM_SEED)
    await seed_pending_clinics(session, random, locale)
    await seed_reports(session, random, locale)
    await seed_closed_posting(session, random, locale, accounts.recruiter)
