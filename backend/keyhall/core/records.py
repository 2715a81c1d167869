"""Loading one row by ID, and making create requests idempotent."""

from functools import cache
from typing import TypeVar
from uuid import UUID

from flask import Response, after_this_request, has_request_context
from sqlalchemy import Select, Text, bindparam, func, select
from sqlalchemy.orm import InstrumentedAttribute

from keyhall.core.database import get_session
from keyhall.core.errors import ConflictError, NotFoundError
from keyhall.core.models import Entity

EntityType = TypeVar("EntityType", bound=Entity)

REPLAY_HEADER = "Idempotent-Replayed"
ACQUIRE_LOCK = select(
    func.pg_advisory_xact_lock(func.hashtextextended(bindparam("key", type_=Text), 0))
)


class IdInUseError(ConflictError):
    code = "id_in_use"


@cache
def select_by_id(model: type[EntityType], *, lock: bool) -> Select[EntityType]:
    """Built once for each model, where `Session.get` would build it in every call."""
    statement = select(model).where(model.id == bindparam("record_id"))
    if lock:
        return statement.with_for_update(key_share=True, of=model).execution_options(
            populate_existing=True
        )
    return statement


def find_record(
    model: type[EntityType], record_id: UUID, *, lock: bool = False
) -> EntityType | None:
    session = get_session()
    if not lock and session.identity_key(model, record_id) in session.identity_map:
        return session.get(model, record_id)
    record: EntityType | None = session.scalar(
        select_by_id(model, lock=lock), {"record_id": record_id}
    )
    return record


def get_record(model: type[EntityType], record_id: UUID, *, lock: bool = False) -> EntityType:
    """Return the row or raise 404. `lock` rereads it FOR NO KEY UPDATE."""
    record = find_record(model, record_id, lock=lock)
    if record is None:
        raise NotFoundError(f"{model.__name__} id={record_id} does not exist")
    return record


def add_record(record: EntityType) -> EntityType:
    """Insert `record` now, so that its defaults are set and constraint violations surface."""
    session = get_session()
    session.add(record)
    session.flush()
    return record


def acquire_transaction_lock(key: str) -> None:
    """Serialize transactions that use the same `key`, across processes, until they end."""
    get_session().execute(ACQUIRE_LOCK, {"key": key})


def add_replay_header(response: Response) -> Response:
    response.headers[REPLAY_HEADER] = "true"
    return response


def mark_response_as_replayed() -> None:
    """Tell the caller that it gets an earlier result, and that its other fields were ignored."""
    if has_request_context():
        after_this_request(add_replay_header)


def find_repeated_create(
    model: type[EntityType],
    record_id: UUID,
    creator_column: InstrumentedAttribute[UUID] | InstrumentedAttribute[UUID | None],
    creator_id: UUID,
) -> EntityType | None:
    """Return the row that an earlier request of `creator_id` created under `record_id`.

    The lock makes a retry wait for a first request that is still running.
    """
    acquire_transaction_lock(str(record_id))
    record = find_record(model, record_id)
    if record is None:
        return None
    if getattr(record, creator_column.key) != creator_id:
        raise IdInUseError(f"{model.__name__} id={record_id} was created by another profile")
    mark_response_as_replayed()
    return record
