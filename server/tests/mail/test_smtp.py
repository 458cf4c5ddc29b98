import pytest
import trustme
from pydantic import SecretStr

from app.errors import UpstreamError
from app.mail.smtp import SmtpMailer
from tests.support.api import EMAIL
from tests.support.smtp import create_tls_context


async def send_code(settings):
    await SmtpMailer(settings).send_code(EMAIL, "012345")


@pytest.mark.parametrize("security", ["starttls", "tls", "none"])
async def test_delivers_in_each_security_mode(settings, smtp_server, security):
    settings.smtp_security = security
    await smtp_server.start_listening(security)

    await send_code(settings)

    assert smtp_server.recipients == [EMAIL]


async def test_refuses_a_server_without_tls_by_default(settings, smtp_server):
    await smtp_server.start_listening("none")

    with pytest.raises(UpstreamError, match="STARTTLS"):
        await send_code(settings)


async def test_refuses_an_untrusted_certificate(settings, smtp_server):
    smtp_server.tls_context = create_tls_context(trustme.CA())
    await smtp_server.start_listening()

    with pytest.raises(UpstreamError, match="CERTIFICATE_VERIFY_FAILED"):
        await send_code(settings)


async def test_logs_in_with_the_configured_credentials(settings, smtp_server):
    settings.smtp_username, settings.smtp_password = "user", SecretStr("password")
    await smtp_server.start_listening()

    await send_code(settings)

    assert smtp_server.logins == [("user", "password")]


async def test_temporary_refusal_is_retryable(settings, smtp_server):
    smtp_server.recipient_reply = "451 Try again later"
    await smtp_server.start_listening()

    with pytest.raises(UpstreamError, match="451"):
        await send_code(settings)


async def test_permanent_refusal_is_logged_without_the_address(settings, smtp_server, caplog):
    smtp_server.recipient_reply = f"550 No mailbox {EMAIL}"
    await smtp_server.start_listening()

    await send_code(settings)

    assert "550" in caplog.text
    assert EMAIL not in caplog.text
