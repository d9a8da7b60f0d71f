{% extends "console/entry_layout.html" %}
{% block title %}Recover your account{% endblock %}
{% block introduction %}Choose a new password and passkey for <strong>{{ email }}</strong>. Your old passkeys will stop working.{% endblock %}
{% block content %}
  {% call ui.passkey_form(form, "create", options) %}
    {{ ui.new_password_fields(form, email, "New password") }}
    <button class="button primary">{{ ui.icon("fingerprint") }}Create a new passkey</button>
  {% endcall %}
{% endblock %}
