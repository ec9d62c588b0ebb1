from prontia.i18n import Message

SAVE = Message(en="Save", pt="Salvar", es="Guardar")
CANCEL = Message(en="Cancel", pt="Cancelar", es="Cancelar")
BACK = Message(en="Back", pt="Voltar", es="Volver")
REMOVE = Message(en="Remove", pt="Remover", es="Quitar")
PRINT = Message(en="Print", pt="Imprimir", es="Imprimir")
SEARCH = Message(en="Search", pt="Buscar", es="Buscar")
NAME = Message(en="Name", pt="Nome", es="Nombre")
EMAIL = Message(en="E-mail", pt="E-mail", es="Correo")
START_DATE = Message(en="From", pt="De", es="Desde")
END_DATE = Message(en="To", pt="Até", es="Hasta")
OPTIONAL = Message(en="(optional)", pt="(opcional)", es="(opcional)")
FIRST_PAGE = Message(en="First page", pt="Primeira página", es="Primera página")
NEXT_PAGE = Message(en="Next page", pt="Próxima página", es="Página siguiente")
NO_RESULTS = Message(en="Nothing found", pt="Nada encontrado", es="Sin resultados")
NO_RESULTS_HINT = Message(
    en="Check the spelling, or use fewer words and filters.",
    pt="Confira a grafia ou use menos palavras e filtros.",
    es="Revisa lo que escribiste o usa menos palabras y filtros.",
)
AVAILABLE_TO_STAFF = Message(
    en="Available to staff in the app",
    pt="Disponível para a equipe no app",
    es="Disponible para el equipo en la app",
)
IN_USE = Message(en="In use", pt="Em uso", es="En uso")
INACTIVE = Message(en="Deactivated", pt="Desativado", es="Desactivado")
DEACTIVATE = Message(en="Deactivate", pt="Desativar", es="Desactivar")
DEACTIVATE_HINT = Message(
    en="Deactivating keeps the history, and can be undone.",
    pt="Desativar mantém o histórico e pode ser desfeito.",
    es="Desactivar conserva el historial y se puede deshacer.",
)
REACTIVATE = Message(en="Reactivate", pt="Reativar", es="Reactivar")
REACTIVATE_HINT = Message(
    en="Reactivating brings it back as it was.",
    pt="Ao reativar, tudo volta a ser como antes.",
    es="Al reactivar, todo vuelve a ser como antes.",
)
AFFECTED_APPOINTMENTS = Message(
    en="Affected appointments", pt="Consultas afetadas", es="Citas afectadas"
)
NOTHING_CANCELLED = Message(
    en="None was cancelled: move or cancel them on the app's agenda.",
    pt="Nenhuma foi cancelada: remarque ou cancele na agenda do app.",
    es="No se canceló ninguna: muévelas o cancélalas en la agenda de la app.",
)
