"""Combines serialized JSON values without parsing them."""

import json
from collections.abc import Iterable, Mapping


def join_json_array(elements: Iterable[str]) -> str:
    """Return the JSON array of `elements`, which are already serialized."""
    return f"[{','.join(elements)}]"


def join_json_object(members: Mapping[str, str]) -> str:
    """Return the JSON object of `members`, whose values are already serialized."""
    return "{" + ",".join(f"{json.dumps(name)}:{value}" for name, value in members.items()) + "}"
