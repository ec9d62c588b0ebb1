from prontia.i18n import Message

DESCRIPTION = Message(
    en="Who sees patients, for which services and at what times.",
    pt="Quem atende, em quais serviços e em que horários.",
    es="Quién atiende, en qué servicios y en qué horarios.",
)
ADD = Message(en="New professional", pt="Novo profissional", es="Nuevo profesional")
EMPTY = Message(
    en="No professionals yet", pt="Nenhum profissional ainda", es="Aún no hay profesionales"
)
EMPTY_HINT = Message(
    en="Patients can book as soon as a professional has services and hours.",
    pt="Os pacientes podem agendar assim que um profissional tiver serviços e horários.",
    es="Los pacientes podrán reservar cuando un profesional tenga servicios y horarios.",
)
NO_SERVICES = Message(en="No services", pt="Sem serviços", es="Sin servicios")
NO_HOURS = Message(en="No working hours", pt="Sem horários", es="Sin horarios")
SPECIALTY = Message(en="Specialty", pt="Especialidade", es="Especialidad")
COUNCIL_NUMBER = Message(en="Council number", pt="Registro no conselho", es="N.º de registro")
COUNCIL_NUMBER_HINT = Message(
    en="The CRO or CRM that prescriptions show.",
    pt="O CRO ou CRM que aparece nas receitas.",
    es="El CRO o CRM que aparece en las recetas.",
)
SERVICES = Message(en="Services", pt="Serviços", es="Servicios")
SERVICES_HINT = Message(
    en="What this professional can be booked for.",
    pt="O que pode ser agendado com este profissional.",
    es="Lo que se puede reservar con este profesional.",
)
ADD_SERVICES_FIRST = Message(
    en="Add the clinic's services, then come back to choose among them.",
    pt="Cadastre os serviços da clínica e volte aqui para escolher.",
    es="Registra los servicios de la clínica y vuelve aquí para elegirlos.",
)
HOURS = Message(en="Working hours", pt="Horários de atendimento", es="Horarios de atención")
HOURS_HINT = Message(
    en="Write each day's periods, such as 8-12, 13:30-18. Leave a day off empty.",
    pt="Escreva os períodos de cada dia, como 8-12, 13:30-18. Deixe em branco os dias de folga.",
    es="Escribe los tramos de cada día, como 8-12, 13:30-18. Deja vacíos los días libres.",
)
DAY_OFF = Message(en="Day off", pt="Não atende", es="No atiende")
OUTSIDE_HOURS = Message(
    en="These appointments are outside the working hours.",
    pt="Estas consultas estão fora do horário de atendimento.",
    es="Estas citas quedan fuera del horario de atención.",
)
STILL_BOOKED = Message(
    en="These appointments are still booked with this professional.",
    pt="Estas consultas continuam marcadas com este profissional.",
    es="Estas citas siguen reservadas con este profesional.",
)
DEACTIVATE_CONSEQUENCE = Message(
    en="Nobody will be able to book this professional. Existing appointments and their login stay.",
    pt="Ninguém poderá agendar com este profissional. "
    "As consultas já marcadas e o login continuam.",
    es="Nadie podrá reservar con este profesional. Sus citas y su usuario se mantienen.",
)
