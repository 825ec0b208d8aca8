"""Output schemas of the parser. The API process imports them, so they import no engine stage."""

from pydantic import Field

from hayani.core.schemas import ApiModel


class ParsedExperience(ApiModel):
    # None when a note describes a job without naming the employer.
    clinic_name: str | None = None
    role: str | None = None
    start: str | None = None
    end: str | None = None
    is_current: bool = False
    duties: str | None = None
    excerpt: str = ""


class ParsedEducation(ApiModel):
    school: str | None = None
    major: str | None = None
    start: str | None = None
    end: str | None = None
    excerpt: str = ""


class ParsedResume(ApiModel):
    name: str | None = None
    phone: str | None = None
    email: str | None = None
    licence_no: str | None = None
    new_graduate: bool = False
    experiences: list[ParsedExperience] = Field(default_factory=list)
    education: list[ParsedEducation] = Field(default_factory=list)
    skills: list[str] = Field(default_factory=list)
    # Source text by field: name, phone, email, licenceNo, newGraduate and skills.
    excerpts: dict[str, str] = Field(default_factory=dict)
