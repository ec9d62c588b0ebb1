"""The contract and consent templates of a new clinic, from one TOML file for each language."""

import tomllib
from importlib.resources import files

from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.clinics.models import Clinic
from prontia.documents.models import DocumentTemplate
from prontia.documents.schemas import DocumentTemplateInput


def create_starter_templates(session: AsyncSession, clinic: Clinic) -> None:
    text = files(__name__).joinpath(f"{clinic.locale}.toml").read_text(encoding="utf-8")
    for definition in tomllib.loads(text)["templates"]:
        if clinic.platform in definition["platforms"]:
            template_input = DocumentTemplateInput.model_validate(definition)
            session.add(DocumentTemplate(clinic_id=clinic.id, **template_input.model_dump()))
