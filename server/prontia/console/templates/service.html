{% extends "layouts/clinic.html" %}
{% set section = "services" %}
{% set text = messages.services %}

{% block title %}{{ service.name if service else t(text.ADD) }}{% endblock %}
{% block back_link %}{{ ui.back_link("/services", t(messages.navigation.SERVICES)) }}{% endblock %}

{% block content %}
  {% call actions.post_form(class="card stack") %}
    {{ fields.input("name", common.NAME) }}
    <div class="columns">
      {{ fields.input("durationMinutes", text.DURATION, text.DURATION_HINT, inputmode="numeric") }}
      {{ fields.input("price", text.PRICE, is_optional=true, inputmode="decimal") }}
    </div>
    {{ actions.submit() }}
  {% endcall %}
  {% if service %}
    {{ actions.activation_card("/services/" ~ service.id, service.active, text.DEACTIVATE_CONSEQUENCE) }}
  {% endif %}
{% endblock %}
