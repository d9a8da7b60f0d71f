{% extends "console/entry_layout.html" %}
{% block symbol %}<span class="illustration">{{ ui.icon("timer-sand" if is_pending else "check-circle") }}</span>{% endblock %}
{% block title %}{{ "Deleting your Instagram data" if is_pending else "Your Instagram data is deleted" }}{% endblock %}
{% block introduction %}
  {{ "This takes a few minutes. It covers" if is_pending else "That covers" }} your connection, DMs, comments, posts, audience figures and the contacts you knew only on Instagram. Your orders and contacts with an email address stay in your workspace.
{% endblock %}
{% block content %}
  <p class="caption">Confirmation code: {{ deletion_code }}</p>
{% endblock %}
