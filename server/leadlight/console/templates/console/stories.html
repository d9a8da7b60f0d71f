{% extends "console/workspace_layout.html" %}
{% block title %}Stories{% endblock %}
{% block content %}
  {% if stories %}
    <ul class="frame-grid">
      {% for story in stories %}
        <li>
          <a class="story-link" href="{{ url_for('.edit_story', story_id=story.id) }}">
            {% if story.export_keys %}
              <img class="frame" src="{{ url_for('.get_frame', media_key=story.export_keys[0]) }}" alt="" loading="lazy" />
            {% else %}
              <span class="frame placeholder">{{ ui.icon("image-multiple-outline") }}Not exported</span>
            {% endif %}
            <span class="row-text">
              <strong class="single-line"><bdi>{{ story.title }}</bdi></strong>
              <span>{{ story.frame_count | format_count("frame") }} · {{ story.updated_at | format_relative_time }}</span>
            </span>
          </a>
        </li>
      {% endfor %}
    </ul>
  {% else %}
    {{ ui.empty_state("image-multiple-outline", "No stories yet", "Make one in the app. It syncs here, with the frames that you export.") }}
  {% endif %}
{% endblock %}
