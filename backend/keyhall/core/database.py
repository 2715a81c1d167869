"""The engine, and the one transaction that each request or task runs in."""

import logging
from collections.abc import Callable, Iterator
from contextlib import contextmanager

from flask import Flask, Response, current_app, g
from psycopg import Connection, OperationalError
from sqlalchemy import URL, Engine, create_engine, event, make_url
from sqlalchemy.exc import DBAPIError, DisconnectionError
from sqlalchemy.orm import Session

from keyhall.core.settings import DatabaseSettings

CONNECT_TIMEOUT_SECONDS = 5
KEEPALIVE_IDLE_SECONDS = 30
POOL_TIMEOUT_SECONDS = 10

logger = logging.getLogger(__name__)


def parse_database_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def reject_closed_connection(connection: Connection[object], *_pool_objects: object) -> None:
    """Make the pool replace a connection that the server closed, without a ping's round trip."""
    try:
        # Neither call blocks. The first reads the termination notice, the second the EOF.
        connection.pgconn.consume_input()
        connection.pgconn.consume_input()
    except OperationalError as error:
        raise DisconnectionError("The server closed an idle connection") from error


def create_database_engine(settings: DatabaseSettings) -> Engine:
    engine = create_engine(
        parse_database_url(settings.database_url),
        pool_size=settings.database_pool_size,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        # Bound parameters hold message text and hashes, which must stay out of the logs.
        hide_parameters=True,
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            # Keepalives find a server that vanished without closing its idle connections.
            "keepalives_idle": KEEPALIVE_IDLE_SECONDS,
            # Compiling a query takes longer than any of these queries runs.
            "options": "-c timezone=UTC -c jit=off",
        },
    )
    event.listen(engine, "checkout", reject_closed_connection)
    return engine


def init_database(app: Flask, settings: DatabaseSettings) -> None:
    app.extensions["database_engine"] = create_database_engine(settings)

    @app.after_request
    def commit_request(response: Response) -> Response:
        # The error handlers have already rolled back the transaction of a failed request.
        try:
            commit_transaction()
        except DBAPIError as error:
            # Flask would answer an exception in this hook with 500, whatever its handler.
            return app.make_response(app.handle_user_exception(error))
        return response

    @app.teardown_appcontext
    def close_session(_error: BaseException | None) -> None:
        if "database_session" in g:
            g.pop("database_session").close()


def get_engine() -> Engine:
    engine: Engine = current_app.extensions["database_engine"]
    return engine


def get_session() -> Session:
    if "database_session" not in g:
        g.database_session = Session(get_engine(), expire_on_commit=False)
    session: Session = g.database_session
    return session


def run_after_commit(effect: Callable[[], object]) -> None:
    """Run `effect` once the current transaction has committed; a rollback discards it."""
    g.setdefault("after_commit_effects", []).append(effect)


def commit_transaction() -> None:
    if "database_session" in g:
        get_session().commit()
    for effect in g.pop("after_commit_effects", []):
        try:
            effect()
        except Exception:
            # The write is durable, so the request must succeed. Clients refetch over REST and
            # the periodic tasks pick up the rows that a failed effect would have announced.
            logger.exception("After-commit effect failed")


def rollback_transaction() -> None:
    g.pop("after_commit_effects", None)
    if "database_session" in g:
        get_session().rollback()


@contextmanager
def open_transaction(app: Flask) -> Iterator[Session]:
    """Give code that runs outside a request the same transaction that a request gets."""
    with app.app_context():
        yield get_session()
        commit_transaction()


def release_connection() -> None:
    """Commit before a long wait, so that it holds no connection. The next query takes a new one."""
    commit_transaction()
