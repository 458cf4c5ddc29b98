from dataclasses import dataclass

from app.auth.identity_tokens import IdentityTokenVerifier
from app.config import ProductionSettings

GOOGLE_KEYS_URL = "https://www.googleapis.com/oauth2/v3/certs"
GOOGLE_ISSUERS = ["https://accounts.google.com", "accounts.google.com"]


@dataclass(frozen=True)
class GoogleIdentity:
    subject: str
    display_name: str | None


class GoogleSignInClient:
    def __init__(self, settings: ProductionSettings, keys_url: str = GOOGLE_KEYS_URL) -> None:
        audiences = [settings.google_web_client_id, settings.google_ios_client_id]
        self._verifier = IdentityTokenVerifier(keys_url, GOOGLE_ISSUERS, audiences)

    async def verify_identity(self, identity_token: str) -> GoogleIdentity:
        claims = await self._verifier.verify_token(identity_token)
        return GoogleIdentity(subject=claims["sub"], display_name=claims.get("name"))
