from tests.support.commands import run_command
from tests.support.communities import list_messages
from tests.support.peer_support import create_request, get_request, list_inbox_ids, set_paused


def list_supporter_ids(device):
    return [profile["id"] for profile in device.client.get("/support/supporters").json]


def test_list_omits_the_caller(supporter, other_supporter):
    assert list_supporter_ids(supporter) == [other_supporter.user_id]


def test_list_omits_paused_supporters(requester, supporter):
    set_paused(supporter, True)

    assert list_supporter_ids(requester) == []


def test_paused_supporter_gets_no_new_request(requester, supporter):
    set_paused(supporter, True)

    create_request(requester)

    assert (list_inbox_ids(supporter), supporter.drain_events(), supporter.drain_pushes()) == ([], [], [])


def test_paused_supporter_keeps_accepted_threads(accepted_request, supporter):
    response = set_paused(supporter, True)

    assert response.json["is_paused"] is True
    assert list_inbox_ids(supporter) == [accepted_request["id"]]


def test_resuming_shows_requests_that_arrived_during_the_pause(requester, supporter):
    set_paused(supporter, True)
    request = create_request(requester).json

    set_paused(supporter, False)

    assert list_inbox_ids(supporter) == [request["id"]]


def test_operator_adds_a_supporter_by_address_in_any_case(requester, member):
    run_command("supporters", "add", f" {member.user.email.upper()} ")

    assert list_supporter_ids(requester) == [member.user_id]


def test_command_reports_an_unknown_address(app_context):
    result = run_command("supporters", "add", "unknown@example.com")

    assert result.exit_code == 1
    assert "unknown@example.com" in result.output


def test_operator_lists_supporters_with_their_availability(supporter, other_supporter, member):
    set_paused(supporter, True)

    lines = run_command("supporters", "list").output.splitlines()

    assert set(lines) == {f"{supporter.user.email}\tpaused", f"{other_supporter.user.email}\tavailable"}


def test_removing_a_supporter_closes_their_threads(accepted_request, requester, supporter):
    run_command("supporters", "remove", supporter.user.email)

    assert get_request(requester, accepted_request).json["state"] == "closed"


def test_removed_supporter_cannot_read_their_threads(accepted_request, supporter):
    run_command("supporters", "remove", supporter.user.email)

    assert list_messages(supporter, accepted_request).status_code == 404
