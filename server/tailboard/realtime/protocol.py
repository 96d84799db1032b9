"""Describes the socket and push payloads in OpenAPI, so that the app's types for them are generated.

The generator emits only the schemas that an operation uses, so they are attached to the socket's handshake.
"""

from marshmallow import fields

from tailboard.chat.events import CHAT_EVENTS
from tailboard.chat.schemas import MessageSchema
from tailboard.communities.schemas import CommunityEventSchema
from tailboard.push.schemas import PushPayloadSchema
from tailboard.schemas import ResponseSchema
from tailboard.support.schemas import SupportRequestEventSchema

SOCKET_PATH = "/socket.io/"

ClientEventsSchema = ResponseSchema.from_dict(
    {event.name: fields.Nested(event.payload_schema) for event in CHAT_EVENTS}, name="ClientEventsSchema"
)
AcknowledgementsSchema = ResponseSchema.from_dict(
    {event.name: fields.Nested(event.acknowledgement_schema) for event in CHAT_EVENTS},
    name="AcknowledgementsSchema",
)


class ServerEventsSchema(ResponseSchema):
    message = fields.Nested(MessageSchema)
    community_update = fields.Nested(CommunityEventSchema, data_key="community:update")
    request_new = fields.Nested(SupportRequestEventSchema, data_key="request:new")
    request_update = fields.Nested(SupportRequestEventSchema, data_key="request:update")
    reminder = fields.Nested(SupportRequestEventSchema)


class RealtimeProtocolSchema(ResponseSchema):
    client_events = fields.Nested(ClientEventsSchema)
    acknowledgements = fields.Nested(AcknowledgementsSchema)
    server_events = fields.Nested(ServerEventsSchema)
    push = fields.Nested(PushPayloadSchema)


SOCKET_OPERATION = {
    "operationId": "openSocket",
    "summary": "Open a Socket.IO connection, over websocket only, with `auth: { token }`.",
    "responses": {
        "101": {
            "description": "Has no body. The schema lists the payloads that follow, by event name.",
            "content": {"application/json": {"schema": RealtimeProtocolSchema}},
        }
    },
}
