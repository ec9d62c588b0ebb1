{# The parts of a page. A `label`, `title` or `hint` is a Message, and other text is a string. #}

{% macro icon(name) -%}
  <svg class="icon" aria-hidden="true"><use href="{{ urls.STATIC_PATH }}/icons.svg?v={{ version }}#{{ name }}"/></svg>
{%- endmacro %}

{% macro tile(icon_name, tone="") %}
  <span class="tile {{ tone }}">{{ icon(icon_name) }}</span>
{% endmacro %}

{% macro avatar(name) %}
  <span class="avatar" aria-hidden="true">{{ name | initials }}</span>
{% endmacro %}

{% macro pill(label, tone="") %}
  <span class="pill {{ tone }}">{{ t(label) }}</span>
{% endmacro %}

{% macro counter(count, label) %}
  <div><strong class="figure">{{ count | number }}</strong><small>{{ t(label) }}</small></div>
{% endmacro %}

{% macro current(is_current) -%}
  {% if is_current %}aria-current="true"{% endif %}
{%- endmacro %}

{% macro chip_link(href, label, is_current) %}
  <a class="chip" href="{{ href }}" {{ current(is_current) }}>{{ t(label) }}</a>
{% endmacro %}

{% macro back_link(path, text) %}
  <a class="back-link" href="{{ clinic_path }}{{ path }}">{{ icon("chevron-left") }}{{ text }}</a>
{% endmacro %}

{% macro banner(text, tone="") %}
  {% set icons = {"error": "alert-circle-outline", "warning": "alert-outline", "success": "check-circle"} %}
  <p class="banner {{ tone }}" {% if tone == "error" %}role="alert"{% endif %}>
    {{ icon(icons.get(tone, "information-outline")) }}<span>{{ text }}</span>
  </p>
{% endmacro %}

{% macro heading(title, hint=none) %}
  <div>
    <h2>{{ t(title) }}</h2>
    {% if hint %}<p class="muted">{{ t(hint) }}</p>{% endif %}
  </div>
{% endmacro %}

{# `details` are joined in one caption, without the empty ones. The caller's content follows them. #}
{% macro row(leading, text, details=[], path=none, caller=none) %}
  {% set tag = "a" if path else "div" %}
  <li>
    <{{ tag }} class="row" {% if path %}href="{{ clinic_path }}{{ path }}"{% endif %}>
      {{ leading }}
      <div class="row-body">
        <div><strong>{{ text }}</strong><small>{{ details | select | join(" · ") }}</small></div>
        {% set trailing = caller() | trim if caller %}
        {% if trailing %}<div class="row-end">{{ trailing }}</div>{% endif %}
      </div>
      {{ icon("chevron-right") if path }}
    </{{ tag }}>
  </li>
{% endmacro %}

{% macro empty_state(icon_name, title, hint) %}
  <li class="empty-state">
    <span class="avatar">{{ icon(icon_name) }}</span>
    <h2>{{ t(title) }}</h2>
    <p class="muted">{{ t(hint) }}</p>
  </li>
{% endmacro %}

{% macro no_results() %}
  {{ empty_state("magnify", messages.common.NO_RESULTS, messages.common.NO_RESULTS_HINT) }}
{% endmacro %}

{% macro pagination(next_cursor) %}
  <div class="actions centered">
    {% if request.query_params.get("cursor") %}
      <a class="button tonal" href="?{{ request.url.remove_query_params("cursor").query }}">
        {{ t(messages.common.FIRST_PAGE) }}
      </a>
    {% endif %}
    {% if next_cursor %}
      {% set next_url = request.url.remove_query_params("notice").include_query_params(cursor=next_cursor) %}
      <a class="button tonal" rel="next" href="?{{ next_url.query }}">{{ t(messages.common.NEXT_PAGE) }}</a>
    {% endif %}
  </div>
{% endmacro %}

{% macro affected_appointments(appointments, hint) %}
  <section class="card stack">
    {{ heading(messages.common.AFFECTED_APPOINTMENTS) }}
    {{ banner(t(hint) ~ " " ~ t(messages.common.NOTHING_CANCELLED), "warning") }}
    <ul class="rows">
      {% for appointment in appointments %}
        {% call row(avatar(appointment.patient_name), appointment.patient_name,
                    [appointment.service, appointment.professional_name]) %}
          <strong class="figure">{{ appointment.start | instant(scope.timezone) }}</strong>
        {% endcall %}
      {% endfor %}
    </ul>
  </section>
{% endmacro %}

{% macro patient_details(patient) %}
  {% set birth_date = patient.birth_date and patient.birth_date | date %}
  {% for text in [birth_date, patient.phone and patient.phone | phone, patient.email] if text %}
    <span>{{ text }}{{ " ·" if not loop.last }}</span>
  {% endfor %}
{% endmacro %}
