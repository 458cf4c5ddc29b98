"""Conventions for HTTP requests to Apple and Google."""

from collections.abc import Iterator
from contextlib import contextmanager

import httpx2
from authlib.common.errors import AuthlibBaseError

from app.errors import UpstreamError

# A request makes at most three upstream calls, and the app waits 10 s for its response.
UPSTREAM_TIMEOUT_SECONDS = 3


@contextmanager
def translate_upstream_errors(operation: str) -> Iterator[None]:
    """Raise `UpstreamError` for a failed request or an unparsable response.

    The cause is dropped, because its message can contain a URL or a body with a token.
    """
    try:
        yield
    except httpx2.HTTPStatusError as error:
        raise UpstreamError(f"{operation} returned HTTP {error.response.status_code}") from None
    except AuthlibBaseError as error:
        raise UpstreamError(f"{operation} returned OAuth error {error.error}") from None
    except (httpx2.HTTPError, ValueError) as error:
        raise UpstreamError(f"{operation} failed with {type(error).__name__}") from None
