import logging
from collections.abc import Sequence
from uuid import UUID

from kombu.exceptions import OperationalError
from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from tailboard.database import db
from tailboard.push.models import PushToken
from tailboard.push.sender import PushType
from tailboard.push.tasks import send_pushes
from tailboard.realtime.devices import Device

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


def enqueue_push(push_type: PushType, channel_id: UUID, devices: Sequence[Device]) -> None:
    """Enqueue one push for each user who accepts it on any of `devices`."""
    user_ids = {device.user_id for device in devices if device.accepts_push}
    if not user_ids:
        return
    try:
        send_pushes.delay(push_type.value, str(channel_id), [str(user_id) for user_id in user_ids])
    except OperationalError:
        # The change that the push announces has committed, so its request must still succeed.
        logger.warning("Broker unavailable; dropped a push of type %s", push_type.value)
