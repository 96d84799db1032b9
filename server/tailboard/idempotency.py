"""Lets a client repeat a creation after a lost response without creating a duplicate."""

from uuid import UUID, uuid4

from marshmallow import fields
from sqlalchemy import bindparam, select

from tailboard.accounts.models import User
from tailboard.auth.codes import compute_keyed_hash
from tailboard.database import execute_core
from tailboard.schemas import BaseSchema

_LOCK_USER = select(User.id).filter_by(id=bindparam("user_id")).with_for_update(key_share=True)


class IdempotentInputSchema(BaseSchema):
    idempotency_key = fields.UUID(
        load_default=None, metadata={"description": "Random, and the same for each retry of the same input."}
    )


def derive_row_id(user_id: UUID, idempotency_key: UUID | None, *, namespace: str = "idempotency") -> UUID:
    """Return the same id for the same arguments, or a random id when idempotency_key is None.

    The hash is keyed, so a client can neither choose an id nor recover user_id from one.
    """
    if idempotency_key is None:
        return uuid4()
    return UUID(compute_keyed_hash(f"{namespace}:{user_id}:{idempotency_key}")[:32], version=4)


def lock_user(user_id: UUID) -> None:
    """Make a retry wait for the transaction of its first attempt, when the new row has no parent to lock."""
    execute_core(_LOCK_USER, {"user_id": user_id})
