"""Operator commands that grant and revoke the admin role."""

import asyncio
from typing import Annotated

import typer
from sqlalchemy import exists, select

from hayani.clinics.models import Clinic
from hayani.core.database import open_transaction
from hayani.users.lookup import UserIdentifier, describe_user, find_single_user
from hayani.users.models import Role

commands = typer.Typer()

IsConfirmed = Annotated[bool, typer.Option("--yes", help="Skip the confirmation prompt.")]


async def change_role(identifier: str, role: Role, *, is_confirmed: bool) -> None:
    async with open_transaction() as session:
        user = await find_single_user(session, identifier)
        typer.echo(describe_user(user))
        if Role.ADMIN not in (user.role, role):
            raise SystemExit(f"role={user.role}; expected admin")
        if await session.scalar(select(exists().where(Clinic.recruiter_id == user.id))):
            raise SystemExit(f"user_id={user.id} manages a clinic and must stay a recruiter")
        # Anyone can take a nickname, so the operator checks the account before it changes.
        if not is_confirmed:
            typer.confirm(f"Set role={role}?", abort=True)
        user.role = role
    typer.echo(f"user_id={user.id} now has role={role}")


@commands.command("grant-admin")
def grant_admin(user: UserIdentifier, is_confirmed: IsConfirmed = False) -> None:
    """Make an existing user an admin."""
    asyncio.run(change_role(user, Role.ADMIN, is_confirmed=is_confirmed))


@commands.command("revoke-admin")
def revoke_admin(user: UserIdentifier, is_confirmed: IsConfirmed = False) -> None:
    """Make an admin a seeker."""
    asyncio.run(change_role(user, Role.SEEKER, is_confirmed=is_confirmed))
