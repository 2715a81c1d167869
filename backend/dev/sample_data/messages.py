import io
from datetime import timedelta
from typing import Any
from uuid import uuid4

from PIL import Image, ImageDraw

from dev.sample_data.brokerage import Brokerage, read_seed_data
from keyhall.core.database import get_session
from keyhall.core.records import add_record
from keyhall.features.accounts.models import Profile
from keyhall.features.media.models import MediaAudience
from keyhall.features.media.service.access import attach_media
from keyhall.features.media.service.uploads import store_upload
from keyhall.features.messages.models import Conversation, ConversationMember, Message

FLOOR_PLAN_SIZE = (800, 600)
ROOM_BOXES = {
    "Living": (60, 60, 420, 340),
    "Kitchen": (414, 60, 740, 260),
    "Dining": (414, 254, 740, 340),
    "Bedroom": (60, 334, 320, 540),
    "Bath": (314, 334, 480, 540),
    "Den": (474, 334, 740, 540),
}


def upload_floor_plan(sender: Profile, members: list[Profile]) -> str:
    image = Image.new("RGB", FLOOR_PLAN_SIZE, "#f4f0e6")
    canvas = ImageDraw.Draw(image)
    for name, (left, top, right, bottom) in ROOM_BOXES.items():
        fill = "#ecd9a0" if name == "Den" else "#fffdf8"
        canvas.rectangle((left, top, right, bottom), fill, outline="#26324a", width=7)
        center = ((left + right) / 2, (top + bottom) / 2)
        canvas.text(center, name, "#26324a", anchor="mm", font_size=34)
    content = io.BytesIO()
    image.save(content, "JPEG", quality=90)
    content.seek(0)
    url = store_upload(uuid4(), sender, "floor-plan.jpg", content).url
    attach_media(url, sender, MediaAudience.VIEWERS, viewer_ids=[member.id for member in members])
    return url


def seed_conversation(brokerage: Brokerage, sample: dict[str, Any]) -> None:
    """The last `unreadCount` messages of `sample` share one sender."""
    members = [brokerage.people[name] for name in sample["members"]]
    conversation = add_record(Conversation(last_sequence=len(sample["messages"])))
    for sequence, entry in enumerate(sample["messages"], start=1):
        sender = brokerage.people[entry["sender"]]
        message = Message(
            conversation_id=conversation.id,
            sequence=sequence,
            sender_id=sender.id,
            text=entry["text"],
            image_url=upload_floor_plan(sender, members) if entry.get("hasFloorPlan") else None,
            created_at=brokerage.now - timedelta(minutes=entry["minutesAgo"]),
        )
        get_session().add(message)
    for member, peer in zip(members, reversed(members), strict=True):
        unread_count = sample["unreadCount"] if message.sender_id == peer.id else 0
        get_session().add(
            ConversationMember(
                conversation_id=conversation.id,
                profile_id=member.id,
                peer_id=peer.id,
                read_sequence=conversation.last_sequence - unread_count,
                unread_count=unread_count,
                last_message_at=message.created_at,
            )
        )


def seed_messages(brokerage: Brokerage) -> None:
    for sample in read_seed_data("conversations.json"):
        seed_conversation(brokerage, sample)
