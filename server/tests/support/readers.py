from dataclasses import dataclass
from datetime import datetime
from uuid import uuid4

import httpx2
import pytest

from app.accounts.identities import get_or_create_account
from app.accounts.sessions import create_session
from app.models import AuthProvider


@dataclass
class Reader:
    """A signed-in user of the API."""

    client: httpx2.AsyncClient
    account_id: str
    session_token: str

    async def send_request(self, method, path, **options):
        headers = {"Authorization": f"Bearer {self.session_token}"}
        return await self.client.request(method, path, headers=headers, **options)

    async def get_account(self):
        return await self.send_request("GET", "/account")

    async def delete_account(self):
        return await self.send_request("DELETE", "/account")

    async def sign_out(self):
        return await self.send_request("POST", "/auth/sign-out")

    async def submit_receipt(self, receipt, store="appStore", is_restore=False):
        body = {"store": store, "receipt": receipt, "isRestore": is_restore}
        return await self.send_request("POST", "/account/purchases", json=body)

    async def is_premium(self):
        return (await self.get_account()).json()["premium"]

    async def get_premium_expiry(self):
        return datetime.fromisoformat((await self.get_account()).json()["premiumExpiresAt"])


def build_reader(client, sign_in_response):
    body = sign_in_response.raise_for_status().json()
    return Reader(client, body["account"]["id"], body["sessionToken"])


@pytest.fixture
def create_reader(client, services):
    """Return a function that opens a session. Equal subjects share an account."""

    async def create_reader(subject=None):
        async with services.open_database() as database:
            account = await get_or_create_account(
                database, AuthProvider.EMAIL, subject or uuid4().hex
            )
            session_token = await create_session(database, services.keyring, account.id)
        return Reader(client, str(account.id), session_token)

    return create_reader


@pytest.fixture
async def reader(create_reader):
    return await create_reader()


@pytest.fixture
async def other_reader(create_reader):
    return await create_reader()
