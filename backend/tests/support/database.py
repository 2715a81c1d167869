"""Direct database access for tests. Each call commits, so the app sees its result."""

import os
from contextlib import contextmanager

from sqlalchemy import event, select
from sqlalchemy.orm import sessionmaker

from keyhall.core.database import parse_database_url
from keyhall.core.models import Base

DEFAULT_DATABASE_URL = "postgresql://localhost/keyhall_test"

open_session = sessionmaker(expire_on_commit=False)


def get_test_database_url(suffix):
    url = parse_database_url(os.environ.get("TEST_DATABASE_URL", DEFAULT_DATABASE_URL))
    return url.set(database=f"{url.database}_{suffix}").render_as_string(hide_password=False)


def save(record):
    """Insert a new record or write a changed one."""
    with open_session.begin() as session:
        session.add(record)
    return record


def save_all(records):
    with open_session.begin() as session:
        session.add_all(records)
    return records


def reload(record):
    with open_session() as session:
        return session.get_one(type(record), record.id)


def list_records(model, *conditions):
    with open_session() as session:
        return session.scalars(select(model).where(*conditions)).all()


def delete_all_rows(engine):
    """Empty every table. One DELETE statement is far quicker than TRUNCATE on tiny tables."""
    deletes = ", ".join(f"delete_{name} AS (DELETE FROM {name})" for name in Base.metadata.tables)
    with engine.begin() as connection:
        guarded_tables = (
            connection.exec_driver_sql(
                "SELECT tgrelid::regclass::text FROM pg_trigger WHERE tgname = 'append_only'"
            )
            .scalars()
            .all()
        )
        for name in guarded_tables:
            connection.exec_driver_sql(f"ALTER TABLE {name} DISABLE TRIGGER append_only")
        connection.exec_driver_sql(f"WITH {deletes} SELECT 1")
        for name in guarded_tables:
            connection.exec_driver_sql(f"ALTER TABLE {name} ENABLE TRIGGER append_only")


@contextmanager
def assert_max_queries(max_query_count):
    """Count the statements in the block, the session check included."""
    engine = open_session.kw["bind"]
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(engine, "before_cursor_execute", record_statement)
    try:
        yield
    finally:
        event.remove(engine, "before_cursor_execute", record_statement)
    assert len(statements) <= max_query_count, "\n\n".join(statements)
