"""Errors that the API returns as {code, message, fields}. The app localises each code."""

from hayani.core.schemas import ApiModel


class FieldError(ApiModel):
    code: str
    # Values that the localised message interpolates, such as max_length.
    context: dict[str, str | int | float] | None = None


class ErrorResponse(ApiModel):
    code: str
    message: str
    # Keyed by the dotted camelCase path of the field, such as experiences.0.start.
    fields: dict[str, FieldError] | None = None


class ApiError(Exception):
    status_code: int
    code: str

    def __init__(
        self,
        message: str,
        *,
        fields: dict[str, FieldError] | None = None,
        headers: dict[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.fields = fields
        self.headers = headers


class UnauthenticatedError(ApiError):
    status_code = 401
    code = "unauthenticated"


class ForbiddenError(ApiError):
    status_code = 403
    code = "forbidden"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"


class ConflictError(ApiError):
    status_code = 409
    code = "conflict"


class PayloadTooLargeError(ApiError):
    status_code = 413
    code = "payload_too_large"


class InvalidInputError(ApiError):
    status_code = 422
    code = "validation_failed"


class InvalidFieldError(InvalidInputError):
    """One field breaks a rule that its schema cannot express."""

    def __init__(self, path: str, code: str, **context: str | int | float) -> None:
        super().__init__(
            f"{path}: {code} {context or ''}".strip(),
            fields={path: FieldError(code=code, context=context or None)},
        )


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = "service_unavailable"
