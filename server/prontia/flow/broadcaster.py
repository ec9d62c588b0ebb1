"""The sockets of one worker, and the delivery of changes to them."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncConnection

from prontia.flow.schemas import AppointmentChangedMessage, SocketMessage
from prontia.scheduling.models import Appointment
from prontia.scheduling.reading import build_appointment_read, select_appointments
from prontia.scope import ClinicScope

MAX_QUEUED_MESSAGES = 256
# Every change after this message is delivered. The client refetches to get the earlier ones.
READY_MESSAGE = SocketMessage(type="ready").model_dump_json()


class Subscriber:
    """One socket's outgoing messages. Adding one never waits, so a slow client delays no other."""

    def __init__(self, scope: ClinicScope) -> None:
        self.scope = scope
        self.messages: asyncio.Queue[str] = asyncio.Queue(MAX_QUEUED_MESSAGES)
        self.overflowed = asyncio.Event()

    def enqueue_message(self, message: str) -> None:
        try:
            self.messages.put_nowait(message)
        except asyncio.QueueFull:
            self.overflowed.set()


class Broadcaster:
    def __init__(self) -> None:
        # Set while the worker's listener has a connection.
        self.listening = asyncio.Event()
        self._subscribers_by_clinic: dict[UUID, set[Subscriber]] = {}

    @contextmanager
    def open_subscription(self, scope: ClinicScope) -> Iterator[Subscriber]:
        subscriber = Subscriber(scope)
        subscriber.enqueue_message(READY_MESSAGE)
        subscribers = self._subscribers_by_clinic.setdefault(scope.clinic_id, set())
        subscribers.add(subscriber)
        try:
            yield subscriber
        finally:
            subscribers.remove(subscriber)

    def broadcast_ready(self) -> None:
        for subscribers in self._subscribers_by_clinic.values():
            for subscriber in subscribers:
                subscriber.enqueue_message(READY_MESSAGE)

    async def broadcast_change(
        self, connection: AsyncConnection, clinic_id: UUID, appointment_id: UUID
    ) -> None:
        """Load the appointment once, and serialize it once for each role."""
        subscribers = self._subscribers_by_clinic.get(clinic_id)
        if not subscribers:
            return
        # All staff of a clinic read the same columns of the same rows.
        statement = select_appointments(next(iter(subscribers)).scope)
        row = (await connection.execute(statement.where(Appointment.id == appointment_id))).first()
        if row is None:
            return
        scopes_by_role = {subscriber.scope.role: subscriber.scope for subscriber in subscribers}
        for role, scope in scopes_by_role.items():
            appointment = build_appointment_read(scope, row)
            message = AppointmentChangedMessage(appointment=appointment).model_dump_json()
            for subscriber in subscribers:
                if subscriber.scope.role is role:
                    subscriber.enqueue_message(message)
