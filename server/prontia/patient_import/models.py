from prontia.tables import ClinicRow


class ImportUpload(ClinicRow, table=True):
    """A file between its preview and its confirmation, which any worker may serve."""

    __tablename__ = "import_upload"

    file_name: str
    content: bytes
