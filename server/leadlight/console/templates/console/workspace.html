{% extends "console/workspace_layout.html" %}
{% block title %}Workspace{% endblock %}
{% block content %}
  {{ ui.notice(invitation_form.error) }}
  <section class="card stack" aria-label="Team">
    <h2>Team</h2>
    <ul class="rows">
      {% for member in members %}
        <li class="row">
          {{ ui.avatar(member.name, loop.cycle("accent", "info", "pink", "success")) }}
          <span class="row-text"><strong><bdi>{{ member.name }}</bdi></strong><span>{{ member.email }}</span></span>
          {% if member.role == "owner" %}
            {{ ui.badge("Owner", "accent") }}
          {% elif g.caller.is_owner %}
            {{ ui.confirmed_action("remove-%s" % member.id, url_for(".remove_member", user_id=member.id), "Remove", "Remove %s?" % member.name, "They’re signed out of the app and the console at once. Their notes and replies stay.", "quiet-danger compact") }}
          {% else %}
            {{ ui.badge("Member") }}
          {% endif %}
        </li>
      {% endfor %}
      {% for invitation in invitations %}
        <li class="row">
          <span class="avatar tone-neutral">{{ ui.icon("email-outline") }}</span>
          <span class="row-text"><strong>{{ invitation.email }}</strong><span>Invitation expires {{ invitation.expires_at | format_relative_time }}</span></span>
          {{ ui.action_button(url_for(".cancel_invitation", invitation_id=invitation.id), "Cancel", "quiet compact") if g.caller.is_owner }}
        </li>
      {% endfor %}
    </ul>
    {% if g.caller.is_owner %}
      <form method="post" action="{{ url_for('.invite_member') }}" class="inline-form">
        {{ ui.csrf_field() }}
        {{ ui.field(invitation_form, "email", "Invite by email", "Members work leads, DMs and stories, but can’t change settings.", inputmode="email", autocomplete="off", autocapitalize="none", placeholder="name@example.com") }}
        <button class="button primary">Send invitation</button>
      </form>
    {% endif %}
  </section>

  <section class="card stack" aria-label="Details">
    <h2>Details</h2>
    {% if g.caller.is_owner %}
      <form method="post" action="{{ url_for('.edit_workspace') }}" class="inline-form">
        {{ ui.csrf_field() }}
        {{ ui.field(name_form, "name", "Workspace name", autocomplete="off") }}
        <button class="button secondary">Rename</button>
      </form>
    {% endif %}
    <dl class="facts">
      <div><dt>Time zone</dt><dd>{{ g.workspace.time_zone | replace("_", " ") }}</dd></div>
      <div><dt>Currency</dt><dd>{{ currency_label }}</dd></div>
    </dl>
  </section>
{% endblock %}
