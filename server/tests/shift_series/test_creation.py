import pytest

from tests.factories import create_shift
from tests.helpers import get_error, list_alert_kinds, list_alerts, record_queries, run_periodic_task_at
from tests.shift_series.helpers import build_series_body, create_series, format_local_times, list_occurrences


def test_weekly_series_keeps_its_local_time_across_daylight_saving(coordinator_client):
    shifts = create_series(
        coordinator_client, start="2027-03-29 09:00", end="2027-03-29 13:00", untilDate="2027-04-05"
    )

    assert format_local_times(shifts) == ["03-29 09:00-13:00", "04-05 09:00-13:00"]


def test_fortnightly_series_uses_the_chosen_weekdays_of_every_second_week(coordinator_client):
    shifts = create_series(coordinator_client, intervalWeeks=2, weekdays=[1, 7])

    assert [times[:5] for times in format_local_times(shifts)] == ["03-08", "03-14", "03-22", "03-28"]


def test_overnight_occurrence_ends_at_its_local_time_when_the_clocks_change(coordinator_client):
    shifts = create_series(
        coordinator_client,
        start="2027-03-27 22:00",
        end="2027-03-28 06:00",
        weekdays=[6],
        untilDate="2027-04-03",
    )

    assert format_local_times(shifts) == ["03-27 22:00-06:00", "04-03 22:00-06:00"]


def test_occurrence_at_a_nonexistent_time_moves_forward_and_is_listed(coordinator_client):
    body = build_series_body(
        start="2027-09-26 02:30", end="2027-09-26 06:30", weekdays=[7], untilDate="2027-10-03"
    )

    response = coordinator_client.post("/shift-series", json=body)

    assert response.json["movedOccurrences"] == [
        {"start": "2027-10-02T16:30:00Z", "end": "2027-10-02T20:30:00Z"}
    ]


def test_occurrence_is_limited_to_24_hours_when_the_clocks_go_back(coordinator_client):
    shifts = create_series(
        coordinator_client,
        start="2027-03-27 09:00",
        end="2027-03-28 09:00",
        weekdays=[6],
        untilDate="2027-04-03",
    )

    assert format_local_times(shifts)[1] == "04-03 09:00-08:00"


def test_occurrence_with_a_conflict_is_created_unfilled(coordinator_client, worker):
    create_shift(worker, "2027-03-15 12:00", "2027-03-15 15:00")

    shifts = create_series(coordinator_client, worker)

    assert [shift.status for shift in shifts] == ["scheduled", "unfilled", "scheduled", "scheduled"]


def test_preview_lists_the_occurrences_that_the_worker_cannot_take(coordinator_client, worker):
    create_shift(worker, "2027-03-15 12:00", "2027-03-15 15:00")

    response = coordinator_client.post("/shift-series/preview", json=build_series_body(worker))

    assert [item["start"] for item in response.json["unfilledOccurrences"]] == ["2027-03-14T22:00:00Z"]


def test_preview_counts_without_saving(coordinator_client):
    response = coordinator_client.post("/shift-series/preview", json=build_series_body())

    assert (response.json["shiftCount"], list_occurrences()) == (4, [])


def test_worker_gets_one_alert_for_the_series(coordinator_client, worker):
    create_series(coordinator_client, worker)

    assert [alert.body for alert in list_alerts(worker)] == [
        "You’re rostered for Mon 8 March, 09:00 – 13:00 and 3 more shifts."
    ]


@pytest.mark.parametrize("fields", [{}, {"id": "series-1"}])
def test_retry_creates_no_second_series(coordinator_client, worker, fields):
    create_series(coordinator_client, worker, **fields)

    assert len(create_series(coordinator_client, worker, **fields)) == 4


def test_cancelled_series_can_be_created_again(coordinator_client):
    shift = create_series(coordinator_client)[0]
    coordinator_client.post(f"/shift-series/{shift.series_id}/cancel", json={"fromShiftId": shift.id})

    assert coordinator_client.post("/shift-series", json=build_series_body()).json["shiftCount"] == 4


@pytest.mark.parametrize(
    ("first_path", "second_path"),
    [("/shift-series", "/shift-series"), ("/shift-series", "/shifts"), ("/shifts", "/shift-series")],
)
def test_same_id_with_other_values_is_refused(coordinator_client, first_path, second_path):
    coordinator_client.post(first_path, json=build_series_body(id="form-1"))

    response = coordinator_client.post(second_path, json=build_series_body(id="form-1", notes="Pool"))

    assert get_error(response) == (409, "already_created")


@pytest.mark.parametrize(
    "fields",
    [{"untilDate": "2028-03-09"}, {"untilDate": "2027-03-07"}, {"untilDate": "2027-03-09", "weekdays": [5]}],
)
def test_until_date_must_give_an_occurrence_within_12_months(coordinator_client, fields):
    response = coordinator_client.post("/shift-series", json=build_series_body(**fields))

    assert get_error(response) == (422, "invalid_until_date")


def test_daily_series_for_a_year_needs_no_query_for_each_occurrence(coordinator_client, worker):
    body = build_series_body(worker, weekdays=[1, 2, 3, 4, 5, 6, 7], untilDate="2028-03-08")

    with record_queries() as statements:
        response = coordinator_client.post("/shift-series", json=body)

    assert response.json["shiftCount"] == 367
    assert len(statements) < 50


def test_coordinators_are_alerted_once_28_days_before_a_long_series_ends(coordinator_client, coordinator):
    create_series(coordinator_client, untilDate="2027-05-31")

    alert_counts = []
    for local_time in ["2027-05-02 23:59", "2027-05-03 00:00", "2027-05-04 00:00"]:
        run_periodic_task_at(local_time)
        alert_counts.append(list_alert_kinds(coordinator).count("series_ending"))

    assert alert_counts == [0, 1, 1]


def test_short_series_has_no_ending_alert(coordinator_client, coordinator):
    create_series(coordinator_client)

    run_periodic_task_at("2027-03-09 00:00")

    assert "series_ending" not in list_alert_kinds(coordinator)


def test_extension_continues_the_fortnightly_pattern(coordinator_client):
    series_id = create_series(coordinator_client, intervalWeeks=2)[0].series_id

    coordinator_client.post(f"/shift-series/{series_id}/extend", json={"untilDate": "2027-04-19"})

    assert [times[:5] for times in format_local_times(list_occurrences())] == [
        "03-08",
        "03-22",
        "04-05",
        "04-19",
    ]


def test_repeated_extension_adds_nothing(coordinator_client):
    path = f"/shift-series/{create_series(coordinator_client)[0].series_id}/extend"
    coordinator_client.post(path, json={"untilDate": "2027-04-19"})

    assert coordinator_client.post(path, json={"untilDate": "2027-04-19"}).json["shiftCount"] == 0
