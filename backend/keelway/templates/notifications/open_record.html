{% extends "base.html" %}
{% from "macros.html" import render_icon_tile %}
{% block title %}{{ labels.title }}{% endblock %}
{% block content %}
<section class="empty-state">
  {{ render_icon_tile("phone") }}
  <h1>{{ labels.title }}</h1>
  <p class="muted">{{ labels.message }}</p>
  <a class="button" href="{{ deep_link }}">{{ labels.open }}</a>
</section>
{% endblock %}
