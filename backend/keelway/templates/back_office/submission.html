{% extends "back_office/layout.html" %}
{% import "back_office/macros.html" as ui %}
{% from "macros.html" import render_document_page %}
{% set section = "verification" %}
{% set organization = submission.organization %}
{% set max_page_count = 12 %}
{% macro render_status(submission) %}
{% if not submission.decided_at %}<span class="pill warning">Waiting</span>
{% elif submission.rejection_reason %}<span class="pill error">{{ "Revoked" if submission.is_revoked else "Rejected" }}</span>
{% else %}<span class="pill success">Verified</span>{% endif %}
{% endmacro %}
{% block title %}{{ organization.name }}{% endblock %}
{% block head %}{{ super() }}<script src="{{ url_for('static', filename='document-pages.js') }}"></script>{% endblock %}
{% block page %}
{{ ui.render_heading(organization.name, organization.type | format_enum ~ " · " ~ organization.country | format_country) }}
<div class="detail">
  <div class="stack">
    <section class="card card-body">
      <div class="row"><h2>Company details</h2>{{ render_status(submission) }}</div>
      {{ ui.render_facts({
        "Legal name": submission.legal_name,
        "Registration number": submission.registration_number,
        "Submitted": submission.submitted_at | format_instant,
        "Decided": submission.decided_at and submission.decided_at | format_instant,
      }) }}
    </section>
    {% for document in documents %}
    <section class="card card-body">
      <div class="row">
        <div>
          <h2>{{ document.name }}</h2>
          <p class="muted">{{ document.mime.name }} · {{ document.size_bytes | filesizeformat }} · added {{ document.uploaded_at | format_instant }}</p>
          {% if document.uploaded_at > submission.submitted_at %}<span class="pill warning">Added after this submission</span>{% endif %}
        </div>
        <a class="button secondary" href="{{ url_for('.download_document', document_id=document.id) }}" aria-label="Download {{ document.name }}">Download</a>
      </div>
      {% if document.preview_error %}
      <p class="notice">{{ preview_error_messages[document.preview_error].render(language) }}</p>
      {% else %}
      <div class="previews">
        {% for page_number in range(1, [document.page_count, max_page_count] | min + 1) %}
        {{ render_document_page(
          url_for(".show_document_page", document_id=document.id, page_number=page_number),
          document.name ~ ", page " ~ page_number,
          "Page " ~ page_number ~ " couldn’t be shown. Download the file to read it.",
          show_caption=false,
        ) }}
        {% endfor %}
      </div>
      {% endif %}
      {% if document.page_count > max_page_count %}
      <p class="notice">These are the first {{ max_page_count }} of {{ document.page_count }} pages. Download the file to read the rest.</p>
      {% endif %}
    </section>
    {% else %}
    <p class="notice">This organization has no company documents on file.</p>
    {% endfor %}
    {% if other_submissions %}
    <section class="card card-body">
      <h2>Other submissions</h2>
      {% for other in other_submissions %}
      <div class="event">
        <div class="row"><strong>{{ other.legal_name }} · {{ other.registration_number }}</strong>{{ render_status(other) }}</div>
        <p class="muted">{{ other.submitted_at | format_instant }}</p>
        {% if other.rejection_reason %}<blockquote>{{ other.rejection_reason }}</blockquote>{% endif %}
      </div>
      {% endfor %}
    </section>
    {% endif %}
  </div>
  {% call ui.render_decision_panel(has_conflict) %}
  {% if not submission.decided_at %}
  {% call ui.render_form(url_for(".approve_submission", submission_id=submission.id)) %}
  <p class="muted">Approve if the legal name, number and country match the documents.</p>
  <button class="button">Approve</button>
  {% endcall %}
  <hr>
  {{ ui.render_reason_form(form, url_for(".reject_submission", submission_id=submission.id), "Reason for rejecting", "Reject", "Their admins see this. Say what to correct.") }}
  {% elif submission.rejection_reason %}
  <blockquote>{{ submission.rejection_reason }}</blockquote>
  {% else %}
  <p class="muted">Revoking takes this organization’s listings off the Market and stops it from confirming bookings.</p>
  {{ ui.render_reason_form(form, url_for(".revoke_submission", submission_id=submission.id), "Reason for revoking", "Revoke verification", "Their admins see this.") }}
  {% endif %}
  {% endcall %}
</div>
{% endblock %}
