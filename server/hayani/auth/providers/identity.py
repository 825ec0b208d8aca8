from dataclasses import dataclass

from hayani.auth.models import Provider


@dataclass(frozen=True)
class VerifiedIdentity:
    """The result of verifying a provider's credential."""

    provider: Provider
    subject: str
    verified_email: str | None
