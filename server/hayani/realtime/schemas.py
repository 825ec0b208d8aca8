"""Events that the server sends on /ws."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from hayani.applications.statuses import ApplicationStatus
from hayani.core.schemas import ApiModel


class ApplicationStatusEvent(ApiModel):
    type: Literal["application.status"] = "application.status"
    application_id: UUID
    status: ApplicationStatus


class NewApplicationEvent(ApiModel):
    type: Literal["application.new"] = "application.new"
    application_id: UUID
    posting_id: UUID


class NewNotificationEvent(ApiModel):
    type: Literal["notification.new"] = "notification.new"
    notification_id: UUID


class NewCommentEvent(ApiModel):
    type: Literal["comment.new"] = "comment.new"
    post_id: UUID
    comment_id: UUID


class PostHiddenEvent(ApiModel):
    type: Literal["post.hidden"] = "post.hidden"
    post_id: UUID


RealtimeEvent = Annotated[
    ApplicationStatusEvent
    | NewApplicationEvent
    | NewNotificationEvent
    | NewCommentEvent
    | PostHiddenEvent,
    Field(discriminator="type"),
]


class EventMessage(ApiModel):
    """Tells every API process to deliver event. user_ids=None addresses all users."""

    event: RealtimeEvent
    user_ids: list[UUID] | None


class RevocationMessage(ApiModel):
    """Tells every API process to close the sockets of device_session_ids."""

    device_session_ids: list[UUID]


ChannelMessage = EventMessage | RevocationMessage
