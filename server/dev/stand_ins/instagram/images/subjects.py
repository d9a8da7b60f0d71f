"""One drawing function per kind of bread."""

from collections.abc import Callable

from dev.stand_ins.instagram.images.canvas import (
    Canvas,
    Point,
    build_lens,
    build_oval,
    offset_point,
)

CENTER = (0, 0)
DARK_CRUST = ("#4E220C", "#96491A", "#C4782F")
GOLDEN_CRUST = ("#7A3A12", "#C47A2C", "#E8AE58")
OPEN_SCORE = ("#8A4516", "#E3B067", "#F8E2B4")
CRUMB = ("#D9B77E", "#F1DDB2", "#F8EBCB")
CRUMB_HOLE = ("#EBD3A2", "#C29A5B", "#A67C42")
WOOD = ("#9A6B3F", "#C99A66", "#D9B183")
PLATE = ("#C9C4BC", "#F1EEE8", "#FCFAF6")
TRAY = ("#1F2226", "#383D44", "#474D55")
TOMATO = ("#8E1A10", "#D5361F", "#F0603A")
BASIL = ("#1E4A1E", "#357A2E", "#57A043")
CHEESE = ("#E9B56A", "#FBEFD0", "#FFFAEC")
FLOUR = "#FFF6E560"


def draw_score(canvas: Canvas, center: Point, radii: Point, angle: float, bend: float = 0) -> None:
    ear_center = offset_point(center, (0, -radii[1] / 4), angle)
    canvas.fill_shape(build_lens(ear_center, (radii[0] * 1.04, radii[1]), angle, bend), "#4A1F0A")
    depth = max(3, round(radii[1] / 3))
    canvas.shade_shape(build_lens(center, radii, angle, bend), OPEN_SCORE, depth, has_shadow=False)


def draw_wheat_score(canvas: Canvas, center: Point, angle: float, pair_count: int) -> None:
    for index in range(pair_count):
        distance = (index - (pair_count - 1) / 2) * 66
        for side in (-1, 1):
            position = offset_point(center, (distance, side * 32), angle)
            draw_score(canvas, position, (40, 11), angle + side * 35)


def draw_boule(canvas: Canvas) -> None:
    angle = canvas.random.uniform(-70, -20)
    canvas.shade_shape(build_oval(CENTER, (385, 385)), WOOD, 8)
    canvas.shade_shape(build_oval(CENTER, (315, 305), angle), DARK_CRUST, 70)
    canvas.scatter_dots(CENTER, (280, 275), FLOUR, count=5000, max_radius=2.2)
    draw_score(canvas, offset_point(CENTER, (0, -30), angle), (270, 62), angle, bend=-70)
    draw_wheat_score(canvas, offset_point(CENTER, (0, 125), angle), angle, pair_count=5)


def draw_batard(canvas: Canvas) -> None:
    angle = canvas.random.choice((-58, -122))
    canvas.shade_shape(build_oval(CENTER, (440, 270), angle, 0.3), WOOD, 8)
    canvas.shade_shape(build_oval(CENTER, (385, 210), angle), DARK_CRUST, 56)
    canvas.scatter_dots(CENTER, (350, 180), FLOUR, count=4200, max_radius=2.2, angle=angle)
    draw_score(canvas, offset_point(CENTER, (0, -25), angle), (330, 46), angle, bend=-45)
    draw_wheat_score(canvas, offset_point(CENTER, (0, 90), angle), angle, pair_count=6)


def draw_crumb(canvas: Canvas) -> None:
    for center, angle in (((-35, -190), -12), ((35, 170), 7)):
        canvas.shade_shape(build_oval(center, (350, 215), angle, 0.85), DARK_CRUST, 10)
        canvas.shade_shape(build_oval(center, (330, 196), angle, 0.85), CRUMB, 14, has_shadow=False)
        canvas.scatter_dots(center, (315, 182), "#C29A5B90", count=420, max_radius=6, angle=angle)
        for point in canvas.sample_points(center, (285, 155), 38, angle):
            radius = canvas.random.uniform(8, 22)
            hole = build_oval(point, (radius, radius * 1.45), canvas.random.uniform(-35, 35))
            canvas.shade_shape(hole, CRUMB_HOLE, 6, has_shadow=False)


def draw_starter(canvas: Canvas) -> None:
    glass = ("#8FB0B4", "#CFE1E0", "#E4EFEC")
    canvas.shade_shape(build_oval((0, 40), (235, 330), exponent=0.3), glass, 22)
    canvas.shade_shape(build_oval((0, 115), (216, 238), exponent=0.3), CRUMB, 30, has_shadow=False)
    for point in canvas.sample_points((0, 100), (195, 205), 80):
        radius = canvas.random.uniform(4, 17)
        canvas.shade_shape(build_oval(point, (radius, radius)), CRUMB_HOLE, 4, has_shadow=False)
    canvas.fill_shape(build_oval((0, 190), (238, 10), exponent=0.15), "#D5482F")
    canvas.fill_shape(build_oval((-170, 0), (13, 210), exponent=0.5), "#FFFFFF80")
    canvas.shade_shape(build_oval((0, -300), (220, 52), exponent=0.2), WOOD, 14)


def draw_focaccia(canvas: Canvas) -> None:
    angle = canvas.random.uniform(-10, 10)
    canvas.shade_shape(build_oval(CENTER, (345, 425), angle, 0.16), TRAY, 8)
    canvas.shade_shape(build_oval(CENTER, (312, 392), angle, 0.22), GOLDEN_CRUST, 30)
    for index in range(30):
        row, column = divmod(index, 5)
        cell_center = offset_point(CENTER, (column * 112 - 224, row * 120 - 300), angle)
        [point] = canvas.sample_points(cell_center, (22, 22), 1)
        dimple = ("#E8AE58", "#C47A2C", "#94501A")
        canvas.shade_shape(build_oval(point, (32, 28)), dimple, 12, has_shadow=False)
        if index % 3 == 0:
            canvas.shade_shape(build_oval(point, (36, 34)), TOMATO, 12)
        elif index % 3 == 1:
            for leaf_angle in canvas.random.sample(range(0, 360, 30), 4):
                leaf_center = offset_point(point, (24, 0), leaf_angle)
                canvas.fill_shape(build_lens(leaf_center, (28, 5), leaf_angle), "#3D6130")
    canvas.scatter_dots(CENTER, (300, 380), "#FFFFFFC0", count=160, max_radius=4)


def draw_baguettes(canvas: Canvas) -> None:
    angle = canvas.random.choice((-64, -112))
    for distance in (-195, 0, 195):
        center = offset_point(CENTER, (canvas.random.uniform(-40, 40), distance), angle)
        canvas.shade_shape(build_oval(center, (450, 84), angle, 0.7), GOLDEN_CRUST, 36)
        canvas.scatter_dots(center, (420, 66), FLOUR, count=900, max_radius=2, angle=angle)
        for position in (-270, -90, 90, 270):
            draw_score(canvas, offset_point(center, (position, 0), angle), (108, 24), angle + 17)


def draw_buns(canvas: Canvas) -> None:
    canvas.shade_shape(build_oval(CENTER, (405, 405)), PLATE, 16)
    rotation = canvas.random.uniform(0, 60)
    centers = [offset_point(CENTER, (238, 0), rotation + 60 * index) for index in range(6)]
    for center in [*centers, CENTER]:
        canvas.shade_shape(build_oval(center, (126, 126)), GOLDEN_CRUST, 26)
        phase = canvas.random.uniform(0, 360)
        spiral = [offset_point(center, (6 + step, 0), phase + step * 10) for step in range(104)]
        canvas.draw_line(spiral, "#63290E", 10)
        canvas.scatter_dots(center, (100, 100), "#FFFAF0", count=36, max_radius=5)


def draw_bagels(canvas: Canvas) -> None:
    canvas.shade_shape(build_oval(CENTER, (385, 440), exponent=0.25), WOOD, 8)
    for center, seed_color in (
        ((-140, -225), "#FBEFD0"),
        ((165, 0), "#2B2630"),
        ((-125, 230), "#FBEFD0"),
    ):
        canvas.shade_shape(build_oval(center, (186, 180)), GOLDEN_CRUST, 40)
        for point in canvas.sample_points(center, (160, 155), 170):
            canvas.fill_shape(build_lens(point, (9, 4), canvas.random.uniform(0, 180)), seed_color)
        hole = ("#D99640", "#7A3A12", "#5E3A1C")
        canvas.shade_shape(build_oval(center, (58, 54)), hole, 14, has_shadow=False)


def draw_pizza(canvas: Canvas) -> None:
    canvas.shade_shape(build_oval(CENTER, (385, 378)), GOLDEN_CRUST, 26)
    canvas.scatter_dots(CENTER, (368, 360), "#4A1F0A90", count=220, max_radius=9)
    canvas.shade_shape(build_oval(CENTER, (305, 298)), TOMATO, 30, has_shadow=False)
    for index in range(9):
        angle = index * 45 + canvas.random.uniform(-10, 10)
        center = offset_point(CENTER, (200 if index else 0, 0), angle)
        canvas.shade_shape(build_oval(center, (66, 52), angle * 2), CHEESE, 12, has_shadow=False)
    for index in range(5):
        center = offset_point(CENTER, (canvas.random.uniform(90, 200), 0), index * 72 + 20)
        canvas.shade_shape(build_lens(center, (58, 32), canvas.random.uniform(0, 180)), BASIL, 10)


DRAW_FUNCTION_BY_SUBJECT: dict[str, Callable[[Canvas], None]] = {
    "boule": draw_boule,
    "batard": draw_batard,
    "crumb": draw_crumb,
    "starter": draw_starter,
    "focaccia": draw_focaccia,
    "baguettes": draw_baguettes,
    "buns": draw_buns,
    "bagels": draw_bagels,
    "pizza": draw_pizza,
}
