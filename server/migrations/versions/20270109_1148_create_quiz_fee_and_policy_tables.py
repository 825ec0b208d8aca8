"""create quiz, fee and policy tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "19ec3ae555c7"
down_revision = "083fab7ebf9d"


def upgrade() -> None:
    op.create_table(
        "fee_procedures",
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("name_en", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "periodontal",
                "preventive",
                "consultation",
                "examination",
                "radiograph",
                "anaesthesia",
                "restorative",
                "endodontic",
                "extraction",
                "denture",
                "implant",
                "occlusion_tmj",
                "oral_surgery",
                "other",
                name="feecategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("aliases", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_fee_procedures")),
    )
    op.create_table(
        "policy_notes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("effective_from", sa.Date(), nullable=False),
        sa.Column("is_month_only", sa.Boolean(), nullable=False),
        sa.Column("is_announced_only", sa.Boolean(), nullable=False),
        sa.Column("source_name", sa.Text(), nullable=False),
        sa.Column("source_url", sa.Text(), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("starter_key", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_policy_notes")),
        sa.UniqueConstraint("starter_key", name=op.f("uq_policy_notes_starter_key")),
    )
    op.create_table(
        "questions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("options", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("answer_index", sa.Integer(), nullable=False),
        sa.Column("explanation", sa.Text(), nullable=False),
        sa.Column(
            "topic",
            sa.Enum(
                "periodontics",
                "prevention",
                "infection_control",
                "radiology",
                "claims",
                "anatomy",
                "materials",
                "restorative",
                "orthodontics",
                "paediatrics",
                "surgery",
                "medicine",
                "public_health",
                name="studytopic",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("is_published", sa.Boolean(), nullable=False),
        sa.Column("starter_key", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("search_bigrams", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_questions")),
        sa.UniqueConstraint("starter_key", name=op.f("uq_questions_starter_key")),
    )
    op.create_index(
        op.f("ix_questions_search_bigrams"),
        "questions",
        ["search_bigrams"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_table(
        "quizzes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_quizzes")),
        sa.UniqueConstraint("date", name=op.f("uq_quizzes_date")),
    )
    op.create_table(
        "favorite_fees",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("procedure_code", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["procedure_code"],
            ["fee_procedures.code"],
            name=op.f("fk_favorite_fees_procedure_code"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_favorite_fees_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "procedure_code", name=op.f("pk_favorite_fees")),
    )
    op.create_table(
        "fee_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("procedure_code", sa.Text(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column(
            "tier",
            sa.Enum("clinic", "hospital", "general", name="feetier", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("amount_krw", sa.Integer(), nullable=False),
        sa.Column("effective_from", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["procedure_code"], ["fee_procedures.code"], name=op.f("fk_fee_items_procedure_code")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_fee_items")),
        sa.UniqueConstraint(
            "code", "tier", "effective_from", name=op.f("uq_fee_items_code_tier_effective_from")
        ),
    )
    op.create_index(
        op.f("ix_fee_items_procedure_code"), "fee_items", ["procedure_code"], unique=False
    )
    op.create_table(
        "quiz_answers",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("quiz_id", sa.Uuid(), nullable=False),
        sa.Column("question_id", sa.Uuid(), nullable=False),
        sa.Column("selected_index", sa.Integer(), nullable=False),
        sa.Column("answered_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["question_id"], ["questions.id"], name=op.f("fk_quiz_answers_question_id")
        ),
        sa.ForeignKeyConstraint(["quiz_id"], ["quizzes.id"], name=op.f("fk_quiz_answers_quiz_id")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_quiz_answers_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "quiz_id", "question_id", name=op.f("pk_quiz_answers")),
    )
    op.create_index(
        op.f("ix_quiz_answers_question_id"), "quiz_answers", ["question_id"], unique=False
    )
    op.create_index(op.f("ix_quiz_answers_quiz_id"), "quiz_answers", ["quiz_id"], unique=False)
    op.create_table(
        "quiz_questions",
        sa.Column("quiz_id", sa.Uuid(), nullable=False),
        sa.Column("question_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["question_id"], ["questions.id"], name=op.f("fk_quiz_questions_question_id")
        ),
        sa.ForeignKeyConstraint(
            ["quiz_id"], ["quizzes.id"], name=op.f("fk_quiz_questions_quiz_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("quiz_id", "question_id", name=op.f("pk_quiz_questions")),
        sa.UniqueConstraint("quiz_id", "position", name=op.f("uq_quiz_questions_quiz_id_position")),
    )
    op.create_index(
        op.f("ix_quiz_questions_question_id"), "quiz_questions", ["question_id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_quiz_questions_question_id"), table_name="quiz_questions")
    op.drop_table("quiz_questions")
    op.drop_index(op.f("ix_quiz_answers_quiz_id"), table_name="quiz_answers")
    op.drop_index(op.f("ix_quiz_answers_question_id"), table_name="quiz_answers")
    op.drop_table("quiz_answers")
    op.drop_index(op.f("ix_fee_items_procedure_code"), table_name="fee_items")
    op.drop_table("fee_items")
    op.drop_table("favorite_fees")
    op.drop_table("quizzes")
    op.drop_index(
        op.f("ix_questions_search_bigrams"), table_name="questions", postgresql_using="gin"
    )
    op.drop_table("questions")
    op.drop_table("policy_notes")
    op.drop_table("fee_procedures")
