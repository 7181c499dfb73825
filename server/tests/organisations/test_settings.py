from tests.factories import create_shift


def test_update_changes_only_the_sent_fields(coordinator_client):
    organisation = coordinator_client.patch("/organisation", json={"name": "Sunrise Care"}).json

    assert (organisation["name"], organisation["timeZone"]) == ("Sunrise Care", "Australia/Sydney")


def test_new_time_zone_decides_the_date_of_an_existing_shift(coordinator_client):
    create_shift(start="2027-03-09 01:00", end="2027-03-09 05:00")

    coordinator_client.patch("/organisation", json={"timeZone": "Australia/Perth"})

    (shift,) = coordinator_client.get("/shifts?from=2027-03-08&to=2027-03-08").json["items"]
    assert shift["start"] == "2027-03-08T14:00:00Z"
