"""The interfaces of external services. An entry point chooses their implementations."""

from dataclasses import dataclass
from typing import Protocol

from sqlalchemy.ext.asyncio import AsyncEngine
from sqlmodel.ext.asyncio.session import AsyncSession

from app.auth.apple import AppleIdentity
from app.auth.google import GoogleIdentity
from app.billing.reports import PurchaseReport
from app.config import CoreSettings
from app.jobs.queue import JobName
from app.keyring import Keyring


class JobQueue(Protocol):
    async def enqueue_job(self, name: JobName, row_id: str) -> None: ...


class Mailer(Protocol):
    async def send_code(self, email: str, code: str) -> None: ...


class AppleSignIn(Protocol):
    async def verify_identity(
        self, identity_token: str, nonce: str, authorization_code: str
    ) -> AppleIdentity: ...

    async def revoke_token(self, client_id: str, refresh_token: str) -> None: ...


class GoogleSignIn(Protocol):
    async def verify_identity(self, identity_token: str) -> GoogleIdentity: ...


class AppStore(Protocol):
    def verify_transaction(self, signed_transaction: str) -> PurchaseReport: ...

    def verify_notification(self, signed_payload: str) -> PurchaseReport | None: ...


class PlayStore(Protocol):
    async def fetch_subscription(self, purchase_token: str) -> PurchaseReport: ...

    async def acknowledge_subscription(self, product_id: str, purchase_token: str) -> None: ...


@dataclass(frozen=True)
class Services:
    settings: CoreSettings
    engine: AsyncEngine
    keyring: Keyring
    job_queue: JobQueue
    mailer: Mailer
    apple_sign_in: AppleSignIn
    google_sign_in: GoogleSignIn
    app_store: AppStore
    play_store: PlayStore

    def open_database(self) -> AsyncSession:
        return AsyncSession(self.engine, expire_on_commit=False)
