{% extends "console/entry_layout.html" %}
{% block symbol %}<span class="illustration">{{ ui.icon("account-multiple-outline") }}</span>{% endblock %}
{% block title %}You’re not in a workspace{% endblock %}
{% block introduction %}Ask a workspace’s owner to invite <strong>{{ user.email }}</strong>.{% endblock %}
{% block content %}{{ ui.action_button(url_for("console.sign_in.sign_out"), "Sign out", "secondary wide") }}{% endblock %}
