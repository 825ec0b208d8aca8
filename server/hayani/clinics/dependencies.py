from typing import Annotated

from fastapi import Depends
from sqlalchemy import select

from hayani.auth.dependencies import CurrentRecruiter
from hayani.clinics.models import Clinic, ClinicStatus
from hayani.core.database import DatabaseSession
from hayani.core.errors import ForbiddenError


class ClinicNotVerifiedError(ForbiddenError):
    code = "clinic_not_verified"


async def require_verified_clinic(recruiter: CurrentRecruiter, session: DatabaseSession) -> Clinic:
    clinic = await session.scalar(select(Clinic).where(Clinic.recruiter_id == recruiter.id))
    if clinic is None or clinic.status != ClinicStatus.APPROVED:
        raise ClinicNotVerifiedError(f"recruiter_id={recruiter.id} has no approved clinic")
    return clinic


VerifiedClinic = Annotated[Clinic, Depends(require_verified_clinic)]
