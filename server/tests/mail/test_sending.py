from datetime import timedelta
from email import message_from_bytes
from unittest.mock import patch

import pytest
from sqlmodel import delete

from prontia.mail.models import QueuedMail
from prontia.mail.sending import delete_expired_mail, send_queued_mail
from prontia.mail.smtp import build_message


def build_mail(**overrides):
    values = {"sender_name": "Aurora", "recipient": "ana@example.com", "subject": "Olá"}
    return QueuedMail(**values | {"paragraphs": ["Texto"]} | overrides)


@pytest.fixture
def send_mail(database, mailbox):
    database.execute_statement(delete(QueuedMail))
    database.insert_row(build_mail(recipient=mailbox.address))
    with patch("prontia.mail.sending.send_mail") as mock:
        yield mock


def test_sent_mail_leaves_the_queue(database, mailbox, send_mail):
    database.run_operation(send_queued_mail)

    assert (send_mail.call_count, mailbox.list_mail()) == (1, [])


@pytest.mark.parametrize(("seconds", "expected_attempt_count"), [(29, 1), (30, 2)])
def test_failed_mail_is_retried_after_delay(
    database, clock, send_mail, seconds, expected_attempt_count
):
    send_mail.side_effect = ConnectionRefusedError
    database.run_operation(send_queued_mail)
    clock.shift(timedelta(seconds=seconds))

    database.run_operation(send_queued_mail)

    assert send_mail.call_count == expected_attempt_count


def test_unsent_mail_is_deleted_after_three_days(database, clock, mailbox, send_mail):
    clock.shift(timedelta(days=3))

    database.run_operation(delete_expired_mail)

    assert mailbox.list_mail() == []


def test_text_stays_text_in_html():
    message = build_message(build_mail(paragraphs=["<b>Ana</b>"]), "prontia@example.com")

    assert "&lt;b&gt;Ana&lt;/b&gt;" in message.get_body(("html",)).get_content()


def test_clinic_name_stays_text_in_header():
    mail = build_mail(sender_name="Aurora <x@example.com>,\u2028Bcc: y@example.com")

    [sender] = build_message(mail, "prontia@example.com")["From"].addresses

    assert sender.addr_spec == "prontia@example.com"


@pytest.mark.parametrize("field", ["sender_name", "subject"])
def test_encoded_word_in_text_adds_no_header(field):
    mail = build_mail(**{field: "=?utf-8?q?Aurora=0ABcc:_y@example.com?="})

    content = build_message(mail, "prontia@example.com").as_bytes()

    assert message_from_bytes(content)["Bcc"] is None
