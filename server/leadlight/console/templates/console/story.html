{% extends "console/workspace_layout.html" %}
{% block title %}{{ story.title }}{% endblock %}
{% block eyebrow %}<a class="back-link" href="{{ url_for('.show_stories') }}">{{ ui.icon("chevron-left") }}Stories</a>{% endblock %}
{% block content %}
  <form method="post" class="card inline-form">
    {{ ui.csrf_field() }}
    {{ ui.field(form, "title", "Title", autocomplete="off") }}
    <button class="button secondary">Rename</button>
  </form>
  {% if story.export_keys %}
    <div class="row">
      <div class="row-text"><h2>{{ story.export_keys | length | format_count("frame") }}</h2><span>Exported {{ story.exported_at | format_relative_time }}</span></div>
      <a class="button primary compact" href="{{ url_for('.download_frames', story_id=story.id) }}" download>{{ ui.icon("tray-arrow-down") }}Download all</a>
    </div>
    {% if story.exported_at < story.updated_at %}
      {{ ui.notice("The story was edited or renamed after this export. Export it again in the app for the latest frames.", "info") }}
    {% endif %}
    <ul class="frame-grid">
      {% for key in story.export_keys %}
        <li class="story-link">
          <img class="frame" src="{{ url_for('.get_frame', media_key=key) }}" alt="Frame {{ loop.index }}" loading="lazy" />
          <a class="button secondary compact" href="{{ url_for('.get_frame', media_key=key) }}" download="frame-{{ loop.index }}" aria-label="Download frame {{ loop.index }}">{{ ui.icon("tray-arrow-down") }}Frame {{ loop.index }}</a>
        </li>
      {% endfor %}
    </ul>
  {% else %}
    {{ ui.empty_state("tray-arrow-down", "Not exported yet", "Export this story in the app, and its frames appear here to download.") }}
  {% endif %}
{% endblock %}
