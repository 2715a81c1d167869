from uuid import UUID

from apiflask import APIBlueprint

from keyhall.core.pagination import PageQuery
from keyhall.features.accounts.authentication import get_current_profile
from keyhall.features.messages import schemas
from keyhall.features.messages.service import listing, membership, read_positions, sending

blueprint = APIBlueprint("messages", __name__)


@blueprint.get("/conversations")
@blueprint.input(schemas.ConversationQuery, location="query", arg_name="query")
@blueprint.output(schemas.ConversationPage)
def list_conversations(query: schemas.ConversationQuery) -> schemas.ConversationPage:
    page = listing.list_conversations(get_current_profile(), query)
    return schemas.ConversationPage.model_validate(page)


@blueprint.post("/conversations")
@blueprint.input(schemas.StartConversationRequest, arg_name="body")
@blueprint.output(schemas.Conversation)
def start_conversation(body: schemas.StartConversationRequest) -> schemas.Conversation:
    """Return the caller's conversation with a person, creating it if they have none."""
    profile = get_current_profile()
    conversation_id = membership.start_conversation(profile, body.profile_id)
    return listing.get_conversation(conversation_id, profile)


@blueprint.get("/conversations/unread-count")
@blueprint.output(schemas.UnreadMessageCount)
def count_unread_messages() -> schemas.UnreadMessageCount:
    count = read_positions.count_unread_messages(get_current_profile())
    return schemas.UnreadMessageCount(count=count)


@blueprint.get("/conversations/<uuid:id>")
@blueprint.output(schemas.Conversation)
def get_conversation(id: UUID) -> schemas.Conversation:
    return listing.get_conversation(id, get_current_profile())


@blueprint.get("/conversations/<uuid:id>/messages")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(schemas.MessagePage)
def list_messages(id: UUID, query: PageQuery) -> schemas.MessagePage:
    """List a conversation's messages, the highest sequence first."""
    page = listing.list_messages(id, get_current_profile(), query)
    return schemas.MessagePage.model_validate(page)


@blueprint.post("/conversations/<uuid:id>/messages")
@blueprint.input(schemas.SendMessageRequest, arg_name="body")
@blueprint.output(schemas.Message, status_code=201)
def send_message(id: UUID, body: schemas.SendMessageRequest) -> schemas.Message:
    return sending.send_message(body.id, id, get_current_profile(), body.text, body.image_url)


@blueprint.put("/conversations/<uuid:id>/read-position")
@blueprint.input(schemas.MarkConversationReadRequest, arg_name="body")
@blueprint.output(schemas.ReadPosition)
def mark_conversation_read(
    id: UUID, body: schemas.MarkConversationReadRequest
) -> schemas.ReadPosition:
    return read_positions.mark_conversation_read(id, get_current_profile(), body.sequence)


@blueprint.get("/messages")
@blueprint.input(schemas.MessageSearchQuery, location="query", arg_name="query")
@blueprint.output(schemas.MessageMatchPage)
def search_messages(query: schemas.MessageSearchQuery) -> schemas.MessageMatchPage:
    """Search the text of the caller's own conversations, the newest match first."""
    page = listing.search_messages(get_current_profile(), query)
    return schemas.MessageMatchPage.model_validate(page)
