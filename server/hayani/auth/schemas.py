from typing import Annotated

from pydantic import Field

from hayani.core.schemas import ApiModel, RequestModel
from hayani.users.schemas import UserResponse

Token = Annotated[str, Field(min_length=1, max_length=8192)]


class SignInRequest(RequestModel):
    device_name: str = Field(default="", max_length=100)


class GoogleSignInRequest(SignInRequest):
    id_token: Token


class RefreshRequest(RequestModel):
    refresh_token: Token


class SessionResponse(ApiModel):
    token: str
    refresh_token: str
    expires_in: int
    user: UserResponse
