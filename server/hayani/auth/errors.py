from hayani.core.errors import ConflictError, ServiceUnavailableError, UnauthenticatedError


class InvalidProviderTokenError(UnauthenticatedError):
    code = "invalid_provider_token"


class InvalidNonceError(UnauthenticatedError):
    code = "invalid_nonce"


class ProviderUnavailableError(ServiceUnavailableError):
    code = "provider_unavailable"


class IdentityInUseError(ConflictError):
    code = "identity_in_use"


class ProviderAlreadyLinkedError(ConflictError):
    code = "provider_already_linked"


class LastIdentityError(ConflictError):
    code = "last_identity"
