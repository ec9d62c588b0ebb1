"""The texts for a schema's errors."""

from prontia.i18n import Message

CHECK_FIELDS = Message(
    en="Check the highlighted fields.",
    pt="Confira os campos destacados.",
    es="Revisa los campos resaltados.",
)
INVALID = Message(
    en="This value isn't valid.", pt="Este valor não é válido.", es="Este valor no es válido."
)
PASSWORD_MISMATCH = Message(
    en="The passwords don't match.",
    pt="As senhas não são iguais.",
    es="Las contraseñas no coinciden.",
)
_END_BEFORE_START = Message(
    en="The end must come after the start.",
    pt="O fim precisa ser depois do início.",
    es="El fin debe ser posterior al inicio.",
)
INVALID_HOURS = Message(
    en="Write periods that don't overlap, such as 8-12, 13:30-18.",
    pt="Escreva períodos que não se sobreponham, como 8-12, 13:30-18.",
    es="Escribe tramos que no se solapen, como 8-12, 13:30-18.",
)

# Pydantic's error types. The placeholders are keys of the error's context.
BY_ERROR_TYPE = {
    "missing": Message(
        en="Fill in this field.", pt="Preencha este campo.", es="Completa este campo."
    ),
    "string_too_long": Message(
        en="Use at most {max_length} characters.",
        pt="Use no máximo {max_length} caracteres.",
        es="Usa como máximo {max_length} caracteres.",
    ),
    "greater_than_equal": Message(
        en="The minimum is {ge}.", pt="O mínimo é {ge}.", es="El mínimo es {ge}."
    ),
    "less_than_equal": Message(
        en="The maximum is {le}.", pt="O máximo é {le}.", es="El máximo es {le}."
    ),
    "date_from_datetime_parsing": INVALID,
    "time_parsing": INVALID,
    "int_parsing": Message(
        en="Enter a whole number.", pt="Digite um número inteiro.", es="Escribe un número entero."
    ),
    "float_parsing": Message(
        en="Enter a number, such as -23.5614.",
        pt="Digite um número, como -23,5614.",
        es="Escribe un número, como -23,5614.",
    ),
}

# For any other error of these fields.
BY_FIELD_NAME = {
    "endDate": _END_BEFORE_START,
    "endTime": _END_BEFORE_START,
    "key": Message(
        en="This isn't a valid key of the chosen type.",
        pt="Esta não é uma chave válida do tipo escolhido.",
        es="No es una clave válida del tipo elegido.",
    ),
    "file": Message(en="Choose a file.", pt="Escolha um arquivo.", es="Elige un archivo."),
    "patientIds": Message(
        en="Choose at least one of the patients on this page.",
        pt="Escolha pelo menos um dos pacientes desta página.",
        es="Elige al menos un paciente de esta página.",
    ),
    "options": Message(
        en="Write from 2 to 20 different options.",
        pt="Escreva de 2 a 20 opções diferentes.",
        es="Escribe de 2 a 20 opciones distintas.",
    ),
    "questions": Message(
        en="A form needs from 1 to 100 questions, none of them repeated.",
        pt="Uma ficha precisa de 1 a 100 perguntas, sem repetições.",
        es="Una ficha necesita de 1 a 100 preguntas, sin repeticiones.",
    ),
    "active": Message(
        en="The default form must stay available to staff.",
        pt="A ficha padrão precisa continuar disponível para a equipe.",
        es="La ficha predeterminada debe seguir disponible para el equipo.",
    ),
}
