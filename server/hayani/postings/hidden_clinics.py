"""Clinics that a seeker excludes from the posting list and the map."""

from typing import Any
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hayani.clinics.models import Clinic
from hayani.core.database import get_existing_row
from hayani.core.pagination import Page, PageQuery, fetch_page
from hayani.postings.models import HiddenClinic


async def list_hidden_clinics(
    session: AsyncSession, query: PageQuery, *, seeker_id: UUID
) -> Page[Any]:
    statement = select(Clinic).join(HiddenClinic).where(HiddenClinic.user_id == seeker_id)
    sort_keys = [HiddenClinic.created_at, Clinic.id]
    return await fetch_page(session, statement, query, sort_keys=sort_keys)


async def hide_clinic(session: AsyncSession, clinic_id: UUID, *, seeker_id: UUID) -> None:
    await get_existing_row(session, Clinic, clinic_id)
    statement = insert(HiddenClinic).values(user_id=seeker_id, clinic_id=clinic_id)
    await session.execute(statement.on_conflict_do_nothing())


async def unhide_clinic(session: AsyncSession, clinic_id: UUID, *, seeker_id: UUID) -> None:
    await session.execute(delete(HiddenClinic).filter_by(user_id=seeker_id, clinic_id=clinic_id))
