"""Rejection of oversized request bodies before they are buffered."""

from fnmatch import fnmatchcase

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from prontia.errors import TooLargeError

MEGABYTE = 1024 * 1024
DEFAULT_LIMIT_MB = 1
UPLOAD_LIMITS_MB = {
    "/documents/*/sign": 1,
    "/attachments": 15,
    "/admin/clinics/*/import": 20,
}
# An upload's limit applies to its file. This allows for the boundaries and the other form fields.
MULTIPART_OVERHEAD_BYTES = 16 * 1024


class BodyLimitMiddleware:
    """Unlike Starlette's middleware, this one raises the API's error, which names the limit."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            _check_body_size(scope["path"], int(Headers(scope=scope).get("content-length", 0)))
            message = await receive()
            received_bytes += len(message.get("body", b""))
            _check_body_size(scope["path"], received_bytes)
            return message

        return await self.app(scope, receive_within_limit, send)


def _check_body_size(path: str, byte_count: int) -> None:
    limit_mb, overhead_bytes = DEFAULT_LIMIT_MB, 0
    for path_pattern, upload_limit_mb in UPLOAD_LIMITS_MB.items():
        if fnmatchcase(path, path_pattern):
            limit_mb, overhead_bytes = upload_limit_mb, MULTIPART_OVERHEAD_BYTES
    if byte_count > limit_mb * MEGABYTE + overhead_bytes:
        raise TooLargeError(limit=f"{limit_mb} MB")
