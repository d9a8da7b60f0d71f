{% extends "console/workspace_layout.html" %}
{% block title %}Overview{% endblock %}
{% block content %}
  {% set social, shop = connections.social, connections.shop %}
  {% set connections_url = url_for("console.connections.show_connections") %}
  {% set steps = [
    {"is_done": social.status == "connected", "title": "Connect Instagram", "url": connections_url,
     "message": "Comments, DMs and story replies start arriving as leads."},
    {"is_done": automations, "title": "Create an automation", "url": url_for("console.automations.create_automation"),
     "message": "Answer a keyword with a DM, and send your freebie by email."},
    {"is_done": shop.status == "connected", "title": "Connect your shop", "url": connections_url,
     "message": "See your net income, and which leads went on to buy."},
  ] %}
  {% set next_step = steps | rejectattr("is_done") | first %}
  <section class="hero stack">
    {% if next_step and g.caller.is_owner %}
      <div class="progress" aria-hidden="true">
        {% for step in steps | selectattr("is_done") %}<span class="done"></span>{% endfor %}
        {% for step in steps | rejectattr("is_done") %}<span></span>{% endfor %}
      </div>
      <div class="heading">
        <p>Setup · {{ steps | selectattr("is_done") | list | length }} of {{ steps | length }} done</p>
        <h2>{{ next_step.title }}</h2>
        <p>{{ next_step.message }}</p>
      </div>
      <a class="button inverse" href="{{ next_step.url }}">Continue setup{{ ui.icon("chevron-right") }}</a>
    {% else %}
      <h2 class="hero-label">Your automations so far</h2>
      <dl class="figures">
        {{ ui.figure("Asked", automations | sum("started_count")) }}
        {{ ui.figure("Gave email", automations | sum("email_count")) }}
        {{ ui.figure("Opened", automations | sum("opened_count")) }}
      </dl>
    {% endif %}
  </section>

  <div class="card rows">
    {% macro link_row(url, icon_name, tone, title, detail, badge="") %}
      <a class="row" href="{{ url }}">
        {{ ui.icon_tile(icon_name, tone) }}
        <span class="row-text"><strong>{{ title }}</strong><span>{{ detail }}</span></span>
        {{ badge }}{{ ui.icon("chevron-right") }}
      </a>
    {% endmacro %}
    {{ link_row(connections_url, "instagram", "pink", "Instagram", "@" ~ social.username if social.username else "Leads and DMs", ui.social_badge(social)) }}
    {{ link_row(connections_url, "shopping-outline", "success", "Shop", "Orders and sign-ups", ui.shop_badge(shop)) }}
    {{ link_row(url_for("console.automations.show_automations"), "lightning-bolt-outline", "accent", "Automations", automations | selectattr("is_active") | list | length | format_count("active keyword")) }}
    {{ link_row(url_for("console.workspace.edit_workspace"), "account-multiple-outline", "info", "Team", members | map(attribute="name") | join(", ")) }}
  </div>

  <div class="card row">
    {{ ui.icon_tile("cellphone", "warning") }}
    <span class="row-text"><strong>Leads, DMs and income are in the app</strong><span>Sign in on your phone as {{ g.user.email }}, with the same password and passkey.</span></span>
  </div>
{% endblock %}
