from uuid import UUID

from pegwise.audit.models import AuditEntry
from pegwise.core.unit_of_work import UnitOfWork


def record_audit_entry(
    unit: UnitOfWork, actor_id: UUID, action: str, target_id: UUID | str, summary: str
) -> None:
    """Record a staff or admin action.

    `action` is `<noun>.<verb>`, such as "order.cancel". `summary` is one sentence for admins to
    read; it outlives accounts, so it holds no code, phone number or date of birth.
    """
    unit.session.add(
        AuditEntry(
            actor_id=actor_id,
            action=action,
            target_id=str(target_id),
            summary=summary,
            created_at=unit.now,
        )
    )
