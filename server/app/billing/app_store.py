"""Reads StoreKit 2 transactions and App Store Server Notifications V2."""

from dataclasses import replace

from pydantic import AwareDatetime

from app.billing.app_store_signatures import (
    APPLE_ROOT_FINGERPRINT,
    SignedPayload,
    decode_signed_payload,
)
from app.billing.reports import (
    PREMIUM_PRODUCT_IDS,
    InvalidReceiptError,
    PurchaseReport,
    RenewalReport,
)
from app.camel_model import CamelModel
from app.config import APPLICATION_ID, ProductionSettings
from app.models import Store


class Transaction(SignedPayload):
    original_transaction_id: str
    bundle_id: str
    environment: str
    product_id: str
    purchase_date: AwareDatetime
    expires_date: AwareDatetime
    revocation_date: AwareDatetime | None = None
    app_account_token: str | None = None


class RenewalInfo(SignedPayload):
    grace_period_expires_date: AwareDatetime | None = None


class NotificationData(CamelModel):
    signed_transaction_info: str | None = None
    signed_renewal_info: str | None = None


class Notification(SignedPayload):
    notification_type: str
    data: NotificationData = NotificationData()


class AppStoreVerifier:
    def __init__(
        self, settings: ProductionSettings, root_fingerprint: str = APPLE_ROOT_FINGERPRINT
    ) -> None:
        self._root_fingerprint = root_fingerprint
        self._environments = (
            {"Production", "Sandbox"} if settings.accept_sandbox_purchases else {"Production"}
        )

    def verify_transaction(self, signed_transaction: str) -> PurchaseReport:
        transaction = decode_signed_payload(signed_transaction, Transaction, self._root_fingerprint)
        if transaction.bundle_id != APPLICATION_ID:
            raise InvalidReceiptError(f"bundleId {transaction.bundle_id} is not {APPLICATION_ID}")
        if transaction.environment not in self._environments:
            raise InvalidReceiptError(f"environment {transaction.environment} is not accepted")
        if transaction.product_id not in PREMIUM_PRODUCT_IDS:
            raise InvalidReceiptError(f"productId {transaction.product_id} is not a premium plan")
        return PurchaseReport(
            store=Store.APP_STORE,
            purchase_id=transaction.original_transaction_id,
            product_id=transaction.product_id,
            buyer_account_id=transaction.app_account_token,
            period_started_at=transaction.purchase_date,
            reported_at=transaction.signed_date,
            expires_at=transaction.expires_date,
            grants_access=transaction.revocation_date is None,
        )

    def verify_notification(self, signed_payload: str) -> PurchaseReport | None:
        """Return the state that the notification carries, or None if it has no transaction.

        The nested transaction and renewal info describe the outcome of every notification
        type, so the type itself is not interpreted.
        """
        data = decode_signed_payload(signed_payload, Notification, self._root_fingerprint).data
        if data.signed_transaction_info is None:
            return None
        report = self.verify_transaction(data.signed_transaction_info)
        if data.signed_renewal_info is None:
            return report
        renewal_info = decode_signed_payload(
            data.signed_renewal_info, RenewalInfo, self._root_fingerprint
        )
        renewal = RenewalReport(renewal_info.signed_date, renewal_info.grace_period_expires_date)
        return replace(report, renewal=renewal)
