from uuid import uuid4

from tests.support.communities import (
    block_user,
    create_reply,
    get_community,
    list_message_changes,
    list_messages,
    list_shared_calls,
    send_message,
    share_call,
)


def test_block_stops_events_and_pushes(community, admin, member):
    block_user(member, admin)

    send_message(admin, community)

    assert (member.drain_events(), member.drain_pushes()) == ([], [])


def test_block_hides_messages_from_history_and_counts(community, admin, member):
    send_message(admin, community)

    block_user(member, admin)

    summary = get_community(member, community).json
    assert (summary["unread_count"], summary["last_message"]) == (0, None)
    assert list_messages(member, community).json["items"] == []
    assert list_message_changes(member, community, after_revision=0).json["items"] == []


def test_block_hides_posts_and_replies(community, admin, member):
    share_call(admin, community)
    own_post = share_call(member, community).json
    create_reply(admin, own_post)

    block_user(member, admin)

    [post] = list_shared_calls(member, community).json["items"]
    assert (post["id"], post["reply_count"]) == (own_post["id"], 0)
    assert member.client.get(f"/shared-calls/{own_post['id']}/replies").json == []


def test_blocked_user_cannot_detect_the_block(community, admin, member):
    members_path = f"/communities/{community['id']}/members"
    expected_members = admin.client.get(members_path).json
    block_user(member, admin)

    send_message(member, community)

    assert [name for name, _ in admin.drain_events()] == ["message"]
    assert admin.client.get(members_path).json == expected_members


def test_member_list_marks_the_blocked_member(community, admin, member):
    block_user(member, admin)

    members = member.client.get(f"/communities/{community['id']}/members").json

    assert [item["is_blocked"] for item in members] == [True, False]


def test_repeated_block_is_listed_once(admin, member):
    responses = [block_user(member, admin) for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]
    assert [profile["id"] for profile in member.client.get("/blocks").json] == [admin.user_id]


def test_unblock_restores_messages(community, admin, member):
    block_user(member, admin)
    send_message(admin, community)

    member.client.delete(f"/blocks/{admin.user_id}")

    assert len(list_messages(member, community).json["items"]) == 1


def test_user_cannot_block_themselves(member):
    assert block_user(member, member).status_code == 422


def test_blocking_an_unknown_user_returns_404(member):
    assert member.client.put(f"/blocks/{uuid4()}").status_code == 404
