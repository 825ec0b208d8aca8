"""Korea's provinces and districts, and request field types that refer to them."""

from functools import cache
from typing import Annotated

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from hayani.core.content import read_content_rows, split_list_field
from hayani.regions.schemas import Region


@cache
def load_regions() -> dict[str, Region]:
    return {
        row["code"]: Region.model_validate(row | {"aliases": split_list_field(row["aliases"])})
        for row in read_content_rows("regions.csv")
    }


def list_district_codes(region_code: str) -> list[str]:
    """Return the districts of a province, or the district itself."""
    return [
        region.code
        for region in load_regions().values()
        if region.level == "district" and region_code in (region.code, region.province_code)
    ]


def validate_region_code(code: str) -> str:
    if code not in load_regions():
        raise PydanticCustomError("unknown_region", "Value is not a region code")
    return code


def validate_district_code(code: str) -> str:
    if load_regions()[code].level != "district":
        raise PydanticCustomError("unknown_region", "Value is not a district code")
    return code


RegionCode = Annotated[str, AfterValidator(validate_region_code)]
DistrictCode = Annotated[RegionCode, AfterValidator(validate_district_code)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
