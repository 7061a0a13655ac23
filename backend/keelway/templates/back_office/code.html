{% extends "back_office/layout.html" %}
{% import "back_office/macros.html" as ui %}
{% block title %}Enter your code{% endblock %}
{% block page %}
<div class="stack sign-in">
  {{ ui.render_heading("Enter your code", "We sent it to " ~ email ~ ". It works once, for 10 minutes.") }}
  {% call ui.render_form() %}
  {{ ui.render_field(form.code, autocomplete="one-time-code", inputmode="numeric", autofocus=true) }}
  <button class="button">Sign in</button>
  {% endcall %}
  <a class="button secondary" href="{{ url_for('.request_code') }}">Get a new code</a>
</div>
{% endblock %}
