import json
import re
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

import pytest
import time_machine

from tests.support.communities import (
    build_share_payload,
    create_community,
    create_reply,
    create_report,
    get_community,
    list_messages,
    list_reports,
    list_shared_calls,
    share_call,
)
from tests.support.devices import create_device

# A calendar date, a clock time, a number as long as a Unix time, or a key such as "created_at".
TIME_PATTERN = re.compile(r'\d{4}-\d\d-\d\d|\d\d:\d\d|: \d{9,}|_at"')
PRIVATE_CALL_FIELDS = ["id", "occurred_at", "notes", "reflection", "shift_id", "priority", "safety_flags"]


@pytest.mark.parametrize(
    ("overrides", "expected_path"),
    [
        *(({name: None}, name) for name in PRIVATE_CALL_FIELDS),
        *(({"vital_sets": [{name: None}]}, f"vital_sets.0.{name}") for name in ["id", "call_id", "taken_at"]),
        (
            {"interventions": [{"skill_code": "cpr", "performed_at": "2027-01-10T03:15:00Z"}]},
            "interventions.0",
        ),
        ({"interventions": ["free text"]}, "interventions.0"),
        ({"dispatch_type": "free text"}, "dispatch_type"),
        ({"age_band": 47}, "age_band"),
        ({"vital_sets": [{"spo2": 140}]}, "vital_sets.0.spo2"),
    ],
)
def test_payload_outside_the_allowlist_is_refused(community, member, overrides, expected_path):
    response = share_call(member, community, payload=build_share_payload(**overrides))

    assert response.status_code == 422
    assert list(response.json["errors"]) == [f"payload.{expected_path}"]


def test_other_members_receive_no_date_time_or_call_id(community, admin, member):
    call_id = str(uuid4())
    post = share_call(member, community, call_id=call_id).json
    share_call(member, community)
    create_report(member, community, "shared_call", post)
    create_report(member, community, "reply", create_reply(member, post).json)

    responses = [
        list_shared_calls(admin, community),
        list_shared_calls(admin, community, limit=1),
        admin.client.get(f"/shared-calls/{post['id']}"),
        admin.client.get(f"/shared-calls/{post['id']}/replies"),
        admin.client.get("/communities"),
        list_reports(admin, community),
        create_reply(admin, post),
    ]

    transcript = json.dumps([response.json for response in responses])
    assert {response.status_code for response in responses} == {200, 201}
    assert TIME_PATTERN.findall(transcript) == []
    assert call_id not in transcript


def test_posts_and_replies_send_no_event_or_push(community, admin, member):
    create_reply(member, share_call(member, community).json)

    assert (admin.drain_events(), admin.drain_pushes()) == ([], [])


def test_post_does_not_change_the_chat_or_community(community, admin, member):
    expected_views = [list_messages(admin, community).json, get_community(admin, community).json]

    create_reply(member, share_call(member, community).json)

    assert [list_messages(admin, community).json, get_community(admin, community).json] == expected_views


@time_machine.travel(datetime(2027, 1, 6, tzinfo=UTC))
def test_order_within_a_week_follows_only_the_random_ids(sockets):
    author = create_device()
    community = create_community(author)
    post_ids = [share_call(author, community).json["id"] for _ in range(8)]

    posts = list_shared_calls(author, community).json["items"]

    assert [post["id"] for post in posts] == sorted(post_ids, reverse=True)
    assert {UUID(post_id).version for post_id in post_ids} == {4}


@pytest.mark.parametrize("day", [4, 10])
def test_shared_this_week_ends_with_the_utc_week_whatever_the_day(sockets, day):
    week_end = datetime(2027, 1, 11, tzinfo=UTC)
    with time_machine.travel(datetime(2027, 1, day, tzinfo=UTC), tick=False) as clock:
        author = create_device()
        post = share_call(author, create_community(author)).json

        clock.move_to(week_end - timedelta(seconds=1))
        sunday_post = author.client.get(f"/shared-calls/{post['id']}").json
        clock.move_to(week_end)
        monday_post = author.client.get(f"/shared-calls/{post['id']}").json

    assert (sunday_post["shared_this_week"], monday_post["shared_this_week"]) == (True, False)
