from concurrent.futures import ThreadPoolExecutor

import pytest

from tailboard.communities import members
from tests.support.communities import (
    create_community,
    get_community,
    join_community,
    remove_member,
    transfer_admin,
)


def leave_community(member, community):
    return member.client.delete(f"/communities/{community['id']}/membership")


@pytest.mark.parametrize("template", ["{} {}", " {}-{}\n", "{}\u00a0{}", "\u200b{}\u2013{}."])
def test_join_ignores_case_and_separators(community, non_member, template):
    code = community["join_code"].lower()

    response = join_community(non_member, template.format(code[:4], code[4:]))

    assert response.json["id"] == community["id"]


def test_wrong_join_code_gets_its_own_error(community, non_member):
    response = join_community(non_member, "00000000")

    assert (response.status_code, response.json["code"]) == (404, "invalid_join_code")


def test_join_is_refused_after_ten_attempts(community, non_member, rate_limits):
    for _ in range(10):
        join_community(non_member, "00000000")

    response = join_community(non_member, community["join_code"])

    assert (response.status_code, response.json["code"]) == (429, "rate_limited")


def test_joining_twice_adds_one_membership(community, member):
    response = join_community(member, community["join_code"])

    assert (response.status_code, response.json["member_count"]) == (200, 2)


def test_full_community_refuses_a_new_member(community, non_member, monkeypatch):
    monkeypatch.setattr(members, "MAX_MEMBER_COUNT", 2)

    response = join_community(non_member, community["join_code"])

    assert (response.status_code, response.json["code"]) == (409, "community_full")


def test_member_limit_ignores_other_communities(community, admin, non_member, monkeypatch):
    monkeypatch.setattr(members, "MAX_MEMBER_COUNT", 2)

    response = join_community(non_member, create_community(admin)["join_code"])

    assert response.status_code == 200


def test_join_notifies_the_existing_members_and_the_new_one(community, admin, non_member):
    join_community(non_member, community["join_code"])

    expected_events = [("community:update", {"community_id": community["id"]})]
    assert admin.drain_events() == non_member.drain_events() == expected_events


def test_member_list_starts_with_the_admin_and_holds_only_public_fields(community, admin, member):
    response = member.client.get(f"/communities/{community['id']}/members")

    assert response.json[0] == {
        "profile": {"id": admin.user_id, "display_name": admin.user.display_name, "role": "paramedic"},
        "is_admin": True,
        "is_blocked": False,
    }


def test_member_who_left_can_rejoin(community, member):
    leave_community(member, community)

    assert get_community(member, community).status_code == 404
    assert join_community(member, community["join_code"]).status_code == 200


def test_removed_member_cannot_rejoin(community, admin, member):
    remove_member(admin, community, member)

    response = join_community(member, community["join_code"])

    assert (response.status_code, response.json["code"]) == (403, "removed_from_community")


def test_removed_member_can_join_another_community(community, admin, member):
    remove_member(admin, community, member)

    response = join_community(member, create_community(admin)["join_code"])

    assert response.status_code == 200


def test_removal_notifies_the_removed_member(community, admin, member):
    remove_member(admin, community, member)

    assert member.drain_events() == [("community:update", {"community_id": community["id"]})]


def test_admin_can_allow_a_removed_member_back(community, admin, member):
    remove_member(admin, community, member)
    [profile] = admin.client.get(f"/communities/{community['id']}/removed-members").json

    admin.client.delete(f"/communities/{community['id']}/removed-members/{profile['id']}")

    assert join_community(member, community["join_code"]).status_code == 200


def test_admin_can_neither_leave_nor_remove_themselves(community, admin):
    responses = [leave_community(admin, community), remove_member(admin, community, admin)]

    assert [response.json["code"] for response in responses] == ["admin_cannot_leave"] * 2
    assert admin.client.get(f"/communities/{community['id']}/removed-members").json == []


def test_transfer_moves_the_admin_role(community, admin, member):
    response = transfer_admin(admin, community, member)

    assert response.json["is_admin"] is False
    assert get_community(member, community).json["is_admin"] is True


def test_transfer_to_a_non_member_is_refused(community, admin, non_member):
    assert transfer_admin(admin, community, non_member).status_code == 404


def test_concurrent_transfer_and_leave_keep_the_admin_a_member(community, admin, member):
    with ThreadPoolExecutor() as executor:
        transfer = executor.submit(transfer_admin, admin, community, member)
        leave = executor.submit(leave_community, member, community)

    assert (transfer.result().status_code, leave.result().status_code) in {(200, 409), (404, 204)}
