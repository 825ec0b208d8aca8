from sqlalchemy.ext.asyncio import AsyncSession

from hayani.core.content import read_content_rows
from hayani.core.settings import Language
from hayani.fees.codes import STARTER_FILE_NAME
from hayani.fees.editing import insert_rows
from hayani.fees.schemas import FeeRow


async def import_content(session: AsyncSession, *, locale: Language, publish: bool) -> int:
    """Add the 2026 fees. They are public figures in both languages and have no draft state."""
    rows = [FeeRow.model_validate(row) for row in read_content_rows(STARTER_FILE_NAME)]
    return len(await insert_rows(session, rows, overwrite=False))
