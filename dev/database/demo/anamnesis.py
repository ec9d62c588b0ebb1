from datetime import timedelta

from sqlmodel.ext.asyncio.session import AsyncSession

from dev.database.demo.context import DemoClinic
from prontia.anamnesis.answers import list_alerts
from prontia.anamnesis.assignment import build_response
from prontia.anamnesis.models import AnamnesisStatus
from prontia.anamnesis.questions import Answers, Question, QuestionKind, parse_questions
from prontia.anamnesis.templates import list_templates

DRAFT_ANSWERS: dict[str, Answers] = {
    "Ana Ribeiro": {
        "reason": "Consulta de rotina",
        "allergy": False,
        "anticoagulant": False,
        "medication": False,
        "hypertension": False,
    },
    "Carla Mendes": {},
}
SUBMITTED_FINDINGS: dict[str, Answers] = {
    "Iris Campos": {
        "reason": "Dor forte há uma semana, que piora à noite",
        "allergy": True,
        "allergy_details": "penicilina",
        "anticoagulant": True,
    },
    "Diego Alves": {"hypertension": True, "medication": True, "medication_details": "Losartana"},
}
OCCASIONAL_FINDINGS: list[Answers] = [
    {"allergy": True, "allergy_details": "dipirona"},
    {"allergy": True, "allergy_details": "látex"},
    {"diabetes": True, "medication": True, "medication_details": "Metformina"},
]
PATIENTS_PER_FINDING = 16


async def load_anamnesis(session: AsyncSession, demo: DemoClinic) -> None:
    [template] = await list_templates(session, demo.actor)
    healthy_answers = {
        question.id: _get_healthy_answer(question)
        for question in parse_questions(template.questions)
        if question.required
    }
    for number, (name, patient) in enumerate(demo.patients_by_name.items(), start=1):
        response = build_response(patient, template)
        session.add(response)
        if name in DRAFT_ANSWERS:
            response.created_at = demo.now - timedelta(days=2)
            response.answers = DRAFT_ANSWERS[name]
            patient.has_pending_anamnesis = True
            continue
        findings = SUBMITTED_FINDINGS.get(name, {})
        if number % PATIENTS_PER_FINDING == 0:
            findings = OCCASIONAL_FINDINGS[number % len(OCCASIONAL_FINDINGS)]
        response.answers = healthy_answers | findings
        response.status = AnamnesisStatus.SUBMITTED
        response.created_at = response.submitted_at = patient.created_at
        response.submitted_by = demo.clinician_scope.user_id
        response.submitter_name = demo.clinician_scope.user_name
        patient.alerts = list_alerts([response])


def _get_healthy_answer(question: Question) -> bool | str:
    match question.kind:
        case QuestionKind.YES_NO:
            return False
        case QuestionKind.TEXT:
            return "Consulta de rotina"
        case QuestionKind.CHOICE:
            return question.options[0]
