from hayani.core.errors import ConflictError


class DuplicateApplicationError(ConflictError):
    code = "duplicate_application"


class PostingClosedError(ConflictError):
    code = "posting_closed"


class ResumeIncompleteError(ConflictError):
    code = "resume_incomplete"


class NotWithdrawableError(ConflictError):
    code = "application_not_withdrawable"


class InvalidTransitionError(ConflictError):
    code = "invalid_status_transition"
