import asyncio
from datetime import UTC, date, datetime

import pytest
import time_machine

from hayani.core.database import open_transaction
from hayani.quizzes.missed_topics import MISSED_TOPIC_COUNTS, build_missed_topic_parameters
from hayani.quizzes.models import Quiz, QuizAnswer
from hayani.quizzes.streaks import get_streak
from hayani.quizzes.tasks import publish_daily_quiz
from tests.support.database import fetch_rows
from tests.support.quizzes import (
    CORRECT_INDEX,
    INCORRECT_INDEX,
    QUESTION_BODY,
    create_attempt,
    create_questions,
    create_quiz,
)
from tests.support.users import create_user, sign_in_client


@pytest.fixture(autouse=True)
async def learner(client):
    return sign_in_client(client, await create_user())


@pytest.fixture
async def questions(database):
    return await create_questions()


async def get_daily_quiz(client):
    return (await client.get("/quizzes/today")).json()


async def get_question_ids(client):
    return {question["id"] for question in (await get_daily_quiz(client))["quiz"]["questions"]}


async def post_answer(client, quiz, question, selected_index):
    body = {"questionId": str(question.id), "selectedIndex": selected_index}
    return await client.post(f"/quizzes/{quiz.id}/answers", json=body)


async def test_beat_task_publishes_once_for_the_kst_date(questions):
    with time_machine.travel(datetime(2027, 1, 9, 15, 0, tzinfo=UTC), tick=False):
        await publish_daily_quiz()
        await publish_daily_quiz()

    assert [quiz.date for quiz in await fetch_rows(Quiz)] == [date(2027, 1, 10)]


async def test_concurrent_first_requests_publish_one_quiz_without_beat(client, questions):
    results = await asyncio.gather(*(get_question_ids(client) for _ in range(8)))

    assert results == [{str(question.id) for question in questions}] * 8


async def test_drafts_do_not_fill_a_quiz(client):
    await create_questions(4)
    await create_questions(1, isPublished=False)

    assert (await get_daily_quiz(client))["quiz"] is None


async def test_draw_takes_unused_then_least_recently_used_questions(client, questions):
    unused_questions, older_questions = await create_questions(2), await create_questions(3)
    await create_quiz(questions, days_ago=1)
    await create_quiz(older_questions, days_ago=9)

    expected_ids = {str(question.id) for question in unused_questions + older_questions}
    assert await get_question_ids(client) == expected_ids


async def test_draw_prefers_different_topics(client):
    await create_questions(20)
    for topic in ["anatomy", "claims", "radiology", "surgery"]:
        await create_questions(1, topic=topic)

    quiz = (await get_daily_quiz(client))["quiz"]

    assert len({question["topic"] for question in quiz["questions"]}) == 5


async def test_key_and_explanation_are_absent_before_an_answer(client, questions):
    question = (await get_daily_quiz(client))["quiz"]["questions"][0]

    assert question.keys() == {"id", "text", "topic", "options", "result"}
    assert question["result"] is None


async def test_answer_reveals_only_its_own_key(client, questions):
    response = await post_answer(client, await create_quiz(questions), questions[0], 1)

    expected_result = {
        "selectedIndex": 1,
        "answerIndex": CORRECT_INDEX,
        "isCorrect": False,
        "explanation": QUESTION_BODY["explanation"],
    }
    results = [question["result"] for question in response.json()["quiz"]["questions"]]
    assert results == [expected_result, None, None, None, None]


async def test_another_users_answer_is_not_returned(client, questions):
    await create_attempt(await create_user(), questions, selected_index=INCORRECT_INDEX)

    daily_quiz = await get_daily_quiz(client)

    assert (daily_quiz["quiz"]["attempt"], daily_quiz["missedCount"]) == (None, 0)


async def test_concurrent_different_answers_store_one(client, questions):
    quiz = await create_quiz(questions)

    responses = await asyncio.gather(
        *(post_answer(client, quiz, questions[0], index) for index in range(4))
    )

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]
    assert len(await fetch_rows(QuizAnswer)) == 1


async def test_identical_retry_returns_the_stored_attempt(client, learner, questions):
    quiz = await create_attempt(learner, questions)

    response = await post_answer(client, quiz, questions[0], CORRECT_INDEX)

    attempt = response.json()["quiz"]["attempt"]
    assert (attempt["answers"], attempt["score"]) == ([CORRECT_INDEX], 1)


@pytest.mark.parametrize("days_ago", [1, -1])
async def test_quiz_of_another_date_refuses_answers(client, questions, days_ago):
    response = await post_answer(client, await create_quiz(questions, days_ago), questions[0], 0)

    assert response.json()["code"] == "quiz_expired"


async def test_question_outside_the_quiz_refuses_answers(client, questions):
    [other_question] = await create_questions(1)

    response = await post_answer(client, await create_quiz(questions), other_question, 0)

    assert response.json()["code"] == "quiz_expired"


@pytest.mark.parametrize(
    ("attempt_days_ago", "expected_day_count"),
    [([], 0), ([0], 1), ([1, 2], 2), ([0, 1, 3], 2), ([2, 3], 0)],
)
async def test_streak_counts_consecutive_dates(
    client, learner, questions, attempt_days_ago, expected_day_count
):
    for days_ago in attempt_days_ago:
        await create_attempt(learner, questions, days_ago)

    assert (await get_daily_quiz(client))["streak"]["dayCount"] == expected_day_count


async def test_week_dates_start_on_monday(learner, questions):
    tuesday = datetime(2027, 1, 12, 3, tzinfo=UTC)
    with time_machine.travel(tuesday, tick=False):
        for days_ago in range(3):
            await create_attempt(learner, questions, days_ago)

    async with open_transaction() as session:
        streak = await get_streak(session, learner.id, tuesday.date())

    assert streak.week_dates == [date(2027, 1, 11), date(2027, 1, 12)]


@pytest.mark.parametrize(("later_index", "expected_count"), [(CORRECT_INDEX, 0), (0, 1)])
async def test_latest_answer_decides_whether_a_question_is_missed(
    client, learner, questions, later_index, expected_count
):
    await create_attempt(learner, questions, days_ago=30, selected_index=INCORRECT_INDEX)
    await create_attempt(learner, questions, selected_index=later_index)

    response = await client.get("/quizzes/missed-questions")

    assert len(response.json()["items"]) == expected_count
    assert (await get_daily_quiz(client))["missedCount"] == expected_count


async def test_missed_topics_count_incorrect_answers_of_seven_days(learner, questions):
    await create_attempt(learner, await create_questions(topic="claims"), days_ago=1)
    for days_ago in [0, 6, 7]:
        await create_attempt(learner, questions, days_ago, INCORRECT_INDEX)

    async with open_transaction() as session:
        rows = await session.execute(MISSED_TOPIC_COUNTS, build_missed_topic_parameters(learner.id))

    assert dict(rows.all()) == {"periodontics": 2}
