{% extends "console/entry_layout.html" %}
{% block title %}Choose a new password{% endblock %}
{% block introduction %}For <strong>{{ email }}</strong>. Your other devices will be signed out.{% endblock %}
{% block content %}
  {% call ui.passkey_form(form, "get", options) %}
    {{ ui.new_password_fields(form, email, "New password") }}
    <button class="button primary">{{ ui.icon("fingerprint") }}Confirm with my passkey</button>
  {% endcall %}
{% endblock %}
