"""The entries and actors of tests/all_routes/access_matrix.toml, and the routes that it covers."""

import tomllib
from pathlib import Path

from fastapi.routing import iter_route_contexts
from sqlalchemy import delete

from dev.mock_providers.credentials import HAYANI_APP, KAKAO_APP_ID
from dev.sample_requests.operations import OPERATIONS, Operation
from dev.sample_requests.values import ABSENT_ID
from hayani.core.clock import get_current_time
from hayani.core.database import open_transaction
from hayani.main import app
from hayani.users.models import User
from tests.support.career import create_clinic, create_seeker_with_resume
from tests.support.users import create_recruiter, create_user

MATRIX = tomllib.loads((Path(__file__).parents[1] / "all_routes/access_matrix.toml").read_text())
LEVELS_BY_ROUTE_NAME = {
    name: level for level, entry in MATRIX["routes"].items() for name in entry["operations"]
}
SERVED_ROUTES = [context.original_route for context in iter_route_contexts(app.routes)]

# The HTTP routes that the app never calls, and that the OpenAPI file therefore omits.
UNDOCUMENTED_SAMPLES = {
    "check_liveness": {},
    "check_readiness": {},
    "render_legal_page": {"path": {"page_name": "terms"}, "query": {"language": "en"}},
    "render_app_link_page": {
        "path": {"resource_name": "posts", "resource_id": ABSENT_ID},
        "query": {"language": "en"},
    },
    "receive_kakao_webhook": {
        "query": {"app_id": KAKAO_APP_ID, "user_id": "seeker", "referrer_type": "ACCOUNT_DELETE"}
    },
    "receive_naver_webhook": {
        "query": {
            "clientId": HAYANI_APP.naver_client_id,
            "encryptUniqueId": "sample",
            "timestamp": 1,
            "signature": "sample",
        }
    },
    "receive_apple_webhook": {"body": {"payload": "sample"}},
}


class UndocumentedOperation(Operation):
    def build_parts(self, samples):
        return {"path": {}, "query": {}} | UNDOCUMENTED_SAMPLES[str(self)]


HTTP_OPERATIONS = OPERATIONS + [
    UndocumentedOperation(method, route.path, {"operationId": route.name})
    for route in SERVED_ROUTES
    if route.name in UNDOCUMENTED_SAMPLES
    for method in sorted(route.methods)
]


def get_allowed_actors(route_name):
    return set(MATRIX["routes"][LEVELS_BY_ROUTE_NAME[route_name]]["allowed_actors"])


async def create_actors():
    """Return the user of each actor except "anonymous", by name."""
    actors = {
        "other_seeker": await create_seeker_with_resume(),
        "unverified_recruiter": await create_recruiter(),
        "other_clinic": await create_recruiter(),
        "suspended_user": await create_user(suspended_at=get_current_time()),
        "deleted_user": await create_user(),
    }
    await create_clinic(actors["unverified_recruiter"], status="pending")
    await create_clinic(actors["other_clinic"])
    async with open_transaction() as session:
        await session.execute(delete(User).filter_by(id=actors["deleted_user"].id))
    return actors
