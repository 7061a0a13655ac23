"""Create the schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "booking_numbers",
        sa.Column("number", sa.Integer(), autoincrement=True, nullable=False),
        sa.PrimaryKeyConstraint("number"),
    )
    op.create_table(
        "idempotency_records",
        sa.Column("user_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("key_digest", sa.String(length=64, collation="utf8mb4_bin"), nullable=False),
        sa.Column("request_digest", sa.String(length=64, collation="utf8mb4_bin"), nullable=False),
        sa.Column("status_code", sa.Integer(), nullable=False),
        sa.Column("response_body", mysql.MEDIUMTEXT(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("user_id", "key_digest"),
    )
    op.create_index(
        op.f("ix_idempotency_records_created_at"),
        "idempotency_records",
        ["created_at"],
        unique=False,
    )
    op.create_table(
        "listings",
        sa.Column("id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("source_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column(
            "tab",
            sa.Enum("vessels", "cargo", name="markettab", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("org_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("vessel_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=True),
        sa.Column(
            "vessel_type",
            sa.Enum(
                "bulk",
                "tanker",
                "container",
                "general",
                "tug_barge",
                name="vesseltype",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "packaging",
            sa.Enum(
                "bulk",
                "bags",
                "pallets",
                "containers",
                "breakbulk",
                "liquid",
                name="packaging",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("dwt", sa.Numeric(precision=12, scale=3), nullable=False),
        sa.Column("available_t", sa.Numeric(precision=12, scale=3), nullable=False),
        sa.Column("load_port", sa.String(length=5), nullable=True),
        sa.Column("discharge_port", sa.String(length=5), nullable=True),
        sa.Column("sort_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("sort_rate", sa.Numeric(precision=19, scale=2), nullable=False),
        sa.Column("sort_recency", sa.BigInteger(), nullable=False),
        sa.Column("search_text", sa.String(length=500, collation="utf8mb4_bin"), nullable=False),
        sa.Column("card", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        "ix_listings_discharge_port",
        "listings",
        [
            "tab",
            "discharge_port",
            "sort_date",
            "id",
            "end_date",
            "load_port",
            "vessel_type",
            "packaging",
            "dwt",
            "available_t",
            "search_text",
        ],
        unique=False,
    )
    op.create_index(
        "ix_listings_laycan",
        "listings",
        [
            "tab",
            "sort_date",
            "id",
            "end_date",
            "load_port",
            "discharge_port",
            "vessel_type",
            "packaging",
            "dwt",
            "available_t",
            "search_text",
        ],
        unique=False,
    )
    op.create_index(
        "ix_listings_load_port",
        "listings",
        [
            "tab",
            "load_port",
            "sort_date",
            "id",
            "end_date",
            "discharge_port",
            "vessel_type",
            "packaging",
            "dwt",
            "available_t",
            "search_text",
        ],
        unique=False,
    )
    op.create_index(
        "ix_listings_matching",
        "listings",
        [
            "tab",
            "load_port",
            "sort_date",
            "end_date",
            "discharge_port",
            "available_t",
            "vessel_type",
            "packaging",
        ],
        unique=False,
    )
    op.create_index(
        "ix_listings_newest",
        "listings",
        [
            "tab",
            "sort_recency",
            "id",
            "sort_date",
            "end_date",
            "load_port",
            "discharge_port",
            "vessel_type",
            "packaging",
            "dwt",
            "available_t",
            "search_text",
        ],
        unique=False,
    )
    op.create_index(op.f("ix_listings_org_id"), "listings", ["org_id"], unique=False)
    op.create_index(
        "ix_listings_rate",
        "listings",
        [
            "tab",
            "sort_rate",
            "id",
            "sort_date",
            "end_date",
            "load_port",
            "discharge_port",
            "vessel_type",
            "packaging",
            "dwt",
            "available_t",
            "search_text",
        ],
        unique=False,
    )
    op.create_index(op.f("ix_listings_source_id"), "listings", ["source_id"], unique=False)
    op.create_index(op.f("ix_listings_vessel_id"), "listings", ["vessel_id"], unique=False)
    op.create_table(
        "organizations",
        sa.Column("id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("name", sa.String(length=120), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "shipper",
                "owner",
                "operator",
                "broker",
                name="organizationtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("country", sa.String(length=2), nullable=False),
        sa.Column(
            "verification_status",
            sa.Enum(
                "unverified",
                "pending",
                "verified",
                "rejected",
                name="verificationstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("wallet_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column(
            "default_currency",
            sa.Enum(
                "USD",
                "EUR",
                "GBP",
                "SGD",
                "CNY",
                "IDR",
                name="currency",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "outbox_messages",
        sa.Column("id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("kind", sa.String(length=32), nullable=False),
        sa.Column("payload", sa.JSON(), nullable=False),
        sa.Column("user_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("retry_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_outbox_messages_retry_at"), "outbox_messages", ["retry_at"], unique=False
    )
    op.create_table(
        "sea_routes",
        sa.Column("from_port", sa.String(length=5), nullable=False),
        sa.Column("to_port", sa.String(length=5), nullable=False),
        sa.Column("avoid_suez", sa.Boolean(), nullable=False),
        sa.Column("avoid_panama", sa.Boolean(), nullable=False),
        sa.Column("method_version", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("waypoints", sa.JSON(), nullable=False),
        sa.Column("inland_nm", sa.Double(), nullable=False),
        sa.PrimaryKeyConstraint(
            "from_port", "to_port", "avoid_suez", "avoid_panama", "method_version"
        ),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.String(length=254, collation="utf8mb4_bin"), nullable=False),
        sa.Column("code_digest", sa.String(length=64, collation="utf8mb4_bin"), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("email"),
    )
    op.create_index(
        op.f("ix_sign_in_codes_expires_at"), "sign_in_codes", ["expires_at"], unique=False
    )
    op.create_table(
        "status_events",
        sa.Column("id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column(
            "entity_type",
            sa.Enum(
                "organization",
                "vessel",
                "voyage",
                "cargo_order",
                "enquiry",
                "booking",
                "freight_statement",
                "transaction",
                "document",
                name="entitytype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("entity_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("from_status", sa.String(length=32), nullable=True),
        sa.Column("to_status", sa.String(length=32), nullable=False),
        sa.Column("actor_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=True),
        sa.Column("at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_status_events_actor_id"), "status_events", ["actor_id"], unique=False)
    op.create_index(
        op.f("ix_status_events_entity_id_id"), "status_events", ["entity_id", "id"], unique=False
    )
    op.create_table(
        "users",
        sa.Column("id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("email", sa.String(length=254, collation="utf8mb4_bin"), nullable=False),
        sa.Column("display_name", sa.String(length=120), nullable=False),
        sa.Column("language", sa.String(length=8), nullable=False),
        sa.Column("is_sharing_location", sa.Boolean(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("deletion_requested_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "back_office_decisions",
        sa.Column("id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "verification_approved",
                "verification_rejected",
                "verification_revoked",
                "withdrawal_paid",
                "withdrawal_rejected",
                "top_up_confirmed",
                "top_up_rejected",
                "deposit_decided",
                "admin_appointed",
                name="decisionkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("reviewer_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("org_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("reference", sa.String(length=128), nullable=True),
        sa.Column("amount", sa.Numeric(precision=17, scale=2), nullable=True),
        sa.Column(
            "currency",
            sa.Enum(
                "USD",
                "EUR",
                "GBP",
                "SGD",
                "CNY",
                "IDR",
                name="currency",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("appointee_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=True),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["appointee_id"], ["users.id"], name=op.f("fk_back_office_decisions_appointee_id")
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("fk_back_office_decisions_org_id")
        ),
        sa.ForeignKeyConstraint(
            ["reviewer_id"], ["users.id"], name=op.f("fk_back_office_decisions_reviewer_id")
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "cargo_orders",
        sa.Column("id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("org_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("commodity", sa.String(length=120), nullable=False),
        sa.Column("quantity_t", sa.Numeric(precision=12, scale=3), nullable=False),
        sa.Column("booked_t", sa.Numeric(precision=12, scale=3), nullable=False),
        sa.Column("reposted_t", sa.Numeric(precision=12, scale=3), nullable=False),
        sa.Column(
            "packaging",
            sa.Enum(
                "bulk",
                "bags",
                "pallets",
                "containers",
                "breakbulk",
                "liquid",
                name="packaging",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("target_rate", sa.Numeric(precision=17, scale=2), nullable=True),
        sa.Column(
            "currency",
            sa.Enum(
                "USD",
                "EUR",
                "GBP",
                "SGD",
                "CNY",
                "IDR",
                name="currency",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "visibility",
            sa.Enum("private", "market", name="cargovisibility", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "open",
                "booked",
                "in_transit",
                "delivered",
                "cancelled",
                name="cargoorderstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("load_port", sa.String(length=5), nullable=False),
        sa.Column("load_terminal", sa.String(length=120), nullable=True),
        sa.Column("discharge_port", sa.String(length=5), nullable=False),
        sa.Column("discharge_terminal", sa.String(length=120), nullable=True),
        sa.Column("laycan_start", sa.Date(), nullable=False),
        sa.Column("laycan_end", sa.Date(), nullable=False),
        sa.Column("distance_nm", sa.Double(), nullable=False),
        sa.CheckConstraint(
            "booked_t >= 0 AND booked_t + reposted_t <= quantity_t",
            name=op.f("ck_cargo_orders_booked_within_quantity"),
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("fk_cargo_orders_org_id")
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_cargo_orders_org_id_id"), "cargo_orders", ["org_id", "id"], unique=False
    )
    op.create_index(
        op.f("ix_cargo_orders_org_id_status"), "cargo_orders", ["org_id", "status"], unique=False
    )
    op.create_table(
        "documents",
        sa.Column("id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("org_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column(
            "entity_type",
            sa.Enum(
                "vessel",
                "voyage",
                "cargo_order",
                "booking",
                "organization",
                name="documententitytype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("entity_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("name", sa.String(length=200), nullable=False),
        sa.Column(
            "mime",
            sa.Enum(
                "application/pdf",
                "image/jpeg",
                "image/png",
                name="documentmime",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("storage_key", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("page_count", sa.Integer(), nullable=False),
        sa.Column(
            "preview_error",
            sa.Enum(
                "password_protected",
                "damaged",
                "too_complex",
                name="documentpreviewerror",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("upload_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=True),
        sa.Column("uploaded_by", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("uploaded_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_documents_org_id")),
        sa.ForeignKeyConstraint(
            ["uploaded_by"], ["users.id"], name=op.f("fk_documents_uploaded_by")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("org_id", "upload_id", name=op.f("uq_documents_org_id_upload_id")),
        sa.UniqueConstraint("storage_key", name=op.f("uq_documents_storage_key")),
    )
    op.create_index(op.f("ix_documents_entity_id"), "documents", ["entity_id"], unique=False)
    op.create_table(
        "invitations",
        sa.Column("id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("org_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("email", sa.String(length=254, collation="utf8mb4_bin"), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "admin", "manager", "operator", "viewer", name="role", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("code_digest", sa.String(length=64, collation="utf8mb4_bin"), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("fk_invitations_org_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("code_digest", name=op.f("uq_invitations_code_digest")),
        sa.UniqueConstraint("org_id", "email", name=op.f("uq_invitations_org_id_email")),
    )
    op.create_index(op.f("ix_invitations_email"), "invitations", ["email"], unique=False)
    op.create_index(op.f("ix_invitations_expires_at"), "invitations", ["expires_at"], unique=False)
    op.create_table(
        "memberships",
        sa.Column("id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("user_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("org_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "admin", "manager", "operator", "viewer", name="role", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum("active", "removed", name="membershipstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("fk_memberships_org_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_memberships_user_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("user_id", "org_id", name=op.f("uq_memberships_user_id_org_id")),
    )
    op.create_index(op.f("ix_memberships_org_id"), "memberships", ["org_id"], unique=False)
    op.create_table(
        "notification_preferences",
        sa.Column("user_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "booking",
                "payment",
                "enquiry",
                "voyage",
                "market",
                "document",
                "organization",
                name="notificationcategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("is_push_enabled", sa.Boolean(), nullable=False),
        sa.Column("is_email_enabled", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notification_preferences_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", "category"),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("user_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("org_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("kind", sa.String(length=64), nullable=False),
        sa.Column(
            "entity_type",
            sa.Enum(
                "organization",
                "vessel",
                "voyage",
                "cargo_order",
                "enquiry",
                "booking",
                "freight_statement",
                "transaction",
                "document",
                name="entitytype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("entity_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("subject_user_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=True),
        sa.Column("read", sa.Boolean(), nullable=False),
        sa.Column("is_silent", sa.Boolean(), nullable=False),
        sa.Column("at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_notifications_subject_user_id"), "notifications", ["subject_user_id"], unique=False
    )
    op.create_index(
        op.f("ix_notifications_user_id_org_id_id"),
        "notifications",
        ["user_id", "org_id", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_notifications_user_id_read_org_id"),
        "notifications",
        ["user_id", "read", "org_id"],
        unique=False,
    )
    op.create_table(
        "passkey_challenges",
        sa.Column("digest", sa.String(length=64, collation="utf8mb4_bin"), nullable=False),
        sa.Column("user_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=True),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_passkey_challenges_user_id")
        ),
        sa.PrimaryKeyConstraint("digest"),
    )
    op.create_index(
        op.f("ix_passkey_challenges_expires_at"), "passkey_challenges", ["expires_at"], unique=False
    )
    op.create_table(
        "passkeys",
        sa.Column("id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("user_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("credential_id", sa.LargeBinary(), nullable=False),
        sa.Column(
            "credential_digest", sa.String(length=64, collation="utf8mb4_bin"), nullable=False
        ),
        sa.Column("public_key", sa.LargeBinary(), nullable=False),
        sa.Column("sign_count", sa.BigInteger(), nullable=False),
        sa.Column("device_name", sa.String(length=120), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("last_used_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_passkeys_user_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("credential_digest", name=op.f("uq_passkeys_credential_digest")),
    )
    op.create_index(op.f("ix_passkeys_user_id"), "passkeys", ["user_id"], unique=False)
    op.create_table(
        "reviewers",
        sa.Column("user_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_reviewers_user_id")),
        sa.PrimaryKeyConstraint("user_id"),
    )
    op.create_table(
        "saved_searches",
        sa.Column("id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("user_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("org_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("name", sa.String(length=120), nullable=False),
        sa.Column(
            "tab",
            sa.Enum("vessels", "cargo", name="markettab", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("filters", sa.JSON(), nullable=False),
        sa.Column("load_port", sa.String(length=5), nullable=True),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("fk_saved_searches_org_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_saved_searches_user_id")),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_saved_searches_tab_load_port"),
        "saved_searches",
        ["tab", "load_port"],
        unique=False,
    )
    op.create_index(
        op.f("ix_saved_searches_user_id_org_id_id"),
        "saved_searches",
        ["user_id", "org_id", "id"],
        unique=False,
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("user_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("device_name", sa.String(length=120), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id")),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_user_sessions_expires_at"), "user_sessions", ["expires_at"], unique=False
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "verification_submissions",
        sa.Column("id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("org_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("legal_name", sa.String(length=120), nullable=False),
        sa.Column("registration_number", sa.String(length=40), nullable=False),
        sa.Column("submitted_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("decided_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("rejection_reason", sa.Text(), nullable=True),
        sa.Column("is_revoked", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("fk_verification_submissions_org_id")
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_verification_submissions_decided_at"),
        "verification_submissions",
        ["decided_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_verification_submissions_org_id"),
        "verification_submissions",
        ["org_id"],
        unique=False,
    )
    op.create_table(
        "vessels",
        sa.Column("id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("org_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("name", sa.String(length=120), nullable=False),
        sa.Column("imo", sa.String(length=7), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "bulk",
                "tanker",
                "container",
                "general",
                "tug_barge",
                name="vesseltype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("dwt", sa.Numeric(precision=12, scale=3), nullable=False),
        sa.Column("loa", sa.Numeric(precision=5, scale=2), nullable=True),
        sa.Column("beam", sa.Numeric(precision=5, scale=2), nullable=True),
        sa.Column("draft", sa.Numeric(precision=5, scale=2), nullable=True),
        sa.Column("built_year", sa.Integer(), nullable=True),
        sa.Column("flag", sa.String(length=2), nullable=True),
        sa.Column("listed", sa.Boolean(), nullable=False),
        sa.Column("archived_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_vessels_org_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("org_id", "imo", name=op.f("uq_vessels_org_id_imo")),
    )
    op.create_index(op.f("ix_vessels_org_id_name"), "vessels", ["org_id", "name"], unique=False)
    op.create_table(
        "wallets",
        sa.Column("id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("org_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column(
            "currency",
            sa.Enum(
                "USD",
                "EUR",
                "GBP",
                "SGD",
                "CNY",
                "IDR",
                name="currency",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("balance", sa.Numeric(precision=17, scale=2), nullable=False),
        sa.Column("held", sa.Numeric(precision=17, scale=2), nullable=False),
        sa.Column("reserved", sa.Numeric(precision=17, scale=2), nullable=False),
        sa.CheckConstraint(
            "balance >= 0 AND held >= 0 AND reserved >= 0", name=op.f("ck_wallets_not_negative")
        ),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_wallets_org_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("org_id", "currency", name=op.f("uq_wallets_org_id_currency")),
    )
    op.create_table(
        "availabilities",
        sa.Column("id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("vessel_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("from_date", sa.Date(), nullable=False),
        sa.Column("to_date", sa.Date(), nullable=False),
        sa.Column("open_port", sa.String(length=5), nullable=False),
        sa.ForeignKeyConstraint(
            ["vessel_id"], ["vessels.id"], name=op.f("fk_availabilities_vessel_id")
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_availabilities_vessel_id"), "availabilities", ["vessel_id"], unique=False
    )
    op.create_table(
        "cargo_order_parties",
        sa.Column("cargo_order_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("org_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.ForeignKeyConstraint(
            ["cargo_order_id"],
            ["cargo_orders.id"],
            name=op.f("fk_cargo_order_parties_cargo_order_id"),
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("fk_cargo_order_parties_org_id")
        ),
        sa.PrimaryKeyConstraint("cargo_order_id", "org_id"),
    )
    op.create_table(
        "deposits",
        sa.Column("id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("wallet_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("booking_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("booking_reference", sa.String(length=32), nullable=False),
        sa.Column("carrier_org_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("held_amount", sa.Numeric(precision=17, scale=2), nullable=False),
        sa.Column("is_held", sa.Boolean(), nullable=False),
        sa.Column("held_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.CheckConstraint("held_amount >= 0", name=op.f("ck_deposits_not_negative")),
        sa.ForeignKeyConstraint(["wallet_id"], ["wallets.id"], name=op.f("fk_deposits_wallet_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("booking_id", name=op.f("uq_deposits_booking_id")),
    )
    op.create_index(
        op.f("ix_deposits_wallet_id_is_held_id"),
        "deposits",
        ["wallet_id", "is_held", "id"],
        unique=False,
    )
    op.create_table(
        "document_readers",
        sa.Column("org_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("document_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.ForeignKeyConstraint(
            ["document_id"],
            ["documents.id"],
            name=op.f("fk_document_readers_document_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("org_id", "document_id"),
    )
    op.create_index(
        op.f("ix_document_readers_document_id"), "document_readers", ["document_id"], unique=False
    )
    op.create_table(
        "document_tags",
        sa.Column("document_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("name", sa.String(length=40), nullable=False),
        sa.ForeignKeyConstraint(
            ["document_id"],
            ["documents.id"],
            name=op.f("fk_document_tags_document_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("document_id", "position"),
    )
    op.create_table(
        "holds",
        sa.Column("id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("vessel_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("capacity_t", sa.Numeric(precision=12, scale=3), nullable=False),
        sa.ForeignKeyConstraint(["vessel_id"], ["vessels.id"], name=op.f("fk_holds_vessel_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("vessel_id", "number", name=op.f("uq_holds_vessel_id_number")),
    )
    op.create_table(
        "reviewer_sessions",
        sa.Column("id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("user_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["reviewers.user_id"],
            name=op.f("fk_reviewer_sessions_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "share_links",
        sa.Column("id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("document_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("token_digest", sa.String(length=64, collation="utf8mb4_bin"), nullable=False),
        sa.Column("label", sa.String(length=120), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("revoked", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["document_id"],
            ["documents.id"],
            name=op.f("fk_share_links_document_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("token_digest", name=op.f("uq_share_links_token_digest")),
    )
    op.create_index(
        op.f("ix_share_links_document_id"), "share_links", ["document_id"], unique=False
    )
    op.create_table(
        "transactions",
        sa.Column("id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("wallet_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("org_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column(
            "currency",
            sa.Enum(
                "USD",
                "EUR",
                "GBP",
                "SGD",
                "CNY",
                "IDR",
                name="currency",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "type",
            sa.Enum(
                "topup",
                "deposit_hold",
                "deposit_release",
                "payment",
                "withdrawal",
                "refund",
                name="transactiontype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "direction",
            sa.Enum(
                "incoming", "outgoing", name="transactiondirection", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("amount", sa.Numeric(precision=17, scale=2), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "succeeded",
                "failed",
                name="transactionstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("booking_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=True),
        sa.Column("booking_reference", sa.String(length=32), nullable=True),
        sa.Column(
            "counterparty_org_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=True
        ),
        sa.Column(
            "method",
            sa.Enum("card", "bank_transfer", name="paymentmethod", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("provider_ref", sa.String(length=128, collation="utf8mb4_bin"), nullable=True),
        sa.Column("checkout_url", sa.Text(), nullable=True),
        sa.Column("card_last_digits", sa.String(length=4), nullable=True),
        sa.Column("account_name", sa.String(length=120), nullable=True),
        sa.Column("account_number", sa.String(length=34), nullable=True),
        sa.Column("rejection_reason", sa.Text(), nullable=True),
        sa.Column("resolved_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(
            ["wallet_id"], ["wallets.id"], name=op.f("fk_transactions_wallet_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("provider_ref", name=op.f("uq_transactions_provider_ref")),
    )
    op.create_index(
        op.f("ix_transactions_booking_id"), "transactions", ["booking_id"], unique=False
    )
    op.create_index(
        op.f("ix_transactions_org_id_currency_id"),
        "transactions",
        ["org_id", "currency", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_transactions_org_id_currency_type_id"),
        "transactions",
        ["org_id", "currency", "type", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_transactions_org_id_id"), "transactions", ["org_id", "id"], unique=False
    )
    op.create_index(
        op.f("ix_transactions_status_method"), "transactions", ["status", "method"], unique=False
    )
    op.create_table(
        "vessel_parties",
        sa.Column("vessel_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("org_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("fk_vessel_parties_org_id")
        ),
        sa.ForeignKeyConstraint(
            ["vessel_id"], ["vessels.id"], name=op.f("fk_vessel_parties_vessel_id")
        ),
        sa.PrimaryKeyConstraint("vessel_id", "org_id"),
    )
    op.create_table(
        "voyages",
        sa.Column("id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("org_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("vessel_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("capacity_t", sa.Numeric(precision=12, scale=3), nullable=False),
        sa.Column("booked_t", sa.Numeric(precision=12, scale=3), nullable=False),
        sa.Column("rate_per_t", sa.Numeric(precision=17, scale=2), nullable=False),
        sa.Column(
            "currency",
            sa.Enum(
                "USD",
                "EUR",
                "GBP",
                "SGD",
                "CNY",
                "IDR",
                name="currency",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("deposit_pct", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column("laytime_terms", sa.JSON(none_as_null=True), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "published",
                "closed",
                "in_progress",
                "completed",
                "cancelled",
                name="voyagestatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("is_created_for_booking", sa.Boolean(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("sailed_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("completed_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("position_lat", sa.Double(), nullable=True),
        sa.Column("position_lon", sa.Double(), nullable=True),
        sa.Column("position_speed_kn", sa.Double(), nullable=True),
        sa.Column("position_course_deg", sa.Double(), nullable=True),
        sa.Column("position_reported_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column(
            "position_source",
            sa.Enum("device", "manual", name="positionsource", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("eta_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("remaining_nm", sa.Double(), nullable=True),
        sa.Column("load_port", sa.String(length=5), nullable=False),
        sa.Column("load_terminal", sa.String(length=120), nullable=True),
        sa.Column("discharge_port", sa.String(length=5), nullable=False),
        sa.Column("discharge_terminal", sa.String(length=120), nullable=True),
        sa.Column("laycan_start", sa.Date(), nullable=False),
        sa.Column("laycan_end", sa.Date(), nullable=False),
        sa.Column("distance_nm", sa.Double(), nullable=False),
        sa.CheckConstraint(
            "booked_t BETWEEN 0 AND capacity_t", name=op.f("ck_voyages_booked_within_capacity")
        ),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_voyages_org_id")),
        sa.ForeignKeyConstraint(["vessel_id"], ["vessels.id"], name=op.f("fk_voyages_vessel_id")),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_voyages_org_id_status"), "voyages", ["org_id", "status"], unique=False)
    op.create_index(op.f("ix_voyages_vessel_id"), "voyages", ["vessel_id"], unique=False)
    op.create_table(
        "bookings",
        sa.Column("id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("reference", sa.String(length=20), nullable=False),
        sa.Column("voyage_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("cargo_order_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("shipper_org_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("carrier_org_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "requested",
                "confirmed",
                "rejected",
                "deposit_paid",
                "active",
                "completed",
                "cancelled",
                name="bookingstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("vessel_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("load_port", sa.String(length=5), nullable=False),
        sa.Column("discharge_port", sa.String(length=5), nullable=False),
        sa.Column("laycan_start", sa.Date(), nullable=False),
        sa.Column("laycan_end", sa.Date(), nullable=False),
        sa.Column("quantity_t", sa.Numeric(precision=12, scale=3), nullable=False),
        sa.Column("rate", sa.Numeric(precision=17, scale=2), nullable=False),
        sa.Column(
            "currency",
            sa.Enum(
                "USD",
                "EUR",
                "GBP",
                "SGD",
                "CNY",
                "IDR",
                name="currency",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("deposit_pct", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column("deposit_amount", sa.Numeric(precision=17, scale=2), nullable=False),
        sa.Column("laytime_terms", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("other_terms", sa.Text(), nullable=True),
        sa.Column("requested_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("confirmed_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("deposit_due_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("deposit_reminder_sent_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("deposit_paid_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column(
            "cancellation_proposed_by",
            sa.Enum("shipper", "carrier", name="bookingrole", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column(
            "end_reason",
            sa.Enum(
                "rejected_by_carrier",
                "voyage_sailed",
                "cancelled_by_shipper",
                "cancelled_by_carrier",
                "cancelled_by_agreement",
                "deposit_timeout",
                "unpaid_at_completion",
                "voyage_cancelled",
                "cargo_order_cancelled",
                name="bookingendreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("remark", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["cargo_order_id"], ["cargo_orders.id"], name=op.f("fk_bookings_cargo_order_id")
        ),
        sa.ForeignKeyConstraint(
            ["carrier_org_id"], ["organizations.id"], name=op.f("fk_bookings_carrier_org_id")
        ),
        sa.ForeignKeyConstraint(
            ["shipper_org_id"], ["organizations.id"], name=op.f("fk_bookings_shipper_org_id")
        ),
        sa.ForeignKeyConstraint(["vessel_id"], ["vessels.id"], name=op.f("fk_bookings_vessel_id")),
        sa.ForeignKeyConstraint(["voyage_id"], ["voyages.id"], name=op.f("fk_bookings_voyage_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("reference", name=op.f("uq_bookings_reference")),
    )
    op.create_index(
        op.f("ix_bookings_cargo_order_id"), "bookings", ["cargo_order_id"], unique=False
    )
    op.create_index(
        op.f("ix_bookings_status_deposit_due_at"),
        "bookings",
        ["status", "deposit_due_at"],
        unique=False,
    )
    op.create_index(op.f("ix_bookings_voyage_id"), "bookings", ["voyage_id"], unique=False)
    op.create_table(
        "ifs_plans",
        sa.Column("id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("voyage_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("legs", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("avoid_suez", sa.Boolean(), nullable=False),
        sa.Column("avoid_panama", sa.Boolean(), nullable=False),
        sa.Column("speed_kn", sa.Double(), nullable=False),
        sa.Column("fuel_t_per_day", sa.Numeric(precision=12, scale=3), nullable=True),
        sa.Column(
            "fuel_type",
            sa.Enum(
                "heavy_fuel_oil",
                "light_fuel_oil",
                "gas_oil",
                "lng",
                name="fueltype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("bunker_on_board_t", sa.Numeric(precision=12, scale=3), nullable=True),
        sa.Column("bunker_price_per_t", sa.Numeric(precision=17, scale=2), nullable=True),
        sa.Column(
            "currency",
            sa.Enum(
                "USD",
                "EUR",
                "GBP",
                "SGD",
                "CNY",
                "IDR",
                name="currency",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["voyage_id"], ["voyages.id"], name=op.f("fk_ifs_plans_voyage_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("voyage_id", name=op.f("uq_ifs_plans_voyage_id")),
    )
    op.create_table(
        "ledger_entries",
        sa.Column("id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("posting_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("transaction_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("wallet_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column(
            "account",
            sa.Enum(
                "balance",
                "held",
                "reserved",
                "external",
                name="account",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("amount", sa.Numeric(precision=17, scale=2), nullable=False),
        sa.Column("at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["transaction_id"], ["transactions.id"], name=op.f("fk_ledger_entries_transaction_id")
        ),
        sa.ForeignKeyConstraint(
            ["wallet_id"], ["wallets.id"], name=op.f("fk_ledger_entries_wallet_id")
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_ledger_entries_wallet_id_id"), "ledger_entries", ["wallet_id", "id"], unique=False
    )
    op.create_table(
        "position_reports",
        sa.Column("id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("speed_kn", sa.Double(), nullable=True),
        sa.Column("course_deg", sa.Double(), nullable=True),
        sa.Column("reported_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column(
            "source",
            sa.Enum("device", "manual", name="positionsource", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("reporter_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("is_flagged", sa.Boolean(), nullable=False),
        sa.Column("is_track_point", sa.Boolean(), nullable=False),
        sa.Column("voyage_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("received_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["voyage_id"], ["voyages.id"], name=op.f("fk_position_reports_voyage_id")
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_position_reports_reporter_id"), "position_reports", ["reporter_id"], unique=False
    )
    op.create_index(
        op.f("ix_position_reports_voyage_id_is_track_point_reported_at"),
        "position_reports",
        ["voyage_id", "is_track_point", "reported_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_position_reports_voyage_id_reported_at"),
        "position_reports",
        ["voyage_id", "reported_at"],
        unique=False,
    )
    op.create_table(
        "reporting_devices",
        sa.Column("voyage_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("user_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("device_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_reporting_devices_user_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["voyage_id"], ["voyages.id"], name=op.f("fk_reporting_devices_voyage_id")
        ),
        sa.PrimaryKeyConstraint("voyage_id"),
    )
    op.create_index(
        op.f("ix_reporting_devices_user_id"), "reporting_devices", ["user_id"], unique=False
    )
    op.create_table(
        "sof_entries",
        sa.Column("id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column(
            "port_call",
            sa.Enum("load", "discharge", name="portcall", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "type",
            sa.Enum(
                "arrived",
                "nor_tendered",
                "berthed",
                "loading_start",
                "loading_end",
                "discharge_start",
                "discharge_end",
                "stoppage_start",
                "stoppage_end",
                "sailed",
                "other",
                name="sofeventtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("remark", sa.Text(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "weather",
                "shifting",
                "strike",
                "vessel_breakdown",
                "idle",
                name="stoppagereason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("start_entry_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=True),
        sa.Column("author_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("signed_off", sa.Boolean(), nullable=False),
        sa.Column("is_correction", sa.Boolean(), nullable=False),
        sa.Column("original_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("replaces_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=True),
        sa.Column("is_replaced", sa.Boolean(), nullable=False),
        sa.Column("is_void", sa.Boolean(), nullable=False),
        sa.Column("voyage_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("received_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["voyage_id"], ["voyages.id"], name=op.f("fk_sof_entries_voyage_id")
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_sof_entries_author_id"), "sof_entries", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_sof_entries_original_id"), "sof_entries", ["original_id"], unique=False
    )
    op.create_index(
        op.f("ix_sof_entries_voyage_id_at"), "sof_entries", ["voyage_id", "at"], unique=False
    )
    op.create_table(
        "sof_sign_offs",
        sa.Column("id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("voyage_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column(
            "port_call",
            sa.Enum("load", "discharge", name="portcall", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("signer_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("signed_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("signature", sa.JSON(), nullable=False),
        sa.ForeignKeyConstraint(
            ["voyage_id"], ["voyages.id"], name=op.f("fk_sof_sign_offs_voyage_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "voyage_id", "port_call", name=op.f("uq_sof_sign_offs_voyage_id_port_call")
        ),
    )
    op.create_index(
        op.f("ix_sof_sign_offs_signer_id"), "sof_sign_offs", ["signer_id"], unique=False
    )
    op.create_table(
        "tracking_links",
        sa.Column("id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("voyage_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("token_digest", sa.String(length=64, collation="utf8mb4_bin"), nullable=False),
        sa.Column("label", sa.String(length=120), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["voyage_id"], ["voyages.id"], name=op.f("fk_tracking_links_voyage_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("token_digest", name=op.f("uq_tracking_links_token_digest")),
    )
    op.create_index(
        op.f("ix_tracking_links_voyage_id"), "tracking_links", ["voyage_id"], unique=False
    )
    op.create_table(
        "voyage_parties",
        sa.Column("voyage_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("org_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("is_following", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("fk_voyage_parties_org_id")
        ),
        sa.ForeignKeyConstraint(
            ["voyage_id"], ["voyages.id"], name=op.f("fk_voyage_parties_voyage_id")
        ),
        sa.PrimaryKeyConstraint("voyage_id", "org_id"),
    )
    op.create_index(
        op.f("ix_voyage_parties_org_id_is_following_voyage_id"),
        "voyage_parties",
        ["org_id", "is_following", "voyage_id"],
        unique=False,
    )
    op.create_table(
        "booking_parties",
        sa.Column("org_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("booking_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column(
            "status_group",
            sa.Enum("open", "active", "past", name="bookinggroup", native_enum=False, length=32),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_booking_parties_booking_id")
        ),
        sa.PrimaryKeyConstraint("org_id", "booking_id"),
    )
    op.create_index(
        op.f("ix_booking_parties_booking_id"), "booking_parties", ["booking_id"], unique=False
    )
    op.create_index(
        op.f("ix_booking_parties_org_id_status_group_booking_id"),
        "booking_parties",
        ["org_id", "status_group", "booking_id"],
        unique=False,
    )
    op.create_table(
        "document_shares",
        sa.Column("document_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("booking_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_document_shares_booking_id")
        ),
        sa.ForeignKeyConstraint(
            ["document_id"],
            ["documents.id"],
            name=op.f("fk_document_shares_document_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("document_id", "booking_id"),
    )
    op.create_index(
        op.f("ix_document_shares_booking_id"), "document_shares", ["booking_id"], unique=False
    )
    op.create_table(
        "enquiries",
        sa.Column("id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("from_org_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("shipper_org_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("carrier_org_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("vessel_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("voyage_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=True),
        sa.Column("cargo_order_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "quoted",
                "declined",
                "closed",
                name="enquirystatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("latest_quote_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=True),
        sa.Column("booking_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=True),
        sa.Column("message_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_enquiries_booking_id")
        ),
        sa.ForeignKeyConstraint(
            ["cargo_order_id"], ["cargo_orders.id"], name=op.f("fk_enquiries_cargo_order_id")
        ),
        sa.ForeignKeyConstraint(
            ["carrier_org_id"], ["organizations.id"], name=op.f("fk_enquiries_carrier_org_id")
        ),
        sa.ForeignKeyConstraint(
            ["shipper_org_id"], ["organizations.id"], name=op.f("fk_enquiries_shipper_org_id")
        ),
        sa.ForeignKeyConstraint(["vessel_id"], ["vessels.id"], name=op.f("fk_enquiries_vessel_id")),
        sa.ForeignKeyConstraint(["voyage_id"], ["voyages.id"], name=op.f("fk_enquiries_voyage_id")),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_enquiries_shipper_org_id_carrier_org_id"),
        "enquiries",
        ["shipper_org_id", "carrier_org_id"],
        unique=False,
    )
    op.create_table(
        "freight_statements",
        sa.Column("id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("booking_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("shipper_org_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("carrier_org_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "issued",
                "accepted",
                "disputed",
                "referred",
                "paid",
                name="statementstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("awaited_org_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=True),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("issued_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("paid_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("is_paid_outside", sa.Boolean(), nullable=False),
        sa.Column("loaded_t", sa.Numeric(precision=12, scale=3), nullable=False),
        sa.Column(
            "tonnes_source",
            sa.Enum(
                "tally",
                "booking",
                "carrier",
                name="statementtonnessource",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("freight_amount", sa.Numeric(precision=17, scale=2), nullable=False),
        sa.Column("demurrage_amount", sa.Numeric(precision=17, scale=2), nullable=False),
        sa.Column("despatch_amount", sa.Numeric(precision=17, scale=2), nullable=False),
        sa.Column(
            "laytime_source",
            sa.Enum(
                "sof",
                "incomplete_sof",
                "no_terms",
                "carrier",
                name="statementlaytimesource",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("deposit_amount", sa.Numeric(precision=17, scale=2), nullable=False),
        sa.Column("deposit_refunded_amount", sa.Numeric(precision=17, scale=2), nullable=False),
        sa.Column("deposit_released_amount", sa.Numeric(precision=17, scale=2), nullable=False),
        sa.Column("deposit_release_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_freight_statements_booking_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("booking_id", name=op.f("uq_freight_statements_booking_id")),
    )
    op.create_index(
        op.f("ix_freight_statements_awaited_org_id_id"),
        "freight_statements",
        ["awaited_org_id", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_freight_statements_deposit_release_at"),
        "freight_statements",
        ["deposit_release_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_freight_statements_status_id"),
        "freight_statements",
        ["status", "id"],
        unique=False,
    )
    op.create_table(
        "laytime_states",
        sa.Column("booking_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("loaded_t", sa.Numeric(precision=12, scale=3), nullable=True),
        sa.Column("demurrage_notified_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_laytime_states_booking_id")
        ),
        sa.PrimaryKeyConstraint("booking_id"),
    )
    op.create_table(
        "stowage_lines",
        sa.Column("id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("voyage_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("hold_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("booking_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("tonnes", sa.Numeric(precision=12, scale=3), nullable=False),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_stowage_lines_booking_id")
        ),
        sa.ForeignKeyConstraint(["hold_id"], ["holds.id"], name=op.f("fk_stowage_lines_hold_id")),
        sa.ForeignKeyConstraint(
            ["voyage_id"], ["voyages.id"], name=op.f("fk_stowage_lines_voyage_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "voyage_id",
            "hold_id",
            "booking_id",
            name=op.f("uq_stowage_lines_voyage_id_hold_id_booking_id"),
        ),
    )
    op.create_index(
        op.f("ix_stowage_lines_booking_id"), "stowage_lines", ["booking_id"], unique=False
    )
    op.create_index(op.f("ix_stowage_lines_hold_id"), "stowage_lines", ["hold_id"], unique=False)
    op.create_table(
        "tally_alerts",
        sa.Column("booking_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "discrepancy",
                "cancelled_booking",
                name="tallyalertkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_tally_alerts_booking_id")
        ),
        sa.PrimaryKeyConstraint("booking_id", "kind"),
    )
    op.create_table(
        "tally_entries",
        sa.Column("id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("hold_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("booking_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column(
            "direction",
            sa.Enum("load", "discharge", name="tallydirection", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("tonnes", sa.Numeric(precision=12, scale=3), nullable=False),
        sa.Column("pieces", sa.Integer(), nullable=True),
        sa.Column("at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("clerk_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("original_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("replaces_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=True),
        sa.Column("is_replaced", sa.Boolean(), nullable=False),
        sa.Column("is_void", sa.Boolean(), nullable=False),
        sa.Column("voyage_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("received_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_tally_entries_booking_id")
        ),
        sa.ForeignKeyConstraint(["hold_id"], ["holds.id"], name=op.f("fk_tally_entries_hold_id")),
        sa.ForeignKeyConstraint(
            ["voyage_id"], ["voyages.id"], name=op.f("fk_tally_entries_voyage_id")
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_tally_entries_clerk_id"), "tally_entries", ["clerk_id"], unique=False)
    op.create_index(
        op.f("ix_tally_entries_original_id"), "tally_entries", ["original_id"], unique=False
    )
    op.create_index(
        op.f("ix_tally_entries_voyage_id_at"), "tally_entries", ["voyage_id", "at"], unique=False
    )
    op.create_index(
        op.f("ix_tally_entries_voyage_id_received_at"),
        "tally_entries",
        ["voyage_id", "received_at"],
        unique=False,
    )
    op.create_table(
        "enquiry_parties",
        sa.Column("enquiry_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("org_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("counterparty_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column(
            "box",
            sa.Enum("inbox", "sent", name="enquirybox", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("last_message_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("answer_due_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(
            ["enquiry_id"], ["enquiries.id"], name=op.f("fk_enquiry_parties_enquiry_id")
        ),
        sa.PrimaryKeyConstraint("enquiry_id", "org_id"),
    )
    op.create_index(
        op.f("ix_enquiry_parties_org_id_answer_due_at"),
        "enquiry_parties",
        ["org_id", "answer_due_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_enquiry_parties_org_id_box_last_message_id"),
        "enquiry_parties",
        ["org_id", "box", "last_message_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_enquiry_parties_org_id_counterparty_id"),
        "enquiry_parties",
        ["org_id", "counterparty_id"],
        unique=False,
    )
    op.create_table(
        "enquiry_unread_counts",
        sa.Column("user_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("org_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("enquiry_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("unread_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["enquiry_id"], ["enquiries.id"], name=op.f("fk_enquiry_unread_counts_enquiry_id")
        ),
        sa.PrimaryKeyConstraint("user_id", "org_id", "enquiry_id"),
    )
    op.create_table(
        "freight_statement_events",
        sa.Column("id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("statement_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "issued",
                "reissued",
                "disputed",
                "referred",
                "decided",
                "accepted",
                "paid",
                "paid_outside",
                "deposit_refunded",
                "deposit_released",
                name="statementeventkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "role",
            sa.Enum("shipper", "carrier", name="bookingrole", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("loaded_t", sa.Numeric(precision=12, scale=3), nullable=False),
        sa.Column("demurrage_amount", sa.Numeric(precision=17, scale=2), nullable=False),
        sa.Column("despatch_amount", sa.Numeric(precision=17, scale=2), nullable=False),
        sa.Column("amount", sa.Numeric(precision=17, scale=2), nullable=True),
        sa.Column("remark", sa.Text(), nullable=True),
        sa.Column("at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["statement_id"],
            ["freight_statements.id"],
            name=op.f("fk_freight_statement_events_statement_id"),
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_freight_statement_events_statement_id_id"),
        "freight_statement_events",
        ["statement_id", "id"],
        unique=False,
    )
    op.create_table(
        "quotes",
        sa.Column("id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("enquiry_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("org_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("rate", sa.Numeric(precision=17, scale=2), nullable=False),
        sa.Column("previous_rate", sa.Numeric(precision=17, scale=2), nullable=True),
        sa.Column(
            "currency",
            sa.Enum(
                "USD",
                "EUR",
                "GBP",
                "SGD",
                "CNY",
                "IDR",
                name="currency",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("quantity_t", sa.Numeric(precision=12, scale=3), nullable=False),
        sa.Column("deposit_pct", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column("terms", sa.Text(), nullable=True),
        sa.Column("laytime_terms", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("shipment_snapshot", sa.JSON(), nullable=False),
        sa.ForeignKeyConstraint(
            ["enquiry_id"], ["enquiries.id"], name=op.f("fk_quotes_enquiry_id")
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_quotes_enquiry_id"), "quotes", ["enquiry_id"], unique=False)
    op.create_table(
        "enquiry_messages",
        sa.Column("id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("enquiry_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "text",
                "quote",
                "cargo_added",
                "accepted",
                "declined",
                "closed",
                name="enquirymessagekind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("org_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("author_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("quote_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=True),
        sa.Column("sent_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["enquiry_id"], ["enquiries.id"], name=op.f("fk_enquiry_messages_enquiry_id")
        ),
        sa.ForeignKeyConstraint(
            ["quote_id"], ["quotes.id"], name=op.f("fk_enquiry_messages_quote_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "enquiry_id", "number", name=op.f("uq_enquiry_messages_enquiry_id_number")
        ),
    )
    op.create_index(
        op.f("ix_enquiry_messages_author_id"), "enquiry_messages", ["author_id"], unique=False
    )
