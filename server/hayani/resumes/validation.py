"""Résumé rules that span several fields."""

from collections.abc import Sequence

from hayani.core.errors import InvalidFieldError
from hayani.resumes.schemas import DatedRow, ResumeRequest

# With experiences.<id> and education.<id>, these are the paths that autoFilled can hold.
FIELD_PATHS = ("name", "phone", "email", "licenceNo", "newGraduate", "skills")


def validate_resume(request: ResumeRequest) -> None:
    validate_row_ids("experiences", request.experiences)
    validate_row_ids("education", request.education)
    validate_auto_filled_paths(request)
    validate_experience_dates(request)


def validate_row_ids(list_name: str, rows: Sequence[DatedRow]) -> None:
    row_ids = [row.id for row in rows]
    for index, row_id in enumerate(row_ids):
        if row_id in row_ids[:index]:
            raise InvalidFieldError(f"{list_name}.{index}.id", "duplicate_id")


def validate_auto_filled_paths(request: ResumeRequest) -> None:
    """Refuse a path without an item, which would block applying with nothing to confirm."""
    item_paths = {
        *FIELD_PATHS,
        *(f"experiences.{row.id}" for row in request.experiences),
        *(f"education.{row.id}" for row in request.education),
    }
    for index, path in enumerate(request.auto_filled):
        if path not in item_paths:
            raise InvalidFieldError(f"autoFilled.{index}", "unknown_path")


def validate_experience_dates(request: ResumeRequest) -> None:
    for index, row in enumerate(request.experiences):
        if row.start is None and f"experiences.{row.id}" not in request.auto_filled:
            raise InvalidFieldError(f"experiences.{index}.start", "missing")
        if row.is_current and row.end is not None:
            raise InvalidFieldError(f"experiences.{index}.end", "current_job_has_end")
