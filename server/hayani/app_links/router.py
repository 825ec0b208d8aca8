"""The page behind a shared link. It reads no table, so it reveals nothing about the item."""

from typing import Literal
from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import HTMLResponse
from jinja2 import ChoiceLoader, Environment, PackageLoader, StrictUndefined

from hayani.core.settings import Language

APP_URL_SCHEME = "hayani"

ResourceName = Literal["postings", "ebooks", "posts"]

router = APIRouter(prefix="/open", include_in_schema=False)
templates = Environment(
    loader=ChoiceLoader([PackageLoader("hayani.app_links"), PackageLoader("hayani.legal")]),
    autoescape=True,
    undefined=StrictUndefined,
)


@router.get("/{resource_name}/{resource_id}")
async def render_app_link_page(
    resource_name: ResourceName, resource_id: UUID, language: Language = "ko"
) -> HTMLResponse:
    template = templates.get_template(f"{language}/app-link.html")
    app_url = f"{APP_URL_SCHEME}://{resource_name}/{resource_id}"
    return HTMLResponse(
        template.render(resource_name=resource_name, app_url=app_url, language=language)
    )
