"""The requests of the peer support flows."""

from sqlalchemy import update

from tailboard.database import db
from tailboard.support.models import SupportRequest


def create_request(requester, **overrides):
    return requester.client.post("/support/requests", json={"kind": "talk", "anonymous": True} | overrides)


def get_request(device, request):
    return device.client.get(f"/support/requests/{request['id']}")


def delete_request(device, request):
    return device.client.delete(f"/support/requests/{request['id']}")


def apply_transition(device, request, action):
    return device.client.post(f"/support/requests/{request['id']}/{action}")


def list_inbox_ids(supporter):
    return [request["id"] for request in supporter.client.get("/support/inbox").json["requests"]]


def set_paused(supporter, is_paused):
    return supporter.client.put("/support/availability", json={"is_paused": is_paused})


def backdate_request(request, age):
    statement = update(SupportRequest).filter_by(id=request["id"])
    db.session.execute(statement.values(created_at=SupportRequest.created_at - age))
    db.session.commit()
