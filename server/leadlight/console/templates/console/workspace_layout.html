{% extends "console/base.html" %}
{% block body %}
  <div class="shell">
    <header class="sidebar">
      {{ ui.brand() }}
      <nav class="tabs" aria-label="Console">
        {% for label, icon_name, section, view in (
          ("Overview", "home-variant-outline", "overview", "show_overview"),
          ("Automations", "lightning-bolt-outline", "automations", "show_automations"),
          ("Connections", "power-plug-outline", "connections", "show_connections"),
          ("Stories", "image-multiple-outline", "stories", "show_stories"),
          ("Workspace", "account-multiple-outline", "workspace", "edit_workspace"),
        ) %}
          <a href="{{ url_for('console.%s.%s' % (section, view)) }}" aria-current="{{ 'page' if request.blueprint == 'console.' ~ section else 'false' }}">{{ ui.icon(icon_name) }}<span>{{ label }}</span></a>
        {% endfor %}
      </nav>
      <a class="account-link" href="{{ url_for('console.account.edit_account') }}" aria-label="Your account">
        {{ ui.avatar(g.user.name) }}
        <span class="row-text"><strong>{{ g.user.name }}</strong><span>{{ g.user.role | capitalize }}</span></span>
      </a>
    </header>
    <main class="page stack">
      <div class="page-header">
        <div class="heading">
          {% block eyebrow %}<p class="secondary-text"><bdi>{{ g.workspace.name }}</bdi></p>{% endblock %}
          <h1><bdi>{{ self.title() }}</bdi></h1>
        </div>
        {% block actions %}{{ ui.badge("View only") if not g.caller.is_owner }}{% endblock %}
      </div>
      {% include "console/flashes.html" %}
      {% block content %}{% endblock %}
    </main>
  </div>
{% endblock %}
