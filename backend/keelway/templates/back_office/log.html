{% extends "back_office/layout.html" %}
{% import "back_office/macros.html" as ui %}
{% set section = "log" %}
{% block title %}Decision log{% endblock %}
{% block page %}
{{ ui.render_heading("Decision log", "Who decided what. Newest first.") }}
{% call(decision) ui.render_paged_list(decisions, next_cursor, "No decisions yet", "Every decision in the back office is recorded here.") %}
<li class="item">
  <span>
    <strong>{{ decision.kind | format_enum | replace("Top up", "Top-up") }}</strong>
    <span class="muted">{{ [
      decision.organization.name,
      decision.reference,
      decision.currency and decision.amount | format_money(decision.currency) ~ (" returned" if decision.kind == "deposit_decided" else ""),
      decision.appointee and decision.appointee.email,
    ] | select | join(" · ") }}</span>
  </span>
  <span>{{ decision.reviewer.email }}<span class="muted">{{ decision.at | format_instant }}</span></span>
  {% if decision.reason %}<blockquote>{{ decision.reason }}</blockquote>{% endif %}
</li>
{% endcall %}
{% endblock %}
