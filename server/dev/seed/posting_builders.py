"""Builds fictional clinics and postings from the model-written text in career_content.json."""

import json
from datetime import time, timedelta
from pathlib import Path
from random import Random
from typing import Any
from uuid import UUID, uuid4

from hayani.clinics.models import Clinic, ClinicStatus
from hayani.core.clock import get_current_time, get_kst_date
from hayani.core.settings import Language
from hayani.postings.management_service import get_clinic_values
from hayani.postings.models import Posting
from hayani.regions.schemas import Region
from hayani.regions.service import load_regions

CONTENT = json.loads(Path(__file__).with_name("career_content.json").read_text(encoding="utf-8"))

WEEKDAYS = ["mon", "tue", "wed", "thu", "fri"]
PAY_STEPS = {"monthly": 100_000, "annual": 1_000_000, "hourly": 500}
BENEFIT_IDS = [
    "no_evening_shift",
    "flexible_hours",
    "meal_support",
    "housing_support",
    "commute_support",
    "incentive_pay",
    "holiday_bonus",
    "education_support",
    "summer_leave",
]
# About 2.5 km.
MAX_OFFSET_DEGREES = 0.024


def build_clinic(
    random: Random, locale: Language, *, name: str, district: Region, recruiter_id: UUID
) -> Clinic:
    province = load_regions()[district.province_code]
    return Clinic(
        id=uuid4(),
        recruiter_id=recruiter_id,
        name=name,
        address=CONTENT["address"][locale].format(
            province=getattr(province, f"name_{locale}"),
            district=getattr(district, f"name_{locale}"),
            number=random.randint(3, 240),
            floor=random.randint(2, 6),
        ),
        phone=f"02-0{random.randint(100, 999)}-{random.randint(1000, 9999)}",
        region=district.code,
        lat=district.lat + random.uniform(-MAX_OFFSET_DEGREES, MAX_OFFSET_DEGREES),
        lng=district.lng + random.uniform(-MAX_OFFSET_DEGREES, MAX_OFFSET_DEGREES),
        business_number=f"000{random.randint(0, 9_999_999):07}",
        status=ClinicStatus.APPROVED,
    )


def build_posting(
    random: Random, locale: Language, *, clinic: Clinic, template: dict[str, Any]
) -> Posting:
    pay_step = PAY_STEPS[template["payType"]]
    pay_min = template["basePay"] + pay_step * random.randint(-2, 3)
    work_days = template.get("workDays", WEEKDAYS)
    is_part_time = template["jobType"] == "parttime"
    posted_at = get_current_time() - timedelta(minutes=random.randint(30, 12 * 24 * 60))
    posting = Posting(
        id=uuid4(),
        **get_clinic_values(clinic),
        title=template["title"][locale],
        description=template["description"][locale],
        occupation=template["occupation"],
        job_type=template["jobType"],
        pay_type=template["payType"],
        pay_min=pay_min,
        pay_max=pay_min + pay_step * random.choice([0, 2, 3, 4, 5]),
        work_days=work_days,
        start_time=time(9, 30),
        end_time=time(14, 0) if is_part_time else time(18, 30),
        weekly_hours=len(work_days) * (4 if is_part_time else 8),
        min_experience_years=template["minExperienceYears"],
        tags=template["tags"][: random.randint(2, 4)],
        benefits=random.sample(BENEFIT_IDS, random.randint(1, 4)),
        posted_at=posted_at,
        closes_on=get_kst_date(posted_at) + timedelta(days=random.randint(30, 60)),
    )
    posting.update_derived_columns()
    return posting
