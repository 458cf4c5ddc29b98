import asyncio
import logging

import aiosmtplib

from app.config import SmtpSettings
from app.errors import UpstreamError
from app.mail.messages import build_code_message

SEND_TIMEOUT_SECONDS = 20
MIN_PERMANENT_REPLY_CODE = 500

logger = logging.getLogger(__name__)


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    async def send_code(self, email: str, code: str) -> None:
        """Send the code. Errors omit the server's reply text, which can quote the address."""
        settings = self._settings
        password = settings.smtp_password.get_secret_value() if settings.smtp_password else None
        try:
            # The timeout of aiosmtplib applies to each command, not to the whole delivery.
            async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
                await aiosmtplib.send(
                    build_code_message(settings.smtp_sender, email, code),
                    hostname=settings.smtp_host,
                    port=settings.smtp_port,
                    username=settings.smtp_username,
                    password=password,
                    use_tls=settings.smtp_security == "tls",
                    start_tls=settings.smtp_security == "starttls",
                )
        except aiosmtplib.SMTPRecipientsRefused as error:
            reply_code = error.recipients[0].code
            if reply_code < MIN_PERMANENT_REPLY_CODE:
                raise UpstreamError(f"SMTP deferred the recipient with {reply_code}") from None
            logger.warning("SMTP refused the recipient permanently with %d", reply_code)
        except aiosmtplib.SMTPResponseException as error:
            raise UpstreamError(f"SMTP failed with {type(error).__name__} {error.code}") from None
        except (aiosmtplib.SMTPException, OSError) as error:
            raise UpstreamError(f"SMTP failed with {error!r}") from None
