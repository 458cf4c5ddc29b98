import asyncio
import re
import ssl
from email import message_from_bytes, policy

import pytest
import trustme
from aiosmtpd.smtp import SMTP, AuthResult

from tests.support.api import wait_until


class LocalSmtpServer:
    """Records deliveries. The `handle_*` methods are aiosmtpd's hooks."""

    def __init__(self, port, tls_context):
        self.port = port
        self.tls_context = tls_context
        self.messages = []
        self.recipients = []
        self.logins = []
        self.recipient_reply = "250 OK"
        self._server = None

    async def start_listening(self, security="starttls"):
        def create_protocol():
            return SMTP(
                self,
                hostname="localhost",
                tls_context=self.tls_context if security == "starttls" else None,
                require_starttls=security == "starttls",
                authenticator=self.record_login,
            )

        implicit_tls_context = self.tls_context if security == "tls" else None
        self._server = await asyncio.get_running_loop().create_server(
            create_protocol, "127.0.0.1", self.port, ssl=implicit_tls_context
        )

    def stop_listening(self):
        if self._server:
            self._server.close()

    def record_login(self, server, session, envelope, mechanism, credentials):
        self.logins.append((credentials.login.decode(), credentials.password.decode()))
        return AuthResult(success=True)

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.recipients.extend(envelope.rcpt_tos)
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    async def wait_for_code(self):
        await wait_until(lambda: self.messages)
        return re.search(r"\d{6}", self.messages[-1].get_body(["plain"]).get_content())[0]


def create_tls_context(authority):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(context)
    return context


@pytest.fixture
async def smtp_server(settings, unused_tcp_port, monkeypatch):
    """A stopped SMTP server that `settings` points to, with a trusted certificate."""
    authority = trustme.CA()
    server = LocalSmtpServer(unused_tcp_port, create_tls_context(authority))
    settings.smtp_port = server.port
    with authority.cert_pem.tempfile() as certificate_path:
        monkeypatch.setenv("SSL_CERT_FILE", certificate_path)
        yield server
    server.stop_listening()
