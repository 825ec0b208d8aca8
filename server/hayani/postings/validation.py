"""Rules of a posting that span fields or depend on the date."""

from collections.abc import Iterator
from datetime import date, datetime, timedelta

from hayani.core.clock import get_kst_date
from hayani.core.errors import FieldError, InvalidInputError
from hayani.postings.management_schemas import PostingRequest
from hayani.postings.minimum_wage import calculate_minimum_pay
from hayani.postings.pay import PayType

MAX_OPEN_DAYS = 90
# A higher amount indicates a typing error or the wrong payType.
MAX_PAY_BY_TYPE = {
    PayType.HOURLY: 200_000,
    PayType.MONTHLY: 20_000_000,
    PayType.ANNUAL: 240_000_000,
}

# Pairs of a field path and its error.
Violations = Iterator[tuple[str, FieldError]]


def find_pay_violations(request: PostingRequest, today: date) -> Violations:
    minimum_pay = calculate_minimum_pay(request.pay_type, request.weekly_hours, today.year)
    maximum_pay = MAX_PAY_BY_TYPE[request.pay_type]
    excessive_pay_error = FieldError(code="above_maximum_pay", context={"maximum": maximum_pay})
    if request.pay_min < minimum_pay:
        yield "payMin", FieldError(code="below_minimum_wage", context={"minimum": minimum_pay})
    if request.pay_min > maximum_pay:
        yield "payMin", excessive_pay_error
    elif request.pay_max > maximum_pay:
        yield "payMax", excessive_pay_error
    elif request.pay_max < request.pay_min:
        yield "payMax", FieldError(code="below_starting_pay")


def find_schedule_violations(request: PostingRequest, today: date) -> Violations:
    shift = datetime.combine(today, request.end_time) - datetime.combine(today, request.start_time)
    scheduled_hours = round(shift / timedelta(hours=1) * len(request.work_days), 1)
    if request.end_time <= request.start_time:
        yield "endTime", FieldError(code="end_time_not_after_start")
    elif request.weekly_hours > scheduled_hours:
        yield "weeklyHours", FieldError(code="above_schedule", context={"hours": scheduled_hours})


def find_deadline_violations(request: PostingRequest, today: date) -> Violations:
    if not 0 <= (request.closes_on - today).days <= MAX_OPEN_DAYS:
        yield "closesOn", FieldError(code="deadline_out_of_range", context={"days": MAX_OPEN_DAYS})


def validate_posting(request: PostingRequest) -> None:
    """Raise one error that names every invalid field."""
    today = get_kst_date()
    violations = [
        *find_schedule_violations(request, today),
        *find_pay_violations(request, today),
        *find_deadline_violations(request, today),
    ]
    if violations:
        message = "; ".join(f"{path}: {error}" for path, error in violations)
        raise InvalidInputError(message, fields=dict(violations))
