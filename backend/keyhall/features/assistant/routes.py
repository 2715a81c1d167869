from uuid import UUID

from apiflask import APIBlueprint

from keyhall.core.access import require_admin
from keyhall.core.pagination import PageQuery
from keyhall.core.rate_limits import limiter
from keyhall.features.accounts.authentication import get_current_profile
from keyhall.features.assistant import schemas
from keyhall.features.assistant.service import answers, escalation, proposals, sessions

QUESTION_RATE_LIMIT = "300/minute"

blueprint = APIBlueprint("assistant", __name__, url_prefix="/assistant")


def get_rate_limit_key() -> str:
    return str(get_current_profile().id)


@blueprint.post("/sessions")
@blueprint.input(schemas.CreateAssistantSessionRequest, arg_name="body")
@blueprint.output(schemas.AssistantSession, status_code=201)
def create_session(body: schemas.CreateAssistantSessionRequest) -> schemas.AssistantSession:
    session = sessions.create_session(body.id, get_current_profile())
    return schemas.AssistantSession.model_validate(session)


@blueprint.get("/sessions")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(schemas.AssistantSessionPage)
def list_sessions(query: PageQuery) -> schemas.AssistantSessionPage:
    """List the sessions that have a question, latest first."""
    page = sessions.list_sessions(get_current_profile(), query)
    return schemas.AssistantSessionPage.model_validate(page)


@blueprint.get("/sessions/<uuid:id>/turns")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(schemas.AssistantTurnPage)
def list_turns(id: UUID, query: PageQuery) -> schemas.AssistantTurnPage:
    """List questions and answers, latest first."""
    page = sessions.list_turns(sessions.get_own_session(id, get_current_profile()), query)
    turns = [schemas.AssistantTurn.from_record(turn) for turn in page.items]
    return schemas.AssistantTurnPage(items=turns, next_cursor=page.next_cursor)


@blueprint.post("/sessions/<uuid:id>/turns")
@limiter.limit(QUESTION_RATE_LIMIT, key_func=get_rate_limit_key)
@blueprint.input(schemas.CreateAssistantTurnRequest, arg_name="body")
@blueprint.output(schemas.AssistantTurn, status_code=201)
def create_turn(id: UUID, body: schemas.CreateAssistantTurnRequest) -> schemas.AssistantTurn:
    """Store a question and return its answer."""
    user = get_current_profile()
    turn = answers.create_turn(body.id, sessions.get_own_session(id, user), user, body.text)
    return schemas.AssistantTurn.from_record(turn)


@blueprint.put("/turns/<uuid:id>/rating")
@blueprint.input(schemas.RateAssistantTurnRequest, arg_name="body")
@blueprint.output(schemas.AssistantTurn)
def rate_turn(id: UUID, body: schemas.RateAssistantTurnRequest) -> schemas.AssistantTurn:
    turn = sessions.rate_answer(id, get_current_profile(), body.rating)
    return schemas.AssistantTurn.from_record(turn)


@blueprint.post("/turns/<uuid:id>/escalation")
@blueprint.output(schemas.AssistantTurn)
def escalate_turn(id: UUID) -> schemas.AssistantTurn:
    user = get_current_profile()
    turn = sessions.get_own_answer(id, user)
    escalation.escalate_turn(turn, user, is_automatic=False)
    return schemas.AssistantTurn.from_record(turn)


@blueprint.post("/turns/<uuid:id>/booking")
@blueprint.output(schemas.AssistantTurn)
def confirm_booking(id: UUID) -> schemas.AssistantTurn:
    user = get_current_profile()
    turn = sessions.get_own_answer(id, user)
    proposals.confirm_proposal(turn, user)
    return schemas.AssistantTurn.from_record(turn)


@blueprint.post("/trials")
@require_admin
@blueprint.input(schemas.AssistantQuestionRequest, arg_name="body")
@blueprint.output(schemas.AssistantTrial)
def run_trial(body: schemas.AssistantQuestionRequest) -> schemas.AssistantTrial:
    """Answer a question without storing or escalating it."""
    return answers.run_trial(body.text)
