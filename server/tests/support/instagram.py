from typing import NamedTuple

from dev import instagram_payloads as payloads
from leadlight.config import get_settings
from leadlight.inbox.tasks import sweep_send_queue
from leadlight.integrations.instagram.messaging import Profile, SentMessage

USER_ID = "5550001"


class SendRequest(NamedTuple):
    message_id: str
    recipient_id: str | None
    comment_id: str | None
    text: str


class FakeMessagingApi:
    """Raises each of `errors` once, in order. `on_send(request)` runs before a send responds."""

    def __init__(self):
        self.requests = []
        self.errors = []
        self.on_send = None
        self.profile = Profile("sam.bakes", "Sam Rivera", "https://cdn.example.com/sam.jpg")
        self.profile_error = None
        self.profile_request_count = 0

    def send_message(self, access_token, account_id, scoped_user_id, text):
        return self._send_text(scoped_user_id, None, text)

    def send_private_reply(self, access_token, account_id, comment_id, text):
        return self._send_text(None, comment_id, text)

    def fetch_profile(self, access_token, scoped_user_id):
        self.profile_request_count += 1
        if self.profile_error is not None:
            raise self.profile_error
        return self.profile

    def _send_text(self, recipient_id, comment_id, text):
        request = SendRequest(payloads.generate_message_id(), recipient_id, comment_id, text)
        self.requests.append(request)
        if self.on_send is not None:
            self.on_send(request)
        if self.errors:
            raise self.errors.pop(0)
        return SentMessage(request.message_id, recipient_id)


class FakeInstagram:
    """Each `deliver` method posts a signed webhook and then plays the worker."""

    def __init__(self, connection, client, task_queue):
        self.connection = connection
        self.account_id = connection.account_id
        self.messaging = FakeMessagingApi()
        self._client = client
        self._task_queue = task_queue

    def post_webhook(self, *entries):
        delivery = payloads.sign_delivery(get_settings().instagram_app_secret, *entries)
        return self._client.post(
            "/webhooks/instagram", data=delivery.body, headers=delivery.headers
        )

    def deliver_entries(self, *entries):
        assert self.post_webhook(*entries).status_code == 200
        self._task_queue.run_all()

    def build_dm(self, text="Hi!", user_id=USER_ID, **options):
        return payloads.build_dm_entry(self.account_id, user_id, text, **options)

    def deliver_dm(self, text="Hi!", user_id=USER_ID, **options):
        self.deliver_entries(self.build_dm(text, user_id, **options))

    def deliver_echo(self, text, user_id=USER_ID, **options):
        self.deliver_entries(payloads.build_echo_entry(self.account_id, user_id, text, **options))

    def deliver_comment(self, text, user_id=USER_ID, **options):
        entry = payloads.build_comment_entry(self.account_id, user_id, text, **options)
        self.deliver_entries(entry)

    def run_send_sweep(self):
        self._task_queue.run_all()
        sweep_send_queue()
        self._task_queue.run_all()

    def list_sent_texts(self):
        return [request.text for request in self.messaging.requests]
