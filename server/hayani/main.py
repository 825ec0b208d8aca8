"""The API application. Run it with `uvicorn hayani.main:app`."""

import asyncio
import gc
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from hayani.core.body_limit import BodyLimitMiddleware
from hayani.core.database import get_engine
from hayani.core.discovery import import_domain_modules
from hayani.core.error_handlers import register_error_handlers
from hayani.core.errors import ErrorResponse
from hayani.core.log_configuration import configure_logging
from hayani.core.redis_client import get_redis
from hayani.core.request_log import RequestLogMiddleware
from hayani.core.settings import get_settings
from hayani.postings import router as postings_router
from hayani.realtime.router import event_documentation_router
from hayani.realtime.subscriber import run_subscriber


@asynccontextmanager
async def manage_lifespan(_: FastAPI) -> AsyncIterator[None]:
    # Fails the start-up with the name of each missing or invalid setting.
    get_settings()
    # The level is that of uvicorn's --log-level.
    configure_logging(logging.getLogger("uvicorn.error").getEffectiveLevel())
    # Otherwise each full collection traverses every schema and route, which stalls a request.
    gc.freeze()
    subscriber = asyncio.create_task(run_subscriber())
    yield
    subscriber.cancel()
    await get_redis().aclose()
    await get_engine().dispose()


def create_app() -> FastAPI:
    app = FastAPI(
        title="Hayani API",
        version="1.0.0",
        lifespan=manage_lifespan,
        # The app's hook names derive from these ids: list_postings becomes useListPostingsQuery.
        generate_unique_id_function=lambda route: route.name,
        separate_input_output_schemas=False,
        responses={"4XX": {"model": ErrorResponse}},
        webhooks=event_documentation_router,
        openapi_url=None,
    )
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLogMiddleware)
    register_error_handlers(app)
    # Routes are matched in order, so the most requested router comes first.
    router_modules = import_domain_modules("router")
    for module in sorted(router_modules, key=lambda each: each is not postings_router):
        app.include_router(module.router)
    return app


app = create_app()
