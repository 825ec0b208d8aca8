"""The current time and Korea Standard Time calendar dates."""

from datetime import UTC, date, datetime, timedelta, timezone

KST = timezone(timedelta(hours=9), "KST")


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_kst_date(instant: datetime | None = None) -> date:
    """Return the KST calendar date of instant, which defaults to the current time."""
    return (instant or get_current_time()).astimezone(KST).date()
