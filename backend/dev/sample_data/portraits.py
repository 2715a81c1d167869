"""Abstract portraits: a silhouette in flat colors."""

import io
from random import Random

from PIL import Image, ImageDraw

SIZE = 288
SUPERSAMPLING_FACTOR = 2
# Background, disc and figure.
PALETTES = [
    ("#1D4E57", "#2E7D82", "#F2C879"),
    ("#4A2B52", "#7B4A7E", "#EE9B7C"),
    ("#22386B", "#3D62A8", "#8FD3C1"),
    ("#6B3A2A", "#A85F3C", "#F6C88F"),
    ("#27503A", "#4B8A5E", "#CFE5A8"),
    ("#5E2638", "#9C4559", "#E9C46A"),
]


def draw_portrait(index: int) -> io.BytesIO:
    background, disc, figure = PALETTES[index % len(PALETTES)]
    random = Random(index)
    unit = SIZE * SUPERSAMPLING_FACTOR / 100
    image = Image.new("RGB", (SIZE * SUPERSAMPLING_FACTOR,) * 2, background)
    draw = ImageDraw.Draw(image)
    for color, x, y, radius in (
        (disc, random.uniform(15, 85), random.uniform(15, 40), random.uniform(32, 45)),
        (figure, 50, 104, random.uniform(37, 41)),
        (figure, 50, 42, random.uniform(17, 19)),
    ):
        draw.circle((x * unit, y * unit), radius * unit, fill=color)
    content = io.BytesIO()
    image.reduce(SUPERSAMPLING_FACTOR).save(content, "JPEG", quality=90)
    content.seek(0)
    return content
