"""A client of the Google Play Developer API."""

import hashlib
from datetime import datetime, timedelta
from http import HTTPStatus
from urllib.parse import quote

from authlib.integrations.httpx_client import AsyncAssertionClient
from joserfc.jwk import RSAKey
from pydantic import AwareDatetime

from app.billing.reports import PREMIUM_PRODUCT_IDS, InvalidReceiptError, PurchaseReport
from app.camel_model import CamelModel
from app.clock import get_current_time
from app.config import APPLICATION_ID, ProductionSettings
from app.models import Store
from app.upstream import UPSTREAM_TIMEOUT_SECONDS, translate_upstream_errors

API_ORIGIN = "https://androidpublisher.googleapis.com"
TOKEN_URL = "https://oauth2.googleapis.com/token"
OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
MAX_PURCHASE_TOKEN_LENGTH = 2048
UNKNOWN_TOKEN_STATUSES = {HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE}

# A cancelled subscription does not renew, but it is paid for until its expiry.
ACCESS_STATES = {
    "SUBSCRIPTION_STATE_ACTIVE",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
    "SUBSCRIPTION_STATE_CANCELED",
}
FINAL_STATES = {"SUBSCRIPTION_STATE_EXPIRED", "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED"}

MIN_RECHECK_INTERVAL = timedelta(minutes=5)
MAX_RECHECK_INTERVAL = timedelta(days=1)


class LineItem(CamelModel):
    product_id: str
    expiry_time: AwareDatetime | None = None


class AccountIdentifiers(CamelModel):
    obfuscated_external_account_id: str | None = None


class Subscription(CamelModel):
    subscription_state: str
    acknowledgement_state: str | None = None
    line_items: list[LineItem]
    linked_purchase_token: str | None = None
    external_account_identifiers: AccountIdentifiers = AccountIdentifiers()
    test_purchase: dict[str, object] | None = None


class PlayStoreClient:
    def __init__(
        self, settings: ProductionSettings, api_origin: str = API_ORIGIN, token_url: str = TOKEN_URL
    ) -> None:
        self._accept_test_purchases = settings.accept_sandbox_purchases
        self._base_url = f"{api_origin}/androidpublisher/v3/applications/{APPLICATION_ID}/purchases"
        self._client = AsyncAssertionClient(
            token_url,
            issuer=settings.play_service_account_email,
            subject=None,
            # Google reads the scope from the assertion, not from the form.
            claims={"scope": OAUTH_SCOPE},
            key=RSAKey.import_key(settings.play_private_key.get_secret_value()),
            alg="RS256",
            timeout=UPSTREAM_TIMEOUT_SECONDS,
        )

    async def aclose(self) -> None:
        await self._client.aclose()

    async def fetch_subscription(self, purchase_token: str) -> PurchaseReport:
        url = f"{self._base_url}/subscriptionsv2/tokens/{quote_token(purchase_token)}"
        # Taken before the request, so that a slow response never overwrites a newer one.
        requested_at = get_current_time()
        with translate_upstream_errors("Google Play subscription lookup"):
            response = await self._client.get(url)
            if response.status_code in UNKNOWN_TOKEN_STATUSES:
                message = f"Google Play rejected receipt with HTTP {response.status_code}"
                raise InvalidReceiptError(message)
            subscription = Subscription.model_validate_json(response.raise_for_status().content)
        if subscription.test_purchase is not None and not self._accept_test_purchases:
            raise InvalidReceiptError("testPurchase is not accepted")
        return build_report(purchase_token, subscription, requested_at)

    async def acknowledge_subscription(self, product_id: str, purchase_token: str) -> None:
        url = f"{self._base_url}/subscriptions/{product_id}/tokens/{quote_token(purchase_token)}"
        with translate_upstream_errors("Google Play acknowledgement"):
            response = await self._client.post(f"{url}:acknowledge", json={})
            response.raise_for_status()


def quote_token(purchase_token: str) -> str:
    """Encode the token as one URL path segment."""
    path_segment = quote(purchase_token, safe="")
    if path_segment in {".", ".."} or len(path_segment) > MAX_PURCHASE_TOKEN_LENGTH:
        raise InvalidReceiptError("receipt is not a Google Play purchase token")
    return path_segment


def hash_purchase_token(purchase_token: str) -> str:
    return hashlib.sha256(purchase_token.encode()).hexdigest()


def build_report(purchase_token: str, subscription: Subscription, now: datetime) -> PurchaseReport:
    items = [item for item in subscription.line_items if item.product_id in PREMIUM_PRODUCT_IDS]
    if not items:
        raise InvalidReceiptError("lineItems contains no premium plan")

    # An item has no expiry while its payment is pending or its plan change is deferred.
    latest_item = max(items, key=lambda item: item.expiry_time or now)
    expires_at = latest_item.expiry_time or now
    grants_access = subscription.subscription_state in ACCESS_STATES
    needs_acknowledgement = (
        grants_access and subscription.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING"
    )
    # A plan change supersedes the previous subscription only after its payment.
    linked_token = subscription.linked_purchase_token if grants_access else None

    if subscription.subscription_state in FINAL_STATES:
        next_check_at = None
    elif needs_acknowledgement or (grants_access and expires_at <= now):
        next_check_at = now + MIN_RECHECK_INTERVAL
    elif grants_access:
        next_check_at = min(expires_at, now + MAX_RECHECK_INTERVAL)
    else:
        next_check_at = now + MAX_RECHECK_INTERVAL

    return PurchaseReport(
        store=Store.PLAY_STORE,
        purchase_id=hash_purchase_token(purchase_token),
        product_id=latest_item.product_id,
        buyer_account_id=subscription.external_account_identifiers.obfuscated_external_account_id,
        # A lookup always describes the current billing period.
        period_started_at=now,
        reported_at=now,
        expires_at=expires_at,
        grants_access=grants_access,
        superseded_purchase_id=hash_purchase_token(linked_token) if linked_token else None,
        needs_acknowledgement=needs_acknowledgement,
        next_check_at=next_check_at,
    )
