"""Completes the OpenAPI document that APIFlask derives from the routes."""

import json
import re
from typing import Any

from apiflask import APIFlask

from rosella.schemas import ErrorResponse, Schema


def describe_response(schema: type[Schema], description: str) -> dict[str, Any]:
    reference = {"$ref": f"#/components/schemas/{schema.__name__}"}
    return {"description": description, "content": {"application/json": {"schema": reference}}}


def describe_repeated_id(schema: type[Schema]) -> dict[int, Any]:
    """Document the 200 of a creation route whose record id comes from the client."""
    return {200: describe_response(schema, "The id is already stored; nothing changed")}


def flatten_schema_names(document: dict[str, Any]) -> dict[str, Any]:
    """Rename APIFlask's `Parent.Child` copies to `Child`, so that each schema is generated once."""
    flattened: dict[str, Any] = json.loads(
        re.sub(r"(#/components/schemas/)\w+\.", r"\1", json.dumps(document))
    )
    schemas = flattened["components"]["schemas"]
    flattened["components"]["schemas"] = {name.rpartition(".")[2]: schema for name, schema in schemas.items()}
    return flattened


def complete_document(document: Any) -> dict[str, Any]:
    document["components"]["schemas"]["ErrorResponse"] = ErrorResponse.model_json_schema()
    document["components"]["securitySchemes"] = {"sessionToken": {"type": "http", "scheme": "bearer"}}
    document["security"] = [{"sessionToken": []}]
    for operations in document["paths"].values():
        for operation in operations.values():
            operation["responses"]["default"] = describe_response(ErrorResponse, "Error")
    return flatten_schema_names(document)


def init_openapi(app: APIFlask) -> None:
    app.config.update(
        AUTO_VALIDATION_ERROR_RESPONSE=False,
        AUTO_404_RESPONSE=False,
        AUTO_AUTH_ERROR_RESPONSE=False,
        AUTO_SERVERS=False,
    )
    app.spec_processor(complete_document)
