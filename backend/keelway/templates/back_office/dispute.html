{% extends "back_office/layout.html" %}
{% import "back_office/macros.html" as ui %}
{% set section = "deposits" %}
{% set currency = statement.currency %}
{% set party_names = {"shipper": statement.shipper_name, "carrier": statement.carrier_name} %}
{% block title %}{{ statement.reference }}{% endblock %}
{% block page %}
{{ ui.render_heading(statement.reference, statement.deposit_held_amount | format_money(currency) ~ " deposit held") }}
<div class="detail">
  <div class="stack">
    <section class="card card-body">
      <h2>Freight statement</h2>
      {{ ui.render_facts({
        "Shipper": statement.shipper_name,
        "Carrier": statement.carrier_name,
        "Booked": "{:,f} t".format(statement.booked_t.normalize()),
        "Loaded": "{:,f} t".format(statement.loaded_t.normalize()),
        "Freight at " ~ statement.rate | format_money(currency) ~ "/t": statement.freight_amount | format_money(currency),
        "Demurrage": statement.demurrage_amount | format_money(currency),
        "Less despatch": statement.despatch_amount | format_money(currency),
        "Less deposit": statement.deposit_amount | format_money(currency),
        "Total": statement.total_amount | format_money(currency),
      }, has_total=true) }}
    </section>
    <section class="card card-body">
      <h2>History</h2>
      {% for event in events %}
      <div class="event">
        <strong>{{ event.kind | format_enum }}{% if event.amount is not none %} · {{ event.amount | format_money(currency) }}{% endif %}</strong>
        <p class="muted">{{ party_names.get(event.role, "Keelway") }} · {{ event.at | format_instant }}</p>
        {% if event.remark %}<blockquote>{{ event.remark }}</blockquote>{% endif %}
      </div>
      {% endfor %}
    </section>
  </div>
  {% call ui.render_decision_panel(has_conflict) %}
  {% call ui.render_form() %}
  {{ form.revision }}
  {{ ui.render_field(form.refund_amount, "In " ~ currency ~ ", from 0 to " ~ statement.deposit_held_amount | format_money(currency) ~ ". The rest goes to " ~ statement.carrier_name ~ ".", min=0, max=statement.deposit_held_amount, step="0.01") }}
  {{ ui.render_field(form.reason, "Both parties see this. The decision can’t be undone.", rows=3) }}
  <button class="button">Pay out the deposit</button>
  {% endcall %}
  {% endcall %}
</div>
{% endblock %}
