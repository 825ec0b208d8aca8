from typing import Literal

from hayani.core.schemas import ApiModel


class Authorization(ApiModel):
    """The body of POST /<provider>/authorize, which replaces the SDK's consent screen."""

    subject: str
    nonce: str = ""
    app_name: Literal["hayani", "other"] = "hayani"
    platform: Literal["ios", "android"] = "ios"

    @property
    def email(self) -> str:
        return f"{self.subject}@example.com"
