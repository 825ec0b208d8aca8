from uuid import uuid4

from hayani.core.database import open_transaction
from hayani.notifications.models import NotificationKind, OutgoingMail
from hayani.notifications.service import notify_user
from hayani.notifications.tasks import deliver_mail
from tests.support.database import fetch_rows
from tests.support.users import build_auth_headers

PARAMETERS = {"clinicName": "Onyu Dental", "postingTitle": "Hygienist", "status": "interview"}


async def send_notification(user, kind="application_status", **parameters):
    async with open_transaction() as session:
        await notify_user(
            session,
            user.id,
            NotificationKind(kind),
            target_id=uuid4(),
            parameters=PARAMETERS | parameters,
        )


async def update_toggles(client, user, **toggles):
    return await client.patch(
        "/notification-toggles", json=toggles, headers=build_auth_headers(user)
    )


async def deliver_queued_mail():
    for mail in await fetch_rows(OutgoingMail):
        await deliver_mail(str(mail.id))
