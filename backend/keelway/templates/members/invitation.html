{% extends "base.html" %}
{% from "macros.html" import render_icon_tile %}
{% block title %}{{ labels.title }}{% endblock %}
{% block content %}
<section class="empty-state">
  {{ render_icon_tile("invitation") }}
  <h1>{{ labels.title }}</h1>
  {% if code %}
  <p class="muted">{{ labels.message }}</p>
  <a class="button" href="keelway://join?inviteCode={{ code }}">{{ labels.open }}</a>
  <p class="muted">{{ labels.fallback }}</p>
  <p class="figure invite-code">{{ code }}</p>
  {% else %}
  <p class="muted">{{ labels.invalid }}</p>
  {% endif %}
</section>
{% endblock %}
