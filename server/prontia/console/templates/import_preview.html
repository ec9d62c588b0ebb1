{% extends "layouts/clinic.html" %}
{% import "macros/import_report.html" as report_ui with context %}
{% set section = "import" %}
{% set text = messages.patient_import %}
{% set sample_size = 5 %}

{% block title %}{{ t(text.PREVIEW_TITLE) }}{% endblock %}
{% block description %}{{ form.get_value("fileName") }}{% endblock %}
{% block back_link %}{{ ui.back_link("/import", t(text.OTHER_FILE)) }}{% endblock %}

{% block content %}
  {% call actions.post_form(clinic_path ~ "/import/confirm", class="stack") %}
    {{ ui.banner(t(text.NOT_YET_IMPORTED if new_patients else text.NOTHING_NEW)) }}
    {{ report_ui.counters(report) }}
    {% if report.ignored_columns %}
      {{ ui.banner(t(text.IGNORED_COLUMNS, names=report.ignored_columns | join(", ")), "warning") }}
    {% endif %}
    {% if new_patients %}
      <section class="card stack">
        {{ ui.heading(text.NEW_PATIENTS) }}
        <ul class="rows">
          {% for patient in new_patients[:sample_size] %}
            {{ ui.row(ui.avatar(patient.name), patient.name, [ui.patient_details(patient)]) }}
          {% endfor %}
        </ul>
        {{ report_ui.remainder(new_patients, sample_size) }}
      </section>
    {% endif %}
    {{ report_ui.errors(report) }}
    {% if new_patients %}
      {{ fields.hidden("uploadId") }}
      {{ actions.submit(text.CONFIRM) }}
    {% endif %}
  {% endcall %}
{% endblock %}
