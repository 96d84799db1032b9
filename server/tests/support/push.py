from collections import defaultdict

from tailboard.push.schemas import PushPayloadSchema


class RecordingPushSender:
    def __init__(self):
        self.payloads_by_user_id = defaultdict(list)

    def send(self, user_id, payload):
        self.payloads_by_user_id[user_id].append(PushPayloadSchema().dump(payload))
