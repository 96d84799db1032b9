from sqlalchemy import select

from tailboard.accounts.models import User
from tailboard.companion.models import AiMessage
from tailboard.companion.schemas import AiMessageSchema
from tailboard.database import db


def export_ai_messages(user: User) -> object:
    messages = db.session.scalars(select(AiMessage).filter_by(user_id=user.id).order_by(AiMessage.created_at))
    return AiMessageSchema(many=True).dump(messages)
