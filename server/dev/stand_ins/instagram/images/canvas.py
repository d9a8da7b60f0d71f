"""Shaded shapes on a Pillow image. The origin is the center of the image."""

import math
from collections.abc import Sequence
from random import Random

from PIL import Image, ImageChops, ImageDraw, ImageFilter, ImageOps

Point = tuple[float, float]
# The colors of a shape's edge, flank and top.
Palette = tuple[str, str, str]

WIDTH = 900
SHADOW_OFFSET = (10, 16)
OUTLINE_POINT_COUNT = 72


def build_oval(center: Point, radii: Point, angle: float = 0, exponent: float = 1) -> list[Point]:
    """`angle` is in degrees. An `exponent` below 1 squares the oval; above 1 it sharpens it."""
    points = []
    for index in range(OUTLINE_POINT_COUNT):
        phase = math.tau * index / OUTLINE_POINT_COUNT
        x = radii[0] * math.copysign(abs(math.cos(phase)) ** exponent, math.cos(phase))
        y = radii[1] * math.copysign(abs(math.sin(phase)) ** exponent, math.sin(phase))
        points.append(offset_point(center, (x, y), angle))
    return points


def build_lens(center: Point, radii: Point, angle: float, bend: float = 0) -> list[Point]:
    """Return a shape with two pointed ends, such as a leaf or a cut in a crust."""
    positions = [index / 12 - 1 for index in range(25)]
    return [
        offset_point(center, (side * x * radii[0], (side * radii[1] + bend) * (1 - x * x)), angle)
        for side in (1, -1)
        for x in positions
    ]


def offset_point(origin: Point, offset: Point, angle: float) -> Point:
    """Add `offset`, rotated by `angle` degrees, to `origin`."""
    cosine, sine = math.cos(math.radians(angle)), math.sin(math.radians(angle))
    return (
        origin[0] + offset[0] * cosine - offset[1] * sine,
        origin[1] + offset[0] * sine + offset[1] * cosine,
    )


class Canvas:
    def __init__(self, height: int, random: Random) -> None:
        self.random = random
        self._image = Image.new("RGB", (WIDTH, height))
        self._draw = ImageDraw.Draw(self._image, "RGBA")

    def draw_table(self, color: str) -> None:
        """Draw a plain table with a striped cloth and spilled flour."""
        self._image.paste(color, (0, 0, *self._image.size))
        angle = self.random.choice((-24, -14, 16, 28))
        center = (self.random.choice((-330, 330)), self._image.height * 0.36)
        self.fill_shape(build_oval(center, (480, 380), angle, 0.04), "#F7F1E6")
        for distance in (-330, -300, -270):
            stripe_center = offset_point(center, (0, distance), angle)
            self.fill_shape(build_oval(stripe_center, (474, 6), angle, 0.04), f"{color}B0")
        self.scatter_dots((0, 0), (520, 640), "#FFFFFF70", count=500, max_radius=2.5)

    def fill_shape(self, outline: Sequence[Point], color: str) -> None:
        self._draw.polygon(self._to_pixels(outline), fill=color)

    def draw_line(self, points: Sequence[Point], color: str, width: int) -> None:
        self._draw.line(self._to_pixels(points), fill=color, width=width, joint="curve")

    def shade_shape(
        self, outline: Sequence[Point], palette: Palette, depth: int, has_shadow: bool = True
    ) -> None:
        """Fill `outline` as a dome whose edge curves over about `depth` pixels."""
        full_mask = Image.new("L", self._image.size)
        ImageDraw.Draw(full_mask).polygon(self._to_pixels(outline), fill=255)
        left, top, right, bottom = full_mask.getbbox() or (0, 0, 1, 1)
        margin = 2 * depth + 40
        left, top = left - margin, top - margin
        mask = full_mask.crop((left, top, right + margin, bottom + margin))
        if has_shadow:
            shadow = mask.filter(ImageFilter.GaussianBlur(14)).point(lambda value: value * 0.45)
            self._image.paste("#1E0F08", (left + SHADOW_OFFSET[0], top + SHADOW_OFFSET[1]), shadow)
        height_map = mask.filter(ImageFilter.GaussianBlur(depth))
        lit_map = ImageChops.offset(height_map, -depth // 4, -depth // 3)
        edge, flank, peak = palette
        fill = ImageOps.colorize(lit_map, edge, peak, flank, blackpoint=70, midpoint=185)
        self._image.paste(fill, (left, top), mask)

    def sample_points(
        self, center: Point, radii: Point, count: int, angle: float = 0
    ) -> list[Point]:
        """Return `count` random points within an oval."""
        points = []
        for _ in range(count):
            distance, phase = math.sqrt(self.random.random()), self.random.uniform(0, math.tau)
            offset = (radii[0] * distance * math.cos(phase), radii[1] * distance * math.sin(phase))
            points.append(offset_point(center, offset, angle))
        return points

    def scatter_dots(
        self,
        center: Point,
        radii: Point,
        color: str,
        count: int,
        max_radius: float,
        angle: float = 0,
    ) -> None:
        for pixel in self._to_pixels(self.sample_points(center, radii, count, angle)):
            self._draw.circle(pixel, self.random.uniform(max_radius / 3, max_radius), fill=color)

    def render(self, scale: float) -> Image.Image:
        """Return the image, downsampled by `scale` to smooth its edges."""
        return ImageOps.scale(self._image, scale, Image.Resampling.LANCZOS)

    def _to_pixels(self, points: Sequence[Point]) -> list[Point]:
        return [(x + WIDTH / 2, y + self._image.height / 2) for x, y in points]
