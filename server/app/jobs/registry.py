from collections.abc import Callable, Coroutine

from app.auth.apple_tokens import enqueue_apple_revocations, revoke_apple_token
from app.auth.email_codes import send_email_code
from app.billing.play_sync import enqueue_play_rechecks, recheck_play_purchase
from app.jobs.purge import purge_expired_rows
from app.jobs.queue import JobName
from app.services import Services

QUEUED_JOBS: dict[JobName, Callable[[Services, str], Coroutine[None, None, None]]] = {
    JobName.SEND_EMAIL_CODE: send_email_code,
    JobName.REVOKE_APPLE_TOKEN: revoke_apple_token,
    JobName.RECHECK_PLAY_PURCHASE: recheck_play_purchase,
}

# Each of these runs once a minute.
PERIODIC_JOBS = [enqueue_apple_revocations, enqueue_play_rechecks, purge_expired_rows]
