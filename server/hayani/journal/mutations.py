"""Applies one mutation. The caller holds the lock on the user's journal."""

from uuid import UUID

from pydantic import ValidationError
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from hayani.core.errors import InvalidInputError
from hayani.journal.content import EntryContent, RecordContent, get_photo_keys, parse_content
from hayani.journal.merging import MergeConflictError, merge_content
from hayani.journal.models import JournalRecord, MutationReceipt
from hayani.journal.schemas import JournalMutation, JournalRecordResponse
from hayani.media.models import MediaFile, MediaPurpose


class UnknownPhotoError(InvalidInputError):
    code = "unknown_photo"


async def read_content(
    session: AsyncSession, record_id: str, *, user_id: UUID
) -> RecordContent | None:
    statement = select(JournalRecord.content).filter_by(user_id=user_id, id=record_id)
    return parse_content(await session.scalar(statement))


async def write_content(
    session: AsyncSession, record_id: str, content: RecordContent | None, *, user_id: UUID
) -> None:
    latest_revision = await session.scalar(
        select(func.max(JournalRecord.revision)).where(JournalRecord.user_id == user_id)
    )
    record = JournalRecord(
        user_id=user_id,
        id=record_id,
        revision=(latest_revision or 0) + 1,
        content=content.model_dump(mode="json") if content else None,
    )
    await session.merge(record)


def parse_base(mutation: JournalMutation) -> RecordContent | None:
    """Return None for an invalid base, which was never stored and must not block a correction."""
    try:
        return parse_content(mutation.base)
    except ValidationError:
        return None


async def find_target_id(session: AsyncSession, mutation: JournalMutation, *, user_id: UUID) -> str:
    """Return the id of the record to change. An edit follows its predecessor to a conflict copy."""
    if mutation.previous_mutation_id is None:
        return mutation.record_id
    receipt = await session.get(MutationReceipt, (user_id, mutation.previous_mutation_id))
    return receipt.record_id if receipt else mutation.record_id


async def resolve_photo_keys(
    session: AsyncSession, keys: list[UUID], *, base_keys: set[UUID], user_id: UUID
) -> list[UUID]:
    """Return keys without the base_keys that have been purged. Any other key must be user_id's."""
    statement = select(MediaFile.key).where(
        MediaFile.key.in_(keys),
        MediaFile.owner_id == user_id,
        MediaFile.purpose == MediaPurpose.PHOTO,
    )
    owned_keys = set(await session.scalars(statement))
    if unknown_keys := set(keys) - owned_keys - base_keys:
        raise UnknownPhotoError(f"key={unknown_keys.pop()} is not a photo of user_id={user_id}")
    return [key for key in keys if key in owned_keys]


async def apply_mutation(
    session: AsyncSession, mutation: JournalMutation, *, user_id: UUID
) -> JournalRecordResponse:
    """Apply mutation at most once. ValidationError and UnknownPhotoError precede any write."""
    if receipt := await session.get(MutationReceipt, (user_id, mutation.mutation_id)):
        content = await read_content(session, receipt.record_id, user_id=user_id)
        return JournalRecordResponse(id=receipt.record_id, content=content)

    base, incoming = parse_base(mutation), parse_content(mutation.content)
    record_id = await find_target_id(session, mutation, user_id=user_id)
    current = await read_content(session, record_id, user_id=user_id)
    try:
        content = merge_content(base, incoming, current)
    except MergeConflictError:
        # The conflict copy is a new record whose id is that of the mutation.
        record_id, current, content = mutation.mutation_id, None, incoming

    if isinstance(content, EntryContent) and content.photo_keys:
        content.photo_keys = await resolve_photo_keys(
            session, content.photo_keys, base_keys=get_photo_keys(base), user_id=user_id
        )
    await write_content(session, record_id, content, user_id=user_id)
    removed_photo_keys = get_photo_keys(current) - get_photo_keys(content)
    session.add(
        MutationReceipt(
            user_id=user_id,
            mutation_id=mutation.mutation_id,
            record_id=record_id,
            removed_photo_keys=[str(key) for key in removed_photo_keys],
        )
    )
    return JournalRecordResponse(id=record_id, content=content)
