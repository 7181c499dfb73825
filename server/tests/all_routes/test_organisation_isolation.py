from dataclasses import replace

from dev.synthetic.requests import send_request, send_valid_request


def list_foreign_variants(request, foreign_request):
    """Yield (field name, request) with one record id at a time replaced by another organisation's."""
    for part_name in ("path_values", "query", "body"):
        values = getattr(request, part_name)
        for name, foreign_value in getattr(foreign_request, part_name).items():
            if request.token and name.endswith(("_id", "Id", "Ids")):
                yield name, replace(request, **{part_name: {**values, name: foreign_value}})


def test_id_of_another_organisation_is_not_found_in_any_path_query_or_body(create_examples):
    status_by_field = {}
    for request, foreign_request in zip(create_examples(), create_examples(), strict=True):
        for name, variant in list_foreign_variants(request, foreign_request):
            status_by_field[request.route, name] = send_request(variant).status_code
        send_valid_request(request)

    assert {field: status for field, status in status_by_field.items() if status != 404} == {}
    assert ("POST /shifts", "workerId") in status_by_field


def test_another_organisation_changes_no_list_count_or_export(create_examples):
    read_requests = [request for request in create_examples() if request.route.startswith("GET")]
    bodies_when_alone = {request.route: send_request(request).data for request in read_requests}

    for request in create_examples():
        if request.token:
            send_valid_request(request)

    assert {request.route: send_request(request).data for request in read_requests} == bodies_when_alone
