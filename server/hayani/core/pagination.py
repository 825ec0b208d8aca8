"""Keyset pagination with opaque cursors."""

import base64
from collections.abc import Sequence
from functools import cache
from typing import Annotated, Any, Generic, TypeVar

from pydantic import Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Select, literal, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from hayani.core.errors import InvalidFieldError
from hayani.core.schemas import ApiModel, RequestModel

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100

# A cursor is client input, so its values must fit the PostgreSQL types that they are bound to.
CURSOR_VALUE_CONSTRAINTS: dict[type, Any] = {
    int: Annotated[int, Field(ge=-(2**31), lt=2**31)],
    float: Annotated[float, Field(allow_inf_nan=False)],
    str: Annotated[str, Field(pattern=r"^[^\x00]*$")],
}

ItemT = TypeVar("ItemT")


class PageQuery(RequestModel):
    cursor: str | None = Field(default=None, max_length=2000)
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def encode_cursor(sort_values: Sequence[object]) -> str:
    return base64.urlsafe_b64encode(to_json(list(sort_values))).decode()


@cache
def build_cursor_adapter(value_types: tuple[type, ...]) -> TypeAdapter[tuple[Any, ...]]:
    constrained_types = tuple(CURSOR_VALUE_CONSTRAINTS.get(each, each) for each in value_types)
    return TypeAdapter(tuple[constrained_types])  # type: ignore[valid-type]


def decode_cursor(cursor: str, value_types: tuple[type, ...]) -> tuple[Any, ...]:
    try:
        return build_cursor_adapter(value_types).validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidFieldError("cursor", "invalid_cursor") from error


async def fetch_page(
    session: AsyncSession,
    statement: Select[*tuple[Any, ...]],
    query: PageQuery,
    *,
    sort_keys: Sequence[Any],
    descending: bool = True,
) -> Page[Any]:
    """Return one page of statement, ordered by sort_keys.

    sort_keys are non-null column expressions that are unique together. An item is the selected
    entity if statement selects one, and a tuple of the selected columns otherwise.
    """
    if query.cursor:
        values = decode_cursor(query.cursor, tuple(key.type.python_type for key in sort_keys))
        row_key = tuple_(*sort_keys)
        cursor_key = tuple_(*map(literal, values, [key.type for key in sort_keys]))
        statement = statement.where(row_key < cursor_key if descending else row_key > cursor_key)

    column_count = len(statement.column_descriptions)
    result = await session.execute(
        statement.add_columns(*(key.label(None) for key in sort_keys))
        .order_by(*(key.desc() if descending else key for key in sort_keys))
        .limit(query.limit + 1)
    )
    rows = result.all()
    page_rows = rows[: query.limit]
    has_next_page = len(rows) > query.limit
    return Page(
        items=[row[0] if column_count == 1 else row[:column_count] for row in page_rows],
        next_cursor=encode_cursor(page_rows[-1][column_count:]) if has_next_page else None,
    )
