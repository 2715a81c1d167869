from datetime import UTC, datetime, timedelta

# sample_ids.py replaces this with the ID of a row.
ANY_ID = "00000000-0000-4000-8000-000000000000"
NEXT_WEEK = (datetime.now(UTC) + timedelta(days=7)).isoformat()
EXTREME_INSTANTS = ["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59"]
HOSTILE_SORT_VALUES = ["\0", 10**30, -1e308, None, *EXTREME_INSTANTS]

VALID_BODIES = {
    "POST /articles": {"title": "Signs", "topic": "marketing", "body": "Text", "published": True},
    "POST /assistant/sessions/{id}/turns": {"text": "book a room tomorrow at 2"},
    "POST /auth/codes": {"email": "new@larkspur.example"},
    "POST /conversations/{id}/messages": {"text": "Hello"},
    "POST /courses": {"title": "Ethics", "dueDays": 7, "passMark": 80},
    "POST /escalation-routes": {
        "topic": "fuzzing",
        "teamName": "Legal",
        "assigneeIds": [ANY_ID],
        "keywords": ["lien"],
    },
    "POST /glossary-entries": {"terms": ["lockbox", "key safe"]},
    "POST /invitations": {"email": "new@larkspur.example", "phone": "512 555 0100", "name": "N"},
    "POST /licenses": {
        "kind": "real_estate",
        "state": "WY",
        "number": "1",
        "expiresOn": NEXT_WEEK[:10],
    },
    "POST /offices": {"name": "Uptown", "timeZone": "America/Denver"},
    "POST /posts": {
        "type": "poll",
        "body": "Which day?",
        "pollOptions": ["Monday", "Friday"],
        "pollClosesAt": NEXT_WEEK,
    },
    "POST /resources": {
        "category": "Forms",
        "kind": "link",
        "title": "MLS",
        "url": "https://mls.example",
    },
    "POST /spaces": {
        "officeId": ANY_ID,
        "name": "Loft",
        "kind": "room",
        "capacity": 4,
        "floor": "9",
        "gridX": 0,
        "gridY": 0,
        "openFrom": "08:00",
        "openTo": "18:00",
    },
    "POST /streams": {"title": "Town hall", "scheduledAt": NEXT_WEEK, "tags": ["news"]},
    "PUT /streams/{id}/transcript": {"text": "[0:05] Welcome"},
}


def list_hostile_values(valid_value):
    if isinstance(valid_value, list):
        return [[*valid_value, value] for value in list_hostile_values(valid_value[0])]
    if valid_value == NEXT_WEEK:
        return EXTREME_INSTANTS
    if isinstance(valid_value, str):
        return [f"{valid_value}\0", f"{valid_value}\ud800", f"{valid_value} {'9' * 5000}"]
    return [10**30, -1]
