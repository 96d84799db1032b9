"""Base classes for marshmallow schemas. A class's name, without `Schema`, is its OpenAPI component name."""

from marshmallow import Schema


class BaseSchema(Schema):
    """Refuses unknown fields. OpenAPI lists the fields with `required=True` as required."""


class ResponseSchema(BaseSchema):
    """Always dumps every field, so OpenAPI lists them all as required.

    A field that can be null sets `allow_none=True`. The schema can also load a request, where
    `required` and `load_default` decide what may be omitted.
    """
