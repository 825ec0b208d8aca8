"""Endpoints at which providers report that a user has unlinked the app or deleted an account."""

from typing import Annotated

from fastapi import APIRouter, Depends, Header, Request

from hayani.auth.providers import apple, kakao, naver_webhook
from hayani.auth.schemas import AppleWebhookRequest
from hayani.auth.webhook_service import apply_provider_event
from hayani.core.database import DatabaseSession

router = APIRouter(prefix="/webhooks", include_in_schema=False)


async def read_parameters(request: Request) -> dict[str, str]:
    """Kakao and Naver send their parameters in either the query or a form."""
    async with request.form() as form:
        return {name: str(value) for name, value in {**request.query_params, **form}.items()}


WebhookParameters = Annotated[dict[str, str], Depends(read_parameters)]


@router.api_route("/kakao", methods=["GET", "POST"])
async def receive_kakao_webhook(
    parameters: WebhookParameters,
    session: DatabaseSession,
    authorization: Annotated[str, Header()] = "",
) -> None:
    await apply_provider_event(session, kakao.verify_event(parameters, authorization))


@router.post("/naver", status_code=204)
async def receive_naver_webhook(parameters: WebhookParameters, session: DatabaseSession) -> None:
    await apply_provider_event(session, naver_webhook.verify_event(parameters))


@router.post("/apple")
async def receive_apple_webhook(request: AppleWebhookRequest, session: DatabaseSession) -> None:
    await apply_provider_event(session, await apple.verify_event(request.payload))
