"""Identity providers that speak the real protocols with generated keys."""

from fastapi import FastAPI

from dev.mock_providers import google

app = FastAPI(title="Mock identity providers")
app.include_router(google.router)
