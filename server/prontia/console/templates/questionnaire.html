{% extends "layouts/clinic.html" %}
{% set section = "anamnesis" %}
{% set text = messages.anamnesis %}

{% macro question_fields(prefix, is_new) %}
  {{ fields.hidden(prefix ~ "id") }}
  {{ fields.input(prefix ~ "text", text.QUESTION) }}
  <div class="columns">
    {{ fields.select(prefix ~ "kind", text.KIND, text.KINDS) }}
    {{ fields.input(prefix ~ "position", text.POSITION, inputmode="numeric") }}
  </div>
  <div data-kinds="choice">{{ fields.textarea(prefix ~ "options", text.OPTIONS) }}</div>
  <div data-kinds="yes_no">
    {{ fields.input(prefix ~ "detailsPrompt", text.DETAILS_PROMPT, text.DETAILS_PROMPT_HINT, is_optional=true) }}
  </div>
  <div data-kinds="yes_no text">
    {{ fields.input(prefix ~ "alert", text.ALERT, text.ALERT_HINT, is_optional=true) }}
  </div>
  <div class="columns narrow">
    {{ fields.checkbox(prefix ~ "required", text.REQUIRED) }}
    {{ fields.checkbox(prefix ~ "isRemoved", text.REMOVE_QUESTION) if not is_new }}
  </div>
{% endmacro %}

{% block title %}{{ questionnaire.name if questionnaire else t(text.ADD) }}{% endblock %}
{% block description %}{{ t(text.EDIT_HINT) }}{% endblock %}
{% block back_link %}{{ ui.back_link("/anamnesis", t(messages.navigation.ANAMNESIS)) }}{% endblock %}

{% block content %}
  {% call actions.post_form(class="stack") %}
    <section class="card stack">
      {{ fields.input("name", common.NAME) }}
      <div class="columns">
        {{ fields.checkbox("isDefault", text.DEFAULT, text.DEFAULT_HINT) }}
        {{ fields.checkbox("active", common.AVAILABLE_TO_STAFF) }}
      </div>
    </section>
    <ul class="card rows" aria-label="{{ t(text.QUESTIONS) }}">
      {% for prefix in question_prefixes %}
        {% set has_error = prefix in form.field_errors | join(" ") %}
        <li>
          <details class="question" {{ "open" if has_error or loop.length == 1 }}>
            <summary class="row">
              <span class="tile">{{ ui.icon("plus") if loop.last else loop.index }}</span>
              <span class="row-body">
                <strong>{{ t(text.ADD_QUESTION) if loop.last else form.get_value(prefix ~ "text") }}</strong>
                {% if form.get_value(prefix ~ "alert") %}
                  <span class="pill error">{{ form.get_value(prefix ~ "alert") }}</span>
                {% endif %}
              </span>
              {{ ui.icon("chevron-down") }}
            </summary>
            <div class="stack">{{ question_fields(prefix, is_new=loop.last) }}</div>
          </details>
        </li>
      {% endfor %}
    </ul>
    {{ actions.submit() }}
  {% endcall %}
{% endblock %}
