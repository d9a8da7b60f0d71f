{% extends "console/entry_layout.html" %}
{% block symbol %}<span class="illustration">{{ ui.icon(page.icon) }}</span>{% endblock %}
{% block title %}{{ page.title }}{% endblock %}
{% block introduction %}{{ page.message }}{% endblock %}
{% block content %}
  <a class="button primary" href="{{ url_for('console.overview.show_overview') }}">Open the console</a>
  {% if request.endpoint == "console.links.reset_password" %}
    <a class="text-button" href="{{ url_for('console.links.request_password_reset') }}">Email me a new link</a>
  {% endif %}
  {% if status_code >= 500 %}<p class="caption">Reference: {{ g.request_id }}</p>{% endif %}
{% endblock %}
