from uuid import uuid4

import pytest

from keyhall.features.assistant.retrieval.types import ArticleDocument

HANDBOOK = {
    "Commission splits": (
        "## Standard plan\nNew agents start on a 70/30 split.\n\n"
        "## Special cases\n- Leases are split 90/10.\n- Company leads are split 50/50."
    ),
    "Yard signs": (
        "## Ordering a sign\n1. Get the seller's permission.\n2. Order the sign in the portal.\n\n"
        "## Cost\nInstallation costs $65 per listing."
    ),
    "Office access": (
        "## Parking\nAgents park on level 2 of the garage.\n\n"
        "## Animals\nPets are not allowed in the office.\n\n"
        "## Key fobs\nA replacement fob costs $30."
    ),
    "Record retention": (
        "## How long to keep records\nClosed files are kept for 7 years. "
        "Advertisements are kept for 2 years."
    ),
    "Errors and omissions insurance": (
        "## Coverage\nEvery agent joins the errors and omissions (E&O) policy. "
        "The premium is $480. The agent pays a deductible of $2,500.\n\n"
        "## Auto insurance\nAgents who drive clients carry at least $300,000 of coverage."
    ),
    "Earnest money": "Earnest money must be delivered to escrow within 3 business days.",
}


@pytest.fixture
def build_article():
    def build(body, title="Policy", phrasings=()):
        return ArticleDocument(uuid4(), title, body, "office", phrasings)

    return build


@pytest.fixture
def handbook(build_article):
    return [build_article(body, title) for title, body in HANDBOOK.items()]
