{% extends "console/workspace_layout.html" %}
{% block title %}Connections{% endblock %}
{% block content %}
  {% set social, shop = connections.social, connections.shop %}
  <section class="card stack" aria-label="Instagram">
    <div class="row">
      {{ ui.icon_tile("instagram", "pink") }}
      <div class="row-text"><h2>Instagram</h2><span>{{ "@" ~ social.username if social.username else "Professional account" }}</span></div>
      {{ ui.social_badge(social) }}
    </div>
    {% if social.status == "not_connected" %}
      <p class="secondary-text">Keyword comments, DMs and story replies become leads. Your recent conversations are imported, and no automation answers them.</p>
    {% else %}
      {% if social.status == "token_expired" %}
        {{ ui.notice("Instagram has signed Leadlight out. Replies and automations can’t be sent until you reconnect.", "warning") }}
      {% elif social.status == "access_denied" %}
        {{ ui.notice("Instagram refused access to your messages. Allow access to messages in Instagram’s settings, then reconnect.", "warning") }}
      {% endif %}
      <dl class="facts">
        <div><dt>Last event</dt><dd>{{ social.last_event_at | format_relative_time if social.last_event_at else "None yet" }}</dd></div>
        <div><dt>Audience synced</dt><dd>{{ social.last_synced_at | format_relative_time if social.last_synced_at else "Not yet" }}</dd></div>
      </dl>
    {% endif %}
    {% if g.caller.is_owner %}
      <div class="actions">
        {% if social.status == "not_connected" %}
          {{ ui.action_button(url_for(".connect_instagram"), "Connect Instagram", "primary") }}
        {% else %}
          {{ ui.action_button(url_for(".connect_instagram"), "Reconnect", "secondary" if social.status == "connected" else "primary") }}
          {{ ui.confirmed_action("disconnect-instagram", url_for(".disconnect_instagram"), "Disconnect", "Disconnect Instagram?", "New comments and DMs stop arriving, and nothing can be sent. Your leads and conversations stay.", "quiet-danger") }}
        {% endif %}
      </div>
    {% endif %}
  </section>

  <section class="card stack" aria-label="Shop">
    <div class="row">
      {{ ui.icon_tile("shopping-outline", "success") }}
      <div class="row-text"><h2>Shop</h2><span>Webhook</span></div>
      {{ ui.shop_badge(shop) }}
    </div>
    {% if shop.status == "not_connected" %}
      <p class="secondary-text">Your shop and website report orders, refunds, sign-ups and page views to a private webhook.</p>
      {% if g.caller.is_owner %}<div class="actions">{{ ui.action_button(url_for(".connect_shop"), "Create webhook", "primary") }}</div>{% endif %}
    {% else %}
      {% if shop.last_error %}
        {{ ui.notice("Refused %s: %s" % (shop.last_error_at | format_relative_time, shop.last_error), "warning") }}
      {% endif %}
      {{ ui.copy_field("webhook-url", "Webhook URL", webhook_url) }}
      {{ ui.copy_field("webhook-secret", "Signing secret", webhook_secret, is_secret=true) if webhook_secret }}
      <dl class="facts">
        <div><dt>Last event</dt><dd>{{ shop.last_event_at | format_relative_time if shop.last_event_at else "None yet" }}</dd></div>
      </dl>
      {% if g.caller.is_owner %}
        <div class="actions">
          {{ ui.confirmed_action("rotate-secret", url_for(".rotate_shop_secret"), "Replace secret", "Replace the secret?", "The current secret stops working at once. Your shop’s events are refused until you give it the new one.") }}
          {{ ui.confirmed_action("disconnect-shop", url_for(".disconnect_shop"), "Disconnect", "Disconnect your shop?", "New orders and sign-ups stop arriving. Your past orders stay.", "quiet-danger") }}
        </div>
      {% endif %}
    {% endif %}
  </section>

  {% if shop.status == "connected" %}{% include "console/shop_event_format.html" %}{% endif %}
{% endblock %}
