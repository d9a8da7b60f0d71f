{% extends "console/base.html" %}
{% block body %}
  <div class="entry">
    <header class="entry-header">
      {{ ui.brand() }}
      <img class="entry-window" src="{{ url_for('console.static', filename='window.svg') }}" alt="" />
      <p class="entry-tagline">From a comment<br />to a customer.</p>
    </header>
    <main class="entry-panel">
      <div class="stack">
        {% block symbol %}{% endblock %}
        <div class="heading">
          <h1>{{ self.title() }}</h1>
          <p class="secondary-text">{% block introduction %}{% endblock %}</p>
        </div>
        {% include "console/flashes.html" %}
        {% block content %}{% endblock %}
      </div>
    </main>
  </div>
{% endblock %}
