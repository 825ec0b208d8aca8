"""Loads content/ebooks.csv and content/ebook_collections.csv."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from hayani.core.content import read_content_rows, split_list_field
from hayani.core.settings import Language
from hayani.ebooks.admin_schemas import EbookRequest
from hayani.ebooks.admin_service import apply_request
from hayani.ebooks.curation import set_featured_ebook
from hayani.ebooks.models import FEATURED_ROW_ID, EbookCollection, EbookPick, FeaturedEbook

FEATURED_STARTER_KEY = "better_oral_health"


def build_starter_ebook(row: dict[str, str], *, locale: Language, publish: bool) -> EbookPick:
    parsed_fields = {
        "summary": row[f"summary_{locale}"],
        "learning_points": split_list_field(row[f"learning_points_{locale}"]),
        "skills": split_list_field(row["skills"]),
        "is_free": True,
        "is_published": publish,
    }
    ebook = EbookPick(starter_key=row["key"])
    apply_request(ebook, EbookRequest.model_validate(row | parsed_fields))
    return ebook


async def load_ids_by_starter_key(session: AsyncSession) -> dict[str, UUID]:
    rows = await session.execute(select(EbookPick.starter_key, EbookPick.id))
    return {key: ebook_id for key, ebook_id in rows if key}


async def import_content(session: AsyncSession, *, locale: Language, publish: bool) -> int:
    existing_ebook_keys = await load_ids_by_starter_key(session)
    # Lists show the newest book first, so the first row is added last.
    ebooks = [
        build_starter_ebook(row, locale=locale, publish=publish)
        for row in reversed(read_content_rows("ebooks.csv"))
        if row["key"] not in existing_ebook_keys
    ]
    session.add_all(ebooks)
    await session.flush()

    ids_by_key = await load_ids_by_starter_key(session)
    existing_collection_keys = set(await session.scalars(select(EbookCollection.starter_key)))
    collections = [
        EbookCollection(
            starter_key=row["key"],
            title=row[f"title_{locale}"],
            description=row[f"description_{locale}"],
            ebook_ids=[ids_by_key[key] for key in split_list_field(row["ebook_keys"])],
            sort_index=index,
        )
        for index, row in enumerate(read_content_rows("ebook_collections.csv"))
        if row["key"] not in existing_collection_keys
    ]
    session.add_all(collections)

    if await session.get(FeaturedEbook, FEATURED_ROW_ID) is None:
        await set_featured_ebook(session, ids_by_key[FEATURED_STARTER_KEY])
    return len(ebooks) + len(collections)
