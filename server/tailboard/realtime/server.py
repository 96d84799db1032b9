"""The Socket.IO server. It uses only websockets and a Redis queue, so it needs no sticky sessions."""

from collections.abc import Iterable
from functools import partial

from flask import Flask
from flask_socketio import SocketIO
from socketio import RedisManager

from tailboard.config import Config
from tailboard.realtime.dispatch import ClientEvent, dispatch_event, handle_connect
from tailboard.redis_client import REDIS_TIMEOUT_OPTIONS


def init_realtime(app: Flask, config: Config, events: Iterable[ClientEvent]) -> None:
    message_queue = RedisManager(
        config.redis_url,
        channel=f"{config.redis_key_prefix}socketio",
        # A read timeout would end the idle subscription, and events are lost until it resubscribes.
        redis_options={**REDIS_TIMEOUT_OPTIONS, "socket_timeout": None, "socket_keepalive": True},
    )
    socketio = SocketIO(  # type: ignore[call-arg]  # The stubs omit `transports`.
        app,
        client_manager=message_queue,
        async_mode="gevent",
        transports=["websocket"],
        # Concurrent handlers would reorder the messages of one client.
        async_handlers=False,
        cors_allowed_origins=config.allowed_socket_origin,  # type: ignore[arg-type]  # None is the default.
    )
    socketio.on_event("connect", handle_connect)
    for event in events:
        socketio.on_event(event.name, partial(dispatch_event, event))
