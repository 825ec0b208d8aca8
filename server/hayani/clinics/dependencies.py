"""Route parameters that require the caller's clinic to be approved."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends

from hayani.auth.dependencies import CurrentRecruiter
from hayani.clinics import service
from hayani.clinics.errors import ClinicNotVerifiedError
from hayani.clinics.models import Clinic, ClinicStatus
from hayani.core.database import DatabaseSession


def require_approval(clinic: Clinic | None, recruiter_id: UUID) -> Clinic:
    if clinic is None or clinic.status != ClinicStatus.APPROVED:
        raise ClinicNotVerifiedError(f"recruiter_id={recruiter_id} has no approved clinic")
    return clinic


async def require_verified_clinic(recruiter: CurrentRecruiter, session: DatabaseSession) -> Clinic:
    return require_approval(await service.find_clinic(session, recruiter.id), recruiter.id)


async def lock_verified_clinic(recruiter: CurrentRecruiter, session: DatabaseSession) -> Clinic:
    return require_approval(await service.lock_clinic(session, recruiter.id), recruiter.id)


VerifiedClinic = Annotated[Clinic, Depends(require_verified_clinic)]
# The row lock serializes the request with a revocation and with the clinic's other writes.
LockedVerifiedClinic = Annotated[Clinic, Depends(lock_verified_clinic)]
