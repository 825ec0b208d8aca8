from datetime import datetime
from uuid import UUID

from email_validator import EmailNotValidError, validate_email
from pydantic import Field, field_validator
from pydantic_core import PydanticCustomError

from hayani.core.schemas import ApiModel, RequestModel
from hayani.notifications.models import NotificationKind


class NotificationResponse(ApiModel):
    id: UUID
    kind: NotificationKind
    target_id: UUID
    parameters: dict[str, str]
    is_read: bool
    created_at: datetime


class UnreadCount(ApiModel):
    unread_count: int


class NotificationToggles(ApiModel):
    push: bool
    application_updates: bool
    comments: bool
    email: bool


class NotificationTogglesRequest(RequestModel):
    """Omitted toggles keep their values."""

    push: bool | None = None
    application_updates: bool | None = None
    comments: bool | None = None
    email: bool | None = None


class EmailCodeRequest(RequestModel):
    address: str = Field(min_length=1, max_length=254)

    @field_validator("address")
    @classmethod
    def convert_address_to_ascii(cls, address: str) -> str | None:
        try:
            result = validate_email(address, allow_smtputf8=False, check_deliverability=False)
        except EmailNotValidError as error:
            raise PydanticCustomError("invalid_email", "Not a valid email address") from error
        return result.ascii_email


class EmailConfirmationRequest(RequestModel):
    code: str = Field(min_length=1, pattern=r"^[0-9]{6}$")
