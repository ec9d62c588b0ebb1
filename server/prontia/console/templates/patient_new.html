{% extends "layouts/clinic.html" %}
{% set section = "patients" %}
{% set text = messages.patients %}

{% block title %}{{ t(text.ADD) }}{% endblock %}
{% block back_link %}{{ ui.back_link("/patients", t(messages.navigation.PATIENTS)) }}{% endblock %}

{% block content %}
  {% call actions.post_form(class="card stack") %}
    {{ fields.hidden("id") }}
    {{ fields.input("name", common.NAME) }}
    <div class="columns">
      {{ fields.input("birthDate", text.BIRTH_DATE, type="date", is_optional=true) }}
      {{ fields.input("taxId", "CPF", is_optional=true, inputmode="numeric") }}
      {{ fields.input("phone", messages.clinic.PHONE, type="tel", is_optional=true) }}
      {{ fields.input("email", common.EMAIL, type="email", is_optional=true) }}
    </div>
    {{ actions.submit() }}
  {% endcall %}
{% endblock %}
