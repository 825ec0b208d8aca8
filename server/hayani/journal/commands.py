import asyncio

import typer
from sqlalchemy import update

from hayani.core.clock import get_current_time
from hayani.core.database import open_transaction
from hayani.journal.models import JournalRecord

commands = typer.Typer()


async def advance_revisions() -> None:
    # The Unix time exceeds any user's number of changes, and grows between two restores.
    increment = int(get_current_time().timestamp())
    async with open_transaction() as session:
        await session.execute(
            update(JournalRecord).values(revision=JournalRecord.revision + increment)
        )


@commands.command("advance-journal-revisions")
def run_revision_advance() -> None:
    """After a restore, move every journal revision past those that devices have seen."""
    asyncio.run(advance_revisions())
