{% extends "base.html" %}

{% macro draw_port(port, kind) %}
<circle class="marker {{ kind }}" cx="{{ port.point[0] }}" cy="{{ port.point[1] }}" r="6"/>
<text x="{{ port.label.x }}" y="{{ port.label.y }}">{{ port.name }}</text>
{% endmacro %}

{% block title %}{{ vessel_name }}{% endblock %}
{% block head %}<link rel="stylesheet" href="{{ url_for('static', filename='tracking.css') }}">{% endblock %}
{% block content %}
<div class="row">
  <div>
    <h1>{{ vessel_name }}</h1>
    <p class="muted">{{ chart.origin.name }} → {{ chart.destination.name }}</p>
  </div>
  <span class="pill {{ status_tone }}">{{ status }}</span>
</div>

<section class="card">
  <svg class="chart" viewBox="0 0 {{ chart.width }} {{ chart.height }}" role="img" aria-label="{{ labels.map }}">
    {% for transform in chart.land_transforms %}
    <use class="land" href="{{ url_for('static', filename='coastlines.svg') }}#land" transform="{{ transform }}"/>
    {% endfor %}
    <polyline class="remaining" points="{{ chart.remaining_points }}"/>
    <polyline points="{{ chart.track_points }}"/>
    {{ draw_port(chart.origin, "origin") }}
    {{ draw_port(chart.destination, "destination") }}
    {% if position %}
    <g class="vessel {{ 'stale' if position.is_stale }}" transform="translate({{ chart.vessel[0] }} {{ chart.vessel[1] }})">
      <circle r="20" opacity="0.2"/>
      {% if position.course_deg is none %}
      <circle class="marker" r="8"/>
      {% else %}
      <path class="marker" d="M0-13 8.5 10 0 5-8.5 10Z" transform="rotate({{ position.course_deg }})"/>
      {% endif %}
    </g>
    {% endif %}
  </svg>

  {% if not is_completed %}
  <div class="card-body">
    <div class="row">
      <div>
        <h2 class="label">{{ labels.eta }}</h2>
        <p class="figure">{{ eta.time if eta else labels.no_eta }}</p>
      </div>
      {% if eta %}<span class="muted">{{ eta.zone }}</span>{% endif %}
    </div>
    {% if eta %}<progress value="{{ eta.progress }}" aria-label="{{ labels.progress }}"></progress>{% endif %}
    {% if position %}
    <dl class="stats">
      <div><dt class="label">{{ labels.to_go }}</dt><dd>{{ eta.to_go if eta else "–" }}</dd></div>
      <div><dt class="label">{{ labels.speed }}</dt><dd>{{ position.speed or "–" }}</dd></div>
      <div><dt class="label">{{ labels.course }}</dt><dd>{{ "–" if position.course_deg is none else "%03d°" % position.course_deg }}</dd></div>
    </dl>
    <div class="row">
      <span class="muted">{{ position.coordinates }}</span>
      {% if position.is_stale %}
      <span class="pill warning">{{ labels.stale }} · {{ position.age }}</span>
      {% else %}
      <span class="pill success">{{ position.age }}</span>
      {% endif %}
    </div>
    {% else %}
    <p class="muted">{{ labels.no_position }}</p>
    {% endif %}
  </div>
  {% endif %}
</section>
<p class="muted">{{ labels.footer }}</p>
{% endblock %}
