{# Forms, buttons and confirmations. A `path` is relative to the clinic's URL. #}
{% from "macros/ui.html" import icon %}

{# Without an `action`, the form posts to the page's own URL. Other arguments become attributes. #}
{% macro post_form(action=none) %}
  <form method="post" novalidate {{ dict(action=action, **kwargs) | xmlattr }}>
    <input type="hidden" name="csrfToken" value="{{ csrf_token }}">
    {{ caller() }}
  </form>
{% endmacro %}

{% macro link(path, label, icon_name=none, style="") %}
  <a class="button {{ style }}" href="{{ clinic_path }}{{ path }}">{{ icon(icon_name) if icon_name }}{{ t(label) }}</a>
{% endmacro %}

{% macro add_link(path, label) %}
  <div class="actions">{{ link(path, label, "plus") }}</div>
{% endmacro %}

{% macro submit(label=messages.common.SAVE) %}
  <div class="actions"><button class="button">{{ t(label) }}</button></div>
{% endmacro %}

{% macro print_button() %}
  <button class="button" data-print>{{ icon("printer-outline") }}{{ t(messages.common.PRINT) }}</button>
{% endmacro %}

{# Posts to `path` with the field `flag` checked. #}
{% macro flag_button(path, label, flag) %}
  {% call post_form(clinic_path ~ path) %}
    <button class="button tonal" name="{{ flag }}" value="True">{{ t(label) }}</button>
  {% endcall %}
{% endmacro %}

{# Posts to `path` after a confirmation. #}
{% macro confirm_button(path, label, consequence, tone="error", extra_fields="") %}
  <button type="button" class="button tonal {{ tone }}" popovertarget="{{ path }}">{{ t(label) }}</button>
  <dialog id="{{ path }}" class="sheet" popover aria-label="{{ t(label) }}">
    {% call post_form(clinic_path ~ path, class="stack") %}
      <h2>{{ t(label) }}</h2>
      <p class="muted">{{ t(consequence) }}</p>
      {{ extra_fields }}
      <div class="actions">
        <button type="button" class="button tonal neutral" popovertarget="{{ path }}">
          {{ t(messages.common.CANCEL) }}
        </button>
        <button class="button tonal {{ tone }}">{{ t(label) }}</button>
      </div>
    {% endcall %}
  </dialog>
{% endmacro %}

{# Deactivates or reactivates the row at `path`. #}
{% macro activation_card(path, is_active, consequence) %}
  {% set common = messages.common %}
  <section class="card page-header">
    <div>
      <h2>{{ t(common.IN_USE if is_active else common.INACTIVE) }}</h2>
      <p class="muted">{{ t(common.DEACTIVATE_HINT if is_active else common.REACTIVATE_HINT) }}</p>
    </div>
    <div class="actions">
      {% if is_active %}
        {{ confirm_button(path ~ "/active", common.DEACTIVATE, consequence) }}
      {% else %}
        {{ flag_button(path ~ "/active", common.REACTIVATE, "active") }}
      {% endif %}
    </div>
  </section>
{% endmacro %}
