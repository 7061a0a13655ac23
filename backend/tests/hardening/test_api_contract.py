"""Sends generated valid and invalid requests to every operation in the OpenAPI file.

The examples are the same on every run. Raise FUZZ_EXAMPLE_COUNT for a longer search.
"""

import json
import os
from pathlib import Path

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, seed, settings
from hypothesis import strategies as st
from pydantic.alias_generators import to_camel
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.fleet.factories import generate_imo
from tests.support.application import get_app
from tests.voyages.factories import build_itinerary

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "8"))
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]


def replace_tuple_schema(node):
    """Schemathesis rewrites a response's `prefixItems` into a form that it then rejects."""
    if "prefixItems" in node:
        node["items"] = {"anyOf": node.pop("prefixItems")}
    return node


OPENAPI_BYTES = (Path(__file__).parents[2] / "openapi.json").read_bytes()
SCHEMA = schemathesis.openapi.from_dict(json.loads(OPENAPI_BYTES, object_hook=replace_tuple_schema))
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]


def build_valid_values(organization):
    """Return values, by field name, that a generator would not find from the schema alone."""
    return {
        **{to_camel(name): value for name, value in organization.ids.items()},
        **build_itinerary(),
        **dict.fromkeys(("fromPort", "nearPort", "openPort"), "BRSSZ"),
        "toPort": "NLRTM",
        "entityId": organization.ids["voyage_id"],
        "imo": generate_imo(),
        "email": "kim@a.example",
        "country": "GR",
        "flag": "GR",
        "cursor": None,
    }


def substitute_fields(value, valid_values):
    match value:
        case dict():
            return {
                key: valid_values.get(key, substitute_fields(item, valid_values))
                for key, item in value.items()
            }
        case list():
            return [substitute_fields(item, valid_values) for item in value]
        case _:
            return value


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_operation_answers_within_its_schema(organization, operation):
    admin, valid_values = organization.admin, build_valid_values(organization)
    headers = {
        "Authorization": f"Bearer {admin.token}",
        "X-Organization-Id": admin.org_id,
        # The WSGI transport does not decompress responses.
        "Accept-Encoding": "identity",
    }
    operation.schema.app = operation.app = get_app()
    cases = operation.as_strategy()
    if operation.body or operation.query:
        cases |= operation.as_strategy(generation_mode=GenerationMode.NEGATIVE)

    @seed(1)
    @settings(
        max_examples=EXAMPLE_COUNT,
        database=None,
        deadline=None,
        # Requests change the database, so a failure cannot be replayed for shrinking.
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(case=cases, is_unmodified=st.sampled_from([False, False, False, True]))
    def check_case(case, is_unmodified):
        if not is_unmodified:
            case.path_parameters = {
                name: organization.get_path_id(operation.path, name)
                for name in case.path_parameters
            }
            case.query = substitute_fields(case.query, valid_values)
            case.body = substitute_fields(case.body, valid_values)
        case.call_and_validate(headers=headers, checks=CHECKS)

    check_case()
