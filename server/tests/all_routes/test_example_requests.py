from dev.synthetic.requests import send_valid_request
from tests.helpers import record_queries


def count_queries_by_route(examples):
    count_by_route = {}
    for request in examples:
        with record_queries() as statements:
            send_valid_request(request)
        count_by_route[request.route] = sum(
            statement.startswith(("SELECT", "WITH")) for statement in statements
        )
    return count_by_route


def test_every_route_has_one_example(app, create_examples):
    routes = [
        f"{method.upper()} {path}" for path, operations in app.spec["paths"].items() for method in operations
    ]

    assert sorted(request.route for request in create_examples()) == sorted(routes)


def test_no_route_makes_more_queries_for_twenty_times_the_rows(app, create_examples):
    app.extensions["celery"].conf.task_always_eager = False
    small_counts = count_queries_by_route(create_examples(worker_count=3))

    large_counts = count_queries_by_route(create_examples(worker_count=60))

    assert [route for route, count in large_counts.items() if count > small_counts[route]] == []
