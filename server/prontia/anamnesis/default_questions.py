"""The questionnaire that a new clinic starts with, for its clinicians to review."""

from dataclasses import dataclass

from prontia.anamnesis.questions import QuestionInput, QuestionKind
from prontia.clinics.models import Platform
from prontia.i18n import Locale, Message


@dataclass(frozen=True, kw_only=True)
class DefaultQuestion:
    id: str
    text: Message
    kind: QuestionKind = QuestionKind.YES_NO
    required: bool = True
    options: tuple[Message, ...] = ()
    alert: Message | None = None
    details_prompt: Message | None = None


DEFAULT_TEMPLATE_NAME = Message(
    en="Health questionnaire", pt="Questionário de saúde", es="Cuestionario de salud"
)

_COMMON_QUESTIONS = [
    DefaultQuestion(
        id="reason",
        text=Message(
            en="What brings you to the clinic?",
            pt="Qual é o motivo da sua consulta?",
            es="¿Cuál es el motivo de tu consulta?",
        ),
        kind=QuestionKind.TEXT,
    ),
    DefaultQuestion(
        id="allergy",
        text=Message(
            en="Are you allergic to any medicine, food or material?",
            pt="Tem alergia a algum medicamento, alimento ou material?",
            es="¿Tienes alergia a algún medicamento, alimento o material?",
        ),
        alert=Message(en="Allergy", pt="Alergia", es="Alergia"),
        details_prompt=Message(en="Allergic to what?", pt="Alergia a quê?", es="¿Alergia a qué?"),
    ),
    DefaultQuestion(
        id="anticoagulant",
        text=Message(
            en="Do you take a blood thinner?",
            pt="Toma anticoagulante (remédio para afinar o sangue)?",
            es="¿Tomas algún anticoagulante?",
        ),
        alert=Message(en="Anticoagulant", pt="Anticoagulante", es="Anticoagulante"),
    ),
    DefaultQuestion(
        id="medication",
        text=Message(
            en="Do you take any other medicine regularly?",
            pt="Usa algum outro medicamento de forma contínua?",
            es="¿Tomas algún otro medicamento de forma habitual?",
        ),
        details_prompt=Message(
            en="Which medicines?", pt="Quais medicamentos?", es="¿Qué medicamentos?"
        ),
    ),
    DefaultQuestion(
        id="hypertension",
        text=Message(
            en="Do you have high blood pressure?",
            pt="Tem pressão alta?",
            es="¿Tienes la presión alta?",
        ),
        alert=Message(en="Hypertension", pt="Hipertensão", es="Hipertensión"),
    ),
    DefaultQuestion(
        id="diabetes",
        text=Message(en="Do you have diabetes?", pt="Tem diabetes?", es="¿Tienes diabetes?"),
        alert=Message(en="Diabetes", pt="Diabetes", es="Diabetes"),
    ),
    DefaultQuestion(
        id="heartDisease",
        text=Message(
            en="Do you have a heart condition?",
            pt="Tem algum problema no coração?",
            es="¿Tienes algún problema del corazón?",
        ),
        alert=Message(en="Heart condition", pt="Cardiopatia", es="Cardiopatía"),
        details_prompt=Message(en="Which condition?", pt="Qual problema?", es="¿Qué problema?"),
    ),
    DefaultQuestion(
        id="pregnancy",
        text=Message(
            en="Are you pregnant, or could you be?",
            pt="Está grávida ou pode estar?",
            es="¿Estás embarazada o podrías estarlo?",
        ),
        required=False,
        alert=Message(en="Pregnancy", pt="Gestante", es="Embarazo"),
    ),
    DefaultQuestion(
        id="smoking",
        text=Message(en="Do you smoke?", pt="Você fuma?", es="¿Fumas?"),
        kind=QuestionKind.CHOICE,
        options=(
            Message(en="Never smoked", pt="Nunca fumei", es="Nunca fumé"),
            Message(en="I quit", pt="Parei de fumar", es="Lo dejé"),
            Message(en="I smoke", pt="Fumo", es="Fumo"),
        ),
    ),
]

_DENTAL_QUESTIONS = [
    DefaultQuestion(
        id="anesthesiaReaction",
        text=Message(
            en="Have you ever reacted badly to dental anesthesia?",
            pt="Já teve reação à anestesia odontológica?",
            es="¿Has tenido alguna reacción a la anestesia dental?",
        ),
        alert=Message(
            en="Reaction to anesthesia", pt="Reação à anestesia", es="Reacción a la anestesia"
        ),
    ),
    DefaultQuestion(
        id="gumBleeding",
        text=Message(
            en="Do your gums bleed?",
            pt="Sua gengiva costuma sangrar?",
            es="¿Te sangran las encías?",
        ),
    ),
    DefaultQuestion(
        id="bruxism",
        text=Message(
            en="Do you grind or clench your teeth?",
            pt="Range ou aperta os dentes?",
            es="¿Rechinas o aprietas los dientes?",
        ),
        required=False,
    ),
]

_MEDICAL_QUESTIONS = [
    DefaultQuestion(
        id="surgery",
        text=Message(
            en="Have you had surgery or a hospital stay?",
            pt="Já passou por cirurgia ou internação?",
            es="¿Has tenido alguna cirugía u hospitalización?",
        ),
        details_prompt=Message(
            en="Why, and when?", pt="Por qual motivo e quando?", es="¿Por qué y cuándo?"
        ),
    ),
    DefaultQuestion(
        id="familyHistory",
        text=Message(
            en="Does any serious illness run in your family?",
            pt="Há casos de doença grave na sua família?",
            es="¿Hay enfermedades graves en tu familia?",
        ),
        details_prompt=Message(en="Which illnesses?", pt="Quais doenças?", es="¿Qué enfermedades?"),
    ),
    DefaultQuestion(
        id="exercise",
        text=Message(
            en="Do you exercise every week?",
            pt="Pratica atividade física toda semana?",
            es="¿Haces ejercicio todas las semanas?",
        ),
        required=False,
    ),
]

_FINAL_QUESTION = DefaultQuestion(
    id="notes",
    text=Message(
        en="Is there anything else we should know about your health?",
        pt="Há algo mais que devemos saber sobre a sua saúde?",
        es="¿Hay algo más que debamos saber sobre tu salud?",
    ),
    kind=QuestionKind.TEXT,
    required=False,
)


def list_default_questions(platform: Platform, locale: Locale) -> list[QuestionInput]:
    platform_questions = _DENTAL_QUESTIONS if platform is Platform.DENTAL else _MEDICAL_QUESTIONS
    return [
        QuestionInput(
            id=question.id,
            text=question.text.translate(locale),
            kind=question.kind,
            required=question.required,
            options=[option.translate(locale) for option in question.options],
            alert=_translate_optional(question.alert, locale),
            details_prompt=_translate_optional(question.details_prompt, locale),
        )
        for question in [*_COMMON_QUESTIONS, *platform_questions, _FINAL_QUESTION]
    ]


def _translate_optional(message: Message | None, locale: Locale) -> str | None:
    return message.translate(locale) if message else None
