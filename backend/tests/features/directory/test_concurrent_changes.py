"""Profile changes that run while another transaction writes rows that refer to the profile."""

from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import text

from keyhall.core.database import open_transaction
from keyhall.features.accounts.models import Profile
from keyhall.features.training.service.courses import lock_course
from keyhall.features.training.service.enrollment import enroll_profiles
from tests.features.accounts.factories import create_profile, create_team
from tests.features.training.factories import build_quiz, create_course
from tests.support.database import open_session
from tests.support.sockets import wait_until


def has_blocked_transaction():
    with open_session() as session:
        return session.scalar(
            text(
                "SELECT count(*) > 0 FROM pg_stat_activity"
                " WHERE datname = current_database() AND wait_event_type = 'Lock'"
            )
        )


@pytest.mark.parametrize("auth_subject", [None, "https://login.brokerage.example|42"])
def test_email_and_team_change_does_not_deadlock_with_course_assignment(
    app, admin, admin_client, auth_subject
):
    learner = create_profile(auth_subject=auth_subject)
    course = create_course(admin, [build_quiz()])
    body = {"email": "new@brokerage.example", "teamId": create_team().id}

    with ThreadPoolExecutor() as executor, open_transaction(app):
        locked_course = lock_course(course.id)
        change = executor.submit(admin_client.patch, f"/profiles/{learner.id}", json=body)
        wait_until(has_blocked_transaction)
        enrolled_count = enroll_profiles(locked_course, Profile.id == learner.id)

    assert (enrolled_count, change.result().status_code) == (1, 200)
