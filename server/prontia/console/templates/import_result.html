{% extends "layouts/clinic.html" %}
{% import "macros/import_report.html" as report_ui with context %}
{% set section = "import" %}

{% block title %}{{ t(messages.patient_import.FINISHED) }}{% endblock %}

{% block page_actions %}
  <div class="actions">{{ actions.link("/letters", messages.letters.TITLE, "email-outline") }}</div>
{% endblock %}

{% block content %}
  {{ ui.banner(t(messages.patient_import.FINISHED_HINT), "success") }}
  {{ report_ui.counters(report) }}
  {{ report_ui.errors(report) }}
{% endblock %}
