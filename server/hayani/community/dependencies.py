from typing import Annotated

from fastapi import Depends

from hayani.auth.dependencies import CurrentUser
from hayani.community.errors import AccountSuspendedError
from hayani.core.rate_limits import enforce_rate_limit
from hayani.users.models import User

# Posts, comments and reports together. Each comment is broadcast to every open socket.
SUBMISSIONS_PER_HOUR = 120


async def refuse_suspended_user(user: CurrentUser) -> User:
    if user.is_suspended:
        raise AccountSuspendedError(f"user_id={user.id} is suspended from the community")
    return user


UnsuspendedUser = Annotated[User, Depends(refuse_suspended_user)]


async def enforce_submission_rate_limit(user: UnsuspendedUser) -> User:
    await enforce_rate_limit("community", user.id, limit=SUBMISSIONS_PER_HOUR, window_seconds=3600)
    return user


SubmittingUser = Annotated[User, Depends(enforce_submission_rate_limit)]
