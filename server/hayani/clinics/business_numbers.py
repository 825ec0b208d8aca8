"""The Korean business registration number. Its checksum detects typing errors only."""

from typing import Annotated

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

DIGIT_WEIGHTS = (1, 3, 7, 1, 3, 7, 1, 3, 5)


def calculate_check_digit(digits: list[int]) -> int:
    """Return the tenth digit that belongs to the first nine digits."""
    products = [digit * weight for digit, weight in zip(digits, DIGIT_WEIGHTS, strict=True)]
    total = sum(products) + products[-1] // 10
    return (10 - total % 10) % 10


def validate_business_number(text: str) -> str:
    """Return the ten digits of text without hyphens."""
    business_number = text.replace("-", "")
    *digits, check_digit = map(int, business_number)
    if not any(digits) or check_digit != calculate_check_digit(digits):
        raise PydanticCustomError(
            "invalid_business_number", "Value is all zeros or has a wrong check digit"
        )
    return business_number


BusinessNumber = Annotated[
    str, Field(pattern=r"^[0-9]{3}-?[0-9]{2}-?[0-9]{5}$"), AfterValidator(validate_business_number)
]
