from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from tailboard.communities.join_codes import JOIN_CODE_ALPHABET
from tests.support.communities import (
    create_community,
    delete_community,
    get_community,
    join_community,
    send_message,
    share_call,
)
from tests.support.peer_support import create_request
from tests.support.tables import find_tables_containing


def test_creator_is_the_admin_and_only_member(admin):
    community = create_community(admin)

    assert (community["is_admin"], community["member_count"]) == (True, 1)


def test_create_trims_the_name(admin):
    assert create_community(admin, name="  Medic class  ")["name"] == "Medic class"


@pytest.mark.parametrize("name", ["", "   ", "x" * 81])
def test_create_refuses_blank_or_oversized_name(admin, name):
    response = admin.client.post("/communities", json={"name": name, "kind": "crew"})

    assert response.status_code == 422
    assert list(response.json["errors"]) == ["name"]


def test_retried_create_returns_the_stored_community(admin):
    body = {"name": "B Shift", "kind": "crew", "idempotency_key": uuid4()}
    first_response = admin.client.post("/communities", json=body)

    response = admin.client.post("/communities", json=body)

    assert (response.status_code, response.json) == (201, first_response.json)


def test_concurrent_retries_create_one_community(admin):
    body = {"name": "B Shift", "kind": "crew", "idempotency_key": uuid4()}

    with ThreadPoolExecutor(4) as executor:
        responses = list(executor.map(lambda _: admin.client.post("/communities", json=body), range(4)))

    assert [response.status_code for response in responses] == [201] * 4
    assert len(admin.client.get("/communities").json) == 1


def test_idempotency_key_of_a_support_request_gives_the_community_another_id(admin):
    idempotency_key = uuid4()
    request = create_request(admin, idempotency_key=idempotency_key).json

    community = create_community(admin, idempotency_key=idempotency_key)

    assert community["id"] != request["id"]


def test_each_create_without_idempotency_key_makes_a_community(admin):
    assert create_community(admin)["id"] != create_community(admin)["id"]


def test_list_holds_only_joined_communities(community, member, non_member):
    create_community(non_member)

    response = member.client.get("/communities")

    assert [item["id"] for item in response.json] == [community["id"]]


def test_join_code_has_eight_characters_without_look_alikes(community):
    assert len(community["join_code"]) == 8
    assert set(community["join_code"]) <= set(JOIN_CODE_ALPHABET)
    assert set(JOIN_CODE_ALPHABET).isdisjoint("0O1IL5S8B2Z")


def test_member_does_not_receive_the_join_code(community, member):
    assert get_community(member, community).json["join_code"] is None


def test_rotation_replaces_the_join_code(community, admin, non_member):
    new_code = admin.client.post(f"/communities/{community['id']}/join-code").json["join_code"]

    assert join_community(non_member, community["join_code"]).status_code == 404
    assert join_community(non_member, new_code).status_code == 200


def test_rename_notifies_members(community, admin, member):
    admin.client.put(f"/communities/{community['id']}", json={"name": "C Shift", "kind": "crew"})

    assert member.drain_events() == [("community:update", {"community_id": community["id"]})]
    assert get_community(member, community).json["name"] == "C Shift"


def test_delete_erases_the_community_with_its_content(community, admin, member, owner_connection):
    send_message(member, community)
    share_call(member, community)

    delete_community(admin, community)

    assert find_tables_containing(owner_connection, community["id"]) == []
