import hmac
from base64 import urlsafe_b64encode

import jwt
from cryptography.fernet import Fernet
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.kdf.hkdf import HKDF
from pydantic import SecretStr

from app.config import CoreSettings


def derive_key(secret: SecretStr, purpose: bytes) -> bytes:
    key_derivation = HKDF(SHA256(), length=32, salt=None, info=purpose)
    return key_derivation.derive(secret.get_secret_value().encode())


class Keyring:
    """Keys that are derived from the configured secrets and never stored in the database."""

    def __init__(self, settings: CoreSettings) -> None:
        self.session_key = jwt.Key.from_secret(derive_key(settings.session_secret, b"session"))
        self._hash_key = derive_key(settings.data_secret, b"hash")
        self._cipher = Fernet(urlsafe_b64encode(derive_key(settings.data_secret, b"encryption")))

    def compute_hash(self, *parts: str) -> str:
        return hmac.digest(self._hash_key, "\0".join(parts).encode(), "sha256").hex()

    def encrypt_text(self, plaintext: str) -> bytes:
        return self._cipher.encrypt(plaintext.encode())

    def decrypt_text(self, ciphertext: bytes) -> str:
        return self._cipher.decrypt(ciphertext).decode()
