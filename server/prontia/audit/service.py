from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.audit.models import AuditAction, AuditEntity, AuditEvent
from prontia.scope import Actor


def record_event(
    session: AsyncSession,
    actor: Actor,
    action: AuditAction,
    entity: AuditEntity,
    entity_id: UUID,
    *,
    patient_id: UUID | None = None,
    details: dict[str, str] | None = None,
) -> None:
    """Add an event to the current transaction. `details` must hold no clinical text."""
    session.add(
        AuditEvent(
            clinic_id=actor.clinic_id,
            user_id=actor.user_id,
            user_name=actor.user_name,
            entity=entity,
            entity_id=entity_id,
            action=action,
            patient_id=patient_id,
            details=details or {},
        )
    )
