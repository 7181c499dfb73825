"""Seeded schemathesis requests, valid and invalid, against `openapi.json` in both roles."""

import json
import os

import schemathesis
from hypothesis import HealthCheck, Phase, given, seed, settings, strategies
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import content_type_conformance, response_schema_conformance

from dev.production.stack import SERVER_DIRECTORY

CHECKS = [not_a_server_error, content_type_conformance, response_schema_conformance]
EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "10"))


def use_stored_ids(values, example_values):
    """Replace generated ids and versions, which would stop nearly every request at a 404."""
    if isinstance(values, dict):
        for name in values.keys() & example_values.keys():
            if name.endswith(("_id", "Id", "Ids", "version")):
                values[name] = example_values[name]


def check_operation(app, operation, example, tokens):
    statuses = []
    cases = strategies.one_of(
        [operation.as_strategy(generation_mode=mode) for mode in schemathesis.GenerationMode]
    )

    @seed(1)
    @settings(
        max_examples=EXAMPLE_COUNT,
        deadline=None,
        database=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(cases)
    def check_case(case):
        use_stored_ids(case.path_parameters, example.path_values)
        use_stored_ids(case.query, example.query)
        use_stored_ids(case.body, example.body)
        for token in tokens:
            with app.app_context():
                response = case.call(app=app, headers={"Authorization": f"Bearer {token}"})
            case.validate_response(response, checks=CHECKS)
            statuses.append(response.status_code)

    check_case()
    return statuses


def test_no_request_gives_a_server_error_or_a_response_outside_its_schema(app, create_examples):
    examples = create_examples()
    tokens = [examples.scenario.worker_token, examples.scenario.coordinator_token]
    # Without the security scheme, schemathesis generates no Authorization header of its own.
    schema = schemathesis.openapi.from_dict(
        {**json.loads((SERVER_DIRECTORY / "openapi.json").read_text()), "security": []}
    )

    statuses = set()
    for example in examples:
        method, path = example.route.split()
        statuses.update(check_operation(app, schema[path][method], example, tokens))

    assert {200, 201, 403, 409, 422} <= statuses
