{% extends "base.html" %}
{% block title %}{{ labels.title }}{% endblock %}
{% block head %}<link rel="stylesheet" href="{{ url_for('static', filename='open_app.css') }}">{% endblock %}
{% block content %}
<section class="empty-state">
  <h1>{{ labels.title }}</h1>
  <p class="muted">{{ labels.message }}</p>
  <a class="open-app" href="{{ deep_link }}">{{ labels.open }}</a>
</section>
{% endblock %}
