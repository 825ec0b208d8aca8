"""The four notification toggles."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hayani.notifications.models import NotificationKind, NotificationPreferences
from hayani.notifications.schemas import NotificationToggles, NotificationTogglesRequest

DEFAULT_TOGGLES = NotificationToggles(
    push=True, application_updates=True, comments=True, email=True
)
APPLICATION_KINDS = {
    NotificationKind.APPLICATION_STATUS,
    NotificationKind.TERMS_CHANGED,
    NotificationKind.POSTING_CLOSED,
    NotificationKind.NEW_APPLICANT,
    NotificationKind.APPLICANT_REMINDER,
    NotificationKind.APPLICANT_REPLY,
}


def is_kind_enabled(toggles: NotificationToggles, kind: NotificationKind) -> bool:
    """Verification and moderation results have no toggle and are always enabled."""
    if kind in APPLICATION_KINDS:
        return toggles.application_updates
    if kind == NotificationKind.NEW_COMMENT:
        return toggles.comments
    return True


async def load_toggles(session: AsyncSession, user_id: UUID) -> NotificationToggles:
    preferences = await session.get(NotificationPreferences, user_id)
    return NotificationToggles.model_validate(preferences or DEFAULT_TOGGLES)


async def update_toggles(
    session: AsyncSession, user_id: UUID, request: NotificationTogglesRequest
) -> NotificationToggles:
    values = {"user_id": user_id, **request.model_dump(exclude_none=True, by_alias=False)}
    await session.execute(
        insert(NotificationPreferences)
        .values(values)
        .on_conflict_do_update(index_elements=["user_id"], set_=values)
    )
    return await load_toggles(session, user_id)
