"""An evaluation's vital signs and a prescription's medicines, as PDF blocks."""

from babel.numbers import format_decimal

from prontia.documents.models import Document
from prontia.documents.schemas import Medicine, VitalSigns
from prontia.i18n import Locale, Message
from prontia.pdf.content import Block, FieldTable, Heading, Text

_SYSTOLIC = Message(en="Systolic pressure", pt="Pressão sistólica", es="Presión sistólica")
_DIASTOLIC = Message(en="Diastolic pressure", pt="Pressão diastólica", es="Presión diastólica")
_HEART_RATE = Message(en="Heart rate", pt="Frequência cardíaca", es="Frecuencia cardíaca")
_TEMPERATURE = Message(en="Temperature", pt="Temperatura", es="Temperatura")
_SATURATION = Message(en="Oxygen saturation", pt="Saturação de O₂", es="Saturación de O₂")
_WEIGHT = Message(en="Weight", pt="Peso", es="Peso")
_HEIGHT = Message(en="Height", pt="Altura", es="Talla")
_INSTRUCTIONS = Message(en="Further instructions", pt="Orientações", es="Otras indicaciones")


def build_vital_sign_table(document: Document, locale: Locale) -> FieldTable:
    vital_signs = VitalSigns.model_validate(document.vital_signs or {})
    measurements = [
        (_SYSTOLIC, vital_signs.systolic_mmhg, "mmHg"),
        (_DIASTOLIC, vital_signs.diastolic_mmhg, "mmHg"),
        (_HEART_RATE, vital_signs.heart_rate_bpm, "bpm"),
        (_TEMPERATURE, vital_signs.temperature_c, "°C"),
        (_SATURATION, vital_signs.oxygen_saturation_percent, "%"),
        (_WEIGHT, vital_signs.weight_kg, "kg"),
        (_HEIGHT, vital_signs.height_cm, "cm"),
    ]
    return FieldTable(
        [
            (label.translate(locale), f"{format_decimal(value, locale=locale)} {unit}")
            for label, value, unit in measurements
            if value is not None
        ]
    )


def build_medicine_blocks(document: Document, locale: Locale) -> list[Block]:
    """Return the numbered medicines and, if a body follows them, its heading."""
    blocks: list[Block] = []
    for number, values in enumerate(document.medicines or [], start=1):
        medicine = Medicine.model_validate(values)
        blocks.append(Heading(f"{number}. {medicine.name} · {medicine.dose}"))
        blocks.append(Text(medicine.directions))
    if blocks and document.body:
        blocks.append(Heading(_INSTRUCTIONS.translate(locale)))
    return blocks
