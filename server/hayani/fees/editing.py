"""Writes fee rows and procedures."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from hayani.core.database import get_existing_row
from hayani.core.errors import InvalidFieldError
from hayani.fees.codes import derive_procedure, list_billing_tiers
from hayani.fees.errors import DuplicateFeeError
from hayani.fees.models import FeeItem, FeeProcedure
from hayani.fees.schemas import FeeItemRequest, FeeProcedureRequest, FeeRow
from hayani.fees.service import get_procedure


async def insert_rows(
    session: AsyncSession, rows: Sequence[FeeRow], *, overwrite: bool
) -> list[UUID]:
    """Insert rows, which must not be empty, and return the ids of the written fee items.

    A missing procedure is created; a stored one keeps its names and aliases. A row whose key is
    already stored replaces the amount if overwrite is true, and is skipped otherwise.
    """
    procedures = [derive_procedure(row) for row in rows]
    await session.execute(
        insert(FeeProcedure).on_conflict_do_nothing(), [dict(each) for each in procedures]
    )
    statement = insert(FeeItem)
    if overwrite:
        statement = statement.on_conflict_do_update(
            index_elements=[FeeItem.code, FeeItem.tier, FeeItem.effective_from],
            set_={"amount_krw": statement.excluded.amount_krw},
        )
    else:
        statement = statement.on_conflict_do_nothing()
    item_values = [
        row.model_dump(by_alias=False, exclude={"name", "name_en"})
        | {"procedure_code": procedure.code}
        for row, procedure in zip(rows, procedures, strict=True)
    ]
    return list(await session.scalars(statement.returning(FeeItem.id), item_values))


async def get_item(session: AsyncSession, item_id: UUID) -> FeeItem:
    return await get_existing_row(session, FeeItem, item_id)


async def create_item(session: AsyncSession, row: FeeRow) -> FeeItem:
    if row.tier not in list_billing_tiers(row.code):
        raise InvalidFieldError("tier", "tier_mismatch", fee_code=row.code)
    item_ids = await insert_rows(session, [row], overwrite=False)
    if not item_ids:
        raise DuplicateFeeError(
            f"code={row.code} tier={row.tier} effective_from={row.effective_from} already exists"
        )
    return await get_item(session, item_ids[0])


async def update_item(session: AsyncSession, item_id: UUID, request: FeeItemRequest) -> FeeItem:
    item = await get_item(session, item_id)
    item.amount_krw = request.amount_krw
    item.effective_from = request.effective_from
    try:
        await session.flush()
    except IntegrityError as error:
        raise DuplicateFeeError(
            f"effective_from={request.effective_from} already exists for this code and tier"
        ) from error
    return item


async def delete_item(session: AsyncSession, item_id: UUID) -> None:
    """Delete a fee item, and its procedure if no other item remains."""
    item = await get_item(session, item_id)
    await session.delete(item)
    await session.execute(
        delete(FeeProcedure).filter_by(code=item.procedure_code).where(~FeeProcedure.items.any())
    )


async def update_procedure(
    session: AsyncSession, procedure_code: str, request: FeeProcedureRequest
) -> FeeProcedure:
    procedure = await get_procedure(session, procedure_code)
    for name, value in request:
        setattr(procedure, name, value)
    return procedure
