{% extends "back_office/layout.html" %}
{% import "back_office/macros.html" as ui %}
{% set is_withdrawal = section == "withdrawals" %}
{% block title %}{{ sections[section][0] }}{% endblock %}
{% block page %}
{{ ui.render_heading(sections[section][0], "Send each payout from the bank, then mark it as paid. Oldest first." if is_withdrawal else "Match each reference against the bank statement. Oldest first.") }}
{% call(row) ui.render_paged_list(
  rows,
  next_cursor,
  "No withdrawals to pay" if is_withdrawal else "No transfers to match",
  "New requests appear here.",
) %}
{% set transfer = row.Transaction %}
{{ ui.render_queue_item(
  url_for(".show_transfer", section=section, transaction_id=transfer.id),
  row.name,
  (transfer.account_number or "Account details erased") if is_withdrawal else transfer.provider_ref,
  transfer.amount | format_money(transfer.currency),
  transfer.at | format_instant,
) }}
{% endcall %}
{% endblock %}
