import asyncio
from typing import Any

import jwt

from app.errors import ApiError, ErrorCode, UpstreamError
from app.upstream import UPSTREAM_TIMEOUT_SECONDS

CLOCK_SKEW_SECONDS = 60
KEY_CACHE_SECONDS = 3600
KEY_REFETCH_COOLDOWN_SECONDS = 30


class IdentityTokenVerifier:
    """Verifies OpenID Connect ID tokens. An unknown `kid` refetches the cached key set."""

    def __init__(self, keys_url: str, issuers: list[str], audiences: list[str]) -> None:
        self._issuers = issuers
        self._audiences = audiences
        self._key_client = jwt.PyJWKClient(
            keys_url,
            lifespan=KEY_CACHE_SECONDS,
            cooldown_duration=KEY_REFETCH_COOLDOWN_SECONDS,
            timeout=UPSTREAM_TIMEOUT_SECONDS,
        )

    async def verify_token(self, identity_token: str) -> dict[str, Any]:
        try:
            return jwt.decode(
                identity_token,
                await self._fetch_signing_key(identity_token),
                algorithms=["RS256"],
                issuer=self._issuers,
                audience=self._audiences,
                leeway=CLOCK_SKEW_SECONDS,
                options={"require": ["exp", "iat", "sub"]},
            )
        except jwt.PyJWTError as error:
            message = f"identityToken was rejected with {type(error).__name__}"
            raise ApiError(ErrorCode.INVALID_TOKEN, message) from error

    async def _fetch_signing_key(self, identity_token: str) -> jwt.PyJWK:
        key_id = jwt.get_unverified_header(identity_token).get("kid", "")
        try:
            # PyJWKClient does blocking I/O.
            return await asyncio.to_thread(self._key_client.get_signing_key, key_id)
        except (jwt.PyJWKClientConnectionError, jwt.PyJWKSetError, OSError, ValueError) as error:
            raise UpstreamError(f"Fetching {self._key_client.uri} failed: {error}") from error
