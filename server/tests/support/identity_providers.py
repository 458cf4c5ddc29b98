"""Local fakes of the Apple and Google sign-in endpoints, with generated keys."""

import hashlib
import time
from urllib.parse import parse_qsl
from uuid import uuid4

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from jwt.algorithms import RSAAlgorithm
from starlette.applications import Starlette
from starlette.responses import JSONResponse, Response

from tests.support.environment import APPLE_CLIENT_KEY

PROVIDER_KEY = rsa.generate_private_key(65537, 2048)
UNPUBLISHED_KEY = rsa.generate_private_key(65537, 2048)
RAW_NONCE = "raw-nonce"


class FakeIdentityProvider:
    def __init__(self, mount_app):
        self.is_available = True
        self.key_request_count = 0
        self.key_id = "key-1"
        self.signing_key = PROVIDER_KEY
        self.app = Starlette()
        self.app.add_route("/auth/keys", self.list_keys)
        self.url = mount_app(self.app)

    async def list_keys(self, request):
        self.key_request_count += 1
        if not self.is_available:
            return Response(status_code=503)
        key = RSAAlgorithm.to_jwk(self.signing_key.public_key(), as_dict=True)
        return JSONResponse({"keys": [{**key, "kid": self.key_id, "alg": "RS256", "use": "sig"}]})

    def rotate_key(self):
        self.key_id = "key-2"
        self.signing_key = UNPUBLISHED_KEY

    def build_claims(self, **overrides):
        now = int(time.time())
        claims = {"sub": "user-1", "iat": now, "exp": now + 600, **self.default_claims, **overrides}
        return {name: value for name, value in claims.items() if value is not None}

    def sign_token(self, signing_key=None, **claims):
        key = jwt.Key.load(signing_key or self.signing_key, "RS256")
        return jwt.encode(self.build_claims(**claims), key, headers={"kid": self.key_id})


class FakeGoogle(FakeIdentityProvider):
    def __init__(self, mount_app, settings):
        super().__init__(mount_app)
        self.default_claims = {
            "iss": "https://accounts.google.com",
            "aud": settings.google_web_client_id,
            "azp": "android-client-id",
        }

    async def sign_in(self, client, identity_token=None):
        body = {"identityToken": identity_token or self.sign_token()}
        return await client.post("/auth/google", json=body)


class FakeApple(FakeIdentityProvider):
    def __init__(self, mount_app, settings):
        super().__init__(mount_app)
        self.default_claims = {
            "iss": "https://appleid.apple.com",
            "aud": "app.foxleaf",
            "nonce": hashlib.sha256(RAW_NONCE.encode()).hexdigest(),
        }
        self.team_id = settings.apple_team_id
        self.issued_refresh_tokens = []
        self.revoked_refresh_tokens = []
        self._settings = settings
        self._grants = {}
        self.app.add_route("/auth/token", self.exchange_code, ["POST"])
        self.app.add_route("/auth/revoke", self.revoke_token, ["POST"])

    def issue_code(self, subject="user-1", client_id="app.foxleaf"):
        code = uuid4().hex
        redirect_uri = None if client_id == "app.foxleaf" else self._settings.apple_redirect_uri
        self._grants[code, client_id, redirect_uri] = subject
        return code

    async def sign_in(self, client, identity_token=None, **fields):
        body = {
            "identityToken": identity_token or self.sign_token(),
            "nonce": RAW_NONCE,
            "authorizationCode": self.issue_code(),
            **fields,
        }
        return await client.post("/auth/apple", json=body)

    async def exchange_code(self, request):
        form = dict(parse_qsl((await request.body()).decode()))
        if error_response := self._check_client(form):
            return error_response
        client_id = form["client_id"]
        subject = self._grants.pop((form["code"], client_id, form.get("redirect_uri")), None)
        if subject is None or form["grant_type"] != "authorization_code":
            return JSONResponse({"error": "invalid_grant"}, 400)
        refresh_token = f"refresh-{uuid4().hex}"
        self.issued_refresh_tokens.append((client_id, refresh_token))
        return JSONResponse(
            {
                "access_token": uuid4().hex,
                "token_type": "Bearer",
                "expires_in": 3600,
                "refresh_token": refresh_token,
                "id_token": self.sign_token(sub=subject, aud=client_id),
            }
        )

    async def revoke_token(self, request):
        form = dict(parse_qsl((await request.body()).decode()))
        if error_response := self._check_client(form):
            return error_response
        if form["token_type_hint"] == "refresh_token":
            self.revoked_refresh_tokens.append((form["client_id"], form["token"]))
        return Response()

    def _check_client(self, form):
        if not self.is_available:
            return Response(status_code=503)
        try:
            client_secret = jwt.decode_complete(
                form["client_secret"],
                jwt.Key.load(APPLE_CLIENT_KEY.public_key(), "ES256"),
                issuer=self.team_id,
                subject=form["client_id"],
                audience="https://appleid.apple.com",
                options={"require": ["iat", "exp"]},
            )
        except jwt.InvalidTokenError:
            return JSONResponse({"error": "invalid_client"}, 400)
        assert client_secret["header"]["kid"] == self._settings.apple_key_id
        return None


@pytest.fixture
def apple(mount_app, settings):
    return FakeApple(mount_app, settings)


@pytest.fixture
def google(mount_app, settings):
    return FakeGoogle(mount_app, settings)
