"""Keeps Google Play purchases current by polling, since Play pushes only through Pub/Sub."""

import logging

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.billing.play_store import MAX_RECHECK_INTERVAL
from app.billing.purchases import OwnershipClaim, record_purchase
from app.billing.reports import InvalidReceiptError
from app.clock import get_current_time
from app.errors import UpstreamError
from app.jobs.queue import JobName
from app.models import Purchase, Store
from app.services import Services

MAX_RECHECKS_PER_RUN = 1000

logger = logging.getLogger(__name__)


async def sync_play_purchase(
    database: AsyncSession,
    services: Services,
    purchase_token: str,
    claim: OwnershipClaim | None = None,
) -> None:
    """Fetch the subscription, record it, and acknowledge it once it is committed."""
    # Ending the caller's transaction frees its connection while Google responds.
    await database.commit()
    report = await services.play_store.fetch_subscription(purchase_token)
    await record_purchase(database, report, claim, services.keyring.encrypt_text(purchase_token))
    if not report.needs_acknowledgement:
        return
    try:
        await services.play_store.acknowledge_subscription(report.product_id, purchase_token)
    except UpstreamError as error:
        logger.warning("Purchase %s is acknowledged at its recheck: %s", report.purchase_id, error)


async def enqueue_play_rechecks(services: Services) -> None:
    statement = (
        select(Purchase.purchase_id)
        .where(col(Purchase.next_check_at) <= get_current_time())
        .order_by(col(Purchase.next_check_at))
        .limit(MAX_RECHECKS_PER_RUN)
    )
    async with services.open_database() as database:
        purchase_ids = (await database.exec(statement)).all()
    for purchase_id in purchase_ids:
        await services.job_queue.enqueue_job(JobName.RECHECK_PLAY_PURCHASE, purchase_id)


async def recheck_play_purchase(services: Services, purchase_id: str) -> None:
    async with services.open_database() as database:
        purchase = await database.get(Purchase, (Store.PLAY_STORE, purchase_id))
        if purchase is None or purchase.encrypted_token is None:
            return
        purchase_token = services.keyring.decrypt_text(purchase.encrypted_token)
        try:
            await sync_play_purchase(database, services, purchase_token)
        except InvalidReceiptError as error:
            # Google discards a token 60 days after its expiry. Before the expiry, a rejection
            # is no evidence of a refund, so `expires_at` is kept and the rechecks continue.
            logger.warning("Recheck of purchase %s was rejected: %s", purchase_id, error)
            now = get_current_time()
            is_current = purchase.expires_at > now
            purchase.next_check_at = now + MAX_RECHECK_INTERVAL if is_current else None
            await database.commit()
