{% for tone, message in get_flashed_messages(with_categories=true) %}
  {{ ui.notice(message, tone) }}
{% endfor %}
