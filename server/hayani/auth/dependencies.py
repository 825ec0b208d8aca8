"""Route parameters that authenticate the caller and check their role."""

from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from hayani.auth.access_tokens import AccessClaims, decode_access_token
from hayani.auth.sessions import load_session_user
from hayani.core.database import DatabaseSession
from hayani.core.errors import ForbiddenError, UnauthenticatedError
from hayani.core.rate_limits import enforce_rate_limit
from hayani.core.settings import get_settings
from hayani.users.models import Role, User

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


class OnboardingRequiredError(ForbiddenError):
    code = "onboarding_required"


async def read_access_claims(credentials: BearerCredentials) -> AccessClaims:
    if credentials is None:
        raise UnauthenticatedError("The Authorization header has no Bearer token")
    return decode_access_token(credentials.credentials)


CurrentClaims = Annotated[AccessClaims, Depends(read_access_claims)]


async def authenticate_user(claims: CurrentClaims, session: DatabaseSession) -> User:
    await enforce_rate_limit("user", claims.user_id, limit=get_settings().user_requests_per_minute)
    return await load_session_user(session, claims)


# Includes users who have not finished onboarding.
SignedInUser = Annotated[User, Depends(authenticate_user)]


class RoleRequirement:
    def __init__(self, *roles: Role) -> None:
        self.roles = roles

    async def __call__(self, user: SignedInUser) -> User:
        if not user.is_onboarded:
            raise OnboardingRequiredError(f"user_id={user.id} has not completed onboarding")
        if user.role not in self.roles:
            raise ForbiddenError(f"role={user.role}; expected {' or '.join(self.roles)}")
        return user


CurrentUser = Annotated[User, Depends(RoleRequirement(*Role))]
# An admin uses the Career tab as a seeker.
CurrentSeeker = Annotated[User, Depends(RoleRequirement(Role.SEEKER, Role.ADMIN))]
CurrentRecruiter = Annotated[User, Depends(RoleRequirement(Role.RECRUITER))]
CurrentAdmin = Annotated[User, Depends(RoleRequirement(Role.ADMIN))]
