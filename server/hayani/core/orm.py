"""The declarative base, column types and conditions that all domains share."""

from datetime import datetime
from enum import StrEnum
from typing import Annotated, Any, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import (
    ColumnElement,
    DateTime,
    Double,
    Enum,
    ForeignKey,
    MetaData,
    Text,
    any_,
    bindparam,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import DeclarativeBase, InstrumentedAttribute, mapped_column

from hayani.core.clock import get_current_time

JsonObject = dict[str, Any]

UuidPrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
CreatedAt = Annotated[datetime, mapped_column(default=get_current_time)]
UpdatedAt = Annotated[datetime, mapped_column(default=get_current_time, onupdate=get_current_time)]
# The row is deleted with the user's account.
OwnerId = Annotated[UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]
# The row outlives the user's account.
OptionalUserId = Annotated[UUID | None, mapped_column(ForeignKey("users.id", ondelete="SET NULL"))]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text(),
        float: Double(),
        datetime: DateTime(timezone=True),
        list[str]: ARRAY(Text()),
        JsonObject: JSONB(none_as_null=True),
        list[JsonObject]: JSONB(none_as_null=True),
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=40,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


def build_membership_condition(
    column: ColumnElement[Any] | InstrumentedAttribute[Any], parameter_name: str
) -> ColumnElement[bool]:
    """Match column against a list parameter. Unlike IN, the SQL is the same for every length."""
    return column == any_(bindparam(parameter_name, type_=ARRAY(column.type)))
