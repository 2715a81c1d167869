import io
from datetime import timedelta
from typing import Any
from uuid import uuid4

from PIL import Image, ImageDraw

from dev.sample_data.brokerage import Brokerage, read_seed_data
from dev.sample_data.training import render_handout
from keyhall.features.media.service.uploads import store_upload
from keyhall.features.toolbox.service import create_resource


def render_sign(lines: list[str]) -> bytes:
    image = Image.new("RGB", (900, 675), "#0F1826")
    draw = ImageDraw.Draw(image)
    draw.rounded_rectangle((30, 30, 870, 645), 24, outline="#D4AF37", width=6)
    draw.line([(350, 240), (450, 140), (550, 240)], "#D4AF37", 16, joint="curve")
    draw.ellipse((428, 215, 472, 259), fill="#4FCB84")
    draw.text((450, 390), lines[0], "#F5F7FA", anchor="mm", font_size=96)
    draw.text((450, 510), lines[1], "#D4AF37", anchor="mm", font_size=44)
    content = io.BytesIO()
    image.save(content, "PNG")
    return content.getvalue()


def render_file(record: dict[str, Any]) -> bytes:
    if record["fileName"].endswith(".pdf"):
        return render_handout("Larkspur Ridge Realty", [[record["title"], *record["lines"]]])
    if record["fileName"].endswith(".png"):
        return render_sign(record["lines"])
    return "\n".join(record["lines"]).encode()


def seed_toolbox(brokerage: Brokerage) -> None:
    admin = brokerage.people["Dana Whitfield"]
    for record in read_seed_data("resources.json"):
        values = {name: record[name] for name in ("category", "kind", "title", "description")}
        if "url" in record:
            values["url"] = record["url"]
        else:
            content = io.BytesIO(render_file(record))
            values["url"] = store_upload(uuid4(), admin, record["fileName"], content).url
        resource = create_resource(uuid4(), admin, values)
        resource.updated_at = brokerage.now - timedelta(days=record["updatedDaysAgo"])
