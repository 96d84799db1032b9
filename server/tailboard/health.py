"""The readiness check for load balancers and monitors."""

from http import HTTPStatus

from marshmallow import fields
from sqlalchemy import select

from tailboard.api import Blueprint
from tailboard.database import db
from tailboard.redis_client import get_redis
from tailboard.schemas import ResponseSchema

blueprint = Blueprint("health", __name__, description="Server status.")


class HealthSchema(ResponseSchema):
    status = fields.String()


@blueprint.get("/health")
@blueprint.response(HTTPStatus.OK, HealthSchema)
def get_health() -> dict[str, str]:
    """Return 200 when PostgreSQL and Redis answer, and 503 otherwise."""
    db.session.execute(select(1))
    get_redis().ping()
    return {"status": "ok"}
