{% extends "console/workspace_layout.html" %}
{% block title %}Automations{% endblock %}
{% block actions %}
  {% if g.caller.is_owner and automations %}
    <a class="button primary compact" href="{{ url_for('.create_automation') }}" aria-label="New automation">{{ ui.icon("plus") }}New</a>
  {% else %}{{ super() }}{% endif %}
{% endblock %}
{% block content %}
  {{ ui.automation_tabs(false) }}
  {% if automations and social.status != "connected" %}
    {{ ui.notice("Automations can’t send until Instagram is connected. Check Connections.", "warning") }}
  {% endif %}
  {% for automation in automations %}
    <article class="card stack" aria-label="{{ automation.keyword }}">
      <div class="row">
        {{ ui.icon_tile("lightning-bolt-outline", "accent" if automation.is_active else "neutral") }}
        <div class="row-text"><h2><bdi>{{ automation.keyword }}</bdi></h2><span>Sends <bdi>{{ automation.freebie_title }}</bdi></span></div>
        {{ ui.badge("Active", "success") if automation.is_active else ui.badge("Paused") }}
      </div>
      <div class="automation-figures">
        <dl class="figures">
          {{ ui.figure("Asked", automation.started_count) }}
          {{ ui.figure("Gave email", automation.email_count) }}
          {{ ui.figure("Opened", automation.opened_count) }}
        </dl>
        <dl class="figures">
          {{ ui.figure("DMs sent", automation.sent_count) }}
          {{ ui.figure("Queued", automation.queued_count, "warning") }}
          {{ ui.figure("Failed", automation.failed_count, "danger") }}
        </dl>
      </div>
      <div class="actions">
        <a class="button secondary" href="{{ url_for('.edit_automation', automation_id=automation.id) }}">{{ "Edit" if g.caller.is_owner else "View messages" }}</a>
        {% if g.caller.is_owner and automation.is_active %}
          {{ ui.action_button(url_for(".pause_automation", automation_id=automation.id), "Pause", "quiet") }}
        {% elif g.caller.is_owner %}
          {{ ui.action_button(url_for(".activate_automation", automation_id=automation.id), "Activate", "quiet") }}
        {% endif %}
      </div>
    </article>
  {% else %}
    {% call ui.empty_state("lightning-bolt-outline", "No automations yet", "When someone comments your keyword, Leadlight asks for their email in a DM and sends your freebie.") %}
      {% if g.caller.is_owner %}<a class="button primary" href="{{ url_for('.create_automation') }}">New automation</a>{% endif %}
    {% endcall %}
  {% endfor %}
{% endblock %}
