{% extends "console/entry_layout.html" %}
{% block symbol %}<span class="illustration">{{ ui.icon("fingerprint") }}</span>{% endblock %}
{% block title %}Approve your passkey{% endblock %}
{% block introduction %}Confirm it’s you with your face, fingerprint or screen lock.{% endblock %}
{% block content %}
  {% call ui.passkey_form(form, "get", options, starts_on_load=not form.error) %}
    <button class="button primary">Use my passkey</button>
  {% endcall %}
  <a class="text-button" href="{{ url_for('.enter_password') }}">Use a different account</a>
  <p class="caption centered">Lost every passkey? The person who runs your Leadlight server can send you a recovery link.</p>
{% endblock %}
