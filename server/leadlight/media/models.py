from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from leadlight.database import Model, WorkspaceId


class Media(Model):
    """An immutable image, stored at MEDIA_DIRECTORY/<workspace_id>/<key>."""

    __tablename__ = "media"

    workspace_id: Mapped[WorkspaceId] = mapped_column(primary_key=True)
    key: Mapped[UUID] = mapped_column(primary_key=True)
    content_type: Mapped[str]
    width: Mapped[int]
    height: Mapped[int]
    # The upload, or the last time that a story was known to refer to the image.
    last_used_at: Mapped[datetime] = mapped_column(index=True)
