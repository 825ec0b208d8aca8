"""Fills an empty development database. All people and clinics in it are fictional."""

from importlib import import_module
from pathlib import Path

from sqlalchemy import select

from dev.seed.accounts import create_test_accounts
from hayani.cli import import_all_content
from hayani.core.database import open_transaction
from hayani.core.discovery import import_domain_modules
from hayani.core.settings import Language
from hayani.users.models import User


async def seed_database_once(locale: Language) -> None:
    """Load the starter content, then call seed_area of each *_seed.py in alphabetical order."""
    import_domain_modules("models")
    async with open_transaction() as session:
        if await session.scalar(select(User.id).limit(1)):
            return
        await import_all_content(locale=locale, publish=True)
        accounts = await create_test_accounts(session, locale)
        for path in sorted(Path(__file__).parent.glob("*_seed.py")):
            await import_module(f"dev.seed.{path.stem}").seed_area(session, accounts, locale)
            await session.flush()
