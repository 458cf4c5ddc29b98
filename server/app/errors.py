from enum import StrEnum, auto


class ErrorCode(StrEnum):
    INVALID_REQUEST = auto()
    INVALID_EMAIL = auto()
    INVALID_CODE = auto()
    CODE_EXPIRED = auto()
    RATE_LIMITED = auto()
    INVALID_TOKEN = auto()
    INVALID_SESSION = auto()
    INVALID_RECEIPT = auto()
    PURCHASE_OWNED_BY_ANOTHER_ACCOUNT = auto()
    REQUEST_TOO_LARGE = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    SERVICE_UNAVAILABLE = auto()
    INTERNAL_ERROR = auto()


class ApiError(Exception):
    """A refused request. `message` is sent to the client."""

    def __init__(
        self, code: ErrorCode, message: str, retry_after_seconds: int | None = None
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.retry_after_seconds = retry_after_seconds


class UpstreamError(Exception):
    """An external service failed, and a retry may succeed.

    The message is logged, so it must not contain a token, a code or an email address.
    """
