from collections import Counter
from datetime import timedelta

import pytest

from hayani.core.clock import get_kst_date
from hayani.core.database import open_transaction
from hayani.quizzes.models import Question, Quiz
from hayani.quizzes.starter_content import import_content
from hayani.skills.topics import StudyTopic
from tests.support.database import fetch_rows
from tests.support.quizzes import (
    INCORRECT_INDEX,
    QUESTION_BODY,
    create_attempt,
    create_questions,
    create_quiz,
)
from tests.support.users import create_admin, sign_in_client


@pytest.fixture(autouse=True)
async def admin(client):
    return sign_in_client(client, await create_admin())


async def put_question(client, question, **changes):
    return await client.put(f"/admin/questions/{question.id}", json=QUESTION_BODY | changes)


async def put_schedule(client, questions, days_ahead):
    body = {"questionIds": [str(question.id) for question in questions]}
    quiz_date = get_kst_date() + timedelta(days=days_ahead)
    return await client.put(f"/admin/quiz-schedule/{quiz_date}", json=body)


async def test_bank_filters_combine(client):
    await create_questions(1, text="임계 pH는?")
    await create_questions(1, text="임계 pH는?", topic="prevention", isPublished=False)
    await create_questions(1, topic="prevention")
    body = QUESTION_BODY | {"text": "임계 pH는?", "topic": "prevention"}
    created = (await client.post("/admin/questions", json=body)).json()

    response = await client.get("/admin/questions?search=임계&topic=prevention&isPublished=true")

    assert response.json()["items"] == [created]


async def test_duplicate_option_is_reported_on_its_field(client):
    body = QUESTION_BODY | {"options": ["A", "B", " A ", "C"]}

    response = await client.post("/admin/questions", json=body)

    assert response.json()["fields"] == {"options.2": {"code": "duplicate_option"}}


async def test_unanswered_question_can_be_reworded(client):
    questions = await create_questions()
    await create_quiz(questions)

    assert (await put_question(client, questions[0], text="Reworded")).json()["text"] == "Reworded"


@pytest.mark.parametrize("changes", [{"text": "Reworded"}, {"options": ["A", "B", "C", "D"]}])
async def test_answered_question_is_frozen(client, admin, changes):
    questions = await create_questions()
    await create_attempt(admin, questions)

    assert (await put_question(client, questions[0], **changes)).json()["code"] == "question_frozen"


async def test_corrected_key_rescores_the_attempt(client, admin):
    questions = await create_questions()
    await create_attempt(admin, questions, selected_index=INCORRECT_INDEX)

    await put_question(client, questions[0], answerIndex=INCORRECT_INDEX)

    daily_quiz = (await client.get("/quizzes/today")).json()
    assert (daily_quiz["quiz"]["attempt"]["score"], daily_quiz["missedCount"]) == (1, 0)


async def test_scheduled_question_cannot_be_unpublished(client):
    questions = await create_questions()
    await put_schedule(client, questions, days_ahead=3)

    response = await put_question(client, questions[0], isPublished=False)

    assert response.json()["code"] == "question_scheduled"


@pytest.mark.parametrize(("question_index", "expected_status"), [(0, 409), (5, 204)])
async def test_only_an_unused_question_can_be_deleted(client, question_index, expected_status):
    questions = await create_questions(6)
    await create_quiz(questions[:5])

    response = await client.delete(f"/admin/questions/{questions[question_index].id}")

    assert response.status_code == expected_status


async def test_schedule_replaces_an_unanswered_quiz_in_the_given_order(client):
    questions = await create_questions(7)
    await create_quiz(questions[:5])
    chosen_questions = questions[::-1][:5]

    await put_schedule(client, chosen_questions, days_ahead=0)

    quiz = (await client.get("/quizzes/today")).json()["quiz"]
    assert [each["id"] for each in quiz["questions"]] == [str(each.id) for each in chosen_questions]


@pytest.mark.parametrize("days_ahead", [-1, 0])
async def test_past_or_answered_date_cannot_be_scheduled(client, admin, days_ahead):
    await create_attempt(admin, await create_questions())

    response = await put_schedule(client, await create_questions(), days_ahead)

    assert response.json()["code"] == "quiz_locked"


async def test_scheduling_a_draft_leaves_no_quiz(client):
    response = await put_schedule(client, await create_questions(isPublished=False), days_ahead=1)

    assert response.json()["code"] == "question_unavailable"
    assert await fetch_rows(Quiz) == []


async def test_unscheduling_deletes_the_quiz(client):
    quiz = await create_quiz(await create_questions(), days_ago=-2)

    await client.delete(f"/admin/quiz-schedule/{quiz.date}")

    assert await fetch_rows(Quiz) == []


async def test_stock_counts_scheduled_days_and_unused_published_questions(client):
    await create_quiz(await create_questions())
    await put_schedule(client, await create_questions(), days_ahead=2)
    await create_questions(14)
    await create_questions(5, isPublished=False)

    schedule = (await client.get("/admin/quiz-schedule")).json()

    assert (schedule["unusedCount"], schedule["stockDayCount"]) == (14, 3)


@pytest.mark.parametrize("locale", ["en", "ko"])
@pytest.mark.parametrize(
    ("column_name", "expected_counts"),
    [("answer_index", dict.fromkeys(range(4), 39)), ("topic", dict.fromkeys(StudyTopic, 12))],
)
async def test_starter_bank_is_evenly_distributed(locale, column_name, expected_counts):
    async with open_transaction() as session:
        await import_content(session, locale=locale, publish=True)

    questions = await fetch_rows(Question, is_published=True)
    assert Counter(getattr(each, column_name) for each in questions) == expected_counts


async def test_repeated_starter_import_adds_and_publishes_nothing():
    async with open_transaction() as session:
        await import_content(session, locale="ko", publish=False)
        added_count = await import_content(session, locale="en", publish=True)

    assert (added_count, await fetch_rows(Question, is_published=True)) == (0, [])
