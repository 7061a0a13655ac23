{% extends "base.html" %}
{% from "macros.html" import render_document_page %}
{% block title %}{{ name }}{% endblock %}
{% block head %}<script src="{{ url_for('static', filename='document-pages.js') }}"></script>{% endblock %}
{% block content %}
<section class="card card-body">
  <p class="label">{{ labels.sender }}</p>
  <h1 class="figure">{{ name }}</h1>
  <p class="muted">{{ file_type }} · {{ size }}<br>{{ labels.expiry }}</p>
  <a class="button" href="{{ url_for('.download_shared_document', token=token) }}">{{ labels.download }}</a>
</section>
{% if labels.notice %}<p class="notice">{{ labels.notice }}</p>{% endif %}
{% for page_label in page_labels %}
{{ render_document_page(
  url_for(".show_shared_page", token=token, page_number=loop.index),
  page_label,
  labels.page_failed,
  show_caption=loop.length > 1,
) }}
{% endfor %}
{% endblock %}
