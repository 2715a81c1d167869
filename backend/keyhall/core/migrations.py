from alembic import command
from alembic.config import Config
from sqlalchemy import Engine


def upgrade_database(engine: Engine) -> None:
    """Apply the pending migrations that ship in the package."""
    config = Config()
    config.set_main_option("script_location", "keyhall:migrations")
    config.attributes["engine"] = engine
    command.upgrade(config, "head")
