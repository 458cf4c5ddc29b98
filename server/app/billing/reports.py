from dataclasses import dataclass
from datetime import datetime

from app.errors import ApiError, ErrorCode
from app.models import Store

PREMIUM_PRODUCT_IDS = {"app.foxleaf.premium.monthly", "app.foxleaf.premium.yearly"}


class InvalidReceiptError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.INVALID_RECEIPT, message)


@dataclass(frozen=True)
class RenewalReport:
    reported_at: datetime
    grace_period_expires_at: datetime | None


@dataclass(frozen=True)
class PurchaseReport:
    """The state of one subscription at `reported_at`, verified as coming from its store."""

    store: Store
    purchase_id: str
    product_id: str
    # The account ID that the app passed to the store at checkout, if any.
    buyer_account_id: str | None
    period_started_at: datetime
    reported_at: datetime
    expires_at: datetime
    grants_access: bool

    # App Store notifications only.
    renewal: RenewalReport | None = None

    # Google Play only.
    superseded_purchase_id: str | None = None
    needs_acknowledgement: bool = False
    next_check_at: datetime | None = None
