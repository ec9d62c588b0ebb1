"""The files of one patient's record. Each name ends with the id of its row in record.json."""

import asyncio
from collections.abc import AsyncIterator
from io import BytesIO
from zipfile import ZipFile

from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.attachments.reading import get_image
from prontia.billing.receipts import load_receipt
from prontia.clock import get_local_date
from prontia.documents.printing import render_document_pdf
from prontia.exports.file_names import build_file_name
from prontia.exports.record_rows import load_record_rows, serialize_record
from prontia.patients.models import Patient
from prontia.pdf.rendering import render_pdf
from prontia.scope import ClinicScope
from prontia.tables import ClinicRow


async def build_record_archive(
    session: AsyncSession, scope: ClinicScope, patient: Patient
) -> bytes:
    output = BytesIO()
    # PDFs and images are already compressed, so the files are stored as they are.
    with ZipFile(output, "w") as archive:
        async for path, content in _generate_files(session, scope, patient):
            await asyncio.to_thread(archive.writestr, path, content)
    return output.getvalue()


async def _generate_files(
    session: AsyncSession, scope: ClinicScope, patient: Patient
) -> AsyncIterator[tuple[str, bytes]]:
    def build_path(directory: str, row: ClinicRow, label: str, extension: str) -> str:
        creation_date = get_local_date(row.created_at, scope.timezone)
        return f"{directory}/{build_file_name(creation_date, label, row.id, extension=extension)}"

    rows = await load_record_rows(session, scope, patient.id)
    yield "record.json", serialize_record(patient, rows)
    for document in rows.documents:
        path = build_path("documents", document, document.title, "pdf")
        yield path, await render_document_pdf(session, document)
    for signature in rows.signatures:
        yield build_path("signatures", signature, signature.signer_name, "png"), signature.image
    for payment in rows.payments:
        if payment.reversed_at is None:
            path = build_path("receipts", payment, payment.payment_method, "pdf")
            yield path, await render_pdf(await load_receipt(session, scope, payment.id))
    for attachment in rows.attachments:
        path = build_path("attachments", attachment, attachment.label, "jpg")
        yield path, await get_image(session, scope, attachment.id)
