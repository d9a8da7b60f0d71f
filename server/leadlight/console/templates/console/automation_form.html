{% extends "console/workspace_layout.html" %}
{% block title %}{{ automation.keyword if automation else "New automation" }}{% endblock %}
{% block eyebrow %}<a class="back-link" href="{{ url_for('.show_automations') }}">{{ ui.icon("chevron-left") }}Automations</a>{% endblock %}
{% block content %}
  {% macro mirror(name, placeholder="…") -%}
    <bdi data-mirror="{{ name }}" data-placeholder="{{ placeholder }}">{{ form.values.get(name) }}</bdi>
  {%- endmacro %}
  {% macro automated_bubble(name) -%}
    <p class="bubble automated"><span class="bubble-label">{{ ui.icon("lightning-bolt") }}Auto</span>{{ mirror(name) }}</p>
  {%- endmacro %}
  {{ ui.notice("Not saved yet. Check the highlighted fields.") if form.field_errors }}
  <form method="post" class="automation-editor" data-confirm-discard>
    {{ ui.csrf_field() }}
    <fieldset class="stack" {{ "disabled" if not g.caller.is_owner }}>
      <section class="card stack">
        <h2>Trigger</h2>
        {{ ui.field(form, "keyword", "Keyword", "Matches comments, DMs and story replies, in any case.", placeholder="GUIDE", autocomplete="off") }}
      </section>
      <section class="card stack">
        <h2>Freebie</h2>
        {{ ui.field(form, "freebie_title", "Title", placeholder="Starter guide", autocomplete="off") }}
        {{ ui.field(form, "freebie_url", "Link", "Where the button in the email leads.", inputmode="url", placeholder="https://", autocapitalize="none") }}
      </section>
      <section class="card stack">
        <h2>Messages</h2>
        {{ ui.field(form, "opening_message", "Opening DM", "Ask for their email address.", type="textarea") }}
        {{ ui.field(form, "reminder_message", "Reminder", "Sent once, if they reply without one.", type="textarea") }}
        {{ ui.field(form, "follow_up_message", "Follow-up DM", "Sent after the freebie email.", type="textarea") }}
      </section>
    </fieldset>
    <div class="stack preview-column">
      <section class="card transcript" aria-label="Preview">
        <h2>Preview</h2>
        <p class="transcript-event">{{ ui.icon("comment-text-outline") }}<span>Commented {{ mirror("keyword", "your keyword") }}</span></p>
        {{ automated_bubble("opening_message") }}
        <p class="bubble">Yes please!</p>
        {{ automated_bubble("reminder_message") }}
        <p class="bubble">nora@example.com</p>
        <p class="transcript-event">{{ ui.icon("email-outline") }}<span>Emailed {{ mirror("freebie_title", "your freebie") }}</span></p>
        {{ automated_bubble("follow_up_message") }}
      </section>
      {% if g.caller.is_owner %}<button class="button primary">{{ "Save changes" if automation else "Create automation" }}</button>{% endif %}
    </div>
  </form>
{% endblock %}
