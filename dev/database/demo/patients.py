from datetime import timedelta

from faker import Faker
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.database.demo.context import DemoClinic
from prontia.patient_import.text import build_comparison_key
from prontia.patients.models import Patient
from prontia.tax_ids import normalize_cpf

# These patients have the appointments nearest to now, and other loaders refer to them by name.
FEATURED_NAMES = [
    "Ana Ribeiro",
    "Bruno Costa",
    "Iris Campos",
    "Carla Mendes",
    "Lucas Faria",
    "Elisa Prado",
    "Diego Alves",
    "João Viana",
    "Karina Lopes",
    "Hugo Teles",
]
PATIENT_COUNT = 320
REGISTRATION_PERIOD_DAYS = 540


async def load_patients(session: AsyncSession, demo: DemoClinic) -> None:
    faker = Faker("pt_BR")
    faker.seed_instance(demo.clinic.name)
    generated_names = [f"{faker.first_name()} {faker.last_name()}" for _ in range(PATIENT_COUNT)]
    names = list(dict.fromkeys(FEATURED_NAMES + generated_names))
    for index, name in enumerate(names):
        # The featured patients come first, so they have been registered for longest.
        days_registered = REGISTRATION_PERIOD_DAYS * (1 - index / len(names))
        demo.patients_by_name[name] = Patient(
            clinic_id=demo.clinic.id,
            created_at=demo.now - timedelta(days=days_registered + demo.random.randint(0, 20)),
            name=name,
            birth_date=faker.date_of_birth(minimum_age=19, maximum_age=70),
            phone=f"1195555{index + 140:04}",
            email=build_comparison_key(name).replace(" ", ".") + "@example.com",
            tax_id=normalize_cpf(faker.unique.cpf()),
        )
    session.add_all(demo.patients_by_name.values())
