from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import ConfigDict, Field, StrictBool

from app.camel_model import CamelModel
from app.errors import ErrorCode
from app.models import AuthProvider, Store

Token = Annotated[str, Field(min_length=1, max_length=8192)]


class ErrorResponse(CamelModel):
    code: ErrorCode
    message: str
    retry_after_seconds: int | None = None


class HealthResponse(CamelModel):
    status: Literal["ok"]
    server_time: datetime


class AccountResponse(CamelModel):
    model_config = ConfigDict(from_attributes=True)

    id: UUID
    auth_provider: AuthProvider
    display_name: str | None
    created_at: datetime
    premium: bool
    premium_expires_at: datetime | None


class SignInResponse(CamelModel):
    session_token: str
    account: AccountResponse


class EmailCodeRequest(CamelModel):
    email: str = Field(max_length=512)


class EmailCodeResponse(CamelModel):
    resend_after_seconds: int
    expires_in_seconds: int


class EmailVerifyRequest(EmailCodeRequest):
    code: str = Field(max_length=64)


class AppleSignInRequest(CamelModel):
    identity_token: Token
    nonce: Token = Field(description="The raw nonce, whose SHA-256 is in identityToken.")
    authorization_code: Token
    display_name: str | None = Field(default=None, max_length=200)


class GoogleSignInRequest(CamelModel):
    identity_token: Token


class PurchaseRequest(CamelModel):
    store: Store
    receipt: str = Field(
        min_length=1,
        max_length=16384,
        description="The signed App Store transaction, or the Google Play purchase token.",
    )
    is_restore: StrictBool


class AppStoreNotificationRequest(CamelModel):
    signed_payload: str = Field(min_length=1)


class AccountEventsRequest(CamelModel):
    session_token: Token


class AccountUpdatedEvent(CamelModel):
    type: Literal["accountUpdated"] = "accountUpdated"
    account: AccountResponse


class AccountDeletedEvent(CamelModel):
    type: Literal["accountDeleted"] = "accountDeleted"
