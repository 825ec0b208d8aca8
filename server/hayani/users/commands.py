"""Operator commands that grant and revoke the admin role."""

import asyncio
import unicodedata
from typing import Annotated

import typer
from sqlalchemy import Text, cast, exists, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from hayani.clinics.models import Clinic
from hayani.core.clock import KST
from hayani.core.database import open_transaction
from hayani.users.models import Role, User

commands = typer.Typer()

UserIdentifier = Annotated[
    str, typer.Argument(help="The nickname shown in Settings, a verified email address, or an id.")
]
IsConfirmed = Annotated[bool, typer.Option("--yes", help="Skip the confirmation prompt.")]


def describe_user(user: User) -> str:
    return (
        f"id={user.id} nickname={user.nickname!r} email={user.email!r} provider={user.provider} "
        f"role={user.role} created_at={user.created_at.astimezone(KST):%Y-%m-%d %H:%M %Z}"
    )


async def find_single_user(session: AsyncSession, identifier: str) -> User:
    """Return the one user whose id, email or nickname is identifier, or exit with a message."""
    value = unicodedata.normalize("NFC", identifier).strip().lower()
    # A nickname is empty until onboarding ends.
    columns = (cast(User.id, Text), User.email, func.nullif(User.nickname, ""))
    statement = select(User).where(or_(*(func.lower(column) == value for column in columns)))
    users = (await session.scalars(statement.order_by(User.created_at))).all()
    if not users:
        raise SystemExit(
            f"No user has the id, email or nickname {identifier!r}. The user must sign in first."
        )
    if len(users) > 1:
        heading = f"{len(users)} users match {identifier!r}. Repeat the command with one id:"
        raise SystemExit("\n".join([heading, *map(describe_user, users)]))
    return users[0]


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
