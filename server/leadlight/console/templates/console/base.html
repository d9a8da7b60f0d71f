{% import "console/macros.html" as ui -%}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>{% block title %}{% endblock %} · Leadlight</title>
    <link rel="icon" href="{{ url_for('console.static', filename='logo.svg') }}" />
    {% for name in ("tokens", "components", "layout", "pages") %}
      <link rel="stylesheet" href="{{ url_for('console.static', filename=name ~ '.css') }}" />
    {% endfor %}
    {% for name in ("controls", "passkeys") %}
      <script type="module" src="{{ url_for('console.static', filename=name ~ '.js') }}"></script>
    {% endfor %}
  </head>
  <body>
    {% block body %}{% endblock %}
  </body>
</html>
