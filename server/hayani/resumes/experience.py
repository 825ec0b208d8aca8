"""The total length of employment on a résumé."""

from collections.abc import Iterable

from hayani.core.clock import get_kst_date
from hayani.core.orm import JsonObject

# A year-only date is read as mid-year, so 2019 to 2021 counts as 24 months.
DEFAULT_START_MONTH = 7
DEFAULT_END_MONTH = 6


def get_month_index(year_month: str, *, default_month: int) -> int:
    year, _, month = year_month.partition("-")
    return int(year) * 12 + int(month or default_month)


def list_month_indexes(experience: JsonObject) -> range:
    if not experience["start"]:
        return range(0)
    start_index = get_month_index(experience["start"], default_month=DEFAULT_START_MONTH)
    if experience["isCurrent"]:
        today = get_kst_date()
        return range(start_index, today.year * 12 + today.month)
    if not experience["end"]:
        return range(0)
    end_index = get_month_index(experience["end"], default_month=DEFAULT_END_MONTH)
    return range(start_index, end_index + 1)


def count_experience_months(experiences: Iterable[JsonObject]) -> int:
    """Count the distinct months of experiences, the stored rows of a résumé or a snapshot.

    A job's end month counts; the current month does not. A past job without an end counts as 0.
    """
    return len({index for experience in experiences for index in list_month_indexes(experience)})


def parse_period(period: str) -> JsonObject:
    """Convert a Period string to the date fields of an experience."""
    start, end = period.split("/")
    is_current = end == "now"
    return {"start": start, "end": None if is_current else end, "isCurrent": is_current}
