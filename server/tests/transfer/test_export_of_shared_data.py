"""The community and peer support sections of `GET /export`."""

from uuid import uuid4

from tests.support.communities import (
    block_user,
    create_reply,
    create_report,
    get_bodies,
    send_message,
    share_call,
)
from tests.support.peer_support import apply_transition, create_request


def test_export_holds_the_users_community_and_support_data(community, admin, member):
    call_id = str(uuid4())
    create_reply(member, share_call(member, community, call_id=call_id).json, "Own reply")
    send_message(member, community, "Own message")
    create_report(member, community, "message", send_message(admin, community)["data"], details="Own details")
    block_user(member, admin)
    request = create_request(member).json

    export = member.client.get("/export").json

    assert [item["name"] for item in export["communities"]] == [community["name"]]
    assert [post["call_id"] for post in export["shared_calls"]] == [call_id]
    assert get_bodies(export["replies"] + export["messages"]) == ["Own reply", "Own message"]
    assert [report["details"] for report in export["reports"]] == ["Own details"]
    assert [profile["id"] for profile in export["blocked_users"]] == [admin.user_id]
    assert [item["id"] for item in export["support_requests"]] == [request["id"]]


def test_export_omits_what_other_members_wrote(community, admin, member):
    other_text = "Written by another member"
    share_call(admin, community, comment=other_text)
    create_reply(admin, share_call(member, community).json, other_text)
    create_report(member, community, "message", send_message(admin, community, other_text)["data"])

    assert other_text not in member.client.get("/export").text


def test_supporters_export_identifies_not_even_a_named_requester(requester, supporter):
    request = create_request(requester, anonymous=False, message="Opening message").json
    apply_transition(supporter, request, "accept")
    send_message(supporter, request, "Own reply")
    create_report(supporter, request, "support_thread", request)

    response = supporter.client.get("/export")

    assert get_bodies(response.json["messages"]) == ["Own reply"]
    for value in (requester.user_id, requester.user.email, requester.user.display_name, "Opening message"):
        assert value not in response.text
