import asyncio

import typer
from sqlalchemy import select

from hayani.core.clock import KST
from hayani.core.database import open_transaction
from hayani.locations.models import LocationRecord
from hayani.users.lookup import UserIdentifier, find_single_user

commands = typer.Typer()


async def print_location_records(identifier: str) -> None:
    async with open_transaction() as session:
        user = await find_single_user(session, identifier)
        statement = select(LocationRecord).filter_by(user_id=user.id)
        for record in await session.scalars(statement.order_by(LocationRecord.created_at)):
            typer.echo(f"{record.created_at.astimezone(KST):%Y-%m-%d %H:%M:%S %Z} {record.action}")


@commands.command("list-location-records")
def list_location_records(user: UserIdentifier) -> None:
    """Print when a user's location was saved and used, to answer their request for access."""
    asyncio.run(print_location_records(user))
