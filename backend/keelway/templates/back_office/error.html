{% extends "back_office/layout.html" %}
{% block title %}{{ title }}{% endblock %}
{% block page %}
<div class="empty-state">
  <h1>{{ title }}</h1>
  <p class="muted">{{ message }}</p>
  <a class="button secondary" href="{{ sections.overview[1] }}">{{ "Back to the overview" if g.reviewer else "Back to sign-in" }}</a>
</div>
{% endblock %}
