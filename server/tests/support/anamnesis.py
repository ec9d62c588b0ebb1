from prontia.anamnesis.templates import AnamnesisTemplateInput, save_template

QUESTIONS = [
    {
        "id": "allergy",
        "text": "Tem alergia?",
        "kind": "yes_no",
        "required": True,
        "alert": "Alergia",
        "detailsPrompt": "A quê?",
    },
    {"id": "reason", "text": "Motivo da consulta", "kind": "text", "required": True},
    {"id": "pregnancy", "text": "Está grávida?", "kind": "yes_no", "alert": "Gestante"},
    {"id": "smoking", "text": "Fuma?", "kind": "choice", "options": ["Nunca", "Às vezes"]},
]
REQUIRED_ANSWERS = {"allergy": False, "reason": "Revisão"}


def store_template(clinic, template_id=None, **fields):
    template_input = AnamnesisTemplateInput(**{"name": "Saúde", "questions": QUESTIONS} | fields)
    return clinic.database.run_operation(save_template, clinic.actor, template_input, template_id)


def request_anamnesis(staff, patient, template):
    """Return the path of the new response."""
    request = {"patientId": patient.patient_id, "templateId": str(template.id)}
    response = staff.post("/anamnesis", request)
    assert response.status_code == 201, response.text
    return f"/anamnesis/{response.json()['id']}"
