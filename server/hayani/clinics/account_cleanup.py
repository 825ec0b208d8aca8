from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from hayani.clinics import service
from hayani.clinics.models import ClinicStatus
from hayani.postings.closing import close_clinic_postings


async def close_recruiter_clinic(session: AsyncSession, user_id: UUID) -> None:
    """Close the postings of user_id and erase the clinic's private fields, before account deletion.

    The clinic row stays, because seekers' applications refer to its postings.
    """
    clinic = await service.lock_clinic(session, user_id)
    if clinic is None:
        return
    await close_clinic_postings(session, clinic.id)
    clinic.status = ClinicStatus.REVOKED
    clinic.phone = ""
    clinic.business_number = ""
    clinic.review_reason = ""
    clinic.certificate_key = None
    await service.delete_certificates(session, user_id)
