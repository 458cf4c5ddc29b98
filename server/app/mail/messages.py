from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import make_msgid
from pathlib import Path
from string import Template

from pydantic import NameEmail

from app.auth.email_codes import CODE_LIFETIME
from app.clock import get_current_time

TEMPLATE_DIRECTORY = Path(__file__).parent / "templates"
TEXT_TEMPLATE = Template((TEMPLATE_DIRECTORY / "sign_in_code.txt").read_text("utf-8"))
HTML_TEMPLATE = Template((TEMPLATE_DIRECTORY / "sign_in_code.html").read_text("utf-8"))


def build_code_message(sender: NameEmail, recipient: str, code: str) -> EmailMessage:
    sender_address = Address(sender.name, addr_spec=sender.email)
    message = EmailMessage()
    message["From"] = sender_address
    message["To"] = Address(addr_spec=recipient)
    # Mail relays log subjects, so the code appears only in the body.
    message["Subject"] = "Your Foxleaf sign-in code"
    message["Date"] = get_current_time()
    message["Message-ID"] = make_msgid(domain=sender_address.domain)
    message["Auto-Submitted"] = "auto-generated"

    values = {"code": code, "lifetime_minutes": CODE_LIFETIME.seconds // 60}
    message.set_content(TEXT_TEMPLATE.substitute(values))
    message.add_alternative(HTML_TEMPLATE.substitute(values), subtype="html")
    return message
