"""The texts for the services' errors."""

from prontia.i18n import Message

TITLE = Message(en="That didn't work", pt="Não deu certo", es="No se pudo completar")
GO_HOME = Message(en="Go to the overview", pt="Ir para a visão geral", es="Ir al resumen")
SIGN_IN_AGAIN = Message(en="Sign in again", pt="Entrar de novo", es="Volver a iniciar sesión")
UNEXPECTED = Message(
    en="Something went wrong on the server. Try again in a moment.",
    pt="Algo deu errado no servidor. Tente de novo em instantes.",
    es="Algo falló en el servidor. Inténtalo de nuevo en un momento.",
)

BY_CODE = {
    "invalid_credentials": Message(
        en="Invalid credentials", pt="Credenciais inválidas", es="Credenciales no válidas"
    ),
    "account_blocked": Message(
        en="This login is blocked. Contact your clinic.",
        pt="Este login está bloqueado. Entre em contato com sua clínica.",
        es="Este usuario está bloqueado. Comunícate con tu clínica.",
    ),
    "temporary_password_expired": Message(
        en="This temporary password has expired. Ask for a new one.",
        pt="Esta senha provisória expirou. Peça uma nova.",
        es="Esta contraseña temporal venció. Pide una nueva.",
    ),
    "throttled": Message(
        en="Too many attempts. Try again in {minutes} min.",
        pt="Muitas tentativas. Tente de novo em {minutes} min.",
        es="Demasiados intentos. Vuelve a intentarlo en {minutes} min.",
    ),
    "forbidden": Message(
        en="Only the clinic's managers can use its console.",
        pt="Só os gerentes da clínica podem usar o painel.",
        es="Solo los gerentes de la clínica pueden usar el panel.",
    ),
    "invalid_csrf_token": Message(
        en="This form has expired. Go back, reload the page and try again. "
        "The console needs cookies and an https address.",
        pt="Este formulário expirou. Volte, recarregue a página e tente de novo. "
        "O painel precisa de cookies e de um endereço https.",
        es="Este formulario venció. Vuelve, recarga la página e inténtalo de nuevo. "
        "El panel necesita cookies y una dirección https.",
    ),
    "not_found": Message(
        en="This page doesn't exist.", pt="Esta página não existe.", es="Esta página no existe."
    ),
    "conflict": Message(
        en="Someone changed this in the meantime. Reload the page.",
        pt="Alguém alterou isto nesse meio-tempo. Recarregue a página.",
        es="Alguien cambió esto mientras tanto. Recarga la página.",
    ),
    "id_conflict": Message(
        en="This form was already saved. Open a new one from the list.",
        pt="Este formulário já foi salvo. Abra um novo a partir da lista.",
        es="Este formulario ya se guardó. Abre uno nuevo desde la lista.",
    ),
    "too_large": Message(
        en="This is too large. The limit is 1 MB for a form, and 20 MB and 100,000 rows for a "
        "spreadsheet.",
        pt="O envio é grande demais. O limite é de 1 MB por formulário e de 20 MB e 100.000 linhas "
        "por planilha.",
        es="El envío es demasiado grande. "
        "El límite es de 1 MB por formulario, y de 20 MB y 100.000 filas por hoja.",
    ),
    "invalid_input": Message(
        en="Check what you typed.", pt="Confira o que você digitou.", es="Revisa lo que escribiste."
    ),
    "incorrect_password": Message(
        en="This isn't your current password.",
        pt="Esta não é a sua senha atual.",
        es="Esta no es tu contraseña actual.",
    ),
    "invalid_password": Message(
        en="Use from {minimum} to {maximum} characters.",
        pt="Use de {minimum} a {maximum} caracteres.",
        es="Usa de {minimum} a {maximum} caracteres.",
    ),
    "password_unchanged": Message(
        en="Choose a password different from the current one.",
        pt="Escolha uma senha diferente da atual.",
        es="Elige una contraseña distinta de la actual.",
    ),
    "login_taken": Message(
        en="This login is already in use.",
        pt="Este login já está em uso.",
        es="Este usuario ya está en uso.",
    ),
    "membership_exists": Message(
        en="This login already has this access. "
        "If it is deactivated, reactivate it on the account's page.",
        pt="Este login já tem este acesso. Se estiver desativado, reative na página da conta.",
        es="Este usuario ya tiene este acceso. "
        "Si está desactivado, reactívalo en la página de la cuenta.",
    ),
    "unknown_member": Message(
        en="Nobody at this clinic has this login. "
        "For a login from another clinic, use a link code.",
        pt="Ninguém nesta clínica tem este login. "
        "Para um login de outra clínica, use um código de vínculo.",
        es="Nadie en esta clínica tiene este usuario. "
        "Para uno de otra clínica, usa un código de vinculación.",
    ),
    "link_code_redeemed": Message(
        en="This code has already been used. To end the access it gave, deactivate it in Accounts.",
        pt="Este código já foi usado. Para encerrar o acesso concedido, desative-o em Contas.",
        es="Este código ya se usó. Para terminar el acceso concedido, desactívalo en Cuentas.",
    ),
    "shared_account": Message(
        en="This login also belongs to another clinic, so you can't reset its password, block it "
        "or change its name and e-mail. You can still deactivate its access here.",
        pt="Este login também pertence a outra clínica, então você não pode redefinir a senha, "
        "bloqueá-lo nem alterar nome e e-mail. Ainda é possível desativar os acessos dele aqui.",
        es="Este usuario también pertenece a otra clínica, así que no puedes restablecer su "
        "contraseña, bloquearlo ni cambiar su nombre y correo. "
        "Sí puedes desactivar sus accesos aquí.",
    ),
    "last_manager": Message(
        en="The clinic can't be left without a manager. Make someone else a manager first.",
        pt="A clínica não pode ficar sem gerente. Torne outra pessoa gerente antes.",
        es="La clínica no puede quedarse sin gerente. Nombra antes a otra persona.",
    ),
    "not_minor": Message(
        en="This needs a patient whose record has a date of birth under 18 years ago.",
        pt="Só vale para paciente com data de nascimento cadastrada e menos de 18 anos.",
        es="Solo sirve para un paciente con fecha de nacimiento registrada y menos de 18 años.",
    ),
    "service_name_taken": Message(
        en="Another service has this name.",
        pt="Já existe um serviço com este nome.",
        es="Ya existe un servicio con este nombre.",
    ),
    "invalid_amount": Message(
        en="Enter an amount such as 180.00 or 1,234.56.",
        pt="Digite um valor como 180,00 ou 1.234,56.",
        es="Escribe un importe como 180,00 o 1.234,56.",
    ),
    "invalid_phone": Message(
        en="Enter the phone with its area code.",
        pt="Informe o telefone com DDD.",
        es="Indica el teléfono con su código de área.",
    ),
    "invalid_cpf": Message(
        en="This CPF isn't valid.", pt="Este CPF não é válido.", es="Este CPF no es válido."
    ),
    "invalid_tax_id": Message(
        en="This CNPJ or CPF isn't valid.",
        pt="Este CNPJ ou CPF não é válido.",
        es="Este CNPJ o CPF no es válido.",
    ),
    "invalid_patient_email": Message(
        en="This e-mail address isn't valid.",
        pt="Este e-mail não é válido.",
        es="Este correo no es válido.",
    ),
    "cpf_in_use": Message(
        en="Another patient has this CPF.",
        pt="Outro paciente já tem este CPF.",
        es="Otro paciente ya tiene este CPF.",
    ),
    "birth_date_in_future": Message(
        en="The date of birth is in the future.",
        pt="A data de nascimento está no futuro.",
        es="La fecha de nacimiento está en el futuro.",
    ),
    "unknown_placeholder": Message(
        en="{placeholder} isn't an automatic field of this type of document.",
        pt="{placeholder} não é um campo automático deste tipo de documento.",
        es="{placeholder} no es un campo automático de este tipo de documento.",
    ),
    "import_unreadable_file": Message(
        en="This file can't be read. Save it as CSV or XLSX and try again.",
        pt="Não foi possível ler o arquivo. Salve como CSV ou XLSX e tente de novo.",
        es="No se pudo leer el archivo. Guárdalo como CSV o XLSX e inténtalo de nuevo.",
    ),
    "import_malformed_row": Message(
        en="Row {row} has an unclosed quotation mark or a cell that is too long.",
        pt="A linha {row} tem aspas sem fechar ou uma célula longa demais.",
        es="La fila {row} tiene comillas sin cerrar o una celda demasiado larga.",
    ),
    "import_header_not_found": Message(
        en="The first {limit} rows have no column titled “Name”.",
        pt="Não há uma coluna chamada “Nome” nas primeiras {limit} linhas.",
        es="No hay una columna llamada “Nombre” en las primeras {limit} filas.",
    ),
    "import_month_first_dates": Message(
        en="The dates have the month first, such as {value} in row {row}. Save them as DD/MM/YYYY.",
        pt="As datas estão com o mês primeiro, como {value} na linha {row}. Salve como DD/MM/AAAA.",
        es="Las fechas tienen el mes primero, como {value} en la fila {row}. "
        "Guárdalas como DD/MM/AAAA.",
    ),
    "import_invalid_name": Message(
        en="The name is missing or isn't valid.",
        pt="O nome está em branco ou não é válido.",
        es="Falta el nombre o no es válido.",
    ),
    "import_invalid_date": Message(
        en="The date of birth isn't a valid DD/MM/YYYY date.",
        pt="A data de nascimento não é válida. Use DD/MM/AAAA.",
        es="La fecha de nacimiento no es válida. Usa DD/MM/AAAA.",
    ),
    "import_upload_expired": Message(
        en="This preview has expired. Choose the file again.",
        pt="Esta prévia expirou. Escolha o arquivo de novo.",
        es="Esta vista previa caducó. Elige el archivo de nuevo.",
    ),
    "import_numeric_date": Message(
        en="The date of birth was saved as a number. Format the column as a DD/MM/YYYY date.",
        pt="A data de nascimento foi salva como número. Formate a coluna como data DD/MM/AAAA.",
        es="La fecha de nacimiento se guardó como número. Dale a la columna el formato DD/MM/AAAA.",
    ),
}
