"""Writes all logs as JSON lines without personal data."""

import logging
import re
import traceback

import structlog
from structlog.typing import EventDict

CLIENT_ADDRESS_PATTERN = re.compile(r'^\S+ - (?="WebSocket )')
QUERY_STRING_PATTERN = re.compile(r"\?[^\s\"]+")


def remove_client_details(_: object, __: str, entry: EventDict) -> EventDict:
    """uvicorn logs each WebSocket's client address, and its URL with the access token."""
    for pattern in (CLIENT_ADDRESS_PATTERN, QUERY_STRING_PATTERN):
        entry["event"] = pattern.sub("", entry["event"])
    return entry


def describe_exception(_: object, __: str, entry: EventDict) -> EventDict:
    """Keep an exception's type and frames. Its message can quote a user's input."""
    if exception_info := entry.pop("exc_info", None):
        exception_type, exception, frames = exception_info
        # Celery repeats the exception in its log message.
        entry["event"] = entry["event"].replace(repr(exception), exception_type.__name__)
        entry["exception"] = exception_type.__name__
        entry["traceback"] = "".join(traceback.format_tb(frames))
    return entry


def build_formatter() -> logging.Formatter:
    return structlog.stdlib.ProcessorFormatter(
        processors=[
            structlog.contextvars.merge_contextvars,
            structlog.stdlib.add_log_level,
            structlog.stdlib.add_logger_name,
            structlog.processors.TimeStamper(fmt="iso"),
            describe_exception,
            remove_client_details,
            structlog.stdlib.ProcessorFormatter.remove_processors_meta,
            structlog.processors.JSONRenderer(),
        ]
    )


def configure_logging(level: str | int) -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(build_formatter())
    logging.basicConfig(level=level, handlers=[handler], force=True)

    uvicorn_logger = logging.getLogger("uvicorn")
    uvicorn_logger.handlers = [handler]
    # RequestLogMiddleware replaces the access log, which has client addresses and search text.
    logging.getLogger("uvicorn.access").handlers = []
