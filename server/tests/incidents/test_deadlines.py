import pytest

from tests.incidents.factories import create_incident, format_instant, patch_incident


@pytest.fixture
def get_deadlines(coordinator_client, worker):
    def assess_incident(reported_at, category="serious_injury", **fields):
        incident = create_incident(worker, reported_at)
        response = patch_incident(coordinator_client, incident, reportableCategory=category, **fields)
        return response.json["notificationDueAt"], response.json["fiveDayFormDueDate"]

    return assess_incident


@pytest.mark.parametrize(
    "category",
    [
        "death",
        "serious_injury",
        "abuse_neglect",
        "unlawful_contact",
        "sexual_misconduct",
        "restrictive_practice",
    ],
)
def test_reportable_category_has_both_deadlines(get_deadlines, category):
    assert get_deadlines("2027-03-02 17:40", category) == (format_instant("2027-03-03 17:40"), "2027-03-09")


def test_incident_that_is_not_reportable_has_no_deadline(get_deadlines):
    assert get_deadlines("2027-03-02 17:40", "not_reportable") == (None, None)


def test_restrictive_practice_without_harm_needs_only_the_form(get_deadlines):
    assert get_deadlines("2027-03-02 17:40", "restrictive_practice", harmCaused=False) == (None, "2027-03-09")


@pytest.mark.parametrize(
    ("category", "harm_caused"), [("restrictive_practice", True), ("abuse_neglect", False)]
)
def test_no_other_answer_about_harm_removes_the_notification(get_deadlines, category, harm_caused):
    notification_due_at, _ = get_deadlines("2027-03-02 17:40", category, harmCaused=harm_caused)

    assert notification_due_at == format_instant("2027-03-03 17:40")


def test_weekend_and_australia_day_delay_only_the_form(get_deadlines):
    assert get_deadlines("2027-01-22 21:30") == (format_instant("2027-01-23 21:30"), "2027-02-01")


def test_business_days_start_on_the_monday_after_a_weekend_incident(get_deadlines):
    assert get_deadlines("2027-02-27 10:00")[1] == "2027-03-05"


def test_business_days_count_from_the_local_date(get_deadlines):
    assert get_deadlines("2027-03-02 00:30")[1] == "2027-03-09"


@pytest.mark.parametrize(("state", "due_date"), [("NSW", "2027-03-12"), ("VIC", "2027-03-15")])
def test_labour_day_in_march_counts_only_in_its_state(coordinator_client, get_deadlines, state, due_date):
    coordinator_client.patch("/organisation", json={"state": state})

    assert get_deadlines("2027-03-05 10:00")[1] == due_date


def test_evening_holiday_is_a_business_day(coordinator_client, get_deadlines):
    coordinator_client.patch("/organisation", json={"state": "QLD"})

    assert get_deadlines("2026-12-17 10:00")[1] == "2026-12-24"


@pytest.mark.parametrize(
    ("reported_at", "due_at"),
    [("2027-04-03 21:30", "2027-04-04 20:30"), ("2027-10-02 21:30", "2027-10-03 22:30")],
)
def test_notification_period_is_24_elapsed_hours_across_daylight_saving(get_deadlines, reported_at, due_at):
    assert get_deadlines(reported_at)[0] == format_instant(due_at)


def test_form_is_due_at_local_midnight_after_daylight_saving_ends(coordinator_client, worker):
    incident = create_incident(worker, "2027-04-01 10:00", reportable_category="death")

    assert (
        coordinator_client.get(f"/incidents/{incident.id}").json["fiveDayFormDueAt"] == "2027-04-08T14:00:00Z"
    )


def test_earlier_aware_time_moves_both_deadlines(get_deadlines):
    deadlines = get_deadlines("2027-03-02 17:40", awareAt=format_instant("2027-03-01 09:00"))

    assert deadlines == (format_instant("2027-03-02 09:00"), "2027-03-08")


def test_added_holiday_moves_an_existing_deadline(coordinator_client, worker):
    incident = create_incident(worker, "2027-03-02 17:40", reportable_category="death")

    coordinator_client.post("/public-holidays", json={"date": "2027-03-05", "name": "Show day"})

    assert coordinator_client.get(f"/incidents/{incident.id}").json["fiveDayFormDueDate"] == "2027-03-10"


def test_removed_holiday_is_a_business_day(coordinator_client, get_deadlines):
    coordinator_client.post("/public-holidays/remove", json={"date": "2027-01-26"})

    assert get_deadlines("2027-01-22 21:30")[1] == "2027-01-29"
