from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from hayani.core.orm import Base, CreatedAt, OwnerId

INITIAL_METER_VALUE = 50


class Character(Base):
    __tablename__ = "characters"

    user_id: Mapped[OwnerId] = mapped_column(primary_key=True)
    # Fullness at hunger_updated_at: 100 is well fed.
    hunger: Mapped[int] = mapped_column(default=INITIAL_METER_VALUE)
    hunger_updated_at: Mapped[CreatedAt]
    affection: Mapped[int] = mapped_column(default=INITIAL_METER_VALUE)
    last_fed_at: Mapped[datetime | None]
    last_pet_at: Mapped[datetime | None]
    # Counts the pets on the KST date of last_pet_at.
    pet_count: Mapped[int] = mapped_column(default=0)
