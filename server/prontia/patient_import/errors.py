from prontia.errors import InvalidInputError


class UnreadableImportFileError(InvalidInputError):
    code = "import_unreadable_file"
    message = "The file is not a readable CSV (UTF-8 or Windows-1252) or XLSX file"
    is_published = False


class MalformedImportRowError(InvalidInputError):
    code = "import_malformed_row"
    message = "Row {row} has an unbalanced quotation mark or an oversized cell"
    is_published = False


class ImportHeaderNotFoundError(InvalidInputError):
    code = "import_header_not_found"
    message = "No header with a name column (Nome, Name or Nombre) in the first {limit} rows"
    is_published = False


class MonthFirstDatesError(InvalidInputError):
    code = "import_month_first_dates"
    message = "Dates are month first, such as '{value}' in row {row}; save them as DD/MM/YYYY"
    is_published = False


class InvalidImportNameError(InvalidInputError):
    code = "import_invalid_name"
    message = "{field}: expected a person's name of at most 200 characters"
    is_published = False


class InvalidImportDateError(InvalidInputError):
    code = "import_invalid_date"
    message = "{field}: expected a date from 1900 on, as DD/MM/YYYY"
    is_published = False


class NumericImportDateError(InvalidInputError):
    code = "import_numeric_date"
    message = "{field}: expected a date, not a number; format the column as DD/MM/YYYY"
    is_published = False


class ImportUploadExpiredError(InvalidInputError):
    code = "import_upload_expired"
    message = "The previewed file is no longer stored"
    is_published = False
