from typing import Annotated

from fastapi import Depends

from hayani.auth.dependencies import CurrentUser
from hayani.community.errors import AccountSuspendedError
from hayani.users.models import User


async def refuse_suspended_user(user: CurrentUser) -> User:
    if user.is_suspended:
        raise AccountSuspendedError(f"user_id={user.id} is suspended from the community")
    return user


UnsuspendedUser = Annotated[User, Depends(refuse_suspended_user)]
