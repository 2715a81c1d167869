from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest

from keyhall.core.clock import get_current_time
from keyhall.core.records import REPLAY_HEADER
from keyhall.features.training.models import QuizAttempt
from tests.features.training.factories import (
    answer_quiz,
    build_document,
    build_quiz,
    create_assignment,
    create_course,
    put_progress,
    watch_video,
)
from tests.support.concurrency import run_concurrently
from tests.support.database import list_records, reload, save


def get_module(response, index):
    return response.json["assignment"]["modules"][index]


def test_watching_95_percent_and_scoring_4_of_5_completes_assignment(complete_course):
    result = complete_course()

    assert (result["status"], result["score"], result["isLate"]) == ("completed", 80, False)


@pytest.mark.parametrize(("end", "is_done"), [(89.999, False), (90, True)])
def test_video_is_done_at_90_percent(agent_client, assignment, video, end, is_done):
    assert get_module(watch_video(agent_client, assignment, video, (0, end)), 0)["done"] is is_done


def test_first_report_starts_assignment(agent_client, assignment, video):
    response = watch_video(agent_client, assignment, video, (0, 1))

    assert response.json["assignment"]["status"] == "in_progress"


def test_seeking_to_end_counts_only_played_seconds(agent_client, assignment, video):
    response = watch_video(agent_client, assignment, video, (0, 5), (98, 500), watchedSec=100)

    assert get_module(response, 0)["watchedSec"] == 7


def test_replayed_minute_counts_once(agent_client, assignment, video):
    watch_video(agent_client, assignment, video, (0, 60))

    response = watch_video(agent_client, assignment, video, (0, 60))

    assert get_module(response, 0)["watchedSec"] == 60


def test_watched_sec_without_intervals_never_decreases(agent_client, assignment, video):
    put_progress(agent_client, assignment, video, watchedSec=50)

    response = put_progress(agent_client, assignment, video, watchedSec=20)

    assert get_module(response, 0)["watchedSec"] == 50


def test_late_report_keeps_newer_resume_position(agent_client, assignment, video):
    earlier = (get_current_time() - timedelta(minutes=5)).isoformat()
    watch_video(agent_client, assignment, video, resumePosition=40)

    response = watch_video(agent_client, assignment, video, resumePosition=5, recordedAt=earlier)

    assert get_module(response, 0)["resumePosition"] == 40


def test_concurrent_reports_are_all_counted(create_client, agent, assignment, video):
    run_concurrently(
        [
            partial(watch_video, create_client(agent), assignment, video, (start, start + 25))
            for start in range(0, 100, 25)
        ]
    )

    assert reload(assignment).done_module_count == 1


def test_client_done_and_score_are_ignored(agent_client, assignment, video, quiz):
    put_progress(agent_client, assignment, video, done=True)

    response = put_progress(agent_client, assignment, quiz, done=True, score=100)

    assert response.json["assignment"]["doneModuleCount"] == 0
    assert get_module(response, 1)["score"] is None


def test_document_is_done_when_reported(agent_client, agent, admin):
    document = build_document()
    assignment = create_assignment(create_course(admin, [document]), agent)

    response = put_progress(agent_client, assignment, document, done=True)

    assert response.json["assignment"]["status"] == "completed"


def test_5_of_8_passes_mark_of_63(agent_client, agent, admin):
    quiz = build_quiz(8)
    assignment = create_assignment(create_course(admin, [quiz], pass_mark=63), agent)

    attempt = answer_quiz(agent_client, assignment, quiz, 5).json["attempt"]

    assert (attempt["score"], attempt["passed"]) == (63, True)


def test_failed_attempt_keeps_earlier_pass(agent_client, assignment, quiz):
    answer_quiz(agent_client, assignment, quiz, 5)

    module = get_module(answer_quiz(agent_client, assignment, quiz, 0), 1)

    assert (module["done"], module["score"], module["attempts"]) == (True, 100, 2)


def test_repeated_attempt_id_is_stored_once(agent_client, assignment, quiz):
    attempt_id = str(uuid4())
    first = answer_quiz(agent_client, assignment, quiz, 2, attemptId=attempt_id)

    second = answer_quiz(agent_client, assignment, quiz, 2, attemptId=attempt_id)

    assert second.json == first.json


def test_repeated_attempt_is_marked_as_replayed(agent_client, assignment, quiz):
    attempt_id = str(uuid4())

    responses = [
        answer_quiz(agent_client, assignment, quiz, 2, attemptId=attempt_id) for _ in range(2)
    ]

    assert [REPLAY_HEADER in response.headers for response in responses] == [False, True]


def test_repeated_attempt_returns_first_result_after_quiz_edit(agent_client, assignment, quiz):
    fields = {"attemptId": str(uuid4()), "revision": quiz.revision}
    first = answer_quiz(agent_client, assignment, quiz, 2, **fields)
    quiz.revision += 1
    save(quiz)

    second = answer_quiz(agent_client, assignment, quiz, 2, **fields)

    assert second.json["attempt"] == first.json["attempt"]


def test_concurrent_repeats_count_as_one_attempt(create_client, agent, assignment, quiz):
    attempt_id = str(uuid4())
    requests = [
        partial(answer_quiz, create_client(agent), assignment, quiz, 2, attemptId=attempt_id)
        for _ in range(4)
    ]

    responses = run_concurrently(requests)

    assert [get_module(response, 1)["attempts"] for response in responses] == [1] * 4


def test_attempt_id_of_another_assignment_is_refused(
    agent_client, other_agent_client, other_agent, course, assignment, quiz
):
    attempt_id = str(uuid4())
    answer_quiz(agent_client, assignment, quiz, 5, attemptId=attempt_id)
    other_assignment = create_assignment(course, other_agent)

    response = answer_quiz(other_agent_client, other_assignment, quiz, 0, attemptId=attempt_id)

    assert response.json["code"] == "id_in_use"


def test_attempt_after_completion_is_stored_without_changing_record(
    agent_client, assignment, quiz, complete_course
):
    record = complete_course()

    response = answer_quiz(agent_client, assignment, quiz, 5)

    assert response.json["assignment"] == record
    assert len(list_records(QuizAttempt)) == 2


@pytest.mark.parametrize("answers", [[], [0], [0, 0, 0, 0, 2], [0, 0, 0, 0, -1], [0] * 6])
def test_malformed_answers_are_refused(agent_client, assignment, quiz, answers):
    assert put_progress(agent_client, assignment, quiz, answers=answers).status_code == 422


def test_answers_to_outdated_revision_are_refused(agent_client, assignment, quiz):
    response = answer_quiz(agent_client, assignment, quiz, 5, revision=0)

    assert response.json["code"] == "module_changed"


@pytest.mark.parametrize("client_name", ["other_agent_client", "admin_client"])
def test_nobody_writes_to_another_persons_assignment(request, client_name, assignment, video):
    client = request.getfixturevalue(client_name)

    assert watch_video(client, assignment, video, (0, 100)).status_code == 404


def test_module_of_another_course_is_not_found(agent_client, admin, assignment):
    document = build_document()
    create_course(admin, [document])

    assert put_progress(agent_client, assignment, document, done=True).status_code == 404


def test_completion_after_due_time_is_late(clock, complete_course):
    clock.shift(timedelta(days=15))

    result = complete_course()

    assert (result["status"], result["isLate"]) == ("completed", True)
