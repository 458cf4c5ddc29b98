import pytest
from pydantic import NameEmail

from app.mail.messages import build_code_message


@pytest.fixture
def message():
    sender = NameEmail("Foxleaf", "sign-in@example.com")
    return build_code_message(sender, "reader+books@example.com", "012345")


def test_addresses_the_recipient_from_the_sender(message):
    assert message["From"] == "Foxleaf <sign-in@example.com>"
    assert message["To"] == "reader+books@example.com"


def test_has_the_headers_that_receiving_servers_require(message):
    assert message["Date"].datetime.tzinfo is not None
    assert message["Message-ID"].endswith("@example.com>")


@pytest.mark.parametrize("subtype", ["plain", "html"])
def test_each_body_states_the_code_and_its_lifetime(message, subtype):
    body = message.get_body([subtype]).get_content()

    assert "012345" in body
    assert "within 10 minutes" in body
