{% extends "layouts/clinic.html" %}
{% set section = "closures" %}
{% set text = messages.closures %}

{% block title %}{{ t(text.ADD) }}{% endblock %}
{% block back_link %}{{ ui.back_link("/closures", t(messages.navigation.CLOSURES)) }}{% endblock %}

{% block content %}
  {% call actions.post_form(class="card stack") %}
    {{ fields.hidden("id") }}
    <div class="columns">
      {{ fields.input("reason", text.REASON) }}
      {{ fields.select("professionalId", text.APPLIES_TO, professional_names, empty_label=text.WHOLE_CLINIC) }}
      {{ fields.input("startDate", common.START_DATE, type="date") }}
      {{ fields.input("endDate", common.END_DATE, text.END_DATE_HINT, type="date", is_optional=true) }}
      {{ fields.input("startTime", text.START_TIME, text.TIME_HINT, type="time", is_optional=true) }}
      {{ fields.input("endTime", text.END_TIME, type="time", is_optional=true) }}
    </div>
    {{ actions.submit() }}
  {% endcall %}
{% endblock %}
