{% extends "layouts/clinic.html" %}
{% set section = "anamnesis" %}
{% set text = messages.anamnesis %}

{% block title %}{{ t(messages.navigation.ANAMNESIS) }}{% endblock %}
{% block description %}{{ t(text.DESCRIPTION) }}{% endblock %}
{% block page_actions %}{{ actions.add_link("/anamnesis/new", text.ADD) }}{% endblock %}

{% block content %}
  <ul class="card rows">
    {% for questionnaire in questionnaires %}
      {% call ui.row(ui.tile("clipboard-text-outline"), questionnaire.name,
                     [t(text.QUESTIONS) ~ ": " ~ questionnaire.questions | length], "/anamnesis/" ~ questionnaire.id) %}
        {{ ui.pill(text.DEFAULT) if questionnaire.is_default }}
        {{ ui.pill(common.INACTIVE, "neutral") if not questionnaire.active }}
      {% endcall %}
    {% else %}
      {{ ui.empty_state("clipboard-text-outline", text.EMPTY, text.EMPTY_HINT) }}
    {% endfor %}
  </ul>
{% endblock %}
