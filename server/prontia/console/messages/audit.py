from prontia.exports.appointments import APPOINTMENT_STATUS_NAMES
from prontia.i18n import Message

DESCRIPTION = Message(
    en="Who saw or changed what, and when. Entries can't be edited or deleted.",
    pt="Quem viu ou alterou o quê, e quando. Os registros não podem ser editados nem apagados.",
    es="Quién vio o cambió qué, y cuándo. Los registros no se pueden editar ni borrar.",
)
SEARCH = Message(
    en="Person's name",
    pt="Nome da pessoa",
    es="Nombre de la persona",
)
ENTITY = Message(en="Subject", pt="Assunto", es="Asunto")
ACTION = Message(en="Action", pt="Ação", es="Acción")
ANY = Message(en="Any", pt="Qualquer", es="Cualquiera")
SYSTEM = Message(en="System", pt="Sistema", es="Sistema")

ENTITIES = {
    "account": Message(en="Account", pt="Conta", es="Cuenta"),
    "anamnesis": Message(en="Anamnesis", pt="Anamnese", es="Anamnesis"),
    "appointment": Message(en="Appointment", pt="Consulta", es="Cita"),
    "attachment": Message(en="Photo or attachment", pt="Foto ou anexo", es="Foto o adjunto"),
    "check_in_token": Message(en="Reception QR", pt="QR da recepção", es="QR de recepción"),
    "clinic": Message(en="Clinic", pt="Clínica", es="Clínica"),
    "clock_entry": Message(en="Time clock", pt="Ponto", es="Fichaje"),
    "document": Message(en="Document", pt="Documento", es="Documento"),
    "issuer": Message(en="Issuer", pt="Emitente", es="Emisor"),
    "link_code": Message(en="Link code", pt="Código de vínculo", es="Código de vinculación"),
    "patient": Message(en="Patient", pt="Paciente", es="Paciente"),
    "payment": Message(en="Payment", pt="Pagamento", es="Pago"),
    "pix_account": Message(en="Pix key", pt="Chave Pix", es="Clave Pix"),
    "plan": Message(en="Treatment plan", pt="Plano de tratamento", es="Plan de tratamiento"),
    "professional": Message(en="Professional", pt="Profissional", es="Profesional"),
    "schedule_block": Message(en="Closure", pt="Bloqueio de agenda", es="Cierre"),
    "service": Message(en="Service", pt="Serviço", es="Servicio"),
    "title": Message(en="Charge", pt="Cobrança", es="Cobro"),
}

# Nouns in Portuguese and Spanish, where a participle would have to agree with each entity.
ACTIONS = {
    "viewed": Message(en="Viewed", pt="Visualização", es="Visualización"),
    "created": Message(en="Created", pt="Criação", es="Creación"),
    "updated": Message(en="Changed", pt="Alteração", es="Modificación"),
    "deleted": Message(en="Deleted", pt="Exclusão", es="Eliminación"),
    "archived": Message(en="Archived", pt="Arquivamento", es="Archivado"),
    "restored": Message(en="Restored", pt="Restauração", es="Restauración"),
    "imported": Message(en="Imported", pt="Importação", es="Importación"),
    "exported": Message(en="Exported", pt="Exportação", es="Exportación"),
    "rescheduled": Message(en="Rescheduled", pt="Remarcação", es="Reprogramación"),
    "confirmed": Message(en="Confirmed", pt="Confirmação", es="Confirmación"),
    "cancelled": Message(en="Cancelled", pt="Cancelamento", es="Cancelación"),
    "status_changed": Message(en="Stage changed", pt="Mudança de etapa", es="Cambio de etapa"),
    "submitted": Message(en="Submitted", pt="Envio", es="Envío"),
    "released": Message(en="Released", pt="Liberação", es="Publicación"),
    "signed": Message(en="Signed", pt="Assinatura", es="Firma"),
    "withdrawn": Message(en="Withdrawn", pt="Retirada", es="Retiro"),
    "quoted": Message(en="Quoted", pt="Orçamento", es="Presupuesto"),
    "approved": Message(en="Approved", pt="Aprovação", es="Aprobación"),
    "declined": Message(en="Declined", pt="Recusa", es="Rechazo"),
    "item_completed": Message(en="Item completed", pt="Item concluído", es="Ítem completado"),
    "billed": Message(en="Billed", pt="Faturamento", es="Facturación"),
    "reversed": Message(en="Reversed", pt="Estorno", es="Reversión"),
    "voided": Message(en="Voided", pt="Anulação", es="Anulación"),
    "blocked": Message(en="Blocked", pt="Bloqueio", es="Bloqueo"),
    "unblocked": Message(en="Unblocked", pt="Desbloqueio", es="Desbloqueo"),
    "deactivated": Message(en="Deactivated", pt="Desativação", es="Desactivación"),
    "reactivated": Message(en="Reactivated", pt="Reativação", es="Reactivación"),
    "membership_added": Message(en="Access given", pt="Acesso concedido", es="Acceso concedido"),
    "password_changed": Message(
        en="Password changed", pt="Troca de senha", es="Cambio de contraseña"
    ),
    "password_reset": Message(
        en="Password reset", pt="Redefinição de senha", es="Contraseña restablecida"
    ),
}

# Appointment statuses and document types.
DETAIL_VALUES = {
    **{status.value: name for status, name in APPOINTMENT_STATUS_NAMES.items()},
    "procedure": Message(en="Procedure", pt="Procedimento", es="Procedimiento"),
    "prescription": Message(en="Prescription", pt="Receita", es="Receta"),
    "evaluation": Message(en="Evaluation", pt="Avaliação", es="Evaluación"),
    "contract": Message(en="Contract", pt="Contrato", es="Contrato"),
    "consent": Message(en="Consent term", pt="Termo de consentimento", es="Consentimiento"),
    "quote": Message(en="Quote", pt="Orçamento", es="Presupuesto"),
}
