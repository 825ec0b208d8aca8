"""Helpers for tests that act as a recruiter or inspect the resulting notifications."""

from hayani.notifications.models import Notification
from tests.support.career import create_clinic
from tests.support.database import fetch_rows
from tests.support.users import create_recruiter, sign_in_client

POSTING_BODY = {
    "idempotencyKey": "draft-1",
    "title": "Hygienist, implant team",
    "description": "Assist two surgeons.",
    "occupation": "hygienist",
    "jobType": "fulltime",
    "workDays": ["mon", "tue", "wed", "thu", "fri"],
    "startTime": "09:30",
    "endTime": "18:30",
    "weeklyHours": 40,
    "payType": "monthly",
    "payMin": 3_200_000,
    "payMax": 3_600_000,
    "tags": ["scaling"],
}


async def authenticate_as_clinic(client, **clinic_overrides):
    """Create a clinic whose recruiter sends every request of client."""
    recruiter = await create_recruiter()
    sign_in_client(client, recruiter)
    return await create_clinic(recruiter, **clinic_overrides)


async def list_notification_kinds(user_id):
    return [notification.kind for notification in await fetch_rows(Notification, user_id=user_id)]


def get_field_error_codes(response):
    return {path: error["code"] for path, error in response.json()["fields"].items()}


async def publish_posting(client, **overrides):
    return await client.post("/clinic/postings", json=POSTING_BODY | overrides)
