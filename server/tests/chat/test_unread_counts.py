from tailboard.chat import activity
from tests.support.communities import (
    create_community,
    delete_message,
    get_community,
    join_community,
    list_messages,
    mark_read,
    send_message,
)
from tests.support.devices import discard_notifications


def get_unread_count(device, community):
    return get_community(device, community).json["unread_count"]


def test_count_omits_own_and_deleted_messages(community, admin, member):
    send_message(admin, community)
    send_message(member, community)
    delete_message(admin, send_message(admin, community)["data"])

    assert get_unread_count(member, community) == 1


def test_each_community_has_its_own_count_and_last_message(community, admin, member):
    other_community = create_community(admin, member)
    for channel, body in [(community, "a"), (other_community, "b"), (community, "c")]:
        send_message(admin, channel, body)

    communities = member.client.get("/communities").json

    summaries = {item["id"]: (item["unread_count"], item["last_message"]["body"]) for item in communities}
    assert summaries == {community["id"]: (2, "c"), other_community["id"]: (1, "b")}


def test_read_marker_never_moves_back(community, admin, member):
    sequences = [send_message(admin, community)["data"]["sequence"] for _ in range(3)]

    mark_read(member, community, sequences[1])
    mark_read(member, community, sequences[0])

    assert get_unread_count(member, community) == 1


def test_read_marker_cannot_cover_future_messages(community, admin, member):
    mark_read(member, community, 1000)

    send_message(admin, community)

    assert get_unread_count(member, community) == 1


def test_messages_from_before_joining_are_not_unread(community, admin, non_member):
    send_message(admin, community)

    response = join_community(non_member, community["join_code"])

    assert response.json["unread_count"] == 0


def test_count_stops_at_its_maximum(community, admin, member, monkeypatch):
    monkeypatch.setattr(activity, "MAX_UNREAD_COUNT", 2)
    for _ in range(3):
        send_message(admin, community)

    assert get_unread_count(member, community) == 2


def test_count_omits_messages_older_than_the_scan_limit(community, admin, member, monkeypatch):
    monkeypatch.setattr(activity, "UNREAD_SCAN_LIMIT", 3)
    for author in (admin, admin, admin, member):
        send_message(author, community)

    assert get_unread_count(member, community) == 2


def test_reading_is_invisible_to_the_author(community, admin, member):
    message = send_message(admin, community)["data"]
    history = list_messages(admin, community).json
    discard_notifications(admin)

    mark_read(member, community, message["sequence"])

    assert admin.drain_events() == []
    assert list_messages(admin, community).json == history
