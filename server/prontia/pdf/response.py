"""The HTTP response that carries a PDF."""

from urllib.parse import quote

from starlette import status
from starlette.responses import Response


class PdfResponse(Response):
    """Also a route's `response_class`, from which FastAPI reads the default `status_code`."""

    media_type = "application/pdf"

    def __init__(self, content: bytes, title: str, status_code: int = status.HTTP_200_OK) -> None:
        headers = {
            "Content-Disposition": f"inline; filename*=UTF-8''{quote(title, safe='')}.pdf",
        }
        super().__init__(content, status_code, headers)
