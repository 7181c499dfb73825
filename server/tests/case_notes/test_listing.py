import pytest

from rosella.models.case_note import CaseNoteCategory
from tests.case_notes.factories import create_case_note
from tests.factories import create_participant, create_user, get_default_participant


def get_page(client, path="/case-notes", **query):
    return client.get(path, query_string={"participantId": get_default_participant().id, **query}).json


def list_bodies(client, path="/case-notes", **query):
    return [note["body"] for note in get_page(client, path, **query)["items"]]


def test_notes_are_listed_newest_first(coordinator_client, worker):
    create_case_note(worker, "Sunday", created_at="2027-03-07 12:00")
    create_case_note(worker, "Saturday", created_at="2027-03-06 12:00")
    create_case_note(worker, "Monday", created_at="2027-03-08 07:00")

    assert list_bodies(coordinator_client) == ["Monday", "Sunday", "Saturday"]


def test_list_holds_one_participants_notes(coordinator_client, worker):
    create_case_note(worker, "About Oliver")
    create_case_note(worker, "About Grace", participant=create_participant("Grace Okafor"))

    assert list_bodies(coordinator_client) == ["About Oliver"]


def test_deactivated_workers_notes_stay_listed(coordinator_client):
    create_case_note(create_user(active=False), "Last shift")

    assert list_bodies(coordinator_client) == ["Last shift"]


def test_second_page_continues_after_50_notes_with_the_same_time(coordinator_client, worker):
    for index in range(51):
        create_case_note(worker, f"Note {index}")

    assert list_bodies(coordinator_client, cursor=get_page(coordinator_client)["nextCursor"]) == ["Note 0"]


def test_recent_notes_are_the_latest_five(coordinator_client, worker):
    for day in range(1, 7):
        create_case_note(worker, f"Day {day}", created_at=f"2027-03-0{day} 12:00")

    assert list_bodies(coordinator_client, "/case-notes/recent") == [
        "Day 6",
        "Day 5",
        "Day 4",
        "Day 3",
        "Day 2",
    ]


def test_category_filters_the_list(coordinator_client, worker):
    create_case_note(worker, "Slight cough", category=CaseNoteCategory.HEALTH)
    create_case_note(worker, "Went swimming")

    assert list_bodies(coordinator_client, category="health") == ["Slight cough"]


@pytest.mark.parametrize("search", ["CAFÉ", "cafe", "lunch oliver's", "100%"])
def test_search_ignores_case_accents_apostrophes_and_word_order(coordinator_client, worker, search):
    create_case_note(worker, "Oliver\u2019s lunch at the café was 100% his choice")
    create_case_note(worker, "Had lunch after 100 laps")

    assert len(list_bodies(coordinator_client, search=search)) == 1
