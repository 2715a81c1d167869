from uuid import UUID, uuid4

from sqlalchemy import bindparam, case, select, update
from sqlalchemy.dialects.postgresql import insert

from keyhall.core.clock import get_current_time
from keyhall.core.database import get_session
from keyhall.core.realtime import emit_to_profiles
from keyhall.core.records import IdInUseError
from keyhall.features.accounts.models import Profile
from keyhall.features.media.models import MediaAudience, MediaKind
from keyhall.features.media.service.access import attach_media
from keyhall.features.messages import schemas
from keyhall.features.messages.errors import RecipientDeactivatedError
from keyhall.features.messages.models import Conversation, ConversationMember, Message
from keyhall.features.messages.service.listing import find_message
from keyhall.features.messages.service.membership import lock_conversation, start_conversation
from keyhall.features.notifications.service.sending import queue_push

PHOTO_PUSH_BODY = "Sent a photo"

# SQLAlchemy would add a parameter that is named like a column to the SET clauses, hence the prefix.
INSERTED_MESSAGE = (
    insert(Message)
    .values(
        id=bindparam("message_id"),
        conversation_id=bindparam("message_conversation_id"),
        sequence=bindparam("message_sequence"),
        sender_id=bindparam("message_sender_id"),
        text=bindparam("message_text"),
        image_url=bindparam("message_image_url"),
        created_at=bindparam("message_created_at"),
    )
    .on_conflict_do_nothing(index_elements=[Message.id])
    .returning(Message.conversation_id, Message.sequence, Message.sender_id, Message.created_at)
    .cte()
)
UPDATE_CONVERSATION = (
    update(Conversation)
    .where(Conversation.id == INSERTED_MESSAGE.c.conversation_id)
    .values(last_sequence=INSERTED_MESSAGE.c.sequence)
    .cte()
)
UPDATE_MEMBERS = (
    update(ConversationMember)
    .where(ConversationMember.conversation_id == INSERTED_MESSAGE.c.conversation_id)
    .values(
        last_message_at=INSERTED_MESSAGE.c.created_at,
        unread_count=ConversationMember.unread_count
        + case((ConversationMember.peer_id == INSERTED_MESSAGE.c.sender_id, 1), else_=0),
    )
    .cte()
)
# One round trip for the three writes. It changes nothing and returns no row for a repeated ID.
APPEND_MESSAGE = select(INSERTED_MESSAGE.c.sequence).add_cte(UPDATE_CONVERSATION, UPDATE_MEMBERS)


def get_repeated_message(
    message_id: UUID, conversation_id: UUID, sender: Profile
) -> schemas.Message:
    message = find_message(conversation_id, message_id)
    if message is None or message.sender_id != sender.id:
        raise IdInUseError(f"Message id={message_id} has another sender or conversation")
    return message


def send_message(
    message_id: UUID, conversation_id: UUID, sender: Profile, text: str, image_url: str | None
) -> schemas.Message:
    """Append a message, then push and emit it. A repeated `message_id` returns the first result.

    The conversation stays locked until the commit, so sequence order is commit order.
    """
    conversation = lock_conversation(conversation_id, sender)
    values = {
        "id": message_id,
        "conversation_id": conversation_id,
        "sequence": conversation.last_sequence + 1,
        "sender_id": sender.id,
        "text": text,
        "image_url": image_url,
        "created_at": get_current_time(),
    }
    parameters = {f"message_{name}": value for name, value in values.items()}
    if get_session().connection().scalar(APPEND_MESSAGE, parameters) is None:
        return get_repeated_message(message_id, conversation_id, sender)

    # These checks follow the insert, which they roll back, so that a retry need not pass them.
    recipient_id = conversation.peer_id
    if not conversation.is_peer_active:
        raise RecipientDeactivatedError(recipient_id)
    if image_url is not None:
        attach_media(
            image_url,
            sender,
            MediaAudience.VIEWERS,
            kind=MediaKind.IMAGE,
            viewer_ids=[recipient_id],
        )

    message = schemas.Message.model_validate({**values, "read_by": [sender.id]})
    emit_to_profiles("message:new", message, [sender.id, recipient_id])
    path = f"/conversations/{conversation_id}"
    queue_push(recipient_id, sender.name, text or PHOTO_PUSH_BODY, path)
    return message


def send_direct_message(sender: Profile, recipient_id: UUID, text: str) -> schemas.Message:
    """Send on behalf of another feature, which bounds the length of the non-empty `text`."""
    return send_message(uuid4(), start_conversation(sender, recipient_id), sender, text, None)
