"""Account deletion. Rows with an OwnerId column are removed by its cascading foreign key."""

import hashlib
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from hayani.applications.account_cleanup import announce_erased_applications
from hayani.auth.models import DeviceSession
from hayani.auth.revocations import queue_revocations
from hayani.auth.schemas import RevocationResponse
from hayani.auth.service import lock_identities
from hayani.auth.sessions import revoke_sessions
from hayani.clinics.account_cleanup import close_recruiter_clinic
from hayani.community.account_cleanup import remove_user_activity
from hayani.media.models import MediaFile, MediaPurpose
from hayani.media.service import delete_media
from hayani.notifications.mail_queue import queue_deletion_receipt
from hayani.users.models import DeletedAccount, User


def hash_user_id(user_id: UUID) -> str:
    return hashlib.sha256(user_id.bytes).hexdigest()


async def is_account_deleted(session: AsyncSession, user_id: UUID) -> bool:
    return await session.get(DeletedAccount, hash_user_id(user_id)) is not None


async def delete_account(
    session: AsyncSession, user: User, *, delete_content: bool
) -> RevocationResponse:
    """Erase user and their files. Posts and comments remain anonymous unless delete_content."""
    # The lock also blocks a concurrent upload, whose file would otherwise remain without an owner.
    identities = await lock_identities(session, user.id)
    if user.is_onboarded:
        await queue_deletion_receipt(session, user)
    await close_recruiter_clinic(session, user.id)
    await announce_erased_applications(session, user.id)
    await remove_user_activity(session, user.id, delete_content=delete_content)
    await revoke_sessions(session, DeviceSession.user_id == user.id)
    session.add(DeletedAccount(user_id_hash=hash_user_id(user.id)))

    # Media rows go last, because rows that cascade from the user refer to them.
    media_keys = await session.scalars(
        select(MediaFile.key).where(
            MediaFile.owner_id == user.id, MediaFile.purpose != MediaPurpose.COVER
        )
    )
    await session.execute(delete(User).where(User.id == user.id))
    await delete_media(session, MediaFile.key.in_(media_keys.all()))
    return queue_revocations(session, identities.values())
