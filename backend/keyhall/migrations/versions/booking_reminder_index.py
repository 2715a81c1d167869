"""Limit the index of booking starts to pending reminders."""

import sqlalchemy as sa
from alembic import op

revision = "booking_reminder_index"
down_revision = "audit_search"


def upgrade() -> None:
    op.drop_index("ix_bookings_start", "bookings")
    op.create_index(
        "ix_bookings_unreminded",
        "bookings",
        ["start"],
        postgresql_where=sa.text("bookings.status = 'confirmed' AND bookings.reminded_at IS NULL"),
    )
