"""Photo files on disk. Each is written once, so a backup can copy them while the server runs."""

import logging
import os
from collections.abc import Mapping
from pathlib import Path

from rosella.errors import ServiceUnavailableError
from rosella.incidents.schemas import PhotoSize
from rosella.models.base import create_id
from rosella.settings import get_settings

logger = logging.getLogger(__name__)


def get_photo_path(storage_key: str, size: PhotoSize) -> Path:
    return get_settings().upload_directory / f"{storage_key}-{size}.jpg"


def write_new_file(path: Path, content: bytes) -> None:
    with path.open("xb") as file:
        file.write(content)
        file.flush()
        os.fsync(file.fileno())


def sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def write_photo_files(jpeg_by_size: Mapping[PhotoSize, bytes]) -> str:
    """Return the storage key once the files and their directory entries would survive power loss."""
    storage_key = create_id()
    upload_directory = get_settings().upload_directory
    try:
        upload_directory.mkdir(exist_ok=True)
        for size, jpeg in jpeg_by_size.items():
            write_new_file(get_photo_path(storage_key, size), jpeg)
        sync_directory(upload_directory)
        sync_directory(upload_directory.parent)
    except OSError as error:
        logger.exception("cannot write to upload_directory=%s", upload_directory)
        delete_photo_files(storage_key)
        raise ServiceUnavailableError("the photo could not be stored; retry the request") from error
    return storage_key


def delete_photo_files(storage_key: str) -> None:
    """Only for files that no row refers to."""
    for size in PhotoSize:
        get_photo_path(storage_key, size).unlink(missing_ok=True)
