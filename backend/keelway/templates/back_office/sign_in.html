{% extends "back_office/layout.html" %}
{% import "back_office/macros.html" as ui %}
{% block title %}Sign in{% endblock %}
{% block page %}
<div class="stack sign-in">
  {{ ui.render_heading("Back office", "For Keelway’s reviewers. We’ll e-mail you a code to sign in.") }}
  {% call ui.render_form() %}
  {{ ui.render_field(form.email, autocomplete="email", autofocus=true) }}
  <button class="button">Send code</button>
  {% endcall %}
</div>
{% endblock %}
