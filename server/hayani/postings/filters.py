"""Search and filter conditions of the posting list, as bind parameters of cached statements."""

from typing import Any, NamedTuple

from sqlalchemy import ColumnElement, Text, any_, bindparam, or_
from sqlalchemy.dialects.postgresql import ARRAY

from hayani.core.search import extract_bigrams, split_search_terms
from hayani.postings.models import Posting
from hayani.postings.schemas import PostingQuery
from hayani.regions.service import list_district_codes
from hayani.skills.service import search_tag_ids

CONDITIONS_BY_PARAMETER = {
    "district_codes": Posting.region == any_(bindparam("district_codes", type_=ARRAY(Text))),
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
        parameters[f"term_bigrams_{index}"] = extract_bigrams(term)
        parameters[f"term_tag_ids_{index}"] = search_tag_ids(term)
    return signature, parameters


def build_term_condition(index: int) -> ColumnElement[bool]:
    return or_(
        Posting.tags.overlap(bindparam(f"term_tag_ids_{index}")),
        Posting.build_term_condition(
            bindparam(f"term_{index}", type_=Text), bindparam(f"term_bigrams_{index}")
        ),
    )


def build_filter_conditions(signature: FilterSignature) -> list[ColumnElement[bool]]:
    return [
        *(CONDITIONS_BY_PARAMETER[name] for name in signature.parameter_names),
        *(build_term_condition(index) for index in range(signature.term_count)),
    ]
