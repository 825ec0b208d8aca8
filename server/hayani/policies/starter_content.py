import tomllib

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from hayani.core.settings import CONTENT_DIRECTORY, Language
from hayani.policies.models import PolicyNote
from hayani.policies.schemas import PolicyNoteRequest
from hayani.policies.service import save_note


async def import_content(session: AsyncSession, *, locale: Language, publish: bool) -> int:
    stored_keys = set(await session.scalars(select(PolicyNote.starter_key)))
    notes = tomllib.loads((CONTENT_DIRECTORY / f"policies.{locale}.toml").read_text("utf-8"))
    new_keys = notes.keys() - stored_keys
    for key in new_keys:
        request = PolicyNoteRequest(**notes[key], is_published=publish)
        await save_note(session, PolicyNote(starter_key=key), request)
    return len(new_keys)
