{% extends "console/workspace_layout.html" %}
{% block title %}Your account{% endblock %}
{% block eyebrow %}<p class="secondary-text">{{ g.user.email }}</p>{% endblock %}
{% block actions %}{% endblock %}
{% block content %}
  <section class="card stack" aria-label="Passkeys">
    <div class="row-text"><h2>Passkeys</h2><span>Keep a second one, so that losing a device doesn’t lock you out.</span></div>
    <ul class="rows">
      {% for passkey in passkeys %}
        <li class="row">
          {{ ui.icon_tile("fingerprint") }}
          <span class="row-text">
            <strong>{{ passkey.name }}</strong>
            <span>Added {{ passkey.created_at | format_date }}{{ " · Used " ~ passkey.last_used_at | format_relative_time if passkey.last_used_at }}</span>
          </span>
          {% if passkeys | length > 1 %}
            {{ ui.confirmed_action("remove-%s" % passkey.id, url_for(".remove_passkey", passkey_id=passkey.id), "Remove", "Remove this passkey?", "You won’t be able to sign in with it again. If its device is lost, also sign out your other devices.", "quiet-danger compact") }}
          {% endif %}
        </li>
      {% endfor %}
    </ul>
    {% call ui.passkey_form(form, "create", options) %}
      <div class="actions"><button class="button tinted">{{ ui.icon("plus") }}Add a passkey</button></div>
    {% endcall %}
  </section>

  <section class="card stack" aria-label="Sign-in">
    <div class="row-text">
      <h2>Sign-in</h2>
      <span>{{ "You’re also signed in on %s." % other_session_count | format_count("other device") if other_session_count else "You’re signed in only here." }}</span>
    </div>
    <div class="actions">
      <form method="post" action="{{ url_for('console.links.request_password_reset') }}">
        {{ ui.csrf_field() }}
        <button class="button secondary" name="email" value="{{ g.user.email }}">Change password</button>
      </form>
      {% if other_session_count %}
        {{ ui.confirmed_action("revoke-sessions", url_for(".revoke_other_sessions"), "Sign out other devices", "Sign out your other devices?", "The app and other browsers will ask for your password and passkey again.") }}
      {% endif %}
      {{ ui.action_button(url_for("console.sign_in.sign_out"), "Sign out", "quiet-danger") }}
    </div>
  </section>
{% endblock %}
