from uuid import UUID

from apiflask import FileSchema
from flask import Response, request

from leadlight.accounts.authentication import create_authenticated_blueprint, get_caller
from leadlight.database import db
from leadlight.media import service
from leadlight.media.schemas import MediaResponse, MediaUpload

MULTIPART_OVERHEAD_BYTES = 64 * 1024

blueprint = create_authenticated_blueprint("media")


@blueprint.before_request
def prepare_upload() -> None:
    """Raise the body limit, and hold no database connection while a slow upload arrives."""
    request.max_content_length = service.MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES
    db.session.close()


@blueprint.post("/media")
@blueprint.input(MediaUpload, location="files", arg_name="upload")
@blueprint.output(MediaResponse, status_code=201)
@blueprint.doc(responses=[413])
def upload_media(upload: MediaUpload) -> MediaResponse:
    return service.store_media(get_caller().workspace_id, upload.file.stream, upload.key)


@blueprint.get("/media/<uuid:key>")
@blueprint.output(FileSchema(), content_type="image/*")
def download_media(key: UUID) -> Response:
    return service.send_media(get_caller().workspace_id, key)
