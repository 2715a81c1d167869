from functools import cache

from alembic import command
from alembic.config import Config
from alembic.script import ScriptDirectory
from sqlalchemy import Connection, Engine, inspect, text


def create_config() -> Config:
    config = Config()
    config.set_main_option("script_location", "keyhall:migrations")
    return config


def upgrade_database(engine: Engine) -> None:
    """Apply the pending migrations that ship in the package."""
    config = create_config()
    config.attributes["engine"] = engine
    command.upgrade(config, "head")


@cache
def list_outdated_revisions() -> frozenset[str]:
    scripts = ScriptDirectory.from_config(create_config()).walk_revisions()
    return frozenset(script.revision for script in scripts if not script.is_head)


def has_pending_migrations(connection: Connection) -> bool:
    """An unknown revision is a newer release's, which a rolling upgrade applies first."""
    if not inspect(connection).has_table("alembic_version"):
        return True
    revision = connection.scalar(text("SELECT version_num FROM alembic_version"))
    return revision in list_outdated_revisions()
