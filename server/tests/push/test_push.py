from kombu.exceptions import OperationalError

from tailboard.push.tasks import send_pushes
from tests.support.communities import delete_message, send_message


def test_push_holds_no_text_or_name(community, admin, member):
    send_message(admin, community, "Private text")

    assert member.drain_pushes() == [
        {"type": "community_message", "channel_id": community["id"], "body": "You have a new message."}
    ]


def test_author_gets_no_push(community, admin):
    send_message(admin, community)

    assert admin.drain_pushes() == []


def test_deleting_a_message_sends_no_push(community, admin, member):
    message = send_message(admin, community)["data"]
    member.drain_pushes()

    delete_message(admin, message)

    assert member.drain_pushes() == []


def test_muted_community_delivers_messages_without_a_push(community, admin, member):
    member.client.put(f"/communities/{community['id']}/membership", json={"is_muted": True})

    send_message(admin, community)

    assert (len(member.drain_payloads("message")), member.drain_pushes()) == (1, [])


def test_unregistered_device_gets_no_push(community, admin, member):
    member.client.delete("/push-token")

    send_message(admin, community)

    assert member.drain_pushes() == []


def test_token_moves_to_the_next_account_on_the_phone(community, admin, member, non_member):
    for device in (member, non_member):
        device.client.put("/push-token", json={"token": "same-phone"})

    send_message(admin, community)

    assert member.drain_pushes() == []


def test_broker_outage_does_not_fail_the_send(community, admin, monkeypatch):
    def raise_outage(*_arguments):
        raise OperationalError()

    monkeypatch.setattr(send_pushes, "delay", raise_outage)

    assert send_message(admin, community)["error"] is None
