{% extends "base.html" %}
{% from "macros.html" import render_icon_tile %}
{% block title %}{{ title }}{% endblock %}
{% block content %}
<section class="empty-state">
  {{ render_icon_tile("alert") }}
  <h1>{{ title }}</h1>
  <p class="muted">{{ message }}</p>
</section>
{% endblock %}
