{% extends "base.html" %}
{% block title %}{{ name }}{% endblock %}
{% block head %}<link rel="stylesheet" href="{{ url_for('static', filename='documents.css') }}">{% endblock %}
{% block content %}
<section class="card card-body">
  <p class="label">{{ labels.sender }}</p>
  <h1 class="figure">{{ name }}</h1>
  <p class="muted">{{ file_type }} · {{ size }}<br>{{ labels.expiry }}</p>
  <a class="download" href="{{ url_for('.download_shared_document', token=token) }}">{{ labels.download }}</a>
</section>
{% if labels.notice %}<p class="preview-notice">{{ labels.notice }}</p>{% endif %}
{% for page_label in page_labels %}
<figure class="document-page">
  <img src="{{ url_for('.show_shared_page', token=token, page_number=loop.index) }}" alt="{{ page_label }}" loading="lazy">
  {% if loop.length > 1 %}<figcaption class="muted">{{ page_label }}</figcaption>{% endif %}
</figure>
{% endfor %}
{% endblock %}
