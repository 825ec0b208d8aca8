"""Gives each request an id, which its log lines and its X-Request-ID header carry."""

import logging
import time
from uuid import uuid4

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.contextvars import bind_contextvars, clear_contextvars

logger = logging.getLogger(__name__)


class RequestLogMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = uuid4().hex
        start_time = time.perf_counter()
        status = 500
        clear_contextvars()
        bind_contextvars(request_id=request_id)

        async def send_with_request_id(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                MutableHeaders(scope=message)["X-Request-ID"] = request_id
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        finally:
            bind_contextvars(
                # The operation's name stands in for the path, which holds ids.
                operation=getattr(scope.get("endpoint"), "__name__", None),
                status=status,
                duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
            )
            logger.info("Request finished")
