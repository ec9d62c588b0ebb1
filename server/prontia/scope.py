"""Who is acting, and which rows they can reach."""

from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID
from zoneinfo import ZoneInfo


class Role(StrEnum):
    PATIENT = "patient"
    STAFF = "staff"
    MANAGER = "manager"


@dataclass(frozen=True)
class Actor:
    """The author of a change. Commands and jobs have no user."""

    clinic_id: UUID
    user_id: UUID | None
    user_name: str | None


@dataclass(frozen=True)
class ClinicScope(Actor):
    """An authenticated user acting through one membership."""

    user_id: UUID
    user_name: str
    membership_id: UUID
    role: Role
    # Set for the patient role only, where it limits every query to that patient's rows.
    patient_id: UUID | None
    professional_id: UUID | None
    is_guardian: bool
    timezone: ZoneInfo
    cancel_cutoff_h: int

    @property
    def is_staff(self) -> bool:
        return self.role is not Role.PATIENT

    @property
    def is_manager(self) -> bool:
        return self.role is Role.MANAGER


def create_system_actor(clinic_id: UUID) -> Actor:
    return Actor(clinic_id=clinic_id, user_id=None, user_name=None)
