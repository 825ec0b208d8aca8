import asyncio
import json

import httpx2
from websockets.asyncio.client import connect

from hayani.main import app

RESPONSE_TIMEOUT_SECONDS = 60


def create_api_client():
    """Return a client of the API in this process."""
    return httpx2.AsyncClient(transport=httpx2.ASGITransport(app), base_url="http://api.test")


def create_process_client(api_process):
    return httpx2.AsyncClient(
        base_url=api_process.url, timeout=RESPONSE_TIMEOUT_SECONDS, trust_env=False
    )


def open_socket(api_process, token):
    url = api_process.build_socket_url(token)
    return connect(url, open_timeout=RESPONSE_TIMEOUT_SECONDS, proxy=None)


async def receive_event(socket):
    return json.loads(await asyncio.wait_for(socket.recv(), RESPONSE_TIMEOUT_SECONDS))
