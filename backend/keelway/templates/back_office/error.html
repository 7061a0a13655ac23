{% extends "back_office/layout.html" %}
{% from "macros.html" import render_icon_tile %}
{% block title %}{{ title }}{% endblock %}
{% block page %}
<div class="empty-state">
  {{ render_icon_tile("alert") }}
  <h1>{{ title }}</h1>
  <p class="muted">{{ message }}</p>
  <a class="button secondary" href="{{ sections.overview[1] }}">{{ "Back to the overview" if g.reviewer else "Back to sign-in" }}</a>
</div>
{% endblock %}
