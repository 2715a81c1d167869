"""Applies the migrations that ship in the package, and tells whether any is pending."""

import re
from functools import cache
from importlib.resources import files

from sqlalchemy import Connection, Engine, inspect, text

VERSIONS_DIRECTORY = files("keyhall") / "migrations/versions"
DOWN_REVISION = re.compile(r"""^down_revision = ["'](\w+)""", re.MULTILINE)


def upgrade_database(engine: Engine, revision: str = "head") -> None:
    # Imported here because Alembic would add 7 MB to every worker.
    from alembic import command
    from alembic.config import Config

    config = Config(attributes={"engine": engine})
    config.set_main_option("script_location", "keyhall:migrations")
    command.upgrade(config, revision)


@cache
def list_outdated_revisions() -> frozenset[str]:
    """Return the revisions that have a successor. Readiness probes call this in every worker."""
    scripts = [path for path in VERSIONS_DIRECTORY.iterdir() if path.name.endswith(".py")]
    return frozenset(DOWN_REVISION.findall("\n".join(path.read_text("utf-8") for path in scripts)))


def has_pending_migrations(connection: Connection) -> bool:
    """An unknown revision is a newer release's, which a rolling upgrade applies first."""
    if not inspect(connection).has_table("alembic_version"):
        return True
    revision = connection.scalar(text("SELECT version_num FROM alembic_version"))
    return revision in list_outdated_revisions()
