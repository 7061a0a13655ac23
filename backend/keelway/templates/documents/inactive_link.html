{% extends "base.html" %}
{% block title %}{{ title }}{% endblock %}
{% block content %}
<section class="empty-state">
  <h1>{{ title }}</h1>
  <p class="muted">{{ message }}</p>
</section>
{% endblock %}
