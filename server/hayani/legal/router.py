"""The legal pages, which the app and the store listings link to."""

from typing import Literal

from fastapi import APIRouter
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from hayani.core.errors import ServiceUnavailableError
from hayani.core.settings import Language, get_settings
from hayani.users.service import TERMS_VERSION

PageName = Literal["terms", "privacy", "account-deletion"]

router = APIRouter(prefix="/legal", include_in_schema=False)
templates = Environment(
    loader=PackageLoader("hayani.legal"), autoescape=True, undefined=StrictUndefined
)


@router.get("/{page_name}")
async def render_legal_page(page_name: PageName, language: Language = "ko") -> HTMLResponse:
    operator = get_settings().operator
    if operator is None:
        raise ServiceUnavailableError("The OPERATOR__* settings are not set")
    template = templates.get_template(f"{language}/{page_name}.html")
    return HTMLResponse(
        template.render(
            page_name=page_name, language=language, operator=operator, version=TERMS_VERSION
        )
    )
