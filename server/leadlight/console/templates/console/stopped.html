{% extends "console/workspace_layout.html" %}
{% block title %}Automations{% endblock %}
{% block actions %}{% endblock %}
{% block content %}
  {% set archived_flag = 1 if archived else none %}
  {{ ui.automation_tabs(true) }}
  <nav class="chips" aria-label="Inbox">
    <a href="{{ url_for('.show_stopped_conversations') }}" aria-current="{{ 'false' if archived else 'page' }}">Open</a>
    <a href="{{ url_for('.show_stopped_conversations', archived=1) }}" aria-current="{{ 'page' if archived else 'false' }}">Archived</a>
  </nav>
  {% if page.items %}
    <p class="secondary-text">Someone stopped the automation here to reply by hand. Resuming carries on from the step where it stopped.</p>
    <ul class="card rows">
      {% for conversation in page.items %}
        {% set name = conversation.contact.handle or conversation.contact.name or "Instagram user" %}
        <li class="row">
          {{ ui.avatar(name, loop.cycle("pink", "info", "success", "warning")) }}
          <span class="row-text">
            <strong class="single-line"><bdi>{{ name }}</bdi></strong>
            {% if conversation.last_message %}<span class="single-line"><bdi>{{ conversation.last_message.text }}</bdi></span>{% endif %}
            <span class="caption">{{ conversation.last_message_at | format_relative_time }}</span>
          </span>
          {{ ui.action_button(url_for(".resume_conversation", conversation_id=conversation.id, archived=archived_flag), "Resume", "tinted compact", **{"aria-label": "Resume for " ~ name}) }}
        </li>
      {% endfor %}
    </ul>
    {% if page.next_cursor %}
      <a class="button secondary" href="{{ url_for('.show_stopped_conversations', cursor=page.next_cursor, archived=archived_flag) }}">Older conversations</a>
    {% endif %}
  {% else %}
    {{ ui.empty_state("comment-text-outline", "Nothing is stopped", "When you stop an automation in the app to reply by hand, you can resume it here.") }}
  {% endif %}
{% endblock %}
