from typing import Annotated

from fastapi import APIRouter, Query
from sqlalchemy import select

from pegwise.audit.models import AuditEntry
from pegwise.audit.schemas import AuditActor, AuditEntryView, AuditQuery
from pegwise.auth.dependencies import Admin
from pegwise.auth.models import User
from pegwise.core.pagination import fetch_page
from pegwise.core.schemas import Page
from pegwise.core.unit_of_work import Unit

router = APIRouter(tags=["audit"])


@router.get("/admin/audit-entries")
async def list_audit_entries(
    unit: Unit, _: Admin, query: Annotated[AuditQuery, Query()]
) -> Page[AuditEntryView]:
    """List what admins and staff did, newest first."""
    statement = select(AuditEntry)
    if query.actor_id:
        statement = statement.where(AuditEntry.actor_id == query.actor_id)
    if query.target_id:
        statement = statement.where(AuditEntry.target_id == query.target_id)
    entries, next_cursor = await fetch_page(unit.session, AuditEntry, statement, query)
    actor_ids = {entry.actor_id for entry in entries}
    users = await unit.session.scalars(select(User).where(User.id.in_(actor_ids)))
    actors = {user.id: AuditActor.model_validate(user) for user in users}
    views = [
        AuditEntryView(
            id=entry.id,
            actor=actors[entry.actor_id],
            action=entry.action,
            target_id=entry.target_id,
            summary=entry.summary,
            created_at=entry.created_at,
        )
        for entry in entries
    ]
    return Page(items=views, next_cursor=next_cursor)
