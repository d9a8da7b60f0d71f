{% extends "console/entry_layout.html" %}
{% block symbol %}<span class="illustration">{{ ui.icon("email-outline") }}</span>{% endblock %}
{% block title %}Check your email{% endblock %}
{% block introduction %}If <strong>{{ email }}</strong> has an account, a link is on its way. It works once, for 1 hour.{% endblock %}
{% block content %}
  <a class="button secondary" href="{{ url_for('console.sign_in.enter_password') }}">Done</a>
{% endblock %}
