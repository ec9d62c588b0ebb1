import re

import pytest
from hypothesis import given, settings, strategies

from tests.malformed_input.requests import (
    OPENAPI,
    build_value,
    get_input_schema,
    get_row_id,
    list_fields,
    send_values,
)
from tests.malformed_input.values import build_strategy
from tests.support.properties import SEEDED_SETTINGS

EXAMPLES_PER_FIELD = 4
PATH_PARAMETER = re.compile(r"\{(\w+)\}")

ROUTES = [(method, path) for path, operations in OPENAPI["paths"].items() for method in operations]
INPUT_SCHEMAS = {
    (method, path): get_input_schema(OPENAPI["paths"][path][method]) for method, path in ROUTES
}


@pytest.mark.parametrize(
    ("method", "path"), [route for route in ROUTES if INPUT_SCHEMAS[route][1]["properties"]]
)
def test_malformed_field_is_never_a_server_error(request, manager, patient, mailbox, method, path):
    media_type, schema = INPUT_SCHEMAS[method, path]
    fields = list_fields(schema)
    url = PATH_PARAMETER.sub(lambda match: get_row_id(request, match[1]), path)

    @settings(SEEDED_SETTINGS, max_examples=EXAMPLES_PER_FIELD * len(fields))
    @given(strategies.sampled_from(fields), strategies.data())
    def check_responses(field, data):
        location, kind = field
        values = build_value(request, schema, {location: data.draw(build_strategy(kind))})
        for member in (manager, patient):
            assert send_values(member, method, url, media_type, values).status_code < 500

    check_responses()


@pytest.mark.parametrize(("method", "path"), [route for route in ROUTES if "{" in route[1]])
def test_malformed_path_id_is_rejected(manager, method, path):
    assert manager.send_request(method, PATH_PARAMETER.sub("%00", path)).status_code in (403, 422)
