from uuid import UUID

from tailboard.push.sender import PushPayload


class LoggingPushSender:
    def send(self, user_id: UUID, payload: PushPayload) -> None:
        print(f"Push to user_id={user_id}: type={payload.type} channel_id={payload.channel_id}", flush=True)
