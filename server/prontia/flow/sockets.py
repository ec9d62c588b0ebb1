"""The life cycle of one /ws/flow connection."""

import asyncio
import random
from collections.abc import Coroutine
from contextlib import suppress
from dataclasses import dataclass
from typing import TypeVar
from uuid import UUID

from fastapi import WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from prontia.accounts.memberships import load_scope
from prontia.accounts.tokens import TokenKind, decode_token
from prontia.database import SessionFactory
from prontia.dependencies import get_staff_scope
from prontia.error_handlers import convert_error
from prontia.errors import (
    DatabaseUnavailableError,
    InternalError,
    UnauthenticatedError,
    convert_validation_errors,
)
from prontia.flow.broadcaster import Broadcaster, Subscriber
from prontia.flow.schemas import SocketCredentials, SocketMessage
from prontia.schemas import ApiModel
from prontia.scope import ClinicScope

CREDENTIALS_TIMEOUT_SECONDS = 10
# The sum of these two bounds how long a socket outlives its user's access.
REVALIDATION_INTERVAL_SECONDS = 15
VALIDATION_TIMEOUT_SECONDS = 10
CLOSE_TIMEOUT_SECONDS = 2
# An error closes the socket with this offset plus its HTTP status, such as 4401.
ERROR_CLOSE_CODE_OFFSET = 4000

PONG_MESSAGE = SocketMessage(type="pong").model_dump_json()

MessageT = TypeVar("MessageT", bound=ApiModel)


@dataclass(frozen=True)
class FlowSocket:
    websocket: WebSocket
    session_factory: SessionFactory
    broadcaster: Broadcaster

    async def serve_client(self) -> None:
        await self.websocket.accept()
        try:
            await self._stream_until_overflow()
        except WebSocketDisconnect:
            return
        except Exception as error:
            api_error = convert_error(error)
            if isinstance(api_error, InternalError):
                raise
            await self._close_socket(ERROR_CLOSE_CODE_OFFSET + api_error.status, api_error.code)
        else:
            await self._close_socket(status.WS_1013_TRY_AGAIN_LATER, "queue_overflow")

    async def _stream_until_overflow(self) -> None:
        credentials = await self._receive_credentials()
        auth_session_id = decode_token(TokenKind.ACCESS, credentials.access_token).auth_session_id
        scope = await self._validate_subscription(auth_session_id, credentials)
        # Without this, a membership added later would make the credentials ambiguous.
        credentials.membership_id = scope.membership_id
        with self.broadcaster.open_subscription(scope) as subscriber:
            await _run_until_first_ends(
                self._send_messages(subscriber),
                self._answer_pings(subscriber),
                self._revalidate_periodically(subscriber, auth_session_id, credentials),
                subscriber.overflowed.wait(),
            )

    async def _receive_credentials(self) -> SocketCredentials:
        try:
            async with asyncio.timeout(CREDENTIALS_TIMEOUT_SECONDS):
                return await self._receive_message(SocketCredentials)
        except TimeoutError as error:
            raise UnauthenticatedError from error

    async def _validate_subscription(
        self, auth_session_id: UUID, credentials: SocketCredentials
    ) -> ClinicScope:
        """Return the current scope, if the worker can deliver events and the user may get them."""
        try:
            async with asyncio.timeout(VALIDATION_TIMEOUT_SECONDS):
                await self.broadcaster.listening.wait()
                async with self.session_factory() as session:
                    scope = await load_scope(
                        session, auth_session_id, credentials.clinic_id, credentials.membership_id
                    )
        except TimeoutError as error:
            raise DatabaseUnavailableError from error
        return await get_staff_scope(scope)

    async def _revalidate_periodically(
        self, subscriber: Subscriber, auth_session_id: UUID, credentials: SocketCredentials
    ) -> None:
        while True:
            # The jitter spreads the queries of sockets that connected at the same time.
            await asyncio.sleep(REVALIDATION_INTERVAL_SECONDS * random.uniform(0.5, 1))
            subscriber.scope = await self._validate_subscription(auth_session_id, credentials)

    async def _send_messages(self, subscriber: Subscriber) -> None:
        while True:
            await self.websocket.send_text(await subscriber.messages.get())

    async def _answer_pings(self, subscriber: Subscriber) -> None:
        while True:
            message = await self._receive_message(SocketMessage)
            if message.type == "ping":
                subscriber.enqueue_message(PONG_MESSAGE)

    async def _receive_message(self, schema: type[MessageT]) -> MessageT:
        # receive_text would raise KeyError for a binary frame.
        frame = await self.websocket.receive()
        if frame["type"] == "websocket.disconnect":
            raise WebSocketDisconnect
        try:
            return schema.model_validate_json(frame.get("text") or "")
        except ValidationError as error:
            raise convert_validation_errors(error.errors()) from error

    async def _close_socket(self, code: int, reason: str) -> None:
        # The client may be gone, or may have stopped reading.
        with suppress(WebSocketDisconnect, TimeoutError):
            async with asyncio.timeout(CLOSE_TIMEOUT_SECONDS):
                await self.websocket.close(code, reason)


async def _run_until_first_ends(*coroutines: Coroutine[object, None, object]) -> None:
    """Cancel the other coroutines when one returns or raises, and propagate its exception."""
    tasks = [asyncio.create_task(coroutine) for coroutine in coroutines]
    try:
        finished_tasks, _ = await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
        await asyncio.gather(*finished_tasks)
    finally:
        for task in tasks:
            task.cancel()
