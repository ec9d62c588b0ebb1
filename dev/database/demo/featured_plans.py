from dataclasses import dataclass
from decimal import Decimal

from prontia.plans.models import PlanStatus
from prontia.plans.schemas import PlanItemInput


@dataclass(frozen=True, kw_only=True)
class FeaturedPlan:
    patient_name: str
    title: str
    days_ago: int
    # The status before any item is completed.
    status: PlanStatus
    items: list[PlanItemInput]
    completion_days_ago: tuple[int, ...] = ()
    installment_count: int = 0


def _build_item(procedure: str, unit_price: str, *teeth: int) -> PlanItemInput:
    return PlanItemInput(
        procedure=procedure, teeth=list(teeth), qty=len(teeth) or 1, unit_price=Decimal(unit_price)
    )


DENTAL_PLANS = [
    FeaturedPlan(
        patient_name="Ana Ribeiro",
        title="Canal e restauração",
        days_ago=63,
        status=PlanStatus.APPROVED,
        items=[
            _build_item("Tratamento de canal", "850.00", 36),
            _build_item("Pino de fibra de vidro", "380.00", 36),
            _build_item("Restauração", "250.00", 45),
        ],
        completion_days_ago=(35, 7),
    ),
    FeaturedPlan(
        patient_name="Ana Ribeiro",
        title="Restaurações",
        days_ago=7,
        status=PlanStatus.PROPOSED,
        items=[
            _build_item("Restauração", "250.00", 16, 26),
            _build_item("Radiografia interproximal", "50.50"),
        ],
    ),
    FeaturedPlan(
        patient_name="Diego Alves",
        title="Implante",
        days_ago=56,
        status=PlanStatus.APPROVED,
        items=[
            _build_item("Tomografia", "340.00"),
            _build_item("Extração", "320.00", 46),
            _build_item("Instalação do implante", "2400.00", 46),
            _build_item("Pilar protético", "480.00", 46),
            _build_item("Coroa de porcelana", "1002.00", 46),
        ],
        completion_days_ago=(49, 42, 14),
        installment_count=6,
    ),
    FeaturedPlan(
        patient_name="Iris Campos",
        title="Sisos",
        days_ago=70,
        status=PlanStatus.APPROVED,
        items=[
            _build_item("Radiografia panorâmica", "110.00"),
            _build_item("Extração", "320.00", 38),
            _build_item("Extração", "320.00", 48),
        ],
        completion_days_ago=(7,),
    ),
    FeaturedPlan(
        patient_name="Carla Mendes",
        title="Restaurações",
        days_ago=0,
        status=PlanStatus.DRAFT,
        items=[
            _build_item("Restauração em resina", "100.00", 16, 26),
            _build_item("Radiografia interproximal", "50.50"),
        ],
    ),
]

MEDICAL_PLANS = [
    FeaturedPlan(
        patient_name="Ana Ribeiro",
        title="Avaliação cardiológica",
        days_ago=63,
        status=PlanStatus.APPROVED,
        items=[
            _build_item("Eletrocardiograma", "150.00"),
            _build_item("Teste ergométrico", "380.00"),
            _build_item("Retorno", "140.00"),
        ],
        completion_days_ago=(35, 7),
    ),
    FeaturedPlan(
        patient_name="Ana Ribeiro",
        title="Monitoramento de 24 horas",
        days_ago=7,
        status=PlanStatus.PROPOSED,
        items=[_build_item("Holter", "290.00"), _build_item("MAPA", "260.00")],
    ),
]
