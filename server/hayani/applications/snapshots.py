from sqlalchemy import ColumnElement, update
from sqlalchemy.ext.asyncio import AsyncSession

from hayani.applications.models import Application
from hayani.postings.models import Posting


async def erase_resume_snapshots(
    session: AsyncSession, posting_condition: ColumnElement[bool]
) -> None:
    """Erase the résumés that were sent to the postings that match posting_condition."""
    await session.execute(
        update(Application)
        .where(
            Application.posting_id == Posting.id,
            Application.resume_snapshot.is_not(None),
            posting_condition,
        )
        .values(resume_snapshot=None)
    )
