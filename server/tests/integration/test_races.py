from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from tests.integration.clients import build_shift_body, create_shift, create_worker


def post_simultaneously(posts):
    """Send each (account, path, body) at one moment over both web processes, and count the outcomes."""
    barrier = Barrier(len(posts))

    def send_post(index):
        account, path, body = posts[index]
        barrier.wait()
        response = account.send_request("POST", path, body, process_name=("web", "second_web")[index % 2])
        return "success" if response.ok else response.json()["code"]

    with ThreadPoolExecutor(len(posts)) as executor:
        return Counter(executor.map(send_post, range(len(posts))))


def list_acceptances(workers):
    return [
        (worker, f"/offers/{offer['id']}/accept", None)
        for worker in workers
        for offer in worker.list_items("/offers")
    ]


def test_one_of_50_simultaneous_acceptances_wins(coordinator):
    with ThreadPoolExecutor(5) as executor:
        workers = list(executor.map(create_worker, [coordinator] * 50))
    coordinator.post_json(f"/shifts/{create_shift(coordinator)['id']}/offers")

    assert post_simultaneously(list_acceptances(workers)) == {"success": 1, "already_covered": 49}


def test_one_of_50_simultaneous_overlapping_shifts_is_saved(coordinator, worker):
    posts = [(coordinator, "/shifts", build_shift_body(coordinator, worker))] * 50

    assert post_simultaneously(posts) == {"success": 1, "shift_conflict": 49}


def test_worker_gets_one_of_two_overlapping_offers(coordinator, worker):
    for _ in range(2):
        coordinator.post_json(f"/shifts/{create_shift(coordinator)['id']}/offers")

    assert post_simultaneously(list_acceptances([worker])) == {"success": 1, "shift_conflict": 1}
