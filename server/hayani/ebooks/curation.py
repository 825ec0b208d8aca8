"""The featured pick and the ordered collections."""

from collections.abc import Iterable, Sequence
from itertools import chain
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hayani.core.database import get_existing_row
from hayani.core.orm import build_membership_condition
from hayani.ebooks.admin_schemas import EbookCollectionRequest, EbookCuration
from hayani.ebooks.errors import CollectionLimitError, CollectionsChangedError, EbookDeletedError
from hayani.ebooks.models import (
    FEATURED_ROW_ID,
    EbookCollection,
    EbookPick,
    FeaturedEbook,
)
from hayani.ebooks.schemas import EbookCollectionResponse

MAX_COLLECTION_COUNT = 12

EBOOKS_STATEMENT = select(EbookPick).where(build_membership_condition(EbookPick.id, "ebook_ids"))
FEATURED_EBOOK_STATEMENT = select(EbookPick).join(FeaturedEbook)
COLLECTIONS_STATEMENT = select(EbookCollection).order_by(
    EbookCollection.sort_index, EbookCollection.id
)


async def load_ebooks_by_id(
    session: AsyncSession, ebook_ids: Iterable[UUID]
) -> dict[UUID, EbookPick]:
    ebooks = await session.scalars(EBOOKS_STATEMENT, {"ebook_ids": list(ebook_ids)})
    return {ebook.id: ebook for ebook in ebooks}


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


def build_collection_response(
    collection: EbookCollection, ebooks: Iterable[EbookPick]
) -> EbookCollectionResponse:
    """Return collection with those of ebooks that belong to it, in its order."""
    ebooks_by_id = {ebook.id: ebook for ebook in ebooks}
    return EbookCollectionResponse(
        id=collection.id,
        title=collection.title,
        description=collection.description,
        ebooks=[ebooks_by_id[each] for each in collection.ebook_ids if each in ebooks_by_id],
    )


async def get_published_collection(
    session: AsyncSession, collection_id: UUID
) -> EbookCollectionResponse:
    collection = await get_collection(session, collection_id)
    ebooks = (await load_ebooks_by_id(session, collection.ebook_ids)).values()
    return build_collection_response(collection, (each for each in ebooks if each.is_published))


async def get_curation(session: AsyncSession) -> EbookCuration:
    collections = await list_collections(session)
    member_ids = chain.from_iterable(collection.ebook_ids for collection in collections)
    ebooks = (await load_ebooks_by_id(session, member_ids)).values()
    return EbookCuration(
        featured_ebook=await session.scalar(FEATURED_EBOOK_STATEMENT),
        collections=[build_collection_response(collection, ebooks) for collection in collections],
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
