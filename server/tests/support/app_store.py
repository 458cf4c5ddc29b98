"""Signs transactions and notifications as the App Store does."""

from datetime import timedelta
from itertools import count
from uuid import uuid4

import pytest

from app.clock import get_current_time
from tests.support.certificates import CertificateChain


class FakeAppStore:
    """Dates are given in days from the start of the test. Each signature is newer than the last."""

    def __init__(self, chain):
        self.chain = chain
        self._started_at = get_current_time().replace(microsecond=0)
        self._signed_dates = count(self.get_timestamp(days=0))

    def get_time(self, days):
        return self._started_at + timedelta(days=days)

    def get_timestamp(self, days):
        return int(self.get_time(days).timestamp() * 1000)

    def sign_transaction(self, purchase_day=0, expiry_day=30, **fields):
        return self._sign_payload(
            {
                "transactionId": uuid4().hex,
                "originalTransactionId": "2000000000000001",
                "bundleId": "app.foxleaf",
                "environment": "Production",
                "productId": "app.foxleaf.premium.monthly",
                "type": "Auto-Renewable Subscription",
                "purchaseDate": self.get_timestamp(purchase_day),
                "expiresDate": self.get_timestamp(expiry_day),
                **fields,
            }
        )

    def sign_renewal_info(self, grace_expiry_day=None):
        if grace_expiry_day is None:
            return self._sign_payload({"autoRenewStatus": 1})
        return self._sign_payload({"gracePeriodExpiresDate": self.get_timestamp(grace_expiry_day)})

    def sign_notification(self, notification_type, transaction=None, renewal_info=None):
        data = {"bundleId": "app.foxleaf", "environment": "Production"}
        if transaction:
            data["signedTransactionInfo"] = transaction
            data["signedRenewalInfo"] = renewal_info or self.sign_renewal_info()
        return self._sign_payload(
            {"notificationType": notification_type, "notificationUUID": str(uuid4()), "data": data}
        )

    def sign_refund(self, **fields):
        transaction = self.sign_transaction(revocationDate=self.get_timestamp(days=0), **fields)
        return self.sign_notification("REFUND", transaction)

    def _sign_payload(self, payload):
        return self.chain.sign_payload({"signedDate": next(self._signed_dates), **payload})


async def post_notification(client, signed_payload):
    return await client.post("/app-store/notifications", json={"signedPayload": signed_payload})


@pytest.fixture
def app_store():
    return FakeAppStore(CertificateChain())
