from prontia.i18n import Message

DESCRIPTION = Message(
    en="Bring your patient list from a spreadsheet. You see a preview before anything is saved.",
    pt="Traga sua lista de pacientes de uma planilha. Você vê uma prévia antes de salvar.",
    es="Trae tu lista de pacientes desde una hoja de cálculo. "
    "Verás una vista previa antes de guardar.",
)
FILE = Message(en="Spreadsheet", pt="Planilha", es="Hoja de cálculo")
FILE_HINT = Message(
    en="CSV or XLSX, up to 20 MB and 100,000 rows.",
    pt="CSV ou XLSX, até 20 MB e 100.000 linhas.",
    es="CSV o XLSX, hasta 20 MB y 100.000 filas.",
)
COLUMNS = Message(
    en="Columns in any order", pt="Colunas em qualquer ordem", es="Columnas en cualquier orden"
)
COLUMNS_HINT = Message(
    en="Name, Date of birth, Phone, E-mail and CPF. Only the name is required.",
    pt="Nome, Data de nascimento, Celular, E-mail e CPF. Só o nome é obrigatório.",
    es="Nombre, Fecha de nacimiento, Teléfono, Correo y CPF. Solo el nombre es obligatorio.",
)
DATES = Message(
    en="Dates with the day first", pt="Datas com o dia primeiro", es="Fechas con el día primero"
)
DATES_HINT = Message(
    en="For example, 31/12/1990.", pt="Por exemplo, 31/12/1990.", es="Por ejemplo, 31/12/1990."
)
DUPLICATES = Message(en="No duplicates", pt="Sem duplicados", es="Sin duplicados")
DUPLICATES_HINT = Message(
    en="Registered patients are skipped, so you can fix the file and send it again.",
    pt="Quem já tem cadastro é ignorado, então você pode corrigir o arquivo e enviar de novo.",
    es="Se omite a quien ya está registrado, así que puedes corregir el archivo y enviarlo de "
    "nuevo.",
)
PREVIEW = Message(en="Check the file", pt="Conferir o arquivo", es="Revisar el archivo")
PREVIEW_TITLE = Message(
    en="Import preview", pt="Prévia da importação", es="Vista previa de la importación"
)
OTHER_FILE = Message(
    en="Choose another file", pt="Escolher outro arquivo", es="Elegir otro archivo"
)
NOT_YET_IMPORTED = Message(
    en="No patient has been imported yet.",
    pt="Nenhum paciente foi importado ainda.",
    es="Aún no se importó ningún paciente.",
)
NOTHING_NEW = Message(
    en="This file has no new patient to import.",
    pt="Este arquivo não tem nenhum paciente novo para importar.",
    es="Este archivo no tiene pacientes nuevos para importar.",
)
NEW_PATIENTS = Message(en="New patients", pt="Pacientes novos", es="Pacientes nuevos")
SKIPPED = Message(en="Already registered", pt="Já cadastrados", es="Ya registrados")
ROWS_WITH_ERRORS = Message(en="Rows with errors", pt="Linhas com erro", es="Filas con errores")
ERRORS_HINT = Message(
    en="These rows are left out. Fix them in the spreadsheet and import it again.",
    pt="Estas linhas ficam de fora. Corrija na planilha e importe de novo.",
    es="Estas filas quedan fuera. Corrígelas en la hoja e impórtala de nuevo.",
)
IGNORED_COLUMNS = Message(
    en="These columns won't be imported: {names}.",
    pt="Estas colunas não serão importadas: {names}.",
    es="Estas columnas no se importarán: {names}.",
)
ROW = Message(en="Row {row}", pt="Linha {row}", es="Fila {row}")
AND_MORE = Message(en="And {count} more.", pt="E mais {count}.", es="Y {count} más.")
CONFIRM = Message(
    en="Import the new patients",
    pt="Importar os pacientes novos",
    es="Importar los pacientes nuevos",
)
FINISHED = Message(en="Import finished", pt="Importação concluída", es="Importación terminada")
FINISHED_HINT = Message(
    en="Staff can already find these patients in the app. Next, print their login letters.",
    pt="A equipe já encontra estes pacientes no app. Agora, imprima as cartas de acesso.",
    es="El equipo ya encuentra a estos pacientes en la app. Ahora, imprime sus cartas de acceso.",
)
