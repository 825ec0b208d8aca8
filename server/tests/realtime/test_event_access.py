"""Opens a WebSocket as each actor of access_matrix.toml, then causes every type of event."""

from collections import defaultdict
from contextlib import AsyncExitStack, suppress

import pytest
from pydantic import TypeAdapter
from websockets.exceptions import ConnectionClosed

from dev.processes import run_api_process
from hayani.realtime.schemas import RealtimeEvent
from tests.support.access_matrix import MATRIX, create_actors, get_allowed_actors
from tests.support.career import (
    create_clinic,
    create_posting,
    create_seeker_with_resume,
    submit_application,
)
from tests.support.clients import (
    create_process_client,
    open_socket,
    receive_event,
)
from tests.support.community import create_comment, create_post
from tests.support.database import clear_stored_data
from tests.support.users import build_access_token, build_auth_headers, create_recruiter

EVENT_TYPES = list(TypeAdapter(RealtimeEvent).json_schema()["discriminator"]["mapping"])
LAST_EVENT_TYPE = "post.hidden"


async def cause_every_event(client, seeker, recruiter):
    posting = await create_posting(await create_clinic(recruiter))
    application = (await submit_application(client, seeker, posting)).json()
    await client.get(f"/applicants/{application['id']}", headers=build_auth_headers(recruiter))
    post = await create_post(seeker)
    await create_comment(client, seeker, post)
    await client.delete(f"/posts/{post.id}", headers=build_auth_headers(seeker))


async def receive_event_types(socket):
    event_types = set()
    with suppress(ConnectionClosed):
        while LAST_EVENT_TYPE not in event_types:
            event_types.add((await receive_event(socket))["type"])
    return event_types


@pytest.fixture(scope="module")
async def recipients_by_event_type(migrated_database):
    await clear_stored_data()
    parties = {"seeker": await create_seeker_with_resume(), "recruiter": await create_recruiter()}
    users = await create_actors() | parties
    tokens = {name: build_access_token(user) for name, user in users.items()} | {"anonymous": ""}
    recipients = defaultdict(set)
    async with (
        run_api_process() as api,
        create_process_client(api) as client,
        AsyncExitStack() as stack,
    ):
        sockets = {
            actor: await stack.enter_async_context(open_socket(api, token))
            for actor, token in tokens.items()
        }
        await cause_every_event(client, **parties)
        for actor, socket in sockets.items():
            for event_type in await receive_event_types(socket):
                recipients[event_type].add(actor)
    return recipients


def test_only_the_listed_actors_are_served(recipients_by_event_type):
    served_actors = set().union(*recipients_by_event_type.values())

    assert served_actors - {"seeker", "recruiter"} == get_allowed_actors("stream_events")


@pytest.mark.parametrize("event_type", EVENT_TYPES)
def test_only_the_listed_actors_receive_an_event(recipients_by_event_type, event_type):
    assert recipients_by_event_type[event_type] == set(MATRIX["event_recipients"][event_type])
