{% extends "console/entry_layout.html" %}
{% block title %}Sign in{% endblock %}
{% block introduction %}Use the same account as in the app.{% endblock %}
{% block content %}
  <form method="post" class="stack">
    {{ ui.csrf_field() }}
    {{ ui.notice(form.error) }}
    {{ ui.field(form, "email", "Email", inputmode="email", autocomplete="username", autocapitalize="none", spellcheck="false") }}
    {{ ui.field(form, "password", "Password", type="password", autocomplete="current-password") }}
    <button class="button primary">Continue</button>
  </form>
  <a class="text-button" href="{{ url_for('console.links.request_password_reset') }}">Forgot your password?</a>
{% endblock %}
