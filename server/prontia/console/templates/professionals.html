{% extends "layouts/clinic.html" %}
{% set section = "professionals" %}
{% set text = messages.professionals %}

{% block title %}{{ t(messages.navigation.PROFESSIONALS) }}{% endblock %}
{% block description %}{{ t(text.DESCRIPTION) }}{% endblock %}
{% block page_actions %}{{ actions.add_link("/professionals/new", text.ADD) }}{% endblock %}

{% block content %}
  <ul class="card rows">
    {% for professional in professionals %}
      {% call ui.row(ui.avatar(professional.name), professional.name,
                     [professional.specialty, professional.council_number], "/professionals/" ~ professional.id) %}
        {% if not professional.active %}
          {{ ui.pill(common.INACTIVE, "neutral") }}
        {% elif not service_ids[professional.id] %}
          {{ ui.pill(text.NO_SERVICES, "warning") }}
        {% elif not working_hours[professional.id] %}
          {{ ui.pill(text.NO_HOURS, "warning") }}
        {% endif %}
      {% endcall %}
    {% else %}
      {{ ui.empty_state("stethoscope", text.EMPTY, text.EMPTY_HINT) }}
    {% endfor %}
  </ul>
{% endblock %}
