"""Search and filter conditions of the posting list, as bind parameters of cached statements."""

from typing import Any, NamedTuple

from sqlalchemy import BigInteger, ColumnElement, Text, bindparam, or_

from hayani.core.orm import build_membership_condition
from hayani.core.search import build_substring_condition, split_search_terms
from hayani.postings.models import Posting
from hayani.postings.schemas import PostingQuery
from hayani.regions.service import list_district_codes
from hayani.skills.service import build_tag_mask, search_tag_ids

CONDITIONS_BY_PARAMETER = {
    "district_codes": build_membership_condition(Posting.region, "district_codes"),
    "job_type": Posting.job_type == bindparam("job_type"),
    "pay_type": Posting.pay_type == bindparam("pay_type"),
    "occupation": Posting.occupation == bindparam("occupation"),
    "benefits": Posting.benefits.contains(bindparam("benefits")),
}


class FilterSignature(NamedTuple):
    """Which conditions a query has, without their values. It is a statement cache key."""

    parameter_names: tuple[str, ...]
    term_count: int


def parse_filters(query: PostingQuery) -> tuple[FilterSignature, dict[str, Any]]:
    """Return the signature of query and the values of its bind parameters."""
    values = {
        "district_codes": query.region and list_district_codes(query.region),
        "job_type": query.job_type,
        "pay_type": query.pay_type,
        "occupation": query.occupation,
        "benefits": query.benefits,
    }
    parameters: dict[str, Any] = {name: value for name, value in values.items() if value}
    terms = split_search_terms(query.search)
    signature = FilterSignature(tuple(parameters), len(terms))
    for index, term in enumerate(terms):
        parameters[f"term_{index}"] = term
        parameters[f"term_tag_mask_{index}"] = build_tag_mask(search_tag_ids(term))
    return signature, parameters


def build_term_condition(index: int) -> ColumnElement[bool]:
    tag_mask = bindparam(f"term_tag_mask_{index}", type_=BigInteger)
    return or_(
        Posting.tag_mask.bitwise_and(tag_mask) != 0,
        build_substring_condition(Posting.search_text, [bindparam(f"term_{index}", type_=Text)]),
    )


def build_filter_conditions(signature: FilterSignature) -> list[ColumnElement[bool]]:
    return [
        *(CONDITIONS_BY_PARAMETER[name] for name in signature.parameter_names),
        *(build_term_condition(index) for index in range(signature.term_count)),
    ]
