import pytest

from hayani.core.database import open_transaction
from hayani.ebooks.models import EbookPick
from hayani.ebooks.starter_content import import_content
from tests.support.database import fetch_rows, update_row


async def run_import(locale="en", publish=False):
    async with open_transaction() as session:
        return await import_content(session, locale=locale, publish=publish)


@pytest.mark.parametrize("locale", ["ko", "en"])
async def test_import_adds_23_drafts_without_a_recommender(database, locale):
    await run_import(locale)

    ebooks = await fetch_rows(EbookPick)
    assert [(ebook.status, ebook.recommender) for ebook in ebooks] == [("draft", "")] * 23


async def test_a_published_import_fills_the_library(reader):
    await run_import(publish=True)

    library = await reader.get_json("/ebook-library")
    assert library["featuredEbook"]["publisher"] == "GOV.UK"
    assert library["collections"][0]["title"] == "For your first year"


async def test_a_second_import_does_not_duplicate_an_edited_book(database):
    await run_import()
    [ebook] = await fetch_rows(EbookPick, starter_key="microbiology")
    await update_row(ebook, title="Edited", url="https://books.example/edited")

    assert await run_import() == 0
