import logging
from collections.abc import Sequence
from uuid import UUID

from kombu.exceptions import OperationalError
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from tailboard.auth.models import DeviceSession
from tailboard.auth.sessions import is_session_active
from tailboard.database import db
from tailboard.push.models import PushToken
from tailboard.push.sender import PushType
from tailboard.push.tasks import send_pushes

logger = logging.getLogger(__name__)


def register_push_token(session_id: UUID, token: str) -> None:
    """Take `token` from any other session, so that a phone gets no push for its previous account."""
    db.session.execute(delete(PushToken).filter_by(session_id=session_id))
    db.session.execute(
        insert(PushToken)
        .values(token=token, session_id=session_id)
        .on_conflict_do_update(index_elements=[PushToken.token], set_={"session_id": session_id})
    )
    db.session.commit()


def unregister_push_token(session_id: UUID) -> None:
    db.session.execute(delete(PushToken).filter_by(session_id=session_id))
    db.session.commit()


def queue_push(push_type: PushType, channel_id: UUID, user_ids: Sequence[UUID]) -> None:
    """Queue a push for those of `user_ids` who have registered a device."""
    registered_ids = db.session.scalars(
        select(DeviceSession.user_id)
        .join(PushToken)
        .where(DeviceSession.user_id.in_(user_ids), is_session_active())
        .distinct()
    ).all()
    queue_push_for_registered_users(push_type, channel_id, registered_ids)


def queue_push_for_registered_users(push_type: PushType, channel_id: UUID, user_ids: Sequence[UUID]) -> None:
    if not user_ids:
        return
    try:
        send_pushes.delay(push_type.value, str(channel_id), [str(user_id) for user_id in user_ids])
    except OperationalError:
        # The change that the push announces has committed, so its request must still succeed.
        logger.warning("Broker unavailable; dropped a push of type %s", push_type.value)
