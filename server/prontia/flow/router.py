from uuid import UUID

from fastapi import APIRouter, WebSocket

from prontia.dependencies import Session, StaffScope
from prontia.flow import stages
from prontia.flow.schemas import StatusChangeRequest
from prontia.flow.sockets import FlowSocket
from prontia.scheduling.reading import get_appointment
from prontia.scheduling.schemas import AppointmentRead

router = APIRouter(tags=["flow"])


@router.post("/appointments/{appointment_id}/status")
async def change_appointment_status(
    session: Session, scope: StaffScope, appointment_id: UUID, request: StatusChangeRequest
) -> AppointmentRead:
    await stages.change_status(session, scope, appointment_id, request)
    return await get_appointment(session, scope, appointment_id)


@router.websocket("/ws/flow")
async def stream_appointment_changes(websocket: WebSocket) -> None:
    # The Session dependency would hold a pooled connection for as long as the socket is open.
    state = websocket.state
    await FlowSocket(websocket, state.session_factory, state.broadcaster).serve_client()
