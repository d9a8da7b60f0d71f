import os
from collections.abc import Collection
from datetime import timedelta
from pathlib import Path
from typing import IO
from uuid import UUID, uuid4

from flask import Response, send_file
from gevent.util import wrap_errors
from sqlalchemy import Select, delete, tuple_, update
from sqlalchemy.dialects.postgresql import insert

from leadlight.clock import get_current_time
from leadlight.config import get_settings
from leadlight.database import db
from leadlight.errors import ApiError, InvalidFieldError, require_found
from leadlight.media.images import InvalidImageError, sanitize_image
from leadlight.media.models import Media
from leadlight.media.schemas import MediaResponse
from leadlight.thread_pool import run_in_thread_pool

MAX_FILE_BYTES = 10 * 1024 * 1024
# Covers an upload whose story is still queued on a phone, and an undone removal.
UNUSED_MEDIA_RETENTION = timedelta(days=30)


def store_media(workspace_id: UUID, file: IO[bytes], key: UUID | None) -> MediaResponse:
    """Store the image in `file`. A repeated `key` keeps its first image."""
    key = key or uuid4()
    if mark_media_used(workspace_id, [key]):
        db.session.commit()
        return _describe_media(get_media(workspace_id, key))
    db.session.close()

    content = file.read(MAX_FILE_BYTES + 1)
    if len(content) > MAX_FILE_BYTES:
        raise ApiError(413, "payload_too_large", f"file exceeds {MAX_FILE_BYTES} bytes")
    # The error is returned, because gevent prints a traceback for one that its pool raises.
    image = run_in_thread_pool(wrap_errors((InvalidImageError,), sanitize_image), content)
    if isinstance(image, InvalidImageError):
        raise InvalidFieldError("file", str(image), code="invalid_image")

    inserted_key = db.session.scalar(
        insert(Media)
        .values(
            workspace_id=workspace_id,
            key=key,
            content_type=image.content_type,
            width=image.width,
            height=image.height,
            last_used_at=get_current_time(),
        )
        .on_conflict_do_nothing()
        .returning(Media.key)
    )
    if inserted_key:
        run_in_thread_pool(_write_file, _get_file_path(workspace_id, key), image.content)
    db.session.commit()
    return _describe_media(get_media(workspace_id, key))


def get_media(workspace_id: UUID, key: UUID) -> Media:
    return require_found(db.session.get(Media, (workspace_id, key)), "Media")


def read_media(workspace_id: UUID, key: UUID) -> bytes:
    media = get_media(workspace_id, key)
    return _get_file_path(media.workspace_id, media.key).read_bytes()


def send_media(workspace_id: UUID, key: UUID, download_name: str | None = None) -> Response:
    """Return the file as a response, as an attachment if `download_name` is given."""
    response = send_file(
        _get_file_path(workspace_id, key),
        mimetype=get_media(workspace_id, key).content_type,
        as_attachment=download_name is not None,
        download_name=download_name,
    )
    response.cache_control.private = True
    return response


def mark_media_used(workspace_id: UUID, keys: Collection[UUID]) -> set[UUID]:
    """Restart the retention period of `keys`, and return those that exist."""
    return set(
        db.session.scalars(
            update(Media)
            .where(Media.workspace_id == workspace_id, Media.key.in_(keys))
            .values(last_used_at=get_current_time())
            .returning(Media.key)
        )
    )


def purge_unused_media(references: Select[UUID, UUID]) -> None:
    """Delete expired media. `references` selects each `(workspace_id, key)` in use."""
    now = get_current_time()
    db.session.execute(
        update(Media)
        .where(tuple_(Media.workspace_id, Media.key).in_(references))
        .values(last_used_at=now)
    )
    db.session.commit()
    expired_rows = db.session.execute(
        delete(Media)
        .where(Media.last_used_at < now - UNUSED_MEDIA_RETENTION)
        .returning(Media.workspace_id, Media.key)
    ).all()
    # The row locks hold back an upload of the same key until its old file is gone.
    for workspace_id, key in expired_rows:
        _get_file_path(workspace_id, key).unlink(missing_ok=True)
    db.session.commit()


def _describe_media(media: Media) -> MediaResponse:
    return MediaResponse(
        media_key=media.key, content_type=media.content_type, width=media.width, height=media.height
    )


def _get_file_path(workspace_id: UUID, key: UUID) -> Path:
    return get_settings().media_directory.absolute() / str(workspace_id) / str(key)


def _write_file(path: Path, content: bytes) -> None:
    """Flush to disk before the row commits, so that a row never lacks its file."""
    path.parent.mkdir(parents=True, exist_ok=True)
    with path.open("wb") as file:
        file.write(content)
        file.flush()
        os.fsync(file.fileno())
