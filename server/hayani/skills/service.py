"""The skill and benefit vocabulary, and the bit masks in which sets of skills are stored."""

from collections.abc import Iterable
from functools import cache
from typing import Annotated

from pydantic import AfterValidator
from pydantic_core import PydanticCustomError

from hayani.core.content import read_content_rows, split_list_field
from hayani.core.search import compact_text
from hayani.skills.schemas import Skill


@cache
def load_skills() -> dict[str, Skill]:
    skills = {}
    for row in read_content_rows("skills.csv"):
        parsed = {
            "aliases": split_list_field(row["aliases"]),
            "bit_index": row["bit_index"] or None,
        }
        skills[row["id"]] = Skill.model_validate(row | parsed)
    return skills


@cache
def load_tag_bits() -> dict[str, int]:
    skills = load_skills().values()
    return {skill.id: 1 << skill.bit_index for skill in skills if skill.bit_index is not None}


@cache
def load_tag_ids_by_alias() -> dict[str, str]:
    """Map every name and alias of a tag, lower-cased and without spaces, to its id."""
    tags = [load_skills()[tag_id] for tag_id in load_tag_bits()]
    return {
        compact_text(alias): tag.id
        for tag in tags
        for alias in (tag.name_ko, tag.name_en, tag.short_name_ko, tag.short_name_en, *tag.aliases)
    }


def find_tag_id(skill_text: str) -> str | None:
    """Return the tag whose id, name or alias is skill_text."""
    if skill_text in load_tag_bits():
        return skill_text
    return load_tag_ids_by_alias().get(compact_text(skill_text))


def build_tag_mask(skill_texts: Iterable[str]) -> int:
    """Combine tag ids, names and aliases into a mask. Unknown text contributes nothing."""
    tag_ids = {find_tag_id(skill_text) for skill_text in skill_texts}
    return sum(load_tag_bits()[tag_id] for tag_id in tag_ids if tag_id)


def filter_tags_by_mask(tag_ids: Iterable[str], mask: int) -> list[str]:
    tag_bits = load_tag_bits()
    return [tag_id for tag_id in tag_ids if tag_bits[tag_id] & mask]


def search_tag_ids(term: str) -> list[str]:
    """Return the tags with a name or alias that contains the lower-case term."""
    return sorted({tag_id for alias, tag_id in load_tag_ids_by_alias().items() if term in alias})


def validate_tag_id(tag_id: str) -> str:
    if tag_id not in load_tag_bits():
        raise PydanticCustomError("unknown_skill", "Value is not a skill id")
    return tag_id


def validate_benefit_id(benefit_id: str) -> str:
    benefit = load_skills().get(benefit_id)
    if benefit is None or benefit.kind != "benefit":
        raise PydanticCustomError("unknown_benefit", "Value is not a benefit id")
    return benefit_id


TagId = Annotated[str, AfterValidator(validate_tag_id)]
BenefitId = Annotated[str, AfterValidator(validate_benefit_id)]
