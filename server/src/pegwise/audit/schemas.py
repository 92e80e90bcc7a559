from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from pegwise.auth.models import Role
from pegwise.core.pagination import PageParameters
from pegwise.core.schemas import ApiModel, InputText


class AuditQuery(PageParameters):
    actor_id: UUID | None = None
    target_id: Annotated[InputText, Field(max_length=100)] | None = None


class AuditActor(ApiModel):
    """The account as it is now; `phone` is null once it is deleted."""

    id: UUID
    phone: str | None
    name: str | None
    role: Role


class AuditEntryView(ApiModel):
    id: UUID
    actor: AuditActor
    action: str
    target_id: str
    summary: str
    created_at: datetime
