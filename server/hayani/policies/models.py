from datetime import date, datetime
from math import ceil

from sqlalchemy.orm import Mapped, mapped_column

from hayani.core.orm import Base, UuidPrimaryKey

WORDS_PER_MINUTE = 200


class PolicyNote(Base):
    __tablename__ = "policy_notes"

    id: Mapped[UuidPrimaryKey]
    title: Mapped[str]
    # Markdown.
    body: Mapped[str]
    effective_from: Mapped[date]
    # The day of effective_from is unconfirmed, so the app shows only its month.
    is_month_only: Mapped[bool]
    # Entry into force is unconfirmed, so the app never shows the note as in effect.
    is_announced_only: Mapped[bool]
    source_name: Mapped[str]
    source_url: Mapped[str]
    # None for a draft.
    published_at: Mapped[datetime | None]
    # Identifies a starter note, so that a repeated import skips it.
    starter_key: Mapped[str | None] = mapped_column(unique=True)

    @property
    def reading_minutes(self) -> int:
        return ceil(len(self.body.split()) / WORDS_PER_MINUTE)
