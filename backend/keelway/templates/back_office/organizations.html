{% extends "back_office/layout.html" %}
{% import "back_office/macros.html" as ui %}
{% set section = "organizations" %}
{% block title %}Organizations without an admin{% endblock %}
{% block page %}
{{ ui.render_heading("Organizations without an admin", "Their last admin asked for deletion and named no successor.") }}
{% call(row) ui.render_paged_list(rows, next_cursor, "No organization needs an admin", "One appears here if it has members, funds or open bookings but no admin.") %}
{% set organization = row.Organization %}
{{ ui.render_queue_item(
  url_for(".appoint_admin", org_id=organization.id),
  organization.name,
  organization.type | format_enum ~ " · " ~ organization.country | format_country,
  "No admin" if row.has_members else "No members",
  "Appoint a member" if row.has_members else "Funds or bookings to wind up",
) }}
{% endcall %}
{% endblock %}
