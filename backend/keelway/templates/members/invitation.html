{% extends "base.html" %}
{% block title %}{{ labels.title }}{% endblock %}
{% block head %}<link rel="stylesheet" href="{{ url_for('static', filename='open_app.css') }}">{% endblock %}
{% block content %}
<section class="empty-state">
  <h1>{{ labels.title }}</h1>
  {% if code %}
  <p class="muted">{{ labels.message }}</p>
  <a class="open-app" href="keelway://join?inviteCode={{ code }}">{{ labels.open }}</a>
  <p class="muted">{{ labels.fallback }}</p>
  <p class="figure invite-code">{{ code }}</p>
  {% else %}
  <p class="muted">{{ labels.invalid }}</p>
  {% endif %}
</section>
{% endblock %}
