{% macro render_heading(title, subtitle) %}
<div class="heading">
  <h1>{{ title }}</h1>
  <p class="muted">{{ subtitle }}</p>
</div>
{% endmacro %}

{% macro render_form(action=none) %}
<form class="stack" method="post" {% if action %}action="{{ action }}"{% endif %}>
  <input type="hidden" name="csrf_token" value="{{ csrf_token() }}">
  {{ caller() }}
</form>
{% endmacro %}

{% macro render_field(field, hint=none, label=none) %}
<div class="field">
  {{ field.label(label) }}
  {{ field(aria_describedby=field.id ~ "-help", aria_invalid="true" if field.errors else "false", **kwargs) }}
  <div id="{{ field.id }}-help">
    {{ render_errors(field) }}
    {% if hint %}<p class="muted">{{ hint }}</p>{% endif %}
  </div>
</div>
{% endmacro %}

{% macro render_errors(field) %}
{% if field.errors %}<p class="field-error" role="alert">{{ field.errors[-1] }}</p>{% endif %}
{% endmacro %}

{% macro render_reason_form(form, action, reason_label, button_label, hint) %}
{% call render_form(action) %}
{{ render_field(form.reason, hint, reason_label, rows=3) }}
<button class="button danger">{{ button_label }}</button>
{% endcall %}
{% endmacro %}

{% macro render_decision_panel(has_conflict) %}
<section class="card card-body decision">
  <h2>Decision</h2>
  {% if has_conflict %}
  <p class="notice warning">This involves an organization that you belong or belonged to. Another reviewer must decide.</p>
  {% else %}
  {{ caller() }}
  {% endif %}
</section>
{% endmacro %}

{% macro render_facts(facts, has_total=false) %}
<dl class="facts {{ 'calculation' if has_total }}">
  {% for label, value in facts.items() if value %}
  <div><dt>{{ label }}</dt><dd>{{ value }}</dd></div>
  {% endfor %}
</dl>
{% endmacro %}

{% macro render_queue_item(url, title, subtitle, value, caption) %}
<li>
  <a class="item" href="{{ url }}">
    <span><strong>{{ title }}</strong><span class="muted">{{ subtitle }}</span></span>
    <span><strong>{{ value }}</strong><span class="muted">{{ caption }}</span></span>
  </a>
</li>
{% endmacro %}

{# The caller renders one item. Other keyword arguments are kept in the paging links. #}
{% macro render_paged_list(items, next_cursor, empty_title, empty_message) %}
{% set url_values = dict(request.view_args, **kwargs) %}
{% if items %}
<ul class="card list">{% for item in items %}{{ caller(item) }}{% endfor %}</ul>
{% else %}
<div class="card empty-state"><h2>{{ empty_title }}</h2><p class="muted">{{ empty_message }}</p></div>
{% endif %}
{% if next_cursor or request.args.cursor %}
<nav class="paging" aria-label="Pages">
  {% if request.args.cursor %}<a class="button secondary" href="{{ url_for(request.endpoint, **url_values) }}">First page</a>{% endif %}
  {% if next_cursor %}<a class="button secondary" rel="next" href="{{ url_for(request.endpoint, cursor=next_cursor, **url_values) }}">Next page</a>{% endif %}
</nav>
{% endif %}
{% endmacro %}
