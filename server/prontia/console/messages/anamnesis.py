from prontia.i18n import Message

DESCRIPTION = Message(
    en="The health questions that patients answer in the app.",
    pt="As perguntas de saúde que os pacientes respondem no app.",
    es="Las preguntas de salud que los pacientes responden en la app.",
)
EDIT_HINT = Message(
    en="Forms already sent to patients keep the questions as they were asked.",
    pt="As fichas já enviadas aos pacientes mantêm as perguntas como foram feitas.",
    es="Las fichas ya enviadas a los pacientes conservan las preguntas tal como se hicieron.",
)
ADD = Message(en="New form", pt="Nova ficha", es="Nueva ficha")
EMPTY = Message(en="No forms yet", pt="Nenhuma ficha ainda", es="Aún no hay fichas")
EMPTY_HINT = Message(
    en="Create one and make it the default, so that new patients answer it before their visit.",
    pt="Crie uma e marque como padrão para os novos pacientes responderem antes da consulta.",
    es="Crea una y márcala como predeterminada para que los pacientes nuevos la respondan antes de "
    "la cita.",
)
DEFAULT = Message(en="Default form", pt="Ficha padrão", es="Ficha predeterminada")
DEFAULT_HINT = Message(
    en="Sent to each patient with their first booking.",
    pt="Enviada a cada paciente no primeiro agendamento.",
    es="Se envía a cada paciente con su primera reserva.",
)
QUESTIONS = Message(en="Questions", pt="Perguntas", es="Preguntas")
QUESTION = Message(en="Question", pt="Pergunta", es="Pregunta")
ADD_QUESTION = Message(en="Add a question", pt="Adicionar pergunta", es="Agregar una pregunta")
REMOVE_QUESTION = Message(en="Remove when saving", pt="Remover ao salvar", es="Quitar al guardar")
KIND = Message(en="Type of answer", pt="Tipo de resposta", es="Tipo de respuesta")
POSITION = Message(en="Position in the form", pt="Posição na ficha", es="Posición en la ficha")
OPTIONS = Message(
    en="Options, one on each line", pt="Opções, uma por linha", es="Opciones, una por línea"
)
REQUIRED = Message(en="Answer required", pt="Resposta obrigatória", es="Respuesta obligatoria")
DETAILS_PROMPT = Message(
    en="Follow-up question", pt="Pergunta complementar", es="Pregunta adicional"
)
DETAILS_PROMPT_HINT = Message(
    en="Asked after a yes, such as “Which one?”.",
    pt="Feita depois de um sim, como “Qual?”.",
    es="Se hace después de un sí, como “¿Cuál?”.",
)
ALERT = Message(en="Clinical alert", pt="Alerta clínico", es="Alerta clínica")
ALERT_HINT = Message(
    en="A short label, such as “Allergy”, that staff see on the record after a positive answer.",
    pt="Um rótulo curto, como “Alergia”, que a equipe vê no prontuário após uma resposta positiva.",
    es="Una etiqueta breve, como “Alergia”, que el equipo ve en la historia tras una respuesta "
    "positiva.",
)

KINDS = {
    "yes_no": Message(en="Yes or no", pt="Sim ou não", es="Sí o no"),
    "text": Message(en="Free text", pt="Texto livre", es="Texto libre"),
    "choice": Message(
        en="One of several options", pt="Uma entre várias opções", es="Una de varias opciones"
    ),
}
