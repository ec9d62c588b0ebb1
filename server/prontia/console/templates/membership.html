{% extends "layouts/clinic.html" %}
{% import "macros/memberships.html" as membership_ui with context %}
{% set section = "accounts" %}
{% set text = messages.memberships %}
{% set path = "/memberships/" ~ membership.id %}

{% block title %}{{ t(text.PATIENT_ACCESS, name=patient.name) if patient else t(text.STAFF_ACCESS) }}{% endblock %}
{% block back_link %}{{ ui.back_link("/accounts/" ~ user.id, user.display_name) }}{% endblock %}

{% block content %}
  {% call actions.post_form(clinic_path ~ path, class="card stack") %}
    {{ membership_ui.inputs(patient, professional_names) }}
    {{ actions.submit() }}
  {% endcall %}
  {{ actions.activation_card(path, membership.active, text.DEACTIVATE_CONSEQUENCE) }}
{% endblock %}
