from prontia.i18n import Message

DESCRIPTION = Message(
    en="Holidays, vacations and other times when nobody can book.",
    pt="Feriados, férias e outros períodos em que ninguém pode agendar.",
    es="Festivos, vacaciones y otros períodos en los que nadie puede reservar.",
)
ADD = Message(en="New closure", pt="Novo bloqueio", es="Nuevo cierre")
EMPTY = Message(
    en="No closures ahead", pt="Nenhum bloqueio previsto", es="No hay cierres previstos"
)
EMPTY_HINT = Message(
    en="Add the coming holidays, so that patients don't book them.",
    pt="Cadastre os próximos feriados para que os pacientes não agendem nesses dias.",
    es="Agrega los próximos festivos para que los pacientes no reserven esos días.",
)
REASON = Message(en="Reason", pt="Motivo", es="Motivo")
APPLIES_TO = Message(en="Applies to", pt="Vale para", es="Se aplica a")
WHOLE_CLINIC = Message(en="Whole clinic", pt="Toda a clínica", es="Toda la clínica")
END_DATE_HINT = Message(
    en="Leave empty for a single day.",
    pt="Deixe em branco para um único dia.",
    es="Déjalo vacío para un solo día.",
)
START_TIME = Message(en="Start time", pt="Hora de início", es="Hora de inicio")
END_TIME = Message(en="End time", pt="Hora de término", es="Hora de fin")
TIME_HINT = Message(
    en="Leave the times empty for whole days.",
    pt="Deixe as horas em branco para dias inteiros.",
    es="Deja las horas vacías para días completos.",
)
CREATED = Message(en="Closure saved", pt="Bloqueio salvo", es="Cierre guardado")
OVERLAPPING = Message(
    en="These appointments fall within the closure.",
    pt="Estas consultas caem dentro do bloqueio.",
    es="Estas citas caen dentro del cierre.",
)
REMOVE_CONSEQUENCE = Message(
    en="Patients will be able to book this period again.",
    pt="Os pacientes poderão voltar a agendar neste período.",
    es="Los pacientes podrán volver a reservar en este período.",
)
