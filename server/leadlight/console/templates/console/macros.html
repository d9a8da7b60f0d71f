{% macro icon(name) -%}
  <svg class="icon" aria-hidden="true"><use href="{{ url_for('console.static', filename='icons.svg') }}#{{ name }}" /></svg>
{%- endmacro %}

{% macro icon_tile(name, tone="accent") -%}
  <span class="icon-tile tone-{{ tone }}">{{ icon(name) }}</span>
{%- endmacro %}

{% macro avatar(name, tone="accent") -%}
  <span class="avatar tone-{{ tone }}" aria-hidden="true">{{ name | get_initials }}</span>
{%- endmacro %}

{% macro badge(text, tone="neutral") -%}
  <span class="badge tone-{{ tone }}">{{ text }}</span>
{%- endmacro %}

{% macro brand() -%}
  <a class="brand" href="{{ url_for('console.overview.show_overview') }}">
    <img src="{{ url_for('console.static', filename='logo.svg') }}" alt="" width="36" height="36" />Leadlight
  </a>
{%- endmacro %}

{% macro notice(message, tone="danger") -%}
  {% set icons = {"success": "check-circle", "info": "information-outline"} %}
  <p class="notice tone-{{ tone }}" role="{{ 'alert' if tone == 'danger' else 'status' }}" {{ "hidden" if not message }}>
    {{ icon(icons.get(tone, "alert-circle-outline")) }}<span>{{ message or "" }}</span>
  </p>
{%- endmacro %}

{% macro csrf_field() -%}
  <input type="hidden" name="csrf_token" value="{{ csrf_token() }}" />
{%- endmacro %}

{#- Extra keyword arguments become attributes of the control. `options` makes it a select. -#}
{% macro field(form, name, label, hint=none, type="text", options=none) -%}
  {% set error = form.field_errors.get(name) %}
  {% set value = "" if type == "password" else form.values.get(name, "") %}
  {% set attributes = dict(
    kwargs, id=name, name=name, required="", dir="auto",
    **{"aria-invalid": "true" if error else none, "aria-describedby": name ~ "-note" if error or hint else none}
  ) | xmlattr %}
  <div class="field">
    <label for="{{ name }}">{{ label }}</label>
    <div class="control">
      {% if options %}
        <select {{ attributes }}>
          {% for option, text in options.items() %}<option value="{{ option }}" {{ "selected" if option == value }}>{{ text }}</option>{% endfor %}
        </select>
        {{ icon("chevron-down") }}
      {% elif type == "textarea" %}
        <textarea rows="3" {{ attributes }}>{{ value }}</textarea>
      {% else %}
        <input type="{{ type }}" value="{{ value }}" {{ attributes }} />
        {{ reveal_button(name, "password") if type == "password" }}
      {% endif %}
    </div>
    {% if error or hint %}<p id="{{ name }}-note" class="{{ 'field-error' if error else 'caption' }}">{{ error or hint }}</p>{% endif %}
  </div>
{%- endmacro %}

{% macro reveal_button(input_id, noun) -%}
  <button type="button" class="icon-button" data-reveal="{{ input_id }}" aria-label="Show {{ noun }}" aria-pressed="false">{{ icon("eye-outline") }}</button>
{%- endmacro %}

{% macro copy_field(id, label, value, is_secret=false) -%}
  <div class="field">
    <label for="{{ id }}">{{ label }}</label>
    <div class="control">
      <input id="{{ id }}" class="code" type="{{ 'password' if is_secret else 'text' }}" value="{{ value }}" autocomplete="off" readonly />
      {{ reveal_button(id, "secret") if is_secret }}
      <button type="button" class="text-button" data-copy="{{ id }}" aria-live="polite">Copy</button>
    </div>
  </div>
{%- endmacro %}

{#- `ceremony` is "create" or "get". passkeys.js fills in the credential before the form is posted. -#}
{% macro passkey_form(form, ceremony, options, starts_on_load=false) -%}
  <form method="post" class="stack" data-passkey="{{ ceremony }}" data-options='{{ options | tojson }}' {{ "data-start-on-load" if starts_on_load }}>
    {{ csrf_field() }}
    <input type="hidden" name="credential" />
    {{ notice(form.error) }}
    <noscript>{{ notice("Passkeys need JavaScript. Turn it on and reload this page.") }}</noscript>
    {{ caller() }}
  </form>
{%- endmacro %}

{% macro new_password_fields(form, email, label) -%}
  {% set min_length = form.schema.model_json_schema().properties.password.minLength %}
  <input type="email" autocomplete="username" value="{{ email }}" hidden readonly />
  {{ field(form, "password", label, "At least %d characters." % min_length, type="password", autocomplete="new-password", minlength=min_length) }}
{%- endmacro %}

{% macro action_button(url, label, style="secondary") -%}
  <form method="post" action="{{ url }}">{{ csrf_field() }}<button class="button {{ style }}" {{ kwargs | xmlattr }}>{{ label }}</button></form>
{%- endmacro %}

{% macro confirmed_action(id, url, label, title, message, style="secondary") -%}
  <button type="button" class="button {{ style }}" data-open-dialog="{{ id }}">{{ label }}</button>
  <dialog id="{{ id }}" aria-labelledby="{{ id }}-title">
    <form method="post" action="{{ url }}" class="stack">
      {{ csrf_field() }}
      <h2 id="{{ id }}-title" class="dialog-title">{{ title }}</h2>
      <p class="secondary-text">{{ message }}</p>
      <div class="dialog-actions">
        <button class="button danger">{{ label }}</button>
        <button class="button secondary" formmethod="dialog" autofocus>Cancel</button>
      </div>
    </form>
  </dialog>
{%- endmacro %}

{% macro empty_state(icon_name, title, message) -%}
  <section class="card empty-state">
    <span class="illustration">{{ icon(icon_name) }}</span>
    <h2>{{ title }}</h2>
    <p class="secondary-text">{{ message }}</p>
    {{ caller() if caller }}
  </section>
{%- endmacro %}

{% macro figure(label, count, tone=none) -%}
  <div class="figure {{ 'tone-' ~ tone if tone and count }}"><dt>{{ label }}</dt><dd>{{ count | format_count }}</dd></div>
{%- endmacro %}

{% macro social_badge(social) -%}
  {{ badge(*{
    "connected": ("Connected", "success"),
    "not_connected": ("Not connected", "neutral"),
    "token_expired": ("Expired", "danger"),
    "access_denied": ("Access denied", "danger"),
  }[social.status]) }}
{%- endmacro %}

{% macro shop_badge(shop) -%}
  {% if shop.status != "connected" %}{{ badge("Not connected") }}
  {% elif shop.last_event_at %}{{ badge("Connected", "success") }}
  {% else %}{{ badge("Waiting", "warning") }}{% endif %}
{%- endmacro %}

{% macro automation_tabs(is_stopped_selected) -%}
  <nav class="segments" aria-label="Automations">
    <a href="{{ url_for('.show_automations') }}" aria-current="{{ 'false' if is_stopped_selected else 'page' }}">Keywords</a>
    <a href="{{ url_for('.show_stopped_conversations') }}" aria-current="{{ 'page' if is_stopped_selected else 'false' }}">Stopped DMs</a>
  </nav>
{%- endmacro %}
