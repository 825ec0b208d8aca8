from hayani.core.errors import ConflictError


class SavedPostingLimitError(ConflictError):
    code = "saved_posting_limit"


class DraftAlreadyPublishedError(ConflictError):
    code = "draft_already_published"


class ReportAlreadyReviewedError(ConflictError):
    code = "posting_report_reviewed"


class SameAsRemovedPostingError(ConflictError):
    code = "same_as_removed_posting"
