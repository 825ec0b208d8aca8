from hayani.core.errors import ConflictError, InvalidInputError, PayloadTooLargeError


class DuplicateFeeError(ConflictError):
    code = "duplicate_fee"


class UnsupportedWorkbookError(InvalidInputError):
    code = "unsupported_workbook"


class UnreadableTableError(InvalidInputError):
    code = "unreadable_table"


class HeaderNotFoundError(InvalidInputError):
    code = "table_header_not_found"


class AmbiguousSheetError(InvalidInputError):
    code = "ambiguous_sheet"


class EmptyTableError(InvalidInputError):
    code = "empty_table"


class InvalidTableError(InvalidInputError):
    code = "invalid_table"


class TableTooLargeError(PayloadTooLargeError):
    code = "table_too_large"
