from hayani.core.errors import ConflictError, ForbiddenError


class ClinicNotVerifiedError(ForbiddenError):
    code = "clinic_not_verified"


class ClinicAlreadyVerifiedError(ConflictError):
    code = "clinic_already_verified"


class ClinicChangedError(ConflictError):
    code = "clinic_changed"
