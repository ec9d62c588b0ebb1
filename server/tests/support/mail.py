import re
from dataclasses import dataclass

from prontia.mail.models import QueuedMail
from tests.support.database import Database


@dataclass
class Mailbox:
    database: Database
    address: str

    def list_mail(self, **filters):
        return self.database.list_rows(QueuedMail, recipient=self.address, **filters)

    def read_code(self, subject):
        [mail] = self.list_mail(subject=subject)
        return re.search(r"\d{8}", mail.paragraphs[0])[0]
