from tests.factories import create_shift
from tests.helpers import get_error
from tests.timesheets.factories import (
    send_clock_event,
)


def put_location(client, shift, event_id):
    return client.put(f"/timesheets/{shift.id}/location", json={"clockEventId": event_id})


def test_position_at_the_participants_address_becomes_theirs(coordinator_client, worker, participant):
    shift = create_shift(worker)

    put_location(coordinator_client, shift, send_clock_event(shift, "in", "09:00"))

    assert (participant.lat, participant.lng) == (-33.8688, 151.2093)


def test_adopted_position_clears_the_off_site_flag(coordinator_client, worker):
    shift = create_shift(worker, lat=-34, lng=151)

    detail = put_location(coordinator_client, shift, send_clock_event(shift, "in", "09:00")).json

    assert (detail["flags"], detail["clockEvents"][0]["distanceMetres"]) == ([], 0)


def test_position_at_another_address_goes_only_to_the_shifts_there(coordinator_client, worker, participant):
    shift = create_shift(worker, address="Ashfield Pool")
    next_shift = create_shift(worker, "2027-03-15 09:00", "2027-03-15 13:00", address="ashfield pool")

    put_location(coordinator_client, shift, send_clock_event(shift, "in", "09:00"))

    assert (shift.lat, next_shift.lat, participant.lat) == (-33.8688, -33.8688, None)


def test_event_without_a_position_is_refused(coordinator_client, worker):
    shift = create_shift(worker)
    event_id = send_clock_event(shift, "in", "09:00", lat=None, lng=None)

    assert get_error(put_location(coordinator_client, shift, event_id)) == (
        409,
        "clock_event_has_no_position",
    )
