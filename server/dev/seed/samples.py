"""Shared by the community and peer support seeds, which call the real services at past times."""

import tomllib
from collections.abc import Mapping
from datetime import timedelta
from pathlib import Path
from typing import Any
from uuid import UUID, uuid4

import time_machine

from tailboard.chat.activity import mark_channel_read
from tailboard.chat.models import MessageKind
from tailboard.chat.service import send_message
from tailboard.clock import get_current_time

Sample = dict[str, Any]
UserIdsByName = Mapping[str | None, UUID]


def load_samples(file_name: str) -> Sample:
    return tomllib.loads(Path(__file__).with_name(file_name).read_text(encoding="utf-8"))


def rewind_clock(hours: float) -> time_machine.travel:
    return time_machine.travel(get_current_time() - timedelta(hours=hours))


def seed_messages(channel_id: UUID, messages: list[Sample], user_ids: UserIdsByName) -> None:
    """Each author has read everything up to their own last message."""
    for sample in messages:
        author_id = user_ids[sample["author"]]
        with rewind_clock(sample["hours_ago"]):
            message = send_message(author_id, channel_id, uuid4(), MessageKind.TEXT, sample["body"])
        mark_channel_read(author_id, channel_id, message.sequence)
