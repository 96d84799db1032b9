"""Describes marshmallow schemas so that the generated TypeScript types are exact."""

from typing import Any

from apispec.ext.marshmallow import MarshmallowPlugin
from apispec.ext.marshmallow.openapi import OpenAPIConverter
from marshmallow import Schema, fields

from tailboard.fields import StringEnum
from tailboard.schemas import ResponseSchema

JsonSchema = dict[str, Any]


class ExactTypeConverter(OpenAPIConverter):
    def field2property(self, field: fields.Field[Any]) -> JsonSchema:
        if not isinstance(field, StringEnum):
            return super().field2property(field)
        name = field.enum.__name__
        component = {"type": "string", "enum": [member.value for member in field.enum]}
        # apispec raises DuplicateComponentNameError when two different enumerations share a name.
        if self.spec.components.schemas.get(name) != component:
            self.spec.components.schema(name, component)
        reference = {"$ref": f"#/components/schemas/{name}"}
        return {"anyOf": [reference, {"type": "null"}]} if field.allow_none else reference

    def schema2jsonschema(self, schema: Schema) -> JsonSchema:
        json_schema: JsonSchema = super().schema2jsonschema(schema)  # type: ignore[no-untyped-call]
        if isinstance(schema, ResponseSchema):
            json_schema["required"] = [field.data_key or name for name, field in schema.dump_fields.items()]
        return json_schema


class ExactTypePlugin(MarshmallowPlugin):
    Converter = ExactTypeConverter
