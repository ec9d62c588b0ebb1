from prontia.i18n import Message

STAFF_ACCESS = Message(en="Staff access", pt="Acesso da equipe", es="Acceso del equipo")
PATIENT_ACCESS = Message(
    en="App access for {name}", pt="Acesso ao app para {name}", es="Acceso a la app para {name}"
)
ROLE = Message(en="Role", pt="Função", es="Rol")
ROLE_HINT = Message(
    en="Managers also use this console and see the reports.",
    pt="Gerentes também usam este painel e veem os relatórios.",
    es="Los gerentes también usan este panel y ven los informes.",
)
PROFESSIONAL = Message(
    en="Linked professional", pt="Profissional vinculado", es="Profesional vinculado"
)
PROFESSIONAL_HINT = Message(
    en="Only a linked login can write prescriptions.",
    pt="Só um login vinculado pode emitir receitas.",
    es="Solo un usuario vinculado puede emitir recetas.",
)
NO_PROFESSIONAL = Message(en="None", pt="Nenhum", es="Ninguno")
USED_BY = Message(en="Who will use it", pt="Quem vai usar", es="Quién lo usará")
THE_PATIENT = Message(en="The patient", pt="O próprio paciente", es="El propio paciente")
GUARDIAN = Message(en="Guardian", pt="Responsável", es="Responsable")
ENDS_AT_ADULTHOOD = Message(
    en="Ends when the patient turns 18",
    pt="Termina quando o paciente fizer 18 anos",
    es="Termina cuando el paciente cumpla 18 años",
)
ENDS_AT_ADULTHOOD_HINT = Message(
    en="For access given because the patient is a minor.",
    pt="Para o responsável por um paciente menor de idade.",
    es="Para un acceso concedido porque el paciente es menor.",
)
UNTIL_ADULTHOOD = Message(en="Until 18", pt="Até os 18 anos", es="Hasta los 18 años")
ENDED_AT_ADULTHOOD = Message(
    en="Ended at 18", pt="Encerrado aos 18 anos", es="Terminó a los 18 años"
)
DEACTIVATE_CONSEQUENCE = Message(
    en="The person loses this access at once. Any other access they have continues.",
    pt="A pessoa perde este acesso na hora. Os outros acessos dela continuam.",
    es="La persona pierde este acceso de inmediato. Sus otros accesos continúan.",
)

ROLES = {
    "patient": Message(en="Patient", pt="Paciente", es="Paciente"),
    "staff": Message(en="Staff", pt="Equipe", es="Equipo"),
    "manager": Message(en="Manager", pt="Gerente", es="Gerente"),
}

# What the dependant is to the guardian, which is what a membership stores.
RELATIONSHIPS = {
    "child": Message(en="Son or daughter", pt="Filho ou filha", es="Hijo o hija"),
    "parent": Message(en="Mother or father", pt="Mãe ou pai", es="Madre o padre"),
    "spouse": Message(en="Spouse", pt="Cônjuge", es="Cónyuge"),
    "ward": Message(en="Ward", pt="Sob tutela ou curatela", es="Bajo tutela"),
    "other": Message(en="Dependant", pt="Dependente", es="Dependiente"),
}

# The same relationships from the other side: what the guardian is to the dependant.
GUARDIAN_OPTIONS = {
    "child": Message(
        en="The patient's mother or father",
        pt="Mãe ou pai do paciente",
        es="Madre o padre del paciente",
    ),
    "parent": Message(
        en="The patient's son or daughter",
        pt="Filho ou filha do paciente",
        es="Hijo o hija del paciente",
    ),
    "spouse": Message(
        en="The patient's spouse", pt="Cônjuge do paciente", es="Cónyuge del paciente"
    ),
    "ward": Message(
        en="The patient's legal guardian",
        pt="Tutor ou curador do paciente",
        es="Tutor legal del paciente",
    ),
    "other": Message(en="Another carer", pt="Outro responsável", es="Otro responsable"),
}
