from datetime import timedelta

from leadlight.clock import get_current_time
from leadlight.database import db


class RecordingMailer:
    def __init__(self):
        self.messages = []

    def send(self, message):
        self.messages.append(message)


class TaskQueue:
    def __init__(self):
        self.entries = []

    def add(self, task, args, delay_seconds):
        due_at = get_current_time() + timedelta(seconds=delay_seconds)
        self.entries.append((due_at, task, args))

    def run_all(self):
        """Run every task that is due, including the ones that those tasks enqueue."""
        db.session.commit()
        while entry := next((e for e in self.entries if e[0] <= get_current_time()), None):
            self.entries.remove(entry)
            _, task, args = entry
            task(*args)
