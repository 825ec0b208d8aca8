from uuid import UUID

from pydantic import ValidationError
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from hayani.core.errors import ErrorResponse, InvalidInputError
from hayani.journal.models import JournalRecord
from hayani.journal.mutations import UnknownPhotoError, apply_mutation
from hayani.journal.schemas import (
    JournalMutation,
    JournalMutationResult,
    JournalRecordResponse,
    JournalSyncRequest,
    JournalSyncResponse,
)
from hayani.users.locks import lock_user

MAX_CHANGED_RECORD_COUNT = 200


def describe_validation_error(error: ValidationError) -> str:
    return "; ".join(
        f"{'.'.join(map(str, detail['loc']))}: {detail['msg']}" for detail in error.errors()
    )


async def process_mutation(
    session: AsyncSession, mutation: JournalMutation, *, user_id: UUID
) -> JournalMutationResult:
    result = JournalMutationResult(mutation_id=mutation.mutation_id)
    try:
        result.record = await apply_mutation(session, mutation, user_id=user_id)
    except ValidationError as error:
        message = describe_validation_error(error)
        result.error = ErrorResponse(code=InvalidInputError.code, message=message)
    except UnknownPhotoError as error:
        result.error = ErrorResponse(code=error.code, message=str(error))
    return result


async def sync_journal(
    session: AsyncSession, request: JournalSyncRequest, *, user_id: UUID
) -> JournalSyncResponse:
    # The row lock makes revisions commit in order, so since_revision never skips a change.
    await lock_user(session, user_id)
    results = [
        await process_mutation(session, mutation, user_id=user_id) for mutation in request.mutations
    ]

    statement = (
        select(JournalRecord)
        .where(JournalRecord.user_id == user_id, JournalRecord.revision > request.since_revision)
        .order_by(JournalRecord.revision)
        .limit(MAX_CHANGED_RECORD_COUNT + 1)
    )
    changed_records = list(await session.scalars(statement))
    page = changed_records[:MAX_CHANGED_RECORD_COUNT]
    return JournalSyncResponse(
        results=results,
        records=[JournalRecordResponse.model_validate(record) for record in page],
        revision=page[-1].revision if page else request.since_revision,
        has_more=len(changed_records) > len(page),
    )
