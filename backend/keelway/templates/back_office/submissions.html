{% extends "back_office/layout.html" %}
{% import "back_office/macros.html" as ui %}
{% set section = "verification" %}
{% set is_queue = search_text is none %}
{% block title %}Verification{% endblock %}
{% block page %}
{{ ui.render_heading("Verification", "Check each company against its documents. Oldest first." if is_queue else "Find an organization to see its documents or revoke its verification.") }}
<nav class="segments" aria-label="Verification status">
  <a href="{{ url_for('.list_pending') }}" {% if is_queue %}aria-current="page"{% endif %}>Waiting</a>
  <a href="{{ url_for('.list_verified') }}" {% if not is_queue %}aria-current="page"{% endif %}>Verified</a>
</nav>
{% if not is_queue %}
<form class="search" role="search">
  <div class="field">
    <label for="search">Name or registration number</label>
    <input id="search" type="search" name="search" value="{{ search_text }}">
  </div>
  <button class="button secondary">Search</button>
</form>
{% endif %}
{% call(submission) ui.render_paged_list(
  submissions,
  next_cursor,
  "Nothing to review" if is_queue else "No verified organization found",
  "New submissions appear here." if is_queue else "Try a shorter part of the name.",
  search=search_text,
) %}
{{ ui.render_queue_item(
  url_for(".show_submission", submission_id=submission.id),
  submission.organization.name,
  submission.organization.type | format_enum ~ " · " ~ submission.organization.country | format_country,
  submission.registration_number,
  (submission.decided_at or submission.submitted_at) | format_instant,
) }}
{% endcall %}
{% endblock %}
