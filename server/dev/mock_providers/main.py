"""Identity providers that speak the real protocols with generated keys."""

from fastapi import FastAPI

from dev.mock_providers import apple, google, kakao, naver

app = FastAPI(title="Mock identity providers")
for provider_module in (kakao, naver, google, apple):
    app.include_router(provider_module.router)
