"""Attaches photos to an incident."""

from datetime import datetime
from pathlib import PurePath

from sqlalchemy import select
from werkzeug.utils import secure_filename

from rosella.database import db, restart_transaction
from rosella.errors import ApiError, RuleError
from rosella.incidents.images import convert_upload
from rosella.incidents.photo_storage import delete_photo_files, write_photo_files
from rosella.incidents.queries import get_incident
from rosella.incidents.schemas import AddIncidentPhotoRequest
from rosella.incidents.service import publish_incident_change
from rosella.models.incident import Incident, IncidentPhoto
from rosella.models.user import User
from rosella.permissions import get_or_404

MAX_PHOTO_COUNT = 5
MAX_FILE_STEM_LENGTH = 100


class TooManyPhotosError(RuleError):
    code = "too_many_photos"


def build_download_name(uploaded_name: str) -> str:
    stem = PurePath(secure_filename(uploaded_name)).stem[:MAX_FILE_STEM_LENGTH]
    return f"{stem or 'photo'}.jpg"


def get_photo(incident: Incident, photo_id: str) -> IncidentPhoto:
    return get_or_404(select(IncidentPhoto).filter_by(incident_id=incident.id), photo_id)


def check_upload(incident: Incident, photo_id: str) -> IncidentPhoto | None:
    """Return the stored photo for a repeated `photo_id`. Refuse a new one when the incident is full."""
    if db.session.get(IncidentPhoto, photo_id):
        return get_photo(incident, photo_id)
    if len(incident.photos) >= MAX_PHOTO_COUNT:
        raise TooManyPhotosError(
            f"incidentId={incident.id} already has {MAX_PHOTO_COUNT} photos", max_photo_count=MAX_PHOTO_COUNT
        )
    return None


def add_photo(
    incident_id: str, body: AddIncidentPhotoRequest, *, user: User, now: datetime
) -> tuple[IncidentPhoto, bool]:
    """Return the stored photo, and whether this request created it."""
    incident = get_incident(incident_id, user=user)
    if stored_photo := check_upload(incident, body.id):
        return stored_photo, False

    restart_transaction(is_write=False)
    storage_key = write_photo_files(convert_upload(body.file.read()))
    restart_transaction(is_write=True)

    # Another upload may have committed while this one was outside the write lock.
    try:
        stored_photo = check_upload(incident, body.id)
    except ApiError:
        delete_photo_files(storage_key)
        raise
    if stored_photo:
        delete_photo_files(storage_key)
        return stored_photo, False

    photo = IncidentPhoto(
        id=body.id,
        org_id=incident.org_id,
        uploaded_by=user.id,
        file_name=build_download_name(body.file.filename or ""),
        storage_key=storage_key,
        created_at=now,
    )
    incident.photos.append(photo)
    publish_incident_change(incident)
    return photo, True
