"""create sign in tables"""

import sqlalchemy as sa
from alembic import op

revision = "1225c86420ea"
down_revision = "7795fa956fcd"


def upgrade() -> None:
    op.create_table(
        "pending_revocations",
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "provider",
            sa.Enum(
                "kakao", "naver", "google", "apple", name="provider", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("encrypted_refresh_token", sa.Text(), nullable=True),
        sa.Column("client_id", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("provider", "subject", name=op.f("pk_pending_revocations")),
    )
    op.create_table(
        "processed_webhooks",
        sa.Column(
            "provider",
            sa.Enum(
                "kakao", "naver", "google", "apple", name="provider", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("event_id", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("provider", "event_id", name=op.f("pk_processed_webhooks")),
    )
    op.create_table(
        "sign_in_nonces",
        sa.Column("value", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("value", name=op.f("pk_sign_in_nonces")),
    )
    op.add_column("identities", sa.Column("display_name", sa.Text(), nullable=True))
    op.add_column("identities", sa.Column("email", sa.Text(), nullable=True))
    op.add_column(
        "identities",
        sa.Column(
            "is_email_verified", sa.Boolean(), server_default=sa.text("false"), nullable=False
        ),
    )
    op.add_column("identities", sa.Column("encrypted_refresh_token", sa.Text(), nullable=True))
    op.add_column("identities", sa.Column("client_id", sa.Text(), nullable=True))
    op.add_column(
        "users", sa.Column("location_saved_at", sa.DateTime(timezone=True), nullable=True)
    )


def downgrade() -> None:
    op.drop_column("users", "location_saved_at")
    op.drop_column("identities", "client_id")
    op.drop_column("identities", "encrypted_refresh_token")
    op.drop_column("identities", "is_email_verified")
    op.drop_column("identities", "email")
    op.drop_column("identities", "display_name")
    op.drop_table("sign_in_nonces")
    op.drop_table("processed_webhooks")
    op.drop_table("pending_revocations")
