from concurrent.futures import ThreadPoolExecutor

from tests.support.communities import (
    delete_message,
    get_bodies,
    list_message_changes,
    list_messages,
    send_message,
)


def test_history_pages_from_newest_to_oldest(community, member):
    for body in "abc":
        send_message(member, community, body)

    first_page = list_messages(member, community, limit=2).json
    oldest_sequence = first_page["items"][-1]["sequence"]
    second_page = list_messages(member, community, limit=2, before_sequence=oldest_sequence).json

    assert (get_bodies(first_page["items"]), first_page["has_more"]) == (["c", "b"], True)
    assert (get_bodies(second_page["items"]), second_page["has_more"]) == (["a"], False)


def test_changes_page_from_the_revision_of_the_history(community, admin, member):
    send_message(admin, community, "already loaded")
    revision = list_messages(member, community).json["revision"]
    for body in "abc":
        send_message(admin, community, body)

    first_page = list_message_changes(member, community, after_revision=revision, limit=2).json
    second_page = list_message_changes(member, community, after_revision=first_page["revision"]).json

    assert (get_bodies(first_page["items"]), first_page["has_more"]) == (["a", "b"], True)
    assert (get_bodies(second_page["items"]), second_page["has_more"]) == (["c"], False)


def test_changes_include_the_deletion_of_an_earlier_message(community, admin, member):
    message = send_message(admin, community)["data"]
    revision = list_messages(member, community).json["revision"]
    delete_message(admin, message)

    [change] = list_message_changes(member, community, after_revision=revision).json["items"]

    assert (change["id"], change["is_deleted"], change["body"]) == (message["id"], True, "")


def test_concurrent_senders_get_distinct_sequences(community, admin, member):
    def send_messages(device):
        return [send_message(device, community)["data"]["sequence"] for _ in range(10)]

    with ThreadPoolExecutor() as executor:
        admin_sequences, member_sequences = executor.map(send_messages, [admin, member])

    assert sorted(admin_sequences + member_sequences) == list(range(1, 21))
