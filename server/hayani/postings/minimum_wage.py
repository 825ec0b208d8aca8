"""Korea's minimum wage, as published by the Minimum Wage Commission (minimumwage.go.kr)."""

from hayani.postings.pay import PayType, calculate_monthly_paid_hours

HOURLY_MINIMUM_WAGES_BY_YEAR = {2025: 10_030, 2026: 10_320, 2027: 10_700}


def get_hourly_minimum_wage(year: int) -> int:
    """Return the rate of year, or the last known rate if year is not in the table yet."""
    known_year = max(each for each in HOURLY_MINIMUM_WAGES_BY_YEAR if each <= year)
    return HOURLY_MINIMUM_WAGES_BY_YEAR[known_year]


def calculate_minimum_pay(pay_type: PayType, weekly_hours: float, year: int) -> int:
    """Return the lowest legal gross pay in KRW per hour, month or year, by pay_type."""
    hourly_wage = get_hourly_minimum_wage(year)
    monthly_wage = hourly_wage * calculate_monthly_paid_hours(weekly_hours)
    match pay_type:
        case PayType.HOURLY:
            return hourly_wage
        case PayType.MONTHLY:
            return monthly_wage
        case PayType.ANNUAL:
            return monthly_wage * 12
