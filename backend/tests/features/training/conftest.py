import pytest

from tests.features.training import factories


@pytest.fixture
def video():
    return factories.build_video()


@pytest.fixture
def quiz():
    return factories.build_quiz()


@pytest.fixture
def course(admin, video, quiz):
    return factories.create_course(admin, [video, quiz])


@pytest.fixture
def assignment(course, agent):
    return factories.create_assignment(course, agent)


@pytest.fixture
def complete_course(agent_client, assignment, video, quiz):
    def finish_modules():
        factories.watch_video(agent_client, assignment, video, (0, 95))
        return factories.answer_quiz(agent_client, assignment, quiz, 4).json["assignment"]

    return finish_modules
