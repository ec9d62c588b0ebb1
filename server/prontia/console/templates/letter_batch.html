{% extends "layouts/clinic.html" %}
{% set section = "patients" %}
{% set text = messages.letters %}

{% block title %}{{ t(text.TITLE) }}{% endblock %}
{% block description %}{{ t(text.DESCRIPTION, count=batch_size) }}{% endblock %}
{% block back_link %}{{ ui.back_link("/patients", t(messages.navigation.PATIENTS)) }}{% endblock %}

{% block content %}
  {{ fields.search(messages.patients.SEARCH) }}
  {% call actions.post_form(class="stack") %}
    {% if page.rows %}
      <div class="card columns">
        <label class="checkbox"><input type="checkbox" data-select-all>{{ t(text.SELECT_ALL) }}</label>
        {{ fields.mail_checkbox() }}
      </div>
    {% endif %}
    <ul class="card rows">
      {% for patient in page.rows %}
        <li>
          <label class="row checkbox">
            <input type="checkbox" name="patientIds" value="{{ patient.id }}">
            <span>
              <strong>{{ patient.name }}</strong>
              <small>{{ ui.patient_details(patient) }}</small>
            </span>
          </label>
        </li>
      {% else %}
        {{ ui.no_results() if form.get_value("query") else ui.empty_state("email-outline", text.EMPTY, text.EMPTY_HINT) }}
      {% endfor %}
    </ul>
    {% if page.rows %}
      {{ actions.submit(text.CREATE) }}
    {% endif %}
  {% endcall %}
  {{ ui.pagination(page.next_cursor) }}
{% endblock %}
