import time
from typing import Any

from joserfc import jwt
from joserfc.jwk import RSAKey

TOKEN_LIFETIME_SECONDS = 3600


class TokenIssuer:
    """Signs tokens with a key that is generated at start-up."""

    def __init__(self, issuer_url: str) -> None:
        self.issuer_url = issuer_url
        self.signing_key = RSAKey.generate_key(2048, auto_kid=True)

    def sign_token(self, **claims: object) -> str:
        """Add iss, iat and exp unless claims has them. A claim that is None is omitted."""
        now = int(time.time())
        defaults = {"iss": self.issuer_url, "iat": now, "exp": now + TOKEN_LIFETIME_SECONDS}
        payload = {name: value for name, value in (defaults | claims).items() if value is not None}
        return jwt.encode({"alg": "RS256", "kid": self.signing_key.kid}, payload, self.signing_key)

    def get_key_set(self) -> dict[str, Any]:
        return {"keys": [self.signing_key.as_dict(private=False)]}
