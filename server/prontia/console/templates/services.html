{% extends "layouts/clinic.html" %}
{% set section = "services" %}
{% set text = messages.services %}

{% block title %}{{ t(messages.navigation.SERVICES) }}{% endblock %}
{% block description %}{{ t(text.DESCRIPTION) }}{% endblock %}
{% block page_actions %}{{ actions.add_link("/services/new", text.ADD) }}{% endblock %}

{% block content %}
  <ul class="card rows">
    {% for service in services %}
      {% call ui.row(ui.tile("tag-outline"), service.name, [service.duration_minutes ~ " min"], "/services/" ~ service.id) %}
        {% if not service.active %}
          {{ ui.pill(common.INACTIVE, "neutral") }}
        {% elif service.id not in offered_ids %}
          {{ ui.pill(text.NOT_OFFERED, "warning") }}
        {% endif %}
        {% if service.price is not none %}<strong class="figure">{{ service.price | money }}</strong>{% endif %}
      {% endcall %}
    {% else %}
      {{ ui.empty_state("tag-outline", text.EMPTY, text.EMPTY_HINT) }}
    {% endfor %}
  </ul>
{% endblock %}
