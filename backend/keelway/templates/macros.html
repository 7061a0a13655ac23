{# The paths are Lucide's. #}
{% macro render_icon_tile(name) %}
<svg class="icon-tile" viewBox="0 0 24 24" aria-hidden="true">
  {% if name == "invitation" %}
  <rect x="2" y="4" width="20" height="16" rx="2"/><path d="m22 7-8.991 5.727a2 2 0 0 1-2.009 0L2 7"/>
  {% elif name == "phone" %}
  <rect x="5" y="2" width="14" height="20" rx="2"/><path d="M12 18h.01"/>
  {% else %}
  <circle cx="12" cy="12" r="10"/><path d="M12 8v4M12 16h.01"/>
  {% endif %}
</svg>
{% endmacro %}

{# A template that calls this must load document-pages.js in its head. #}
{% macro render_document_page(url, label, failure_message, show_caption) %}
<figure class="document-page">
  <a href="{{ url }}"><img src="{{ url }}" alt="{{ label }}" loading="lazy"></a>
  <p class="failure">{{ failure_message }}</p>
  {% if show_caption %}<figcaption class="muted">{{ label }}</figcaption>{% endif %}
</figure>
{% endmacro %}
