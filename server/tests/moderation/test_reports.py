import json
from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.commands import run_command
from tests.support.communities import (
    create_community,
    create_reply,
    create_report,
    delete_community,
    delete_message,
    list_reports,
    send_message,
    share_call,
    transfer_admin,
)
from tests.support.tables import find_tables_containing

REPORTED_TEXT = "Reported text"
COMMUNITY_CONTENT_TYPES = ["message", "shared_call", "reply"]


def create_content(author, community, content_type):
    if content_type == "message":
        return send_message(author, community, REPORTED_TEXT)["data"]
    if content_type == "shared_call":
        return share_call(author, community, comment=REPORTED_TEXT).json
    return create_reply(author, share_call(author, community).json, REPORTED_TEXT).json


def list_operator_reports():
    return [json.loads(line) for line in run_command("reports", "list").output.splitlines()]


@pytest.fixture
def reported_message(community, admin, member):
    message = create_content(admin, community, "message")
    create_report(member, community, "message", message)
    return message


@pytest.mark.parametrize("content_type", COMMUNITY_CONTENT_TYPES)
def test_admin_sees_the_content_without_the_reporter(community, admin, member, content_type):
    create_report(member, community, content_type, create_content(admin, community, content_type))

    response = list_reports(admin, community)

    [report] = response.json
    assert (report["text"], report["author"]["id"]) == (REPORTED_TEXT, admin.user_id)
    assert member.user_id not in response.text
    assert f'"{member.user.display_name}"' not in response.text


@pytest.mark.parametrize("content_type", COMMUNITY_CONTENT_TYPES)
def test_content_of_another_community_cannot_be_reported(community, admin, non_member, content_type):
    content = create_content(admin, community, content_type)

    response = create_report(non_member, create_community(non_member), content_type, content)

    assert response.status_code == 404


def test_repeated_report_replaces_the_first(reported_message, community, admin, member):
    create_report(member, community, "message", reported_message, reason="spam")

    assert [report["reason"] for report in list_reports(admin, community).json] == ["spam"]


def test_report_keeps_no_copy_of_deleted_content(reported_message, community, admin):
    delete_message(admin, reported_message)

    assert [report["text"] for report in list_reports(admin, community).json] == [None]


def test_dismissed_report_still_reaches_the_operator(reported_message, community, admin):
    [report] = list_reports(admin, community).json

    admin.client.delete(f"/communities/{community['id']}/reports/{report['id']}")

    assert list_reports(admin, community).json == []
    assert [report["author_email"] for report in list_operator_reports()] == [admin.user.email]


def test_recreated_community_lists_no_report_of_the_deleted_one(clock, admin, member):
    idempotency_key = uuid4()
    community = create_community(admin, member, idempotency_key=idempotency_key)
    transfer_admin(admin, community, member)
    create_report(member, community, "message", create_content(admin, community, "message"))
    delete_community(member, community)
    clock.shift(timedelta(seconds=1))

    recreated_community = create_community(admin, idempotency_key=idempotency_key)

    assert list_reports(admin, recreated_community).json == []


def test_support_report_reaches_only_the_operator(accepted_request, requester, supporter):
    community = create_community(supporter, requester)

    create_report(requester, accepted_request, "support_thread", accepted_request)

    assert list_reports(supporter, community).json == []
    assert [report["author_email"] for report in list_operator_reports()] == [supporter.user.email]


def test_report_does_not_name_an_anonymous_requester_to_the_operator(accepted_request, requester, supporter):
    create_report(supporter, accepted_request, "message", send_message(requester, accepted_request)["data"])
    create_report(supporter, accepted_request, "support_thread", accepted_request)

    assert [report["author_email"] for report in list_operator_reports()] == [None, None]


def test_operator_output_escapes_control_characters(reported_message, community, member):
    create_report(member, community, "message", reported_message, details="a\x1b[2J\nb")

    output = run_command("reports", "list").output

    assert output.removesuffix("\n").isprintable()


def test_resolving_deletes_the_report_and_keeps_the_content(reported_message, owner_connection):
    run_command("reports", "resolve", list_operator_reports()[0]["id"])

    assert list_operator_reports() == []
    assert find_tables_containing(owner_connection, REPORTED_TEXT) == ["messages"]


@pytest.mark.parametrize("content_type", COMMUNITY_CONTENT_TYPES)
def test_operator_can_erase_reported_content(community, admin, member, owner_connection, content_type):
    create_report(member, community, content_type, create_content(admin, community, content_type))

    run_command("reports", "resolve", list_operator_reports()[0]["id"], "--erase-content")

    assert find_tables_containing(owner_connection, REPORTED_TEXT) == []
