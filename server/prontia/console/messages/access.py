from prontia.i18n import Message

NAME_HINT = Message(
    en="The name of the person who will sign in.",
    pt="O nome de quem vai entrar no app.",
    es="El nombre de quien va a entrar en la app.",
)
LOGIN_HINT = Message(
    en="For example, ana.ribeiro.", pt="Por exemplo, ana.ribeiro.", es="Por ejemplo, ana.ribeiro."
)
CODE_SHOWN_ONCE = Message(
    en="This code is shown only now. "
    "Whoever enters it gets the access, so give it only to the right person.",
    pt="Este código só aparece agora. "
    "Quem o digitar recebe o acesso, então entregue apenas à pessoa certa.",
    es="Este código solo se muestra ahora. "
    "Quien lo escriba obtiene el acceso, así que entrégalo solo a la persona indicada.",
)
CODE_HEADLINE = Message(
    en="Add our clinic to your Prontia app",
    pt="Adicione nossa clínica ao seu app Prontia",
    es="Agrega nuestra clínica a tu app Prontia",
)
CODE_INSTRUCTIONS = Message(
    en="Sign in as usual, open Settings, tap “Add a clinic” and enter this code.",
    pt="Entre como de costume, abra Ajustes, toque em “Adicionar clínica” e digite este código.",
    es="Inicia sesión como siempre, abre Ajustes, toca “Agregar una clínica” y escribe este "
    "código.",
)
CODE_EXPIRY = Message(
    en="It works once, until {expiry}.",
    pt="Ele pode ser usado uma vez, até {expiry}.",
    es="Se puede usar una vez, hasta el {expiry}.",
)
PENDING_CODES = Message(
    en="Unused link codes", pt="Códigos de vínculo não usados", es="Códigos de vinculación sin usar"
)
PENDING_CODES_HINT = Message(
    en="Revoke a code that was lost or given to the wrong person.",
    pt="Revogue um código que foi perdido ou entregue à pessoa errada.",
    es="Revoca un código que se perdió o se entregó a la persona equivocada.",
)
CODE_ISSUED_AT = Message(en="Issued {time}", pt="Gerado em {time}", es="Generado el {time}")
REVOKE_CODE = Message(en="Revoke", pt="Revogar", es="Revocar")
REVOKE_CONSEQUENCE = Message(
    en="The code stops working now. You can issue another one.",
    pt="O código deixa de funcionar agora. Você pode gerar outro.",
    es="El código deja de funcionar ahora. Puedes generar otro.",
)

METHODS = {
    "account": Message(en="New login", pt="Novo login", es="Usuario nuevo"),
    "membership": Message(en="Existing login", pt="Login existente", es="Usuario existente"),
    "link-code": Message(en="Link code", pt="Código de vínculo", es="Código de vinculación"),
}

METHOD_HINTS = {
    "account": Message(
        en="For someone who is new to Prontia. You get a letter with their temporary password.",
        pt="Para quem ainda não usa o Prontia. Você recebe uma carta com a senha provisória.",
        es="Para quien aún no usa Prontia. Recibirás una carta con su contraseña temporal.",
    ),
    "membership": Message(
        en="For someone who already has a login at this clinic. Their password doesn't change.",
        pt="Para quem já tem login nesta clínica. A senha não muda.",
        es="Para quien ya tiene usuario en esta clínica. Su contraseña no cambia.",
    ),
    "link-code": Message(
        en="For someone who uses Prontia at another clinic. "
        "They enter the code in the app and keep their login.",
        pt="Para quem usa o Prontia em outra clínica. "
        "A pessoa digita o código no app e mantém o login.",
        es="Para quien usa Prontia en otra clínica. "
        "Escribe el código en la app y conserva su usuario.",
    ),
}

METHOD_ACTIONS = {
    "account": Message(en="Create login", pt="Criar login", es="Crear usuario"),
    "membership": Message(en="Give access", pt="Dar acesso", es="Dar acceso"),
    "link-code": Message(en="Issue code", pt="Gerar código", es="Generar código"),
}
