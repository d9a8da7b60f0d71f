from mimetypes import guess_extension
from tempfile import TemporaryFile
from uuid import UUID
from zipfile import ZipFile

from flask import Response, flash, render_template, send_file
from flask.typing import ResponseReturnValue
from werkzeug.utils import secure_filename

from leadlight.console.access import (
    allow_members,
    create_workspace_blueprint,
    get_workspace_id,
    redirect_to,
)
from leadlight.console.forms import Form
from leadlight.errors import require_found
from leadlight.media.service import get_media, read_media, send_media
from leadlight.schemas import RequestSchema
from leadlight.stories.queries import list_story_summaries
from leadlight.stories.schemas import StorySummary, StoryTitle
from leadlight.stories.service import rename_story

blueprint = create_workspace_blueprint("stories")


class StoryRename(RequestSchema):
    title: StoryTitle


@blueprint.get("/stories")
def show_stories() -> str:
    return render_template("console/stories.html", stories=list_story_summaries(get_workspace_id()))


@blueprint.route("/stories/<uuid:story_id>", methods=["GET", "POST"])
@allow_members
def edit_story(story_id: UUID) -> ResponseReturnValue:
    story = _get_story(story_id)
    form = Form(StoryRename, {"title": story.title})
    if data := form.parse_submission():
        rename_story(get_workspace_id(), story_id, data.title)
        flash("The story is renamed.", "success")
        return redirect_to(".edit_story", story_id=story_id)
    return form.render_page("console/story.html", story=story)


@blueprint.get("/stories/frames/<uuid:media_key>")
def get_frame(media_key: UUID) -> Response:
    return send_media(get_workspace_id(), media_key)


@blueprint.get("/stories/<uuid:story_id>/frames.zip")
def download_frames(story_id: UUID) -> Response:
    workspace_id = get_workspace_id()
    story = _get_story(story_id)
    archive_file = TemporaryFile()  # noqa: SIM115 (the response closes it)
    with ZipFile(archive_file, "w") as archive:
        for number, key in enumerate(require_found(story.export_keys or None, "Export"), start=1):
            extension = guess_extension(get_media(workspace_id, key).content_type)
            archive.writestr(f"frame-{number:02d}{extension}", read_media(workspace_id, key))
    archive_file.seek(0)
    file_name = f"{secure_filename(story.title) or 'story'}.zip"
    return send_file(archive_file, as_attachment=True, download_name=file_name)


def _get_story(story_id: UUID) -> StorySummary:
    stories = list_story_summaries(get_workspace_id())
    return require_found(next((story for story in stories if story.id == story_id), None), "Story")
