"""Completes the OpenAPI document that APIFlask generates."""

import json
import re
from typing import Any

from flask import current_app
from pydantic import create_model

from keelway.core.idempotency import HEADER_NAME
from keelway.core.schemas import ErrorResponse
from keelway.core.sockets import payload_models

Spec = dict[str, Any]

SECURITY_SCHEMES = {
    "session": {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"},
    "organization": {"type": "apiKey", "in": "header", "name": "X-Organization-Id"},
}
ERROR_RESPONSE = {
    "description": "Error",
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorResponse"}}},
}


def complete_spec(spec: Spec | str) -> Spec:
    assert isinstance(spec, dict), "SPEC_FORMAT must be json"
    spec["components"]["securitySchemes"] = SECURITY_SCHEMES
    spec["components"]["schemas"]["ErrorResponse"] = ErrorResponse.model_json_schema()
    spec["components"]["schemas"].update(_build_socket_schemas())
    for rule in current_app.url_map.iter_rules():
        path_item = spec["paths"].get(re.sub(r"<(?:\w+:)?(\w+)>", r"{\1}", rule.rule), {})
        for method in path_item.keys() & {method.lower() for method in rule.methods or ()}:
            _complete_operation(path_item[method], current_app.view_functions[rule.endpoint])
    return _flatten_schema_names(spec)


def _build_socket_schemas() -> Spec:
    """Return `SocketPayloads`, which maps each event to its payload, and the schemas it uses."""
    fields: dict[str, Any] = dict(sorted(payload_models.items()))
    model = create_model("SocketPayloads", **fields)
    schema = model.model_json_schema(
        ref_template="#/components/schemas/{model}", mode="serialization"
    )
    definitions = {f"SocketPayloads.{name}": value for name, value in schema.pop("$defs").items()}
    return {**definitions, "SocketPayloads": schema}


def _complete_operation(operation: Spec, view: object) -> None:
    operation["responses"]["default"] = ERROR_RESPONSE
    if schemes := getattr(view, "security_schemes", ()):
        operation["security"] = [{scheme: [] for scheme in schemes}]
    if getattr(view, "accepts_idempotency_key", False):
        operation["parameters"].append(
            {"in": "header", "name": HEADER_NAME, "schema": {"type": "string"}}
        )


def _flatten_schema_names(spec: Spec) -> Spec:
    """Rename APIFlask's `Parent.Child` schemas to `Child`, so that each model has one name."""
    flat_spec: Spec = json.loads(re.sub(r"(#/components/schemas/)\w+\.", r"\1", json.dumps(spec)))
    schemas: Spec = {}
    for qualified_name, schema in flat_spec["components"]["schemas"].items():
        name = qualified_name.rpartition(".")[2]
        if schemas.setdefault(name, schema) != schema:
            raise ValueError(f"Two different models are named {name!r}")
    flat_spec["components"]["schemas"] = schemas
    return flat_spec
