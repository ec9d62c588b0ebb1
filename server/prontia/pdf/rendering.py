"""Rendering in a child process, because reportlab in a thread would hold the worker's GIL."""

from anyio import CapacityLimiter, to_process

from prontia.pdf.content import PdfContent

# One process for each worker, so that a burst of PDFs leaves CPU time for other requests.
_limiter = CapacityLimiter(1)


async def render_pdf(content: PdfContent) -> bytes:
    return await to_process.run_sync(_run_layout, content, limiter=_limiter)


def _run_layout(content: PdfContent) -> bytes:
    # Imported here, so that only the child process loads reportlab and the fonts.
    from prontia.pdf.layout import build_pdf

    return build_pdf(content)
