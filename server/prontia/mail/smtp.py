"""Delivery of one queued mail to the operator's SMTP server. It blocks, so run it in a thread."""

import smtplib
import ssl
from email.headerregistry import Address
from email.message import EmailMessage

from jinja2 import Environment, PackageLoader

from prontia.config import Settings, get_settings
from prontia.mail.models import QueuedMail

SMTP_TIMEOUT_SECONDS = 15

_templates = Environment(loader=PackageLoader("prontia.mail"), autoescape=True)


def send_mail(mail: QueuedMail) -> None:
    settings = get_settings()
    with _open_connection(settings) as connection:
        if settings.smtp_security == "starttls":
            connection.starttls(context=ssl.create_default_context())
        if settings.smtp_username:
            connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
        connection.send_message(build_message(mail, settings.mail_from))


def build_message(mail: QueuedMail, sender_address: str) -> EmailMessage:
    sender = Address(_sanitize_header_text(mail.sender_name), addr_spec=sender_address)
    message = EmailMessage()
    message["From"] = sender
    message["To"] = mail.recipient
    message["Subject"] = _sanitize_header_text(mail.subject)
    message["Date"] = mail.created_at
    # The same id on every attempt lets a mailbox drop a duplicate.
    message["Message-ID"] = f"<{mail.id}@{sender.domain}>"
    message.set_content("\n\n".join(mail.paragraphs), cte="quoted-printable")
    html = _templates.get_template("mail.html").render(mail=mail)
    message.add_alternative(html, subtype="html", cte="quoted-printable")
    return message


def _sanitize_header_text(text: str) -> str:
    # EmailMessage decodes an RFC 2047 encoded word ("=?…?="), which can hold a line break.
    return " ".join(text.split()).replace("=?", "= ?")


def _open_connection(settings: Settings) -> smtplib.SMTP:
    if settings.smtp_security == "tls":
        return smtplib.SMTP_SSL(
            settings.smtp_host,
            settings.smtp_port,
            timeout=SMTP_TIMEOUT_SECONDS,
            context=ssl.create_default_context(),
        )
    return smtplib.SMTP(settings.smtp_host, settings.smtp_port, timeout=SMTP_TIMEOUT_SECONDS)
