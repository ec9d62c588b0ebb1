{% extends "layouts/clinic.html" %}
{% import "macros/memberships.html" as membership_ui with context %}
{% set section = "patients" if patient else "accounts" %}
{% set text = messages.access %}

{% block title -%}
  {{ t(messages.memberships.PATIENT_ACCESS, name=patient.name) if patient else t(messages.memberships.STAFF_ACCESS) }}
{%- endblock %}

{% block back_link %}
  {% if patient %}
    {{ ui.back_link("/patients/" ~ patient.id, patient.name) }}
  {% else %}
    {{ ui.back_link("/accounts", t(messages.navigation.ACCOUNTS)) }}
  {% endif %}
{% endblock %}

{% block content %}
  <div class="chips">
    {% for name, label in text.METHODS.items() %}
      {{ ui.chip_link(name ~ ("?patientId=" ~ patient.id if patient else ""), label, name == method) }}
    {% endfor %}
  </div>
  {% call actions.post_form(class="card stack") %}
    {{ ui.banner(t(text.METHOD_HINTS[method])) }}
    {{ membership_ui.inputs(patient, professional_names) }}
    {% if method == "account" %}
      {{ fields.input("name", common.NAME, text.NAME_HINT if patient else none) }}
      <div class="columns">
        {{ fields.input("login", messages.credentials.LOGIN, text.LOGIN_HINT, autocapitalize="none") }}
        {{ fields.input("email", common.EMAIL, type="email", is_optional=true) }}
      </div>
      {{ fields.mail_checkbox() }}
    {% elif method == "membership" %}
      {{ fields.input("login", messages.credentials.LOGIN, autocapitalize="none") }}
    {% endif %}
    {{ actions.submit(text.METHOD_ACTIONS[method]) }}
  {% endcall %}
{% endblock %}
