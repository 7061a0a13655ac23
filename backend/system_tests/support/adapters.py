"""Adapters that the production entry point loads through its factory settings."""

import json
import os
from pathlib import Path
from uuid import uuid4

from keelway.integrations.payments import Checkout, PaymentResult


class ApprovingGateway:
    def create_checkout(self, amount, currency, return_url):
        return Checkout(uuid4().hex, return_url)

    def fetch_result(self, provider_ref):
        return PaymentResult("succeeded")


class FilePushSender:
    """Appends one JSON line per message to the file that PUSH_LOG_PATH names."""

    def send_push(self, user_id, title, body, deep_link):
        with Path(os.environ["PUSH_LOG_PATH"]).open("a", encoding="utf-8") as file:
            file.write(json.dumps([user_id, title, body]) + "\n")
