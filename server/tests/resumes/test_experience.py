from datetime import UTC, datetime

import pytest
import time_machine

from hayani.resumes.experience import count_experience_months, parse_period
from tests.support.users import build_auth_headers, create_user


@pytest.mark.parametrize(
    ("periods", "month_count"),
    [
        (["2020-03/2022-02"], 24),
        (["2022-03/2022-03"], 1),
        (["2019/2021"], 24),
        (["2020-01/2020-12", "2020-07/2021-06"], 18),
        (["2020-01/2020-06", "2021-01/2021-06"], 12),
        (["2099-01/now"], 0),
    ],
)
def test_distinct_months_are_counted(periods, month_count):
    assert count_experience_months(map(parse_period, periods)) == month_count


@pytest.mark.parametrize(("utc_hour", "month_count"), [(14, 57), (15, 58)])
def test_a_current_job_counts_months_completed_in_kst(utc_hour, month_count):
    with time_machine.travel(datetime(2026, 12, 31, utc_hour, tzinfo=UTC)):
        assert count_experience_months([parse_period("2022-03/now")]) == month_count


@pytest.mark.parametrize(("start", "end"), [("2020-03", None), (None, "2020-03")])
def test_a_past_job_with_one_date_counts_nothing(start, end):
    assert count_experience_months([{"start": start, "end": end, "isCurrent": False}]) == 0


async def get_experience_length(client, periods):
    headers = build_auth_headers(await create_user())
    return await client.get(
        "/resume/experience-length", params={"periods": periods}, headers=headers
    )


async def test_the_length_of_unsaved_periods_is_returned(client):
    response = await get_experience_length(client, ["2020-03/2022-02", "2023-01/2023-02"])

    assert response.json() == {"monthCount": 26}


async def test_a_malformed_period_is_refused(client):
    assert (await get_experience_length(client, ["2020-03"])).status_code == 422
