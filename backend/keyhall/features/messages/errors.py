from uuid import UUID

from keyhall.core.errors import ConflictError, InvalidInputError, NotFoundError


class ConversationNotFoundError(NotFoundError):
    """Also raised for a conversation of other people, so that its existence stays private."""

    def __init__(self, conversation_id: UUID) -> None:
        super().__init__(f"Conversation id={conversation_id} does not exist")


class RecipientDeactivatedError(ConflictError):
    code = "recipient_deactivated"

    def __init__(self, profile_id: UUID) -> None:
        super().__init__(f"profile_id={profile_id} is deactivated and receives no messages")


class SelfConversationError(InvalidInputError):
    code = "self_conversation"
