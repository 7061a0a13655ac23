from dataclasses import dataclass


@dataclass(frozen=True)
class PushMessage:
    user_id: str
    title: str
    body: str
    deep_link: str


class RecordingPushSender:
    def __init__(self):
        self.messages = []

    def send_push(self, user_id, title, body, deep_link):
        self.messages.append(PushMessage(user_id, title, body, deep_link))


push_sender = RecordingPushSender()
