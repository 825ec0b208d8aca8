from typing import TypeVar

from hayani.auth.errors import ProviderUnavailableError

SettingT = TypeVar("SettingT")


def require_setting(value: SettingT | None, name: str) -> SettingT:
    """Return value. A provider without its settings is disabled, never left unverified."""
    if value is None:
        raise ProviderUnavailableError(f"{name} is not set")
    return value
