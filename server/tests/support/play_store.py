"""A local fake of Google's OAuth token endpoint and the Play Developer API."""

from datetime import timedelta
from urllib.parse import parse_qsl
from uuid import uuid4

import jwt
import pytest
from fastapi import APIRouter, Depends, FastAPI, HTTPException, Request

from app.clock import get_current_time
from tests.support.environment import PLAY_SERVICE_ACCOUNT_KEY

ACCESS_TOKEN = "play-access-token"
PURCHASES_PATH = "/androidpublisher/v3/applications/app.foxleaf/purchases"
BILLING_PERIOD = timedelta(days=30)


class FakePlayStore:
    def __init__(self, mount_app, settings):
        self.subscriptions = {}
        self.lookup_count = 0
        self.acknowledged_tokens = []
        self.error_status = None
        self.can_acknowledge = True
        self._settings = settings

        router = APIRouter(prefix=PURCHASES_PATH, dependencies=[Depends(self.check_request)])
        router.get("/subscriptionsv2/tokens/{token}")(self.get_subscription)
        router.post("/subscriptions/{product_id}/tokens/{token}:acknowledge")(
            self.acknowledge_token
        )
        app = FastAPI()
        app.post("/token")(self.issue_access_token)
        app.include_router(router)
        self.url = mount_app(app)
        self.token_url = f"{self.url}/token"

    def create_subscription(
        self, state="ACTIVE", product_id="app.foxleaf.premium.monthly", **fields
    ):
        token = f"token.{uuid4().hex}"
        self.subscriptions[token] = {
            "kind": "androidpublisher#subscriptionPurchaseV2",
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
            "lineItems": [{"productId": product_id}],
            **fields,
        }
        expires_at = None if state == "PENDING" else get_current_time() + BILLING_PERIOD
        self.update_subscription(token, state, expires_at)
        return token

    def update_subscription(self, token, state, expires_at=None):
        subscription = self.subscriptions[token]
        subscription["subscriptionState"] = f"SUBSCRIPTION_STATE_{state}"
        if expires_at:
            subscription["lineItems"][0]["expiryTime"] = expires_at.isoformat()

    async def issue_access_token(self, request: Request):
        form = dict(parse_qsl((await request.body()).decode()))
        claims = jwt.decode(
            form["assertion"],
            jwt.Key.load(PLAY_SERVICE_ACCOUNT_KEY.public_key(), "RS256"),
            issuer=self._settings.play_service_account_email,
            audience=self.token_url,
        )
        assert form["grant_type"] == "urn:ietf:params:oauth:grant-type:jwt-bearer"
        assert claims["scope"] == "https://www.googleapis.com/auth/androidpublisher"
        return {"access_token": ACCESS_TOKEN, "token_type": "Bearer", "expires_in": 3600}

    async def check_request(self, request: Request):
        if request.headers.get("Authorization") != f"Bearer {ACCESS_TOKEN}":
            raise HTTPException(401)
        if self.error_status:
            raise HTTPException(self.error_status)

    async def get_subscription(self, token: str):
        self.lookup_count += 1
        if token not in self.subscriptions:
            raise HTTPException(400)
        return self.subscriptions[token]

    async def acknowledge_token(self, product_id: str, token: str):
        if not self.can_acknowledge:
            raise HTTPException(503)
        subscription = self.subscriptions[token]
        assert product_id == subscription["lineItems"][0]["productId"]
        subscription["acknowledgementState"] = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
        self.acknowledged_tokens.append(token)


@pytest.fixture
def play_store(mount_app, settings):
    return FakePlayStore(mount_app, settings)


@pytest.fixture
async def purchase_token(reader, play_store):
    """The token of an active Play subscription that is bound to `reader`."""
    token = play_store.create_subscription()
    (await reader.submit_receipt(token, "playStore")).raise_for_status()
    return token
