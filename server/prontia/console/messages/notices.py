"""The toast that follows a change. The redirect names it in the `notice` query parameter."""

from enum import StrEnum

from prontia.i18n import Message


class Notice(StrEnum):
    SAVED = "saved"
    REMOVED = "removed"
    PASSWORD_CHANGED = "password_changed"
    QR_REPLACED = "qr_replaced"
    LOGINS_EXIST = "logins_exist"
    LINK_CODE_REVOKED = "link_code_revoked"


BY_NOTICE = {
    Notice.SAVED: Message(en="Changes saved", pt="Alterações salvas", es="Cambios guardados"),
    Notice.REMOVED: Message(en="Removed", pt="Removido", es="Se quitó"),
    Notice.PASSWORD_CHANGED: Message(
        en="Password changed", pt="Senha alterada", es="Contraseña cambiada"
    ),
    Notice.QR_REPLACED: Message(
        en="Code replaced. Print the new poster.",
        pt="Código substituído. Imprima o novo cartaz.",
        es="Código reemplazado. Imprime el nuevo cartel.",
    ),
    Notice.LOGINS_EXIST: Message(
        en="Those patients already have a login",
        pt="Esses pacientes já têm login",
        es="Esos pacientes ya tienen usuario",
    ),
    Notice.LINK_CODE_REVOKED: Message(
        en="Code revoked", pt="Código revogado", es="Código revocado"
    ),
}
