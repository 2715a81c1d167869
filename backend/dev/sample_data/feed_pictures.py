"""Flat illustrations for the sample posts. Coordinates are pixels of a 1600 × 1000 canvas."""

import io
import math
from collections.abc import Callable
from random import Random

from PIL import Image, ImageOps
from PIL.ImageDraw import ImageDraw

WIDTH, HEIGHT = 1600, 1000
WINDOW_LIGHT = "#FFD98A"


def create_sky(top_color: str, middle_color: str, horizon_color: str) -> Image.Image:
    gradient = Image.linear_gradient("L").resize((1, HEIGHT))
    column = ImageOps.colorize(
        gradient, top_color, horizon_color, middle_color, midpoint=105, whitepoint=190
    )
    return column.resize((WIDTH, HEIGHT), Image.Resampling.NEAREST)


def draw_stars(draw: ImageDraw, max_y: int) -> None:
    random = Random(1)
    for _ in range(70):
        center = (random.randrange(WIDTH), random.randrange(max_y))
        draw.circle(center, random.choice([1, 2, 2, 3]), "#E8E6FF")


def draw_ridge(draw: ImageDraw, y: int, amplitude: int, phase: float, color: str) -> None:
    outline = [
        (x, y + amplitude * (math.sin(x / 260 + phase) + 0.35 * math.sin(x / 97 + 2 * phase)))
        for x in range(0, WIDTH + 1, 10)
    ]
    draw.polygon([*outline, (WIDTH, HEIGHT), (0, HEIGHT)], color)


def draw_pine(draw: ImageDraw, x: int, base_y: int, height: int, color: str) -> None:
    draw.rectangle((x - height / 40, base_y - height / 5, x + height / 40, base_y), color)
    for tier in range(4):
        bottom, half_width = base_y - height * (0.12 + 0.17 * tier), height * (0.24 - 0.045 * tier)
        top = bottom - 0.37 * height
        draw.polygon([(x - half_width, bottom), (x + half_width, bottom), (x, top)], color)


def draw_tree(draw: ImageDraw, x: int, base_y: int, radius: int, color: str) -> None:
    draw.rectangle((x - radius / 10, base_y - 2 * radius, x + radius / 10, base_y), "#3A2C2A")
    for offset_x, offset_y, scale in [(0, 2.3, 0.9), (-0.6, 1.7, 0.7), (0.6, 1.75, 0.72)]:
        draw.circle((x + offset_x * radius, base_y - offset_y * radius), scale * radius, color)


def draw_window(draw: ImageDraw, x: int, y: int, width: int, height: int, color: str) -> None:
    frame_color = "#2A2D3E"
    draw.rectangle((x, y, x + width, y + height), color, frame_color, 7)
    draw.line((x + width / 2, y, x + width / 2, y + height), frame_color, 5)
    draw.line((x, y + height / 2, x + width, y + height / 2), frame_color, 5)


def draw_house(draw: ImageDraw, wall_color: str, wing_color: str, glass_color: str) -> None:
    roof_color = "#23263A"
    draw.rectangle((1040, 400, 1095, 520), roof_color)
    draw.rectangle((820, 590, 1210, 810), wing_color)
    draw.polygon([(780, 470), (1170, 470), (1250, 600), (780, 600)], roof_color)
    draw.polygon([(420, 810), (420, 500), (640, 300), (860, 500), (860, 810)], wall_color)
    draw.line([(385, 525), (640, 292), (895, 525)], roof_color, 34, "curve")
    for x, y, width, height in [(585, 430, 110, 120), (465, 630, 100, 120), (715, 630, 100, 120)]:
        draw_window(draw, x, y, width, height, glass_color)
    for x in (905, 1050):
        draw_window(draw, x, 640, 115, 120, glass_color)
    draw.rounded_rectangle((598, 635, 682, 810), 42, "#B8553F", corners=(True, True, False, False))
    draw.circle((666, 732), 5, WINDOW_LIGHT)
    draw.polygon([(596, 810), (684, 810), (790, HEIGHT), (470, HEIGHT)], wing_color)


def draw_house_at_dusk() -> Image.Image:
    image = create_sky("#171C4A", "#7A4C8F", "#FFB074")
    draw = ImageDraw(image)
    draw_stars(draw, 300)
    draw.circle((1330, 190), 56, "#FFF1D0")
    draw_ridge(draw, 650, 40, 1, "#6A4779")
    draw_ridge(draw, 730, 28, 3, "#3C3560")
    draw.rectangle((0, 805, WIDTH, HEIGHT), "#1B3340")
    draw_house(draw, "#D9CBD2", "#A396B0", WINDOW_LIGHT)
    for x, height in [(110, 430), (270, 330), (1360, 380), (1510, 470)]:
        draw_pine(draw, x, 850, height, "#122431")
    return image


def draw_house_at_noon() -> Image.Image:
    image = create_sky("#3F8FD8", "#8CC6EE", "#E9F5F5")
    draw = ImageDraw(image)
    for x, y in [(230, 200), (1130, 160)]:
        draw.rounded_rectangle((x - 130, y, x + 150, y + 64), 32, "white")
        draw.circle((x - 20, y), 58, "white")
        draw.circle((x + 55, y + 12), 42, "white")
    draw_ridge(draw, 680, 34, 2, "#9CCBA4")
    draw.rectangle((0, 805, WIDTH, HEIGHT), "#5BA567")
    draw_house(draw, "#FFF8EC", "#E7D8C0", "#A9D8F2")
    draw_tree(draw, 190, 860, 135, "#2F7D54")
    draw_tree(draw, 1410, 850, 120, "#3E9160")
    return image


def draw_skyline() -> Image.Image:
    image = create_sky("#0D1638", "#43307A", "#F0806A")
    draw = ImageDraw(image)
    draw_stars(draw, 340)
    random = Random(7)
    for color, min_top, max_top in [("#5A3F7E", 430, 620), ("#191B3E", 470, 760)]:
        x = -30
        while x < WIDTH:
            width, top = random.randrange(96, 190, 30), random.randint(min_top, max_top)
            draw.rectangle((x, top, x + width, HEIGHT), color)
            for window_x in range(x + 12, x + width - 14, 30):
                for window_y in range(top + 24, HEIGHT, 42):
                    if random.random() < 0.3:
                        box = (window_x, window_y, window_x + 12, window_y + 18)
                        draw.rectangle(box, WINDOW_LIGHT if color == "#191B3E" else "#9A6F9E")
            x += width + 10
    for sag, start_y, end_y in [(170, 40, 130), (140, 210, 20)]:
        wire = [
            (x, start_y + (end_y - start_y) * x / WIDTH + sag * math.sin(math.pi * x / WIDTH))
            for x in range(0, WIDTH + 1, 20)
        ]
        draw.line(wire, "#0A0E24", 4)
        for bulb_x, bulb_y in wire[3::6]:
            draw.circle((bulb_x, bulb_y + 14), 13, WINDOW_LIGHT)
    return image


def draw_mountain_cabin() -> Image.Image:
    image = create_sky("#2C6E8F", "#F2C6A0", "#FFE3B0")
    draw = ImageDraw(image)
    draw.circle((1130, 380), 105, "#FFF6DC")
    draw_ridge(draw, 440, 85, 3.2, "#A99BB5")
    draw_ridge(draw, 570, 70, 0.6, "#6F84A3")
    draw_ridge(draw, 700, 45, 4.4, "#3D6878")
    draw_ridge(draw, 830, 10, 1, "#1F4749")
    draw.polygon([(560, 860), (780, 490), (1000, 860)], "#9A5B3A")
    draw.polygon([(700, 700), (780, 565), (860, 700)], WINDOW_LIGHT, "#2A2D3E", 7)
    draw.line([(548, 862), (780, 478), (1012, 862)], "#2A2D3E", 28, "curve")
    for x in (675, 785):
        draw_window(draw, x, 735, 100, 120, WINDOW_LIGHT)
    for x, height in [(90, 520), (260, 400), (410, 290), (1160, 300), (1320, 420), (1500, 540)]:
        draw_pine(draw, x, 930, height, "#12302F")
    return image


def draw_townhouses() -> Image.Image:
    image = create_sky("#6FB3D9", "#CFE6EA", "#FFE9CF")
    draw = ImageDraw(image)
    facades = [("#C8654F", 330), ("#F0C987", 270), ("#4F8A8B", 350), ("#F4EADB", 290)]
    for index, (color, top) in enumerate(facades):
        x = 160 + 320 * index
        draw.polygon(
            [(x, 860), (x, top), (x + 160, top - 120), (x + 320, top), (x + 320, 860)], color
        )
        draw.line([(x, top), (x + 160, top - 120), (x + 320, top)], "#2A2D3E", 18, "curve")
        draw.circle((x + 160, top - 30), 24, "#DDF0F7", "#2A2D3E", 6)
        for offset_x, y in [(50, 390), (190, 390), (50, 550), (190, 550), (190, 710)]:
            draw_window(draw, x + offset_x, y, 80, 105, "#DDF0F7")
        draw.rounded_rectangle((x + 50, 705, x + 130, 900), 40, "#2A2D3E")
    draw.rectangle((0, 860, WIDTH, HEIGHT), "#D5CDC2")
    draw.rectangle((0, 920, WIDTH, HEIGHT), "#555B6E")
    draw_tree(draw, 70, 890, 115, "#3E9160")
    draw_tree(draw, 1530, 890, 125, "#2F7D54")
    return image


PICTURES: dict[str, Callable[[], Image.Image]] = {
    "house_at_dusk": draw_house_at_dusk,
    "house_at_noon": draw_house_at_noon,
    "mountain_cabin": draw_mountain_cabin,
    "skyline": draw_skyline,
    "townhouses": draw_townhouses,
}


def render_picture(name: str) -> io.BytesIO:
    """Return a JPEG. Halving the canvas smooths the edges, which ImageDraw leaves jagged."""
    content = io.BytesIO()
    PICTURES[name]().reduce(2).save(content, "JPEG", quality=92)
    content.seek(0)
    return content
