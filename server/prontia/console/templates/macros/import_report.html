{% import "macros/ui.html" as ui with context %}
{% set text = messages.patient_import %}
{% set max_error_count = 1000 %}

{% macro counters(report) %}
  <div class="card counters">
    {{ ui.counter(report.created_count, text.NEW_PATIENTS) }}
    {{ ui.counter(report.skipped_count, text.SKIPPED) }}
    {{ ui.counter(report.errors | unique(attribute="row") | list | length, text.ROWS_WITH_ERRORS) }}
  </div>
{% endmacro %}

{% macro remainder(items, shown_count) %}
  {% if items | length > shown_count %}
    <p class="muted">{{ t(text.AND_MORE, count=(items | length - shown_count) | number) }}</p>
  {% endif %}
{% endmacro %}

{% macro errors(report) %}
  {% if report.errors %}
    <section class="card stack">
      {{ ui.heading(text.ROWS_WITH_ERRORS, text.ERRORS_HINT) }}
      <ul class="rows">
        {% for error in report.errors[:max_error_count] %}
          {% call ui.row(ui.tile("alert-circle-outline", "error"), t(text.ROW, row=error.row),
                         [t(messages.errors.BY_CODE.get(error.code, messages.validation.INVALID))]) %}
            {% if error.value %}<span class="pill neutral">{{ error.value | truncate(40, true) }}</span>{% endif %}
          {% endcall %}
        {% endfor %}
      </ul>
      {{ remainder(report.errors, max_error_count) }}
    </section>
  {% endif %}
{% endmacro %}
