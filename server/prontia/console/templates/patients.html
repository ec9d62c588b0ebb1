{% extends "layouts/clinic.html" %}
{% set section = "patients" %}
{% set text = messages.patients %}
{# With a login, the list chooses the patient whom that account gets access to. #}
{% set login = form.get_value("login") %}

{% block title %}{{ t(text.CHOOSE if login else messages.navigation.PATIENTS) }}{% endblock %}
{% block description %}{{ t(text.CHOOSE_HINT, login=login) if login else t(text.DESCRIPTION) }}{% endblock %}

{% block page_actions %}
  {% if not login %}
    <div class="actions">
      {{ actions.link("/letters", messages.letters.TITLE, "email-outline", "tonal") }}
      {{ actions.link("/patients/new", text.ADD, "plus") }}
    </div>
  {% endif %}
{% endblock %}

{% block content %}
  {{ fields.search(text.SEARCH, "login") }}
  <ul class="card rows">
    {% for patient in page.items %}
      {% set access_path = "/access/membership?" ~ {"patientId": patient.id, "login": login} | urlencode %}
      {% call ui.row(ui.avatar(patient.name), patient.name, [ui.patient_details(patient)],
                     access_path if login else "/patients/" ~ patient.id) %}
        {{ ui.pill(text.HAS_ACCESS, "success") if patient.id in ids_with_access else ui.pill(text.NO_ACCESS, "neutral") }}
      {% endcall %}
    {% else %}
      {{ ui.no_results() if form.get_value("query") else ui.empty_state("account-group-outline", text.EMPTY, text.EMPTY_HINT) }}
    {% endfor %}
  </ul>
  {{ ui.pagination(page.next_cursor) }}
{% endblock %}
