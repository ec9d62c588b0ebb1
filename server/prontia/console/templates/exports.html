{% extends "layouts/clinic.html" %}
{% set section = "exports" %}
{% set text = messages.exports %}

{% macro download_row(kind, icon, label, hint) %}
  {% call ui.row(ui.tile(icon), t(label), [t(hint)]) %}
    <button class="button tonal" formaction="{{ clinic_path }}/exports/{{ kind }}"
            aria-label="{{ t(text.DOWNLOAD) }}: {{ t(label) }}">
      {{ ui.icon("tray-arrow-down") }}{{ t(text.DOWNLOAD) }}
    </button>
  {% endcall %}
{% endmacro %}

{% block title %}{{ t(messages.navigation.EXPORTS) }}{% endblock %}
{% block description %}{{ t(text.DESCRIPTION) }}{% endblock %}

{% block content %}
  {% call actions.post_form(class="card stack download") %}
    {{ ui.heading(text.BY_PERIOD) }}
    <div class="columns narrow">
      {{ fields.input("startDate", common.START_DATE, type="date") }}
      {{ fields.input("endDate", common.END_DATE, type="date") }}
    </div>
    <ul class="rows">
      {{ download_row("appointments", "calendar-outline", text.APPOINTMENTS, text.APPOINTMENTS_HINT) }}
      {{ download_row("titles", "wallet-outline", text.TITLES, text.TITLES_HINT) }}
      {{ download_row("timesheets", "clock-outline", text.TIMESHEETS, text.TIMESHEETS_HINT) }}
    </ul>
  {% endcall %}
  {% call actions.post_form(class="download") %}
    <ul class="card rows">
      {{ download_row("patients", "account-group-outline", messages.navigation.PATIENTS, text.PATIENTS_HINT) }}
      {{ ui.row(ui.tile("file-document-outline"), t(messages.patients.RECORD), [t(text.RECORD_HINT)], "/patients") }}
    </ul>
  {% endcall %}
{% endblock %}
