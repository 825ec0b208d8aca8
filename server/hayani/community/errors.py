from hayani.core.errors import ConflictError, ForbiddenError


class AccountSuspendedError(ForbiddenError):
    code = "account_suspended"


class PostHiddenError(ConflictError):
    code = "post_hidden"


class NoOpenReportsError(ConflictError):
    code = "no_open_reports"
