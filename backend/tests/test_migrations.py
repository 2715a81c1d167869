from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from keyhall.core.models import Base


def test_migrations_from_empty_match_models(app):
    with app.extensions["database_engine"].connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), Base.metadata)

    assert differences == []
