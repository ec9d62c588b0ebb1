{% extends "layouts/clinic.html" %}
{% import "macros/memberships.html" as membership_ui with context %}
{% set section = "patients" %}
{% set text = messages.patients %}

{% block title %}{{ patient.name }}{% endblock %}
{% block description %}{{ ui.patient_details(patient) }}{% endblock %}
{% block back_link %}{{ ui.back_link("/patients", t(messages.navigation.PATIENTS)) }}{% endblock %}

{% block content %}
  <section class="card stack">
    {{ ui.heading(text.ACCESS, text.ACCESS_HINT if memberships else text.NO_ACCESS_HINT) }}
    {% if memberships %}
      <ul class="rows">
        {% for details in memberships %}
          {% set user = details.user %}
          {% call ui.row(ui.avatar(user.display_name), user.display_name,
                         [membership_ui.role_name(details.membership), user.login], "/accounts/" ~ user.id) %}
            {{ membership_ui.user_status(user) }}
            {{ membership_ui.status(details) }}
          {% endcall %}
        {% endfor %}
      </ul>
    {% endif %}
    {{ actions.add_link("/access/account?patientId=" ~ patient.id, text.GIVE_ACCESS) }}
  </section>
  <section class="card page-header">
    {{ ui.heading(text.RECORD, text.RECORD_HINT) }}
    {% call actions.post_form(clinic_path ~ "/exports/records/" ~ patient.id, class="actions download") %}
      <button class="button tonal">{{ ui.icon("tray-arrow-down") }}{{ t(text.DOWNLOAD_RECORD) }}</button>
    {% endcall %}
  </section>
{% endblock %}
