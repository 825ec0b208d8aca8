"""Detects that a posting belongs to the clinic at which the seeker works."""

import re

from hayani.core.search import compact_text
from hayani.resumes.models import Resume

# Removes "치과의원", "Dental Clinic" and any branch name that follows, but never the first letter.
CLINIC_SUFFIX_PATTERN = re.compile(r"(?<=.)(치과|의원|병원|dental|clinic|hospital).*")


def extract_clinic_stem(clinic_name: str) -> str:
    return CLINIC_SUFFIX_PATTERN.sub("", compact_text(clinic_name))


def is_current_employer(resume: Resume, clinic_name: str) -> bool:
    return any(
        extract_clinic_stem(experience["clinicName"]) == extract_clinic_stem(clinic_name)
        for experience in resume.experiences
        if experience["isCurrent"]
    )
