{% extends "layouts/clinic.html" %}
{% set section = "import" %}
{% set text = messages.patient_import %}

{% block title %}{{ t(messages.navigation.IMPORT) }}{% endblock %}
{% block description %}{{ t(text.DESCRIPTION) }}{% endblock %}

{% block content %}
  {% call actions.post_form(clinic_path ~ "/import", class="card stack", enctype="multipart/form-data") %}
    {{ fields.input("file", text.FILE, text.FILE_HINT, type="file", accept=".csv,.xlsx") }}
    {{ actions.submit(text.PREVIEW) }}
  {% endcall %}
  <ul class="card rows">
    {{ ui.row(ui.tile("table"), t(text.COLUMNS), [t(text.COLUMNS_HINT)]) }}
    {{ ui.row(ui.tile("calendar-outline"), t(text.DATES), [t(text.DATES_HINT)]) }}
    {{ ui.row(ui.tile("content-duplicate"), t(text.DUPLICATES), [t(text.DUPLICATES_HINT)]) }}
  </ul>
{% endblock %}
