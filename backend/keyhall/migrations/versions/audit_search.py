"""A trigram index for searching the audit log by subject."""

import sqlalchemy as sa
from alembic import op

revision = "audit_search"
down_revision = "notification_content"


def upgrade() -> None:
    op.create_index(
        "ix_audit_events_subject_label",
        "audit_events",
        [sa.func.normalize_text(sa.column("subject_label")).label("search_text")],
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
