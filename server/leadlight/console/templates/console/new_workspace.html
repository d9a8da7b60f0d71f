{% extends "console/entry_layout.html" %}
{% block title %}Create your workspace{% endblock %}
{% block introduction %}It holds your leads, DMs, stories and sales. The time zone and currency can’t be changed later.{% endblock %}
{% block content %}
  <form method="post" class="stack">
    {{ ui.csrf_field() }}
    {{ ui.field(form, "name", "Workspace name", "Your audience sees it as the sender of freebie emails.", autocomplete="organization") }}
    {{ ui.field(form, "time_zone", "Time zone", "Your days and weeks of income follow it.", options=time_zones, **{"data-detect-time-zone": none if form.field_errors else ""}) }}
    {{ ui.field(form, "currency", "Currency", "The one that your shop charges in.", options=currencies) }}
    <button class="button primary">Create workspace</button>
  </form>
  {{ ui.action_button(url_for("console.sign_in.sign_out"), "Sign out", "quiet wide") }}
{% endblock %}
