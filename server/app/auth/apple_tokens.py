"""Keeps Apple refresh tokens, because Apple requires their revocation on account deletion."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.auth.apple import AppleIdentity
from app.jobs.queue import JobName
from app.keyring import Keyring
from app.models import AppleRefreshToken
from app.services import Services


async def store_apple_token(
    database: AsyncSession, keyring: Keyring, account_id: UUID, identity: AppleIdentity
) -> None:
    ciphertext = keyring.encrypt_text(identity.refresh_token)
    await database.exec(
        insert(AppleRefreshToken)
        .values(account_id=account_id, client_id=identity.client_id, encrypted_token=ciphertext)
        .on_conflict_do_update(
            index_elements=["account_id", "client_id"], set_={"encrypted_token": ciphertext}
        )
    )


async def enqueue_apple_revocations(services: Services) -> None:
    """Queue a job for each token of a deleted account. A row stays until Apple confirms."""
    async with services.open_database() as database:
        statement = select(AppleRefreshToken.id).filter_by(account_id=None)
        token_ids = (await database.exec(statement)).all()
    for token_id in token_ids:
        await services.job_queue.enqueue_job(JobName.REVOKE_APPLE_TOKEN, str(token_id))


async def revoke_apple_token(services: Services, token_id: str) -> None:
    async with services.open_database() as database:
        token = await database.get(AppleRefreshToken, UUID(token_id))
        if token is None:
            return
        refresh_token = services.keyring.decrypt_text(token.encrypted_token)
        await services.apple_sign_in.revoke_token(token.client_id, refresh_token)
        await database.delete(token)
        await database.commit()
