{% extends "back_office/layout.html" %}
{% import "back_office/macros.html" as ui %}
{% set section = "deposits" %}
{% block title %}Disputed deposits{% endblock %}
{% block page %}
{{ ui.render_heading("Disputed deposits", "Decide where each held deposit goes. Oldest first.") }}
{% call(statement) ui.render_paged_list(statements, next_cursor, "No disputes to decide", "A dispute appears here when either party refers it to Keelway.") %}
{{ ui.render_queue_item(
  url_for(".decide_dispute", booking_id=statement.booking_id),
  statement.reference,
  statement.shipper_name ~ " and " ~ statement.carrier_name,
  statement.deposit_held_amount | format_money(statement.currency),
  "Deposit held",
) }}
{% endcall %}
{% endblock %}
