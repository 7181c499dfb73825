from datetime import date, time

import pytest

from rosella.public_holidays.service import load_holiday_calendar
from tests.factories import create_organisation, create_other_coordinator
from tests.helpers import create_client, get_error

JANUARY = (date(2027, 1, 1), date(2027, 1, 31))
DECEMBER = (date(2027, 12, 1), date(2027, 12, 31))
SHOW_DAY = {"date": "2027-01-15", "name": "Show day"}


def get_january_dates(organisation):
    return set(load_holiday_calendar(organisation).get_start_times(*JANUARY))


def get_evening_starts(organisation):
    start_times = load_holiday_calendar(organisation).get_start_times(*DECEMBER)
    return {day: start_time for day, start_time in start_times.items() if start_time != time.min}


def find_listed_holiday(client, day):
    holidays = client.get("/public-holidays?year=2027").json["items"]
    return next((holiday for holiday in holidays if holiday["date"] == day), None)


def test_list_holds_the_states_holidays_in_australian_spelling(coordinator_client):
    assert find_listed_holiday(coordinator_client, "2027-10-04")["name"] == "Labour Day"


def test_organisation_without_a_state_has_the_national_holidays(app):
    organisation = create_organisation(state=None)

    assert get_january_dates(organisation) == {date(2027, 1, 1), date(2027, 1, 26)}


def test_added_day_is_a_holiday(coordinator_client, organisation):
    coordinator_client.post("/public-holidays", json=SHOW_DAY)

    assert date(2027, 1, 15) in get_january_dates(organisation)


def test_adding_an_existing_holiday_is_refused(coordinator_client):
    response = coordinator_client.post("/public-holidays", json={"date": "2027-01-26", "name": "Picnic"})

    assert get_error(response) == (409, "already_public_holiday")


def test_removed_state_holiday_is_not_a_holiday(coordinator_client, organisation):
    coordinator_client.post("/public-holidays/remove", json={"date": "2027-01-26"})

    assert get_january_dates(organisation) == {date(2027, 1, 1)}


def test_removed_state_holiday_stays_listed(coordinator_client):
    coordinator_client.post("/public-holidays/remove", json={"date": "2027-01-26"})

    assert find_listed_holiday(coordinator_client, "2027-01-26")["isRemoved"] is True


def test_restored_holiday_counts_again(coordinator_client, organisation):
    coordinator_client.post("/public-holidays/remove", json={"date": "2027-01-26"})

    coordinator_client.post("/public-holidays/restore", json={"date": "2027-01-26"})

    assert date(2027, 1, 26) in get_january_dates(organisation)


def test_removing_an_added_day_deletes_it(coordinator_client):
    coordinator_client.post("/public-holidays", json=SHOW_DAY)

    coordinator_client.post("/public-holidays/remove", json={"date": "2027-01-15"})

    assert find_listed_holiday(coordinator_client, "2027-01-15") is None


def test_removing_an_ordinary_day_is_not_found(coordinator_client):
    assert coordinator_client.post("/public-holidays/remove", json={"date": "2027-01-15"}).status_code == 404


def test_added_day_does_not_reach_another_organisation(coordinator_client):
    coordinator_client.post("/public-holidays", json=SHOW_DAY)

    assert find_listed_holiday(create_client(create_other_coordinator()), "2027-01-15") is None


def test_worker_cannot_add_a_holiday(worker_client):
    assert worker_client.post("/public-holidays", json=SHOW_DAY).status_code == 403


@pytest.mark.parametrize(
    ("state", "expected_starts"),
    [
        ("NSW", {}),
        ("QLD", {date(2027, 12, 24): time(18)}),
        ("SA", {date(2027, 12, 24): time(19), date(2027, 12, 31): time(19)}),
        ("NT", {date(2027, 12, 24): time(19), date(2027, 12, 31): time(19)}),
    ],
)
def test_evening_holidays_start_at_their_states_hour(app, state, expected_starts):
    assert get_evening_starts(create_organisation(state=state)) == expected_starts


def test_evening_holiday_can_be_removed(coordinator_client, organisation):
    coordinator_client.patch("/organisation", json={"state": "QLD"})

    coordinator_client.post("/public-holidays/remove", json={"date": "2027-12-24"})

    assert get_evening_starts(organisation) == {}
