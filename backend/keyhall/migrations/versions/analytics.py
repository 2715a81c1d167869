"""The days on which each person used the app."""

import sqlalchemy as sa
from alembic import op

revision = "analytics"
down_revision = "toolbox"


def upgrade() -> None:
    op.create_table(
        "active_days",
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["profile_id"], ["profiles.id"], name=op.f("fk_active_days_profile_id")
        ),
        sa.PrimaryKeyConstraint("day", "profile_id", name=op.f("pk_active_days")),
    )
