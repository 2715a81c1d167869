from alembic import context
from sqlalchemy import func, select

from keyhall.core import audit  # noqa: F401
from keyhall.core.database import create_database_engine
from keyhall.core.models import Base
from keyhall.core.settings import DatabaseSettings, load_settings
from keyhall.features import load_features

# Importing the audit log and the features adds their tables to the metadata.
load_features()

engine = context.config.attributes.get("engine") or create_database_engine(
    load_settings(DatabaseSettings)
)
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        # A second host waits here, and then finds nothing left to apply.
        connection.execute(select(func.pg_advisory_xact_lock(func.hashtext("keyhall:migrations"))))
        context.run_migrations()
