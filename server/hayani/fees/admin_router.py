"""Fee editing and import routes for admins."""

import asyncio
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, UploadFile

from hayani.auth.dependencies import CurrentAdmin
from hayani.core.database import DatabaseSession
from hayani.fees import editing, service
from hayani.fees.importing import changes
from hayani.fees.importing.parser import ParsedTable, parse_fee_table
from hayani.fees.importing.schemas import FeeImportReport
from hayani.fees.importing.tables import UPLOAD_LIMITS
from hayani.fees.models import FeeItem, FeeProcedure
from hayani.fees.schemas import (
    FeeCode,
    FeeItemRequest,
    FeeItemResponse,
    FeeProcedureDetail,
    FeeProcedureRequest,
    FeeRow,
)

router = APIRouter(prefix="/admin", tags=["admin", "fees"])


async def parse_uploaded_table(
    file: UploadFile, _: CurrentAdmin, session: DatabaseSession
) -> ParsedTable:
    # Returns the connection used for authentication to the pool while the file is parsed.
    await session.commit()
    return await asyncio.to_thread(parse_fee_table, file.file, limits=UPLOAD_LIMITS)


UploadedTable = Annotated[ParsedTable, Depends(parse_uploaded_table)]


@router.get("/fee-procedures/{procedure_code}", response_model=FeeProcedureDetail)
async def get_fee_procedure(
    procedure_code: FeeCode, _: CurrentAdmin, session: DatabaseSession
) -> FeeProcedure:
    return await service.get_procedure(session, procedure_code)


@router.put("/fee-procedures/{procedure_code}", response_model=FeeProcedureDetail)
async def update_fee_procedure(
    procedure_code: FeeCode, request: FeeProcedureRequest, _: CurrentAdmin, session: DatabaseSession
) -> FeeProcedure:
    return await editing.update_procedure(session, procedure_code, request)


@router.post("/fee-items", status_code=201, response_model=FeeItemResponse)
async def create_fee_item(row: FeeRow, _: CurrentAdmin, session: DatabaseSession) -> FeeItem:
    return await editing.create_item(session, row)


@router.put("/fee-items/{item_id}", response_model=FeeItemResponse)
async def update_fee_item(
    item_id: UUID, request: FeeItemRequest, _: CurrentAdmin, session: DatabaseSession
) -> FeeItem:
    return await editing.update_item(session, item_id, request)


@router.delete("/fee-items/{item_id}", status_code=204)
async def delete_fee_item(item_id: UUID, _: CurrentAdmin, session: DatabaseSession) -> None:
    await editing.delete_item(session, item_id)


@router.post("/fee-imports/preview")
async def preview_fee_import(
    _: CurrentAdmin, table: UploadedTable, session: DatabaseSession
) -> FeeImportReport:
    """Report the new, changed and invalid rows of a CSV or XLSX file without storing them."""
    return await changes.compare_table(session, table)


@router.post("/fee-imports")
async def apply_fee_import(
    _: CurrentAdmin, table: UploadedTable, session: DatabaseSession
) -> FeeImportReport:
    """Store every row of a CSV or XLSX file, or none if any row is invalid."""
    table.raise_for_problems()
    return await changes.apply_table(session, table)
