import subprocess
import sys

from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory

from keyhall.core.migrations import (
    VERSIONS_DIRECTORY,
    has_pending_migrations,
    list_outdated_revisions,
)
from keyhall.core.models import Base

# Alembic keeps its context in module globals, so concurrent upgrades need separate processes.
UPGRADE_SCRIPT = """
import sys
from sqlalchemy import create_engine
from keyhall.core.database import parse_database_url
from keyhall.core.migrations import upgrade_database
from keyhall.features import load_features

load_features()
print("ready", flush=True)
upgrade_database(create_engine(parse_database_url(sys.stdin.read())))
"""


def test_migrations_from_empty_match_models(app):
    with app.extensions["database_engine"].connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), Base.metadata)

    assert differences == []


def test_every_revision_but_the_head_is_outdated():
    scripts = ScriptDirectory(VERSIONS_DIRECTORY.parent).walk_revisions()

    assert list_outdated_revisions() == {item.revision for item in scripts if not item.is_head}


def test_two_hosts_migrate_empty_database_at_once(empty_engine):
    database_url = empty_engine.url.render_as_string(hide_password=False)
    command = [sys.executable, "-c", UPGRADE_SCRIPT]
    pipes = {"stdin": subprocess.PIPE, "stdout": subprocess.PIPE, "text": True}

    with subprocess.Popen(command, **pipes) as first, subprocess.Popen(command, **pipes) as second:
        for process in (first, second):
            process.stdout.readline()
        for process in (first, second):
            process.stdin.write(database_url)
            process.stdin.close()

        assert (first.wait(), second.wait()) == (0, 0)
    with empty_engine.connect() as connection:
        assert not has_pending_migrations(connection)
