"""Keeps query strings, which hold WebSocket tokens and search text, out of uvicorn's logs."""

import logging
import re

QUERY_STRING_PATTERN = re.compile(r"\?\S*")


def redact_query_strings(record: logging.LogRecord) -> bool:
    if isinstance(record.args, tuple):
        record.args = tuple(
            QUERY_STRING_PATTERN.sub("", argument) if isinstance(argument, str) else argument
            for argument in record.args
        )
    return True


def install_log_redaction() -> None:
    # uvicorn logs WebSocket URLs on uvicorn.error, not on uvicorn.access.
    for logger_name in ("uvicorn.access", "uvicorn.error"):
        logging.getLogger(logger_name).addFilter(redact_query_strings)
