"""Sessions. The token only names a row, so renewal and revocation never change the token."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

import jwt
from sqlmodel import bindparam, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.accounts.changes import publish_account_change
from app.clock import get_current_time
from app.errors import ApiError, ErrorCode
from app.keyring import Keyring
from app.models import Account, AccountSession

SESSION_LIFETIME = timedelta(days=365)
RENEWAL_INTERVAL = timedelta(days=1)

# Every authenticated request runs this statement, so it is built once.
SELECT_SESSION = (
    select(Account, AccountSession.expires_at)
    .join(AccountSession)
    .where(AccountSession.id == bindparam("session_id"))
)


@dataclass(frozen=True)
class AuthenticatedSession:
    id: UUID
    account: Account


async def create_session(database: AsyncSession, keyring: Keyring, account_id: UUID) -> str:
    """Commit a new session, with the rest of the caller's transaction, and return its token."""
    expires_at = get_current_time() + SESSION_LIFETIME
    session = AccountSession(account_id=account_id, expires_at=expires_at)
    database.add(session)
    await database.commit()
    return encode_session_token(keyring, session.id)


def encode_session_token(keyring: Keyring, session_id: UUID) -> str:
    return jwt.encode({"sid": str(session_id)}, keyring.session_key)


def decode_session_token(keyring: Keyring, session_token: str) -> UUID:
    try:
        claims = jwt.decode(session_token, keyring.session_key)
    except jwt.InvalidTokenError as error:
        raise ApiError(ErrorCode.INVALID_SESSION, "The session token is invalid") from error
    return UUID(claims["sid"])


async def authenticate_session(
    database: AsyncSession, keyring: Keyring, session_token: str
) -> AuthenticatedSession:
    """Load the token's session, and extend it at most once per `RENEWAL_INTERVAL`."""
    session_id = decode_session_token(keyring, session_token)
    row = (await database.exec(SELECT_SESSION, params={"session_id": session_id})).first()
    if row is None:
        raise ApiError(ErrorCode.INVALID_SESSION, "The session was revoked")

    account, expires_at = row
    now = get_current_time()
    if expires_at <= now:
        raise ApiError(ErrorCode.INVALID_SESSION, "The session has expired")

    renewed_expires_at = now + SESSION_LIFETIME
    if renewed_expires_at - expires_at >= RENEWAL_INTERVAL:
        await database.exec(
            update(AccountSession).filter_by(id=session_id).values(expires_at=renewed_expires_at)
        )
        await database.commit()
    return AuthenticatedSession(session_id, account)


async def revoke_session(database: AsyncSession, session: AuthenticatedSession) -> None:
    await database.exec(delete(AccountSession).filter_by(id=session.id))
    await publish_account_change(database, session.account.id)
    await database.commit()
