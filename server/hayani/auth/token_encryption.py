"""Encrypts the provider refresh tokens that are stored for revocation."""

import base64
import hashlib

from cryptography.fernet import Fernet, InvalidToken

from hayani.auth.errors import ProviderUnavailableError
from hayani.auth.providers.configuration import require_setting
from hayani.core.settings import get_settings


def build_cipher() -> Fernet:
    secret = require_setting(get_settings().provider_token_secret, "PROVIDER_TOKEN_SECRET")
    key = hashlib.sha256(secret.get_secret_value().encode()).digest()
    return Fernet(base64.urlsafe_b64encode(key))


def encrypt_token(token: str) -> str:
    return build_cipher().encrypt(token.encode()).decode()


def decrypt_token(encrypted_token: str) -> str:
    try:
        return build_cipher().decrypt(encrypted_token).decode()
    except InvalidToken as error:
        raise ProviderUnavailableError(
            "encrypted_token does not match PROVIDER_TOKEN_SECRET"
        ) from error
