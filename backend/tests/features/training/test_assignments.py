import io
from datetime import UTC, datetime, timedelta

import pytest
from pypdf import PdfReader

from keyhall.core.clock import get_current_time
from tests.features.accounts.factories import create_office
from tests.features.training.factories import (
    answer_quiz,
    build_video,
    create_assignment,
    create_course,
    watch_video,
)
from tests.support.database import assert_max_queries, reload, save
from tests.support.paging import list_all_items


def test_list_orders_open_by_due_time_before_completed(agent_client, agent, admin, complete_course):
    complete_course()
    for title, day_count in [("Later", 40), ("Sooner", 30)]:
        due_at = get_current_time() + timedelta(day_count)
        create_assignment(create_course(admin, [build_video()], title=title), agent, due_at=due_at)

    items = list_all_items(agent_client, "/assignments", limit=1)

    assert [item["courseTitle"] for item in items] == ["Sooner", "Later", "Fair housing"]


@pytest.mark.parametrize(
    "path",
    ["/assignments", "/training-summary", "/assignments/{id}", "/assignments/{id}/attempts"],
)
def test_learner_route_query_count(agent_client, agent, admin, assignment, path):
    for _ in range(4):
        create_assignment(create_course(admin, [build_video()]), agent)

    with assert_max_queries(3):
        assert agent_client.get(path.format(id=assignment.id)).status_code == 200


def test_list_marks_lapsed_assignment_overdue(clock, agent_client, assignment):
    clock.shift(timedelta(days=15))

    assert agent_client.get("/assignments").json["items"][0]["status"] == "overdue"


def test_detail_marks_lapsed_assignment_overdue(clock, agent_client, assignment):
    clock.shift(timedelta(days=15))

    response = agent_client.get(f"/assignments/{assignment.id}")

    assert response.json["status"] == reload(assignment).status == "overdue"


def test_nightly_task_marks_lapsed_assignment_overdue(clock, run_tasks, assignment):
    clock.shift(timedelta(days=15))

    run_tasks("training.mark_overdue")

    assert reload(assignment).status == "overdue"


def test_summary_names_first_unfinished_module(agent_client, assignment, video, quiz):
    watch_video(agent_client, assignment, video, (0, 100))

    summary = agent_client.get("/training-summary").json

    assert (summary["doneModuleCount"], summary["moduleCount"]) == (1, 2)
    assert summary["next"]["module"]["id"] == str(quiz.id)


def test_learner_responses_omit_correct_index(agent_client, assignment, quiz):
    responses = [
        agent_client.get(f"/assignments/{assignment.id}"),
        agent_client.get(f"/assignments/{assignment.id}/quizzes/{quiz.id}"),
        answer_quiz(agent_client, assignment, quiz, 1),
        agent_client.get(f"/assignments/{assignment.id}/attempts"),
    ]

    assert {response.status_code for response in responses} == {200}
    assert not any("correctIndex" in response.text for response in responses)


def test_video_is_not_found_as_quiz(agent_client, assignment, video):
    assert agent_client.get(f"/assignments/{assignment.id}/quizzes/{video.id}").status_code == 404


def test_quiz_of_unpublished_course_is_not_found_after_completion(
    admin_client, agent_client, course, assignment, quiz, complete_course
):
    complete_course()

    admin_client.patch(f"/courses/{course.id}", json={"published": False})

    assert agent_client.get(f"/assignments/{assignment.id}/quizzes/{quiz.id}").status_code == 404


@pytest.mark.parametrize("suffix", ["", "/attempts", "/certificate"])
def test_only_staff_read_another_persons_record(
    other_agent_client, staff_client, assignment, complete_course, suffix
):
    complete_course()
    path = f"/assignments/{assignment.id}{suffix}"

    assert other_agent_client.get(path).status_code == 404
    assert staff_client.get(path).status_code == 200


def test_certificate_keeps_name_at_completion(agent_client, agent, assignment, complete_course):
    agent.name = "Дмитрий Nguyễn"
    save(agent)
    complete_course()
    agent.name = "Someone Else"
    save(agent)

    response = agent_client.get(f"/assignments/{assignment.id}/certificate")

    assert "Дмитрий Nguyễn" in PdfReader(io.BytesIO(response.data)).pages[0].extract_text()


def test_open_assignment_has_no_certificate(agent_client, assignment):
    response = agent_client.get(f"/assignments/{assignment.id}/certificate")

    assert response.json["code"] == "assignment_incomplete"


def test_certificate_date_survives_office_change(
    clock, create_client, agent, assignment, video, quiz
):
    clock.move_to(datetime(2099, 3, 2, 3, tzinfo=UTC))
    client = create_client(agent)
    watch_video(client, assignment, video, (0, 100))
    answer_quiz(client, assignment, quiz, 5)
    agent.office_id = create_office(time_zone="Asia/Tokyo").id
    save(agent)

    response = client.get(f"/assignments/{assignment.id}/certificate")

    assert "on March 1, 2099" in PdfReader(io.BytesIO(response.data)).pages[0].extract_text()
