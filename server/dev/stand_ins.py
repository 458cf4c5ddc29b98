"""Local replacements for the queue, the mail server, the identity providers and the stores."""

import asyncio
import hashlib
import logging
from collections import deque
from collections.abc import Callable
from datetime import datetime

from pydantic import AwareDatetime, ValidationError

from app.auth.apple import AppleIdentity
from app.auth.google import GoogleIdentity
from app.billing.reports import InvalidReceiptError, PurchaseReport
from app.camel_model import CamelModel
from app.clock import get_current_time
from app.config import APPLICATION_ID
from app.jobs.queue import JobName
from app.jobs.registry import QUEUED_JOBS
from app.models import Store
from app.services import Services

MAX_STORED_EMAILS = 200

logger = logging.getLogger(__name__)


class InProcessJobQueue:
    def __init__(self, get_services: Callable[[], Services]) -> None:
        self._get_services = get_services
        self._tasks: set[asyncio.Task[None]] = set()

    async def enqueue_job(self, name: JobName, row_id: str) -> None:
        task = asyncio.create_task(QUEUED_JOBS[name](self._get_services(), row_id))
        self._tasks.add(task)
        task.add_done_callback(self._tasks.discard)

    async def wait_until_idle(self) -> None:
        await asyncio.gather(*self._tasks)


class SentEmail(CamelModel):
    email: str
    code: str
    sent_at: datetime


class LoggingMailer:
    def __init__(self) -> None:
        self.sent_emails: deque[SentEmail] = deque(maxlen=MAX_STORED_EMAILS)

    async def send_code(self, email: str, code: str) -> None:
        self.sent_emails.appendleft(SentEmail(email=email, code=code, sent_at=get_current_time()))
        logger.info("Sign-in code for %s: %s", email, code)


def derive_subject(identity_token: str) -> str:
    return hashlib.sha256(identity_token.encode()).hexdigest()


class PermissiveAppleSignIn:
    """Accepts any token. The same token signs in to the same account."""

    async def verify_identity(
        self, identity_token: str, nonce: str, authorization_code: str
    ) -> AppleIdentity:
        return AppleIdentity(derive_subject(identity_token), APPLICATION_ID, authorization_code)

    async def revoke_token(self, client_id: str, refresh_token: str) -> None:
        logger.info("Revoked an Apple token of %s", client_id)


class PermissiveGoogleSignIn:
    """Accepts any token. The same token signs in to the same account."""

    async def verify_identity(self, identity_token: str) -> GoogleIdentity:
        return GoogleIdentity(derive_subject(identity_token), display_name=None)


class UnsignedReceipt(CamelModel):
    purchase_id: str
    product_id: str
    expires_at: AwareDatetime
    account_id: str | None = None
    is_refunded: bool = False


class UnsignedReceiptStore:
    """Stands in for either store. A receipt is an `UnsignedReceipt` as JSON, never verified."""

    def __init__(self, store: Store) -> None:
        self._store = store

    def verify_transaction(self, signed_transaction: str) -> PurchaseReport:
        try:
            receipt = UnsignedReceipt.model_validate_json(signed_transaction)
        except ValidationError as error:
            message = "receipt must be JSON with purchaseId, productId and expiresAt"
            raise InvalidReceiptError(message) from error
        now = get_current_time()
        return PurchaseReport(
            store=self._store,
            purchase_id=receipt.purchase_id,
            product_id=receipt.product_id,
            buyer_account_id=receipt.account_id,
            period_started_at=now,
            reported_at=now,
            expires_at=receipt.expires_at,
            grants_access=not receipt.is_refunded,
        )

    def verify_notification(self, signed_payload: str) -> PurchaseReport:
        return self.verify_transaction(signed_payload)

    async def fetch_subscription(self, purchase_token: str) -> PurchaseReport:
        return self.verify_transaction(purchase_token)

    async def acknowledge_subscription(self, product_id: str, purchase_token: str) -> None:
        logger.info("Acknowledged a purchase of %s", product_id)
