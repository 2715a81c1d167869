"""The built-in engine with a local stub of the chat completions protocol."""

import json
from threading import Event

import pytest
from pydantic import ValidationError
from werkzeug import Response

from dev.settings import DevSettings
from keyhall.adapters.chat_completions import ChatCompletionsModel, create_language_model
from keyhall.features.assistant.engine import model_prompts
from keyhall.features.assistant.engine.built_in import BuiltInAssistantEngine
from keyhall.features.bookings.models import Booking
from tests.features.bookings.factories import create_space
from tests.features.knowledge.factories import create_article
from tests.support.database import list_records

PASSAGE = "New agents start on a 70/30 commission split."
COPY_REQUEST = "Write listing copy for a 3 bed condo with a balcony"


@pytest.fixture(autouse=True)
def article(admin):
    return create_article(body=PASSAGE, author_id=admin.id)


@pytest.fixture
def serve_model(services, httpserver):
    model = ChatCompletionsModel(httpserver.url_for("/v1"), "test-model", "test-key")
    services.assistant_engine = BuiltInAssistantEngine(model)
    return httpserver.expect_request("/v1/chat/completions", method="POST").respond_with_handler


def create_completion(content, **message):
    choice = {
        "message": {"role": "assistant", "content": content} | message,
        "finish_reason": "stop",
    }
    return Response(json.dumps({"choices": [choice]}), content_type="application/json")


def reply_with(content, query="commission split for new agents"):
    def handle_request(request):
        is_rewrite = request.json["messages"][0]["content"] == model_prompts.REWRITE_INSTRUCTIONS
        return create_completion(query if is_rewrite else content)

    return handle_request


def test_model_rewrites_the_query_and_words_the_answer(chat, serve_model, article):
    serve_model(reply_with("<think>Hmm.</think>You start at 70/30 [1]."))

    answer = chat.ask("who pockets the dough?")

    assert (answer["text"], answer["citedArticleIds"]) == ("You start at 70/30.", [str(article.id)])


def test_request_names_the_model_and_key(chat, serve_model, httpserver):
    serve_model(reply_with("70/30 [1]"))

    chat.ask("splits")

    request, _ = httpserver.log[0]
    assert (request.json["model"], request.authorization.token) == ("test-model", "test-key")


@pytest.mark.parametrize(
    "content",
    [
        "It is 70/30 [2].",
        "It is 70/30.",
        "It is 80/20 [1].",
        "It is 30/70 [1].",
        "You get half [1].",
        "",
    ],
)
def test_unsupported_answer_is_replaced_by_the_passage(chat, serve_model, content):
    serve_model(reply_with(content))

    assert chat.ask("splits")["text"] == PASSAGE


def test_model_cannot_answer_without_a_passage(chat, serve_model):
    serve_model(reply_with("Try the taco stand [1].", query="best tacos"))

    assert chat.ask("best tacos near me")["escalation"] is not None


@pytest.mark.parametrize("response", [Response(status=500), Response("<html>")])
def test_unavailable_model_leaves_the_built_in_answer(chat, serve_model, response):
    serve_model(lambda _: response)

    assert chat.ask("splits")["text"] == PASSAGE


@pytest.mark.parametrize(
    "response",
    [create_completion(None, refusal="No."), create_completion("I'm sorry, but I can't help.")],
)
def test_refusal_is_a_failed_answer(chat, serve_model, response):
    serve_model(lambda _: response)

    assert chat.ask("splits")["isFailed"]


def test_timeout_is_a_failed_answer(chat, serve_model, monkeypatch):
    monkeypatch.setattr(model_prompts, "REWRITE_TIMEOUT_SECONDS", 0.05)
    is_answered = Event()
    serve_model(lambda _: is_answered.wait(5) and create_completion("late"))

    answer = chat.ask("splits")
    is_answered.set()

    assert answer["isFailed"]


def test_waiting_for_the_model_holds_no_connection(app, chat, serve_model):
    connection_counts = []

    def count_connections(_request):
        connection_counts.append(app.extensions["database_engine"].pool.checkedout())
        return create_completion("70/30 [1]")

    serve_model(count_connections)

    chat.ask("splits")
    chat.ask(COPY_REQUEST)

    assert connection_counts == [0, 0, 0]


def test_model_writes_the_copy(chat, serve_model):
    serve_model(reply_with("A 3-bedroom condo with a balcony."))

    assert chat.ask(COPY_REQUEST)["marketingCopy"]["text"] == "A 3-bedroom condo with a balcony."


@pytest.mark.parametrize(
    "content", ["A 4-bedroom condo.", "Perfect for singles.", "See www.a.example"]
)
def test_unsupported_copy_is_replaced(chat, serve_model, content):
    serve_model(reply_with(content))

    assert chat.ask(COPY_REQUEST)["marketingCopy"]["text"].startswith("Welcome to this 3-bedroom")


def test_risky_wording_is_not_sent_to_the_model(chat, serve_model, httpserver):
    serve_model(reply_with("A condo."))

    chat.ask(f"{COPY_REQUEST}, no children")

    assert "children" not in httpserver.log[0][0].get_data(as_text=True)


def test_model_has_no_part_in_booking(chat, serve_model, httpserver, office):
    serve_model(reply_with("Booked!"))
    create_space(office, name="Room A")

    chat.ask("book Room A tomorrow 2-3pm")

    assert (httpserver.log, list_records(Booking)) == ([], [])


def test_no_model_is_configured_by_default(settings):
    assert create_language_model(settings) is None


def test_model_address_needs_a_model_name():
    with pytest.raises(ValidationError, match="LANGUAGE_MODEL_URL"):
        DevSettings(language_model_url="http://model.example/v1")
