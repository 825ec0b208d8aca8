"""The library's first screen: the featured pick, the reader's picks and collection previews."""

from itertools import chain
from uuid import UUID

from sqlalchemy import any_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from hayani.ebooks import curation
from hayani.ebooks.models import IS_PUBLISHED, EbookCollection, EbookPick, FeaturedEbook
from hayani.ebooks.recommendations import pick_ebooks
from hayani.ebooks.schemas import EbookLibrary, EbookRecommendation
from hayani.skills.topics import StudyTopic
from hayani.users.models import User

PREVIEW_EBOOK_COUNT = 8

PUBLISHED_IDS = select(EbookPick.id).where(IS_PUBLISHED)
PUBLISHED_TOPICS = select(EbookPick.topic).where(IS_PUBLISHED).distinct()
PUBLISHED_MEMBER_IDS = PUBLISHED_IDS.where(EbookPick.id == any_(EbookCollection.ebook_ids))

FEATURED_ID_AND_TOPICS_STATEMENT = select(
    PUBLISHED_IDS.join(FeaturedEbook).scalar_subquery(),
    func.array(PUBLISHED_TOPICS.scalar_subquery()),
)
PREVIEWS_STATEMENT = curation.COLLECTIONS_STATEMENT.add_columns(
    func.array(PUBLISHED_MEMBER_IDS.scalar_subquery())
)


async def list_preview_ids(session: AsyncSession) -> dict[EbookCollection, list[UUID]]:
    """Return the first published books of each collection that has one."""
    return {
        collection: sorted(published_ids, key=collection.ebook_ids.index)[:PREVIEW_EBOOK_COUNT]
        for collection, published_ids in await session.execute(PREVIEWS_STATEMENT)
        if published_ids
    }


async def get_library(session: AsyncSession, user: User) -> EbookLibrary:
    """Choose the ids first, so that one statement loads all books."""
    featured_id, topics = (await session.execute(FEATURED_ID_AND_TOPICS_STATEMENT)).one()
    featured_ids = [featured_id] if featured_id else []
    reasons_by_id = await pick_ebooks(session, user, excluded_ids=featured_ids)
    ids_by_collection = await list_preview_ids(session)
    ebooks_by_id = await curation.load_ebooks_by_id(
        session, chain(featured_ids, reasons_by_id, *ids_by_collection.values())
    )
    return EbookLibrary(
        featured_ebook=ebooks_by_id.get(featured_id),
        recommendations=[
            EbookRecommendation(ebook=ebooks_by_id[ebook_id], reason=reason)
            for ebook_id, reason in reasons_by_id.items()
        ],
        collections=[
            curation.build_collection_response(
                collection, (ebooks_by_id[each] for each in ebook_ids)
            )
            for collection, ebook_ids in ids_by_collection.items()
        ],
        topics=[topic for topic in StudyTopic if topic in topics],
    )
