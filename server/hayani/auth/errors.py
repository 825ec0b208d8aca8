from hayani.core.errors import ServiceUnavailableError, UnauthenticatedError


class InvalidProviderTokenError(UnauthenticatedError):
    code = "invalid_provider_token"


class ProviderUnavailableError(ServiceUnavailableError):
    code = "provider_unavailable"
