"""The test logins. Each is linked to all four mock providers under its subject."""

from dataclasses import dataclass
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from hayani.auth.models import Identity, Provider
from hayani.core.clock import get_current_time
from hayani.core.settings import Language
from hayani.users.models import Occupation, Role, User
from hayani.users.nicknames import generate_nickname
from hayani.users.service import TERMS_VERSION

MAPO_DISTRICT_CODE = "11440"


@dataclass(frozen=True)
class SeededAccounts:
    seeker: User
    recruiter: User
    admin: User


def build_user(locale: Language, **overrides: object) -> User:
    """Return an onboarded seeker in Mapo-gu that is not yet in a session."""
    fields = {
        "id": uuid4(),
        "provider": Provider.KAKAO,
        "role": Role.SEEKER,
        "language": locale,
        "nickname": generate_nickname(locale),
        "occupation": Occupation.HYGIENIST,
        "region": MAPO_DISTRICT_CODE,
        "terms_version": TERMS_VERSION,
        "onboarded_at": get_current_time(),
    }
    return User(**(fields | overrides))


async def create_test_account(session: AsyncSession, role: Role, locale: Language) -> User:
    user = build_user(locale, role=role, email=f"{role}@example.com")
    session.add(user)
    await session.flush()
    session.add_all(Identity(provider=each, subject=role, user_id=user.id) for each in Provider)
    return user


async def create_test_accounts(session: AsyncSession, locale: Language) -> SeededAccounts:
    return SeededAccounts(
        seeker=await create_test_account(session, Role.SEEKER, locale),
        recruiter=await create_test_account(session, Role.RECRUITER, locale),
        admin=await create_test_account(session, Role.ADMIN, locale),
    )
