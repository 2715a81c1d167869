"""Finds a comment's notification without reading those of the announcement that it is on."""

from alembic import op

revision = "notification_content"
down_revision = "profile_unique_indexes"


def upgrade() -> None:
    op.create_index(
        "ix_notifications_path_deduplication_key", "notifications", ["path", "deduplication_key"]
    )
    op.drop_index("ix_notifications_path", "notifications")
