from prontia.i18n import Message

DESCRIPTION = Message(
    en="What patients and staff can book.",
    pt="O que os pacientes e a equipe podem agendar.",
    es="Lo que los pacientes y el equipo pueden reservar.",
)
ADD = Message(en="New service", pt="Novo serviço", es="Nuevo servicio")
EMPTY = Message(en="No services yet", pt="Nenhum serviço ainda", es="Aún no hay servicios")
EMPTY_HINT = Message(
    en="Start with the most common one, such as a first consultation.",
    pt="Comece pelo mais comum, como a primeira consulta.",
    es="Empieza por el más habitual, como la primera consulta.",
)
NOT_OFFERED = Message(en="No professional", pt="Sem profissional", es="Sin profesional")
DURATION = Message(en="Duration in minutes", pt="Duração em minutos", es="Duración en minutos")
DURATION_HINT = Message(
    en="The length of each slot on the agenda.",
    pt="O tamanho de cada horário na agenda.",
    es="Lo que ocupa cada horario en la agenda.",
)
PRICE = Message(en="Price in R$", pt="Preço em R$", es="Precio en R$")
DEACTIVATE_CONSEQUENCE = Message(
    en="Nobody will be able to book this service. Existing appointments stay.",
    pt="Ninguém poderá agendar este serviço. As consultas já marcadas continuam.",
    es="Nadie podrá reservar este servicio. Las citas existentes se mantienen.",
)
