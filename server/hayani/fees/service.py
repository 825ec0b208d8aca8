"""The fee table that the app caches, and a user's favorites."""

from collections import Counter
from datetime import date
from uuid import UUID

from sqlalchemy import Select, delete, select, text
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from hayani.core.clock import get_kst_date
from hayani.core.errors import NotFoundError
from hayani.fees.models import FavoriteFee, FeeProcedure, FeeTier
from hayani.fees.schemas import FeeProcedureSummary, FeeRate, FeeTable, FeeTableProcedure

# The latest effective rate and the one before it.
STARTED_RATES_PER_TIER = 2
CHECKSUM_STATEMENT = text("""
    SELECT sum(hashtextextended(row_text, 0)) FROM (
        SELECT fee_items::text FROM fee_items
        UNION ALL SELECT fee_procedures::text FROM fee_procedures
    ) AS fee_rows (row_text)
""")

latest_table_by_version: dict[tuple[date, object], FeeTable] = {}


def select_procedures() -> Select[FeeProcedure]:
    return select(FeeProcedure).options(selectinload(FeeProcedure.items))


def build_table_procedure(procedure: FeeProcedure, today: date) -> FeeTableProcedure:
    rates = []
    started_counts: Counter[FeeTier] = Counter()
    for item in procedure.items:
        if item.effective_from <= today:
            started_counts[item.tier] += 1
        if started_counts[item.tier] <= STARTED_RATES_PER_TIER:
            rates.append(FeeRate.model_validate(item))
    return FeeTableProcedure(**dict(FeeProcedureSummary.model_validate(procedure)), rates=rates)


async def load_fee_table(session: AsyncSession, today: date) -> FeeTable:
    procedures = await session.scalars(select_procedures().order_by(FeeProcedure.code))
    return FeeTable(procedures=[build_table_procedure(each, today) for each in procedures])


async def get_fee_table(session: AsyncSession) -> FeeTable:
    """Return the table, which is rebuilt only after the date or a row has changed."""
    today = get_kst_date()
    version = (today, await session.scalar(CHECKSUM_STATEMENT))
    if version not in latest_table_by_version:
        table = await load_fee_table(session, today)
        latest_table_by_version.clear()
        latest_table_by_version[version] = table
    return latest_table_by_version[version]


async def get_procedure(session: AsyncSession, procedure_code: str) -> FeeProcedure:
    procedure = await session.scalar(select_procedures().filter_by(code=procedure_code))
    if procedure is None:
        raise NotFoundError(f"procedure_code={procedure_code} not found")
    return procedure


async def list_favorite_codes(session: AsyncSession, user_id: UUID) -> list[str]:
    statement = select(FavoriteFee.procedure_code).filter_by(user_id=user_id)
    return sorted(await session.scalars(statement))


async def add_favorite(session: AsyncSession, procedure_code: str, *, user_id: UUID) -> None:
    await get_procedure(session, procedure_code)
    statement = insert(FavoriteFee).values(user_id=user_id, procedure_code=procedure_code)
    await session.execute(statement.on_conflict_do_nothing())


async def remove_favorite(session: AsyncSession, procedure_code: str, *, user_id: UUID) -> None:
    statement = delete(FavoriteFee).filter_by(user_id=user_id, procedure_code=procedure_code)
    await session.execute(statement)
