"""Routes of the notification toggles and of email confirmation."""

from fastapi import APIRouter

from hayani.auth.dependencies import CurrentUser
from hayani.core.database import DatabaseSession
from hayani.notifications import email_confirmation, preferences
from hayani.notifications.schemas import (
    EmailCodeRequest,
    EmailConfirmationRequest,
    NotificationToggles,
    NotificationTogglesRequest,
)

router = APIRouter()


@router.get("/notification-toggles", tags=["notificationToggles"])
async def get_notification_toggles(
    user: CurrentUser, session: DatabaseSession
) -> NotificationToggles:
    return await preferences.load_toggles(session, user.id)


@router.patch("/notification-toggles", tags=["notificationToggles"])
async def update_notification_toggles(
    request: NotificationTogglesRequest, user: CurrentUser, session: DatabaseSession
) -> NotificationToggles:
    return await preferences.update_toggles(session, user.id, request)


@router.post("/users/me/email/code", status_code=204)
async def send_email_code(
    request: EmailCodeRequest, user: CurrentUser, session: DatabaseSession
) -> None:
    await email_confirmation.send_code(session, user, request.address)


@router.post("/users/me/email/confirmation", status_code=204, tags=["user"])
async def confirm_email(
    request: EmailConfirmationRequest, user: CurrentUser, session: DatabaseSession
) -> None:
    confirmation = await email_confirmation.record_attempt(session, user)
    # An incorrect code rolls the transaction back, but its attempt must stay counted.
    await session.commit()
    await email_confirmation.confirm_address(session, user, confirmation, request.code)
