from pydantic import SecretStr

from app.config import CoreSettings, PostgresUrl, RandomSecret


class DevSettings(CoreSettings):
    database_url: PostgresUrl = "postgresql:///foxleaf"
    database_pool_size: int = 5
    # Constant secrets keep sessions and accounts valid across restarts.
    session_secret: RandomSecret = SecretStr("development-only-session-secret-0123456789")
    data_secret: RandomSecret = SecretStr("development-only-data-secret-0123456789")
    # Browser tests sign in many addresses from one loopback address.
    client_requests_per_hour: int = 1_000_000
