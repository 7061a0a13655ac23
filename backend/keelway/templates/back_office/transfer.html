{% extends "back_office/layout.html" %}
{% import "back_office/macros.html" as ui %}
{% set is_withdrawal = section == "withdrawals" %}
{% set amount = transfer.amount | format_money(transfer.currency) %}
{% set title = amount ~ (" withdrawal" if is_withdrawal else " top-up") %}
{% block title %}{{ title }}{% endblock %}
{% block page %}
{{ ui.render_heading(title, organization.name) }}
<div class="detail">
  <section class="card card-body">
    <h2>Bank transfer</h2>
    {{ ui.render_facts({
      "Amount": "{:,} {}".format(transfer.amount, transfer.currency),
      "Account holder": transfer.account_name,
      "Account number": transfer.account_number,
      "Payment reference": transfer.provider_ref,
      "Requested": transfer.at | format_instant,
      "Country": organization.country | format_country,
      "Verification": organization.verification_status | format_enum,
    }) }}
  </section>
  {% call ui.render_decision_panel(has_conflict) %}
  {% if transfer.status == "pending" %}
  {% call ui.render_form(url_for(".confirm_transfer", section=section, transaction_id=transfer.id)) %}
  <p class="muted">{{ "Do this once the bank has sent " ~ amount ~ "." if is_withdrawal else "Do this once " ~ amount ~ " has arrived with this reference." }} It can’t be undone.</p>
  <button class="button">{{ "Mark as paid" if is_withdrawal else "Confirm top-up" }}</button>
  {% endcall %}
  <hr>
  {{ ui.render_reason_form(
    form,
    url_for(".reject_transfer", section=section, transaction_id=transfer.id),
    "Reason for rejecting",
    "Reject",
    "The organization sees this." ~ (" The amount returns to its wallet." if is_withdrawal else ""),
  ) }}
  {% elif transfer.status == "succeeded" %}
  <p class="notice success">{{ "Paid" if is_withdrawal else "Confirmed" }} on {{ transfer.resolved_at | format_instant }}.</p>
  {% else %}
  <p class="notice warning">Rejected on {{ transfer.resolved_at | format_instant }}.</p>
  {% if transfer.rejection_reason %}<blockquote>{{ transfer.rejection_reason }}</blockquote>{% endif %}
  {% endif %}
  {% endcall %}
</div>
{% endblock %}
