"""Serves drawn pictures of bread as post thumbnails, DM photos and stories."""

from functools import lru_cache
from io import BytesIO
from random import Random

from flask import Blueprint, Response, abort, request

from dev.stand_ins.instagram.images.canvas import Canvas
from dev.stand_ins.instagram.images.subjects import DRAW_FUNCTION_BY_SUBJECT

PHOTO_HEIGHT = 1100
STORY_HEIGHT = 1600
OUTPUT_SCALE = 0.6
BACKGROUND_COLORS = (
    "#2F5D62",
    "#E9B8A8",
    "#31476B",
    "#A9BFA0",
    "#B5533C",
    "#EADFCB",
    "#5B3F5E",
    "#E3B23C",
)

blueprint = Blueprint("images", __name__)


def build_image_url(stand_in_url: str, subject: str, variant: int, is_story: bool = False) -> str:
    """`variant` selects the background color and the random details."""
    query = "?format=story" if is_story else ""
    return f"{stand_in_url.rstrip('/')}/instagram/images/{subject}-{variant}.jpg{query}"


@blueprint.get("/images/<subject>-<int:variant>.jpg")
def get_image(subject: str, variant: int) -> Response:
    if subject not in DRAW_FUNCTION_BY_SUBJECT:
        abort(404)
    height = STORY_HEIGHT if request.args.get("format") == "story" else PHOTO_HEIGHT
    # Without the CORS header, the preview cannot read an image into a canvas.
    headers = {"Cache-Control": "max-age=86400", "Access-Control-Allow-Origin": "*"}
    return Response(render_jpeg(subject, variant, height), mimetype="image/jpeg", headers=headers)


@lru_cache(maxsize=256)
def render_jpeg(subject: str, variant: int, height: int) -> bytes:
    canvas = Canvas(height, Random(variant))
    canvas.draw_table(BACKGROUND_COLORS[variant % len(BACKGROUND_COLORS)])
    DRAW_FUNCTION_BY_SUBJECT[subject](canvas)
    output = BytesIO()
    canvas.render(OUTPUT_SCALE).save(output, "JPEG", quality=86)
    return output.getvalue()
