from uuid import UUID

from apiflask.fields import UploadFile
from pydantic import Field

from leadlight.schemas import RequestSchema, ResponseSchema


class MediaUpload(RequestSchema):
    file: UploadFile
    key: UUID | None = Field(
        default=None, description="Chosen by the client, so that a retried upload is idempotent."
    )


class MediaResponse(ResponseSchema):
    media_key: UUID
    content_type: str
    width: int
    height: int
