"""The requests of the community, sharing, chat and moderation flows."""

from uuid import uuid4


def create_community(admin, *members, **overrides):
    community = admin.client.post("/communities", json={"name": "B Shift", "kind": "crew"} | overrides).json
    for member in members:
        join_community(member, community["join_code"])
    return community


def join_community(device, join_code):
    return device.client.post("/communities/join", json={"join_code": join_code})


def get_community(device, community):
    return device.client.get(f"/communities/{community['id']}")


def delete_community(admin, community):
    return admin.client.delete(f"/communities/{community['id']}")


def transfer_admin(admin, community, member):
    return admin.client.put(f"/communities/{community['id']}/admin", json={"member_id": member.user_id})


def remove_member(admin, community, member):
    return admin.client.delete(f"/communities/{community['id']}/members/{member.user_id}")


def build_share_payload(**overrides):
    vital_set = {
        "offset_min": 0,
        "hr": 112,
        "sbp": 168,
        "dbp": 94,
        "rr": 22,
        "spo2": 94,
        "gcs": 15,
        "glucose": None,
    }
    return {
        "dispatch_type": "chest_pain",
        "setting": "home",
        "age_band": 40,
        "sex": "male",
        "vital_sets": [vital_set],
        "interventions": ["basic_airway_adjunct"],
        "disposition": "transported",
        "acuity": 3,
    } | overrides


def share_call(device, community, **overrides):
    body = {"call_id": str(uuid4()), "payload": build_share_payload(), "comment": "Thoughts?"} | overrides
    return device.client.post(f"/communities/{community['id']}/shared-calls", json=body)


def list_shared_calls(device, community, **query):
    return device.client.get(f"/communities/{community['id']}/shared-calls", query_string=query)


def create_reply(device, post, body="Same here.", **overrides):
    return device.client.post(f"/shared-calls/{post['id']}/replies", json={"body": body} | overrides)


def send_message(device, channel, body="Hello", **overrides):
    """`channel` is a community or a support request."""
    return device.emit("message", {"channel_id": channel["id"], "id": str(uuid4()), "body": body} | overrides)


def list_messages(device, channel, **query):
    return device.client.get(f"/channels/{channel['id']}/messages", query_string=query)


def list_message_changes(device, channel, **query):
    return device.client.get(f"/channels/{channel['id']}/changes", query_string=query)


def delete_message(device, message):
    return device.client.delete(f"/channels/{message['channel_id']}/messages/{message['id']}")


def mark_read(device, channel, sequence):
    return device.client.put(f"/channels/{channel['id']}/read-marker", json={"sequence": sequence})


def get_bodies(messages):
    return [message["body"] for message in messages]


def create_report(device, channel, content_type, content, **overrides):
    body = {"channel_id": channel["id"], "content_type": content_type, "content_id": content["id"]}
    return device.client.post("/reports", json={**body, "reason": "harassment", **overrides})


def list_reports(admin, community):
    return admin.client.get(f"/communities/{community['id']}/reports")


def block_user(device, blocked_device):
    return device.client.put(f"/blocks/{blocked_device.user_id}")
