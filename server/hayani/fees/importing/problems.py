from hayani.fees.importing.schemas import FeeImportProblem, FeeProblemCode

MAX_REPORTED_PROBLEMS = 100
MAX_REPORTED_VALUE_LENGTH = 60

DESCRIPTIONS = {
    FeeProblemCode.MISSING_COLUMN: "the header lacks this required column",
    FeeProblemCode.DUPLICATE_COLUMN: "another column has the same meaning; remove one",
    FeeProblemCode.EXTRA_CELL: "the cell has no header; quote values that contain the delimiter",
    FeeProblemCode.UNCLOSED_QUOTE: "the opening quote has no closing quote; remove or close it",
    FeeProblemCode.MISSING_VALUE: "a value is required",
    FeeProblemCode.INVALID_CODE: "expected a code of 5 to 9 letters and digits, such as U2233",
    FeeProblemCode.INVALID_NAME: "expected readable text of at most 300 characters",
    FeeProblemCode.INVALID_TIER: "expected clinic, hospital, general or the tier's Korean name",
    FeeProblemCode.TIER_MISMATCH: "this tier bills the procedure under another code",
    FeeProblemCode.INVALID_AMOUNT: "expected a whole amount from 1 to 100,000,000 won",
    FeeProblemCode.AMBIGUOUS_AMOUNT: "the point can mark decimals or thousands; write digits only",
    FeeProblemCode.INVALID_DATE: "expected a date from 2000 to 2099 as YYYY-MM-DD",
    FeeProblemCode.AMBIGUOUS_DATE: "the order of year, month and day is ambiguous; use YYYY-MM-DD",
    FeeProblemCode.CONFLICTING_ROW: "an earlier row has the same key and another amount",
}


class CellValueError(Exception):
    """A cell's text cannot be converted. The caller adds the row and column."""

    def __init__(self, code: FeeProblemCode) -> None:
        super().__init__(DESCRIPTIONS[code])
        self.code = code


class RowError(Exception):
    def __init__(self, code: FeeProblemCode, row_number: int, column: str, value: str = "") -> None:
        self.problem = FeeImportProblem(
            row_number=row_number, column=column, value=value[:MAX_REPORTED_VALUE_LENGTH], code=code
        )
        super().__init__(describe_problem(self.problem))


def describe_problem(problem: FeeImportProblem) -> str:
    value = f", value {problem.value!r}" if problem.value else ""
    return f"row {problem.row_number}, column {problem.column}{value}: {DESCRIPTIONS[problem.code]}"
