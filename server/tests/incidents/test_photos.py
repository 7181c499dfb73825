import errno
import io

import pytest
from PIL import ExifTags, Image

from rosella.incidents import photos
from rosella.incidents.images import convert_upload
from rosella.settings import get_settings
from tests.factories import create_other_coordinator, create_user
from tests.helpers import create_client, get_error
from tests.incidents.factories import build_image, create_incident, upload_photo


def upload_and_get_path(client, incident, content=None):
    return f"/incidents/{incident.id}/photos/{upload_photo(client, incident, content).json['id']}"


def download_image(client, path):
    return Image.open(io.BytesIO(client.get(path).data))


def list_stored_files():
    return list(get_settings().data_directory.rglob("*.jpg"))


def build_exif(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return exif


def build_image_with_damaged_orientation():
    content = build_image(exif=build_exif(ExifTags.Base.Orientation, 6))
    # The orientation entry claims nine values and holds one.
    return content.replace(b"\x01\x12\x00\x03\x00\x00\x00\x01", b"\x01\x12\x00\x03\x00\x00\x00\x09")


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [("JPEG", "RGB"), ("JPEG", "CMYK"), ("PNG", "RGBA"), ("PNG", "P"), ("WEBP", "RGB")],
)
def test_coordinator_gets_the_reporters_photo_as_jpeg(
    worker_client, coordinator_client, incident, image_format, mode
):
    path = upload_and_get_path(worker_client, incident, build_image(image_format, mode=mode))

    image = download_image(coordinator_client, path)

    assert (image.format, image.size) == ("JPEG", (40, 30))


@pytest.mark.parametrize(("size", "thumbnail_size"), [((960, 720), (480, 360)), ((60_000, 16), (480, 1))])
def test_thumbnail_is_at_most_480_pixels(worker_client, incident, size, thumbnail_size):
    path = upload_and_get_path(worker_client, incident, build_image(size=size))

    assert download_image(worker_client, f"{path}?size=thumbnail").size == thumbnail_size


def test_metadata_is_stripped(worker_client, incident):
    content = build_image(exif=build_exif(ExifTags.Base.Model, "private"), comment="private", xmp=b"private")

    stored_content = worker_client.get(upload_and_get_path(worker_client, incident, content)).data

    assert (content.count(b"private"), stored_content.count(b"private")) == (3, 0)


def test_orientation_is_applied_to_the_pixels(worker_client, incident):
    content = build_image(size=(40, 30), exif=build_exif(ExifTags.Base.Orientation, 6))

    image = download_image(worker_client, upload_and_get_path(worker_client, incident, content))

    assert (image.size, dict(image.getexif())) == ((30, 40), {})


@pytest.mark.parametrize(
    ("build_content", "expected_error"),
    [
        pytest.param(lambda: b"<svg></svg>", (422, "invalid_image"), id="not an image"),
        pytest.param(lambda: b"", (422, "invalid_image"), id="empty"),
        pytest.param(lambda: build_image(size=(400, 300))[:1000], (422, "invalid_image"), id="truncated"),
        pytest.param(
            build_image_with_damaged_orientation,
            (422, "invalid_image"),
            id="damaged EXIF",
            marks=pytest.mark.filterwarnings("ignore::UserWarning:PIL.TiffImagePlugin"),
        ),
        pytest.param(lambda: build_image().ljust(10 * 2**20 + 1), (413, "image_too_large"), id="over 10 MB"),
        pytest.param(lambda: bytes(12 * 2**20), (413, "payload_too_large"), id="over the body limit"),
        pytest.param(
            lambda: build_image("PNG", (10_000, 5001), "1"), (413, "image_too_large"), id="over 50 MP"
        ),
    ],
)
def test_refused_file_leaves_the_report_intact(worker_client, incident, build_content, expected_error):
    report = worker_client.get(f"/incidents/{incident.id}").json

    response = upload_photo(worker_client, incident, build_content())

    assert get_error(response) == expected_error
    assert (worker_client.get(f"/incidents/{incident.id}").json, list_stored_files()) == (report, [])


@pytest.mark.parametrize(
    ("file_name", "expected_name"),
    [
        ("../../photos/steps.png", "photos_steps.jpg"),
        ("C:\\photos\\steps.jpg", "Cphotossteps.jpg"),
        ("../", "photo.jpg"),
    ],
)
def test_path_separators_in_a_file_name_do_not_reach_the_disk(
    worker_client, incident, file_name, expected_name
):
    response = upload_photo(worker_client, incident, file_name=file_name)

    assert response.json["fileName"] == expected_name
    assert {path.parent for path in list_stored_files()} == {get_settings().upload_directory}


def test_request_without_a_file_is_invalid(worker_client, incident):
    assert get_error(worker_client.post(f"/incidents/{incident.id}/photos", json={})) == (
        422,
        "invalid_input",
    )


def test_sixth_photo_is_refused(worker_client, incident):
    statuses = [upload_photo(worker_client, incident).status_code for _ in range(6)]

    assert statuses == [201, 201, 201, 201, 201, 409]


def test_retried_upload_is_stored_once(worker_client, incident):
    upload_photo(worker_client, incident, id="photo-1")

    response = upload_photo(worker_client, incident, id="photo-1")

    assert (response.status_code, len(incident.photos)) == (200, 1)


def test_limit_holds_when_another_upload_commits_during_decoding(worker_client, incident, monkeypatch):
    for _ in range(4):
        upload_photo(worker_client, incident)

    def convert_after_another_upload(content):
        monkeypatch.undo()
        upload_photo(worker_client, incident)
        return convert_upload(content)

    monkeypatch.setattr(photos, "convert_upload", convert_after_another_upload)

    response = upload_photo(worker_client, incident)

    assert (get_error(response), len(list_stored_files())) == ((409, "too_many_photos"), 10)


def test_full_disk_is_a_retryable_failure_that_leaves_no_file(worker_client, incident, monkeypatch):
    def raise_disk_full(_descriptor):
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr("os.fsync", raise_disk_full)

    response = upload_photo(worker_client, incident)

    assert (response.status_code, incident.photos, list_stored_files()) == (503, [], [])


@pytest.mark.parametrize("create_viewer", [create_user, create_other_coordinator])
def test_photo_is_hidden_from_people_who_cannot_see_the_incident(worker_client, incident, create_viewer):
    path = upload_and_get_path(worker_client, incident)

    assert create_client(create_viewer()).get(path).status_code == 404


def test_photo_is_not_served_through_another_incident(worker_client, incident):
    photo_id = upload_photo(worker_client, incident).json["id"]
    other_worker = create_user()
    path = f"/incidents/{create_incident(other_worker).id}/photos/{photo_id}"

    assert create_client(other_worker).get(path).status_code == 404


def test_another_worker_cannot_add_a_photo(incident):
    assert upload_photo(create_client(create_user()), incident).status_code == 404
