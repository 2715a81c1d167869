"""Creates and drops databases on the PostgreSQL server that a URL names."""

from sqlalchemy import NullPool, create_engine, text
from sqlalchemy.exc import OperationalError

from keyhall.core.database import CONNECT_TIMEOUT_SECONDS, parse_database_url


def prepare_database(database_url: str, *, reset: bool) -> None:
    """Create the database if it is missing; `reset` drops it first."""
    url = parse_database_url(database_url)
    engine = create_engine(
        url.set(database="postgres"),
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )
    try:
        connection = engine.connect()
    except OperationalError as error:
        reason = str(error.orig).splitlines()[0]
        raise SystemExit(
            f"PostgreSQL is unreachable at {url.set(drivername='postgresql')}."
            f" Start it or set DATABASE_URL ({reason})."
        ) from None
    with connection:
        quoted_name = engine.dialect.identifier_preparer.quote_identifier(url.database or "")
        if reset:
            connection.execute(text(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)"))
        find_database = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(find_database, {"name": url.database}):
            connection.execute(
                text(f"CREATE DATABASE {quoted_name} ENCODING 'UTF8' TEMPLATE template0")
            )
