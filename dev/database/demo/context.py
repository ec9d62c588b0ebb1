from dataclasses import dataclass, field
from datetime import date, datetime
from random import Random
from zoneinfo import ZoneInfo

from prontia.clinics.models import Clinic, Platform
from prontia.clinics.schemas import ProfessionalRead, ServiceRead
from prontia.clock import get_local_date, get_now
from prontia.patients.models import Patient
from prontia.scheduling.models import Appointment
from prontia.scope import Actor, ClinicScope, create_system_actor


@dataclass
class DemoClinic:
    """One clinic's rows so far. Each loader reads what the earlier ones added."""

    clinic: Clinic
    # The first is linked to the clinician's login.
    professionals: list[ProfessionalRead]
    services: list[ServiceRead]
    patients_by_name: dict[str, Patient] = field(default_factory=dict)
    scopes_by_login: dict[str, ClinicScope] = field(default_factory=dict)
    appointments: list[Appointment] = field(default_factory=list)
    now: datetime = field(default_factory=get_now)
    random: Random = field(default_factory=lambda: Random(2027))

    @property
    def actor(self) -> Actor:
        return create_system_actor(self.clinic.id)

    @property
    def is_dental(self) -> bool:
        return self.clinic.platform is Platform.DENTAL

    @property
    def timezone(self) -> ZoneInfo:
        return ZoneInfo(self.clinic.timezone)

    @property
    def today(self) -> date:
        return get_local_date(self.now, self.timezone)

    @property
    def clinician_scope(self) -> ClinicScope:
        return self.scopes_by_login["marina.souza" if self.is_dental else "otavio.reis"]
