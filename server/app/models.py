from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel, UniqueConstraint

from app.clock import get_current_time


class AuthProvider(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"
    EMAIL = "email"


class Store(StrEnum):
    APP_STORE = "appStore"
    PLAY_STORE = "playStore"


class Account(SQLModel, table=True):
    __table_args__ = (UniqueConstraint("auth_provider", "subject"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    auth_provider: AuthProvider
    # The provider's `sub` claim, or the keyed hash of the email address.
    subject: str
    display_name: str | None = None
    created_at: datetime = Field(default_factory=get_current_time)
    # The latest `entitlement_expires_at` among the account's purchases.
    premium_expires_at: datetime | None = None

    @property
    def premium(self) -> bool:
        return self.premium_expires_at is not None and self.premium_expires_at > get_current_time()


class AccountSession(SQLModel, table=True):
    __tablename__ = "account_session"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    account_id: UUID = Field(foreign_key="account.id", ondelete="CASCADE", index=True)
    expires_at: datetime = Field(index=True)


class AppleRefreshToken(SQLModel, table=True):
    __tablename__ = "apple_refresh_token"
    __table_args__ = (UniqueConstraint("account_id", "client_id"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    # NULL after the account is deleted, which queues the token for revocation.
    account_id: UUID | None = Field(foreign_key="account.id", ondelete="SET NULL")
    client_id: str
    encrypted_token: bytes


class EmailChallenge(SQLModel, table=True):
    __tablename__ = "email_challenge"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email_hash: str = Field(unique=True)
    # NULL once the code has been sent.
    encrypted_email: bytes | None
    # NULL until the worker generates the code.
    code_hash: str | None = None
    attempt_count: int = 0
    expires_at: datetime = Field(index=True)


class RateLimitCounter(SQLModel, table=True):
    __tablename__ = "rate_limit_counter"

    name: str = Field(primary_key=True)
    subject_hash: str = Field(primary_key=True)
    hit_count: int
    expires_at: datetime = Field(index=True)


class Purchase(SQLModel, table=True):
    """A subscription. It outlives its account, so that a refunded receipt stays refunded."""

    store: Store = Field(primary_key=True)
    # Apple's originalTransactionId, or the SHA-256 of the Play purchase token.
    purchase_id: str = Field(primary_key=True)
    account_id: UUID | None = Field(
        default=None, foreign_key="account.id", ondelete="SET NULL", index=True
    )
    period_started_at: datetime
    reported_at: datetime
    expires_at: datetime = Field(index=True)
    grants_access: bool = False

    # App Store only.
    grace_period_expires_at: datetime | None = None
    renewal_reported_at: datetime | None = None

    # Google Play only.
    is_superseded: bool = False
    encrypted_token: bytes | None = None
    next_check_at: datetime | None = Field(default=None, index=True)

    @property
    def entitlement_expires_at(self) -> datetime | None:
        if self.is_superseded or not self.grants_access:
            return None
        return max(self.expires_at, self.grace_period_expires_at or self.expires_at)
