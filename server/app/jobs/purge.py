from datetime import timedelta

from sqlmodel import col, delete, func, select

from app.clock import get_current_time
from app.models import AccountSession, EmailChallenge, Purchase, RateLimitCounter
from app.services import Services

# Longer than the longest plan, so every receipt of a purged purchase has expired.
PURCHASE_RETENTION = timedelta(days=400)
PURGE_STATEMENT_TIMEOUT = "50s"


async def purge_expired_rows(services: Services) -> None:
    now = get_current_time()
    statements = [
        delete(EmailChallenge).where(col(EmailChallenge.expires_at) <= now),
        delete(RateLimitCounter).where(col(RateLimitCounter.expires_at) <= now),
        delete(AccountSession).where(col(AccountSession.expires_at) <= now),
        delete(Purchase).where(col(Purchase.expires_at) <= now - PURCHASE_RETENTION),
    ]
    set_local_timeout = select(func.set_config("statement_timeout", PURGE_STATEMENT_TIMEOUT, True))
    async with services.open_database() as database:
        for statement in statements:
            await database.exec(set_local_timeout)
            await database.exec(statement)
            await database.commit()
