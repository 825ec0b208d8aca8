"""index posting tags"""

import sqlalchemy as sa
from alembic import op

revision = "7c41d0be93a5"
down_revision = "cae6bc37deee"


def upgrade() -> None:
    op.create_index(
        op.f("ix_postings_tags"),
        "postings",
        ["tags"],
        postgresql_using="gin",
        postgresql_where=sa.text("status = 'open'"),
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_postings_tags"), table_name="postings")
