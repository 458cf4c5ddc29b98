from fastapi import APIRouter, Depends, status
from sqlmodel.ext.asyncio.session import AsyncSession

from app.accounts.identities import get_or_create_account
from app.accounts.sessions import create_session
from app.api.client_limit import ClientLimit
from app.api.dependencies import DatabaseDep, ServicesDep
from app.api.error_handlers import describe_errors
from app.api.schemas import (
    AccountResponse,
    AppleSignInRequest,
    EmailCodeRequest,
    EmailCodeResponse,
    EmailVerifyRequest,
    GoogleSignInRequest,
    SignInResponse,
)
from app.auth.apple_tokens import store_apple_token
from app.auth.email_codes import CODE_LIFETIME, RESEND_LIMIT, create_challenge, redeem_code
from app.auth.normalization import normalize_code, normalize_display_name, normalize_email
from app.errors import ErrorCode
from app.keyring import Keyring
from app.models import Account, AuthProvider

router = APIRouter(
    prefix="/auth",
    tags=["auth"],
    dependencies=[Depends(ClientLimit())],
    responses=describe_errors(
        ErrorCode.REQUEST_TOO_LARGE,
        ErrorCode.INVALID_REQUEST,
        ErrorCode.RATE_LIMITED,
        ErrorCode.SERVICE_UNAVAILABLE,
    ),
)

EMAIL_ERRORS = (ErrorCode.INVALID_REQUEST, ErrorCode.INVALID_EMAIL)


async def complete_sign_in(
    database: AsyncSession, keyring: Keyring, account: Account
) -> SignInResponse:
    return SignInResponse(
        session_token=await create_session(database, keyring, account.id),
        account=AccountResponse.model_validate(account),
    )


@router.post(
    "/email/request", status_code=status.HTTP_202_ACCEPTED, responses=describe_errors(*EMAIL_ERRORS)
)
async def request_email_code(
    body: EmailCodeRequest, database: DatabaseDep, services: ServicesDep
) -> EmailCodeResponse:
    """Send a one-time code. The response is the same for known and unknown addresses."""
    await create_challenge(database, services, normalize_email(body.email))
    return EmailCodeResponse(
        resend_after_seconds=RESEND_LIMIT.window.seconds, expires_in_seconds=CODE_LIFETIME.seconds
    )


@router.post(
    "/email/verify",
    responses=describe_errors(*EMAIL_ERRORS, ErrorCode.INVALID_CODE, ErrorCode.CODE_EXPIRED),
)
async def verify_email_code(
    body: EmailVerifyRequest, database: DatabaseDep, services: ServicesDep
) -> SignInResponse:
    account = await redeem_code(
        database, services.keyring, normalize_email(body.email), normalize_code(body.code)
    )
    return await complete_sign_in(database, services.keyring, account)


@router.post("/apple", responses=describe_errors(ErrorCode.INVALID_TOKEN))
async def sign_in_with_apple(
    body: AppleSignInRequest, database: DatabaseDep, services: ServicesDep
) -> SignInResponse:
    identity = await services.apple_sign_in.verify_identity(
        body.identity_token, body.nonce, body.authorization_code
    )
    account = await get_or_create_account(
        database, AuthProvider.APPLE, identity.subject, normalize_display_name(body.display_name)
    )
    await store_apple_token(database, services.keyring, account.id, identity)
    return await complete_sign_in(database, services.keyring, account)


@router.post("/google", responses=describe_errors(ErrorCode.INVALID_TOKEN))
async def sign_in_with_google(
    body: GoogleSignInRequest, database: DatabaseDep, services: ServicesDep
) -> SignInResponse:
    identity = await services.google_sign_in.verify_identity(body.identity_token)
    display_name = normalize_display_name(identity.display_name)
    account = await get_or_create_account(
        database, AuthProvider.GOOGLE, identity.subject, display_name
    )
    return await complete_sign_in(database, services.keyring, account)
