import os
import secrets

from cryptography.hazmat.primitives.asymmetric import ec, rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

APPLE_CLIENT_KEY = ec.generate_private_key(ec.SECP256R1())
PLAY_SERVICE_ACCOUNT_KEY = rsa.generate_private_key(65537, 2048)
REDIS_URL = os.environ.get("REDIS_URL")


def encode_pem(private_key):
    return private_key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()


def build_environment(database_url, queue_name):
    return {
        "DATABASE_URL": database_url,
        "DATABASE_POOL_SIZE": "8",
        "REDIS_URL": REDIS_URL or "unix:///nonexistent/redis.sock",
        "JOB_QUEUE_NAME": queue_name,
        "SESSION_SECRET": secrets.token_hex(32),
        "DATA_SECRET": secrets.token_hex(32),
        "SMTP_HOST": "127.0.0.1",
        "SMTP_SENDER": "Foxleaf <sign-in@example.com>",
        "APPLE_TEAM_ID": "TEAM123456",
        "APPLE_KEY_ID": "KEY1234567",
        "APPLE_PRIVATE_KEY": encode_pem(APPLE_CLIENT_KEY),
        "APPLE_SERVICES_ID": "app.foxleaf.android",
        "APPLE_REDIRECT_URI": "https://example.com/auth/apple/callback",
        "GOOGLE_WEB_CLIENT_ID": "web-client-id",
        "GOOGLE_IOS_CLIENT_ID": "ios-client-id",
        "PLAY_SERVICE_ACCOUNT_EMAIL": "play@example.com",
        "PLAY_PRIVATE_KEY": encode_pem(PLAY_SERVICE_ACCOUNT_KEY),
    }
