"""Compares a parsed table with the stored fees, and applies it."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from hayani.fees.editing import insert_rows
from hayani.fees.importing.parser import ParsedTable
from hayani.fees.importing.problems import MAX_REPORTED_PROBLEMS
from hayani.fees.importing.schemas import FeeImportChange, FeeImportReport
from hayani.fees.models import FeeItem
from hayani.fees.schemas import FeeKey, FeeRow

MAX_REPORTED_CHANGES = 100


def list_changes(rows: list[FeeRow], stored_amounts: dict[FeeKey, int]) -> list[FeeImportChange]:
    return [
        FeeImportChange(**dict(row), previous_amount_krw=stored_amounts.get(row.key))
        for row in rows[:MAX_REPORTED_CHANGES]
    ]


async def compare_table(session: AsyncSession, table: ParsedTable) -> FeeImportReport:
    stored_amounts = {
        (item.code, item.tier, item.effective_from): item.amount_krw
        for item in await session.scalars(select(FeeItem))
    }
    new_rows = [row for row in table.rows if row.key not in stored_amounts]
    stored_rows = [row for row in table.rows if row.key in stored_amounts]
    changed_rows = [row for row in stored_rows if row.amount_krw != stored_amounts[row.key]]
    return FeeImportReport(
        new_count=len(new_rows),
        changed_count=len(changed_rows),
        unchanged_count=len(stored_rows) - len(changed_rows),
        invalid_count=len(table.problems),
        new_rows=list_changes(new_rows, stored_amounts),
        changed_rows=list_changes(changed_rows, stored_amounts),
        problems=table.problems[:MAX_REPORTED_PROBLEMS],
    )


async def apply_table(session: AsyncSession, table: ParsedTable) -> FeeImportReport:
    """Store the rows of a table that has passed raise_for_problems."""
    report = await compare_table(session, table)
    await insert_rows(session, table.rows, overwrite=True)
    return report
