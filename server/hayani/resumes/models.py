from enum import StrEnum, auto

from sqlalchemy.orm import Mapped, mapped_column

from hayani.core.orm import Base, JsonObject, OwnerId, UpdatedAt, UuidPrimaryKey


class ResumeRequirement(StrEnum):
    NAME = auto()
    PHONE = auto()
    EXPERIENCE = auto()
    REVIEW = auto()


class Resume(Base):
    __tablename__ = "resumes"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[OwnerId] = mapped_column(unique=True)
    name: Mapped[str] = mapped_column(default="")
    phone: Mapped[str] = mapped_column(default="")
    email: Mapped[str | None]
    licence_no: Mapped[str | None]
    new_graduate: Mapped[bool] = mapped_column(default=False)
    experiences: Mapped[list[JsonObject]] = mapped_column(default=list)
    education: Mapped[list[JsonObject]] = mapped_column(default=list)
    # Skill ids and free text.
    skills: Mapped[list[str]] = mapped_column(default=list)
    # Paths of auto-filled fields that the user has not reviewed.
    auto_filled: Mapped[list[str]] = mapped_column(default=list)
    updated_at: Mapped[UpdatedAt]

    @property
    def missing_requirements(self) -> list[ResumeRequirement]:
        requirements = {
            ResumeRequirement.NAME: bool(self.name),
            ResumeRequirement.PHONE: bool(self.phone),
            ResumeRequirement.EXPERIENCE: bool(self.experiences) or self.new_graduate,
            ResumeRequirement.REVIEW: not self.auto_filled,
        }
        return [requirement for requirement, is_met in requirements.items() if not is_met]

    @property
    def complete(self) -> bool:
        return not self.missing_requirements
