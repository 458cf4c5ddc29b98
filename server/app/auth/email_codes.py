"""One-time email codes. Every `email` and `code` parameter is already normalized."""

import hmac
import secrets
from datetime import timedelta
from uuid import UUID

from sqlmodel import delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.accounts.identities import get_or_create_account
from app.auth.normalization import CODE_LENGTH
from app.clock import get_current_time
from app.database import acquire_advisory_lock
from app.errors import ApiError, ErrorCode
from app.jobs.queue import JobName
from app.keyring import Keyring
from app.models import Account, AuthProvider, EmailChallenge
from app.rate_limits import RateLimit
from app.services import Services

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPTS_PER_CODE = 5

RESEND_LIMIT = RateLimit("code_resends", max_hits=1, window=timedelta(seconds=60))
REQUEST_LIMIT = RateLimit("codes_per_address", max_hits=5, window=timedelta(hours=1))
FAILURE_LIMIT = RateLimit("failures_per_address", max_hits=20, window=timedelta(days=1))


def hash_email(keyring: Keyring, email: str) -> str:
    return keyring.compute_hash("email", email)


def hash_code(keyring: Keyring, challenge: EmailChallenge, code: str) -> str:
    return keyring.compute_hash("code", str(challenge.id), challenge.email_hash, code)


async def create_challenge(database: AsyncSession, services: Services, email: str) -> None:
    """Replace the address's challenge and queue the job that sends its code."""
    email_hash = hash_email(services.keyring, email)
    await REQUEST_LIMIT.record_hit(database, email_hash)
    await RESEND_LIMIT.record_hit(database, email_hash)

    await database.exec(delete(EmailChallenge).filter_by(email_hash=email_hash))
    challenge = EmailChallenge(
        email_hash=email_hash,
        encrypted_email=services.keyring.encrypt_text(email),
        expires_at=get_current_time() + CODE_LIFETIME,
    )
    database.add(challenge)

    # The job is queued before the commit, so that a queue outage keeps the previous code and
    # counts toward no limit. The lock makes the job wait for the commit.
    await acquire_advisory_lock(database, str(challenge.id))
    await services.job_queue.enqueue_job(JobName.SEND_EMAIL_CODE, str(challenge.id))
    await database.commit()


async def send_email_code(services: Services, challenge_id: str) -> None:
    """Generate and send the code. It is generated here so that it never enters the queue."""
    async with services.open_database() as database:
        await acquire_advisory_lock(database, challenge_id)
        challenge = await database.get(EmailChallenge, UUID(challenge_id), with_for_update=True)
        if challenge is None or challenge.encrypted_email is None or not is_active(challenge):
            return

        email = services.keyring.decrypt_text(challenge.encrypted_email)
        code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
        challenge.code_hash = hash_code(services.keyring, challenge, code)
        await database.commit()

        await services.mailer.send_code(email, code)

        await database.exec(
            update(EmailChallenge).filter_by(id=challenge.id).values(encrypted_email=None)
        )
        await database.commit()


async def redeem_code(database: AsyncSession, keyring: Keyring, email: str, code: str) -> Account:
    """Consume the code in the caller's transaction, and return the address's account."""
    email_hash = hash_email(keyring, email)
    statement = select(EmailChallenge).filter_by(email_hash=email_hash).with_for_update()
    challenge = (await database.exec(statement)).first()
    if challenge is None or challenge.code_hash is None or not is_active(challenge):
        raise ApiError(ErrorCode.CODE_EXPIRED, "email has no active code; request a new one")

    await FAILURE_LIMIT.record_hit(database, email_hash)
    if not hmac.compare_digest(challenge.code_hash, hash_code(keyring, challenge, code)):
        challenge.attempt_count += 1
        # Raising rolls the transaction back, so the failure is committed first.
        await database.commit()
        raise ApiError(ErrorCode.INVALID_CODE, "code is incorrect")

    await FAILURE_LIMIT.reset_counter(database, email_hash)
    await database.delete(challenge)
    return await get_or_create_account(database, AuthProvider.EMAIL, email_hash)


def is_active(challenge: EmailChallenge) -> bool:
    return (
        challenge.expires_at > get_current_time()
        and challenge.attempt_count < MAX_ATTEMPTS_PER_CODE
    )
