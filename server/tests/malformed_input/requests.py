"""Valid requests, built from the OpenAPI document, in which one field can be replaced."""

import json
from urllib.parse import urlencode

import pytest
from pydantic.alias_generators import to_snake

from prontia.main import create_app
from tests.malformed_input.values import IMAGE, NIL_UUID

OPENAPI = create_app().openapi()

VALID_VALUES = {
    "boolean": False,
    "date": "2027-03-04",
    "date-time": "2027-03-04T10:00:00-03:00",
    "file": IMAGE,
    "integer": 1,
    "number": 1,
    "string": "2027-03",
}
# Optional fields without which a request is rejected before most of its code runs.
INCLUDED_FIELDS = {"patientId", "start", "title", "body", "lat", "lng"}


def resolve_schema(schema):
    if "$ref" in schema:
        return OPENAPI["components"]["schemas"][schema["$ref"].split("/")[-1]]
    return resolve_schema(schema["anyOf"][0]) if "anyOf" in schema else schema


def get_kind(name, schema):
    if name == "cursor":
        return name
    return "file" if "contentMediaType" in schema else schema.get("format", schema["type"])


def get_input_schema(operation):
    """Return the operation's media type and body schema, or None and its query as a schema."""
    for media_type, content in operation.get("requestBody", {}).get("content", {}).items():
        return media_type, resolve_schema(content["schema"])
    parameters = [item for item in operation.get("parameters", []) if item["in"] == "query"]
    return None, {
        "type": "object",
        "properties": {item["name"]: item["schema"] for item in parameters},
        "required": [item["name"] for item in parameters if item["required"]],
    }


def list_fields(schema, location=()):
    """Return the location and kind of each field, including those of nested objects."""
    fields = []
    item_schema = resolve_schema(schema.get("items", schema))
    for name, reference in item_schema.get("properties", {}).items():
        field_schema = resolve_schema(reference)
        fields.append(((*location, name), get_kind(name, field_schema)))
        fields += list_fields(field_schema, (*location, name))
    return fields


def get_row_id(request, name):
    try:
        return request.getfixturevalue(to_snake(name))
    except pytest.FixtureLookupError:
        return NIL_UUID


def build_value(request, schema, replacements, location=("",)):
    if location[1:] in replacements:
        return replacements[location[1:]]
    schema = resolve_schema(schema)
    kind = get_kind(location[-1], schema)
    if kind == "uuid":
        return get_row_id(request, location[-1])
    if kind == "array":
        return [build_value(request, schema["items"], replacements, location)]
    if kind != "object":
        return schema["enum"][0] if "enum" in schema else VALID_VALUES.get(kind, "a@example.com")
    names = INCLUDED_FIELDS.union(schema.get("required", []), *replacements)
    return {
        name: build_value(request, field_schema, replacements, (*location, name))
        for name, field_schema in schema.get("properties", {}).items()
        if name in names
    }


def send_values(member, method, path, media_type, values):
    if media_type == "application/json":
        headers = member.headers | {"Content-Type": media_type}
        return member.client.request(method, path, content=json.dumps(values), headers=headers)
    if media_type is None:
        return member.send_request(method, f"{path}?{urlencode(values, errors='surrogatepass')}")
    parts = {
        name: ("image.png", value) if isinstance(value, bytes) else (None, _encode_text(value))
        for name, value in values.items()
    }
    return member.send_request(method, path, files=parts)


def _encode_text(value):
    return str(value).encode(errors="surrogatepass")
