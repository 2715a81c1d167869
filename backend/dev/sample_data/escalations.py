from datetime import timedelta
from typing import Any
from uuid import uuid4

from dev.sample_data.brokerage import Brokerage, read_seed_data
from keyhall.core.database import get_session
from keyhall.core.records import add_record
from keyhall.features.assistant.engine.policy import NO_ANSWER_TEXT
from keyhall.features.escalations.models import (
    Escalation,
    EscalationRoute,
    EscalationStatus,
    TranscriptEntry,
)
from keyhall.features.escalations.service.reminders import compute_reminder_times
from keyhall.features.escalations.service.routing import ADMIN_TEAM_NAME, DEFAULT_TOPIC


def build_escalation(
    brokerage: Brokerage, values: dict[str, Any], route: EscalationRoute | None
) -> Escalation:
    requester = brokerage.people[values["requester"]]
    status = EscalationStatus(values["status"])
    created_at = brokerage.now - timedelta(hours=values["hoursAgo"])
    return Escalation(
        requester=requester,
        session_id=uuid4(),
        turn_id=uuid4(),
        question=values["question"],
        transcript=[
            TranscriptEntry(role="user", text=values["question"]),
            TranscriptEntry(role="assistant", text=values.get("assistantText", NO_ANSWER_TEXT)),
        ],
        is_automatic="assistantText" not in values,
        topic=route.topic if route else DEFAULT_TOPIC,
        route_id=route.id if route else None,
        team_name=route.team_name if route else ADMIN_TEAM_NAME,
        assignee=brokerage.people[values["assignee"]],
        status=status,
        reply=values.get("reply"),
        created_at=created_at,
        answered_at=created_at + timedelta(hours=2) if "reply" in values else None,
        resolved_at=created_at + timedelta(days=1) if status == EscalationStatus.RESOLVED else None,
        **compute_reminder_times(created_at, requester.time_zone),
    )


def seed_escalations(brokerage: Brokerage) -> None:
    routes = {
        values["topic"]: add_record(
            EscalationRoute(
                topic=values["topic"],
                team_name=values["teamName"],
                keywords=values["keywords"],
                assignees=[brokerage.people[name] for name in values["assignees"]],
                author_id=brokerage.people["Dana Whitfield"].id,
            )
        )
        for values in read_seed_data("escalation_routes.json")
    }
    for values in read_seed_data("escalations.json"):
        get_session().add(build_escalation(brokerage, values, routes.get(values["topic"])))
