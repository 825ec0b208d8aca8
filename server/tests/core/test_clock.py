from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

import pytest
import time_machine

from hayani.core.clock import get_kst_date


@pytest.mark.parametrize("host_zone", ["UTC", "Asia/Seoul", "America/Los_Angeles"])
@pytest.mark.parametrize(
    ("instant", "expected_date"),
    [
        (datetime(2027, 1, 9, 14, 59, 59, tzinfo=UTC), date(2027, 1, 9)),
        (datetime(2027, 1, 9, 15, 0, 0, tzinfo=UTC), date(2027, 1, 10)),
    ],
)
def test_date_changes_at_midnight_kst(host_zone, instant, expected_date):
    with time_machine.travel(instant.astimezone(ZoneInfo(host_zone)), tick=False):
        assert get_kst_date() == expected_date
