{% extends "back_office/layout.html" %}
{% import "back_office/macros.html" as ui %}
{% set section = "organizations" %}
{% block title %}{{ organization.name }}{% endblock %}
{% block page %}
{{ ui.render_heading(organization.name, organization.type | format_enum ~ " · " ~ organization.country | format_country) }}
<div class="detail">
  <div class="stack">
    <section class="card card-body">
      <h2>Funds</h2>
      {% for wallet in wallets %}
      <dl class="stats">
        <div><dt class="label">{{ wallet.currency }} available</dt><dd>{{ wallet.balance | format_money(wallet.currency) }}</dd></div>
        <div><dt class="label">In deposits</dt><dd>{{ wallet.held | format_money(wallet.currency) }}</dd></div>
        <div><dt class="label">In withdrawals</dt><dd>{{ wallet.reserved | format_money(wallet.currency) }}</dd></div>
      </dl>
      {% else %}
      <p class="muted">Its wallets are empty.</p>
      {% endfor %}
    </section>
    <section class="card card-body">
      <h2>Open bookings</h2>
      {% for booking in bookings %}
      <div class="event">
        <div class="row">
          <strong>{{ booking.reference }}</strong>
          <span class="pill info">{{ "Statement unpaid" if booking.status == "completed" else booking.status | format_enum }}</span>
        </div>
        <p class="muted">
          {{ "Shipper" if booking.shipper_org_id == organization.id else "Carrier" }} ·
          {{ booking.load_port | format_port }} to {{ booking.discharge_port | format_port }} ·
          {{ "{:,f}".format(booking.quantity_t.normalize()) }} t at {{ booking.rate | format_money(booking.currency) }}/t
        </p>
      </div>
      {% else %}
      <p class="muted">It has no open bookings.</p>
      {% endfor %}
    </section>
  </div>
  {% call ui.render_decision_panel(has_conflict) %}
  {% call ui.render_form() %}
  {% if members %}
  <fieldset class="field">
    <legend>New admin</legend>
    {% for user, role in members %}
    <label class="choice">
      <input type="radio" name="email" value="{{ user.email }}" required {% if user.email == form.email.data %}checked{% endif %}>
      <span>{{ user.display_name or user.email }}<span class="muted">{{ role | format_enum }} · {{ user.email }}</span></span>
    </label>
    {% endfor %}
    {{ ui.render_errors(form.email) }}
  </fieldset>
  {% else %}
  {{ ui.render_field(form.email, "No member is left. This person gets full control of the funds and bookings, to wind them up.", autocomplete="off") }}
  {% endif %}
  {{ ui.render_field(form.reason, "For the log: how you checked that they may act for the company.", rows=3) }}
  <button class="button">Appoint as admin</button>
  {% endcall %}
  {% endcall %}
</div>
{% endblock %}
