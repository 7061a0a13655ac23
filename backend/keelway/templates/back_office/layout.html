{% extends "base.html" %}
{% set language = "en" %}
{% set sections = {
  "overview": ("Overview", url_for("back_office.overview.show_overview")),
  "verification": ("Verification", url_for("back_office.verification.list_pending")),
  "withdrawals": ("Withdrawals", url_for("back_office.transfers.list_transfers", section="withdrawals")),
  "top-ups": ("Top-ups", url_for("back_office.transfers.list_transfers", section="top-ups")),
  "deposits": ("Deposits", url_for("back_office.deposits.list_disputes")),
  "organizations": ("Organizations", url_for("back_office.organizations.list_organizations")),
  "log": ("Log", url_for("back_office.overview.list_decisions")),
} %}
{% block head %}<link rel="stylesheet" href="{{ url_for('static', filename='back-office.css') }}">{% endblock %}
{% block header %}
{% if g.reviewer %}
<form class="row" method="post" action="{{ url_for('back_office.sign_in.sign_out') }}">
  <input type="hidden" name="csrf_token" value="{{ csrf_token() }}">
  <span class="muted reviewer">{{ g.reviewer.email }}</span>
  <button class="button secondary">Sign out</button>
</form>
<nav class="tabs" aria-label="Back office">
  {% for key, (label, url) in sections.items() %}
  <a href="{{ url }}" {% if key == section %}aria-current="page"{% endif %}>{{ label }}</a>
  {% endfor %}
</nav>
{% endif %}
{% endblock %}
{% block content %}
{% for message in get_flashed_messages() %}<p class="notice success" role="status">{{ message }}</p>{% endfor %}
{% block page %}{% endblock %}
{% endblock %}
