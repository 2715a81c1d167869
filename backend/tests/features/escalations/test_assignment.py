from collections import Counter
from uuid import uuid4

import pytest

from keyhall.core.audit import AuditEvent
from keyhall.core.database import open_transaction
from keyhall.features.escalations.models import Escalation, EscalationStatus, UnavailableAssignee
from keyhall.features.escalations.service import creation
from keyhall.features.escalations.service.assignment import lock_route_assignments
from keyhall.features.notifications.models import Notification
from tests.features.escalations.factories import create_escalation, create_route, create_staff
from tests.support.concurrency import run_concurrently
from tests.support.database import list_records, reload, save


def set_availability(client, profile, *, is_available):
    path = f"/escalation-assignees/{profile.id}/availability"
    return client.put(path, json={"isAvailable": is_available})


@pytest.mark.usefixtures("route")
def test_assignee_has_fewest_open_escalations(escalate, agent, staff, teammate):
    create_escalation(agent, staff)
    create_escalation(agent, teammate, status=EscalationStatus.ANSWERED)
    create_escalation(agent, teammate, status=EscalationStatus.RESOLVED)

    assert escalate().assignee_id == teammate.id


@pytest.mark.usefixtures("route")
def test_concurrent_escalations_are_spread_evenly(escalate):
    escalations = run_concurrently([escalate] * 8)

    assert list(Counter(escalation.assignee_id for escalation in escalations).values()) == [4, 4]


@pytest.mark.usefixtures("route")
def test_turn_has_one_escalation_under_concurrency(escalate):
    turn_id = uuid4()

    run_concurrently([lambda: escalate(turn_id=turn_id)] * 4)

    assert len(list_records(Escalation)) == 1


@pytest.mark.usefixtures("route")
def test_escalation_does_not_wait_for_another_route(app, escalate, staff):
    with open_transaction(app):
        lock_route_assignments(uuid4())

        assert escalate().assignee_id == staff.id


def test_route_deleted_during_escalation_falls_back_to_admins(
    escalate, route, admin, admin_client, monkeypatch
):
    def delete_route_and_lock(route_id):
        run_concurrently([lambda: admin_client.delete(f"/escalation-routes/{route.id}")])
        lock_route_assignments(route_id)

    monkeypatch.setattr(creation, "lock_route_assignments", delete_route_and_lock)

    escalation = escalate()

    assert (escalation.route_id, escalation.assignee_id) == (None, admin.id)


@pytest.mark.usefixtures("route")
def test_requester_is_skipped(escalate, staff, teammate):
    assert escalate(requester=staff).assignee_id == teammate.id


@pytest.mark.usefixtures("route")
def test_unavailable_member_is_skipped(escalate, staff_client, staff, teammate):
    set_availability(staff_client, staff, is_available=False)

    assert escalate().assignee_id == teammate.id


def test_route_without_active_members_falls_back_to_admins(escalate, admin):
    create_route([create_staff(active=False)])

    escalation = escalate()

    assert (escalation.assignee_id, escalation.team_name) == (admin.id, "Admin")


@pytest.mark.usefixtures("route")
def test_assignee_gets_push(escalate, staff, services, run_tasks):
    escalation = escalate()
    run_tasks()

    [push] = services.push_gateway.pushes
    assert (push.user_ids, push.data["path"]) == ([staff.id], f"/escalations/{escalation.id}")


@pytest.mark.usefixtures("route")
def test_only_assignee_gets_socket_event(escalate, connect_socket, staff_client, agent_client):
    staff_socket, agent_socket = connect_socket(staff_client), connect_socket(agent_client)

    escalation = escalate()

    assert staff_socket.receive("escalation:assigned") == {"escalationId": str(escalation.id)}
    assert not agent_socket.has_received("escalation:assigned")


def test_unassigned_escalation_goes_to_returning_member(escalate, staff_client, staff):
    create_route([staff])
    save(UnavailableAssignee(profile_id=staff.id))
    escalation = escalate()

    set_availability(staff_client, staff, is_available=True)

    assert (escalation.assignee_id, reload(escalation).assignee_id) == (None, staff.id)


def test_task_assigns_unassigned_escalation_to_new_admin(escalate, run_tasks):
    escalation = escalate()
    new_admin = create_staff(role="admin")

    run_tasks("escalations.assign_waiting")

    assert reload(escalation).assignee_id == new_admin.id


@pytest.mark.parametrize("change", [{"active": False}, {"role": "agent"}])
def test_leaving_staff_reassigns(admin_client, escalation, staff, teammate, change):
    admin_client.patch(f"/profiles/{staff.id}", json=change)

    assert reload(escalation).assignee_id == teammate.id


def test_promotion_keeps_escalations(admin_client, escalation, staff):
    admin_client.patch(f"/profiles/{staff.id}", json={"role": "admin"})

    assert reload(escalation).assignee_id == staff.id


def test_staff_cannot_set_availability_of_others(staff_client, teammate):
    assert set_availability(staff_client, teammate, is_available=False).status_code == 403


@pytest.mark.usefixtures("escalation")
def test_assignee_list_shows_workload_and_availability(admin_client, staff):
    set_availability(admin_client, staff, is_available=False)

    [assignee] = admin_client.get("/escalation-assignees?query=sam").json["items"]

    assert (assignee["openCount"], assignee["isAvailable"]) == (1, False)


def list_notification_titles(profile):
    return [
        item.title for item in list_records(Notification, Notification.profile_id == profile.id)
    ]


@pytest.mark.usefixtures("route")
def test_demoted_assignee_loses_notification_with_question(escalate, admin_client, staff):
    escalate()

    admin_client.patch(f"/profiles/{staff.id}", json={"role": "agent"})

    assert list_notification_titles(staff) == []


def test_admins_are_notified_when_deactivation_leaves_no_assignee(
    admin_client, admin, agent, staff
):
    save(UnavailableAssignee(profile_id=admin.id))
    create_escalation(agent, staff)

    admin_client.patch(f"/profiles/{staff.id}", json={"active": False})

    assert list_notification_titles(admin) == ["Nobody is available to answer Avery Agent"]


def test_removal_from_route_at_deactivation_is_audited(admin_client, admin, staff):
    route = create_route([admin, staff])

    admin_client.patch(f"/profiles/{staff.id}", json={"active": False})

    [event] = list_records(AuditEvent, AuditEvent.subject_id == route.id)
    assert event.changes["assignees"] == {"before": [admin.name, staff.name], "after": [admin.name]}
