"""Verifies Naver's disconnect callback.

Its key derives from the client secret, which ships in the app. The callback is therefore
forgeable, and it only ever ends sessions.
"""

import hashlib
import hmac

from cryptography.hazmat.primitives.ciphers import Cipher, algorithms, modes
from cryptography.hazmat.primitives.padding import PKCS7
from jwt.utils import base64url_decode, base64url_encode

from hayani.auth.models import Provider
from hayani.auth.providers.naver import get_naver_settings
from hayani.auth.providers.results import EventKind, ProviderEvent
from hayani.core.clock import get_current_time
from hayani.core.errors import ForbiddenError

SIGNED_PARAMETER_NAMES = ("clientId", "encryptUniqueId", "timestamp")
TIMESTAMP_TOLERANCE_SECONDS = 300
IV_BYTES = 16


def compute_signature(parameters: dict[str, str], key: bytes) -> bytes:
    message = "&".join(f"{name}={parameters.get(name)}" for name in SIGNED_PARAMETER_NAMES)
    return base64url_encode(hmac.digest(key, message.encode(), "sha256"))


def decrypt_subject(encrypted_subject: str, key: bytes) -> str:
    content = base64url_decode(encrypted_subject)
    decryptor = Cipher(algorithms.AES(key), modes.CBC(content[:IV_BYTES])).decryptor()
    padded_subject = decryptor.update(content[IV_BYTES:]) + decryptor.finalize()
    unpadder = PKCS7(IV_BYTES * 8).unpadder()
    return (unpadder.update(padded_subject) + unpadder.finalize()).decode()


def verify_event(parameters: dict[str, str]) -> ProviderEvent:
    settings = get_naver_settings()
    key = hashlib.md5(settings.client_secret.get_secret_value().encode()).digest()
    signature = parameters.get("signature", "")
    is_signed = hmac.compare_digest(signature.encode(), compute_signature(parameters, key))
    if not is_signed or parameters.get("clientId") != settings.client_id:
        raise ForbiddenError("signature or clientId does not match this app")
    try:
        timestamp = int(parameters["timestamp"])
        subject = decrypt_subject(parameters["encryptUniqueId"], key)
    except (KeyError, ValueError) as error:
        raise ForbiddenError("timestamp or encryptUniqueId is malformed") from error
    if abs(int(get_current_time().timestamp()) - timestamp) > TIMESTAMP_TOLERANCE_SECONDS:
        raise ForbiddenError(f"timestamp={timestamp} is outside the tolerance")
    return ProviderEvent(Provider.NAVER, subject, EventKind.CONSENT_REVOKED, event_id=signature)
