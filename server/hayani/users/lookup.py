"""Finds the user whom an operator names on the command line."""

import unicodedata
from typing import Annotated

import typer
from sqlalchemy import Text, cast, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from hayani.core.clock import KST
from hayani.users.models import User

UserIdentifier = Annotated[
    str, typer.Argument(help="The nickname shown in Settings, a verified email address, or an id.")
]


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
