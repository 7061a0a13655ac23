{% extends "back_office/layout.html" %}
{% import "back_office/macros.html" as ui %}
{% set section = "overview" %}
{% set descriptions = {
  "verification": "Companies waiting for a review",
  "withdrawals": "Payouts to send from the bank",
  "top-ups": "Bank transfers to match",
  "deposits": "Disputes referred to Keelway",
  "organizations": "Left without an admin",
} %}
{% block title %}Back office{% endblock %}
{% block page %}
{% set total_count = counts.values() | sum %}
{{ ui.render_heading("Back office", "{:,} waiting for a decision".format(total_count) if total_count else "Nothing is waiting for a decision") }}
<div class="tiles">
  {% for key, count in counts.items() %}
  <a class="card card-body tile" href="{{ sections[key][1] }}">
    <span class="label">{{ sections[key][0] }}</span>
    <span class="count {{ 'waiting' if count }}">{{ count }}</span>
    <span class="muted">{{ descriptions[key] }}</span>
  </a>
  {% endfor %}
</div>
{% endblock %}
