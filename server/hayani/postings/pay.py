"""Converts hourly and annual pay to comparable monthly figures."""

from enum import StrEnum, auto

WEEKS_PER_MONTH = 365 / 7 / 12
STANDARD_WEEKLY_HOURS = 40
# From 15 hours a week, a paid weekly holiday adds a fifth of the standard hours worked.
PAID_HOLIDAY_MIN_WEEKLY_HOURS = 15


class PayType(StrEnum):
    MONTHLY = auto()
    HOURLY = auto()
    ANNUAL = auto()


def calculate_monthly_paid_hours(weekly_hours: float) -> int:
    """Return the paid hours of a month, which are 209 for weekly_hours=40."""
    has_paid_holiday = weekly_hours >= PAID_HOLIDAY_MIN_WEEKLY_HOURS
    holiday_hours = min(weekly_hours, STANDARD_WEEKLY_HOURS) / 5 if has_paid_holiday else 0
    return round((weekly_hours + holiday_hours) * WEEKS_PER_MONTH)


def convert_to_monthly_pay(amount: float, pay_type: PayType, weekly_hours: float) -> int:
    match pay_type:
        case PayType.HOURLY:
            return round(amount * calculate_monthly_paid_hours(weekly_hours))
        case PayType.ANNUAL:
            return round(amount / 12)
        case PayType.MONTHLY:
            return round(amount)
