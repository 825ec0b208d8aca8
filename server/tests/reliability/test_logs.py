import json
import logging
from unittest.mock import AsyncMock

import httpx2

from hayani.character import service as character_service
from hayani.core.log_configuration import build_formatter
from hayani.core.task_queue import celery_app
from hayani.main import app
from tests.support.clients import open_socket
from tests.support.users import build_access_token, build_auth_headers, create_user


async def read_log_entries(api, client):
    # A request is logged before the next one on its connection is served.
    await client.get("/health/live")
    # uvicorn writes two plain lines before the application configures logging.
    return [json.loads(line) for line in api.log_path.read_text().splitlines()[2:]]


async def test_request_is_logged_with_the_id_of_its_response(api, admin_client):
    request_id = (await admin_client.get("/postings")).headers["X-Request-ID"]

    entries = await read_log_entries(api, admin_client)

    [entry] = (each for each in entries if each.get("request_id") == request_id)
    assert (entry["operation"], entry["status"]) == ("list_postings", 200)


async def test_response_to_an_unhandled_exception_has_a_request_id(database, monkeypatch):
    monkeypatch.setattr(character_service, "get_character", AsyncMock(side_effect=RuntimeError))
    transport = httpx2.ASGITransport(app, raise_app_exceptions=False)

    async with httpx2.AsyncClient(transport=transport, base_url="http://api.test") as client:
        response = await client.get("/character", headers=build_auth_headers(await create_user()))

    assert (response.status_code, len(response.headers["X-Request-ID"])) == (500, 32)


async def test_search_text_is_not_logged(api, admin_client):
    await admin_client.get("/postings?search=confidential")

    assert "confidential" not in str(await read_log_entries(api, admin_client))


async def test_websocket_is_logged_without_its_token_or_client_address(api, admin_client):
    async with open_socket(api, build_access_token(await create_user())):
        events = [entry["event"] for entry in await read_log_entries(api, admin_client)]

    assert [event for event in events if "/ws" in event] == ['"WebSocket /ws" [accepted]']


def test_failed_task_is_logged_without_the_exception_message(caplog):
    personal_data = "010-0123-4567"

    @celery_app.task
    def raise_error():
        raise ValueError(personal_data)

    with caplog.at_level(logging.ERROR):
        raise_error.apply()

    [log_line] = map(build_formatter().format, caplog.records)
    assert json.loads(log_line)["exception"] == "ValueError"
    assert personal_data not in log_line
