{% extends "console/entry_layout.html" %}
{% block title %}{{ "Join " ~ workspace.name if workspace else "Set up your account" }}{% endblock %}
{% block introduction %}You’ll sign in as <strong>{{ email }}</strong> with a password and a passkey, here and in the app.{% endblock %}
{% block content %}
  {% call ui.passkey_form(form, "create", options) %}
    {{ ui.field(form, "name", "Your name", autocomplete="name", maxlength=form.schema.model_json_schema().properties.name.maxLength) }}
    {{ ui.new_password_fields(form, email, "Password") }}
    <button class="button primary">{{ ui.icon("fingerprint") }}Create my passkey</button>
  {% endcall %}
  <p class="caption centered">Save the passkey on your phone, or in a password manager that syncs with it.</p>
{% endblock %}
