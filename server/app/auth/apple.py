import hashlib
from dataclasses import dataclass, field
from datetime import timedelta

import jwt
from authlib.integrations.base_client import OAuthError
from authlib.integrations.httpx_client import AsyncOAuth2Client
from pydantic import BaseModel

from app.auth.identity_tokens import IdentityTokenVerifier
from app.clock import get_current_time
from app.config import APPLICATION_ID, ProductionSettings
from app.errors import ApiError, ErrorCode
from app.upstream import UPSTREAM_TIMEOUT_SECONDS, translate_upstream_errors

APPLE_ORIGIN = "https://appleid.apple.com"
CLIENT_SECRET_LIFETIME = timedelta(minutes=5)


@dataclass(frozen=True)
class AppleIdentity:
    subject: str
    client_id: str
    refresh_token: str = field(repr=False)


class TokenResponse(BaseModel):
    id_token: str
    refresh_token: str


class AppleSignInClient:
    """Sign in with Apple. The client ID is the bundle ID on iOS and the Services ID on Android."""

    def __init__(self, settings: ProductionSettings, base_url: str = APPLE_ORIGIN) -> None:
        self._settings = settings
        self._base_url = base_url
        self._signing_key = jwt.Key.load(settings.apple_private_key.get_secret_value(), "ES256")
        self._verifier = IdentityTokenVerifier(
            f"{base_url}/auth/keys", [APPLE_ORIGIN], [APPLICATION_ID, settings.apple_services_id]
        )

    async def verify_identity(
        self, identity_token: str, nonce: str, authorization_code: str
    ) -> AppleIdentity:
        claims = await self._verifier.verify_token(identity_token)
        if claims.get("nonce") != hashlib.sha256(nonce.encode()).hexdigest():
            raise ApiError(ErrorCode.INVALID_TOKEN, "nonce does not match identityToken")

        # Apple accepts a code once, so the exchange also rejects a replayed request.
        tokens = await self._exchange_code(claims["aud"], authorization_code)
        exchanged_claims = await self._verifier.verify_token(tokens.id_token)
        if exchanged_claims["sub"] != claims["sub"]:
            raise ApiError(ErrorCode.INVALID_TOKEN, "authorizationCode belongs to another user")
        return AppleIdentity(claims["sub"], claims["aud"], tokens.refresh_token)

    async def revoke_token(self, client_id: str, refresh_token: str) -> None:
        with translate_upstream_errors("Apple token revocation"):
            async with self._create_oauth_client(client_id) as client:
                response = await client.revoke_token(
                    f"{self._base_url}/auth/revoke", refresh_token, token_type_hint="refresh_token"
                )
            response.raise_for_status()

    async def _exchange_code(self, client_id: str, authorization_code: str) -> TokenResponse:
        with translate_upstream_errors("Apple code exchange"):
            try:
                async with self._create_oauth_client(client_id) as client:
                    tokens = await client.fetch_token(
                        f"{self._base_url}/auth/token",
                        grant_type="authorization_code",
                        code=authorization_code,
                    )
            except OAuthError as error:
                if error.error == "invalid_grant":
                    message = "authorizationCode is invalid, expired or already used"
                    raise ApiError(ErrorCode.INVALID_TOKEN, message) from error
                raise
            return TokenResponse.model_validate(tokens)

    def _create_oauth_client(self, client_id: str) -> AsyncOAuth2Client:
        is_web_flow = client_id == self._settings.apple_services_id
        return AsyncOAuth2Client(
            client_id,
            self._sign_client_secret(client_id),
            token_endpoint_auth_method="client_secret_post",
            revocation_endpoint_auth_method="client_secret_post",
            redirect_uri=self._settings.apple_redirect_uri if is_web_flow else None,
            timeout=UPSTREAM_TIMEOUT_SECONDS,
        )

    def _sign_client_secret(self, client_id: str) -> str:
        now = get_current_time()
        claims = {
            "iss": self._settings.apple_team_id,
            "sub": client_id,
            "aud": APPLE_ORIGIN,
            "iat": now,
            "exp": now + CLIENT_SECRET_LIFETIME,
        }
        return jwt.encode(claims, self._signing_key, headers={"kid": self._settings.apple_key_id})
