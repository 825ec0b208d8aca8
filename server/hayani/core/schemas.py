"""Base classes of request and response schemas."""

import unicodedata
from typing import Annotated, Any

from pydantic import BaseModel, ConfigDict, StringConstraints, field_validator
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

# The id of a row that the app creates.
ClientId = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]{1,40}$")]
# A retry of a request repeats its key.
IdempotencyKey = Annotated[str, StringConstraints(min_length=1, max_length=64)]


class ApiModel(BaseModel):
    """A schema with camelCase JSON names that can be built from an ORM object."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        from_attributes=True,
        serialize_by_alias=True,
        validate_by_name=True,
    )


def normalize_text(value: Any) -> Any:
    """Convert a string, or each string of a list, to NFC. PostgreSQL cannot store NUL."""
    if isinstance(value, list):
        return [normalize_text(item) if isinstance(item, str) else item for item in value]
    if not isinstance(value, str):
        return value
    if "\x00" in value:
        raise PydanticCustomError("invalid_character", "String must not contain U+0000")
    return unicodedata.normalize("NFC", value)


class RequestModel(ApiModel):
    """A body or query schema. Its text is trimmed and normalised, and its numbers are finite."""

    model_config = ConfigDict(str_strip_whitespace=True, allow_inf_nan=False)

    _normalize_text = field_validator("*", mode="before")(normalize_text)
