"""The featured pick and the ordered collections."""

from collections.abc import Iterable, Sequence
from itertools import chain
from uuid import UUID

from sqlalchemy import ColumnElement, func, select, true
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hayani.core.database import get_existing_row
from hayani.core.orm import build_membership_condition
from hayani.ebooks.admin_schemas import EbookCollectionRequest, EbookCuration
from hayani.ebooks.errors import CollectionLimitError, CollectionsChangedError, EbookDeletedError
from hayani.ebooks.models import (
    FEATURED_ROW_ID,
    IS_PUBLISHED,
    EbookCollection,
    EbookPick,
    FeaturedEbook,
)
from hayani.ebooks.schemas import EbookCollectionResponse

MAX_COLLECTION_COUNT = 12
PREVIEW_EBOOK_COUNT = 8

IS_REQUESTED = build_membership_condition(EbookPick.id, "ebook_ids")
EBOOKS_STATEMENT = select(EbookPick).where(IS_REQUESTED)
FEATURED_EBOOK_STATEMENT = select(EbookPick).join(FeaturedEbook)
COLLECTIONS_STATEMENT = select(EbookCollection).order_by(
    EbookCollection.sort_index, EbookCollection.id
)


async def load_ebooks_by_id(
    session: AsyncSession, ebook_ids: Iterable[UUID]
) -> dict[UUID, EbookPick]:
    ebooks = await session.scalars(EBOOKS_STATEMENT, {"ebook_ids": list(ebook_ids)})
    return {ebook.id: ebook for ebook in ebooks}


async def find_featured_ebook(session: AsyncSession) -> EbookPick | None:
    return (await session.scalars(FEATURED_EBOOK_STATEMENT)).first()


async def require_ebooks(session: AsyncSession, ebook_ids: list[UUID]) -> None:
    found_count = await session.scalar(select(func.count()).where(EbookPick.id.in_(ebook_ids)))
    if found_count != len(ebook_ids):
        raise EbookDeletedError(f"found_count={found_count}; expected {len(ebook_ids)} books")


async def set_featured_ebook(session: AsyncSession, ebook_id: UUID | None) -> None:
    if ebook_id:
        await require_ebooks(session, [ebook_id])
    await session.execute(
        insert(FeaturedEbook)
        .values(id=FEATURED_ROW_ID, ebook_id=ebook_id)
        .on_conflict_do_update(index_elements=[FeaturedEbook.id], set_={"ebook_id": ebook_id})
    )


async def list_collections(session: AsyncSession) -> Sequence[EbookCollection]:
    return (await session.scalars(COLLECTIONS_STATEMENT)).all()


async def get_collection(session: AsyncSession, collection_id: UUID) -> EbookCollection:
    return await get_existing_row(session, EbookCollection, collection_id)


async def load_collection_ebooks(
    session: AsyncSession,
    collections: Sequence[EbookCollection],
    condition: ColumnElement[bool],
    *,
    limit: int | None = None,
) -> list[EbookCollectionResponse]:
    """Return each collection with its first `limit` books that match condition."""
    member_ids = [ebook_id for collection in collections for ebook_id in collection.ebook_ids]
    statement = select(EbookPick.id).where(IS_REQUESTED, condition)
    matching_ids = set(await session.scalars(statement, {"ebook_ids": member_ids}))
    id_lists = [
        [ebook_id for ebook_id in collection.ebook_ids if ebook_id in matching_ids][:limit]
        for collection in collections
    ]
    ebooks_by_id = await load_ebooks_by_id(session, chain.from_iterable(id_lists))
    return [
        EbookCollectionResponse(
            id=collection.id,
            title=collection.title,
            description=collection.description,
            ebooks=[ebooks_by_id[ebook_id] for ebook_id in ebook_ids],
        )
        for collection, ebook_ids in zip(collections, id_lists, strict=True)
    ]


async def list_collection_previews(session: AsyncSession) -> list[EbookCollectionResponse]:
    """Return the collections that have a published book."""
    previews = await load_collection_ebooks(
        session, await list_collections(session), IS_PUBLISHED, limit=PREVIEW_EBOOK_COUNT
    )
    return [preview for preview in previews if preview.ebooks]


async def get_published_collection(
    session: AsyncSession, collection_id: UUID
) -> EbookCollectionResponse:
    collection = await get_collection(session, collection_id)
    [response] = await load_collection_ebooks(session, [collection], IS_PUBLISHED)
    return response


async def get_curation(session: AsyncSession) -> EbookCuration:
    return EbookCuration(
        featured_ebook=await find_featured_ebook(session),
        collections=await load_collection_ebooks(session, await list_collections(session), true()),
    )


async def update_collection(
    session: AsyncSession, collection: EbookCollection, request: EbookCollectionRequest
) -> None:
    ebook_ids = list(dict.fromkeys(request.ebook_ids))
    await require_ebooks(session, ebook_ids)
    collection.title = request.title
    collection.description = request.description
    collection.ebook_ids = ebook_ids


async def create_collection(session: AsyncSession, request: EbookCollectionRequest) -> None:
    collections = await list_collections(session)
    if len(collections) >= MAX_COLLECTION_COUNT:
        raise CollectionLimitError(f"The limit is {MAX_COLLECTION_COUNT} collections")
    collection = EbookCollection(sort_index=collections[-1].sort_index + 1 if collections else 0)
    await update_collection(session, collection, request)
    session.add(collection)


async def reorder_collections(session: AsyncSession, collection_ids: list[UUID]) -> None:
    collections = await list_collections(session)
    if sorted(collection_ids) != sorted(collection.id for collection in collections):
        raise CollectionsChangedError("collectionIds must list every collection exactly once")
    for collection in collections:
        collection.sort_index = collection_ids.index(collection.id)
