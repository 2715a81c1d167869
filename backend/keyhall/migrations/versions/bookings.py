"""Spaces and bookings."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "bookings"
down_revision = "messages"


def upgrade() -> None:
    op.create_table(
        "spaces",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("office_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("kind", sa.Enum("room", "resource", name="spacekind"), nullable=False),
        sa.Column("capacity", sa.Integer(), nullable=False),
        sa.Column("floor", sa.Text(), nullable=False),
        sa.Column("grid_x", sa.Integer(), nullable=False),
        sa.Column("grid_y", sa.Integer(), nullable=False),
        sa.Column("grid_width", sa.Integer(), nullable=False),
        sa.Column("open_from", sa.Integer(), nullable=False),
        sa.Column("open_to", sa.Integer(), nullable=False),
        sa.Column("open_weekdays", postgresql.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("creator_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("archived_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "0 <= open_from AND open_from < open_to AND open_to <= 1440",
            name=op.f("ck_spaces_opening_hours"),
        ),
        sa.ForeignKeyConstraint(["creator_id"], ["profiles.id"], name=op.f("fk_spaces_creator_id")),
        sa.ForeignKeyConstraint(["office_id"], ["offices.id"], name=op.f("fk_spaces_office_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_spaces")),
    )
    op.create_index(op.f("ix_spaces_office_id_name_id"), "spaces", ["office_id", "name", "id"])
    op.create_index(
        "uq_spaces_active_name",
        "spaces",
        ["office_id", sa.literal_column("lower(name)")],
        unique=True,
        postgresql_where=sa.text("active"),
    )
    op.create_table(
        "bookings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("space_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status", sa.Enum("confirmed", "cancelled", name="bookingstatus"), nullable=False
        ),
        sa.Column("created_via", sa.Enum("app", "assistant", name="bookingsource"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reminded_at", sa.DateTime(timezone=True), nullable=True),
        postgresql.ExcludeConstraint(
            (sa.column("space_id"), "="),
            (sa.text('tstzrange(start, "end")'), "&&"),
            where=sa.text("bookings.status = 'confirmed'"),
            using="gist",
            name="ex_bookings_overlap",
        ),
        sa.CheckConstraint(
            'start < "end" AND "end" - start <= interval \'4 hours\'',
            name=op.f("ck_bookings_duration"),
        ),
        sa.ForeignKeyConstraint(["space_id"], ["spaces.id"], name=op.f("fk_bookings_space_id")),
        sa.ForeignKeyConstraint(["user_id"], ["profiles.id"], name=op.f("fk_bookings_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bookings")),
    )
    op.create_index(
        op.f("ix_bookings_space_id_start"),
        "bookings",
        ["space_id", "start"],
        postgresql_include=["end"],
        postgresql_where=sa.text("bookings.status = 'confirmed'"),
    )
    op.create_index(
        op.f("ix_bookings_start"),
        "bookings",
        ["start"],
        postgresql_where=sa.text("bookings.status = 'confirmed'"),
    )
    op.create_index(
        op.f("ix_bookings_user_id_start_id"),
        "bookings",
        ["user_id", "start", "id"],
        postgresql_where=sa.text("bookings.status = 'confirmed'"),
    )
