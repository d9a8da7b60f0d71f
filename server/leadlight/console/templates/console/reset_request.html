{% extends "console/entry_layout.html" %}
{% block title %}Reset your password{% endblock %}
{% block introduction %}We’ll email you a link. You’ll still need your passkey.{% endblock %}
{% block content %}
  <form method="post" class="stack">
    {{ ui.csrf_field() }}
    {{ ui.field(form, "email", "Email", inputmode="email", autocomplete="username", autocapitalize="none", spellcheck="false") }}
    <button class="button primary">Email me a link</button>
  </form>
  <a class="text-button" href="{{ url_for('console.sign_in.enter_password') }}">Back to sign-in</a>
{% endblock %}
