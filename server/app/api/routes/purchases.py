from datetime import timedelta

from fastapi import APIRouter, status

from app.api.dependencies import CurrentSessionDep, DatabaseDep, ServicesDep
from app.api.error_handlers import describe_errors
from app.api.schemas import AccountResponse, AppStoreNotificationRequest, PurchaseRequest
from app.billing.play_sync import sync_play_purchase
from app.billing.purchases import OwnershipClaim, record_purchase
from app.errors import ErrorCode
from app.models import Store
from app.rate_limits import RateLimit

# Each Google Play receipt uses API quota that all accounts share.
RECEIPT_LIMIT = RateLimit("receipts_per_account", max_hits=120, window=timedelta(hours=1))

router = APIRouter(
    tags=["purchases"],
    responses=describe_errors(
        ErrorCode.INVALID_RECEIPT,
        ErrorCode.REQUEST_TOO_LARGE,
        ErrorCode.INVALID_REQUEST,
        ErrorCode.SERVICE_UNAVAILABLE,
    ),
)


@router.post(
    "/account/purchases",
    responses=describe_errors(
        ErrorCode.INVALID_SESSION,
        ErrorCode.PURCHASE_OWNED_BY_ANOTHER_ACCOUNT,
        ErrorCode.RATE_LIMITED,
    ),
)
async def submit_purchase(
    body: PurchaseRequest, session: CurrentSessionDep, database: DatabaseDep, services: ServicesDep
) -> AccountResponse:
    """Verify a receipt and bind its purchase to this account. Repeating it changes nothing."""
    account = session.account
    account_hash = services.keyring.compute_hash("account", str(account.id))
    await RECEIPT_LIMIT.record_hit(database, account_hash)
    await database.commit()

    claim = OwnershipClaim(account.id, body.is_restore)
    if body.store is Store.APP_STORE:
        await record_purchase(database, services.app_store.verify_transaction(body.receipt), claim)
    else:
        await sync_play_purchase(database, services, body.receipt, claim)
    return AccountResponse.model_validate(account)


@router.post("/app-store/notifications", status_code=status.HTTP_204_NO_CONTENT)
async def receive_app_store_notification(
    body: AppStoreNotificationRequest, database: DatabaseDep, services: ServicesDep
) -> None:
    """Receive an App Store Server Notification V2. Apple's signature authenticates it."""
    report = services.app_store.verify_notification(body.signed_payload)
    if report is not None:
        await record_purchase(database, report)
