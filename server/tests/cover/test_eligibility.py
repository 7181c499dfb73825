from datetime import date, timedelta

import pytest

from rosella.cover.eligibility import Assignment, find_ineligibility_reasons
from tests.cover.factories import create_time_off
from tests.factories import (
    build_shift_body,
    create_shift,
    create_user,
    parse_local_time,
)
from tests.helpers import get_error, record_queries


def check_eligibility(client, worker, start="2027-03-08 09:00", end="2027-03-08 13:00", **parameters):
    times = {"start": parse_local_time(start).isoformat(), "end": parse_local_time(end).isoformat()}
    return client.get("/eligibility", query_string={"workerId": worker.id, **times, **parameters})


def list_reason_codes(worker, *local_starts):
    starts = [parse_local_time(start) for start in local_starts]
    assignments = [Assignment(worker, start, start + timedelta(hours=4)) for start in starts]
    return [[reason.code for reason in reasons] for reasons in find_ineligibility_reasons(assignments)]


def test_free_worker_has_no_reasons_or_warnings(coordinator_client, worker):
    response = check_eligibility(coordinator_client, worker)

    assert response.json == {"workerName": "Mia Rossi", "reasons": [], "warnings": []}


def test_conflict_names_the_clashing_shift(coordinator_client, worker):
    create_shift(worker)

    (reason,) = check_eligibility(coordinator_client, worker, "2027-03-08 12:59", "2027-03-08 15:00").json[
        "reasons"
    ]

    assert (reason["code"], reason["participantName"], reason["start"]) == (
        "shift_conflict",
        "Oliver Tran",
        "2027-03-07T22:00:00Z",
    )


def test_edited_shift_does_not_conflict_with_itself(coordinator_client, worker):
    shift = create_shift(worker)

    assert check_eligibility(coordinator_client, worker, shiftId=shift.id).json["reasons"] == []


def test_warnings_consider_the_previous_week(coordinator_client, worker):
    create_shift(worker, "2027-03-07 19:00", "2027-03-07 23:30")

    assert check_eligibility(coordinator_client, worker).json["warnings"] == [
        {"code": "short_rest", "clause": "25.4", "minutes": 570, "limitMinutes": 600}
    ]


def test_warning_does_not_block_a_save(coordinator_client, worker):
    response = coordinator_client.post("/shifts", json=build_shift_body(worker, end="2027-03-08 23:00"))

    assert response.status_code == 201


def test_check_refuses_an_end_before_the_start(coordinator_client, worker):
    response = check_eligibility(coordinator_client, worker, end="2027-03-08 08:00")

    assert get_error(response) == (422, "invalid_shift_times")


def test_time_off_applies_to_shifts_that_start_on_its_local_dates(worker):
    create_time_off(worker, "2027-03-10", "2027-03-11")

    codes = list_reason_codes(
        worker, "2027-03-09 23:59", "2027-03-10 00:00", "2027-03-11 23:59", "2027-03-12 00:00"
    )

    assert codes == [[], ["time_off"], ["time_off"], []]


@pytest.mark.usefixtures("organisation")
def test_screening_is_valid_through_its_expiry_date():
    worker = create_user(screening_expiry_date=date(2027, 3, 10))

    assert list_reason_codes(worker, "2027-03-10 23:59", "2027-03-11 00:00") == [[], ["screening_expired"]]


def test_assignment_during_time_off_is_refused_with_the_dates(coordinator_client, worker):
    create_time_off(worker, "2027-03-08", "2027-03-12")

    response = coordinator_client.post("/shifts", json=build_shift_body(worker))

    assert get_error(response) == (409, "time_off")
    assert response.json["details"] == {
        "workerName": "Mia Rossi",
        "fromDate": "2027-03-08",
        "toDate": "2027-03-12",
    }


def test_assignment_after_screening_expiry_is_refused(coordinator_client):
    worker = create_user(screening_expiry_date=date(2027, 3, 7))

    response = coordinator_client.post("/shifts", json=build_shift_body(worker))

    assert get_error(response) == (409, "screening_expired")


def test_a_year_of_assignments_takes_as_many_queries_as_one(worker):
    starts = [f"{date(2027, 3, 8) + timedelta(days=offset)} 09:00" for offset in range(366)]
    list_reason_codes(worker, starts[0])

    with record_queries() as statements:
        list_reason_codes(worker, *starts)

    assert len(statements) == 2
