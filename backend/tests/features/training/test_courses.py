from datetime import timedelta
from uuid import uuid4

import pytest

from keyhall.core.audit import AuditEvent
from tests.features.media.factories import PDF_CONTENT, upload_file
from tests.features.training.factories import (
    VIDEO_CONTENT,
    answer_quiz,
    build_pdf,
    build_quiz,
    build_video,
    create_course,
    watch_video,
)
from tests.support.database import assert_max_queries, list_records, reload

QUESTION = {"prompt": "Is it?", "options": ["Yes", "No"], "correctIndex": 1}


def save_module(client, course, module_id=None, **fields):
    path = f"/courses/{course.id}/modules/{module_id or uuid4()}"
    return client.put(path, json={"title": "Module", **fields})


def test_repeated_create_returns_first_course(admin_client):
    body = {"id": str(uuid4()), "title": "Ethics"}
    admin_client.post("/courses", json=body)
    admin_client.post("/courses", json=body)

    assert len(admin_client.get("/courses").json["items"]) == 1


@pytest.mark.parametrize(
    "build_modules", [list, lambda: [build_quiz(0)], lambda: [build_video(duration_sec=None)]]
)
def test_incomplete_course_cannot_be_published(admin_client, admin, build_modules):
    course = create_course(admin, build_modules(), published=False)

    response = admin_client.patch(f"/courses/{course.id}", json={"published": True})

    assert response.json["code"] == "course_incomplete"
    assert not reload(course).published


def test_published_quiz_cannot_lose_all_questions(admin_client, course, quiz):
    response = save_module(admin_client, course, quiz.id, kind="quiz", questions=[])

    assert response.json["code"] == "course_incomplete"


def test_correct_index_must_name_an_option(admin_client, course):
    questions = [QUESTION | {"correctIndex": 2}]

    assert save_module(admin_client, course, kind="quiz", questions=questions).status_code == 422


def test_uploaded_video_duration_is_read_from_file(admin_client, course):
    url = upload_file(admin_client, VIDEO_CONTENT, "lesson.mp4")

    response = save_module(admin_client, course, kind="video", mediaUrl=url, durationSec=999)

    assert response.json["durationSec"] == 4


@pytest.mark.parametrize("content", [VIDEO_CONTENT[:40], PDF_CONTENT], ids=["truncated", "pdf"])
def test_unreadable_video_is_refused(admin_client, course, content):
    url = upload_file(admin_client, content)

    response = save_module(admin_client, course, kind="video", mediaUrl=url)

    assert response.json["code"] == "unreadable_video"


def test_document_page_count_is_read_from_file(admin_client, course):
    url = upload_file(admin_client, build_pdf(3))

    assert save_module(admin_client, course, kind="document", mediaUrl=url).json["pageCount"] == 3


def test_damaged_document_is_refused(admin_client, course):
    url = upload_file(admin_client, PDF_CONTENT)

    response = save_module(admin_client, course, kind="document", mediaUrl=url)

    assert response.json["code"] == "unreadable_document"


@pytest.mark.parametrize("url", ["javascript:alert(1)", "/media/nonsense", "/me"])
def test_malformed_media_url_is_refused(admin_client, course, url):
    assert save_module(admin_client, course, kind="video", mediaUrl=url).status_code == 422


def test_repeated_module_save_keeps_revision(admin_client, course):
    fields = {"kind": "video", "mediaUrl": upload_file(admin_client, VIDEO_CONTENT)}
    first = save_module(admin_client, course, **fields)

    second = save_module(admin_client, course, first.json["id"], **fields)

    assert second.json == first.json


def test_module_moves_to_index(admin_client, course, quiz):
    admin_client.put(f"/courses/{course.id}/modules/{quiz.id}/position", json={"index": 0})

    modules = admin_client.get(f"/courses/{course.id}").json["modules"]

    assert [module["kind"] for module in modules] == ["quiz", "video"]


def test_course_moves_to_index(admin_client):
    ids = [admin_client.post("/courses", json={"title": title}).json["id"] for title in "CBA"]

    admin_client.put(f"/courses/{ids[0]}/position", json={"index": 1})

    assert [item["title"] for item in admin_client.get("/courses").json["items"]] == list("ACB")


def test_edits_leave_completed_record_unchanged(
    admin_client, agent_client, course, assignment, video, quiz, complete_course
):
    record = complete_course()

    admin_client.patch(f"/courses/{course.id}", json={"title": "Renamed", "passMark": 100})
    save_module(admin_client, course, quiz.id, kind="quiz", questions=[QUESTION])
    admin_client.delete(f"/courses/{course.id}/modules/{video.id}")
    admin_client.patch(f"/courses/{course.id}", json={"archived": True})

    assert agent_client.get(f"/assignments/{assignment.id}").json == record


def test_added_module_extends_open_assignment(admin_client, course, assignment):
    save_module(admin_client, course, kind="quiz", questions=[QUESTION])

    assert reload(assignment).module_count == 3


def test_removed_done_module_stops_counting(admin_client, agent_client, course, assignment, video):
    watch_video(agent_client, assignment, video, (0, 100))

    admin_client.delete(f"/courses/{course.id}/modules/{video.id}")

    assert (reload(assignment).done_module_count, reload(assignment).module_count) == (0, 1)


def test_removing_last_unfinished_module_completes_assignment(
    admin_client, agent_client, course, assignment, video, quiz
):
    answer_quiz(agent_client, assignment, quiz, 5)

    admin_client.delete(f"/courses/{course.id}/modules/{video.id}")

    assert reload(assignment).status == "completed"


def test_replaced_video_discards_watched_seconds(
    admin_client, agent_client, course, assignment, video
):
    watch_video(agent_client, assignment, video, (0, 60))
    fields = {"kind": "video", "mediaUrl": "https://videos.example/new.mp4", "durationSec": 50}
    save_module(admin_client, course, video.id, **fields)

    response = watch_video(agent_client, assignment, video, (0, 1))

    assert response.json["assignment"]["modules"][0]["watchedSec"] == 1


def test_archived_course_hides_open_assignment(admin_client, agent_client, course, assignment):
    admin_client.patch(f"/courses/{course.id}", json={"archived": True})

    assert agent_client.get("/assignments").json["items"] == []


def test_edit_is_audited(admin_client, course):
    admin_client.patch(f"/courses/{course.id}", json={"passMark": 90})

    assert list_records(AuditEvent)[0].changes == {"pass_mark": {"before": 80, "after": 90}}


def test_course_list_query_count(admin_client, admin, assignment):
    for _ in range(4):
        create_course(admin, [build_video()])

    with assert_max_queries(3):
        assert len(admin_client.get("/courses").json["items"]) == 5


def test_course_detail_query_count(admin_client, course, assignment):
    with assert_max_queries(5):
        assert admin_client.get(f"/courses/{course.id}").status_code == 200


def test_counts_show_lapsed_assignment_as_overdue(clock, admin_client, course, assignment):
    clock.shift(timedelta(days=15))

    counts = admin_client.get(f"/courses/{course.id}").json["counts"]

    assert (counts["assigned"], counts["overdue"]) == (0, 1)


def test_creation_is_audited_with_pass_mark(admin_client):
    admin_client.post("/courses", json={"title": "Ethics", "passMark": 70})

    assert list_records(AuditEvent)[0].changes["pass_mark"] == {"before": None, "after": 70}
