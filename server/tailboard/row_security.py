"""Runs every application query as a restricted role, with the user id that the table policies read.

The policies therefore hold even when `DATABASE_URL` names a superuser. Until `bind_user` is called,
private tables appear empty and refuse writes.
"""

from uuid import UUID

from flask import Flask
from sqlalchemy import Connection, event, text
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.orm import Session, SessionTransaction
from sqlalchemy.pool import ConnectionPoolEntry

from tailboard.database import db

APPLICATION_ROLE = "tailboard_app"

_SET_TRANSACTION_IDENTITY = text(
    "SELECT set_config('role', :role, true), set_config('app.user_id', :user_id, true)"
)


def init_row_security(app: Flask) -> None:
    with app.app_context():
        event.listen(db.engine, "connect", _configure_connection)


def bind_user(user_id: UUID) -> None:
    """Expose the private rows of `user_id` to `db.session` until the app context ends."""
    session = db.session()
    session.info["user_id"] = str(user_id)
    if session.in_transaction():
        _set_transaction_identity(session, session.connection())


def _configure_connection(connection: DBAPIConnection, _pool_entry: ConnectionPoolEntry) -> None:
    cursor = connection.cursor()
    cursor.execute(f"SET ROLE {APPLICATION_ROLE}; SET TIME ZONE 'UTC'")
    cursor.close()
    # A rollback would undo both settings.
    connection.commit()


@event.listens_for(db.session, "after_begin")
def _handle_begin(session: Session, _transaction: SessionTransaction, connection: Connection) -> None:
    _set_transaction_identity(session, connection)


def _set_transaction_identity(session: Session, connection: Connection) -> None:
    parameters = {"role": APPLICATION_ROLE, "user_id": session.info.get("user_id", "")}
    connection.execute(_SET_TRANSACTION_IDENTITY, parameters)
