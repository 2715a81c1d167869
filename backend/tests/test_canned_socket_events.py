import pytest

from dev.canned_socket_server import PAYLOADS_BY_EVENT
from keyhall.features.escalations.schemas import EscalationEvent
from keyhall.features.feed.schemas import PollUpdate
from keyhall.features.messages.schemas import Message, ReadPosition
from keyhall.features.streams.schemas import StreamEvent

SCHEMAS_BY_EVENT = {
    "message:new": Message,
    "message:read": ReadPosition,
    "poll:update": PollUpdate,
    "escalation:assigned": EscalationEvent,
    "escalation:answered": EscalationEvent,
    "stream:live": StreamEvent,
}


@pytest.mark.parametrize("event", PAYLOADS_BY_EVENT)
def test_canned_payload_has_the_form_that_the_api_emits(event):
    payload = PAYLOADS_BY_EVENT[event]

    model = SCHEMAS_BY_EVENT[event].model_validate(payload, by_alias=True)

    assert model.model_dump(mode="json", by_alias=True) == payload
