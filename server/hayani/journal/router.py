from fastapi import APIRouter

from hayani.auth.dependencies import CurrentUser
from hayani.core.database import DatabaseSession
from hayani.journal import service
from hayani.journal.schemas import JournalSyncRequest, JournalSyncResponse

router = APIRouter(prefix="/journal", tags=["journal"])


@router.post("/sync")
async def sync_journal(
    request: JournalSyncRequest, user: CurrentUser, session: DatabaseSession
) -> JournalSyncResponse:
    """Apply mutations in order, then list the entries and goals changed after sinceRevision."""
    return await service.sync_journal(session, request, user_id=user.id)
