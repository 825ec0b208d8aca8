import asyncio
from uuid import UUID

import typer

from hayani.core.database import open_transaction
from hayani.users.deletion import delete_account
from hayani.users.models import User

commands = typer.Typer()


async def delete_account_by_id(user_id: UUID, *, delete_content: bool) -> None:
    async with open_transaction() as session:
        user = await session.get(User, user_id)
        if user is None:
            raise typer.BadParameter(f"user_id={user_id} not found")
        await delete_account(session, user, delete_content=delete_content)


@commands.command("delete-account")
def run_account_deletion(user_id: UUID, delete_content: bool = False) -> None:
    """Carry out a deletion request that arrived by mail. --delete-content includes posts."""
    typer.confirm(f"Permanently delete user_id={user_id}?", abort=True)
    asyncio.run(delete_account_by_id(user_id, delete_content=delete_content))
    typer.echo(f"Deleted user_id={user_id}")
