"""Clinic routes for recruiters."""

from fastapi import APIRouter

from hayani.auth.dependencies import CurrentRecruiter
from hayani.clinics import service
from hayani.clinics.dependencies import LockedVerifiedClinic
from hayani.clinics.models import Clinic
from hayani.clinics.schemas import ClinicContactRequest, ClinicRequest, ClinicResponse, OwnClinic
from hayani.core.database import DatabaseSession

router = APIRouter(prefix="/clinic", tags=["clinic"])


@router.get("")
async def get_own_clinic(recruiter: CurrentRecruiter, session: DatabaseSession) -> OwnClinic:
    return OwnClinic(clinic=await service.find_clinic(session, recruiter.id))


@router.put("", response_model=ClinicResponse)
async def submit_clinic(
    request: ClinicRequest, recruiter: CurrentRecruiter, session: DatabaseSession
) -> Clinic:
    """Submit the clinic for verification, or replace a submission that is not approved."""
    return await service.submit_clinic(session, request, recruiter_id=recruiter.id)


@router.put("/contact", status_code=204)
async def update_clinic_contact(
    request: ClinicContactRequest, clinic: LockedVerifiedClinic, session: DatabaseSession
) -> None:
    await service.update_contact(session, clinic, request)
