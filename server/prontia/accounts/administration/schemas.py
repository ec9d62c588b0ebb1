from enum import StrEnum

from prontia.accounts.schemas import Login
from prontia.pagination import PageQuery
from prontia.patients.schemas import PatientEmail
from prontia.schemas import ApiModel, SearchText, ShortText


class AccountGroup(StrEnum):
    STAFF = "staff"
    PATIENTS = "patients"


class AccountQuery(PageQuery):
    query: SearchText = ""
    group: AccountGroup | None = None


class ContactInput(ApiModel):
    name: ShortText
    email: PatientEmail | None = None


class MemberReference(ApiModel):
    login: Login


class AccountInput(ContactInput):
    login: Login
