"""Converts each kind of exception to the API's single error shape."""

import logging

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from psycopg.errors import ForeignKeyViolation
from sqlalchemy.exc import IntegrityError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.orm.exc import StaleDataError
from starlette.exceptions import HTTPException
from structlog.contextvars import get_contextvars

from hayani.core.errors import (
    ApiError,
    ErrorResponse,
    FieldError,
    InvalidInputError,
    NotFoundError,
    PayloadTooLargeError,
    ServiceUnavailableError,
)

CODES_BY_HTTP_STATUS = {404: NotFoundError.code, 413: PayloadTooLargeError.code}

logger = logging.getLogger(__name__)


def build_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=str(error), fields=error.fields)
    return JSONResponse(body.model_dump(exclude_none=True), error.status_code, error.headers)


def convert_validation_error(error: RequestValidationError) -> InvalidInputError:
    fields = {}
    messages = []
    for detail in error.errors():
        # The first element of loc is the request part: body, query or path.
        path = ".".join(map(str, detail["loc"][1:])) or detail["loc"][0]
        context = {
            name: value
            for name, value in detail.get("ctx", {}).items()
            if isinstance(value, str | int | float)
        }
        fields[path] = FieldError(code=detail["type"], context=context or None)
        messages.append(f"{path}: {detail['msg']}")
    return InvalidInputError("; ".join(messages), fields=fields)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        return build_error_response(convert_validation_error(error))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        code = CODES_BY_HTTP_STATUS.get(error.status_code, "bad_request")
        body = {"code": code, "message": error.detail}
        return JSONResponse(body, error.status_code, error.headers)

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_outage(_: Request, error: Exception) -> JSONResponse:
        logger.error("Database operation failed: %s", error)
        return build_error_response(ServiceUnavailableError("The database is unavailable"))

    @app.exception_handler(IntegrityError)
    @app.exception_handler(StaleDataError)
    async def handle_concurrent_deletion(_: Request, error: Exception) -> JSONResponse:
        if isinstance(error, IntegrityError) and not isinstance(error.orig, ForeignKeyViolation):
            raise error
        message = "A row that the request refers to was deleted by a concurrent request"
        logger.warning(message, exc_info=error)
        return build_error_response(NotFoundError(message))

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, __: Exception) -> JSONResponse:
        # This handler runs outside RequestLogMiddleware, which sets the header on other responses.
        headers = {"X-Request-ID": get_contextvars().get("request_id", "")}
        body = {"code": "internal_error", "message": "Unhandled exception"}
        return JSONResponse(body, 500, headers)
