from uuid import UUID

from fastapi import APIRouter, Depends

from hayani.core.database import DatabaseSession
from hayani.core.rate_limits import enforce_address_rate_limit
from hayani.users import deletion
from hayani.users.schemas import DeletionStatus

router = APIRouter(dependencies=[Depends(enforce_address_rate_limit)])


@router.get("/users/{user_id}/deletion")
async def get_deletion_status(user_id: UUID, session: DatabaseSession) -> DeletionStatus:
    """Public, because a device that holds a deleted account's data has no session for it."""
    return DeletionStatus(is_deleted=await deletion.is_account_deleted(session, user_id))
