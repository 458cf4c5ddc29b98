"""Records store reports, and derives each account's premium expiry from its purchases."""

from dataclasses import dataclass
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.accounts.changes import publish_account_change
from app.billing.reports import PurchaseReport, RenewalReport
from app.database import acquire_advisory_lock
from app.errors import ApiError, ErrorCode
from app.models import Account, Purchase


@dataclass(frozen=True)
class OwnershipClaim:
    account_id: UUID
    is_restore: bool


async def record_purchase(
    database: AsyncSession,
    report: PurchaseReport,
    claim: OwnershipClaim | None = None,
    encrypted_token: bytes | None = None,
) -> None:
    """Commit the report, the claim and the resulting entitlements in one transaction."""
    purchase = await lock_purchase(database, report, report.purchase_id)
    account_ids = {purchase.account_id, claim.account_id if claim else None}
    superseded_purchase = None
    if report.superseded_purchase_id:
        superseded_purchase = await lock_purchase(database, report, report.superseded_purchase_id)
        account_ids.add(superseded_purchase.account_id)
    # Account deletion locks the account before its purchase rows, so the same order is used here.
    accounts = await lock_accounts(database, account_ids)

    if claim:
        if claim.account_id not in accounts:
            raise ApiError(ErrorCode.INVALID_SESSION, "The account was deleted")
        apply_claim(purchase, report, claim)
    apply_report(purchase, report)
    purchase.encrypted_token = encrypted_token
    if report.renewal:
        apply_renewal(purchase, report.renewal)
    if superseded_purchase:
        superseded_purchase.is_superseded = True

    for account in accounts.values():
        await update_entitlement(database, account)
    await database.commit()


async def lock_purchase(
    database: AsyncSession, report: PurchaseReport, purchase_id: str
) -> Purchase:
    """Lock the purchase. An unknown one is created without an owner or access."""
    await acquire_advisory_lock(database, f"{report.store}:{purchase_id}")
    purchase = await database.get(Purchase, (report.store, purchase_id), populate_existing=True)
    if purchase is None:
        purchase = Purchase(
            store=report.store,
            purchase_id=purchase_id,
            period_started_at=report.period_started_at,
            reported_at=report.reported_at,
            expires_at=report.expires_at,
        )
        database.add(purchase)
    return purchase


async def lock_accounts(
    database: AsyncSession, account_ids: set[UUID | None]
) -> dict[UUID, Account]:
    """Lock the accounts in ID order, so that opposite restores cannot deadlock."""
    statement = (
        select(Account)
        .where(col(Account.id).in_(account_ids - {None}))
        .order_by(col(Account.id))
        .with_for_update()
        .execution_options(populate_existing=True)
    )
    return {account.id: account for account in await database.exec(statement)}


def apply_claim(purchase: Purchase, report: PurchaseReport, claim: OwnershipClaim) -> None:
    owner_id = purchase.account_id or report.buyer_account_id or claim.account_id
    if not claim.is_restore and str(owner_id).lower() != str(claim.account_id):
        raise ApiError(
            ErrorCode.PURCHASE_OWNED_BY_ANOTHER_ACCOUNT,
            "The purchase belongs to another account; set isRestore to move it",
        )
    purchase.account_id = claim.account_id


def apply_report(purchase: Purchase, report: PurchaseReport) -> None:
    """Keep the newest report about the newest billing period.

    That ignores a receipt from before a refund, and a refund of an earlier period.
    """
    stored_version = (purchase.period_started_at, purchase.reported_at)
    if (report.period_started_at, report.reported_at) < stored_version:
        return
    purchase.period_started_at = report.period_started_at
    purchase.reported_at = report.reported_at
    purchase.expires_at = report.expires_at
    purchase.grants_access = report.grants_access
    purchase.next_check_at = report.next_check_at


def apply_renewal(purchase: Purchase, renewal: RenewalReport) -> None:
    if purchase.renewal_reported_at and renewal.reported_at < purchase.renewal_reported_at:
        return
    purchase.renewal_reported_at = renewal.reported_at
    purchase.grace_period_expires_at = renewal.grace_period_expires_at


async def update_entitlement(database: AsyncSession, account: Account) -> None:
    purchases = await database.exec(select(Purchase).filter_by(account_id=account.id))
    expiry_times = [purchase.entitlement_expires_at for purchase in purchases]
    premium_expires_at = max(filter(None, expiry_times), default=None)
    if premium_expires_at != account.premium_expires_at:
        account.premium_expires_at = premium_expires_at
        await publish_account_change(database, account.id)
