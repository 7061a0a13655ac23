<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex, nofollow">
    <title>{% block title %}{% endblock %} · Keelway</title>
    <link rel="icon" href="{{ url_for('static', filename='logo.svg') }}">
    <link rel="stylesheet" href="{{ url_for('static', filename='keelway.css') }}">
    {% block head %}{% endblock %}
  </head>
  <body>
    <header class="site-header">
      <span class="brand"><img src="{{ url_for('static', filename='logo.svg') }}" alt="" width="32" height="32">KEELWAY</span>
      {% block header %}{% endblock %}
    </header>
    <main>{% block content %}{% endblock %}</main>
  </body>
</html>
