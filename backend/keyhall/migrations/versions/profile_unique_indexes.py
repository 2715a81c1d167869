"""Partial unique indexes on profiles, so that changing their columns blocks no foreign key."""

import sqlalchemy as sa
from alembic import op

revision = "profile_unique_indexes"
down_revision = "question_keys"


def upgrade() -> None:
    for column_name in ("email", "auth_subject"):
        index_name = f"uq_profiles_{column_name}"
        op.drop_constraint(op.f(index_name), "profiles", type_="unique")
        op.create_index(
            index_name,
            "profiles",
            [column_name],
            unique=True,
            postgresql_where=sa.text(f"{column_name} IS NOT NULL"),
        )
