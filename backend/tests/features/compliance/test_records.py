import io

import pytest
from pypdf import PdfReader

from tests.features.compliance.exports import read_csv
from tests.features.confirmations.factories import confirm_reading, publish_must_read
from tests.features.licenses.factories import create_license
from tests.features.training.factories import (
    answer_quiz,
    build_quiz,
    create_assignment,
    create_course,
)
from tests.support.database import assert_max_queries


@pytest.fixture
def record_path(agent, agent_client, admin, staff_client):
    quiz = build_quiz()
    assignment = create_assignment(create_course(admin, [quiz], title="=Fair housing"), agent)
    for correct_count in (2, 5):
        answer_quiz(agent_client, assignment, quiz, correct_count)
    confirm_reading(agent_client, publish_must_read(staff_client))
    create_license(agent)
    return f"/records/{agent.id}"


def read_pdf_text(client, record_path):
    reader = PdfReader(io.BytesIO(client.get(f"{record_path}/pdf").data))
    # pypdf reads the high byte of a CFF font's codes as a NUL character.
    return " ".join(page.extract_text() for page in reader.pages).replace("\0", "")


@pytest.mark.parametrize("suffix", ["", "/courses", "/confirmations", "/csv", "/pdf"])
def test_agent_cannot_read_record_of_other_agent(other_agent_client, agent, suffix):
    assert other_agent_client.get(f"/records/{agent.id}{suffix}").status_code == 403


def test_course_lists_attempts_newest_first(agent_client, record_path):
    [course] = agent_client.get(f"{record_path}/courses").json["items"]

    assert [attempt["score"] for attempt in course["latestAttempts"]] == [100, 40]


def test_confirmation_outlasts_deleted_post(agent_client, staff_client, record_path):
    [post] = staff_client.get("/posts").json["items"]
    staff_client.delete(f"/posts/{post['id']}")

    [confirmation] = agent_client.get(f"{record_path}/confirmations").json["items"]

    assert confirmation["title"] == "New buyer agreement"


def test_record_outlasts_deactivation(admin_client, staff_client, agent, record_path):
    admin_client.patch(f"/profiles/{agent.id}", json={"active": False})

    rows = read_csv(staff_client, f"{record_path}/csv")

    assert [row["Status"] for row in rows] == [
        "Valid",
        "Completed",
        "Not passed",
        "Passed",
        "Confirmed",
    ]


def test_csv_keeps_formula_as_text(agent_client, record_path):
    assert read_csv(agent_client, f"{record_path}/csv")[1]["Item"] == "'=Fair housing"


def test_pdf_holds_every_section(agent_client, record_path):
    text = read_pdf_text(agent_client, record_path)

    for expected in ("No. 0012345", "=Fair housing", "Score 40%", "New buyer agreement"):
        assert expected in text


@pytest.mark.parametrize("name", ["Marián Kováč", "Анна Петрова", "周美玲"])
def test_exports_show_name(admin_client, agent, name):
    create_license(agent)
    admin_client.patch(f"/profiles/{agent.id}", json={"name": name})

    assert name in read_pdf_text(admin_client, f"/records/{agent.id}")
    assert read_csv(admin_client, f"/records/{agent.id}/csv")[0]["Name"] == name


@pytest.mark.parametrize("suffix", ["", "/courses", "/confirmations"])
def test_record_query_count(staff_client, record_path, suffix):
    with assert_max_queries(5):
        assert staff_client.get(record_path + suffix).status_code == 200
