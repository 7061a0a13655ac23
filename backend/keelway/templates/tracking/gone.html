{% extends "base.html" %}
{% block title %}{{ labels.gone_title }}{% endblock %}
{% block content %}
<section class="empty-state">
  <h1>{{ labels.gone_title }}</h1>
  <p class="muted">{{ labels.gone_message }}</p>
</section>
{% endblock %}
