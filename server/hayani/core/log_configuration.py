"""Writes all logs as JSON lines without personal data."""

import logging
import re
import traceback

import structlog
from structlog.typing import EventDict

QUERY_STRING_PATTERN = re.compile(r"\?[^\s\"]+")


def remove_query_strings(_: object, __: str, entry: EventDict) -> EventDict:
    """uvicorn logs each WebSocket URL, whose query string holds an access token."""
    entry["event"] = QUERY_STRING_PATTERN.sub("", entry["event"])
    return entry


def describe_exception(_: object, __: str, entry: EventDict) -> EventDict:
    """Keep an exception's type and frames. Its message can quote a user's input."""
    if exception_info := entry.pop("exc_info", None):
        exception_type, _value, frames = exception_info
        entry["exception"] = exception_type.__name__
        entry["traceback"] = "".join(traceback.format_tb(frames))
    return entry


def configure_logging(level: str | int) -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processors=[
                structlog.contextvars.merge_contextvars,
                structlog.stdlib.add_log_level,
                structlog.stdlib.add_logger_name,
                structlog.processors.TimeStamper(fmt="iso"),
                remove_query_strings,
                describe_exception,
                structlog.stdlib.ProcessorFormatter.remove_processors_meta,
                structlog.processors.JSONRenderer(),
            ]
        )
    )
    logging.basicConfig(level=level, handlers=[handler], force=True)

    uvicorn_logger = logging.getLogger("uvicorn")
    uvicorn_logger.handlers = [handler]
    # RequestLogMiddleware replaces the access log, which has client addresses and search text.
    logging.getLogger("uvicorn.access").handlers = []
