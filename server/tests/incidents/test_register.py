import csv
import io

from tests.factories import create_other_coordinator, parse_local_time
from tests.helpers import create_client
from tests.incidents.factories import create_incident

EXPORT_PATH = "/incidents/export?from=2027-03-01&to=2027-03-07"


def read_register(client):
    return list(csv.DictReader(io.StringIO(client.get(EXPORT_PATH).data.decode("utf-8-sig"))))


def test_register_row_holds_the_report_and_its_review_in_local_time(coordinator_client, worker):
    incident = create_incident(
        worker,
        "2027-03-02 17:40",
        status="closed",
        outcome="Handrail fitted.",
        reportable_category="serious_injury",
        notified_at=parse_local_time("2027-03-03 09:00"),
        commission_reference="RI-4021",
    )
    coordinator_client.post(
        f"/incidents/{incident.id}/updates", json={"informedParties": ["family", "guardian"]}
    )

    assert read_register(coordinator_client) == [
        {
            "Occurred at": "2027-03-02 17:40",
            "Participant": "Oliver Tran",
            "Type": "Injury",
            "Severity": "High",
            "Status": "Closed",
            "Location": "Back steps at home",
            "Description": "Slipped on the wet steps.",
            "Immediate actions": "Applied ice.",
            "Emergency services called": "No",
            "Witnesses": "",
            "Reported by": "Mia Rossi",
            "Reported at": "2027-03-02 17:40",
            "People told": "Family; Guardian",
            "Outcome": "Handrail fitted.",
            "Reportable category": "Serious injury",
            "Harm caused": "",
            "Aware at": "2027-03-02 17:40",
            "Notification due": "2027-03-03 17:40",
            "Notified at": "2027-03-03 09:00",
            "5-day form due": "2027-03-09",
            "5-day form submitted at": "",
            "Commission reference": "RI-4021",
            "Photos": "0",
            "Incident id": incident.id,
        }
    ]


def test_range_covers_whole_local_days(coordinator_client, worker):
    for local_time in ("2027-02-28 23:59", "2027-03-01 00:00", "2027-03-07 23:59", "2027-03-08 00:00"):
        create_incident(worker, local_time)

    rows = read_register(coordinator_client)

    assert [row["Occurred at"] for row in rows] == ["2027-03-01 00:00", "2027-03-07 23:59"]


def test_formula_in_a_report_stays_text(coordinator_client, worker):
    create_incident(worker, "2027-03-02 17:40", description='=1+1, he said "no"\nand left')

    assert read_register(coordinator_client)[0]["Description"] == '\'=1+1, he said "no"\nand left'


def test_register_leaves_out_other_organisations(worker):
    create_incident(worker, "2027-03-02 17:40")

    assert read_register(create_client(create_other_coordinator())) == []


def test_worker_cannot_export_the_register(worker_client):
    assert worker_client.get(EXPORT_PATH).status_code == 403
