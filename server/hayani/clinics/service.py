"""A recruiter's actions on their own clinic."""

from typing import Any
from uuid import UUID

from sqlalchemy import and_, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hayani.applications.snapshots import erase_resume_snapshots
from hayani.clinics.errors import ClinicAlreadyVerifiedError
from hayani.clinics.models import Clinic, ClinicStatus
from hayani.clinics.schemas import ClinicContactRequest, ClinicRequest
from hayani.core.clock import get_current_time
from hayani.media.models import MediaFile, MediaPurpose
from hayani.media.service import delete_media, require_owned_media
from hayani.postings.models import IS_OPEN, Posting


async def find_clinic(session: AsyncSession, recruiter_id: UUID) -> Clinic | None:
    return await session.scalar(select(Clinic).filter_by(recruiter_id=recruiter_id))


async def lock_clinic(session: AsyncSession, recruiter_id: UUID) -> Clinic | None:
    statement = select(Clinic).filter_by(recruiter_id=recruiter_id)
    return await session.scalar(statement.with_for_update(key_share=True))


def build_location_values(request: ClinicContactRequest) -> dict[str, Any]:
    """Return the location columns, which a clinic and its postings share."""
    return {"region": request.region, "address": request.address, **dict(request.position)}


async def delete_certificates(
    session: AsyncSession, owner_id: UUID, *, retained_key: UUID | None = None
) -> None:
    condition = and_(
        MediaFile.owner_id == owner_id,
        MediaFile.purpose == MediaPurpose.CERTIFICATE,
        MediaFile.key.is_distinct_from(retained_key),
    )
    await delete_media(session, condition)


async def submit_clinic(
    session: AsyncSession, request: ClinicRequest, *, recruiter_id: UUID
) -> Clinic:
    """Create the recruiter's clinic or replace an unapproved one, with status pending."""
    await require_owned_media(
        session,
        [request.certificate_key],
        owner_id=recruiter_id,
        purpose=MediaPurpose.CERTIFICATE,
        field_path="certificateKey",
    )
    stored_clinic = await lock_clinic(session, recruiter_id)
    if stored_clinic and stored_clinic.status == ClinicStatus.APPROVED:
        raise ClinicAlreadyVerifiedError(f"recruiter_id={recruiter_id} has an approved clinic")
    if stored_clinic and stored_clinic.business_number != request.business_number:
        # The applicants' consent covers only the previous business.
        await erase_resume_snapshots(session, Posting.clinic_id == stored_clinic.id)

    values = build_location_values(request) | {
        "name": request.name,
        "phone": request.phone,
        "business_number": request.business_number,
        "certificate_key": request.certificate_key,
        "status": ClinicStatus.PENDING,
        "submitted_at": get_current_time(),
    }
    clinics = await session.scalars(
        insert(Clinic)
        .values(recruiter_id=recruiter_id, **values)
        .on_conflict_do_update(index_elements=[Clinic.recruiter_id], set_=values)
        .returning(Clinic)
        .execution_options(populate_existing=True)
    )
    await delete_certificates(session, recruiter_id, retained_key=request.certificate_key)
    return clinics.one()


async def update_contact(
    session: AsyncSession, clinic: Clinic, request: ClinicContactRequest
) -> None:
    """Change the phone number and location of clinic, and the location of its open postings."""
    location_values = build_location_values(request)
    await session.execute(
        update(Clinic).filter_by(id=clinic.id).values(phone=request.phone, **location_values)
    )
    await session.execute(
        update(Posting).where(Posting.clinic_id == clinic.id, IS_OPEN).values(**location_values)
    )
