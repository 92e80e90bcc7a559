"""At most one payment per user, route and Idempotency-Key."""

from collections.abc import Awaitable, Callable
from typing import Annotated
from uuid import UUID, uuid4

from fastapi import Header
from pydantic import BaseModel
from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from pegwise.core.errors import ProblemError
from pegwise.core.hashing import compute_keyed_hash
from pegwise.core.unit_of_work import UnitOfWork
from pegwise.idempotency.models import IdempotencyRecord, PaymentKind

KEY_PATTERN = r"^[!-~]{1,128}$"

INSERT_STATEMENT = (
    insert(IdempotencyRecord).on_conflict_do_nothing().returning(IdempotencyRecord.key)
)

IdempotencyKey = Annotated[str, Header(alias="Idempotency-Key", pattern=KEY_PATTERN)]


class IdempotencyKeyReusedError(ProblemError):
    status = 422
    code = "idempotency_key_reused"


async def insert_or_load_record(
    unit: UnitOfWork,
    user_id: UUID,
    kind: PaymentKind,
    key: str,
    request_hash: str | None,
    resource_id: UUID | None,
) -> tuple[str | None, UUID | None]:
    """Return the stored request_hash and resource_id, after any transaction that holds the key."""
    values = {"user_id": user_id, "kind": kind, "key": key, "created_at": unit.now}
    outcome = {"request_hash": request_hash, "resource_id": resource_id}
    if await unit.fetch_rows(INSERT_STATEMENT, values | outcome):
        return request_hash, resource_id
    record = await unit.session.get_one(IdempotencyRecord, (user_id, kind, key))
    return record.request_hash, record.resource_id


async def create_once(
    unit: UnitOfWork,
    user_id: UUID,
    kind: PaymentKind,
    key: str,
    request: BaseModel,
    create_resource: Callable[[UUID], Awaitable[object]],
) -> UUID:
    """Call `create_resource` with a new id unless `key` was used, and return the resource's id."""
    request_hash = compute_keyed_hash(unit.resources.settings, "request", request.model_dump_json())
    new_id = uuid4()
    stored_hash, resource_id = await insert_or_load_record(
        unit, user_id, kind, key, request_hash, new_id
    )
    if resource_id is None or stored_hash != request_hash:
        raise IdempotencyKeyReusedError("Idempotency-Key was settled or used with another body.")
    if resource_id == new_id:
        try:
            await create_resource(new_id)
        except ProblemError as error:
            # Every refusal frees the key, including one that is not rolled back.
            if error.commits_transaction:
                await unit.session.execute(
                    delete(IdempotencyRecord).filter_by(user_id=user_id, kind=kind, key=key)
                )
            raise
    return resource_id


async def settle_key(unit: UnitOfWork, user_id: UUID, kind: PaymentKind, key: str) -> UUID | None:
    """Return the id that `key` created. If there is none, no delayed request can create one."""
    _, resource_id = await insert_or_load_record(unit, user_id, kind, key, None, None)
    return resource_id
