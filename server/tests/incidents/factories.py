import io
from uuid import uuid4

from PIL import Image

from rosella.models.incident import Incident
from tests.factories import get_default_participant, parse_local_time, save_record


def build_incident_body(participant=None, occurred_at="2027-03-08 07:30", **fields):
    return {
        "id": str(uuid4()),
        "participantId": (participant or get_default_participant()).id,
        "occurredAt": parse_local_time(occurred_at).isoformat(),
        "location": "Back steps at home",
        "type": "injury",
        "severity": "high",
        "description": "Slipped on the wet steps.",
        "actionsTaken": "Applied ice.",
        "emergencyServices": False,
        **fields,
    }


def create_incident(reporter, reported_at="2027-03-08 08:00", participant=None, **values):
    """The incident occurred, was reported and became known at `reported_at`."""
    instant = parse_local_time(reported_at)
    defaults = {
        "org_id": reporter.org_id,
        "reporter_id": reporter.id,
        "participant_id": (participant or get_default_participant(reporter.organisation)).id,
        "occurred_at": instant,
        "created_at": instant,
        "aware_at": instant,
        "location": "Back steps at home",
        "type": "injury",
        "severity": "high",
        "description": "Slipped on the wet steps.",
        "actions_taken": "Applied ice.",
        "emergency_services": False,
        "status": "submitted",
    }
    return save_record(Incident(**(defaults | values)))


def patch_incident(client, incident, **fields):
    version = client.get(f"/incidents/{incident.id}").json["version"]
    return client.patch(f"/incidents/{incident.id}", json={"version": version, **fields})


def format_instant(local_time):
    """Format as the API does."""
    return parse_local_time(local_time).isoformat().replace("+00:00", "Z")


def build_image(image_format="JPEG", size=(40, 30), mode="RGB", **save_options):
    buffer = io.BytesIO()
    Image.new(mode, size).save(buffer, image_format, **save_options)
    return buffer.getvalue()


def upload_photo(client, incident, content=None, file_name="steps.jpg", **fields):
    file = (io.BytesIO(build_image() if content is None else content), file_name)
    return client.post(f"/incidents/{incident.id}/photos", data={"file": file, **fields})
