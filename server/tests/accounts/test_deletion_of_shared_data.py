"""What account deletion does to communities and peer support."""

from datetime import timedelta

from tests.support.communities import (
    block_user,
    build_share_payload,
    create_community,
    create_reply,
    create_report,
    get_community,
    join_community,
    list_shared_calls,
    remove_member,
    send_message,
    share_call,
)
from tests.support.devices import discard_notifications
from tests.support.peer_support import (
    apply_transition,
    create_request,
    delete_request,
    get_request,
    set_paused,
)
from tests.support.tables import find_tables_containing
from tests.support.users import PASSWORD


def delete_account(device):
    assert device.client.delete("/account", json={"password": PASSWORD}).status_code < 300


def test_post_remains_without_its_author(community, admin, member):
    share_call(member, community)

    delete_account(member)

    [post] = list_shared_calls(admin, community).json["items"]
    assert (post["author"], post["payload"]) == (None, build_share_payload())


def test_longest_standing_member_becomes_admin(clock, community, admin, member, non_member):
    clock.shift(timedelta(minutes=1))
    join_community(non_member, community["join_code"])

    delete_account(admin)

    assert [get_community(device, community).json["is_admin"] for device in (member, non_member)] == [
        True,
        False,
    ]


def test_community_without_another_member_is_deleted(admin, owner_connection):
    community = create_community(admin)

    delete_account(admin)

    assert find_tables_containing(owner_connection, community["id"]) == []


def test_thread_of_a_deleted_supporter_closes(accepted_request, requester, supporter):
    delete_account(supporter)

    request = get_request(requester, accepted_request).json
    assert (request["state"], request["supporter"]) == ("closed", None)
    assert [payload["state"] for payload in requester.drain_payloads("request:update")] == ["closed"]


def test_request_directed_to_a_deleted_supporter_does_not_open_early(requester, supporter, other_supporter):
    request = create_request(requester, preferred_supporter_id=supporter.user_id).json

    delete_account(supporter)

    assert get_request(other_supporter, request).status_code == 404


def test_supporter_is_notified_when_a_named_thread_ends(requester, supporter):
    apply_transition(supporter, create_request(requester, anonymous=False).json, "accept")
    discard_notifications(supporter)

    delete_account(requester)

    assert [payload["state"] for payload in supporter.drain_payloads("request:update")] == ["closed"]


def test_no_event_links_an_anonymous_thread_to_a_deleted_member(accepted_request, requester, supporter):
    create_community(requester, supporter)
    create_request(requester)
    discard_notifications(supporter)

    delete_account(requester)

    assert (supporter.drain_events(), supporter.drain_pushes()) == ([], [])


def test_thread_of_a_deleted_requester_looks_like_a_deleted_request(accepted_request, requester, supporter):
    deleted_request = apply_transition(supporter, create_request(requester).json, "accept").json
    delete_request(requester, deleted_request)

    delete_account(requester)

    assert get_request(supporter, accepted_request).json == get_request(supporter, deleted_request).json
    assert send_message(supporter, accepted_request) == send_message(supporter, deleted_request)


def test_purge_leaves_no_data_of_the_user(admin, requester, supporter, other_supporter, owner_connection):
    private_text, call_id = "Written by the user", "7c9e6679-7425-40de-944b-e07fc1f90ae7"
    community = create_community(supporter, admin)
    post = share_call(supporter, community, call_id=call_id).json
    create_reply(supporter, post, private_text)
    create_report(admin, community, "message", send_message(supporter, community, private_text)["data"])
    create_report(
        supporter, community, "message", send_message(admin, community)["data"], details=private_text
    )
    remove_member(admin, create_community(admin, supporter), supporter)
    block_user(supporter, admin)
    block_user(admin, supporter)
    apply_transition(other_supporter, create_request(supporter, message=private_text).json, "accept")
    thread = create_request(requester, preferred_supporter_id=supporter.user_id).json
    apply_transition(supporter, thread, "accept")
    send_message(supporter, thread, private_text)
    set_paused(supporter, True)

    delete_account(supporter)

    for value in (supporter.user_id, supporter.user.email, private_text, call_id):
        assert find_tables_containing(owner_connection, value) == []
